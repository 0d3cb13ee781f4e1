from alembic import context
from sqlalchemy import NullPool, create_engine

from denkas.database import build_driver_url
from denkas.settings import DatabaseSettings
from denkas.tables import metadata


def include_name(name: str | None, kind: str, _parent_names: object) -> bool:
    """Leave out the tables that Celery's broker creates for itself."""
    return not (kind == "table" and name is not None and name.startswith("kombu_"))


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection, target_metadata=metadata, include_name=include_name)
    with context.begin_transaction():
        context.run_migrations()
