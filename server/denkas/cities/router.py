from fastapi import APIRouter

from denkas.cities.schemas import City
from denkas.cities.service import CITIES
from denkas.pagination import Page

router = APIRouter(tags=["cities"])


@router.get("/cities")
async def list_cities() -> Page[City]:
    return Page(results=CITIES, next_cursor=None)
