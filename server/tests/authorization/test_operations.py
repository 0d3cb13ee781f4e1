"""Checks every API operation against `expected_statuses.txt`."""

import re
from pathlib import Path

import pytest

from denkas.app import build_openapi_document
from tests.authorization.resources import build_request_options, create_resources
from tests.support.moderation import suspend_user
from tests.support.users import create_moderator, create_trader

CALLER_NAMES = ["anonymous", "trader", "suspended", "moderator"]


def read_table():
    """Map each row's `METHOD /path` to its expected status by caller name."""
    lines = Path(__file__).with_name("expected_statuses.txt").read_text().splitlines()
    rows = [line.split() for line in lines if line and not line.startswith("#")]
    return {
        f"{method} {path}": dict(zip(CALLER_NAMES, map(int, statuses), strict=True))
        for method, path, *statuses in rows
    }


def normalize_operation(operation):
    """Drop the query string and the names of the path parameters."""
    return re.sub(r"\{\w+\}", "{}", operation.partition("?")[0])


def create_caller(caller_name, server, reporter, moderator):
    if caller_name == "anonymous":
        return server.http
    if caller_name == "trader":
        return create_trader(server, "Cem")
    caller = create_moderator(server)
    if caller_name == "suspended":
        suspend_user(moderator, reporter, caller)
    return caller


def test_table_lists_every_operation():
    operations = {
        normalize_operation(f"{method.upper()} {path}")
        for path, methods in build_openapi_document()["paths"].items()
        for method in methods
    }

    assert {normalize_operation(row) for row in read_table()} == operations


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
def test_every_operation_returns_expected_status(
    server, ada, bora, moderator, publish_item, create_match, caller_name
):
    resources = create_resources(ada, bora, moderator, publish_item, create_match)
    id_by_placeholder = {name: resource["id"] for name, resource in resources.items()}
    category_ids = [category["id"] for category in ada.read_results("/categories")]
    options_by_row = build_request_options(resources, category_ids)
    caller = create_caller(caller_name, server, bora, moderator)
    expected_statuses = {row: statuses[caller_name] for row, statuses in read_table().items()}

    statuses = {}
    for row in expected_statuses:
        method, path = row.format(**id_by_placeholder).split()
        statuses[row] = caller.request(method, path, **options_by_row.get(row, {})).status_code

    assert statuses == expected_statuses
