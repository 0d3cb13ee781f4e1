"""Assembles the Celery app. PostgreSQL is its broker."""

from datetime import timedelta

from celery import Celery
from celery.beat import PersistentScheduler
from sqlalchemy import text

from denkas.database import build_driver_url
from denkas.jobs import INTERVAL_BY_JOB, Job, run_job
from denkas.runtime import Runtime, Transaction


class ReconnectingScheduler(PersistentScheduler):
    """Publishes through the producer pool.

    The default scheduler caches one producer, and never schedules again after a database outage.
    """

    producer = None  # type: ignore[assignment]


async def delete_consumed_broker_messages(transaction: Transaction) -> None:
    """The SQLAlchemy transport only marks a consumed message as invisible."""
    await transaction.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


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
    _schedule_job(worker, runtime, delete_consumed_broker_messages, timedelta(minutes=5))
    return worker


def _schedule_job(worker: Celery, runtime: Runtime, job: Job, interval: timedelta) -> None:
    @worker.task(name=job.__name__, shared=False)
    def run_task() -> None:
        run_job(runtime, job)

    worker.conf.beat_schedule[job.__name__] = {"task": job.__name__, "schedule": interval}
