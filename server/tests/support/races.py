"""Overlaps two API requests, each on a database connection of its own, without a fixed delay."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event
from unittest.mock import AsyncMock

from sqlalchemy import event

from tests.support.waiting import wait_until

# The sleep yields the event loop, which the second request needs.
_IS_BLOCKING = """
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    ) FROM pg_sleep(0.01)
"""


def run_race(server, first_call, second_call, before_sql=None):
    """Pause `first_call` until `second_call` has finished or waits for one of its locks.

    The pause precedes the commit, or the first statement that contains `before_sql`. Without a
    row lock, the second request would check stale rows. Returns both results.
    """
    is_first_paused, is_second_finished = Event(), Event()

    def pause_once(connection):
        if is_first_paused.is_set():
            return
        is_first_paused.set()
        while not is_second_finished.is_set():
            if connection.exec_driver_sql(_IS_BLOCKING).scalar():
                return

    def pause_before_statement(connection, _cursor, statement, *_):
        if before_sql in statement:
            pause_once(connection)

    engine = server.runtime.engine.sync_engine
    listener = (
        ("before_cursor_execute", pause_before_statement) if before_sql else ("commit", pause_once)
    )
    event.listen(engine, *listener)
    try:
        with ThreadPoolExecutor() as executor:
            first_future = executor.submit(first_call)
            wait_until(lambda: is_first_paused.is_set() or first_future.done())
            assert is_first_paused.is_set(), f"first_call did not pause: {first_future.result()}"
            try:
                second_result = second_call()
            finally:
                is_second_finished.set()
            return first_future.result(), second_result
    finally:
        event.remove(engine, *listener)


def disable_rate_limit(monkeypatch, module_name):
    """A rate counter's row lock serializes one user's requests, and would hide a missing lock."""
    monkeypatch.setattr(f"{module_name}.enforce_rate_limit", AsyncMock())
