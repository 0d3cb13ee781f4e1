from uuid import uuid4

import pytest

from tests.support.blocks import block_user
from tests.support.items import list_feed_ids, reject_item, submit_item, withdraw_item
from tests.support.responses import get_body, get_refusal
from tests.support.users import create_trader


def list_feed_bands(viewer, **query):
    return sorted(card["band"] for card in viewer.read_results("/items", **query))


@pytest.fixture
def item_per_band(bora, publish_item):
    return [publish_item(bora, band=band) for band in range(6)]


def test_feed_lists_newest_first_across_bands(ada, item_per_band):
    assert list_feed_ids(ada) == [item["id"] for item in reversed(item_per_band)]


@pytest.mark.usefixtures("item_per_band")
@pytest.mark.parametrize(
    ("own_bands", "expected_bands"),
    [([], [0, 1, 2, 3, 4, 5]), ([0], [0, 1]), ([3], [2, 3, 4]), ([0, 5], [0, 1, 4, 5])],
)
def test_feed_by_default_lists_compatible_bands(ada, publish_item, own_bands, expected_bands):
    for band in own_bands:
        publish_item(ada, band=band)
    assert list_feed_bands(ada) == expected_bands


@pytest.mark.usefixtures("item_per_band")
def test_feed_with_item_in_review_lists_every_band(ada):
    submit_item(ada, band=0)
    assert list_feed_bands(ada) == [0, 1, 2, 3, 4, 5]


@pytest.mark.usefixtures("item_per_band")
@pytest.mark.parametrize(
    ("query", "expected_bands"),
    [
        ({"bandScope": "all"}, [0, 1, 2, 3, 4, 5]),
        ({"band": 1}, [1]),
        ({"band": 4}, []),
        ({"band": 4, "bandScope": "all"}, [4]),
    ],
)
def test_feed_combines_band_and_band_scope(ada, publish_item, query, expected_bands):
    publish_item(ada, band=0)
    assert list_feed_bands(ada, **query) == expected_bands


@pytest.mark.parametrize("fields", [{"categoryId": "books"}, {"condition": "worn"}])
def test_feed_filters_by_item_field(ada, bora, publish_item, fields):
    publish_item(bora)
    expected_item = publish_item(bora, **fields)
    assert list_feed_ids(ada, **fields) == [expected_item["id"]]


@pytest.mark.parametrize("location", [{"cityCode": 35}, {"cityCode": 34, "district": "Kadıköy"}])
def test_feed_filters_by_location(server, ada, bora, publish_item, location):
    publish_item(bora)
    expected_item = publish_item(create_trader(server, "Deniz", **location))
    assert list_feed_ids(ada, **location) == [expected_item["id"]]


def test_feed_omits_own_items(ada, publish_item):
    publish_item(ada)
    assert list_feed_ids(ada, bandScope="all") == []


def test_feed_omits_unpublished_items(ada, bora, moderator, publish_item):
    submit_item(bora)
    get_body(reject_item(moderator, submit_item(bora)))
    get_body(withdraw_item(bora, publish_item(bora)))
    assert list_feed_ids(ada) == []


@pytest.mark.usefixtures("match")
def test_feed_omits_matched_items(cem):
    assert list_feed_ids(cem) == []


@pytest.mark.parametrize("query", [{}, {"query": "camera"}, {"mode": "auction"}])
def test_feed_hides_blocked_users_in_both_directions(ada, bora, clock, publish_item, query):
    for owner in (ada, bora):
        publish_item(owner, auctionEndsAt=clock.format_future_time(days=3))
    get_body(block_user(ada, bora))
    assert (list_feed_ids(ada, **query), list_feed_ids(bora, **query)) == ([], [])


def test_feed_for_offered_item_lists_what_accepts_it(ada, bora, publish_item):
    book = publish_item(ada, categoryId="books", band=1)
    publish_item(ada, categoryId="electronics", band=4)
    open_item = publish_item(bora, band=2)
    wants_books = publish_item(bora, band=0, wantedCategoryIds=["books"])
    publish_item(bora, band=1, wantedCategoryIds=["electronics"])
    publish_item(bora, band=3)
    assert list_feed_ids(ada, offeredItemId=book["id"]) == [wants_books["id"], open_item["id"]]


def test_feed_for_item_of_another_user_is_empty(ada, bora, cem, publish_item):
    publish_item(bora)
    assert list_feed_ids(ada, offeredItemId=publish_item(cem)["id"]) == []


@pytest.mark.parametrize(
    "query",
    [
        {"band": 6},
        {"cityCode": 82},
        {"condition": "broken"},
        {"limit": 51},
        {"cursor": uuid4().hex},
        {"query": "a\x00"},
        {"district": "a\x00"},
        {"query": "a" * 101},
    ],
)
def test_feed_with_malformed_query_is_refused(ada, query):
    assert get_refusal(ada.get("/items", params=query)) == (422, "validation_failed")
