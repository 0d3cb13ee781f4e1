from sqlalchemy import event

from tests.support.responses import get_body
from tests.support.sockets import open_socket
from tests.support.trades import mark_read, send_message, send_request, set_price


def test_send_message_emits_nothing_to_unrelated_user(
    ada, cem, match, create_match, connect_socket
):
    own_match = create_match(ada, cem)
    socket = connect_socket(cem)

    get_body(send_message(ada, match, "For Bora"))
    get_body(send_message(ada, own_match, "For Cem"))

    assert socket.wait_for_event("message:new")["body"] == "For Cem"


def test_send_message_with_failed_commit_emits_nothing(server, ada, bora, match, connect_socket):
    socket = connect_socket(bora)
    event.listen(
        server.runtime.engine.sync_engine,
        "commit",
        lambda connection: connection.exec_driver_sql(
            "SELECT pg_terminate_backend(pg_backend_pid())"
        ),
        once=True,
    )

    failed_response = send_message(ada, match, "Rolled back")
    get_body(send_message(ada, match, "Committed"))

    assert failed_response.status_code == 503
    assert socket.wait_for_event("message:new")["body"] == "Committed"


def test_send_message_after_three_reconnects_is_one_unread(server, ada, bora, match):
    for _ in range(3):
        with open_socket(server.url, bora.access_token):
            pass

    get_body(send_message(ada, match, "Selam"))

    assert [chat["unreadCount"] for chat in bora.read_results("/chats")] == [1]


def test_set_price_emits_match_from_partner_viewpoint(ada, bora, match, connect_socket):
    get_body(set_price(bora, match, 2200))
    socket = connect_socket(bora)

    get_body(set_price(ada, match, 3000))

    assert socket.wait_for_event("match:update")["priceDifference"] == -800


def test_mark_read_emits_read_position_to_partner(ada, bora, match, connect_socket):
    get_body(send_message(ada, match, "Selam"))
    socket = connect_socket(ada)

    mark_read(bora, match, 1)

    assert socket.wait_for_event("match:update")["partner"]["readSequence"] == 1


def test_send_request_emits_request_to_recipient(ada, bora, publish_item, connect_socket):
    offered_item, target_item = publish_item(ada), publish_item(bora)
    socket = connect_socket(bora)

    request = get_body(send_request(ada, offered_item, target_item))

    assert socket.wait_for_event("request:new")["id"] == request["id"]
