from datetime import datetime, timedelta

import pytest

from denkas.listings.lifecycle import MAX_ITEMS_IN_REVIEW
from tests.support.items import (
    approve_item,
    edit_item,
    list_feed_ids,
    reject_item,
    relist_item,
    submit_item,
    upload_photo,
    withdraw_item,
)
from tests.support.responses import get_body, get_refusal
from tests.support.trades import read_request


def test_withdraw_item_active_hides_it(ada, bora, publish_item):
    item = publish_item(ada)

    get_body(withdraw_item(ada, item))

    assert list_feed_ids(bora) == []
    assert get_refusal(bora.get(f"/items/{item['id']}")) == (404, "not_found")


def test_withdraw_item_offered_closes_its_request(ada, pending_request):
    get_body(withdraw_item(ada, pending_request["offeredItem"]))

    assert read_request(ada, pending_request)["closeReason"] == "item_unavailable"


def test_withdraw_item_targeted_closes_its_request(bora, pending_request):
    get_body(withdraw_item(bora, pending_request["targetItem"]))

    assert read_request(bora, pending_request)["closeReason"] == "item_unavailable"


def test_withdraw_item_of_another_owner_is_not_found(ada, bora, publish_item):
    assert get_refusal(withdraw_item(bora, publish_item(ada))) == (404, "not_found")


@pytest.mark.parametrize("match_fixture", ["match", "completed_match"])
@pytest.mark.parametrize("change_item", [edit_item, withdraw_item])
def test_change_item_matched_or_traded_is_refused(request, ada, match_fixture, change_item):
    item_id = request.getfixturevalue(match_fixture)["own"]["item"]["id"]

    response = change_item(ada, ada.read(f"/items/{item_id}"))

    assert get_refusal(response) == (409, "item_not_editable")


@pytest.mark.parametrize("withdrawal_count", [1, 2])
def test_relist_item_withdrawn_while_active_skips_review(ada, bora, publish_item, withdrawal_count):
    item = publish_item(ada)
    for _ in range(withdrawal_count):
        get_body(withdraw_item(ada, item))

    get_body(relist_item(ada, item))

    assert list_feed_ids(bora) == [item["id"]]


def test_relist_item_without_review_keeps_its_feed_position(ada, bora, publish_item):
    older_item, newer_item = publish_item(ada), publish_item(ada)
    get_body(withdraw_item(ada, older_item))

    get_body(relist_item(ada, older_item))

    assert list_feed_ids(bora) == [newer_item["id"], older_item["id"]]


def test_relist_item_withdrawn_while_in_review_returns_to_review(ada):
    item = submit_item(ada)
    get_body(withdraw_item(ada, item))

    assert get_body(relist_item(ada, item))["state"] == "pending_review"


def test_relist_item_withdrawn_after_rejection_returns_to_review(ada, moderator, publish_item):
    item = publish_item(ada)
    get_body(reject_item(moderator, item))
    get_body(withdraw_item(ada, item))

    assert get_body(relist_item(ada, item))["state"] == "pending_review"


def test_relist_item_with_photo_changed_while_withdrawn_returns_to_review(ada, publish_item):
    item = publish_item(ada)
    get_body(withdraw_item(ada, item))
    get_body(edit_item(ada, item, photoKeys=[upload_photo(ada, item["id"])]))

    assert get_body(relist_item(ada, item))["state"] == "pending_review"


def test_relist_item_over_review_limit_is_refused(ada):
    item = get_body(withdraw_item(ada, submit_item(ada)))
    for _ in range(MAX_ITEMS_IN_REVIEW):
        submit_item(ada)

    assert get_refusal(relist_item(ada, item)) == (409, "review_limit_reached")


def test_relist_item_active_is_refused(ada, publish_item):
    assert get_refusal(relist_item(ada, publish_item(ada))) == (409, "item_not_withdrawn")


def test_relist_item_auction_without_end_is_refused(ada, clock, publish_item):
    item = publish_item(ada, auctionEndsAt=clock.format_future_time(days=2))
    get_body(withdraw_item(ada, item))

    assert get_refusal(relist_item(ada, item))[1] == "auction_end_invalid"


def test_relist_item_auction_delayed_in_review_runs_one_day(ada, moderator, clock, publish_item):
    item = publish_item(ada, auctionEndsAt=clock.format_future_time(days=2))
    get_body(reject_item(moderator, item))
    get_body(withdraw_item(ada, item))
    item = get_body(relist_item(ada, item, auctionEndsAt=clock.format_future_time(days=1)))
    clock.advance(days=2)

    ends_at = datetime.fromisoformat(get_body(approve_item(moderator, item))["auctionEndsAt"])

    assert ends_at - clock.now > timedelta(hours=23)
