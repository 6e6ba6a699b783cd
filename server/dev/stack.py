"""Runs the production stack on free loopback ports, for the stack tests and the benchmark."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Callable
from contextlib import ExitStack
from email import message_from_bytes
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, Self
from urllib.parse import urlsplit

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import Envelope

from config.base_settings import BASE_DIR
from dev.database import create_database_if_missing, drop_database
from dev.mail import extract_code

HOST = "127.0.0.1"
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


class Inbox:
    """An aiosmtpd handler that keeps the latest sign-in code of each recipient."""

    def __init__(self) -> None:
        self.codes: dict[str, str] = {}

    async def handle_DATA(self, server: Any, session: Any, envelope: Envelope) -> str:  # noqa: N802
        subject = message_from_bytes(envelope.original_content or b"")["Subject"]
        self.codes[envelope.rcpt_tos[0]] = extract_code(subject)
        return "250 OK"

    def wait_for_code(self, email: str) -> str:
        wait_until(lambda: email in self.codes)
        return self.codes[email]


class Stack(ExitStack):
    """A temporary database, Redis, an SMTP server and a Celery worker. Exiting removes them."""

    def __enter__(self) -> Self:
        self.directory = Path(self.enter_context(TemporaryDirectory()))
        self.log_path = self.directory / "stack.log"
        self.inbox = Inbox()
        self.redis_port = find_free_port()
        smtp_port = find_free_port()
        database_url = build_temporary_database_url()
        self.environment = os.environ | {
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "ALLOWED_HOSTS": HOST,
            "DATABASE_URL": database_url,
            "EMAIL_URL": f"smtp://{HOST}:{smtp_port}",
            "MEDIA_ROOT": str(self.directory / "media"),
            "REDIS_URL": f"redis://{HOST}:{self.redis_port}",
            "SECRET_KEY": secrets.token_urlsafe(50),
        }
        try:
            self.start_database(database_url)
            self.start_smtp_server(smtp_port)
            self.start_redis()
            self.start_module("celery", "-A", "config", "worker", "-c", "1", "--loglevel", "INFO")
        except BaseException:
            self.close()
            raise
        return self

    def start_database(self, url: str) -> None:
        create_database_if_missing(url)
        self.callback(drop_database, url)
        command = [sys.executable, "manage.py", "migrate", "--verbosity", "0"]
        subprocess.run(command, cwd=BASE_DIR, env=self.environment, check=True)

    def start_smtp_server(self, port: int) -> None:
        controller = Controller(self.inbox, hostname=HOST, port=port)
        controller.start()
        self.callback(controller.stop)

    def start_redis(self) -> None:
        options = ["--bind", HOST, "--port", str(self.redis_port), "--save", ""]
        self.redis = self.start_process("redis-server", *options)
        wait_until(lambda: is_listening(self.redis_port))

    def stop_redis(self) -> None:
        stop_process(self.redis)

    def start_web_worker(self, application: str = "config.asgi:application") -> tuple[int, int]:
        """Start one uvicorn worker and return its port and process id."""
        port = find_free_port()
        process = self.start_module(
            "uvicorn", application, "--port", str(port), "--lifespan", "off"
        )
        wait_until(lambda: is_listening(port))
        return port, process.pid

    def start_module(self, *arguments: str) -> subprocess.Popen[bytes]:
        return self.start_process(sys.executable, "-m", *arguments)

    def start_process(self, *command: str) -> subprocess.Popen[bytes]:
        with self.log_path.open("ab") as log:
            process = subprocess.Popen(
                command, cwd=BASE_DIR, env=self.environment, stdout=log, stderr=log
            )
        self.callback(stop_process, process)
        return process


def build_temporary_database_url() -> str:
    server = urlsplit(os.environ.get("DATABASE_URL", "postgres:///"))
    return f"postgres://{server.netloc}/orthant_stack_{os.getpid()}?{server.query}"


def stop_process(process: subprocess.Popen[bytes]) -> None:
    process.terminate()
    process.wait()


def find_free_port() -> int:
    with socket.create_server((HOST, 0)) as server:
        return int(server.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def wait_until(condition: Callable[[], bool], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was false for {timeout_seconds} s.")
        time.sleep(0.02)
