"""API and worker processes that share only the test server's database and photo directory."""

import copy
from types import SimpleNamespace
from uuid import uuid4

from dev.processes import DEVELOPMENT_ENTRY, run_api, run_module


class Cluster:
    def __init__(self, settings, directory, exit_stack):
        self._settings = settings
        self._directory = directory
        self._exit_stack = exit_stack
        self._push_log_path = directory / "pushes.txt"
        self._push_log_path.touch()

    def start_api(self):
        return self._exit_stack.enter_context(run_api(self._settings, DEVELOPMENT_ENTRY))

    def start_worker(self, *, with_beat=True, **environment):
        arguments = ["celery", "-A", "tests.faults.recording_worker", "worker", "--pool", "solo"]
        if with_beat:
            arguments += ["--beat", "--schedule", str(self._directory / uuid4().hex)]
        environment["PUSH_LOG_PATH"] = str(self._push_log_path)
        return self._exit_stack.enter_context(
            run_module(self._settings, arguments, environment=environment)
        )

    def read_push_bodies(self):
        return self._push_log_path.read_text().splitlines()


def route_user(user, api):
    """Return a copy of `user` whose requests go to the process `api`."""
    routed_user = copy.copy(user)
    routed_user.server = SimpleNamespace(http=api.http, clock=user.server.clock)
    return routed_user
