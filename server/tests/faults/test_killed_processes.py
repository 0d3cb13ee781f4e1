from concurrent.futures import ThreadPoolExecutor, wait
from uuid import uuid4

from dev.processes import kill_process
from tests.faults.cluster import route_user
from tests.support.responses import get_body
from tests.support.trades import list_messages, send_message
from tests.support.waiting import wait_until


def test_api_killed_during_sends_stores_each_retried_message_once(cluster, ada, bora, match):
    api = cluster.start_api()
    text_by_id = {uuid4(): f"Message {index}" for index in range(25)}

    with ThreadPoolExecutor(max_workers=5) as executor:
        futures = {
            message_id: executor.submit(send_message, route_user(ada, api), match, text, message_id)
            for message_id, text in text_by_id.items()
        }
        wait(futures.values(), return_when="FIRST_COMPLETED")
        kill_process(api.process)
    # Like the app, retry only the sends that got no response.
    for message_id, future in futures.items():
        if future.exception() is not None:
            get_body(send_message(ada, match, text_by_id[message_id], message_id))

    stored_texts = [message["body"] for message in list_messages(bora, match, limit=50)]
    assert sorted(stored_texts) == sorted(text_by_id.values())


def test_worker_killed_with_pending_pushes_sends_each_once(server, cluster, ada, bora, match):
    bora.register_device()
    for text in ("First", "Second", "Third"):
        get_body(send_message(ada, match, text))
    worker = cluster.start_worker(BLOCKING_PUSH_BODY="Second")
    wait_until(lambda: len(server.execute_sql("SELECT id FROM pending_pushes")) == 2)

    kill_process(worker)
    cluster.start_worker()

    wait_until(lambda: not server.execute_sql("SELECT id FROM pending_pushes"))
    assert sorted(cluster.read_push_bodies()) == ["First", "Second", "Third"]
