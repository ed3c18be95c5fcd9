"""Runs the production entry point in a subprocess, from a copy of the server that has no dev/."""

import os
import shutil
import socket
import subprocess
import sys

import httpx

from quizfern.settings import SERVER_DIRECTORY
from tests.support.api import wait_until
from tests.support.local_servers import find_free_port


class ProductionServer:
    def __init__(self, directory, smtp_port, **environment):
        self.directory = directory
        for name in ("quizfern", "migrations"):
            shutil.copytree(SERVER_DIRECTORY / name, directory / name)
        shutil.copy(SERVER_DIRECTORY / "alembic.ini", directory)
        self.log_path = directory / "server.log"
        self.port = find_free_port()
        self.url = f"http://127.0.0.1:{self.port}"
        self.environment = {
            "PATH": os.environ["PATH"],
            "PUBLIC_URL": self.url,
            "JWT_SECRET": "s" * 32,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "MAIL_FROM": "quizfern@example.com",
        } | environment
        self.client = httpx.Client(base_url=self.url, timeout=60, trust_env=False)
        self.process = None

    def __enter__(self):
        return self

    def __exit__(self, *_exception):
        self.client.close()
        self.kill_process()

    def run_migrations(self):
        subprocess.run(
            [sys.executable, "-m", "alembic", "upgrade", "head"],
            cwd=self.directory,
            env=self.environment,
            check=True,
        )

    def spawn_process(self, app_name="quizfern.main:app"):
        with self.log_path.open("a") as log_file:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "uvicorn", app_name, "--port", str(self.port)],
                cwd=self.directory,
                env=self.environment,
                stdout=log_file,
                stderr=log_file,
            )

    def start_process(self, app_name="quizfern.main:app"):
        self.spawn_process(app_name)
        wait_until(self.is_listening)

    def is_listening(self):
        assert self.process.poll() is None, self.log_path.read_text()
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def get_pid(self):
        return self.process.pid

    def kill_process(self):
        if self.process:
            self.process.kill()
            self.process.wait()
