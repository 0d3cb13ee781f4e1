from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.pagination import Page
from denkas.saved import items, searches
from denkas.saved.schemas import NewSavedSearch, SavedItemResponse, SavedSearchResponse

router = APIRouter(prefix="/me", tags=["saved"])


@router.get("/saved-items")
async def list_saved_items(
    transaction: CurrentTransaction, user: Trader, query: RequestedPage
) -> Page[SavedItemResponse]:
    return await items.list_saved_items(transaction, user, query)


@router.put("/saved-items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def add_saved_item(transaction: CurrentTransaction, user: Trader, item_id: UUID) -> None:
    await items.add_saved_item(transaction, user, item_id)


@router.delete("/saved-items/{item_id}", status_code=HTTPStatus.NO_CONTENT)
async def remove_saved_item(transaction: CurrentTransaction, user: Trader, item_id: UUID) -> None:
    await items.remove_saved_item(transaction, user, item_id)


@router.get("/saved-searches")
async def list_saved_searches(
    transaction: CurrentTransaction, user: Trader
) -> Page[SavedSearchResponse]:
    return await searches.list_searches(transaction, user)


@router.post("/saved-searches")
async def save_search(
    transaction: CurrentTransaction, user: Trader, body: NewSavedSearch
) -> SavedSearchResponse:
    search = await searches.save_search(transaction, user, body)
    return await searches.present_search(transaction, user, search)


@router.post("/saved-searches/{search_id}/open", status_code=HTTPStatus.NO_CONTENT)
async def mark_search_opened(
    transaction: CurrentTransaction, user: Trader, search_id: UUID
) -> None:
    """Restart the search's count of new items."""
    await searches.mark_search_opened(transaction, user, search_id)


@router.delete("/saved-searches/{search_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_search(
    transaction: CurrentTransaction, user: Trader, search_id: UUID
) -> None:
    await searches.delete_search(transaction, user, search_id)
