"""Selects the keys (`sort_time`, `id`) of the items on one page, from the feed's indexes."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import (
    CTE,
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    func,
    literal_column,
    select,
    true,
    union_all,
)

from denkas.feed.filters import MATCHES_TITLE, TITLE_QUERY
from denkas.feed.partitions import build_partition_conditions
from denkas.items.models import Item

# The rows per partition that a search reads in order before it turns to the title index.
SEARCH_SCAN_ROW_COUNT = 2000

# The function behind `@@`. In this form, the planner cannot answer it from the title index.
_MATCHES_TITLE_UNINDEXED = func.ts_match_vq(Item.title_prefixes, TITLE_QUERY)


@dataclass(frozen=True)
class SortOrder:
    column: SQLColumnExpression[datetime | None]
    is_ascending: bool

    def build_clauses(self, *key: SQLColumnExpression[Any]) -> list[ColumnElement[Any]]:
        return [column.asc() if self.is_ascending else column.desc() for column in key]

    def build_precedes_predicate(
        self, first: SQLColumnExpression[Any], second: SQLColumnExpression[Any]
    ) -> ColumnElement[bool]:
        return first < second if self.is_ascending else first > second


@dataclass(frozen=True)
class PageScan:
    order: SortOrder
    partitions: CTE
    index_conditions: list[ColumnElement[bool]]
    row_conditions: list[ColumnElement[bool]]
    row_count: int

    def select_page(self, *conditions: ColumnElement[bool]) -> Select[Any, Any]:
        """Read at most one page from each partition, and merge those."""
        scan = self._scan_partition().where(*self.row_conditions, *conditions)
        # The planner underestimates a large district, and would sort all its rows. For a LIMIT that
        # it cannot evaluate, it always prefers the ordered scan.
        row_count = select(_inline_integer(self.row_count)).scalar_subquery()
        rows = scan.limit(row_count).lateral()
        return self._take_page(rows).select_from(self.partitions.join(rows, true()))

    def select_search_page(self) -> Select[Any, Any]:
        """Scan in order up to a boundary, and complete a short page from the title index.

        The scan finds a common word at once, where the title index would return too many rows to
        sort. A word that the scan rarely meets has few rows in the title index.
        """
        boundary = select(self._select_boundary()).scalar_subquery()
        # A null boundary means that the scan covers every row.
        end_of_order = literal_column(
            "'infinity'" if self.order.is_ascending else "'-infinity'", Item.published_at.type
        )
        is_scanned = self.order.build_precedes_predicate(
            self.order.column, func.coalesce(boundary, end_of_order)
        )
        scanned = self.select_page(_MATCHES_TITLE_UNINDEXED, is_scanned).cte("scanned")
        scanned_count = select(func.count()).select_from(scanned).scalar_subquery()
        in_partition = select(self.partitions).where(*build_partition_conditions(self.partitions))
        # Materialized, so that the planner cannot replace the title index with an ordered scan.
        unscanned = (
            self._select_keys()
            .where(scanned_count < self.row_count, boundary.is_not(None), is_scanned.is_(False))
            .where(MATCHES_TITLE, in_partition.exists().is_(True), *self.row_conditions)
            .cte("unscanned")
            .prefix_with("MATERIALIZED")
        )
        return self._take_page(union_all(select(scanned), select(unscanned)).subquery())

    def _select_boundary(self) -> CTE:
        """Select the first `sort_time` at which a partition exceeds `SEARCH_SCAN_ROW_COUNT`."""
        offset = _inline_integer(SEARCH_SCAN_ROW_COUNT)
        rows = self._scan_partition().offset(offset).limit(_inline_integer(1)).lateral()
        first_of = func.min if self.order.is_ascending else func.max
        statement = select(first_of(rows.c.sort_time).label("sort_time"))
        return statement.select_from(self.partitions.join(rows, true())).cte("boundary")

    def _select_keys(self) -> Select[Any, Any]:
        return select(self.order.column.label("sort_time"), Item.id).where(*self.index_conditions)

    def _scan_partition(self) -> Select[Any, Any]:
        return (
            self._select_keys()
            .where(*build_partition_conditions(self.partitions))
            .order_by(*self.order.build_clauses(self.order.column, Item.id))
            .correlate(self.partitions)
        )

    def _take_page(self, rows: FromClause) -> Select[Any, Any]:
        key = (rows.c.sort_time, rows.c.id)
        return (
            select(*key)
            .order_by(*self.order.build_clauses(*key))
            .limit(_inline_integer(self.row_count))
        )


def _inline_integer(value: int) -> ColumnElement[int]:
    """With a parameter in LIMIT, PostgreSQL plans every execution instead of caching one plan."""
    return literal_column(str(value))
