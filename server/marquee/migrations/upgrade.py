"""Brings a database up to this release."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from marquee.core.database import open_transaction
from marquee.tracker.templates import upsert_templates


def create_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "marquee:migrations")
    return config


def is_database_current() -> bool:
    with open_transaction() as session:
        revision = MigrationContext.configure(session.connection()).get_current_revision()
    return revision == ScriptDirectory.from_config(create_alembic_config()).get_current_head()


def upgrade_database() -> None:
    """Apply the migrations and load the task templates."""
    command.upgrade(create_alembic_config(), "head")
    with open_transaction() as session:
        upsert_templates(session)
