from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.items.access import get_visible_item
from denkas.items.presenters import present_detail
from denkas.items.schemas import ItemCard, ItemDetail
from denkas.listings import edit_impact, lifecycle, queries, saving
from denkas.listings.schemas import EditImpact, ItemCounts, ItemForm, OwnItemsQuery, Relisting
from denkas.pagination import Page

router = APIRouter(tags=["listings"])


@router.get("/me/items")
async def list_own_items(
    transaction: CurrentTransaction, user: Trader, query: Annotated[OwnItemsQuery, Query()]
) -> Page[ItemCard]:
    return await queries.list_own_items(transaction, user, query)


@router.get("/me/item-counts")
async def count_own_items(transaction: CurrentTransaction, user: Trader) -> ItemCounts:
    return await queries.count_own_items(transaction, user)


@router.get("/items/{item_id}")
async def get_item(transaction: CurrentTransaction, user: Trader, item_id: UUID) -> ItemDetail:
    item = await get_visible_item(transaction, user, item_id)
    return await present_detail(transaction, user, item)


@router.put("/items/{item_id}")
async def save_item(
    transaction: CurrentTransaction, user: Trader, item_id: UUID, body: ItemForm
) -> ItemDetail:
    item = await saving.save_item(transaction, user, item_id, body)
    return await present_detail(transaction, user, item)


@router.post("/items/{item_id}/edit-impact")
async def assess_item_edit(
    transaction: CurrentTransaction, user: Trader, item_id: UUID, body: ItemForm
) -> EditImpact:
    """Report what `PUT /items/{item_id}` would do with this body. Changes nothing."""
    return await edit_impact.assess_edit(transaction, user, item_id, body)


@router.post("/items/{item_id}/withdraw")
async def withdraw_item(transaction: CurrentTransaction, user: Trader, item_id: UUID) -> ItemDetail:
    item = await lifecycle.withdraw_item(transaction, user, item_id)
    return await present_detail(transaction, user, item)


@router.post("/items/{item_id}/relist")
async def relist_item(
    transaction: CurrentTransaction, user: Trader, item_id: UUID, body: Relisting
) -> ItemDetail:
    item = await lifecycle.relist_item(transaction, user, item_id, body.auction_ends_at)
    return await present_detail(transaction, user, item)
