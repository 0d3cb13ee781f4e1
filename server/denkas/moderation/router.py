from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Moderator
from denkas.http.dependencies import CurrentTransaction
from denkas.items.presenters import present_detail
from denkas.items.schemas import ItemDetail
from denkas.moderation import item_review
from denkas.moderation.schemas import ItemApproval, ItemRejection

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.post("/items/{item_id}/approve")
async def approve_item(
    transaction: CurrentTransaction, moderator: Moderator, item_id: UUID, body: ItemApproval
) -> ItemDetail:
    item = await item_review.approve_item(transaction, moderator, item_id, body.revision)
    return await present_detail(transaction, moderator, item)


@router.post("/items/{item_id}/reject")
async def reject_item(
    transaction: CurrentTransaction, moderator: Moderator, item_id: UUID, body: ItemRejection
) -> ItemDetail:
    item = await item_review.reject_item(transaction, moderator, item_id, body)
    return await present_detail(transaction, moderator, item)
