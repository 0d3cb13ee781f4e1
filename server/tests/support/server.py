"""The real API on a loopback port, with fake senders and a fake clock."""

import socket
import threading
from contextlib import contextmanager
from dataclasses import replace

import httpx2
import psycopg
import uvicorn
from psycopg.rows import dict_row

from denkas.app import create_app
from denkas.database import create_pooled_engine, create_unpooled_engine
from denkas.jobs import run_job
from denkas.notifications.outbox import send_pending_pushes
from denkas.tables import metadata
from dev.runtime import create_development_runtime
from dev.senders import CodeInbox
from tests.support.clock import START_TIME, FakeClock
from tests.support.waiting import wait_until


class ApiServer:
    def __init__(self, settings):
        self.inbox = CodeInbox()
        self.clock = FakeClock()
        runtime = create_development_runtime(settings, create_pooled_engine, self.inbox)
        self._default_runtime = replace(runtime, clock=self.clock)
        self.app = create_app(self._default_runtime)
        self._socket = socket.create_server(("127.0.0.1", 0))
        self._socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.url = f"http://127.0.0.1:{self._socket.getsockname()[1]}"
        self.http = httpx2.Client(base_url=self.url, timeout=30, trust_env=False)
        self._categories = self.execute_sql("SELECT * FROM categories")

    @property
    def runtime(self):
        return self.app.state.runtime

    @contextmanager
    def run(self):
        config = uvicorn.Config(self.app, log_config=None, timeout_keep_alive=600)
        server = uvicorn.Server(config)
        thread = threading.Thread(target=server.run, args=([self._socket],), daemon=True)
        thread.start()
        wait_until(lambda: server.started)
        self.wait_for_listener()
        yield self
        self.http.close()
        server.should_exit = True
        thread.join()

    def reset(self):
        """Restore the state of a freshly migrated server."""
        self.app.state.runtime = self._default_runtime
        self.clock.now = START_TIME
        self.inbox.code_by_identifier.clear()
        self.runtime.push_sender.pushes.clear()
        with self._connect() as connection:
            for table in reversed(metadata.sorted_tables):
                connection.execute(f"DELETE FROM {table.name}")
            connection.cursor().executemany(
                "INSERT INTO categories (id, name_tr, name_en, icon, active, sort_order) VALUES"
                " (%(id)s, %(name_tr)s, %(name_en)s, %(icon)s, %(active)s, %(sort_order)s)",
                self._categories,
            )

    def replace_runtime(self, **changes):
        """Swap a sender or the storage for HTTP requests and jobs, until the test ends."""
        self.app.state.runtime = replace(self.runtime, **changes)

    def execute_sql(self, statement, parameters=None):
        with self._connect() as connection:
            cursor = connection.execute(statement, parameters)
            return cursor.fetchall() if cursor.description else None

    def wait_for_listener(self):
        wait_until(
            lambda: self.execute_sql(
                "SELECT pid FROM pg_stat_activity"
                " WHERE datname = current_database() AND state = 'idle' AND query LIKE 'LISTEN%'"
            )
        )

    def run_job(self, job):
        engine = create_unpooled_engine(self.runtime.settings.database_url)
        run_job(replace(self.runtime, engine=engine), job)

    def deliver_pushes(self):
        """Drain the outbox, and return the pushes that this call sent."""
        pushes = self.runtime.push_sender.pushes
        pushes.clear()
        self.run_job(send_pending_pushes)
        return list(pushes)

    def _connect(self):
        return psycopg.connect(str(self.runtime.settings.database_url), row_factory=dict_row)
