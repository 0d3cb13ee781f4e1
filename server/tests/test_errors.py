import pytest

from denkas.app import MAX_JSON_BODY_BYTES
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
