from tests.support.items import (
    reject_item,
    submit_item,
)
from tests.support.responses import get_body, get_refusal


def test_get_item_in_review_is_hidden_from_others(ada, bora):
    assert get_refusal(bora.get(f"/items/{submit_item(ada)['id']}")) == (404, "not_found")


def test_get_item_rejected_shows_reason_only_to_owner(ada, bora, moderator, publish_item):
    item = publish_item(ada)

    get_body(reject_item(moderator, item, "unclear_photos"))

    assert ada.read(f"/items/{item['id']}")["rejectReason"] == "unclear_photos"
    assert get_refusal(bora.get(f"/items/{item['id']}")) == (404, "not_found")


def test_count_own_items_counts_each_state(ada, bora, match, publish_item):
    publish_item(ada)
    submit_item(ada)
    submit_item(ada)
    submit_item(bora)

    assert ada.read("/me/item-counts") == {
        "total": 4,
        "pendingReview": 2,
        "active": 1,
        "rejected": 0,
        "matched": 1,
        "traded": 0,
        "withdrawn": 0,
    }


def test_list_own_items_by_state_returns_newest_first(ada, publish_item):
    older_item, _, newer_item = submit_item(ada), publish_item(ada), submit_item(ada)

    cards = ada.read_results("/me/items", state="pending_review")

    assert [card["id"] for card in cards] == [newer_item["id"], older_item["id"]]
