"""The Socket.IO server of one API process. It only emits: all writes use HTTP."""

import asyncio

import socketio
from starlette.types import ASGIApp

from denkas.auth.access import authenticate_user, check_can_trade
from denkas.auth.tokens import AccessClaims, decode_access_token
from denkas.errors import ApiError, ErrorCode
from denkas.realtime.events import RoomCommand, get_session_room, get_user_room
from denkas.runtime import Runtime, begin_transaction


class SocketServer:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._expiry_tasks: dict[str, asyncio.Task[None]] = {}
        # A token authenticates the socket, not a cookie, so the origin does not matter.
        self._server = socketio.AsyncServer(
            async_mode="asgi",
            transports=["websocket"],
            cors_allowed_origins="*",
            max_http_buffer_size=10_000,
        )
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self.asgi_app: ASGIApp = socketio.ASGIApp(self._server)

    async def execute_command(self, command: RoomCommand) -> None:
        if command.name == "disconnect":
            for socket_id, _ in list(self._server.manager.get_participants("/", command.room)):
                await self._server.disconnect(socket_id)
        else:
            await self._server.emit(command.name, command.payload, room=command.room)

    async def emit_resync(self) -> None:
        await self._server.emit("resync")

    async def _handle_connect(self, socket_id: str, _environ: object, auth: object = None) -> None:
        try:
            claims = await self._join_rooms(socket_id, auth)
        except ApiError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code.value) from error
        self._expiry_tasks[socket_id] = asyncio.create_task(
            self._disconnect_at_expiry(socket_id, claims)
        )

    async def _join_rooms(self, socket_id: str, auth: object) -> AccessClaims:
        token = auth.get("token") if isinstance(auth, dict) else None
        if not isinstance(token, str):
            raise ApiError(ErrorCode.UNAUTHENTICATED, "The handshake has no auth.token.")
        async with begin_transaction(self._runtime) as transaction:
            claims = decode_access_token(transaction, token)
            # Join under the lock, so that the socket cannot miss a `disconnect` command.
            check_can_trade(await authenticate_user(transaction, claims, lock=True))
            await self._server.enter_room(socket_id, get_user_room(claims.user_id))
            await self._server.enter_room(socket_id, get_session_room(claims.session_id))
        return claims

    async def _handle_disconnect(self, socket_id: str, _reason: str) -> None:
        if task := self._expiry_tasks.pop(socket_id, None):
            task.cancel()

    async def _disconnect_at_expiry(self, socket_id: str, claims: AccessClaims) -> None:
        await asyncio.sleep((claims.expires_at - self._runtime.clock()).total_seconds())
        del self._expiry_tasks[socket_id]
        await self._server.disconnect(socket_id)
