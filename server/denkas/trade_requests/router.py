from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.matches.presenters import present_match
from denkas.matches.schemas import MatchResponse
from denkas.pagination import Page
from denkas.trade_requests import answering, queries, sending
from denkas.trade_requests.presenters import present_request
from denkas.trade_requests.schemas import (
    NewTradeRequest,
    OfferOptions,
    TradeRequestResponse,
    TradeRequestsQuery,
)

router = APIRouter(tags=["trade_requests"])


@router.get("/items/{item_id}/offer-options")
async def list_offer_options(
    transaction: CurrentTransaction, user: Trader, item_id: UUID
) -> OfferOptions:
    return await queries.list_offer_options(transaction, user, item_id)


@router.get("/trade-requests")
async def list_trade_requests(
    transaction: CurrentTransaction, user: Trader, query: Annotated[TradeRequestsQuery, Query()]
) -> Page[TradeRequestResponse]:
    return await queries.list_requests(transaction, user, query)


@router.post("/trade-requests")
async def send_trade_request(
    transaction: CurrentTransaction, user: Trader, body: NewTradeRequest
) -> TradeRequestResponse:
    request = await sending.send_request(transaction, user, body)
    return await present_request(transaction, user.id, request)


@router.get("/trade-requests/{request_id}")
async def get_trade_request(
    transaction: CurrentTransaction, user: Trader, request_id: UUID
) -> TradeRequestResponse:
    request = await queries.get_request(transaction, user, request_id)
    return await present_request(transaction, user.id, request)


@router.post("/trade-requests/{request_id}/accept")
async def accept_trade_request(
    transaction: CurrentTransaction, user: Trader, request_id: UUID
) -> MatchResponse:
    match = await answering.accept_request(transaction, user, request_id)
    return await present_match(transaction, user.id, match)


@router.post("/trade-requests/{request_id}/decline")
async def decline_trade_request(
    transaction: CurrentTransaction, user: Trader, request_id: UUID
) -> TradeRequestResponse:
    request = await answering.decline_request(transaction, user, request_id)
    return await present_request(transaction, user.id, request)


@router.post("/trade-requests/{request_id}/withdraw")
async def withdraw_trade_request(
    transaction: CurrentTransaction, user: Trader, request_id: UUID
) -> TradeRequestResponse:
    request = await sending.withdraw_request(transaction, user, request_id)
    return await present_request(transaction, user.id, request)
