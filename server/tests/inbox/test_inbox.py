import pytest

from tests.support.responses import get_body
from tests.support.trades import mark_read, send_message, send_request


def read_inbox(user):
    return user.read("/me/inbox")


@pytest.fixture
def auction_with_two_offers(clock, ada, bora, publish_item):
    auction = publish_item(bora, auctionEndsAt=clock.format_future_time(days=2))
    for _ in range(2):
        get_body(send_request(ada, publish_item(ada), auction))
    return auction


def test_inbox_of_unrelated_user_is_empty(cem, match, pending_request, auction_with_two_offers):
    assert read_inbox(cem) == {
        "requestCount": 0,
        "auctionOfferCount": 0,
        "unreadChatCount": 0,
        "sentCount": 0,
        "activeAuctionCount": 0,
        "auctions": [],
    }


def test_inbox_counts_request_for_recipient_and_sender(ada, bora, pending_request):
    assert (read_inbox(bora)["requestCount"], read_inbox(ada)["sentCount"]) == (1, 1)


def test_inbox_omits_expired_request_without_job(clock, ada, bora, pending_request):
    clock.advance(days=7)

    assert (read_inbox(bora)["requestCount"], read_inbox(ada)["sentCount"]) == (0, 0)


def test_inbox_counts_auction_offers_apart_from_requests(bora, auction_with_two_offers):
    inbox = read_inbox(bora)

    assert (inbox["requestCount"], inbox["auctionOfferCount"]) == (0, 2)


def test_inbox_groups_offers_into_one_auction_row(bora, auction_with_two_offers):
    [row] = read_inbox(bora)["auctions"]

    assert (row["item"]["id"], row["item"]["offerCount"]) == (auction_with_two_offers["id"], 2)


@pytest.mark.parametrize(("day_count", "expected_count"), [(3, 1), (4, 0)])
def test_inbox_keeps_auction_until_choice_window_closes(
    clock, bora, auction_with_two_offers, day_count, expected_count
):
    clock.advance(days=day_count)

    inbox = read_inbox(bora)

    assert len(inbox["auctions"]) == inbox["activeAuctionCount"] == expected_count


def test_inbox_counts_never_opened_chat(ada, match):
    assert read_inbox(ada)["unreadChatCount"] == 1


def test_inbox_counts_chat_with_two_unread_messages_once(ada, bora, match):
    mark_read(ada, match, 0)
    get_body(send_message(bora, match, "Merhaba"))
    get_body(send_message(bora, match, "Orada mısın?"))

    assert read_inbox(ada)["unreadChatCount"] == 1


def test_inbox_omits_read_chat(ada, bora, match):
    message = get_body(send_message(bora, match, "Merhaba"))

    mark_read(ada, match, message["sequence"])

    assert read_inbox(ada)["unreadChatCount"] == 0


def test_inbox_omits_chat_with_only_own_new_message(ada, match):
    mark_read(ada, match, 0)

    get_body(send_message(ada, match, "Merhaba"))

    assert read_inbox(ada)["unreadChatCount"] == 0
