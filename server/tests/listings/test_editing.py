import pytest

from tests.support.items import (
    DEFAULT_FORM,
    edit_item,
    list_feed_ids,
    reject_item,
    submit_item,
    upload_photo,
)
from tests.support.responses import get_body, get_refusal
from tests.support.trades import read_request, send_request

OFFER_CHANGES = [
    {"title": "Digital camera"},
    {"description": "The lens is scratched."},
    {"condition": "worn"},
    {"categoryId": "books"},
    {"band": 3},
]


@pytest.fixture
def item(ada, publish_item):
    return publish_item(ada, photo_count=2)


@pytest.fixture
def requests(ada, bora, item, publish_item):
    """Three requests: a book and a camera offered for `item`, and `item` offered for a third."""
    return {
        "book": get_body(send_request(bora, publish_item(bora, categoryId="books"), item)),
        "camera": get_body(send_request(bora, publish_item(bora), item)),
        "outgoing": get_body(send_request(ada, item, publish_item(bora))),
    }


def list_pending_names(user, requests):
    return [
        name
        for name, request in requests.items()
        if read_request(user, request)["state"] == "pending"
    ]


def assess_edit(owner, item, **fields):
    form = {name: item[name] for name in DEFAULT_FORM} | fields
    return owner.post(f"/items/{item['id']}/edit-impact", form)


@pytest.mark.parametrize("fields", OFFER_CHANGES, ids=str)
def test_edit_item_without_photo_change_applies_at_once(ada, bora, item, fields):
    get_body(edit_item(ada, item, **fields))

    visible_item = bora.read(f"/items/{item['id']}")
    assert {name: visible_item[name] for name in fields} == fields


@pytest.mark.parametrize("key_indexes", [[0, 1, 2], [0], [1, 0]], ids=["add", "remove", "reorder"])
def test_edit_item_photo_change_returns_to_review(ada, bora, item, key_indexes):
    keys = [*item["photoKeys"], upload_photo(ada, item["id"])]

    edited_item = get_body(edit_item(ada, item, photoKeys=[keys[index] for index in key_indexes]))

    assert edited_item["state"] == "pending_review"
    assert list_feed_ids(bora) == []


@pytest.mark.parametrize("field_name", ["title", "description"])
def test_edit_item_text_with_safety_signal_returns_to_review(ada, item, field_name):
    edited_item = get_body(edit_item(ada, item, **{field_name: "Önce kapora gönder"}))

    assert edited_item["state"] == "pending_review"


@pytest.mark.parametrize("fields", OFFER_CHANGES, ids=str)
def test_edit_item_offered_field_closes_requests_in_both_directions(ada, item, requests, fields):
    get_body(edit_item(ada, item, **fields))

    close_reasons = {read_request(ada, request)["closeReason"] for request in requests.values()}
    assert close_reasons == {"item_changed"}


def test_edit_item_photo_change_closes_requests(ada, item, requests):
    get_body(edit_item(ada, item, photoKeys=item["photoKeys"][:1]))

    assert list_pending_names(ada, requests) == []


def test_edit_item_wanted_categories_closes_only_mismatched_requests(ada, item, requests):
    get_body(edit_item(ada, item, openToAll=False, wantedCategoryIds=["books"]))

    assert list_pending_names(ada, requests) == ["book", "outgoing"]


def test_edit_item_unchanged_keeps_requests(ada, item, requests):
    get_body(edit_item(ada, item))

    assert list_pending_names(ada, requests) == list(requests)


@pytest.mark.parametrize(
    ("fields", "closed_request_count", "leaves_feed"),
    [
        ({}, 0, False),
        ({"band": 3}, 3, False),
        ({"openToAll": False, "wantedCategoryIds": ["books"]}, 1, False),
        ({"title": "Önce kapora gönder"}, 3, True),
    ],
)
def test_assess_edit_reports_impact_without_saving(
    ada, item, requests, fields, closed_request_count, leaves_feed
):
    impact = get_body(assess_edit(ada, item, **fields))

    assert impact == {"closedRequestCount": closed_request_count, "leavesFeed": leaves_feed}
    assert list_pending_names(ada, requests) == list(requests)


def test_assess_edit_of_expired_auction_reports_no_feed_change(ada, clock, publish_item):
    item = publish_item(ada, auctionEndsAt=clock.format_future_time(days=2))
    clock.advance(days=4)

    assert not get_body(assess_edit(ada, item, title="Önce kapora gönder"))["leavesFeed"]


def test_assess_edit_of_another_owner_is_not_found(bora, item):
    assert get_refusal(assess_edit(bora, item)) == (404, "not_found")


def test_edit_item_keeps_its_inactive_category(server, ada, item):
    server.execute_sql("UPDATE categories SET active = false WHERE id = 'electronics'")

    assert get_body(edit_item(ada, item, band=3))["categoryId"] == "electronics"


def test_edit_item_in_review_increments_revision(ada):
    item = submit_item(ada)

    assert get_body(edit_item(ada, item, band=3))["revision"] > item["revision"]


def test_edit_item_rejected_resubmits_it(ada, moderator):
    item = submit_item(ada)
    get_body(reject_item(moderator, item))

    edited_item = get_body(edit_item(ada, item))

    assert (edited_item["state"], edited_item["rejectReason"]) == ("pending_review", None)


def test_edit_item_rejected_auction_with_past_end_is_refused(ada, moderator, clock, publish_item):
    item = publish_item(ada, auctionEndsAt=clock.format_future_time(days=2))
    get_body(reject_item(moderator, item))
    clock.advance(days=3)

    assert get_refusal(edit_item(ada, item))[1] == "auction_end_invalid"
