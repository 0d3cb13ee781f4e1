import json
import logging
from io import StringIO

import pytest
import structlog

from denkas.logs import configure_logging, create_log_handler
from tests.support.responses import get_body
from tests.support.trades import send_message


@pytest.fixture
def log_output(monkeypatch):
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    monkeypatch.setattr(logging.getLogger("httpx2"), "disabled", True)
    previous_config = structlog.get_config()
    output = StringIO()
    configure_logging(create_log_handler(output))
    yield output
    structlog.configure(**previous_config)


def test_request_is_logged_as_json_with_its_request_id(server, log_output):
    response = server.http.get("/health/live")

    record = json.loads(log_output.getvalue())

    assert record["request_id"] == response.headers["X-Request-ID"]
    assert (record["method"], record["path"], record["status"]) == ("GET", "/health/live", 200)


def test_request_log_omits_query_string(ada, log_output):
    ada.read("/items", query="gizli")

    assert "/items" in log_output.getvalue()
    assert "gizli" not in log_output.getvalue()


def test_send_message_logs_neither_text_nor_token(ada, match, log_output):
    get_body(send_message(ada, match, "gizli"))

    assert "/messages" in log_output.getvalue()
    assert "gizli" not in log_output.getvalue()
    assert ada.access_token not in log_output.getvalue()


def test_request_code_does_not_log_code(server, log_output):
    sent_bodies = []

    class SilentSender:
        async def send(self, address, subject, body):
            sent_bodies.append(body)

    server.replace_runtime(email_sender=SilentSender())

    get_body(server.http.post("/auth/code", json={"email": "ada@example.com"}))

    [record] = map(json.loads, log_output.getvalue().splitlines())
    assert len(sent_bodies) == 1
    assert set(record) == {"event", "level", "timestamp", "request_id", "method", "path", "status"}


def test_exception_log_omits_exception_message(log_output):
    message_text = "gizli"
    try:
        raise ValueError(message_text)
    except ValueError:
        structlog.get_logger().exception("failed")

    assert json.loads(log_output.getvalue())["exception"].endswith("ValueError")
