import pytest
from hypothesis import given
from hypothesis import strategies as st

from denkas.normalization import normalize_text, remove_apostrophes, split_words

TURKISH_LOWERCASE = "abcçdefgğhıijklmnoöprsştuüvyzâîû"
TURKISH_UPPERCASE = "ABCÇDEFGĞHIİJKLMNOÖPRSŞTUÜVYZÂÎÛ"


@pytest.mark.parametrize("text", ["Işıklı", "IŞIKLI", "İŞİKLİ", "isikli", "I\u0307s\u0327ikli"])
def test_normalize_text_any_case_or_diacritics_gives_one_form(text):
    assert normalize_text(text) == "isikli"


def test_normalize_text_invisible_characters_are_dropped():
    assert normalize_text("ka\u200bpo\u00adra") == "kapora"


def test_normalize_text_styled_letters_become_plain():
    assert normalize_text("\N{MATHEMATICAL BOLD CAPITAL A}\N{FULLWIDTH DIGIT FOUR}") == "a4"


@given(st.text(TURKISH_LOWERCASE))
def test_normalize_text_turkish_uppercase_equals_lowercase(text):
    uppercase = text.translate(str.maketrans(TURKISH_LOWERCASE, TURKISH_UPPERCASE))

    assert normalize_text(uppercase) == normalize_text(text)


@given(st.text())
def test_normalize_text_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


def test_remove_apostrophes_joins_suffixes():
    assert remove_apostrophes("PTT'nin IBAN\u2019a") == "PTTnin IBANa"


def test_split_words_title_gives_normalized_words():
    assert split_words("İkinci El Işıklı Ayna (60x90)") == [
        "ikinci",
        "el",
        "isikli",
        "ayna",
        "60x90",
    ]


@pytest.mark.parametrize("text", ["", "%", "_", "'", " & | ! :* ", "🚲"])
def test_split_words_without_letters_or_digits_is_empty(text):
    assert split_words(text) == []


@given(st.text())
def test_split_words_gives_only_alphanumeric_words(text):
    assert all(word.isalnum() for word in split_words(text))
