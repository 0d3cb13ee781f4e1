from fastapi import APIRouter
from sqlalchemy import select

from denkas.http.dependencies import CurrentTransaction

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> None:
    """Succeed while the process serves requests."""


@router.get("/ready")
async def check_readiness(transaction: CurrentTransaction) -> None:
    """Succeed while the database answers."""
    await transaction.session.execute(select(1))
