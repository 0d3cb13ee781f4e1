"""Writes to a chat. The match's row lock makes its sequence numbers consecutive."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from denkas.matches.access import check_writable, lock_match
from denkas.matches.models import Match
from denkas.matches.presenters import publish_match_update
from denkas.messages import pushes
from denkas.messages.models import Message, MessageKind
from denkas.messages.presenters import present_message
from denkas.messages.schemas import MessageData, NewMessage
from denkas.notifications.service import queue_push
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.safety.signals import detect_safety_signal
from denkas.users.models import User

MESSAGE_RATE_LIMIT = RateLimit("message", 60, timedelta(minutes=1))
_PUSH_PREVIEW_LENGTH = 140


async def send_message(
    transaction: Transaction, sender: User, match_id: UUID, body: NewMessage
) -> Message:
    """Store a text once per `clientMessageId`; a repeat returns the stored message."""
    await enforce_rate_limit(transaction, MESSAGE_RATE_LIMIT, sender.id)
    match = await lock_match(transaction, sender, match_id)
    stored_message = await transaction.session.scalar(
        select(Message).where(
            Message.match_id == match.id,
            Message.sender_id == sender.id,
            Message.client_message_id == body.client_message_id,
        )
    )
    if stored_message is not None:
        return stored_message

    await check_writable(transaction, match)
    message = await append_text(transaction, match, sender.id, body.body, body.client_message_id)
    await queue_push(
        transaction,
        match.get_partner_id(sender.id),
        pushes.NEW_MESSAGE,
        match_id=match.id,
        named_user=sender,
        preview=body.body[:_PUSH_PREVIEW_LENGTH],
    )
    return message


async def mark_read(transaction: Transaction, user: User, match_id: UUID, sequence: int) -> None:
    """Advance the user's read position; it never moves back or past the last message."""
    match = await lock_match(transaction, user, match_id)
    current_sequence = match.get_side(user.id).read_sequence
    new_sequence = min(sequence, match.last_sequence)
    if current_sequence is None or new_sequence > current_sequence:
        match.set_read_sequence(user.id, new_sequence)
        await publish_match_update(transaction, match)


async def append_text(
    transaction: Transaction,
    match: Match,
    sender_id: UUID,
    text: str,
    client_message_id: UUID | None = None,
) -> Message:
    message = Message(
        sender_id=sender_id,
        client_message_id=client_message_id,
        kind=MessageKind.TEXT,
        body=text,
        safety_signal=detect_safety_signal(text),
    )
    await _append_message(transaction, match, message)
    return message


async def append_event(
    transaction: Transaction, match: Match, sender_id: UUID | None, data: MessageData
) -> None:
    message = Message(
        sender_id=sender_id, kind=data.kind, body="", data=data.model_dump(mode="json")
    )
    await _append_message(transaction, match, message)


async def _append_message(transaction: Transaction, match: Match, message: Message) -> None:
    match.last_sequence += 1
    match.last_message_at = transaction.now
    message.id = uuid4()
    message.match_id = match.id
    message.sequence = match.last_sequence
    message.created_at = transaction.now
    transaction.session.add(message)
    for user_id in match.user_ids:
        await publish_event(transaction, user_id, "message:new", present_message(user_id, message))
