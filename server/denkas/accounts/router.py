from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request

from denkas.accounts import deletion, export, profile, trade_history
from denkas.accounts.schemas import DataExport, SupportContact, TradeHistoryQuery
from denkas.auth.dependencies import SignedInUser, Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.matches.schemas import MatchResponse
from denkas.pagination import Page
from denkas.users.queries import present_me
from denkas.users.schemas import Me, Onboarding, ProfileUpdate

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_me(transaction: CurrentTransaction, user: SignedInUser) -> Me:
    return await present_me(transaction, user)


@router.patch("/me")
async def update_me(transaction: CurrentTransaction, user: Trader, body: ProfileUpdate) -> Me:
    await profile.update_profile(transaction, user, body)
    return await present_me(transaction, user)


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_me(transaction: CurrentTransaction, user: SignedInUser) -> None:
    assert user.identifier is not None, "A deleted user has no sign-in session."
    await deletion.delete_account(transaction, user.identifier)


@router.post("/me/onboarding")
async def complete_onboarding(
    transaction: CurrentTransaction, user: SignedInUser, body: Onboarding
) -> Me:
    await profile.complete_onboarding(transaction, user, body)
    return await present_me(transaction, user)


@router.post("/me/export")
async def export_my_data(
    transaction: CurrentTransaction, user: SignedInUser, request: Request
) -> DataExport:
    return await export.export_data(transaction, user, str(request.base_url))


@router.get("/me/trades")
async def list_trade_history(
    transaction: CurrentTransaction, user: Trader, query: Annotated[TradeHistoryQuery, Query()]
) -> Page[MatchResponse]:
    """List the completed or the cancelled matches, most recently closed first."""
    return await trade_history.list_closed_matches(transaction, user, query)


@router.get("/support")
async def get_support_contact(transaction: CurrentTransaction) -> SupportContact:
    return SupportContact(email=transaction.runtime.settings.support_email)
