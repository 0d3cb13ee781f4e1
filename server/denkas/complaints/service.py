"""Files complaints. The target is never told, so the reporter stays anonymous."""

from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from denkas.complaints.models import Complaint
from denkas.complaints.schemas import NewComplaint
from denkas.complaints.subjects import load_reported_text
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.rate_limits.service import RateLimit, enforce_rate_limit
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User

COMPLAINT_RATE_LIMIT = RateLimit("complaint", 10, timedelta(hours=1))


async def file_complaint(transaction: Transaction, reporter: User, body: NewComplaint) -> Complaint:
    if body.target_user_id == reporter.id:
        raise ApiError(ErrorCode.FORBIDDEN, "targetUserId must not be the caller's own id.")
    await enforce_rate_limit(transaction, COMPLAINT_RATE_LIMIT, reporter.id)
    # With the lock, a concurrent deletion of the target's account sees this complaint.
    if body.target_user_id not in await lock_users(transaction, reporter, body.target_user_id):
        raise NotFoundError("User", body.target_user_id)

    complaint = await transaction.session.scalar(
        insert(Complaint)
        .values(
            **body.model_dump(by_alias=False),
            reporter_id=reporter.id,
            reporter_is_minor=reporter.is_minor,
            reported_text=await load_reported_text(transaction, reporter, body),
            created_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Complaint)
    )
    if complaint is None:
        raise ApiError(
            ErrorCode.COMPLAINT_DUPLICATE, "The caller has an open complaint about this subject."
        )
    return complaint
