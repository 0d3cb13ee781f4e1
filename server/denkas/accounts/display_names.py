"""Refuses display names that would let a trader pose as staff or as a label of the app."""

from itertools import combinations

from denkas.errors import ApiError, ErrorCode
from denkas.normalization import split_words

_BRAND = "denkas"
_RESERVED_TERMS = (
    _BRAND,
    "admin",
    "destek",
    "moderasyon",
    "moderation",
    "moderator",
    "musterihizmetleri",
    "support",
    "yetkili",
    "yonetici",
    "deleteduser",
    "guvenilirtakasci",
    "securetrader",
    "silinmiskullanici",
)
# Digits, then lowercase Cyrillic letters, that resemble Latin letters.
_HOMOGLYPHS = str.maketrans("013457аеіокмрѕт", "oieastaeiokmpst")


def check_display_name(display_name: str) -> None:
    if is_reserved_name(display_name):
        raise ApiError(ErrorCode.DISPLAY_NAME_RESERVED, "displayName resembles a staff name.")


def is_reserved_name(display_name: str) -> bool:
    words = [word.translate(_HOMOGLYPHS) for word in split_words(display_name)]
    if any(word.startswith(_RESERVED_TERMS) or _BRAND in word for word in words):
        return True
    # Joined words must equal a term: "D e s t e k" is reserved, but "Deste Kaya" is a real name.
    return any(
        "".join(words[start:end]) in _RESERVED_TERMS
        for start, end in combinations(range(len(words) + 1), 2)
    )
