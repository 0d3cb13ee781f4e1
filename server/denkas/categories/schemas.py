from typing import Annotated

from pydantic import Field, StrictBool

from denkas.schemas import Schema, SingleLineText

CategoryId = Annotated[str, Field(pattern=r"^[a-z0-9_-]{1,40}$")]
CategoryName = Annotated[SingleLineText, Field(min_length=2, max_length=30)]


class CategoryResponse(Schema):
    id: str
    name_tr: str
    name_en: str
    icon: str = Field(description="An Ionicons glyph name.")
    active: bool
    sort_order: int


class CategoryForm(Schema):
    name_tr: CategoryName
    name_en: CategoryName
    icon: str = Field(pattern=r"^[a-z0-9-]{1,40}$", description="An Ionicons glyph name.")
    active: StrictBool


class CategoryOrder(Schema):
    category_ids: list[CategoryId] = Field(description="Every category, including inactive ones.")
