"""Blocking and unblocking. Visibility and read-only chats follow from the `Block` row itself."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from denkas.blocks.models import Block
from denkas.blocks.schemas import BlockedUser
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.matches.access import build_participant_predicate, lock_user_matches
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import publish_match_update
from denkas.meetings.service import cancel_meeting_and_notify
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.runtime import Transaction
from denkas.trade_requests.closing import close_requests
from denkas.trade_requests.models import CloseReason, TradeRequest
from denkas.users.access import lock_users
from denkas.users.models import User
from denkas.users.queries import load_user_summaries

BLOCK_RATE_LIMIT = RateLimit("block", 60, timedelta(hours=1))


async def block_user(transaction: Transaction, blocker: User, blocked_id: UUID) -> None:
    """Store the block once, cancel the pair's meetings and close their pending requests."""
    if blocked_id == blocker.id:
        raise ApiError(ErrorCode.FORBIDDEN, "userId must not be the caller's own id.")
    await enforce_rate_limit(transaction, BLOCK_RATE_LIMIT, blocker.id)
    users = await lock_users(transaction, blocker, blocked_id)
    if blocked_id not in users:
        raise NotFoundError("User", blocked_id)
    if await _find_block(transaction, blocker.id, blocked_id) is not None:
        return

    transaction.session.add(
        Block(blocker_id=blocker.id, blocked_id=blocked_id, created_at=transaction.now)
    )
    for match in await _lock_shared_matches(transaction, blocker.id, blocked_id):
        if match.state == MatchState.LOCKED:
            await cancel_meeting_and_notify(transaction, match, blocker)
        await publish_match_update(transaction, match)
    is_between_users = TradeRequest.from_user_id.in_(users) & TradeRequest.to_user_id.in_(users)
    await close_requests(transaction, is_between_users, CloseReason.ITEM_UNAVAILABLE)


async def unblock_user(transaction: Transaction, blocker: User, blocked_id: UUID) -> None:
    """Delete the block, if there is one. Closed requests and cancelled meetings stay so."""
    await lock_users(transaction, blocker, blocked_id)
    block = await _find_block(transaction, blocker.id, blocked_id)
    if block is None:
        return

    await transaction.session.delete(block)
    for match in await _lock_shared_matches(transaction, blocker.id, blocked_id):
        await publish_match_update(transaction, match)


async def list_blocked_users(
    transaction: Transaction, blocker: User, query: PageQuery
) -> Page[BlockedUser]:
    statement = select(Block).where(Block.blocker_id == blocker.id)
    blocks, next_cursor = await fetch_page(transaction.session, statement, query, Block.created_at)
    users = await load_user_summaries(transaction, [block.blocked_id for block in blocks])
    results = [
        BlockedUser(user=users[block.blocked_id], blocked_at=block.created_at) for block in blocks
    ]
    return Page(results=results, next_cursor=next_cursor)


async def _find_block(transaction: Transaction, blocker_id: UUID, blocked_id: UUID) -> Block | None:
    return await transaction.session.scalar(
        select(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def _lock_shared_matches(
    transaction: Transaction, first_id: UUID, second_id: UUID
) -> Sequence[Match]:
    """Lock the matches whose `readOnly` depends on a block between the two users."""
    return await lock_user_matches(
        transaction,
        first_id,
        build_participant_predicate(second_id),
        Match.state != MatchState.CANCELLED,
    )
