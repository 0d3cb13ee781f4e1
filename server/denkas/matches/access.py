"""A match exists only for its two users."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from denkas.database import lock_row, lock_rows
from denkas.errors import ApiError, ErrorCode, NotFoundError
from denkas.matches.models import Match, MatchState
from denkas.runtime import Transaction
from denkas.users.access import UserIdExpression, build_block_predicate
from denkas.users.models import User, UserStatus

IS_READ_ONLY = or_(
    Match.state == MatchState.CANCELLED,
    build_block_predicate(Match.user_a_id, Match.user_b_id),
    exists().where(
        User.id.in_([Match.user_a_id, Match.user_b_id]), User.status != UserStatus.ACTIVE
    ),
)


def build_participant_predicate(user_id: UserIdExpression) -> ColumnElement[bool]:
    return (Match.user_a_id == user_id) | (Match.user_b_id == user_id)


async def get_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = await transaction.session.get(Match, match_id)
    return _check_participant(user, match, match_id)


async def lock_match(transaction: Transaction, user: User, match_id: UUID) -> Match:
    match = await lock_row(transaction.session, Match, Match.id == match_id)
    return _check_participant(user, match, match_id)


async def lock_user_matches(
    transaction: Transaction, user_id: UUID, *conditions: ColumnElement[bool]
) -> Sequence[Match]:
    is_participant = build_participant_predicate(user_id)
    return await lock_rows(transaction.session, Match, is_participant, *conditions)


async def check_writable(transaction: Transaction, match: Match) -> None:
    if await transaction.session.scalar(select(IS_READ_ONLY).where(Match.id == match.id)):
        raise ApiError(ErrorCode.CHAT_READ_ONLY, f"Match {match.id} is read-only.")


def check_locked(match: Match) -> None:
    if match.state != MatchState.LOCKED:
        raise ApiError(ErrorCode.MATCH_NOT_LOCKED, f"Match {match.id} is {match.state}.")


def _check_participant(user: User, match: Match | None, match_id: UUID) -> Match:
    if match is None or user.id not in match.user_ids:
        raise NotFoundError("Match", match_id)
    return match
