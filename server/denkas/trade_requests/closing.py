"""Closes pending requests, and tells both users why."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, select

from denkas.database import lock_rows
from denkas.notifications.service import queue_push
from denkas.realtime.events import publish_event
from denkas.runtime import Transaction
from denkas.trade_requests import pushes
from denkas.trade_requests.models import CloseReason, RequestState, TradeRequest
from denkas.trade_requests.presenters import present_request
from denkas.trade_requests.rules import check_pending

# Every other reason makes a request `declined`.
_STATE_BY_REASON = {
    CloseReason.WITHDRAWN_BY_SENDER: RequestState.WITHDRAWN,
    CloseReason.EXPIRED: RequestState.EXPIRED,
}
# The other reasons send no push: the sender may have caused them, or they may stand for a block.
_AUCTION_PUSH_BY_REASON = {
    CloseReason.DECLINED_BY_OWNER: pushes.OFFER_DECLINED,
    CloseReason.TARGET_ITEM_MATCHED: pushes.OFFER_DECLINED,
    CloseReason.EXPIRED: pushes.OFFER_EXPIRED,
}
_EXPIRY_BATCH_SIZE = 500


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
    if request.is_auction_offer and reason in _AUCTION_PUSH_BY_REASON:
        await queue_push(
            transaction,
            request.from_user_id,
            _AUCTION_PUSH_BY_REASON[reason],
            offered_title=request.offered_snapshot["title"],
            target_title=request.target_snapshot["title"],
        )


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


async def expire_requests(transaction: Transaction) -> None:
    overdue_ids = await transaction.session.scalars(
        select(TradeRequest.id)
        .where(
            TradeRequest.state == RequestState.PENDING, TradeRequest.expires_at <= transaction.now
        )
        .order_by(TradeRequest.expires_at)
        .limit(_EXPIRY_BATCH_SIZE)
    )
    await close_requests(transaction, TradeRequest.id.in_(overdue_ids.all()), CloseReason.EXPIRED)


async def publish_request_update(transaction: Transaction, request: TradeRequest) -> None:
    for user_id in request.user_ids:
        response = await present_request(transaction, user_id, request)
        await publish_event(transaction, user_id, "request:update", response)
