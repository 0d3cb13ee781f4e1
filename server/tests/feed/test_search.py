import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from denkas.items.search import build_title_prefixes, build_title_query
from tests.support.items import edit_item, list_feed_ids
from tests.support.responses import get_body

MIRROR_TITLE = "İkinci El Işıklı Ayna"


@pytest.mark.parametrize(
    ("title", "query"),
    [
        (MIRROR_TITLE, "ikinci"),
        (MIRROR_TITLE, "IŞIKLI"),
        (MIRROR_TITLE, "isikli"),
        (MIRROR_TITLE, "ayn"),
        (MIRROR_TITLE, "  ayna   İKİ "),
        ("Gozluk kutusu", "gözlük"),
        ("Oyuncu koltuğu", "koltuk"),
        ("Oyuncu koltuğu", "koltuğu"),
        ("Çocuk kitabı", "kitap"),
        ("Duvar kağıdı", "kâğıt"),
        ("Eski kulaklığım", "kulaklık"),
        ("Levi's kot", "levis"),
        ("Levis kot", "levi’s"),
        ("Ayşe'nin kitapları", "ayşe"),
        ("A & B hoparlör", "a & b"),
        ("%100 pamuk", "%100"),
        ("Çekoslovakyalılaştıramadıklarımız", "çekoslovakyalılaştıramadık"),
    ],
)
def test_search_finds_title(ada, bora, publish_item, title, query):
    publish_item(bora, title="Tost makinesi")
    item = publish_item(bora, title=title)
    assert list_feed_ids(ada, query=query) == [item["id"]]


@pytest.mark.parametrize("query", ["kinci", "ayna dolap", "çerçeve"])
def test_search_needs_every_word_as_a_title_prefix(ada, bora, publish_item, query):
    publish_item(bora, title=MIRROR_TITLE, description="Çerçeve ahşap")
    assert list_feed_ids(ada, query=query) == []


@pytest.mark.parametrize("query", ["%", "_", "a & b", "'", "ayna | dolap", "!dolap", ":*", "\\"])
def test_search_treats_query_syntax_as_text(ada, bora, publish_item, query):
    publish_item(bora, title=MIRROR_TITLE)
    assert list_feed_ids(ada, query=query) == []


def test_search_with_blank_query_filters_nothing(ada, bora, publish_item):
    item = publish_item(bora)
    assert list_feed_ids(ada, query="  ") == [item["id"]]


def test_search_follows_an_edited_title(ada, bora, publish_item):
    item = publish_item(bora, title=MIRROR_TITLE)
    get_body(edit_item(bora, item, title="Ahşap dolap"))
    assert list_feed_ids(ada, query="dolap") == [item["id"]]
    assert list_feed_ids(ada, query="ayna") == []


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(title=st.text(max_size=60))
def test_any_title_with_a_word_matches_itself_in_postgresql(server, title):
    title_query = build_title_query(title)
    [row] = server.execute_sql(
        "SELECT %s::tsvector @@ %s::tsquery AS matches", [build_title_prefixes(title), title_query]
    )
    assert row["matches"] == bool(title_query)
