from contextlib import ExitStack, contextmanager

import pytest

from denkas.runtime import get_current_time
from dev.databases import connect_to_server, get_database_name
from tests.faults.cluster import Cluster


@pytest.fixture(autouse=True)
def _use_system_time(clock):
    """Other processes read the system clock, and must accept the test server's tokens."""
    clock.now = get_current_time()


@pytest.fixture
def cluster(server, tmp_path):
    with ExitStack() as exit_stack:
        yield Cluster(server.runtime.settings, tmp_path, exit_stack)


@pytest.fixture
def database_outage(server):
    """Return a context manager that drops and refuses all connections, as a restart does."""
    database_url = server.runtime.settings.database_url
    name = get_database_name(database_url)

    @contextmanager
    def refuse_connections():
        with connect_to_server(database_url) as connection:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
            try:
                connection.execute(
                    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                    " WHERE datname = %s",
                    [name],
                )
                yield
            finally:
                connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
        server.wait_for_listener()

    return refuse_connections
