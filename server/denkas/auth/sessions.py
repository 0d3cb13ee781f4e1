"""Sign-in sessions and the rotation of their refresh tokens."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from denkas.auth.models import SignInSession
from denkas.auth.schemas import TokenPair
from denkas.auth.tokens import decode_refresh_token, issue_tokens
from denkas.database import lock_row
from denkas.errors import ApiError, ErrorCode
from denkas.realtime.events import disconnect_room, get_session_room
from denkas.runtime import Transaction
from denkas.users.models import User
from denkas.users.retained_identifiers import claim_identifier

SESSION_IDLE_LIFETIME = timedelta(days=90)


async def start_session(transaction: Transaction, identifier: str) -> TokenPair:
    """Sign in the owner of a verified identifier, and create the account on first use."""
    session = transaction.session
    # The lock waits for a concurrent deletion, after which the identifier matches no row.
    user = await lock_row(session, User, User.identifier == identifier)
    if user is None:
        user = User(identifier=identifier, created_at=transaction.now)
        session.add(user)
        await session.flush()
        await claim_identifier(transaction, user, identifier)
    sign_in_session = SignInSession(
        user_id=user.id,
        created_at=transaction.now,
        expires_at=transaction.now + SESSION_IDLE_LIFETIME,
    )
    session.add(sign_in_session)
    await session.flush()
    return issue_tokens(transaction, sign_in_session)


async def refresh_session(transaction: Transaction, refresh_token: str) -> TokenPair:
    """Exchange a refresh token for a new pair.

    A token stays valid until its successor is used, so a lost response can be retried.
    Using it after that means that it was copied, which ends the session.
    """
    claims = decode_refresh_token(transaction, refresh_token)
    sign_in_session = await lock_row(
        transaction.session, SignInSession, SignInSession.id == claims.session_id
    )
    if sign_in_session is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The sign-in session has ended.")
    if claims.generation < sign_in_session.last_used_generation:
        await end_session(transaction, sign_in_session.id)
        await transaction.session.commit()
        raise ApiError(ErrorCode.UNAUTHENTICATED, "refreshToken was reused after its successor.")
    sign_in_session.last_used_generation = claims.generation
    sign_in_session.expires_at = transaction.now + SESSION_IDLE_LIFETIME
    return issue_tokens(transaction, sign_in_session)


async def end_session(transaction: Transaction, session_id: UUID) -> None:
    await transaction.session.execute(delete(SignInSession).where(SignInSession.id == session_id))
    await disconnect_room(transaction, get_session_room(session_id))


async def delete_expired_sessions(transaction: Transaction) -> None:
    await transaction.session.execute(
        delete(SignInSession).where(SignInSession.expires_at <= transaction.now)
    )
