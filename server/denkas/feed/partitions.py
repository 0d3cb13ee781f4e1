"""A partition is one band, or one band and category: a contiguous, ordered range of an index."""

from sqlalchemy import CTE, ColumnElement, exists, func, literal_column, select

from denkas.items.bands import BANDS
from denkas.items.fit import build_band_predicate
from denkas.items.models import Item

_BANDS = (
    func.generate_series(literal_column(str(BANDS[0])), literal_column(str(BANDS[-1])))
    .table_valued("band")
    .render_derived("bands")
)


def select_all_bands() -> CTE:
    return select(_BANDS.c.band).cte("partitions")


def select_compatible_bands(own_items: CTE, *, all_if_empty: bool) -> CTE:
    is_compatible = exists().where(build_band_predicate(own_items.c.band, _BANDS.c.band))
    condition = is_compatible | ~select(own_items).exists() if all_if_empty else is_compatible
    return select(_BANDS.c.band).where(condition).cte("partitions")


def select_wanted_categories(own_items: CTE) -> CTE:
    """Select each category that an own item wants, in each band compatible with that item."""
    return (
        select(_BANDS.c.band, func.unnest(own_items.c.wanted_category_ids).label("category_id"))
        .join_from(own_items, _BANDS, build_band_predicate(own_items.c.band, _BANDS.c.band))
        .distinct()
        .cte("partitions")
    )


def build_partition_conditions(partitions: CTE) -> list[ColumnElement[bool]]:
    """Compare each column of `partitions` with the item column of the same name."""
    return [getattr(Item, column.name) == column for column in partitions.c]
