from datetime import datetime
from uuid import uuid4

import pytest

from denkas.app import MAX_JSON_BODY_BYTES
from denkas.pagination import encode_cursor
from tests.support.responses import get_refusal


def test_unknown_path_is_refused_with_code(server):
    assert get_refusal(server.http.get("/unknown")) == (404, "not_found")


def test_unknown_method_is_refused_with_code(server):
    assert get_refusal(server.http.put("/health/live")) == (405, "method_not_allowed")


def test_malformed_json_is_refused_with_code(server):
    response = server.http.post(
        "/auth/code", content="{", headers={"Content-Type": "application/json"}
    )

    assert get_refusal(response) == (422, "validation_failed")


def test_invalid_field_is_named_in_fields(ada):
    assert list(ada.patch("/me", {"cityCode": 82}).json()["fields"]) == ["cityCode"]


def test_oversized_body_is_refused_with_code(server):
    response = server.http.post("/auth/code", json={"email": "a" * MAX_JSON_BODY_BYTES})

    assert get_refusal(response) == (413, "body_too_large")


@pytest.mark.parametrize("cursor", ["x", "\x00", "W10=", "ü"])
def test_invalid_cursor_is_refused_with_code(ada, cursor):
    assert get_refusal(ada.get("/chats", params={"cursor": cursor})) == (422, "validation_failed")


def test_invalid_cursor_is_named_in_fields(ada):
    assert list(ada.get("/chats", params={"cursor": "x"}).json()["fields"]) == ["cursor"]


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"])
@pytest.mark.parametrize("path", ["/chats", "/items"])
def test_cursor_with_extreme_timestamp_returns_page(ada, path, timestamp):
    cursor = encode_cursor(datetime.fromisoformat(timestamp), uuid4())

    assert ada.read_results(path, cursor=cursor) == []
