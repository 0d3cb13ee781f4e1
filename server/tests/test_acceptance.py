"""The acceptance checks of the core trade, through the API."""

from tests.support.items import approve_item, list_feed_ids, submit_item
from tests.support.responses import get_body, get_refusal
from tests.support.trades import (
    accept_request,
    agree_to_prices,
    list_messages,
    read_match,
    send_request,
    set_price,
)


def test_check_1_new_user_has_no_items(ada):
    assert ada.read_results("/me/items") == []


def test_check_2_saved_item_is_pending_review_in_profile(ada):
    submit_item(ada, photo_count=2, band=2)

    assert [card["state"] for card in ada.read_results("/me/items")] == ["pending_review"]


def test_check_2_saved_item_is_absent_from_other_feeds(ada, bora):
    submit_item(ada, photo_count=2, band=2)

    assert list_feed_ids(bora) == []


def test_check_3_approved_item_appears_in_same_city(ada, bora, moderator):
    item = submit_item(ada, photo_count=2, band=2)

    get_body(approve_item(moderator, item))

    assert list_feed_ids(bora, cityCode=34) == [item["id"]]


def test_check_4_band_0_item_is_not_an_option_for_band_3(ada, bora, publish_item):
    publish_item(ada, band=0)
    target = publish_item(bora, band=3)

    [option] = ada.read_results(f"/items/{target['id']}/offer-options")

    assert option["refusalCode"] == "band_incompatible"


def test_check_4_band_0_request_for_band_3_is_refused(ada, bora, publish_item):
    response = send_request(ada, publish_item(ada, band=0), publish_item(bora, band=3))

    assert get_refusal(response) == (409, "band_incompatible")


def test_check_5_books_request_for_electronics_only_target_is_refused(ada, bora, publish_item):
    book = publish_item(ada, categoryId="books")
    target = publish_item(bora, wantedCategoryIds=["electronics"])

    assert get_refusal(send_request(ada, book, target)) == (409, "category_mismatch")


def test_check_6_accept_opens_chat_for_both_users(ada, bora, pending_request):
    match = get_body(accept_request(bora, pending_request))

    for user in (ada, bora):
        assert [chat["match"]["id"] for chat in user.read_results("/chats")] == [match["id"]]


def test_check_6_accept_sends_push_to_both_users(server, ada, bora, pending_request):
    tokens = [ada.register_device(), bora.register_device()]

    match = get_body(accept_request(bora, pending_request))

    assert {push.token: push.data for push in server.deliver_pushes()} == {
        token: {"path": f"chats/{match['id']}"} for token in tokens
    }


def test_check_7_prices_3000_and_2200_differ_by_800_in_opposite_directions(ada, bora, match):
    get_body(set_price(ada, match, 3000))
    get_body(set_price(bora, match, 2200))

    assert read_match(ada, match)["priceDifference"] == 800
    assert read_match(bora, match)["priceDifference"] == -800


def test_check_8_price_edit_after_both_agreed_is_refused(ada, bora, locked_match):
    for user in (ada, bora):
        assert get_refusal(set_price(user, locked_match, 1000)) == (409, "prices_locked")


def test_check_8_locked_summary_remains_in_chat(ada, locked_match):
    set_price(ada, locked_match, 1000)

    assert list_messages(ada, locked_match)[-1]["data"] == {
        "type": "prices_locked",
        "userAId": ada.id,
        "priceA": 3000,
        "priceB": 2200,
        "priceDifference": 800,
    }


def test_check_9_price_change_resets_both_agreed_flags(ada, bora, match):
    get_body(set_price(ada, match, 3000))
    get_body(set_price(bora, match, 2200))
    get_body(agree_to_prices(ada, match))

    changed_match = get_body(set_price(bora, match, 2500))

    assert (changed_match["own"]["agreed"], changed_match["partner"]["agreed"]) == (False, False)
