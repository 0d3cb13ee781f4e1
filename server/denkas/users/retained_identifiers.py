"""Keeps deletion from being an escape from moderation.

A keyed hash of a deleted user's identifier stays while that user is suspended or has an open
complaint. A function that takes a user or a user id expects the caller to hold that user's lock.
"""

from uuid import UUID

from sqlalchemy import delete, exists, select, update

from denkas.complaints.models import Complaint, ComplaintState
from denkas.errors import ApiError, ErrorCode
from denkas.runtime import Transaction
from denkas.signing import compute_keyed_hash
from denkas.users.models import RetainedIdentifier, User, UserStatus


async def retain_identifier(transaction: Transaction, user: User) -> None:
    """Store the hash if moderation needs it. Call it before `user.identifier` is erased."""
    assert user.identifier is not None
    transaction.session.add(
        RetainedIdentifier(
            user_id=user.id,
            identifier_hash=_hash_identifier(transaction, user.identifier),
            is_suspended=user.status == UserStatus.SUSPENDED,
        )
    )
    await release_identifier(transaction, user.id)


async def release_identifier(transaction: Transaction, user_id: UUID) -> None:
    """Delete the hash unless it is still needed. Call it after resolving any complaint."""
    has_open_complaint = exists().where(
        Complaint.target_user_id == user_id, Complaint.state == ComplaintState.OPEN
    )
    await transaction.session.execute(
        delete(RetainedIdentifier).where(
            RetainedIdentifier.user_id == user_id,
            ~RetainedIdentifier.is_suspended,
            ~has_open_complaint,
        )
    )


async def set_identifier_suspended(
    transaction: Transaction, user_id: UUID, *, is_suspended: bool
) -> None:
    """Refuse or allow new accounts with a deleted user's identifier. A no-op for other users."""
    await transaction.session.execute(
        update(RetainedIdentifier)
        .where(RetainedIdentifier.user_id == user_id)
        .values(is_suspended=is_suspended)
    )
    await release_identifier(transaction, user_id)


async def find_successor_id(transaction: Transaction, user_id: UUID) -> UUID | None:
    """Return the newest account with a deleted user's identifier, which shares any sanction."""
    return await transaction.session.scalar(
        select(RetainedIdentifier.successor_id).where(RetainedIdentifier.user_id == user_id)
    )


async def claim_identifier(transaction: Transaction, new_user: User, identifier: str) -> None:
    """Link a new account to the deleted ones with `identifier`, or refuse it after a suspension."""
    suspension_flags = await transaction.session.scalars(
        update(RetainedIdentifier)
        .where(RetainedIdentifier.identifier_hash == _hash_identifier(transaction, identifier))
        .values(successor_id=new_user.id)
        .returning(RetainedIdentifier.is_suspended)
    )
    if any(suspension_flags):
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "identifier belongs to a suspended account.")


def _hash_identifier(transaction: Transaction, identifier: str) -> str:
    return compute_keyed_hash(transaction.runtime.settings, "retained_identifier", identifier)
