import pytest

from tests.support.items import list_feed_ids
from tests.support.responses import get_body
from tests.support.trades import send_request, withdraw_request


@pytest.fixture
def publish_auction(bora, clock, publish_item):
    def publish(days, **fields):
        return publish_item(bora, auctionEndsAt=clock.format_future_time(days=days), **fields)

    return publish


def test_auction_list_is_ordered_by_end_time(ada, publish_auction):
    second, third, first = publish_auction(3), publish_auction(9, band=0), publish_auction(2)
    assert list_feed_ids(ada, mode="auction") == [first["id"], second["id"], third["id"]]


def test_feed_filters_by_mode(ada, bora, publish_auction, publish_item):
    auction, direct_item = publish_auction(3), publish_item(bora)
    assert list_feed_ids(ada, mode="auction") == [auction["id"]]
    assert list_feed_ids(ada, mode="direct") == [direct_item["id"]]


@pytest.mark.parametrize("query", [{}, {"mode": "auction"}, {"query": "camera"}])
def test_ended_auction_is_hidden_before_any_job_runs(ada, clock, publish_auction, query):
    publish_auction(2)
    live_auction = publish_auction(3)
    clock.advance(days=2)
    assert list_feed_ids(ada, **query) == [live_auction["id"]]


def test_auction_list_combines_text_category_and_band(ada, publish_auction):
    fields = {"title": "Eski roman", "categoryId": "books", "band": 1}
    expected_auction = publish_auction(3, **fields)
    for difference in ({"title": "Sözlük"}, {"categoryId": "furniture"}, {"band": 2}):
        publish_auction(3, **fields | difference)
    listed_ids = list_feed_ids(ada, mode="auction", query="roman", categoryId="books", band=1)
    assert listed_ids == [expected_auction["id"]]


def test_auction_card_counts_pending_offers(ada, cem, publish_auction, publish_item):
    auction = publish_auction(3)
    get_body(send_request(ada, publish_item(ada), auction))
    withdrawn_offer = get_body(send_request(cem, publish_item(cem), auction))
    get_body(withdraw_request(cem, withdrawn_offer))
    [card] = cem.read_results("/items", mode="auction")
    assert card["offerCount"] == 1
