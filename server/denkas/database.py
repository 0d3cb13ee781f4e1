"""The declarative base, the engines and the row lock that every feature uses."""

import enum
from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID, uuid4

from pydantic import PostgresDsn
from sqlalchemy import (
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    NullPool,
    Text,
    literal_column,
    make_url,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

_CONNECT_ARGUMENTS = {
    "connect_timeout": 5,
    # JIT compilation takes longer than any statement of this server does.
    "options": "-c statement_timeout=10s -c timezone=UTC -c jit=off",
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        list[str]: ARRAY(Text),
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class Record(Base):
    """A row with a UUID. `created_at` has no default because it comes from the injected clock."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    created_at: Mapped[datetime]


RecordT = TypeVar("RecordT", bound=Record)


def build_sql_constant(member: enum.StrEnum) -> ColumnElement[str]:
    """Write `member` into the SQL text. A cached plan needs that to use a partial index."""
    return literal_column(f"'{member.value}'")


def build_driver_url(database_url: PostgresDsn) -> URL:
    return make_url(str(database_url)).set(drivername="postgresql+psycopg")


def create_pooled_engine(database_url: PostgresDsn) -> AsyncEngine:
    """Create the engine of a process with one long-lived event loop, such as the API."""
    return create_async_engine(
        build_driver_url(database_url),
        connect_args=_CONNECT_ARGUMENTS,
        hide_parameters=True,
        pool_size=15,
        max_overflow=0,
        pool_timeout=10,
        pool_recycle=300,
    )


def create_unpooled_engine(database_url: PostgresDsn) -> AsyncEngine:
    """Create the engine of a process that starts an event loop per task, such as the worker."""
    return create_async_engine(
        build_driver_url(database_url),
        connect_args=_CONNECT_ARGUMENTS,
        hide_parameters=True,
        poolclass=NullPool,
    )


async def lock_rows(
    session: AsyncSession, model: type[RecordT], *conditions: ColumnElement[bool]
) -> Sequence[RecordT]:
    """Lock the matching rows in ascending id order and reload their attributes.

    To avoid deadlocks, lock tables in this order: users, matches, items, trade requests.
    The mode is `FOR NO KEY UPDATE` because `FOR UPDATE` conflicts with foreign-key checks.
    """
    statement = (
        select(model)
        .where(*conditions)
        .order_by(model.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return (await session.scalars(statement)).all()


async def lock_row(
    session: AsyncSession, model: type[RecordT], *conditions: ColumnElement[bool]
) -> RecordT | None:
    """Lock and reload the one row that matches `conditions`, if it exists."""
    rows = await lock_rows(session, model, *conditions)
    return rows[0] if rows else None
