"""Each event fits in PostgreSQL's 8,000-byte NOTIFY payload with the longest 4-byte texts."""

import pytest

from tests.support.moderation import suspend_user, warn_user
from tests.support.responses import get_body
from tests.support.trades import accept_request, lock_prices, send_message, send_request
from tests.support.users import create_trader

FOUR_BYTE_LETTER = "\N{MATHEMATICAL BOLD CAPITAL A}"


def build_text(length):
    return FOUR_BYTE_LETTER * length


@pytest.fixture
def ada(server):
    return create_trader(server, build_text(30))


@pytest.fixture
def bora(server):
    return create_trader(server, build_text(30))


@pytest.fixture
def items(ada, bora, publish_item):
    return publish_item(ada, title=build_text(60)), publish_item(bora, title=build_text(60))


def test_longest_message_is_emitted(ada, bora, match, connect_socket):
    socket = connect_socket(bora)

    get_body(send_message(ada, match, build_text(1000)))

    assert socket.wait_for_event("message:new")["body"] == build_text(1000)


def test_longest_request_is_emitted(ada, bora, items, connect_socket):
    socket = connect_socket(bora)

    get_body(send_request(ada, *items, note=build_text(200)))

    assert socket.wait_for_event("request:new")["note"] == build_text(200)


def test_longest_match_is_emitted(clock, ada, bora, items, connect_socket):
    match = lock_prices(
        ada, bora, get_body(accept_request(bora, get_body(send_request(ada, *items))))
    )
    socket = connect_socket(bora)
    meeting = {"placeName": build_text(80), "startsAt": clock.format_future_time(days=1)}

    get_body(ada.post(f"/matches/{match['id']}/meetings", meeting))

    assert socket.wait_for_event("match:update")["meeting"]["placeName"] == build_text(80)


def test_longest_account_is_emitted(ada, bora, moderator, connect_socket):
    warn_user(moderator, ada, bora, note=build_text(300))
    socket = connect_socket(bora)

    suspend_user(moderator, ada, bora, note=build_text(300))

    assert socket.wait_for_event("user:update")["suspension"]["note"] == build_text(300)
