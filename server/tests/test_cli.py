import pytest
from sqlalchemy import text

from marquee import cli
from marquee.migrations.upgrade import is_database_current


@pytest.fixture
def outdated_schema(session):
    revision = session.scalar(text("SELECT version_num FROM alembic_version"))
    set_revision = text("UPDATE alembic_version SET version_num = :revision")
    session.execute(set_revision, {"revision": "0001"})
    yield
    session.execute(set_revision, {"revision": revision})


def test_migrated_database_is_current(settings):
    assert is_database_current()


def test_api_refuses_to_start_before_the_migrations(outdated_schema):
    with pytest.raises(SystemExit, match="marquee migrate"):
        cli.run_api()
