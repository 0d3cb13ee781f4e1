from typing import Annotated

from pydantic import Field

from denkas.schemas import Schema

CategoryId = Annotated[str, Field(pattern=r"^[a-z0-9_-]{1,40}$")]


class CategoryResponse(Schema):
    id: str
    name_tr: str
    name_en: str
    icon: str = Field(description="An Ionicons glyph name.")
    active: bool
    sort_order: int
