"""Assembles the Celery app. PostgreSQL is its broker."""

from datetime import timedelta

from celery import Celery
from celery.beat import PersistentScheduler
from celery.signals import after_task_publish
from sqlalchemy import text

from denkas.database import build_driver_url
from denkas.jobs import INTERVAL_BY_JOB, Job, run_job
from denkas.runtime import Runtime, Transaction

_DELETE_REDUNDANT_MESSAGES = text("""
    DELETE FROM kombu_message WHERE id NOT IN (
        SELECT min(id) FROM kombu_message WHERE visible GROUP BY payload::jsonb #>> '{headers,task}'
    )
""")


class ReconnectingScheduler(PersistentScheduler):
    """Publishes through the producer pool.

    The default scheduler caches one producer, and never schedules again after a database outage.
    """

    producer = None  # type: ignore[assignment]


async def delete_redundant_broker_messages(transaction: Transaction) -> None:
    """Keep only the oldest waiting message of each task, whose run also does the others' work.

    The SQLAlchemy transport only marks a consumed message as invisible, and has no length limit.
    """
    await transaction.session.execute(_DELETE_REDUNDANT_MESSAGES)


def create_worker(runtime: Runtime) -> Celery:
    driver_url = build_driver_url(runtime.settings.database_url)
    worker = Celery("denkas", broker=f"sqla+{driver_url.render_as_string(hide_password=False)}")
    worker.conf.update(
        beat_scheduler=f"{__name__}:{ReconnectingScheduler.__name__}",
        broker_connection_max_retries=None,
        task_ignore_result=True,
    )
    for job, interval in INTERVAL_BY_JOB.items():
        _schedule_job(worker, runtime, job, interval)

    # This runs in beat, so the queue stays bounded while no worker runs.
    @after_task_publish.connect(weak=False)
    def trim_queue(**_arguments: object) -> None:
        run_job(runtime, delete_redundant_broker_messages)

    return worker


def _schedule_job(worker: Celery, runtime: Runtime, job: Job, interval: timedelta) -> None:
    @worker.task(name=job.__name__, shared=False)
    def run_task() -> None:
        run_job(runtime, job)

    worker.conf.beat_schedule[job.__name__] = {"task": job.__name__, "schedule": interval}
