"""Runs the server on real uvicorn, for streams, signals and several processes."""

import os
import socket
import subprocess
import sys
import tempfile
from pathlib import Path

import httpx

from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parent.parent.parent
TIMEOUT_SECONDS = 30


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def build_environment(settings):
    inherited = {
        name: value for name, value in os.environ.items() if not name.startswith("PORCHLIGHT_")
    }
    return inherited | {f"PORCHLIGHT_{name}": value for name, value in settings.items()}


class ServerProcess:
    """The dev entry point without sample data. It keeps its port across restarts."""

    def __init__(self, database_url):
        self.database_url = database_url
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.client = httpx.Client(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False)
        self._log_file = tempfile.NamedTemporaryFile("a")  # noqa: SIM115

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *exception):
        self.kill()
        self.close()

    def close(self):
        self.client.close()
        self._log_file.close()

    def build_arguments(self):
        return ["-m", "dev.main", "--no-seed", "--database-url", self.database_url]

    def build_settings(self):
        return {}

    def start(self):
        self._process = subprocess.Popen(
            [sys.executable, *self.build_arguments(), "--port", str(self.port)],
            cwd=SERVER_DIRECTORY,
            env=build_environment(self.build_settings()),
            stdout=self._log_file,
            stderr=subprocess.STDOUT,
        )
        try:
            wait_until(self._is_healthy, 2 * TIMEOUT_SECONDS)
        except BaseException:
            self.kill()
            raise

    def kill(self):
        self._process.kill()
        self._process.wait()

    def terminate(self):
        self._process.terminate()
        self._process.wait(TIMEOUT_SECONDS)

    def read_log(self):
        return Path(self._log_file.name).read_text()

    def _is_healthy(self):
        assert self._process.poll() is None, self.read_log()
        try:
            return self.client.get("/health").is_success
        except httpx.TransportError:
            return False
