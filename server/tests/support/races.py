from concurrent.futures import ThreadPoolExecutor
from threading import Event

from sqlalchemy import event

from tests.support.waiting import wait_until

_COMMIT_DELAY_SECONDS = 0.4


def run_race(server, first_call, second_call):
    """Start `second_call` when `first_call` has done its writes but has not yet committed.

    Each call makes one API request, on a database connection of its own. Without a row lock,
    the second request would check stale rows. Returns both responses.
    """
    is_first_committing = Event()

    def delay_first_commit(connection):
        if not is_first_committing.is_set():
            is_first_committing.set()
            connection.exec_driver_sql(f"SELECT pg_sleep({_COMMIT_DELAY_SECONDS})")

    engine = server.runtime.engine.sync_engine
    event.listen(engine, "commit", delay_first_commit)
    try:
        with ThreadPoolExecutor() as executor:
            first_future = executor.submit(first_call)
            wait_until(lambda: is_first_committing.is_set() or first_future.done())
            second_response = second_call()
            return first_future.result(), second_response
    finally:
        event.remove(engine, "commit", delay_first_commit)
