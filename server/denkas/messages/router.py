from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction, RequestedPage
from denkas.matches.access import get_match
from denkas.messages import queries, service
from denkas.messages.presenters import present_message
from denkas.messages.schemas import Chat, MessageResponse, MessagesQuery, NewMessage, ReadPosition
from denkas.pagination import Page

router = APIRouter(tags=["messages"])


@router.get("/chats")
async def list_chats(
    transaction: CurrentTransaction, user: Trader, query: RequestedPage
) -> Page[Chat]:
    return await queries.list_chats(transaction, user.id, query)


@router.get("/matches/{match_id}/messages")
async def list_messages(
    transaction: CurrentTransaction,
    user: Trader,
    match_id: UUID,
    query: Annotated[MessagesQuery, Query()],
) -> Page[MessageResponse]:
    match = await get_match(transaction, user, match_id)
    return await queries.list_messages(transaction, user.id, match, query)


@router.post("/matches/{match_id}/messages")
async def send_message(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: NewMessage
) -> MessageResponse:
    return present_message(user.id, await service.send_message(transaction, user, match_id, body))


@router.put("/matches/{match_id}/read-position", status_code=HTTPStatus.NO_CONTENT)
async def mark_read(
    transaction: CurrentTransaction, user: Trader, match_id: UUID, body: ReadPosition
) -> None:
    await service.mark_read(transaction, user, match_id, body.sequence)
