from dataclasses import replace

from orlio.main import create_app
from orlio.services import create_services
from tests.support.servers import open_client


async def test_health_needs_no_install_id(client):
    del client.headers["X-Install-Id"]

    response = await client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "ok"})


async def test_health_is_503_when_the_database_is_unreachable(settings, clock, tmp_path):
    settings = settings.model_copy(update={"database_url": f"postgresql:///orlio?host={tmp_path}"})
    app = create_app(replace(create_services(settings), clock=clock))

    async with open_client(app) as client:
        response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
