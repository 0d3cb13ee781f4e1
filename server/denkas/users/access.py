"""User locks, and the block predicate that hides two users from each other."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, exists, or_, select

from denkas.blocks.models import Block
from denkas.database import lock_rows
from denkas.errors import ApiError, ErrorCode
from denkas.runtime import Transaction
from denkas.users.models import User, UserStatus

UserIdExpression = UUID | SQLColumnExpression[UUID]


def check_active(user: User) -> None:
    if user.status == UserStatus.SUSPENDED:
        raise ApiError(ErrorCode.ACCOUNT_SUSPENDED, "The account is suspended.")
    if user.status == UserStatus.DELETED:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The account was deleted.")


async def lock_users(transaction: Transaction, actor: User, *other_ids: UUID) -> dict[UUID, User]:
    """Lock `actor` and the other users, and refuse an actor who lost the account meanwhile."""
    users = await lock_rows(transaction.session, User, User.id.in_([actor.id, *other_ids]))
    check_active(actor)
    return {user.id: user for user in users}


def build_block_predicate(
    first_id: UserIdExpression, second_id: UserIdExpression
) -> ColumnElement[bool]:
    """Be true when either user has blocked the other."""
    return exists().where(
        or_(
            and_(Block.blocker_id == first_id, Block.blocked_id == second_id),
            and_(Block.blocker_id == second_id, Block.blocked_id == first_id),
        )
    )


async def has_block_between(transaction: Transaction, first_id: UUID, second_id: UUID) -> bool:
    statement = select(build_block_predicate(first_id, second_id))
    return (await transaction.session.scalars(statement)).one()


def build_trader_visibility_predicate(viewer_id: UserIdExpression) -> ColumnElement[bool]:
    """Be true for the users whom no block, suspension or deletion hides from the viewer."""
    return (User.status == UserStatus.ACTIVE) & ~build_block_predicate(viewer_id, User.id)
