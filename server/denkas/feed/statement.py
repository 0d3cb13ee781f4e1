"""Builds the one SQL statement of a feed page, once for each combination of filters."""

from functools import lru_cache
from typing import NamedTuple

from sqlalchemy import CTE, ColumnElement, Executable, bindparam, select, tuple_

from denkas.database import build_sql_constant
from denkas.feed.filters import LISTED_ITEM_CONDITIONS, build_column_conditions
from denkas.feed.partitions import (
    select_all_bands,
    select_compatible_bands,
    select_wanted_categories,
)
from denkas.feed.scan import PageScan, SortOrder
from denkas.feed.schemas import BandScope
from denkas.items.access import IS_ACTIVE
from denkas.items.cards import SELECT_CARDS
from denkas.items.fit import OWN_ITEMS, select_mutual_fit_id, select_offerable_id
from denkas.items.models import Item, ItemMode
from denkas.items.viewer import NOW

_NEWEST_FIRST = SortOrder(Item.published_at, is_ascending=False)
_ENDING_SOONEST_FIRST = SortOrder(Item.auction_ends_at, is_ascending=True)

_CURSOR = tuple_(
    bindparam("cursor_time", type_=Item.published_at.type),
    bindparam("cursor_id", type_=Item.id.type),
)
_OFFERED_ITEM = (
    select(OWN_ITEMS).where(OWN_ITEMS.c.id == bindparam("offered_item_id")).cte("offered_item")
)


class FeedShape(NamedTuple):
    """What decides the text of the statement. Everything else is a bind parameter."""

    column_filter_names: tuple[str, ...]
    mode: ItemMode | None
    band_scope: BandScope
    has_offered_item: bool
    requires_mutual_fit: bool
    has_title_query: bool
    has_cursor: bool
    row_count: int

    @property
    def order(self) -> SortOrder:
        return _ENDING_SOONEST_FIRST if self.mode == ItemMode.AUCTION else _NEWEST_FIRST

    @property
    def own_items(self) -> CTE:
        return _OFFERED_ITEM if self.has_offered_item else OWN_ITEMS


@lru_cache(maxsize=256)
def build_feed_statement(shape: FeedShape) -> Executable:
    scan = PageScan(
        order=shape.order,
        partitions=_select_partitions(shape),
        index_conditions=_build_index_conditions(shape),
        row_conditions=_build_row_conditions(shape),
        row_count=shape.row_count,
    )
    keys = scan.select_search_page() if shape.has_title_query else scan.select_page()
    page = keys.subquery("page")
    return SELECT_CARDS.join(page, page.c.id == Item.id).order_by(
        *shape.order.build_clauses(page.c.sort_time, page.c.id)
    )


def _select_partitions(shape: FeedShape) -> CTE:
    if shape.requires_mutual_fit:
        return select_wanted_categories(shape.own_items)
    if shape.has_offered_item or shape.band_scope == BandScope.COMPATIBLE:
        return select_compatible_bands(shape.own_items, all_if_empty=not shape.has_offered_item)
    return select_all_bands()


def _build_index_conditions(shape: FeedShape) -> list[ColumnElement[bool]]:
    """Return the conditions that select an index and a range of it."""
    conditions = [IS_ACTIVE, *build_column_conditions(shape.column_filter_names)]
    if shape.mode is not None:
        conditions.append(Item.mode == build_sql_constant(shape.mode))
    if shape.mode == ItemMode.AUCTION:
        conditions.append(Item.auction_ends_at > NOW)
    if shape.has_cursor:
        key = tuple_(shape.order.column, Item.id)
        conditions.append(shape.order.build_precedes_predicate(_CURSOR, key))
    return conditions


def _build_row_conditions(shape: FeedShape) -> list[ColumnElement[bool]]:
    """Return the conditions that need the table row."""
    conditions = list(LISTED_ITEM_CONDITIONS)
    if shape.requires_mutual_fit:
        conditions.append(select_mutual_fit_id(shape.own_items).is_not(None))
    elif shape.has_offered_item:
        conditions.append(select_offerable_id(shape.own_items).is_not(None))
    return conditions
