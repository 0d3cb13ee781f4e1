from fastapi import APIRouter

from denkas.auth.dependencies import Trader
from denkas.complaints import service
from denkas.complaints.schemas import ComplaintReceipt, NewComplaint
from denkas.http.dependencies import CurrentTransaction

router = APIRouter(tags=["complaints"])


@router.post("/complaints")
async def file_complaint(
    transaction: CurrentTransaction, user: Trader, body: NewComplaint
) -> ComplaintReceipt:
    return ComplaintReceipt.model_validate(await service.file_complaint(transaction, user, body))
