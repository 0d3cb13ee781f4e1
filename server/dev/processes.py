"""Server processes on loopback, for the fault tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass

import httpx2

from denkas.settings import Settings
from dev.runtime import SERVER_DIRECTORY

PRODUCTION_ENTRY = ("denkas.production.api:app",)
# Only the development entry reveals sign-in codes.
DEVELOPMENT_ENTRY = ("--factory", "dev.api:create_development_app")
_UVICORN_OPTIONS = ("--no-access-log", "--log-level", "warning", "--timeout-keep-alive", "600")
_REQUEST_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    url: str
    http: httpx2.Client


@contextmanager
def run_api(
    settings: Settings, entry: Sequence[str], *, stdout: int | None = None
) -> Iterator[ApiProcess]:
    """Run an API process on a free port, and yield it once it is ready."""
    # The socket listens before the process starts, so that the first request waits for it.
    listener = socket.create_server(("127.0.0.1", 0))
    # Uvicorn treats an inherited socket as a Unix one, and would not set this option.
    listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    arguments = ["uvicorn", *entry, "--fd", str(listener.fileno()), *_UVICORN_OPTIONS]
    with (
        listener,
        run_module(settings, arguments, pass_fds=[listener.fileno()], stdout=stdout) as process,
        httpx2.Client(base_url=url, timeout=_REQUEST_TIMEOUT_SECONDS, trust_env=False) as http,
    ):
        # Without this process's copy, the port refuses connections once the API exits.
        listener.close()
        http.get("/health/ready").raise_for_status()
        yield ApiProcess(process, url, http)


@contextmanager
def run_module(
    settings: Settings,
    arguments: Sequence[str],
    *,
    environment: Mapping[str, str] | None = None,
    pass_fds: Sequence[int] = (),
    stdout: int | None = None,
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `settings` in its environment, and kill it when the block ends."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **_build_environment(settings), **(environment or {})},
        pass_fds=pass_fds,
        stdout=stdout,
        start_new_session=True,
    )
    try:
        yield process
    finally:
        kill_process(process)


def kill_process(process: subprocess.Popen[bytes]) -> None:
    """Kill a process of `run_module` and its children, unless it has exited."""
    if process.poll() is None:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def _build_environment(settings: Settings) -> dict[str, str]:
    return {
        "DATABASE_URL": str(settings.database_url),
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "SUPPORT_EMAIL": settings.support_email,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": settings.support_email,
    }
