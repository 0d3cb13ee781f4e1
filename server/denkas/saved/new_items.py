"""Counts the items of a saved search that are newer than its last opening, as the feed scans."""

from functools import cache

from sqlalchemy import Select, bindparam, func, select

from denkas.feed.filters import LISTED_ITEM_CONDITIONS, build_column_conditions, get_column_filters
from denkas.feed.partitions import select_all_bands
from denkas.feed.scan import PageScan, SortOrder
from denkas.feed.schemas import SearchFilters
from denkas.items.access import IS_ACTIVE
from denkas.items.models import Item
from denkas.items.search import build_title_query
from denkas.items.viewer import bind_viewer
from denkas.runtime import Transaction
from denkas.saved.models import SavedSearch
from denkas.saved.schemas import MAX_NEW_ITEM_COUNT
from denkas.users.models import User


async def count_new_items(transaction: Transaction, user: User, search: SavedSearch) -> int:
    column_filters = get_column_filters(SearchFilters.model_validate(search))
    statement = _build_count_statement(tuple(column_filters), search.query is not None)
    parameters = {
        **bind_viewer(transaction, user),
        **column_filters,
        "title_query": build_title_query(search.query or ""),
        "opened_at": search.opened_at,
    }
    return (await transaction.session.scalars(statement, parameters)).one()


@cache
def _build_count_statement(filter_names: tuple[str, ...], has_title_query: bool) -> Select[int]:
    scan = PageScan(
        order=SortOrder(Item.published_at, is_ascending=False),
        partitions=select_all_bands(),
        index_conditions=[
            IS_ACTIVE,
            Item.published_at > bindparam("opened_at"),
            *build_column_conditions(filter_names),
        ],
        row_conditions=list(LISTED_ITEM_CONDITIONS),
        row_count=MAX_NEW_ITEM_COUNT,
    )
    keys = scan.select_search_page() if has_title_query else scan.select_page()
    return select(func.count()).select_from(keys.subquery())
