import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.races import run_race
from tests.support.responses import get_body
from tests.support.sockets import open_socket


@pytest.mark.parametrize("token", [None, 7, "not-a-token"])
def test_connect_without_valid_token_is_refused(server, token):
    with pytest.raises(SocketConnectionError), open_socket(server.url, token):
        pass


def test_connect_with_refresh_token_is_refused(server, ada):
    with pytest.raises(SocketConnectionError), open_socket(server.url, ada.refresh_token):
        pass


def test_socket_closes_when_access_token_expires(server, clock, ada):
    token = ada.access_token
    clock.advance(minutes=14, seconds=59)

    with open_socket(server.url, token) as socket:
        socket.wait_for_disconnect()

        assert not socket.client.connected


def test_log_out_closes_socket(server, ada, connect_socket):
    socket = connect_socket(ada)

    get_body(ada.log_out())

    socket.wait_for_disconnect()
    assert not socket.client.connected


def test_connect_racing_log_out_is_refused(server, ada, connect_socket):
    with pytest.raises(SocketConnectionError):
        run_race(server, ada.log_out, lambda: connect_socket(ada))
