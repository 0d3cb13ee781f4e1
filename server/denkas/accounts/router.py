from fastapi import APIRouter

from denkas.accounts import profile
from denkas.auth.dependencies import SignedInUser, Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.users.queries import present_me
from denkas.users.schemas import Me, Onboarding, ProfileUpdate

router = APIRouter(prefix="/me", tags=["accounts"])


@router.get("")
async def get_me(transaction: CurrentTransaction, user: SignedInUser) -> Me:
    return await present_me(transaction, user)


@router.patch("")
async def update_me(transaction: CurrentTransaction, user: Trader, body: ProfileUpdate) -> Me:
    await profile.update_profile(transaction, user, body)
    return await present_me(transaction, user)


@router.post("/onboarding")
async def complete_onboarding(
    transaction: CurrentTransaction, user: SignedInUser, body: Onboarding
) -> Me:
    await profile.complete_onboarding(transaction, user, body)
    return await present_me(transaction, user)
