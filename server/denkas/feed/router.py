from typing import Annotated

from fastapi import APIRouter, Query

from denkas.auth.dependencies import Trader
from denkas.feed import queries
from denkas.feed.schemas import FeedQuery
from denkas.http.dependencies import CurrentTransaction
from denkas.items.schemas import ItemCard
from denkas.pagination import Page

router = APIRouter(tags=["feed"])


@router.get("/items")
async def list_items(
    transaction: CurrentTransaction, user: Trader, query: Annotated[FeedQuery, Query()]
) -> Page[ItemCard]:
    return await queries.list_feed_items(transaction, user, query)
