from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.items.schemas import ItemCard
from denkas.pagination import Page
from denkas.ratings.queries import list_public_ratings
from denkas.ratings.schemas import RatingResponse
from denkas.traders import queries
from denkas.traders.schemas import TraderProfile

router = APIRouter(prefix="/traders/{user_id}", tags=["traders"])


@router.get("")
async def get_trader(transaction: CurrentTransaction, user: Trader, user_id: UUID) -> TraderProfile:
    trader = await queries.get_visible_trader(transaction, user, user_id)
    return await queries.present_profile(transaction, trader)


@router.get("/items")
async def list_trader_items(
    transaction: CurrentTransaction, user: Trader, user_id: UUID, query: RequestedPage
) -> Page[ItemCard]:
    trader = await queries.get_visible_trader(transaction, user, user_id)
    return await queries.list_trader_items(transaction, user, trader, query)


@router.get("/ratings")
async def list_trader_ratings(
    transaction: CurrentTransaction, user: Trader, user_id: UUID, query: RequestedPage
) -> Page[RatingResponse]:
    trader = await queries.get_visible_trader(transaction, user, user_id)
    return await list_public_ratings(transaction, user, trader.id, query)
