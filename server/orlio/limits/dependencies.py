"""Rate limits that a route declares."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from fastapi.requests import HTTPConnection

from orlio.database import open_autocommit_session
from orlio.dependencies import InstallIdDep, ServicesDep
from orlio.limits.models import Install
from orlio.limits.service import Quota, count_request, hash_address, register_install


def limit_per_install(
    name: str, max_requests: int, window: timedelta
) -> Callable[..., Awaitable[None]]:
    """Create a dependency that answers 429 `rate_limited` past `max_requests` in `window`.

    A client could evade the limit by changing its install id, so the dependency also limits the
    new ids of each address.
    """
    install_quota = Quota(name, max_requests, window)

    async def enforce_limits(
        connection: HTTPConnection, install_id: InstallIdDep, services: ServicesDep
    ) -> None:
        now = services.clock.now()
        async with open_autocommit_session(services.session_factory) as session:
            if await session.get(Install, install_id) is None:
                max_installs = services.settings.new_installs_per_address_per_hour
                address_quota = Quota("new-installs", max_installs, timedelta(hours=1))
                host = connection.client.host if connection.client else ""
                await count_request(session, address_quota, hash_address(host), now)
                await register_install(session, install_id, now)
            await count_request(session, install_quota, str(install_id), now)

    return enforce_limits
