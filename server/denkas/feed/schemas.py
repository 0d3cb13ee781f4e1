from enum import StrEnum, auto

from denkas.categories.schemas import CategoryId
from denkas.cities.schemas import CityCode
from denkas.items.bands import Band
from denkas.items.models import ItemMode
from denkas.pagination import PageQuery


class BandScope(StrEnum):
    COMPATIBLE = auto()
    ALL = auto()


class FeedQuery(PageQuery):
    category_id: CategoryId | None = None
    city_code: CityCode | None = None
    band: Band | None = None
    mode: ItemMode | None = None
    band_scope: BandScope = BandScope.COMPATIBLE
