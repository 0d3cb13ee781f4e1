"""Whether two items suit each other."""

from uuid import UUID

from sqlalchemy import CTE, ColumnElement, ScalarSelect, SQLColumnExpression, any_, func, select

from denkas.items.access import build_live_predicate
from denkas.items.bands import MAX_BAND_DISTANCE
from denkas.items.deadlines import AUCTION_CHOICE_WINDOW
from denkas.items.models import Item
from denkas.items.viewer import NOW, VIEWER_ID

# The items that the viewer can offer. Materialized, because every listed row is compared with them.
OWN_ITEMS = (
    select(Item.id, Item.band, Item.category_id, Item.wanted_category_ids)
    .where(Item.owner_id == VIEWER_ID, build_live_predicate(NOW - AUCTION_CHOICE_WINDOW))
    .order_by(Item.created_at.desc())
    .cte("own_items")
    .prefix_with("MATERIALIZED")
)


def accepts_category(item: Item, category_id: str) -> bool:
    return item.open_to_all or category_id in item.wanted_category_ids


def build_band_predicate(
    first_band: SQLColumnExpression[int], second_band: SQLColumnExpression[int]
) -> ColumnElement[bool]:
    return func.abs(first_band - second_band) <= MAX_BAND_DISTANCE


def select_offerable_id(own_items: CTE, *conditions: ColumnElement[bool]) -> ScalarSelect[UUID]:
    """Select one of `own_items` that can be offered for the enclosing statement's item, or null."""
    return (
        select(own_items.c.id)
        .where(
            Item.owner_id != VIEWER_ID,
            build_band_predicate(own_items.c.band, Item.band),
            Item.open_to_all | (own_items.c.category_id == any_(Item.wanted_category_ids)),
            *conditions,
        )
        .limit(1)
        .correlate(Item)
        .scalar_subquery()
    )


def select_mutual_fit_id(own_items: CTE) -> ScalarSelect[UUID]:
    """Like `select_offerable_id`, for an own item that names the item's category as wanted."""
    return select_offerable_id(own_items, Item.category_id == any_(own_items.c.wanted_category_ids))
