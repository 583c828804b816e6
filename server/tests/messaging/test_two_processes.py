"""Two real API processes that share only the database."""

import json
import os
from contextlib import ExitStack, contextmanager

import httpx2
import pytest
from psycopg import sql
from sqlalchemy import delete, make_url, text
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from dev.databases import connect_to_server
from dev.disposable import run_dev_command, wait_until_serving
from dev.inbox import find_free_port
from marquee.messaging.live.sockets import CLOSE_UNAUTHORIZED
from marquee.models.users import AuthSession
from tests.messaging.api import MessagingApi

RECEIVE_TIMEOUT_SECONDS = 30
PROCESS_NAME = "marquee_two_process_test"


@pytest.fixture(scope="module")
def addresses(process_settings, tmp_path_factory):
    environment = os.environ | {
        "DATABASE_URL": process_settings.database_url,
        "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
        "PGAPPNAME": PROCESS_NAME,
    }
    ports = [find_free_port(), find_free_port()]
    with ExitStack() as stack:
        for port in ports:
            stack.enter_context(
                run_dev_command(environment, "api", "--host=127.0.0.1", f"--port={port}")
            )
        for port in ports:
            wait_until_serving(f"http://127.0.0.1:{port}/health")
        yield [f"127.0.0.1:{port}" for port in ports]


@pytest.fixture
def sending_api(addresses):
    with httpx2.Client(base_url=f"http://{addresses[0]}", timeout=30) as client:
        yield MessagingApi(client)


@pytest.fixture
def socket(addresses, student):
    """The student's socket, on the process that sending_api does not use."""
    with connect(f"ws://{addresses[1]}/events", proxy=None) as connection:
        connection.send(json.dumps({"token": student.token}))
        assert receive_frame(connection) == {"kind": "ready"}
        yield connection


def receive_frame(socket):
    return json.loads(socket.recv(RECEIVE_TIMEOUT_SECONDS))


@contextmanager
def simulate_database_outage(settings, session):
    """Drops the API processes' connections to the test database and refuses new ones."""
    database_name = make_url(settings.database_url).database
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    with connect_to_server(settings.database_url) as server:
        server.execute(statement.format(sql.Identifier(database_name), False))
        try:
            session.execute(
                text(
                    "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity "
                    "WHERE datname = current_database() AND application_name = :name"
                ),
                {"name": PROCESS_NAME},
            )
            yield
        finally:
            server.execute(statement.format(sql.Identifier(database_name), True))


def test_message_reaches_socket_on_other_process(sending_api, socket, recruiter, thread):
    sending_api.send_message(recruiter, thread)

    assert receive_frame(socket) == {"kind": "message", "resourceId": str(thread.id)}


def test_delivery_resumes_after_database_outage(
    settings, session, sending_api, socket, recruiter, thread
):
    with simulate_database_outage(settings, session):
        assert sending_api.send_message(recruiter, thread).status_code == 503
    assert receive_frame(socket) == {"kind": "resync"}

    sending_api.send_message(recruiter, thread)

    assert receive_frame(socket) == {"kind": "message", "resourceId": str(thread.id)}


def test_session_that_ended_during_outage_loses_socket(settings, session, socket, student):
    with simulate_database_outage(settings, session):
        session.execute(delete(AuthSession).where(AuthSession.user_id == student.user.id))

    with pytest.raises(ConnectionClosed) as closure:
        receive_frame(socket)

    assert closure.value.rcvd.code == CLOSE_UNAUTHORIZED
