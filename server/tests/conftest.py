"""Fixtures of every test. Each run has its own database, and each test starts with empty tables.

To hand in a stand-in, override `settings` or `services` in a test module or a package's conftest.
"""

import os
from dataclasses import replace

import pytest
from hypothesis import settings as hypothesis_settings
from sqlmodel import SQLModel

from dev.database import create_temporary_database
from orlio.main import create_app
from orlio.services import create_services
from orlio.settings import Settings
from tests.support.clock import FakeClock
from tests.support.servers import open_client, serve_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def pytest_configure():
    # A developer's own feed, model and mail settings must not reach the tests.
    for name in Settings.model_fields.keys() - {"database_url", "redis_url"}:
        os.environ.pop(name.upper(), None)


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
async def services(settings, clock):
    services = replace(create_services(settings), clock=clock)
    async with services.engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            await connection.execute(table.delete())
    yield services
    await services.close()


@pytest.fixture
async def session(services):
    async with services.session_factory() as session:
        yield session


@pytest.fixture
def app(services):
    return create_app(services)


@pytest.fixture
async def client(app):
    async with open_client(app) as client:
        yield client


@pytest.fixture
async def server_url(app):
    """The base URL of `app` on a real socket, for streams, WebSockets and disconnects."""
    async with serve_app(app) as url:
        yield url
