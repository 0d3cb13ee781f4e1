from tests.support.responses import get_body
from tests.support.trades import send_message, set_price


def test_send_message_emits_message_to_partner(ada, bora, match, connect_socket):
    socket = connect_socket(bora)

    get_body(send_message(ada, match, "Merhaba"))

    assert socket.wait_for_event("message:new")["body"] == "Merhaba"


def test_set_price_emits_match_from_partner_viewpoint(ada, bora, match, connect_socket):
    get_body(set_price(bora, match, 2200))
    socket = connect_socket(bora)

    get_body(set_price(ada, match, 3000))

    assert socket.wait_for_event("match:update")["priceDifference"] == -800


def test_log_out_closes_socket(server, ada, connect_socket):
    socket = connect_socket(ada)

    get_body(server.http.post("/auth/logout", json={"refreshToken": ada.refresh_token}))

    socket.wait_for_disconnect()
    assert not socket.client.connected
