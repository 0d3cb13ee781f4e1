"""The sending side of the push outbox."""

import asyncio
from datetime import timedelta

import structlog
from sqlalchemy import select

from denkas.notifications.models import PendingPush
from denkas.runtime import Transaction
from denkas.senders import PushSender

logger = structlog.get_logger()

MAX_ATTEMPT_COUNT = 5
FIRST_RETRY_DELAY = timedelta(seconds=30)
_SEND_TIMEOUT_SECONDS = 10

_SELECT_NEXT_PUSH = (
    select(PendingPush)
    .order_by(PendingPush.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)


async def send_pending_pushes(transaction: Transaction) -> None:
    """Send every due push, with one commit each: a killed worker repeats at most one."""
    sender = transaction.runtime.push_sender
    if sender is None:
        return
    statement = _SELECT_NEXT_PUSH.where(PendingPush.next_attempt_at <= transaction.now)
    while push := await transaction.session.scalar(statement):
        push.attempt_count += 1
        if await _try_send_push(sender, push) or push.attempt_count >= MAX_ATTEMPT_COUNT:
            await transaction.session.delete(push)
        else:
            retry_delay = FIRST_RETRY_DELAY * 2 ** (push.attempt_count - 1)
            push.next_attempt_at = transaction.now + retry_delay
        await transaction.session.commit()


async def _try_send_push(sender: PushSender, push: PendingPush) -> bool:
    try:
        async with asyncio.timeout(_SEND_TIMEOUT_SECONDS):
            await sender.send(push.token, push.title, push.body, push.data)
    except Exception as error:
        # Any failure counts as an attempt, so that one push cannot stall the outbox.
        logger.warning("push_failed", push_id=str(push.id), error_type=type(error).__name__)
        return False
    return True
