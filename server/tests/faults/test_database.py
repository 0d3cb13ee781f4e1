import time

from denkas.jobs import INTERVAL_BY_JOB
from denkas.notifications.outbox import send_pending_pushes
from denkas.sockets.listener import LISTENER_APPLICATION_NAME
from tests.support.responses import get_body, get_refusal
from tests.support.trades import list_messages, send_message
from tests.support.waiting import wait_until


def drop_listener_connection(server):
    server.execute_sql(
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND application_name = %s",
        [LISTENER_APPLICATION_NAME],
    )


def test_request_during_outage_is_refused_as_unavailable(ada, match, database_outage):
    with database_outage():
        response = send_message(ada, match, "Selam")

    assert get_refusal(response) == (503, "service_unavailable")


def test_outage_fails_readiness_but_not_liveness(server, database_outage):
    with database_outage():
        statuses = [server.http.get(f"/health/{probe}").status_code for probe in ("live", "ready")]

    assert statuses == [200, 503]


def test_outage_keeps_exactly_the_acknowledged_messages(ada, bora, match, database_outage):
    get_body(send_message(ada, match, "Before"))
    with database_outage():
        send_message(ada, match, "During")
    get_body(send_message(ada, match, "After"))

    assert [message["body"] for message in list_messages(bora, match)] == ["Before", "After"]


def test_worker_and_beat_send_pushes_after_outage(cluster, ada, bora, match, database_outage):
    bora.register_device()
    cluster.start_worker()
    get_body(send_message(ada, match, "Before"))
    wait_until(cluster.read_push_bodies)

    with database_outage():
        # Beat must try to publish at least once while the database is down.
        time.sleep(2 * INTERVAL_BY_JOB[send_pending_pushes].seconds)
    get_body(send_message(ada, match, "After"))

    assert wait_until(lambda: "After" in cluster.read_push_bodies())


def test_dropped_listener_tells_sockets_to_resync(server, bora, connect_socket):
    socket = connect_socket(bora)

    drop_listener_connection(server)

    assert wait_until(lambda: socket.list_payloads("resync")) == [None]


def test_dropped_listener_forwards_events_again(server, ada, bora, match, connect_socket):
    socket = connect_socket(bora)
    drop_listener_connection(server)
    socket.wait_for_event("resync")

    get_body(send_message(ada, match, "Selam"))

    assert socket.wait_for_event("message:new")["body"] == "Selam"
