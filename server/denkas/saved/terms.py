"""Describes searches and items as terms, to find the saved searches that one item matches.

A term is a word prefix (`bisik`) or a column value (`city_code=34`). An item matches a search when
it has every term of the search.
"""

from denkas.feed.filters import get_column_filters
from denkas.feed.schemas import SearchFilters
from denkas.items.models import Item
from denkas.items.search import build_title_prefixes, split_query_words

_COLUMNS_BY_SELECTIVITY = ("district", "category_id", "city_code", "band", "condition")


def build_search_terms(filters: SearchFilters) -> list[str]:
    """Return the terms, most selective first. Equivalent filters give equal lists."""
    words = set(split_query_words(filters.query or ""))
    return sorted(words, key=lambda word: (-len(word), word)) + _build_column_terms(filters)


def build_item_terms(item: Item) -> list[str]:
    column_values = SearchFilters.model_validate(item)
    return build_title_prefixes(item.title).split() + _build_column_terms(column_values)


def _build_column_terms(filters: SearchFilters) -> list[str]:
    values = get_column_filters(filters)
    return [f"{name}={values[name]}" for name in sorted(values, key=_COLUMNS_BY_SELECTIVITY.index)]
