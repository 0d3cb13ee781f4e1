import pytest

from tests.support.blocks import block_user, unblock_user
from tests.support.items import edit_item, reject_item, submit_item, upload_photo, withdraw_item
from tests.support.responses import get_body, get_refusal
from tests.support.saved import list_saved_items, save_item
from tests.support.trades import complete_trade


@pytest.fixture
def saved_item(ada, cem, publish_item):
    """An item of Ada that Cem has saved."""
    item = publish_item(ada)
    get_body(save_item(cem, item))
    return item


@pytest.fixture
def saved_traded_item(ada, bora, cem, locked_match):
    """An item of Ada that Cem saved before Ada traded it to Bora."""
    get_body(save_item(cem, locked_match["own"]["item"]))
    complete_trade(ada, bora, locked_match)


def list_saved_cards(user):
    return [entry["item"] for entry in list_saved_items(user)]


def test_save_item_sets_flag_for_that_user_only(bora, cem, saved_item):
    assert [card["saved"] for card in cem.read_results("/items")] == [True]
    assert bora.read(f"/items/{saved_item['id']}")["saved"] is False


def test_save_item_twice_lists_it_once(cem, saved_item):
    get_body(save_item(cem, saved_item))

    assert [card["id"] for card in list_saved_cards(cem)] == [saved_item["id"]]


def test_save_own_item_is_refused(ada, saved_item):
    assert get_refusal(save_item(ada, saved_item)) == (409, "own_item")


def test_save_item_in_review_is_not_found(ada, bora):
    assert get_refusal(save_item(bora, submit_item(ada))) == (404, "not_found")


def test_save_item_across_block_is_not_found(ada, bora, saved_item):
    get_body(block_user(ada, bora))

    assert get_refusal(save_item(bora, saved_item)) == (404, "not_found")


def test_remove_item_keeps_entries_of_other_users(bora, cem, saved_item):
    get_body(save_item(bora, saved_item))

    get_body(cem.delete(f"/me/saved-items/{saved_item['id']}"))

    assert (len(list_saved_items(cem)), len(list_saved_items(bora))) == (0, 1)


def test_remove_hidden_item_succeeds(ada, cem, saved_item):
    get_body(block_user(ada, cem))

    get_body(cem.delete(f"/me/saved-items/{saved_item['id']}"))

    assert list_saved_items(cem) == []


def test_list_items_pages_most_recently_saved_first(ada, bora, publish_item):
    older_item, newer_item = publish_item(ada), publish_item(ada)
    get_body(save_item(bora, newer_item))
    get_body(save_item(bora, older_item))

    first_page = bora.read("/me/saved-items", limit=1)
    entries = first_page["results"] + list_saved_items(bora, cursor=first_page["nextCursor"])

    assert [entry["itemId"] for entry in entries] == [older_item["id"], newer_item["id"]]


def test_list_items_after_trade_reports_state(cem, saved_traded_item):
    assert [card["state"] for card in list_saved_cards(cem)] == ["traded"]


def test_list_items_after_withdrawal_reports_state(ada, cem, saved_item):
    get_body(withdraw_item(ada, saved_item))

    assert [card["state"] for card in list_saved_cards(cem)] == ["withdrawn"]


def test_list_items_after_rejection_has_no_card(cem, moderator, saved_item):
    get_body(reject_item(moderator, saved_item))

    assert list_saved_cards(cem) == [None]


def test_list_items_after_rejection_and_withdrawal_has_no_card(ada, cem, moderator, saved_item):
    get_body(reject_item(moderator, saved_item))
    get_body(withdraw_item(ada, saved_item))

    assert list_saved_cards(cem) == [None]


@pytest.mark.parametrize("is_withdrawn", [False, True])
def test_list_items_with_unreviewed_photo_has_no_card(ada, cem, saved_item, is_withdrawn):
    if is_withdrawn:
        get_body(withdraw_item(ada, saved_item))
    get_body(edit_item(ada, saved_item, photoKeys=[upload_photo(ada, saved_item["id"])]))

    assert list_saved_cards(cem) == [None]


def test_list_items_of_hidden_owner_has_no_card(ada, cem, saved_item, saved_traded_item, hide_user):
    assert len(list(filter(None, list_saved_cards(cem)))) == 2

    hide_user(ada, viewer=cem)

    assert list(filter(None, list_saved_cards(cem))) == []


def test_list_items_after_unblocking_restores_card(ada, cem, saved_item):
    get_body(block_user(cem, ada))
    get_body(unblock_user(cem, ada))

    assert [card["id"] for card in list_saved_cards(cem)] == [saved_item["id"]]
