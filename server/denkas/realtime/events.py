"""Publishes socket events through PostgreSQL `NOTIFY`, which delivers them only on commit."""

from typing import Literal
from uuid import UUID

from pydantic import BaseModel, JsonValue
from sqlalchemy import bindparam, func, select

from denkas.runtime import Transaction
from denkas.schemas import Schema

NOTIFY_CHANNEL = "denkas_events"

EventName = Literal[
    "message:new",
    "match:update",
    "meeting:update",
    "request:new",
    "request:update",
    "item:update",
    "user:update",
]

_NOTIFY = select(func.pg_notify(NOTIFY_CHANNEL, bindparam("payload")))


class RoomCommand(BaseModel):
    """What each API process does to its sockets in `room`. The JSON must be under 8,000 bytes."""

    room: str
    name: EventName | Literal["disconnect"]
    payload: JsonValue = None


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def get_session_room(sign_in_session_id: UUID) -> str:
    return f"session:{sign_in_session_id}"


async def publish_event(
    transaction: Transaction, user_id: UUID, name: EventName, payload: Schema
) -> None:
    command = RoomCommand(
        room=get_user_room(user_id), name=name, payload=payload.model_dump(mode="json")
    )
    await _publish_command(transaction, command)


async def disconnect_room(transaction: Transaction, room: str) -> None:
    await _publish_command(transaction, RoomCommand(room=room, name="disconnect"))


async def _publish_command(transaction: Transaction, command: RoomCommand) -> None:
    await transaction.session.execute(_NOTIFY, {"payload": command.model_dump_json()})
