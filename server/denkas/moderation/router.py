from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from denkas.auth.dependencies import Moderator, Trader
from denkas.categories.schemas import CategoryForm, CategoryId, CategoryOrder, CategoryResponse
from denkas.complaints.models import ComplaintOutcome
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.items.presenters import present_detail
from denkas.items.schemas import ItemDetail
from denkas.messages.schemas import MessageResponse, MessagesQuery
from denkas.moderation import (
    audit,
    backlog,
    badges,
    category_editing,
    complaint_queue,
    item_queue,
    item_review,
    rating_review,
    sanctions,
)
from denkas.moderation.access import get_complaint
from denkas.moderation.complaint_review import resolve_complaint
from denkas.moderation.schemas import (
    AuditEntryResponse,
    ComplaintDetail,
    ComplaintSummary,
    ItemApproval,
    ItemRejection,
    ModerationSummary,
    NewSanction,
    ReviewItem,
    SuspendedUser,
    UserHistory,
)
from denkas.pagination import Page
from denkas.users.queries import present_me
from denkas.users.schemas import Me

router = APIRouter(tags=["moderation"])


@router.get("/moderation/summary")
async def get_moderation_summary(
    transaction: CurrentTransaction, moderator: Moderator
) -> ModerationSummary:
    return await backlog.get_summary(transaction, moderator)


@router.get("/moderation/items")
async def list_review_items(
    transaction: CurrentTransaction, moderator: Moderator, query: RequestedPage
) -> Page[ReviewItem]:
    return await item_queue.list_review_items(transaction, moderator, query)


@router.post("/moderation/items/{item_id}/approve")
async def approve_item(
    transaction: CurrentTransaction, moderator: Moderator, item_id: UUID, body: ItemApproval
) -> ItemDetail:
    item = await item_review.approve_item(transaction, moderator, item_id, body.revision)
    return await present_detail(transaction, moderator, item)


@router.post("/moderation/items/{item_id}/reject")
async def reject_item(
    transaction: CurrentTransaction, moderator: Moderator, item_id: UUID, body: ItemRejection
) -> ItemDetail:
    item = await item_review.reject_item(transaction, moderator, item_id, body)
    return await present_detail(transaction, moderator, item)


@router.get("/moderation/complaints")
async def list_open_complaints(
    transaction: CurrentTransaction, moderator: Moderator, query: RequestedPage
) -> Page[ComplaintSummary]:
    return await complaint_queue.list_open_complaints(transaction, moderator, query)


@router.get("/moderation/complaints/{complaint_id}")
async def get_complaint_detail(
    transaction: CurrentTransaction, moderator: Moderator, complaint_id: UUID
) -> ComplaintDetail:
    complaint = await get_complaint(transaction, moderator, complaint_id)
    return await complaint_queue.present_complaint(transaction, moderator, complaint)


@router.get("/moderation/complaints/{complaint_id}/messages")
async def list_complaint_messages(
    transaction: CurrentTransaction,
    moderator: Moderator,
    complaint_id: UUID,
    query: Annotated[MessagesQuery, Query()],
) -> Page[MessageResponse]:
    return await complaint_queue.list_complaint_messages(
        transaction, moderator, complaint_id, query
    )


@router.post("/moderation/complaints/{complaint_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_complaint(
    transaction: CurrentTransaction, moderator: Moderator, complaint_id: UUID
) -> None:
    await resolve_complaint(transaction, moderator, complaint_id, ComplaintOutcome.DISMISSED)


@router.post("/moderation/complaints/{complaint_id}/warn", status_code=HTTPStatus.NO_CONTENT)
async def warn_user(
    transaction: CurrentTransaction, moderator: Moderator, complaint_id: UUID, body: NewSanction
) -> None:
    await resolve_complaint(transaction, moderator, complaint_id, ComplaintOutcome.WARNED, body)


@router.post("/moderation/complaints/{complaint_id}/suspend", status_code=HTTPStatus.NO_CONTENT)
async def suspend_user(
    transaction: CurrentTransaction, moderator: Moderator, complaint_id: UUID, body: NewSanction
) -> None:
    await resolve_complaint(transaction, moderator, complaint_id, ComplaintOutcome.SUSPENDED, body)


@router.post("/me/warnings/{warning_id}/acknowledgement")
async def acknowledge_warning(
    transaction: CurrentTransaction, user: Trader, warning_id: UUID
) -> Me:
    await sanctions.acknowledge_warning(transaction, user, warning_id)
    return await present_me(transaction, user)


@router.get("/moderation/suspended-users")
async def list_suspended_users(
    transaction: CurrentTransaction, _moderator: Moderator, query: RequestedPage
) -> Page[SuspendedUser]:
    return await sanctions.list_suspended_users(transaction, query)


@router.delete("/moderation/users/{user_id}/suspension", status_code=HTTPStatus.NO_CONTENT)
async def lift_suspension(
    transaction: CurrentTransaction, moderator: Moderator, user_id: UUID
) -> None:
    await sanctions.lift_suspension(transaction, moderator, user_id)


@router.get("/moderation/badge-candidates")
async def list_badge_candidates(
    transaction: CurrentTransaction, moderator: Moderator, query: RequestedPage
) -> Page[UserHistory]:
    return await badges.list_badge_candidates(transaction, moderator, query)


@router.put("/moderation/users/{user_id}/badge", status_code=HTTPStatus.NO_CONTENT)
async def grant_badge(transaction: CurrentTransaction, moderator: Moderator, user_id: UUID) -> None:
    await badges.set_badge(transaction, moderator, user_id, secure_trader=True)


@router.delete("/moderation/users/{user_id}/badge", status_code=HTTPStatus.NO_CONTENT)
async def remove_badge(
    transaction: CurrentTransaction, moderator: Moderator, user_id: UUID
) -> None:
    await badges.set_badge(transaction, moderator, user_id, secure_trader=False)


@router.delete("/moderation/ratings/{rating_id}/comment", status_code=HTTPStatus.NO_CONTENT)
async def remove_rating_comment(
    transaction: CurrentTransaction, moderator: Moderator, rating_id: UUID
) -> None:
    await rating_review.remove_rating_comment(transaction, moderator, rating_id)


@router.post("/moderation/categories")
async def add_category(
    transaction: CurrentTransaction, moderator: Moderator, body: CategoryForm
) -> CategoryResponse:
    category = await category_editing.add_category(transaction, moderator, body)
    return CategoryResponse.model_validate(category)


@router.put("/moderation/categories/{category_id}")
async def update_category(
    transaction: CurrentTransaction,
    moderator: Moderator,
    category_id: CategoryId,
    body: CategoryForm,
) -> CategoryResponse:
    category = await category_editing.update_category(transaction, moderator, category_id, body)
    return CategoryResponse.model_validate(category)


@router.put("/moderation/category-order", status_code=HTTPStatus.NO_CONTENT)
async def reorder_categories(
    transaction: CurrentTransaction, moderator: Moderator, body: CategoryOrder
) -> None:
    await category_editing.reorder_categories(transaction, moderator, body.category_ids)


@router.get("/moderation/audit-log")
async def list_audit_entries(
    transaction: CurrentTransaction, _moderator: Moderator, query: RequestedPage
) -> Page[AuditEntryResponse]:
    return await audit.list_audit_entries(transaction, query)
