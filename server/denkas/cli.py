"""The `denkas` server command."""

import asyncio
import json
from pathlib import Path

import typer
from sqlalchemy import update

from denkas.app import build_openapi_document
from denkas.auth.identifiers import normalize_identifier
from denkas.database import create_unpooled_engine
from denkas.errors import ApiError
from denkas.settings import DatabaseSettings
from denkas.users.models import Role, User

cli = typer.Typer(no_args_is_help=True, add_completion=False)


@cli.callback()
def describe_commands() -> None:
    """Server commands of Denkas."""


@cli.command()
def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document, from which the app's API types are generated."""
    document = json.dumps(build_openapi_document(), ensure_ascii=False, indent=2, sort_keys=True)
    output_path.write_text(f"{document}\n", encoding="utf-8")


@cli.command()
def grant_moderator(identifier: str) -> None:
    """Give the moderator role to the account with this phone number or e-mail address."""
    asyncio.run(_set_role(identifier, Role.MODERATOR))


@cli.command()
def revoke_moderator(identifier: str) -> None:
    """Remove the moderator role from the account with this phone number or e-mail address."""
    asyncio.run(_set_role(identifier, Role.TRADER))


async def _set_role(identifier: str, role: Role) -> None:
    try:
        identifier = normalize_identifier(identifier)
    except ApiError as error:
        raise typer.BadParameter(error.message) from error
    statement = update(User).where(User.identifier == identifier).values(role=role)
    async with create_unpooled_engine(DatabaseSettings().database_url).begin() as connection:
        result = await connection.execute(statement)
    if result.rowcount == 0:
        raise typer.BadParameter(f"{identifier} has no account; its owner must sign in first.")
    typer.echo(f"{identifier} now has the role {role}.")
