"""Gateway and Redis processes that a test can inspect and kill."""

import os
import shutil
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import pytest

from tests.support.environment import REPOSITORY_ROOT

WAIT_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen
    url: str
    log_path: Path

    def kill(self):
        self.process.kill()
        self.process.wait()


def wait_until(is_satisfied):
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"Not satisfied within {WAIT_TIMEOUT_SECONDS} seconds"
        time.sleep(0.02)


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_server(command, scheme, directory, environment=None):
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    log_path = directory / f"{port}.log"
    with (
        log_path.open("w") as log_file,
        subprocess.Popen(
            [*command, "--port", str(port)],
            cwd=directory,
            env=environment,
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            wait_until(lambda: process.poll() is not None or is_listening(port))
            assert process.poll() is None, log_path.read_text()
            yield ServerProcess(process, f"{scheme}://127.0.0.1:{port}", log_path)
        finally:
            process.kill()


def run_redis(directory):
    if shutil.which("redis-server") is None:
        pytest.fail("redis-server is not installed.")
    return run_server(["redis-server", "--bind", "127.0.0.1", "--save", ""], "redis", directory)


def run_gateway(directory, settings):
    """Runs the production entry point with `settings` as its only environment variables."""
    command = [
        sys.executable,
        "-m",
        "uvicorn",
        "--factory",
        "braid.production:create_production_app",
    ]
    postgres_variables = {
        name: value for name, value in os.environ.items() if name.startswith("PG")
    }
    environment = {**postgres_variables, **settings, "PYTHONPATH": str(REPOSITORY_ROOT / "server")}
    return run_server([*command, "--log-level", "debug"], "http", directory, environment)
