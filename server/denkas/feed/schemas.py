from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from denkas.categories.schemas import CategoryId
from denkas.cities.schemas import CityCode
from denkas.items.bands import Band
from denkas.items.models import ItemCondition, ItemMode
from denkas.pagination import PageQuery
from denkas.schemas import Schema, SingleLineText
from denkas.users.schemas import District

SearchText = Annotated[SingleLineText, Field(max_length=100)]


class BandScope(StrEnum):
    COMPATIBLE = auto()
    ALL = auto()


class SearchFilters(Schema):
    """The filters whose result does not depend on the viewer."""

    query: SearchText | None = Field(default=None, description="Prefixes of words in the title.")
    category_id: CategoryId | None = None
    city_code: CityCode | None = None
    district: District | None = None
    band: Band | None = None
    condition: ItemCondition | None = None


class FeedQuery(SearchFilters, PageQuery):
    mode: ItemMode | None = Field(
        default=None, description="`auction` sorts by the end time instead of newest first."
    )
    band_scope: BandScope = Field(
        default=BandScope.COMPATIBLE,
        description="A viewer without active items has no range yet, and sees every band.",
    )
    offered_item_id: UUID | None = Field(
        default=None, description="Only what this active item of the viewer can be offered for."
    )
    mutual_fit: bool = Field(default=False, description="Only items that are a mutual fit.")
