"""The PostgreSQL engine and its sessions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

# Without these libpq parameters, a host that vanishes holds a connection for many minutes.
_CONNECTION_PARAMETERS = {
    "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "keepalives_count": 2,
    "tcp_user_timeout": 15_000,
}

SessionFactory = async_sessionmaker[AsyncSession]


def create_driver_url(database_url: str) -> URL:
    """Convert an ordinary `postgresql://` URL to one that selects the psycopg driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(settings: Settings) -> AsyncEngine:
    """Create a connection pool. It connects on first use and replaces dropped connections."""
    return create_async_engine(
        create_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        pool_pre_ping=True,
        # Statement parameters can hold users' text, which must stay out of error messages.
        hide_parameters=True,
        connect_args=_CONNECTION_PARAMETERS,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    """Create the factory of sessions on `engine`. Loaded rows stay readable after a commit."""
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


@asynccontextmanager
async def open_autocommit_session(session_factory: SessionFactory) -> AsyncIterator[AsyncSession]:
    """Open a session in which each statement commits by itself.

    Use it for a counter that many requests share. A transaction would keep the row locked until
    the event loop gets to its commit, and on a busy loop every other request would queue behind it.
    """
    async with session_factory() as session:
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        yield session
