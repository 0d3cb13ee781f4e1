"""Each deadline of a 10-day auction holds although no job runs."""

from datetime import datetime, timedelta

from tests.support.items import approve_item, edit_item, get_item_state, list_feed_ids, submit_item
from tests.support.responses import get_body, get_refusal
from tests.support.trades import accept_request, cancel_trade, read_request_outcome, send_request


def test_approval_with_under_24_hours_left_moves_end(clock, bora, moderator):
    item = submit_item(bora, auctionEndsAt=clock.format_future_time(days=1))
    clock.advance(hours=20)

    item = get_body(approve_item(moderator, item))

    time_left = datetime.fromisoformat(item["auctionEndsAt"]) - clock.now
    assert abs(time_left - timedelta(hours=24)) < timedelta(seconds=1)


def test_offer_just_before_end_succeeds(clock, ada, auction, publish_item):
    clock.advance(days=10, seconds=-1)

    assert send_request(ada, publish_item(ada), auction).is_success


def test_offer_after_end_is_refused(clock, ada, auction, publish_item):
    clock.advance(days=10)

    assert get_refusal(send_request(ada, publish_item(ada), auction)) == (409, "auction_ended")


def test_lists_after_end_omit_auction(clock, ada, auction):
    assert list_feed_ids(ada, mode="auction") == [auction["id"]]

    clock.advance(days=10)

    assert list_feed_ids(ada, mode="auction") == []


def test_offer_outlasts_7_day_expiry_of_direct_requests(clock, ada, offer):
    clock.advance(days=8)

    assert read_request_outcome(ada, offer) == ("pending", None)


def test_choice_just_before_48_hours_succeeds(clock, bora, offer):
    clock.advance(days=12, seconds=-1)

    assert accept_request(bora, offer).is_success


def test_choice_after_48_hours_is_refused(clock, bora, offer):
    clock.advance(days=12)

    assert get_refusal(accept_request(bora, offer)) == (409, "request_not_pending")


def test_offer_after_48_hours_is_expired(clock, ada, offer):
    clock.advance(days=12)

    assert read_request_outcome(ada, offer) == ("expired", "expired")


def test_item_after_48_hours_is_withdrawn(clock, bora, auction):
    clock.advance(days=12)

    assert get_item_state(bora, auction) == "withdrawn"


def test_item_after_48_hours_is_hidden_from_others(clock, ada, auction):
    clock.advance(days=12)

    assert get_refusal(ada.get(f"/items/{auction['id']}")) == (404, "not_found")


def test_own_items_after_48_hours_list_auction_as_withdrawn(clock, bora, auction):
    clock.advance(days=12)

    withdrawn_items = bora.read_results("/me/items", state="withdrawn")

    assert [item["id"] for item in withdrawn_items] == [auction["id"]]


def test_item_counts_after_48_hours_count_auction_as_withdrawn(clock, bora, auction):
    clock.advance(days=12)

    counts = bora.read("/me/item-counts")

    assert (counts["active"], counts["withdrawn"]) == (0, 1)


def test_offer_options_after_48_hours_omit_auction(clock, ada, bora, auction, publish_item):
    clock.advance(days=12)

    assert bora.read_results(f"/items/{publish_item(ada)['id']}/offer-options") == []


def test_edit_after_48_hours_keeps_item_withdrawn(clock, bora, auction):
    clock.advance(days=12)

    item = get_body(edit_item(bora, auction, auctionEndsAt=clock.format_future_time(days=3)))

    assert item["state"] == "withdrawn"


def test_accept_of_request_that_offers_expired_auction_is_refused(
    clock, ada, bora, auction, publish_item
):
    clock.advance(days=9)
    request = get_body(send_request(bora, auction, publish_item(ada)))
    clock.advance(days=3)

    assert get_refusal(accept_request(ada, request)) == (409, "item_unavailable")


def test_cancellation_after_end_returns_item_in_direct_mode(clock, bora, auction, offer):
    match = get_body(accept_request(bora, offer))
    clock.advance(days=10)

    get_body(cancel_trade(bora, match))

    item = bora.read(f"/items/{auction['id']}")
    assert (item["state"], item["mode"]) == ("active", "direct")
