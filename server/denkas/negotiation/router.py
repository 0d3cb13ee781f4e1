from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.matches import access
from denkas.matches.presenters import present_match
from denkas.matches.schemas import MatchResponse
from denkas.negotiation import ending, prices
from denkas.negotiation.schemas import Agreement, Cancellation, PriceChange

router = APIRouter(prefix="/matches/{match_id}", tags=["negotiation"])


@router.get("")
async def get_match(transaction: CurrentTransaction, user: Trader, match_id: UUID) -> MatchResponse:
    match = await access.get_match(transaction, user, match_id)
    return await present_match(transaction, user.id, match)


@router.put("/price")
async def set_price(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: PriceChange
) -> MatchResponse:
    match = await prices.set_price(transaction, user, match_id, body.price)
    return await present_match(transaction, user.id, match)


@router.post("/agreement")
async def agree_to_prices(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: Agreement
) -> MatchResponse:
    match = await prices.agree_to_prices(transaction, user, match_id, body.price_version)
    return await present_match(transaction, user.id, match)


@router.delete("/agreement")
async def undo_agreement(
    transaction: CurrentTransaction, user: Trader, match_id: UUID
) -> MatchResponse:
    match = await prices.undo_agreement(transaction, user, match_id)
    return await present_match(transaction, user.id, match)


@router.post("/completion")
async def mark_completed(
    transaction: CurrentTransaction, user: Trader, match_id: UUID
) -> MatchResponse:
    match = await ending.mark_completed(transaction, user, match_id)
    return await present_match(transaction, user.id, match)


@router.post("/cancellation")
async def cancel_trade(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: Cancellation
) -> MatchResponse:
    match = await ending.cancel_trade(transaction, user, match_id, body)
    return await present_match(transaction, user.id, match)
