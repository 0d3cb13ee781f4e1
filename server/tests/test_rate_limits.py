from uuid import uuid4

from denkas.blocks.service import BLOCK_RATE_LIMIT
from denkas.photos.upload import UPLOAD_RATE_LIMIT
from denkas.trade_requests.sending import REQUEST_RATE_LIMIT
from tests.support.blocks import block_user
from tests.support.items import create_jpeg
from tests.support.responses import get_refusal
from tests.support.trades import send_request


def exhaust_rate_limit(server, limit, user):
    server.execute_sql(
        "INSERT INTO rate_limit_counters (action, subject, use_count, resets_at)"
        " VALUES (%s, %s, %s, %s)",
        [limit.action, user.id, limit.max_count, server.clock.now + limit.window],
    )


def test_upload_over_rate_limit_is_refused(server, ada):
    exhaust_rate_limit(server, UPLOAD_RATE_LIMIT, ada)

    response = ada.post(f"/items/{uuid4()}/photos", files={"files": create_jpeg()})

    assert get_refusal(response) == (429, "rate_limited")


def test_request_over_rate_limit_is_refused(server, ada, bora, publish_item):
    exhaust_rate_limit(server, REQUEST_RATE_LIMIT, ada)

    response = send_request(ada, publish_item(ada), publish_item(bora))

    assert get_refusal(response) == (429, "rate_limited")


def test_block_over_rate_limit_is_refused(server, ada, bora):
    exhaust_rate_limit(server, BLOCK_RATE_LIMIT, ada)

    assert get_refusal(block_user(ada, bora)) == (429, "rate_limited")


def test_block_after_rate_limit_window_succeeds(server, clock, ada, bora):
    exhaust_rate_limit(server, BLOCK_RATE_LIMIT, ada)

    clock.advance(seconds=BLOCK_RATE_LIMIT.window.total_seconds())

    assert block_user(ada, bora).is_success
