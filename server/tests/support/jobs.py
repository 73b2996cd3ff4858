"""A real mail sink and a real Celery worker, each in a process of its own."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from email import message_from_bytes, policy
from pathlib import Path
from uuid import uuid4

from redis import Redis

from landfall.config import WorkerSettings

SERVER_DIRECTORY = Path(__file__).parents[2]
MAIL_SINK_SCRIPT = SERVER_DIRECTORY.parent / "dev" / "mail_sink.py"
WAIT_TIMEOUT_SECONDS = 90


@dataclass(frozen=True)
class MailSink:
    port: int
    output_directory: Path

    def list_messages(self, recipient):
        messages = [
            message_from_bytes(path.read_bytes(), policy=policy.default)
            for path in sorted(self.output_directory.glob("*.eml"))
        ]
        return [message for message in messages if recipient in message["To"]]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def build_worker_settings(smtp_port):
    return WorkerSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        mail_from="landfall@example.com",
    )


@contextmanager
def run_process(arguments, **options):
    with subprocess.Popen([sys.executable, *arguments], **options) as process:
        try:
            yield process
        finally:
            process.terminate()


@contextmanager
def run_mail_sink(output_directory, port=None):
    sink = MailSink(port or find_free_port(), output_directory)
    arguments = [MAIL_SINK_SCRIPT, f"--port={sink.port}", f"--output-directory={output_directory}"]
    with run_process(arguments, stdout=subprocess.PIPE) as process:
        assert b"listening" in process.stdout.readline()
        yield sink


@contextmanager
def run_worker(smtp_port):
    """Run the worker and its scheduler against the test database and the Redis of REDIS_URL."""
    key_prefix = f"landfall-test-{uuid4().hex}:"
    environment = os.environ | {
        "REDIS_KEY_PREFIX": key_prefix,
        "JOB_INTERVAL_SECONDS": "0.5",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "landfall@example.com",
    }
    arguments = ["-m", "celery", "--app=landfall.tasks.worker", "worker", "--beat"]
    arguments += ["--concurrency=1", "--without-mingle"]
    try:
        with run_process(arguments, cwd=SERVER_DIRECTORY, env=environment):
            yield
    finally:
        with Redis.from_url(build_worker_settings(smtp_port).redis_url) as redis:
            for key in redis.scan_iter(f"{key_prefix}*"):
                redis.delete(key)


async def wait_until(get_value):
    """Return the first truthy result of the coroutine function `get_value`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (value := await get_value()):  # noqa: ASYNC110
            await asyncio.sleep(0.2)
    return value
