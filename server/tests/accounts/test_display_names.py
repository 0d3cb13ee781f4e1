import pytest
from hypothesis import given
from hypothesis import strategies as st

from denkas.accounts.display_names import is_reserved_name


@pytest.mark.parametrize(
    "name",
    [
        "Destek",
        "MODERATÖR",
        "Ayşe (Yetkili)",
        "Yöneticiniz",
        "TeamDenkas",
        "Mode ratör",
        "Adm1n",
        "D\N{CYRILLIC SMALL LETTER IE}stek",
        "Des\u200btek",
        "Müşteri Hizmetleri",
        "Güvenilir Takasçı Ali",
        "Silinmiş kullanıcı",
    ],
)
def test_is_reserved_name_staff_like_name_is_true(name):
    assert is_reserved_name(name)


@pytest.mark.parametrize(
    "name",
    ["Adem", "Yetkin", "Deste Kaya", "Destan", "Denktaş", "Moda Kedisi", "Badmintoncu", "Ali 1453"],
)
def test_is_reserved_name_real_name_is_false(name):
    assert not is_reserved_name(name)


@given(st.sampled_from(["destek", "moderatör", "admin"]), st.text(" .-_*", max_size=2))
def test_is_reserved_name_any_letter_spacing_is_true(term, separator):
    assert is_reserved_name(separator.join(term.upper()))
