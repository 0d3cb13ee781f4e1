"""Closes pending requests, and tells both users why."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement

from denkas.database import lock_rows
from denkas.items.fit import accepts_category
from denkas.items.models import Item
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.trade_requests.models import CloseReason, RequestState, TradeRequest
from denkas.trade_requests.presenters import present_request
from denkas.trade_requests.rules import check_pending

# Every other reason makes a request `declined`.
_STATE_BY_REASON = {
    CloseReason.WITHDRAWN_BY_SENDER: RequestState.WITHDRAWN,
    CloseReason.EXPIRED: RequestState.EXPIRED,
}


async def lock_pending_requests(
    transaction: Transaction, condition: ColumnElement[bool]
) -> Sequence[TradeRequest]:
    """Lock all the requests that an operation needs in one call, to keep the lock order."""
    return await lock_rows(
        transaction.session, TradeRequest, TradeRequest.state == RequestState.PENDING, condition
    )


async def close_request(
    transaction: Transaction, request: TradeRequest, reason: CloseReason
) -> None:
    if request.is_overdue(transaction.now):
        reason = CloseReason.EXPIRED
    request.state = _STATE_BY_REASON.get(reason, RequestState.DECLINED)
    request.close_reason = reason
    request.closed_at = transaction.now
    await publish_request_update(transaction, request)


async def close_one_request(
    transaction: Transaction, request: TradeRequest, reason: CloseReason
) -> None:
    """Lock and close the request that a user chose, or refuse if it has already closed."""
    await lock_rows(transaction.session, TradeRequest, TradeRequest.id == request.id)
    check_pending(request, transaction.now)
    await close_request(transaction, request, reason)


async def close_requests(
    transaction: Transaction, condition: ColumnElement[bool], reason: CloseReason
) -> None:
    for request in await lock_pending_requests(transaction, condition):
        await close_request(transaction, request, reason)


async def close_item_requests(transaction: Transaction, item: Item, reason: CloseReason) -> None:
    await close_requests(transaction, TradeRequest.involves_items([item.id]), reason)


async def close_mismatched_requests(transaction: Transaction, item: Item) -> None:
    """Close the requests for `item` whose offered category it no longer accepts."""
    for request in await lock_pending_requests(transaction, TradeRequest.target_item_id == item.id):
        if not accepts_category(item, request.offered_snapshot["category_id"]):
            await close_request(transaction, request, CloseReason.ITEM_CHANGED)


async def expire_requests(transaction: Transaction) -> None:
    await close_requests(
        transaction, TradeRequest.expires_at <= transaction.now, CloseReason.EXPIRED
    )


async def publish_request_update(transaction: Transaction, request: TradeRequest) -> None:
    for user_id in request.user_ids:
        response = await present_request(transaction, user_id, request)
        await publish_event(transaction, user_id, "request:update", response)
