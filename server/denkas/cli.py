"""The `denkas` server command."""

import json
from pathlib import Path

import typer

from denkas.app import build_openapi_document

cli = typer.Typer(no_args_is_help=True, add_completion=False)


@cli.callback()
def describe_commands() -> None:
    """Server commands of Denkas."""


@cli.command()
def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document, from which the app's API types are generated."""
    document = json.dumps(build_openapi_document(), ensure_ascii=False, indent=2, sort_keys=True)
    output_path.write_text(f"{document}\n", encoding="utf-8")
