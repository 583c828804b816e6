"""Alembic environment. `upgrade_database` and `python -m dev revision` run it."""

from alembic import context

from marquee.core.database import get_engine
from marquee.models.base import Base

with get_engine().begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
