"""What the recipient of a request can do: accept it or decline it."""

from uuid import UUID

from denkas.errors import ApiError, ErrorCode
from denkas.items.access import lock_items
from denkas.items.fit import load_fits
from denkas.items.models import Item, ItemState
from denkas.items.state import set_item_state
from denkas.matches.models import Match
from denkas.matches.presenters import publish_match_update
from denkas.messages.service import append_text
from denkas.notifications.service import queue_push
from denkas.photos.service import retain_snapshot_photos
from denkas.runtime import Transaction
from denkas.trade_requests import pushes
from denkas.trade_requests.closing import (
    close_one_request,
    close_request,
    lock_pending_requests,
    publish_request_update,
)
from denkas.trade_requests.models import CloseReason, RequestState, TradeRequest
from denkas.trade_requests.queries import get_request
from denkas.trade_requests.rules import check_item_pair, check_pending
from denkas.users.access import lock_users
from denkas.users.models import User


async def accept_request(transaction: Transaction, recipient: User, request_id: UUID) -> Match:
    """Create the match, and close every other pending request of both items."""
    request = await _get_received_request(transaction, recipient, request_id)
    await lock_users(transaction, recipient, request.from_user_id)
    items = await lock_items(transaction, *request.item_ids)
    pending_requests = await lock_pending_requests(transaction, TradeRequest.involves_items(items))
    await transaction.session.refresh(request)
    offered, target = items[request.offered_item_id], items[request.target_item_id]
    check_pending(request, transaction.now)
    fits = await load_fits(transaction, [offered], target)
    check_item_pair(offered, target, fits[offered.id], transaction.now)

    match = await _open_match(transaction, offered, target, request.note)
    request.state = RequestState.ACCEPTED
    request.closed_at = transaction.now
    request.match_id = match.id
    await publish_request_update(transaction, request)
    for other_request in pending_requests:
        if other_request is not request:
            reason = (
                CloseReason.OFFERED_ITEM_MATCHED
                if other_request.offered_item_id in items
                else CloseReason.TARGET_ITEM_MATCHED
            )
            await close_request(transaction, other_request, reason)
    return match


async def decline_request(
    transaction: Transaction, recipient: User, request_id: UUID
) -> TradeRequest:
    request = await _get_received_request(transaction, recipient, request_id)
    await close_one_request(transaction, request, CloseReason.DECLINED_BY_OWNER)
    return request


async def _get_received_request(
    transaction: Transaction, recipient: User, request_id: UUID
) -> TradeRequest:
    request = await get_request(transaction, recipient, request_id)
    if request.to_user_id != recipient.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only the recipient can answer request {request_id}.")
    return request


async def _open_match(
    transaction: Transaction, offered: Item, target: Item, note: str | None
) -> Match:
    match = Match(
        user_a_id=offered.owner_id,
        item_a_id=offered.id,
        snapshot_a=offered.take_snapshot(),
        user_b_id=target.owner_id,
        item_b_id=target.id,
        snapshot_b=target.take_snapshot(),
        created_at=transaction.now,
        last_message_at=transaction.now,
    )
    transaction.session.add(match)
    await transaction.session.flush()
    await retain_snapshot_photos(transaction, [offered.photo_keys[0], target.photo_keys[0]])
    if note is not None:
        await append_text(transaction, match, offered.owner_id, note)
    for item in (offered, target):
        await set_item_state(transaction, item, ItemState.MATCHED)
        await queue_push(
            transaction,
            item.owner_id,
            pushes.NEW_MATCH,
            match_id=match.id,
            offered_title=offered.title,
            target_title=target.title,
        )
    await publish_match_update(transaction, match)
    return match
