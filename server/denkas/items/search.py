"""Title search by word prefix, ignoring case and diacritics.

An item stores every prefix of every word of its title, so that a search is an exact lookup of each
query word. Words are alphanumeric, so they need no quoting in a tsvector or tsquery literal.
"""

from denkas.normalization import remove_apostrophes, split_words

MAX_PREFIX_LENGTH = 20


def build_title_prefixes(title: str) -> str:
    """Return the tsvector literal for `title`. "Levi's" is indexed as both `levi` and `levis`."""
    words = split_words(title) + split_words(remove_apostrophes(title))
    prefixes = {word[:length] for word in words for length in range(1, MAX_PREFIX_LENGTH + 1)}
    return " ".join(sorted(prefixes))


def split_query_words(query: str) -> list[str]:
    """Return the prefixes that a title must have to match `query`."""
    return [word[:MAX_PREFIX_LENGTH] for word in split_words(remove_apostrophes(query))]


def build_title_query(query: str) -> str:
    """Return the tsquery literal that requires every word. Without words it matches nothing."""
    return " & ".join(split_query_words(query))
