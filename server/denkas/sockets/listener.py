"""Forwards PostgreSQL notifications to the sockets of this process."""

import asyncio

import psycopg
import structlog

from denkas.realtime.events import NOTIFY_CHANNEL, RoomCommand
from denkas.runtime import Runtime
from denkas.settings import Settings
from denkas.sockets.server import SocketServer

logger = structlog.get_logger()

LISTENER_APPLICATION_NAME = "denkas-listener"
_RECONNECT_DELAY_SECONDS = 1


async def forward_notifications(runtime: Runtime, socket_server: SocketServer) -> None:
    """Run until cancelled, and reconnect whenever the database connection is lost."""
    while True:
        try:
            await _listen_on_connection(runtime.settings, socket_server)
        except Exception:
            logger.exception("listener_disconnected")
            # Whatever dropped this connection has probably dropped the pooled ones too.
            await runtime.engine.dispose()
            await asyncio.sleep(_RECONNECT_DELAY_SECONDS)


async def _listen_on_connection(settings: Settings, socket_server: SocketServer) -> None:
    async with await psycopg.AsyncConnection.connect(
        str(settings.database_url),
        autocommit=True,
        application_name=LISTENER_APPLICATION_NAME,
        connect_timeout=5,
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    ) as connection:
        await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        # PostgreSQL does not keep the notifications that were sent while nobody listened.
        await socket_server.emit_resync()
        async for notification in connection.notifies():
            command = RoomCommand.model_validate_json(notification.payload)
            await socket_server.execute_command(command)
