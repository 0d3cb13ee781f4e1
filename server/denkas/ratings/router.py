from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.matches.access import get_match
from denkas.ratings import queries, service
from denkas.ratings.schemas import MatchRatings, NewRating

router = APIRouter(prefix="/matches/{match_id}/rating", tags=["ratings"])


@router.get("")
async def get_match_ratings(
    transaction: CurrentTransaction, user: Trader, match_id: UUID
) -> MatchRatings:
    match = await get_match(transaction, user, match_id)
    return await queries.load_match_ratings(transaction, user, match)


@router.post("")
async def rate_trade(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: NewRating
) -> MatchRatings:
    match = await service.rate_trade(transaction, user, match_id, body)
    return await queries.load_match_ratings(transaction, user, match)
