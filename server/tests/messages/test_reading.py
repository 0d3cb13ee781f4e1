import pytest

from tests.support.responses import get_body
from tests.support.trades import mark_read, read_match, send_message


@pytest.fixture
def chat(ada, match):
    """A match in which Ada has sent five messages."""
    for index in range(5):
        get_body(send_message(ada, match, f"Message {index + 1}"))
    return match


def read_page(user, match, **query):
    page = user.read(f"/matches/{match['id']}/messages", **query)
    return [message["sequence"] for message in page["results"]], page["nextCursor"]


def get_unread_count(user):
    [chat] = user.read_results("/chats")
    return chat["unreadCount"]


def test_list_messages_without_position_returns_newest_ascending(bora, chat):
    assert read_page(bora, chat, limit=2) == ([4, 5], "4")


def test_list_messages_before_sequence_returns_older_messages(bora, chat):
    assert read_page(bora, chat, beforeSequence=3) == ([1, 2], None)


def test_list_messages_after_sequence_returns_oldest_missed_messages(bora, chat):
    assert read_page(bora, chat, afterSequence=1, limit=2) == ([2, 3], "3")


def test_list_chats_counts_partner_messages_after_read_position(bora, chat):
    mark_read(bora, chat, 3)

    assert get_unread_count(bora) == 2


def test_list_chats_does_not_count_own_messages(ada, chat):
    assert get_unread_count(ada) == 0


def test_list_chats_orders_by_last_message(ada, cem, chat, create_match):
    newer_match = create_match(ada, cem)
    get_body(send_message(ada, chat, "Hâlâ orada mısın?"))

    chats = ada.read_results("/chats")

    assert [row["match"]["id"] for row in chats] == [chat["id"], newer_match["id"]]


def test_mark_read_with_lower_sequence_keeps_position(ada, bora, chat):
    mark_read(bora, chat, 4)
    mark_read(bora, chat, 2)

    assert read_match(ada, chat)["partner"]["readSequence"] == 4


def test_mark_read_past_last_message_stops_at_last_message(ada, bora, chat):
    mark_read(bora, chat, 99)

    assert read_match(ada, chat)["partner"]["readSequence"] == 5
