"""A Socket.IO client that records events, on an event loop of its own."""

from contextlib import contextmanager

import socketio
from anyio.from_thread import start_blocking_portal

from tests.support.waiting import wait_until


class RecordingSocket:
    def __init__(self):
        self.events = []
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload=None: self.events.append((name, payload)))

    def list_payloads(self, expected_name):
        return [payload for name, payload in self.events if name == expected_name]

    def wait_for_event(self, name):
        """Return the payload of the first event with this name."""
        return wait_until(lambda: self.list_payloads(name))[0]

    def wait_for_disconnect(self):
        wait_until(lambda: not self.client.connected)


@contextmanager
def open_socket(url, token):
    socket = RecordingSocket()

    async def connect():
        await socket.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=20
        )

    with start_blocking_portal() as portal:
        try:
            portal.call(connect)
            yield socket
        finally:
            portal.call(socket.client.disconnect)
