from denkas.trade_requests.closing import expire_requests
from tests.support.responses import get_refusal
from tests.support.trades import accept_request, read_request_outcome


def get_stored_state(server):
    [row] = server.execute_sql("SELECT state FROM trade_requests")
    return row["state"]


def test_accept_just_before_7_days_succeeds(clock, bora, pending_request):
    clock.advance(days=7, seconds=-1)

    assert accept_request(bora, pending_request).is_success


def test_accept_after_7_days_is_refused_without_job(clock, bora, pending_request):
    clock.advance(days=7)

    assert get_refusal(accept_request(bora, pending_request)) == (409, "request_not_pending")


def test_read_after_7_days_reports_expired_without_job(clock, ada, pending_request):
    clock.advance(days=7)

    assert read_request_outcome(ada, pending_request) == ("expired", "expired")


def test_incoming_list_after_7_days_is_empty_without_job(clock, bora, pending_request):
    clock.advance(days=7)

    assert bora.read_results("/trade-requests", direction="incoming") == []


def test_job_after_7_days_stores_expiry(server, clock, pending_request):
    clock.advance(days=7)

    server.run_job(expire_requests)

    assert get_stored_state(server) == "expired"


def test_job_before_7_days_keeps_request(server, clock, pending_request):
    clock.advance(days=7, seconds=-1)

    server.run_job(expire_requests)

    assert get_stored_state(server) == "pending"
