"""Creates, migrates and drops a development or test database.

`python -m dev.database create` and `python -m dev.database drop` act on DATABASE_URL.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

import click
import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from orlio.database import CONNECT_TIMEOUT_SECONDS

DEFAULT_DATABASE_URL = "postgresql:///orlio"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"

_SETUP_HELP = """\
Start PostgreSQL, and give your user a role that can create databases:
  sudo -u postgres createuser --createdb "$USER"
Or set DATABASE_URL to postgresql://USER:PASSWORD@HOST:5432/orlio, for such a role."""


def get_database_url() -> str:
    """Return DATABASE_URL, or the development default."""
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def _replace_database_name(database_url: str, name: str) -> str:
    url = urlsplit(database_url)
    return f"{url.scheme}://{url.netloc}/{name}" + (f"?{url.query}" if url.query else "")


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit(f"DATABASE_URL must name a database, as in {DEFAULT_DATABASE_URL}")
    return name


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database, or exit with one message that says what to do."""
    try:
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        reason = str(error).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL: {reason}\n{_SETUP_HELP}") from None


def create_alembic_config(database_url: str) -> Config:
    """Create the Alembic configuration that migrates `database_url`."""
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def create_database(database_url: str) -> None:
    """Create the database if it is missing, and apply the migrations."""
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(create_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    """Drop the database if it exists, and end its connections."""
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database with a unique name, and drop it afterwards."""
    database_url = _replace_database_name(get_database_url(), f"orlio_test_{uuid4().hex}")
    try:
        create_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


@click.command()
@click.argument("action", type=click.Choice(["create", "drop"]))
def main(action: str) -> None:
    """Create and migrate, or drop, the database of DATABASE_URL."""
    if action == "create":
        create_database(get_database_url())
    else:
        drop_database(get_database_url())


if __name__ == "__main__":
    main()
