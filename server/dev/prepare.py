"""Creates and migrates the database at `DATABASE_URL`, and seeds it if it is empty."""

import asyncio
import sys

import psycopg
import typer
from sqlalchemy import select

from denkas.database import create_unpooled_engine
from denkas.runtime import Runtime, begin_transaction
from denkas.users.models import User
from dev.databases import create_database, drop_database
from dev.runtime import DevelopmentSettings, create_development_runtime
from dev.seed.accounts import create_moderator
from dev.seed.sample_data import seed_sample_data
from dev.senders import CodeInbox


def prepare_database(reset: bool = False, seed: bool = True) -> None:
    """--reset drops the database first. --no-seed creates only the moderator."""
    settings = DevelopmentSettings()
    try:
        if reset:
            drop_database(settings.database_url)
        create_database(settings.database_url)
    except psycopg.OperationalError as error:
        sys.exit(f"Cannot reach PostgreSQL; check DATABASE_URL. {str(error).splitlines()[0]}")
    runtime = create_development_runtime(settings, create_unpooled_engine, CodeInbox())
    asyncio.run(_seed_empty_database(runtime, with_sample_data=seed))


async def _seed_empty_database(runtime: Runtime, *, with_sample_data: bool) -> None:
    async with begin_transaction(runtime) as transaction:
        if await transaction.session.scalar(select(User.id).limit(1)) is None:
            moderator = await create_moderator(transaction)
            if with_sample_data:
                await seed_sample_data(transaction, moderator)


if __name__ == "__main__":
    typer.run(prepare_database)
