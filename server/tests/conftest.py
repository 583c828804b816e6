"""Each test process has its own database, which is emptied after every test."""

from datetime import UTC, datetime

import pytest
import time_machine
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import event, text
from sqlalchemy.orm import Session

from dev.databases import create_temporary_database
from dev.inbox import Inbox, find_free_port, serve_smtp
from dev.settings import DevelopmentSettings
from marquee.core import jobs
from marquee.core.database import get_engine
from marquee.core.settings import install_settings
from marquee.main import create_app
from marquee.migrations.upgrade import upgrade_database
from marquee.models.base import Base
from tests.factories import Factory

START_TIME = datetime(2027, 1, 11, 18, tzinfo=UTC)
REFERENCE_TABLES = {"task_templates"}

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def process_settings():
    with create_temporary_database() as database_url:
        settings = DevelopmentSettings(database_url=database_url, smtp_port=find_free_port())
        install_settings(settings)
        upgrade_database()
        yield settings
        get_engine().dispose()


@pytest.fixture
def settings(process_settings, tmp_path, clock, queued_jobs):
    media_directory = tmp_path / "media"
    media_directory.mkdir()
    settings = process_settings.model_copy(update={"media_directory": media_directory})
    install_settings(settings)
    yield settings
    tables = reversed(Base.metadata.sorted_tables)
    statements = [f"DELETE FROM {table}" for table in tables if table.name not in REFERENCE_TABLES]
    with get_engine().begin() as connection:
        connection.execute(text("; ".join(statements)))


@pytest.fixture
def clock():
    """Frozen at START_TIME. Use clock.shift(timedelta) or clock.move_to(datetime)."""
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def queued_jobs(monkeypatch):
    """The (job, arguments) pairs that committed transactions have enqueued."""
    queue = []
    monkeypatch.setattr(jobs, "publish_job", lambda *message: queue.append(message))
    return queue


@pytest.fixture
def run_jobs(queued_jobs, smtp_inbox):
    def run_queued_jobs():
        while queued_jobs:
            job, arguments = queued_jobs.pop(0)
            job(*arguments)

    return run_queued_jobs


@pytest.fixture(scope="session")
def smtp_server(process_settings):
    inbox = Inbox(prints_messages=False)
    with serve_smtp(inbox, process_settings.smtp_port):
        yield inbox


@pytest.fixture
def smtp_inbox(smtp_server):
    smtp_server.messages.clear()
    return smtp_server


@pytest.fixture
def read_emails(run_jobs, smtp_inbox):
    """Runs the queued jobs, then returns the messages that reached `to`, newest first."""

    def deliver_and_list(to=None):
        run_jobs()
        return smtp_inbox.list_messages(to)

    return deliver_and_list


@pytest.fixture
def session(settings):
    """Autocommits, so the API sees each flushed row. Reload a row with session.refresh."""
    engine = get_engine().execution_options(isolation_level="AUTOCOMMIT")
    with Session(engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture
def factory(session):
    return Factory(session)


@pytest.fixture(scope="session")
def process_client(process_settings):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def client(process_client, settings):
    return process_client


@pytest.fixture
def executed_statements(settings):
    """The SQL that has run since the list was last cleared."""
    statements = []

    def record_statement(connection, cursor, statement, *_):
        statements.append(statement)

    event.listen(get_engine(), "before_cursor_execute", record_statement)
    yield statements
    event.remove(get_engine(), "before_cursor_execute", record_statement)
