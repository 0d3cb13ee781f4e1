"""The three levels of caller that a route can require."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from denkas.auth.access import authenticate_user, check_can_trade
from denkas.auth.tokens import AccessClaims, decode_access_token
from denkas.errors import ApiError, ErrorCode
from denkas.http.dependencies import CurrentTransaction
from denkas.users.models import Role, User

_Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def _get_claims(transaction: CurrentTransaction, credentials: _Credentials) -> AccessClaims:
    if credentials is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, "The Authorization header has no bearer token.")
    return decode_access_token(transaction, credentials.credentials)


CurrentClaims = Annotated[AccessClaims, Depends(_get_claims)]


async def _get_signed_in_user(transaction: CurrentTransaction, credentials: _Credentials) -> User:
    return await authenticate_user(transaction, await _get_claims(transaction, credentials))


# Any account, even one that is suspended or not yet onboarded.
SignedInUser = Annotated[User, Depends(_get_signed_in_user)]


async def _get_trader(transaction: CurrentTransaction, credentials: _Credentials) -> User:
    user = await _get_signed_in_user(transaction, credentials)
    check_can_trade(user)
    return user


Trader = Annotated[User, Depends(_get_trader)]


async def _get_moderator(user: Trader) -> User:
    if user.role != Role.MODERATOR:
        raise ApiError(ErrorCode.FORBIDDEN, "This operation requires the moderator role.")
    return user


Moderator = Annotated[User, Depends(_get_moderator)]
