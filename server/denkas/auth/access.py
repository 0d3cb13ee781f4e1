"""Who the caller is, and which operations the account may use."""

from sqlalchemy import bindparam, select

from denkas.auth.models import SignInSession
from denkas.auth.tokens import AccessClaims
from denkas.errors import ApiError, ErrorCode
from denkas.runtime import Transaction
from denkas.users.access import check_active
from denkas.users.models import User

_SELECT_SESSION_USER = (
    select(User).join(SignInSession).where(SignInSession.id == bindparam("session_id"))
)


async def authenticate_user(
    transaction: Transaction, claims: AccessClaims, *, lock: bool = False
) -> User:
    """With `lock`, a concurrent sign-out, suspension or deletion waits for this transaction."""
    statement = _SELECT_SESSION_USER.with_for_update(read=True) if lock else _SELECT_SESSION_USER
    user = await transaction.session.scalar(statement, {"session_id": claims.session_id})
    if user is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The sign-in session has ended.")
    return user


def check_can_trade(user: User) -> None:
    check_active(user)
    if not user.is_onboarded:
        raise ApiError(ErrorCode.ONBOARDING_REQUIRED, "POST /me/onboarding must come first.")
