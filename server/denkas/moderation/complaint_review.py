"""A moderator's decision on a complaint."""

from uuid import UUID

from denkas.complaints.models import Complaint, ComplaintOutcome, ComplaintState
from denkas.database import lock_rows
from denkas.moderation import sanctions
from denkas.moderation.access import check_complaint_open, get_complaint, lock_target_user
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction
from denkas.moderation.schemas import NewSanction
from denkas.runtime import Transaction
from denkas.users.models import User

_ACTION_BY_OUTCOME = {
    ComplaintOutcome.DISMISSED: AuditAction.COMPLAINT_DISMISSED,
    ComplaintOutcome.WARNED: AuditAction.USER_WARNED,
    ComplaintOutcome.SUSPENDED: AuditAction.USER_SUSPENDED,
}


async def resolve_complaint(
    transaction: Transaction,
    moderator: User,
    complaint_id: UUID,
    outcome: ComplaintOutcome,
    sanction: NewSanction | None = None,
) -> Complaint:
    """Record `outcome`. An upheld outcome takes the `sanction` that the target will see."""
    complaint = await get_complaint(transaction, moderator, complaint_id)
    target = await lock_target_user(transaction, moderator, complaint.target_user_id)
    await lock_rows(transaction.session, Complaint, Complaint.id == complaint_id)
    check_complaint_open(complaint)

    complaint.state = ComplaintState.RESOLVED
    complaint.outcome = outcome
    complaint.resolved_at = transaction.now
    if sanction and outcome == ComplaintOutcome.WARNED:
        await sanctions.warn_user(transaction, target, sanction)
    if sanction and outcome == ComplaintOutcome.SUSPENDED:
        await sanctions.suspend_user(transaction, target, sanction)
    record_action(
        transaction,
        moderator,
        _ACTION_BY_OUTCOME[outcome],
        target_user_id=target.id,
        complaint_id=complaint_id,
    )
    return complaint
