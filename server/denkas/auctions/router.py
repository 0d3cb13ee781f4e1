from uuid import UUID

from fastapi import APIRouter

from denkas.auctions import queries
from denkas.auctions.schemas import OwnAuction
from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.pagination import Page
from denkas.trade_requests.schemas import TradeRequestResponse

router = APIRouter(prefix="/me/auctions", tags=["auctions"])


@router.get("")
async def list_own_auctions(
    transaction: CurrentTransaction, user: Trader, query: RequestedPage
) -> Page[OwnAuction]:
    return await queries.list_own_auctions(transaction, user, query)


@router.get("/{item_id}")
async def get_own_auction(
    transaction: CurrentTransaction, user: Trader, item_id: UUID
) -> OwnAuction:
    item = await queries.get_own_auction(transaction, user, item_id)
    [auction] = await queries.present_auctions(transaction, user, [item])
    return auction


@router.get("/{item_id}/offers")
async def list_auction_offers(
    transaction: CurrentTransaction, user: Trader, item_id: UUID, query: RequestedPage
) -> Page[TradeRequestResponse]:
    return await queries.list_offers(transaction, user, item_id, query)
