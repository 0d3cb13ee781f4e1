from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select

from denkas.errors import ApiError, NotFoundError
from denkas.items.access import get_visible_item
from denkas.items.deadlines import build_state_predicate
from denkas.items.fit import load_fits
from denkas.items.models import Item, ItemState
from denkas.items.snapshots import present_snapshot
from denkas.pagination import Page, fetch_page
from denkas.runtime import Transaction
from denkas.trade_requests.models import RequestState, TradeRequest
from denkas.trade_requests.presenters import present_requests
from denkas.trade_requests.rules import DECLINE_COOLDOWN, check_new_request
from denkas.trade_requests.schemas import (
    OfferOption,
    OfferOptions,
    RequestDirection,
    TradeRequestResponse,
    TradeRequestsQuery,
)
from denkas.users.models import User


async def get_request(transaction: Transaction, user: User, request_id: UUID) -> TradeRequest:
    """A request exists only for its sender and its recipient."""
    request = await transaction.session.get(TradeRequest, request_id)
    if request is None or user.id not in request.user_ids:
        raise NotFoundError("Trade request", request_id)
    return request


async def list_requests(
    transaction: Transaction, user: User, query: TradeRequestsQuery
) -> Page[TradeRequestResponse]:
    if query.direction == RequestDirection.SENT:
        statement = select(TradeRequest).where(TradeRequest.from_user_id == user.id)
    else:
        statement = select(TradeRequest).where(
            TradeRequest.to_user_id == user.id,
            TradeRequest.is_pending_at(transaction.now),
            ~TradeRequest.is_auction_offer,
        )
    requests, next_cursor = await fetch_page(
        transaction.session, statement, query, TradeRequest.created_at
    )
    results = await present_requests(transaction, user.id, requests)
    return Page(results=results, next_cursor=next_cursor)


async def list_recent_requests(
    transaction: Transaction, item_ids: Collection[UUID]
) -> Sequence[TradeRequest]:
    """List the requests of these items that can cause a new one to be refused."""
    statement = select(TradeRequest).where(
        TradeRequest.involves_items(item_ids),
        (TradeRequest.state == RequestState.PENDING)
        | (TradeRequest.closed_at > transaction.now - DECLINE_COOLDOWN),
    )
    return (await transaction.session.scalars(statement)).all()


async def list_offer_options(
    transaction: Transaction, user: User, target_item_id: UUID
) -> OfferOptions:
    target = await get_visible_item(transaction, user, target_item_id)
    own_items = await _list_active_items(transaction, user)
    earlier_requests = await list_recent_requests(transaction, [item.id for item in own_items])
    fits = await load_fits(transaction, own_items, target)
    options = []
    for item in own_items:
        refusal_code = None
        try:
            check_new_request(item, target, fits[item.id], earlier_requests, transaction.now)
        except ApiError as refusal:
            refusal_code = refusal.code
        summary = present_snapshot(item.id, item.take_snapshot())
        options.append(OfferOption(item=summary, refusal_code=refusal_code))
    pending_requests = [
        request
        for request in earlier_requests
        if request.is_pending(transaction.now) and target.id in request.item_ids
    ]
    return OfferOptions(
        results=options,
        next_cursor=None,
        pending_requests=await present_requests(transaction, user.id, pending_requests),
    )


async def _list_active_items(transaction: Transaction, owner: User) -> Sequence[Item]:
    is_active = build_state_predicate(ItemState.ACTIVE, transaction.now)
    statement = select(Item).where(Item.owner_id == owner.id, is_active)
    return (await transaction.session.scalars(statement.order_by(Item.created_at.desc()))).all()
