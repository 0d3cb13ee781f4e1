"""What the sender of a request can do: send it and withdraw it."""

from datetime import datetime, timedelta
from uuid import UUID

from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.items.access import lock_items
from denkas.items.deadlines import AUCTION_CHOICE_WINDOW
from denkas.items.fit import load_fits
from denkas.items.models import Item, ItemMode
from denkas.notifications.service import queue_push
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.trade_requests import pushes
from denkas.trade_requests.closing import close_one_request, close_requests
from denkas.trade_requests.models import CloseReason, TradeRequest
from denkas.trade_requests.presenters import present_request
from denkas.trade_requests.queries import get_request, list_recent_requests
from denkas.trade_requests.rules import check_new_request
from denkas.trade_requests.schemas import NewTradeRequest
from denkas.users.access import has_block_between, lock_users
from denkas.users.models import User

DIRECT_REQUEST_LIFETIME = timedelta(days=7)
REQUEST_RATE_LIMIT = RateLimit("trade_request", 60, timedelta(hours=1))


async def send_request(
    transaction: Transaction, sender: User, body: NewTradeRequest
) -> TradeRequest:
    await enforce_rate_limit(transaction, REQUEST_RATE_LIMIT, sender.id)
    offered, target = await _lock_item_pair(transaction, sender, body)
    # An overdue request for the same pair would violate the unique index of pending pairs.
    is_overdue = TradeRequest.expires_at <= transaction.now
    await close_requests(
        transaction, is_overdue & (TradeRequest.offered_item_id == offered.id), CloseReason.EXPIRED
    )
    earlier_requests = await list_recent_requests(transaction, [offered.id])
    fits = await load_fits(transaction, [offered], target)
    check_new_request(offered, target, fits[offered.id], earlier_requests, transaction.now)

    request = TradeRequest(
        from_user_id=sender.id,
        to_user_id=target.owner_id,
        offered_item_id=offered.id,
        target_item_id=target.id,
        offered_snapshot=offered.take_snapshot(),
        target_snapshot=target.take_snapshot(),
        is_auction_offer=target.mode == ItemMode.AUCTION,
        note=body.note or None,
        created_at=transaction.now,
        expires_at=_compute_expiry(target, transaction.now),
    )
    transaction.session.add(request)
    await transaction.session.flush()

    response = await present_request(transaction, target.owner_id, request)
    await publish_event(transaction, target.owner_id, "request:new", response)
    await queue_push(
        transaction,
        target.owner_id,
        pushes.NEW_AUCTION_OFFER if request.is_auction_offer else pushes.NEW_REQUEST,
        named_user=sender,
        offered_title=offered.title,
        target_title=target.title,
        target_item_id=target.id,
    )
    return request


async def withdraw_request(
    transaction: Transaction, sender: User, request_id: UUID
) -> TradeRequest:
    request = await get_request(transaction, sender, request_id)
    if request.from_user_id != sender.id:
        raise ApiError(ErrorCode.FORBIDDEN, f"Only the sender can withdraw request {request_id}.")
    await close_one_request(transaction, request, CloseReason.WITHDRAWN_BY_SENDER)
    return request


async def _lock_item_pair(
    transaction: Transaction, sender: User, body: NewTradeRequest
) -> tuple[Item, Item]:
    target = await transaction.session.get(Item, body.target_item_id)
    if target is None:
        raise NotFoundError("Item", body.target_item_id)
    await lock_users(transaction, sender, target.owner_id)
    items = await lock_items(transaction, body.offered_item_id, target.id)
    offered = items.get(body.offered_item_id)
    if offered is None or offered.owner_id != sender.id:
        raise NotFoundError("Item", body.offered_item_id)
    if await has_block_between(transaction, sender.id, target.owner_id):
        raise ApiError(ErrorCode.ITEM_UNAVAILABLE, f"Item {target.id} is not available.")
    return offered, items[target.id]


def _compute_expiry(target: Item, now: datetime) -> datetime:
    if target.auction_ends_at is None:
        return now + DIRECT_REQUEST_LIFETIME
    return target.auction_ends_at + AUCTION_CHOICE_WINDOW
