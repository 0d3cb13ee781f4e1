"""The broker's queue while no worker runs."""

from dataclasses import replace

import pytest

from denkas.database import create_unpooled_engine
from denkas.worker import create_worker


@pytest.fixture
def worker(server):
    engine = create_unpooled_engine(server.runtime.settings.database_url)
    with create_worker(replace(server.runtime, engine=engine)) as worker:
        worker.control.purge()
        yield worker
        worker.control.purge()


def consume_task_names(worker):
    with worker.connection_for_read() as connection, connection.SimpleQueue("celery") as queue:
        return [queue.get_nowait().headers["task"] for _ in range(queue.qsize())]


def test_publish_repeated_task_keeps_one_message_per_task(worker):
    for task_name in ("expire_requests", "expire_auctions") * 3:
        worker.tasks[task_name].delay()

    assert consume_task_names(worker) == ["expire_requests", "expire_auctions"]


def test_publish_task_deletes_consumed_message(server, worker):
    worker.tasks["expire_requests"].delay()
    server.execute_sql("UPDATE kombu_message SET visible = false")

    worker.tasks["expire_requests"].delay()

    assert server.execute_sql("SELECT visible FROM kombu_message") == [{"visible": True}]
