from hypothesis import given
from hypothesis import strategies as st

from denkas.feed.schemas import SearchFilters
from denkas.items.models import Item
from denkas.saved.terms import build_item_terms, build_search_terms

WORDS = st.lists(st.text("abcçğıİIöşüŞ09'", min_size=1, max_size=24), min_size=1, max_size=4)


@given(WORDS)
def test_search_terms_ignore_word_order(words):
    terms = build_search_terms(SearchFilters(query=" ".join(words)))

    assert build_search_terms(SearchFilters(query=" ".join(reversed(words)))) == terms


@given(WORDS, st.integers(1, 24))
def test_item_has_every_term_of_search_for_its_prefixes(words, prefix_length):
    item = Item(title=" ".join(words), city_code=34, band=0)
    query = " ".join(word[:prefix_length] for word in words)

    search_terms = build_search_terms(SearchFilters(query=query, city_code=34, band=0))

    assert set(search_terms) <= set(build_item_terms(item))
