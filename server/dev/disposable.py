"""A complete server on a temporary database and free ports, for tests and benchmarks."""

import os
import signal
import subprocess
import sys
import tempfile
import time
from collections.abc import Iterator, Mapping
from contextlib import ExitStack, contextmanager, suppress
from dataclasses import dataclass

import httpx2

from dev.databases import create_temporary_database
from dev.inbox import find_free_port
from dev.settings import SERVER_DIRECTORY

START_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class DisposableServer:
    api_url: str
    inbox_url: str
    api_process_id: int
    environment: Mapping[str, str]


@contextmanager
def run_dev_command(environment: Mapping[str, str], *arguments: str) -> Iterator[int]:
    """Yields the id of a `python -m dev` process, and kills its process group on exit."""
    with subprocess.Popen(
        [sys.executable, "-m", "dev", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdin=subprocess.DEVNULL,
        stdout=subprocess.DEVNULL,
        start_new_session=True,
    ) as process:
        try:
            yield process.pid
        finally:
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)


def wait_until_serving(url: str) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while time.monotonic() < deadline:
        with suppress(httpx2.TransportError):
            httpx2.get(url)
            return
        time.sleep(0.1)
    raise TimeoutError(f"{url} did not answer within {START_TIMEOUT_SECONDS} s")


@contextmanager
def start_disposable_server(*, with_demo_data: bool = True) -> Iterator[DisposableServer]:
    api_port, inbox_port = find_free_port(), find_free_port()
    api_url, inbox_url = f"http://127.0.0.1:{api_port}", f"http://127.0.0.1:{inbox_port}"
    with ExitStack() as stack:
        environment = os.environ | {
            "DATABASE_URL": stack.enter_context(create_temporary_database()),
            "MEDIA_DIRECTORY": stack.enter_context(tempfile.TemporaryDirectory()),
            "CELERY_BROKER_URL": "",
            "PUBLIC_URL": api_url,
            "SMTP_PORT": str(find_free_port()),
            "INBOX_PORT": str(inbox_port),
        }
        stack.enter_context(run_dev_command(environment, "inbox"))
        subprocess.run(
            [sys.executable, "-m", "dev", "setup" if with_demo_data else "migrate"],
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=subprocess.DEVNULL,
            check=True,
        )
        stack.enter_context(run_dev_command(environment, "worker"))
        api_process_id = stack.enter_context(
            run_dev_command(environment, "api", "--host=127.0.0.1", f"--port={api_port}")
        )
        wait_until_serving(inbox_url)
        wait_until_serving(f"{api_url}/health")
        yield DisposableServer(api_url, inbox_url, api_process_id, environment)
