"""Text normalization that ignores case and diacritics, for search and the safety rules."""

import re
import unicodedata

# Combining marks, and invisible format characters such as the zero-width space.
_DROPPED_CATEGORIES = frozenset({"Mn", "Mc", "Me", "Cf"})
_WORD = re.compile(r"[^\W_]+")
_APOSTROPHE = re.compile("['`\u2018\u2019\u02bc]")


def normalize_text(text: str) -> str:
    """Return `text` in lowercase without diacritics, with all four Turkish i letters as `i`."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return "".join(
        character
        for character in decomposed.replace("\N{LATIN SMALL LETTER DOTLESS I}", "i")
        if unicodedata.category(character) not in _DROPPED_CATEGORIES
    )


def remove_apostrophes(text: str) -> str:
    """Join each Turkish suffix or English contraction in `text` to its word."""
    return _APOSTROPHE.sub("", text)


def split_words(text: str) -> list[str]:
    """Return the normalized alphanumeric words of `text`, in order."""
    return _WORD.findall(normalize_text(text))
