from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.inbox.queries import load_inbox
from denkas.inbox.schemas import Inbox

router = APIRouter(tags=["inbox"])


@router.get("/me/inbox")
async def get_inbox(transaction: CurrentTransaction, user: Trader) -> Inbox:
    return await load_inbox(transaction, user)
