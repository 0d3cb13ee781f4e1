from fastapi import APIRouter

from denkas.categories import service
from denkas.categories.schemas import CategoryResponse
from denkas.http.dependencies import CurrentTransaction
from denkas.pagination import Page

router = APIRouter(tags=["categories"])


@router.get("/categories")
async def list_categories(transaction: CurrentTransaction) -> Page[CategoryResponse]:
    return await service.list_categories(transaction)
