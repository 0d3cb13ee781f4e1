"""The Secure Trader badge."""

from uuid import UUID

from sqlalchemy import case, distinct, exists, func, select

from denkas.complaints.models import UPHELD_OUTCOMES, Complaint
from denkas.errors import ApiError, ErrorCode
from denkas.matches.access import build_participant_predicate
from denkas.matches.models import Match, MatchState
from denkas.moderation.access import lock_target_user
from denkas.moderation.audit import record_action
from denkas.moderation.history import load_user_histories
from denkas.moderation.models import AuditAction
from denkas.moderation.schemas import UserHistory
from denkas.pagination import Page, PageQuery, fetch_page
from denkas.runtime import Transaction
from denkas.users.events import publish_user_update
from denkas.users.models import BADGE_PARTNER_COUNT, User, UserStatus

_PARTNER_ID = case((Match.user_a_id == User.id, Match.user_b_id), else_=Match.user_a_id)
_PARTNER_COUNT = (
    select(func.count(distinct(_PARTNER_ID)))
    .where(
        build_participant_predicate(User.id),
        Match.state == MatchState.COMPLETED,
    )
    .scalar_subquery()
)
_SELECT_CANDIDATES = select(User).where(
    # The first three conditions select the partial index `ix_users_badge_candidates`.
    User.status == UserStatus.ACTIVE,
    ~User.secure_trader,
    User.completed_trades >= BADGE_PARTNER_COUNT,
    _PARTNER_COUNT >= BADGE_PARTNER_COUNT,
    ~exists().where(Complaint.target_user_id == User.id, Complaint.outcome.in_(UPHELD_OUTCOMES)),
)


async def list_badge_candidates(
    transaction: Transaction, moderator: User, query: PageQuery
) -> Page[UserHistory]:
    statement = _SELECT_CANDIDATES.where(User.id != moderator.id)
    users, next_cursor = await fetch_page(
        transaction.session, statement, query, User.created_at, ascending=True
    )
    histories = await load_user_histories(transaction, [user.id for user in users])
    return Page(results=[histories[user.id] for user in users], next_cursor=next_cursor)


async def set_badge(
    transaction: Transaction, moderator: User, user_id: UUID, *, secure_trader: bool
) -> None:
    """Grant or remove the badge. The candidate threshold is a suggestion, not a condition."""
    user = await lock_target_user(transaction, moderator, user_id)
    if user.secure_trader == secure_trader:
        return
    if user.status != UserStatus.ACTIVE:
        raise ApiError(ErrorCode.USER_NOT_ACTIVE, f"User {user_id} is {user.status}.")
    user.secure_trader = secure_trader
    action = AuditAction.BADGE_GRANTED if secure_trader else AuditAction.BADGE_REMOVED
    record_action(transaction, moderator, action, target_user_id=user_id)
    await publish_user_update(transaction, user)
