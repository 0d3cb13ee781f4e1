"""Creates, migrates and drops databases on the developer's PostgreSQL server."""

from alembic import command
from alembic.config import Config
from psycopg import Connection, sql
from pydantic import PostgresDsn
from sqlalchemy import make_url

from dev.runtime import SERVER_DIRECTORY


def get_database_name(database_url: PostgresDsn) -> str:
    return make_url(str(database_url)).database or ""


def replace_database_name(database_url: PostgresDsn, name: str) -> PostgresDsn:
    url = make_url(str(database_url)).set(database=name)
    return PostgresDsn(url.render_as_string(hide_password=False))


def connect_to_server(database_url: PostgresDsn) -> Connection:
    """Connect to the maintenance database of the server that holds `database_url`."""
    return Connection.connect(
        str(database_url), dbname="postgres", autocommit=True, connect_timeout=5
    )


def create_database(database_url: PostgresDsn) -> None:
    """Create the database if it is missing, and migrate it."""
    name = get_database_name(database_url)
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    config = Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )
    command.upgrade(config, "head")


def drop_database(database_url: PostgresDsn) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
