from http import HTTPStatus

from fastapi import APIRouter

from denkas.auth.dependencies import CurrentClaims, Trader
from denkas.http.dependencies import CurrentTransaction
from denkas.notifications import service
from denkas.notifications.schemas import DeviceRegistration

router = APIRouter(tags=["notifications"])


@router.post("/devices", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    transaction: CurrentTransaction, user: Trader, claims: CurrentClaims, body: DeviceRegistration
) -> None:
    await service.register_device(transaction, user, claims.session_id, body)
