"""The two ends of a match: completion by both users, or cancellation by one."""

from uuid import UUID

from denkas.errors import ApiError, ErrorCode
from denkas.items.access import lock_items
from denkas.items.deadlines import has_auction_ended
from denkas.items.models import ItemMode, ItemState
from denkas.items.state import set_item_state
from denkas.matches.access import check_locked, get_match, lock_match
from denkas.matches.models import OPEN_MATCH_STATES, CancelReason, Match, MatchState
from denkas.matches.presenters import publish_match_update
from denkas.meetings.state import cancel_current_meeting
from denkas.messages.schemas import CompletionMarked, TradeCancelled
from denkas.messages.service import append_event
from denkas.negotiation import pushes
from denkas.negotiation.schemas import Cancellation
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User


async def mark_completed(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = await get_match(transaction, user, match_id)
    users = await lock_users(transaction, user, match.get_partner_id(user.id))
    match = await lock_match(transaction, user, match_id)
    if match.state == MatchState.COMPLETED:
        return match
    check_locked(match)
    if match.get_side(user.id).completed:
        return match

    match.set_completed(user.id)
    is_completed = match.completed_a and match.completed_b
    if is_completed:
        match.state = MatchState.COMPLETED
        match.closed_at = transaction.now
        for trader in users.values():
            trader.completed_trades += 1
        for item in (await lock_items(transaction, *match.item_ids)).values():
            await set_item_state(transaction, item, ItemState.TRADED)
    await append_event(transaction, match, user.id, CompletionMarked(trade_completed=is_completed))
    await publish_match_update(transaction, match)
    template = pushes.TRADE_COMPLETED if is_completed else pushes.COMPLETION_MARKED
    await pushes.notify_partner(transaction, match, user, template)
    return match


async def cancel_trade(
    transaction: Transaction, user: User, match_id: UUID, body: Cancellation
) -> Match:
    match = await lock_match(transaction, user, match_id)
    if match.state not in OPEN_MATCH_STATES:
        raise ApiError(ErrorCode.MATCH_CLOSED, f"Match {match.id} is {match.state}.")
    await cancel_match(
        transaction, match, user.id, body.reason, withdraw_actor_item=body.withdraw_own_item
    )
    await pushes.notify_partner(transaction, match, user, pushes.TRADE_CANCELLED)
    return match


async def cancel_match(
    transaction: Transaction,
    match: Match,
    actor_id: UUID,
    reason: CancelReason,
    *,
    withdraw_actor_item: bool,
) -> None:
    """Cancel an open match whose lock the caller holds, and release both items."""
    match.state = MatchState.CANCELLED
    match.cancel_reason = reason
    match.closed_at = transaction.now
    for item in (await lock_items(transaction, *match.item_ids)).values():
        if has_auction_ended(item, transaction.now):
            item.mode, item.auction_ends_at = ItemMode.DIRECT, None
        if withdraw_actor_item and item.owner_id == actor_id:
            item.relists_without_review = True
            await set_item_state(transaction, item, ItemState.WITHDRAWN)
        else:
            await set_item_state(transaction, item, ItemState.ACTIVE)
    await cancel_current_meeting(transaction, match)
    await append_event(transaction, match, actor_id, TradeCancelled(reason=reason))
    await publish_match_update(transaction, match)
