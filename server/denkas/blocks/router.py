from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.blocks import service
from denkas.blocks.schemas import BlockedUser
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.pagination import Page

router = APIRouter(prefix="/blocks", tags=["blocks"])


@router.get("")
async def list_blocked_users(
    transaction: CurrentTransaction, user: Trader, query: RequestedPage
) -> Page[BlockedUser]:
    return await service.list_blocked_users(transaction, user, query)


@router.put("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def block_user(transaction: CurrentTransaction, user: Trader, user_id: UUID) -> None:
    await service.block_user(transaction, user, user_id)


@router.delete("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(transaction: CurrentTransaction, user: Trader, user_id: UUID) -> None:
    await service.unblock_user(transaction, user, user_id)
