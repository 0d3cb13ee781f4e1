"""What a moderator may act on: nothing that involves them."""

from uuid import UUID

from sqlalchemy import ColumnElement

from denkas.complaints.models import Complaint, ComplaintState
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.items.models import Item, ItemState
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User


def check_uninvolved(moderator: User, subject: str, *involved_user_ids: UUID) -> None:
    if moderator.id in involved_user_ids:
        raise ApiError(ErrorCode.CONFLICT_OF_INTEREST, f"{subject} involves the moderator.")


def build_waiting_item_predicate(moderator: User) -> ColumnElement[bool]:
    return (Item.state == ItemState.PENDING_REVIEW) & (Item.owner_id != moderator.id)


def build_waiting_complaint_predicate(moderator: User) -> ColumnElement[bool]:
    return (
        (Complaint.state == ComplaintState.OPEN)
        & (Complaint.reporter_id != moderator.id)
        & (Complaint.target_user_id != moderator.id)
    )


async def get_complaint(transaction: Transaction, moderator: User, complaint_id: UUID) -> Complaint:
    complaint = await transaction.session.get(Complaint, complaint_id)
    if complaint is None:
        raise NotFoundError("Complaint", complaint_id)
    check_uninvolved(
        moderator, f"Complaint {complaint_id}", complaint.reporter_id, complaint.target_user_id
    )
    return complaint


def check_complaint_open(complaint: Complaint) -> None:
    if complaint.state != ComplaintState.OPEN:
        raise ApiError(
            ErrorCode.COMPLAINT_RESOLVED,
            f"Complaint {complaint.id} already has the outcome {complaint.outcome}.",
        )


async def lock_target_user(transaction: Transaction, moderator: User, user_id: UUID) -> User:
    check_uninvolved(moderator, f"User {user_id}", user_id)
    user = (await lock_users(transaction, moderator, user_id)).get(user_id)
    if user is None:
        raise NotFoundError("User", user_id)
    return user
