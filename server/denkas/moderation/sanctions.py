"""Warnings and suspensions, from their start to their end."""

from uuid import UUID

from sqlalchemy import select

from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.matches.access import lock_user_matches
from denkas.matches.models import Match, MatchState
from denkas.matches.presenters import publish_match_update
from denkas.moderation.access import lock_target_user
from denkas.moderation.audit import record_action
from denkas.moderation.models import AuditAction, Sanction, SanctionKind
from denkas.moderation.schemas import NewSanction, SuspendedUser
from denkas.offboarding.service import remove_from_marketplace
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction
from denkas.users.access import lock_users
from denkas.users.events import publish_user_update
from denkas.users.models import User, UserStatus
from denkas.users.queries import load_user_summaries
from denkas.users.retained_identifiers import set_identifier_suspended
from denkas.users.schemas import SanctionResponse


async def warn_user(transaction: Transaction, user: User, body: NewSanction) -> None:
    """Warn a user whose lock the caller holds."""
    _add_sanction(transaction, user, SanctionKind.WARNING, body)
    await publish_user_update(transaction, user)


async def acknowledge_warning(transaction: Transaction, user: User, warning_id: UUID) -> None:
    await lock_users(transaction, user)
    warning = await transaction.session.get(Sanction, warning_id)
    if warning is None or warning.user_id != user.id or warning.kind != SanctionKind.WARNING:
        raise NotFoundError("Warning", warning_id)
    warning.ended_at = warning.ended_at or transaction.now
    await publish_user_update(transaction, user)


async def suspend_user(transaction: Transaction, user: User, body: NewSanction) -> None:
    """Suspend a user whose lock the caller holds. A current suspension keeps its reason."""
    if await _find_suspension(transaction, user) is None:
        _add_sanction(transaction, user, SanctionKind.SUSPENSION, body)
    await set_identifier_suspended(transaction, user.id, is_suspended=True)
    if user.status == UserStatus.ACTIVE:
        user.status = UserStatus.SUSPENDED
        await publish_user_update(transaction, user)
        await remove_from_marketplace(transaction, user)


async def lift_suspension(transaction: Transaction, moderator: User, user_id: UUID) -> None:
    """Restore the account. Its items stay withdrawn and its matches stay cancelled."""
    user = await lock_target_user(transaction, moderator, user_id)
    suspension = await _find_suspension(transaction, user)
    if suspension is None:
        raise ApiError(ErrorCode.USER_NOT_SUSPENDED, f"User {user_id} is not suspended.")
    suspension.ended_at = transaction.now
    await set_identifier_suspended(transaction, user.id, is_suspended=False)
    if user.status == UserStatus.SUSPENDED:
        user.status = UserStatus.ACTIVE
        # The chats of completed trades are writable again.
        is_completed = Match.state == MatchState.COMPLETED
        for match in await lock_user_matches(transaction, user.id, is_completed):
            await publish_match_update(transaction, match)
    record_action(transaction, moderator, AuditAction.SUSPENSION_LIFTED, target_user_id=user_id)


async def list_suspended_users(transaction: Transaction, query: PageQuery) -> Page[SuspendedUser]:
    statement = select(Sanction).where(Sanction.is_current_suspension())
    suspensions, next_cursor = await fetch_page(
        transaction.session, statement, query, Sanction.created_at
    )
    users = await load_user_summaries(transaction, [row.user_id for row in suspensions])
    results = [
        SuspendedUser(user=users[row.user_id], suspension=SanctionResponse.model_validate(row))
        for row in suspensions
    ]
    return Page(results=results, next_cursor=next_cursor)


async def _find_suspension(transaction: Transaction, user: User) -> Sanction | None:
    return await transaction.session.scalar(
        select(Sanction).where(Sanction.user_id == user.id, Sanction.is_current_suspension())
    )


def _add_sanction(
    transaction: Transaction, user: User, kind: SanctionKind, body: NewSanction
) -> None:
    transaction.session.add(
        Sanction(
            created_at=transaction.now,
            user_id=user.id,
            kind=kind,
            reason=body.reason,
            note=None if user.status == UserStatus.DELETED else body.note or None,
        )
    )
