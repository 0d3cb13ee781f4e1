"""What moderators have decided about a user so far."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, exists, func, select

from denkas.complaints.models import UPHELD_OUTCOMES, Complaint, ComplaintState
from denkas.moderation.models import AuditAction, AuditEntry, Sanction
from denkas.moderation.schemas import UserHistory
from denkas.runtime import Transaction
from denkas.users.models import User
from denkas.users.queries import load_user_summaries


def _build_action_count(action: AuditAction) -> ScalarSelect[int]:
    conditions = (AuditEntry.target_user_id == User.id, AuditEntry.action == action)
    return select(func.count()).where(*conditions).scalar_subquery()


def _build_complaint_count(condition: ColumnElement[bool]) -> ScalarSelect[int]:
    conditions = (Complaint.target_user_id == User.id, condition)
    return select(func.count()).where(*conditions).scalar_subquery()


_SELECT_HISTORIES = select(
    User.id,
    User.created_at.label("joined_at"),
    exists()
    .where(Sanction.user_id == User.id, Sanction.is_current_suspension())
    .label("is_suspended"),
    _build_action_count(AuditAction.ITEM_APPROVED).label("approved_item_count"),
    _build_action_count(AuditAction.ITEM_REJECTED).label("rejected_item_count"),
    _build_complaint_count(Complaint.state == ComplaintState.OPEN).label("open_complaint_count"),
    _build_complaint_count(Complaint.outcome.in_(UPHELD_OUTCOMES)).label("upheld_complaint_count"),
).where(User.id.in_(bindparam("user_ids")))


async def load_user_histories(
    transaction: Transaction, user_ids: Iterable[UUID]
) -> dict[UUID, UserHistory]:
    users = await load_user_summaries(transaction, user_ids)
    rows = await transaction.session.execute(_SELECT_HISTORIES, {"user_ids": list(users)})
    return {
        row.id: UserHistory.model_validate({**row._asdict(), "user": users[row.id]}) for row in rows
    }
