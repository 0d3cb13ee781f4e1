"""Title search by word prefix, ignoring case and diacritics.

An item stores every prefix of every word of its title, so that a search is an exact lookup of each
query word. Words are alphanumeric, so they need no quoting in a tsvector or tsquery literal.
"""

import re

from denkas.normalization import remove_apostrophes, split_words

MAX_PREFIX_LENGTH = 20
# A Turkish possessive suffix voices a final p, t or k: kitap, kitabı; koltuk, koltuğum.
_VOICED_POSSESSIVE = re.compile(r"(?P<stem>\w{3,})(?P<consonant>[bdg])[iu]m?")
_DEVOICED_CONSONANTS = {"b": "p", "d": "t", "g": "k"}


def build_title_prefixes(title: str) -> str:
    """Return the tsvector literal for `title`. "Levi's" is indexed as both `levi` and `levis`."""
    words = split_words(title) + split_words(remove_apostrophes(title))
    words += [_restore_base_form(word) for word in words]
    prefixes = {word[:length] for word in words for length in range(1, MAX_PREFIX_LENGTH + 1)}
    return " ".join(sorted(prefixes))


def split_query_words(query: str) -> list[str]:
    """Return the prefixes that a title must have to match `query`."""
    return [word[:MAX_PREFIX_LENGTH] for word in split_words(remove_apostrophes(query))]


def build_title_query(query: str) -> str:
    """Return the tsquery literal that requires every word. Without words it matches nothing."""
    return " & ".join(split_query_words(query))


def _restore_base_form(word: str) -> str:
    """Return `koltuk` for `koltugu`, which does not start with it. Other words stay unchanged."""
    match = _VOICED_POSSESSIVE.fullmatch(word)
    return match["stem"] + _DEVOICED_CONSONANTS[match["consonant"]] if match else word
