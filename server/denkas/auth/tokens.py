"""Encodes and decodes the two kinds of JSON Web Token."""

from datetime import UTC, datetime, timedelta
from typing import Any, Literal, NamedTuple
from uuid import UUID

import jwt

from denkas.auth.models import SignInSession
from denkas.auth.schemas import TokenPair
from denkas.errors import ApiError, ErrorCode
from denkas.runtime import Transaction

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"

_Audience = Literal["access", "refresh"]


class AccessClaims(NamedTuple):
    user_id: UUID
    session_id: UUID
    expires_at: datetime


class RefreshClaims(NamedTuple):
    session_id: UUID
    generation: int


def issue_tokens(transaction: Transaction, sign_in_session: SignInSession) -> TokenPair:
    access_claims = {
        "aud": "access",
        "sub": str(sign_in_session.user_id),
        "sid": str(sign_in_session.id),
        "exp": transaction.now + ACCESS_TOKEN_LIFETIME,
    }
    refresh_claims = {
        "aud": "refresh",
        "sid": str(sign_in_session.id),
        "generation": sign_in_session.last_used_generation + 1,
        "exp": sign_in_session.expires_at,
    }
    key = _load_key(transaction)
    return TokenPair(
        access_token=jwt.encode(access_claims, key, _ALGORITHM),
        refresh_token=jwt.encode(refresh_claims, key, _ALGORITHM),
    )


def decode_access_token(transaction: Transaction, token: str) -> AccessClaims:
    claims = _decode_token(transaction, token, "access")
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return AccessClaims(UUID(claims["sub"]), UUID(claims["sid"]), expires_at)


def decode_refresh_token(transaction: Transaction, token: str) -> RefreshClaims:
    claims = _decode_token(transaction, token, "refresh")
    return RefreshClaims(UUID(claims["sid"]), claims["generation"])


def _load_key(transaction: Transaction) -> jwt.Key:
    return jwt.Key.load(transaction.runtime.settings.secret_key.get_secret_value(), _ALGORITHM)


def _decode_token(transaction: Transaction, token: str, audience: _Audience) -> dict[str, Any]:
    key = _load_key(transaction)
    try:
        # PyJWT would compare `exp` with the system time instead of the injected clock.
        claims = jwt.decode(
            token, key, [_ALGORITHM], audience=audience, options={"verify_exp": False}
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"The {audience} token is invalid.") from error
    if claims["exp"] <= transaction.now.timestamp():
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"The {audience} token has expired.")
    return claims
