"""Keyset pagination over a timestamp and an id."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import datetime
from typing import Annotated, Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from denkas.database import RecordT
from denkas.errors import InvalidFieldError
from denkas.schemas import Schema

ResultT = TypeVar("ResultT")

PageSize = Annotated[int, Field(ge=1, le=50)]
DEFAULT_PAGE_SIZE = 20


class Page(Schema, Generic[ResultT]):
    results: list[ResultT]
    next_cursor: str | None


class PageQuery(Schema):
    cursor: str | None = Field(default=None, max_length=200)
    limit: PageSize = DEFAULT_PAGE_SIZE


class Cursor(NamedTuple):
    """The sort key of the last row of a page."""

    timestamp: AwareDatetime
    id: UUID


_CURSOR_ADAPTER = TypeAdapter(Cursor)


def encode_cursor(timestamp: datetime, row_id: UUID) -> str:
    return urlsafe_b64encode(_CURSOR_ADAPTER.dump_json(Cursor(timestamp, row_id))).decode()


def decode_cursor(cursor: str) -> Cursor:
    try:
        return _CURSOR_ADAPTER.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidFieldError("cursor", "is not the nextCursor of an earlier page.") from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[RecordT],
    query: PageQuery,
    sort_column: InstrumentedAttribute[Any],
    *,
    ascending: bool = False,
) -> tuple[Sequence[RecordT], str | None]:
    """Return one page of `statement`, ordered by the timestamp `sort_column`, and its cursor."""
    id_column = sort_column.class_.id
    if query.cursor:
        sort_key, cursor = tuple_(sort_column, id_column), tuple(decode_cursor(query.cursor))
        statement = statement.where(sort_key > cursor if ascending else sort_key < cursor)
    order = (sort_column, id_column) if ascending else (sort_column.desc(), id_column.desc())
    rows = (await session.scalars(statement.order_by(*order).limit(query.limit + 1))).all()
    if len(rows) <= query.limit:
        return rows, None
    last_row = rows[query.limit - 1]
    return rows[: query.limit], encode_cursor(getattr(last_row, sort_column.key), last_row.id)
