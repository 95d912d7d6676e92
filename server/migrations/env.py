"""Alembic's entry point. It migrates DATABASE_URL, or the `database_url` attribute of a caller."""

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

# Together, these two modules import every table.
import orlio.cli
import orlio.main  # noqa: F401
from orlio.database import create_driver_url
from orlio.settings import load_settings

database_url = context.config.attributes.get("database_url") or load_settings().database_url
engine = create_engine(create_driver_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()
