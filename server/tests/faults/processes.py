"""API and worker processes that share only the test server's database and photo directory."""

import copy
import os
import signal
import socket
import subprocess
import sys
from uuid import uuid4

import httpx2

from dev.runtime import SERVER_DIRECTORY


class ApiProcess:
    def __init__(self, process, url, clock):
        self.process = process
        self.url = url
        self.clock = clock
        self.http = httpx2.Client(base_url=url, timeout=60, trust_env=False)

    def route_user(self, user):
        """Return a copy of `user` whose requests go to this process."""
        routed_user = copy.copy(user)
        routed_user.server = self
        return routed_user


class Cluster:
    def __init__(self, server, directory):
        self._server = server
        self._directory = directory
        self._push_log_path = directory / "pushes.txt"
        self._push_log_path.touch()
        self._processes = []

    def start_api(self):
        # The socket listens before the process starts, so that a request waits for it.
        with socket.create_server(("127.0.0.1", 0)) as listener:
            process = self._start_process(
                ["uvicorn", "--factory", "dev.api:create_development_app"],
                ["--fd", str(listener.fileno()), "--timeout-keep-alive", "600"],
                pass_fds=[listener.fileno()],
            )
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        api = ApiProcess(process, url, self._server.clock)
        api.http.get("/health/ready").raise_for_status()
        return api

    def start_worker(self, *, with_beat=True, **environment):
        beat_options = ["--beat", "--schedule", str(self._directory / uuid4().hex)]
        return self._start_process(
            ["celery", "-A", "tests.faults.recording_worker", "worker", "--pool", "solo"],
            beat_options if with_beat else [],
            environment=environment,
        )

    def read_push_bodies(self):
        return self._push_log_path.read_text().splitlines()

    def kill(self, process):
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
        self._processes.remove(process)

    def kill_all(self):
        for process in list(self._processes):
            self.kill(process)

    def _start_process(self, command, options, pass_fds=(), environment=None):
        settings = self._server.runtime.settings
        shared_environment = {
            "DATABASE_URL": str(settings.database_url),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "PHOTO_DIRECTORY": str(settings.photo_directory),
            "PUSH_LOG_PATH": str(self._push_log_path),
        }
        process = subprocess.Popen(
            [sys.executable, "-m", *command, *options],
            cwd=SERVER_DIRECTORY,
            env=os.environ | shared_environment | (environment or {}),
            pass_fds=pass_fds,
            start_new_session=True,
        )
        self._processes.append(process)
        return process
