"""FastAPI dependencies that every domain uses.

They are all `async`, because FastAPI runs a plain function on a thread pool.
"""

from collections.abc import AsyncIterator
from ipaddress import ip_address
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.errors import ApiError
from orlio.services import Services

INSTALL_ID_HEADER = "X-Install-Id"


async def get_services(connection: HTTPConnection) -> Services:
    services: Services = connection.app.state.services
    return services


ServicesDep = Annotated[Services, Depends(get_services)]


async def get_session(services: ServicesDep) -> AsyncIterator[AsyncSession]:
    async with services.session_factory() as session:
        yield session


SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
"""A session that closes when the route returns. A streaming route opens its own short sessions."""


async def get_install_id(connection: HTTPConnection) -> UUID:
    """Read the install id from its header or, on a WebSocket, from the first subprotocol."""
    if connection.scope["type"] == "websocket":
        source = "The first subprotocol"
        value = next(iter(connection.scope["subprotocols"]), "")
    else:
        source = f"The {INSTALL_ID_HEADER} header"
        value = connection.headers.get(INSTALL_ID_HEADER, "")
    try:
        return UUID(value)
    except ValueError:
        raise ApiError(400, "invalid_install_id", f"{source} must be a UUID.") from None


InstallIdDep = Annotated[UUID, Depends(get_install_id)]


def is_from_trusted_proxy(connection: HTTPConnection, services: Services) -> bool:
    """Return whether the TCP peer is in `FORWARDED_ALLOW_IPS`, so that its headers count."""
    client = connection.client
    if client is None:
        return False
    # Uvicorn reads the same variable. For a trusted peer only, it replaces the client with the
    # X-Forwarded-For address and port 0, which no TCP peer can have.
    if client.port == 0:
        return True
    try:
        address = ip_address(client.host)
    except ValueError:
        # A host that is no IP address can only have come from that header, too.
        return True
    return any(address in network for network in services.settings.forwarded_allow_ips)
