from uuid import uuid4

import pytest

from denkas.messages.service import MESSAGE_RATE_LIMIT
from tests.support.races import disable_rate_limit, run_race
from tests.support.responses import get_body, get_refusal
from tests.support.trades import list_messages, send_message


@pytest.mark.parametrize(
    "text", ["<b>x</b>", "{{name}}", "{name}", "a\nb", "'; --", "🚲" * 1000, '"' * 1000]
)
def test_send_message_stores_text_as_typed(ada, bora, match, text):
    get_body(send_message(ada, match, text))

    assert [message["body"] for message in list_messages(bora, match)] == [text]


@pytest.mark.parametrize("text", ["", " \n ", "a" * 1000 + "🚲", "a\x00b"])
def test_send_message_invalid_text_is_refused(ada, match, text):
    assert get_refusal(send_message(ada, match, text)) == (422, "validation_failed")


def test_send_message_numbers_messages_consecutively(ada, bora, match):
    messages = [get_body(send_message(user, match, "Selam")) for user in (ada, bora, ada)]

    assert [message["sequence"] for message in messages] == [1, 2, 3]


def test_send_message_retried_returns_stored_message(ada, match):
    client_message_id = uuid4()
    message = get_body(send_message(ada, match, "Selam", client_message_id))

    assert get_body(send_message(ada, match, "Selam", client_message_id)) == message
    assert list_messages(ada, match) == [message]


def test_send_message_retried_sends_one_push(server, ada, bora, match):
    bora.register_device()
    client_message_id = uuid4()

    for _ in range(2):
        get_body(send_message(ada, match, "Selam", client_message_id))

    assert len(server.deliver_pushes()) == 1


def test_send_message_racing_its_duplicate_stores_one_message(server, ada, match, monkeypatch):
    disable_rate_limit(monkeypatch, "denkas.messages.service")
    client_message_id = uuid4()

    def send_duplicate():
        return send_message(ada, match, "Selam", client_message_id)

    first_response, second_response = run_race(server, send_duplicate, send_duplicate)

    assert get_body(second_response) == get_body(first_response)
    assert len(list_messages(ada, match)) == 1


def test_send_message_racing_partner_message_gets_next_sequence(server, ada, bora, match):
    responses = run_race(
        server,
        lambda: send_message(ada, match, "Selam"),
        lambda: send_message(bora, match, "Selam"),
    )

    assert [get_body(response)["sequence"] for response in responses] == [1, 2]


def test_send_message_over_rate_limit_is_refused_with_retry_after(ada, match):
    for _ in range(MESSAGE_RATE_LIMIT.max_count):
        get_body(send_message(ada, match, "Selam"))

    response = send_message(ada, match, "Selam")

    assert get_refusal(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "60"
