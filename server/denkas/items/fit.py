"""The band and category rules, as SQL. Lists, requests and edits all apply these predicates."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    CTE,
    ColumnElement,
    ScalarSelect,
    SQLColumnExpression,
    any_,
    func,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from denkas.items.access import build_live_predicate
from denkas.items.deadlines import AUCTION_CHOICE_WINDOW
from denkas.items.models import Item
from denkas.items.viewer import NOW, VIEWER_ID
from denkas.runtime import Transaction

MAX_BAND_DISTANCE = 1

# The items that the viewer can offer. Materialized, because every listed row is compared with them.
OWN_ITEMS = (
    select(Item.id, Item.band, Item.category_id, Item.wanted_category_ids)
    .where(Item.owner_id == VIEWER_ID, build_live_predicate(NOW - AUCTION_CHOICE_WINDOW))
    .order_by(Item.created_at.desc())
    .cte("own_items")
    .prefix_with("MATERIALIZED")
)


class ItemFit(NamedTuple):
    is_band_compatible: bool
    is_category_accepted: bool


def build_band_predicate(
    first_band: SQLColumnExpression[int], second_band: SQLColumnExpression[int]
) -> ColumnElement[bool]:
    return func.abs(first_band - second_band) <= MAX_BAND_DISTANCE


def build_category_predicate(
    category_id: SQLColumnExpression[str],
    open_to_all: SQLColumnExpression[bool],
    wanted_category_ids: SQLColumnExpression[list[str]],
) -> ColumnElement[bool]:
    return or_(open_to_all, category_id == any_(wanted_category_ids))


async def load_fits(
    transaction: Transaction, offered_items: Iterable[Item], target: Item
) -> dict[UUID, ItemFit]:
    """Return how each of `offered_items` suits `target`, by the offered item's id."""
    offered = aliased(Item)
    rows = await transaction.session.execute(
        select(
            offered.id,
            build_band_predicate(offered.band, Item.band),
            build_category_predicate(
                offered.category_id, Item.open_to_all, Item.wanted_category_ids
            ),
        )
        .join_from(offered, Item, Item.id == target.id)
        .where(offered.id.in_([item.id for item in offered_items]))
    )
    return {item_id: ItemFit(*results) for item_id, *results in rows}


def select_offerable_id(own_items: CTE, *conditions: ColumnElement[bool]) -> ScalarSelect[UUID]:
    """Select one of `own_items` that can be offered for the enclosing statement's item, or null."""
    return (
        select(own_items.c.id)
        .where(
            Item.owner_id != VIEWER_ID,
            build_band_predicate(own_items.c.band, Item.band),
            build_category_predicate(
                own_items.c.category_id, Item.open_to_all, Item.wanted_category_ids
            ),
            *conditions,
        )
        .limit(1)
        .correlate(Item)
        .scalar_subquery()
    )


def select_mutual_fit_id(own_items: CTE) -> ScalarSelect[UUID]:
    """Like `select_offerable_id`, for an own item that names the item's category as wanted."""
    return select_offerable_id(own_items, Item.category_id == any_(own_items.c.wanted_category_ids))
