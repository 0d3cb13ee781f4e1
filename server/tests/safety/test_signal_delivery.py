"""A safety signal reaches the recipient of a text through every channel, and never its sender."""

from tests.support.responses import get_body
from tests.support.trades import list_messages, read_request, send_message, send_request

RISKY_TEXT = "Önce 500 TL kapora gönderir misin?"


def test_send_message_with_signal_delivers_text_unchanged(ada, bora, match):
    get_body(send_message(ada, match, RISKY_TEXT))

    assert list_messages(bora, match)[-1]["body"] == RISKY_TEXT


def test_send_message_with_signal_omits_it_from_response(ada, match):
    assert get_body(send_message(ada, match, RISKY_TEXT))["safetySignal"] is None


def test_list_messages_shows_signal_only_to_recipient(ada, bora, match):
    get_body(send_message(ada, match, RISKY_TEXT))

    signals = [list_messages(user, match)[-1]["safetySignal"] for user in (ada, bora)]
    assert signals == [None, "advance_payment"]


def test_list_chats_shows_signal_only_to_recipient(ada, bora, match):
    get_body(send_message(ada, match, RISKY_TEXT))

    chats = [user.read_results("/chats")[0] for user in (ada, bora)]
    assert [chat["lastMessage"]["safetySignal"] for chat in chats] == [None, "advance_payment"]


def test_send_message_emits_signal_only_to_recipient(ada, bora, match, connect_socket):
    sockets = [connect_socket(ada), connect_socket(bora)]

    get_body(send_message(ada, match, RISKY_TEXT))

    signals = [socket.wait_for_event("message:new")["safetySignal"] for socket in sockets]
    assert signals == [None, "advance_payment"]


def test_get_request_shows_note_signal_only_to_recipient(ada, bora, publish_item):
    request = get_body(send_request(ada, publish_item(ada), publish_item(bora), note=RISKY_TEXT))

    signals = [read_request(user, request)["safetySignal"] for user in (ada, bora)]
    assert signals == [None, "advance_payment"]
