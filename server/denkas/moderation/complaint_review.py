"""A moderator's decision on a complaint."""

from uuid import UUID

from denkas.complaints.models import Complaint, ComplaintOutcome, ComplaintState
from denkas.database import lock_rows
from denkas.moderation import sanctions
from denkas.moderation.access import check_complaint_open, check_uninvolved, get_complaint
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction
from denkas.moderation.schemas import NewSanction
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.models import User
from denkas.users.retained_identifiers import find_successor_id, release_identifier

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
    targets = await _lock_target_accounts(transaction, moderator, complaint)
    await lock_rows(transaction.session, Complaint, Complaint.id == complaint_id)
    check_complaint_open(complaint)

    complaint.state = ComplaintState.RESOLVED
    complaint.outcome = outcome
    complaint.resolved_at = transaction.now
    for target in targets:
        if sanction and outcome == ComplaintOutcome.WARNED:
            await sanctions.warn_user(transaction, target, sanction)
        if sanction and outcome == ComplaintOutcome.SUSPENDED:
            await sanctions.suspend_user(transaction, target, sanction)
    await release_identifier(transaction, complaint.target_user_id)
    record_action(
        transaction,
        moderator,
        _ACTION_BY_OUTCOME[outcome],
        target_user_id=complaint.target_user_id,
        complaint_id=complaint_id,
    )
    return complaint


async def _lock_target_accounts(
    transaction: Transaction, moderator: User, complaint: Complaint
) -> list[User]:
    """Lock the target and, if it is deleted, the new account that has the same identifier."""
    user_ids = [complaint.target_user_id]
    if successor_id := await find_successor_id(transaction, complaint.target_user_id):
        user_ids.append(successor_id)
    check_uninvolved(moderator, f"Complaint {complaint.id}", *user_ids)
    users = await lock_users(transaction, moderator, *user_ids)
    return [users[user_id] for user_id in user_ids]
