from typing import Annotated

from pydantic import Field

from denkas.schemas import Schema

# The number on a province's licence plates.
CityCode = Annotated[int, Field(ge=1, le=81)]


class City(Schema):
    code: int
    name: str
    lat: float
    lng: float
    districts: list[str]
