from contextlib import contextmanager

import pytest
from sqlalchemy import event

from denkas.feed.scan import SEARCH_SCAN_ROW_COUNT
from denkas.items.models import Item
from tests.support.items import list_feed_ids


def copy_item(server, item, count):
    """Insert `count` copies of `item` that differ only in their id."""
    names = ", ".join(column.name for column in Item.__table__.columns if column.name != "id")
    server.execute_sql(
        f"INSERT INTO items (id, {names}) SELECT gen_random_uuid(), {names}"
        " FROM items, generate_series(1, %s) WHERE id = %s",
        [count, item["id"]],
    )


def list_all_pages(viewer, **query):
    page = viewer.read("/items", **query)
    item_ids = [card["id"] for card in page["results"]]
    if page["nextCursor"] is None:
        return item_ids
    return item_ids + list_all_pages(viewer, **query | {"cursor": page["nextCursor"]})


@contextmanager
def record_statements(server):
    statements = []

    def record(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    engine = server.runtime.engine.sync_engine
    event.listen(engine, "before_cursor_execute", record)
    yield statements
    event.remove(engine, "before_cursor_execute", record)


@pytest.mark.parametrize("query", [{}, {"query": "camera"}, {"mode": "auction"}])
def test_pages_list_each_item_once_despite_equal_timestamps(
    server, ada, bora, clock, publish_item, query
):
    ends_at = clock.format_future_time(days=3)
    for band in (0, 3):
        copy_item(server, publish_item(bora, band=band, auctionEndsAt=ends_at), 4)
    single_page_ids = list_feed_ids(ada, **query)
    assert len(single_page_ids) == 10
    assert list_all_pages(ada, limit=3, **query) == single_page_ids


def test_full_last_page_has_no_next_cursor(ada, bora, publish_item):
    publish_item(bora)
    assert ada.read("/items", limit=1)["nextCursor"] is None


def test_next_page_is_unaffected_by_a_new_item(ada, bora, publish_item):
    oldest_item, _ = publish_item(bora), publish_item(bora)
    cursor = ada.read("/items", limit=1)["nextCursor"]
    publish_item(bora)
    assert list_feed_ids(ada, cursor=cursor) == [oldest_item["id"]]


@pytest.mark.parametrize("limit", [1, 20])
@pytest.mark.parametrize("mode", ["direct", "auction"])
def test_search_keeps_the_order_across_the_scan_boundary(
    server, ada, bora, clock, publish_item, mode, limit
):
    def publish(title, band, days):
        ends_at = clock.format_future_time(days=days) if mode == "auction" else None
        return publish_item(bora, title=title, band=band, auctionEndsAt=ends_at)

    fourth, third = publish("Ayna", 3, days=6), publish("Ayna", 2, days=5)
    copy_item(server, publish("Dolap", 2, days=4), SEARCH_SCAN_ROW_COUNT)
    second, first = publish("Ayna", 3, days=3), publish("Ayna", 2, days=2)
    expected_ids = [item["id"] for item in (first, second, third, fourth)]
    assert list_all_pages(ada, query="ayna", mode=mode, limit=limit) == expected_ids


def test_search_past_the_scan_boundary_applies_the_band_scope(server, ada, bora, publish_item):
    publish_item(ada, band=2)
    publish_item(bora, title="Ayna", band=5)
    expected_item = publish_item(bora, title="Ayna", band=1)
    copy_item(server, publish_item(bora, title="Dolap", band=2), SEARCH_SCAN_ROW_COUNT)
    assert list_feed_ids(ada, query="ayna") == [expected_item["id"]]


@pytest.mark.parametrize("query", [{}, {"query": "camera"}, {"mutualFit": True}])
@pytest.mark.parametrize("result_count", [1, 50])
def test_feed_runs_two_statements_for_any_result_count(
    server, ada, bora, publish_item, query, result_count
):
    publish_item(ada, wantedCategoryIds=["electronics"])
    copy_item(server, publish_item(bora), result_count - 1)
    with record_statements(server) as statements:
        assert len(list_feed_ids(ada, limit=50, **query)) == result_count
    # One authenticates the viewer, and one selects the page.
    assert len(statements) == 2
