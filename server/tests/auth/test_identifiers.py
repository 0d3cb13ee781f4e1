import re
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from denkas.auth.identifiers import normalize_email, normalize_identifier, normalize_phone
from denkas.errors import ApiError

national_numbers = st.from_regex(r"5[0-9]{9}", fullmatch=True)
emails = st.from_regex(r"[a-z][a-z0-9_+]{0,20}@[a-z]{1,12}\.com(\.tr)?", fullmatch=True)


@pytest.mark.parametrize(
    "phone",
    [
        "501 234 56 78",
        "05012345678",
        "+90 (501) 234-56-78",
        "0090 501 234 56 78",
        "+90 0501 234 56 78",
        "\u202a+90\u00a0501\u2011234\u201156\u201178\u202c",
    ],
)
def test_normalize_phone_common_spelling_returns_e164(phone):
    assert normalize_phone(phone) == "+905012345678"


def test_normalize_phone_rare_mobile_prefix_is_accepted():
    assert normalize_phone("0561 000 00 00") == "+905610000000"


@pytest.mark.parametrize(
    ("identifier", "expected_code"),
    [
        ("0212 000 00 00", "phone_not_mobile"),
        ("501 234 56", "phone_invalid"),
        ("+49 1512 3456789", "phone_invalid"),
        ("ilker@", "email_invalid"),
        ("ilker@example.com\r\nBcc: other@example.com", "email_invalid"),
    ],
)
def test_normalize_identifier_bad_input_names_the_cause(identifier, expected_code):
    with pytest.raises(ApiError) as refusal:
        normalize_identifier(identifier)

    assert refusal.value.code == expected_code


@pytest.mark.parametrize(
    "email",
    ["ILKER@Mail.Example.com ", "İlker@mail.example.com", "\u200eilker@mail.example.com\u200b"],
)
def test_normalize_email_case_and_invisible_characters_are_ignored(email):
    assert normalize_email(email) == "ilker@mail.example.com"


def test_normalize_email_international_domain_returns_ascii():
    assert normalize_email("ilker@örnek.com.tr") == "ilker@xn--rnek-4qa.com.tr"


@given(
    national_numbers,
    st.sampled_from(["", "0", "90", "+90", "0090"]),
    st.lists(st.sampled_from(["", " ", "-", ".", "(", ")"]), min_size=10, max_size=10),
)
def test_normalize_identifier_any_phone_spelling_returns_one_form(number, prefix, separators):
    spelling = prefix + "".join(map("".join, zip(separators, number, strict=True)))

    assert normalize_identifier(spelling) == f"+90{number}"


@given(emails)
def test_normalize_identifier_uppercase_email_returns_lowercase(email):
    assert normalize_identifier(f" {email.upper()} ") == email


@given(st.text() | st.emails() | national_numbers)
def test_normalize_identifier_accepted_input_returns_stable_ascii(text):
    identifier = None
    with suppress(ApiError):
        identifier = normalize_identifier(text)

    if identifier is not None:
        assert re.fullmatch(r"[!-~]+", identifier)
        assert normalize_identifier(identifier) == identifier
