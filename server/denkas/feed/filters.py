"""Turns search filters into SQL conditions on items."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, bindparam, cast
from sqlalchemy.dialects.postgresql import TSQUERY

from denkas.feed.schemas import SearchFilters
from denkas.items.access import build_live_predicate, build_visibility_predicate
from denkas.items.models import Item
from denkas.items.viewer import NOW, VIEWER_ID

_COLUMN_FILTER_NAMES = ("category_id", "city_code", "district", "band", "condition")

TITLE_QUERY = cast(bindparam("title_query"), TSQUERY)
MATCHES_TITLE = Item.title_prefixes.bool_op("@@")(TITLE_QUERY)
# What the feed and the count of a saved search require of an item, whatever their filters.
LISTED_ITEM_CONDITIONS = (
    Item.owner_id != VIEWER_ID,
    build_live_predicate(NOW),
    build_visibility_predicate(VIEWER_ID),
)


def get_column_filters(filters: SearchFilters) -> dict[str, object]:
    """Return the value of each filter that is set and compares the item column of its name."""
    values = {name: getattr(filters, name) for name in _COLUMN_FILTER_NAMES}
    return {name: value for name, value in values.items() if value is not None}


def build_column_conditions(filter_names: Iterable[str]) -> list[ColumnElement[bool]]:
    """Compare each named column with the bind parameter of the same name."""
    return [getattr(Item, name) == bindparam(name) for name in filter_names]
