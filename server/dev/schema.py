"""Keeps the migrations and openapi.json in step with the code."""

import json
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from alembic import command

from dev.databases import create_temporary_database
from dev.settings import SERVER_DIRECTORY, DevelopmentSettings
from marquee.core.database import get_engine
from marquee.core.openapi import build_openapi_document
from marquee.core.settings import install_settings
from marquee.main import create_app
from marquee.migrations.upgrade import create_alembic_config

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


@contextmanager
def use_migrated_database() -> Iterator[None]:
    with create_temporary_database() as database_url:
        install_settings(DevelopmentSettings(database_url=database_url))
        command.upgrade(create_alembic_config(), "head")
        yield
        get_engine().dispose()


def render_openapi() -> str:
    return json.dumps(build_openapi_document(create_app()), indent=2) + "\n"


def write_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(render_openapi())


def create_revision(revision_id: str, message: str) -> None:
    """Write a migration from the difference between the models and the migrations."""
    with use_migrated_database():
        command.revision(create_alembic_config(), message, autogenerate=True, rev_id=revision_id)


def check_schema() -> None:
    """Fail unless openapi.json and the migrations match the code."""
    if OPENAPI_PATH.read_text() != render_openapi():
        typer.echo("openapi.json is out of date: run `npm run generate:api`", err=True)
        raise typer.Exit(1)
    with use_migrated_database():
        command.check(create_alembic_config())
