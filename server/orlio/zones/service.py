"""Reads and replaces the published zone list."""

from pathlib import Path

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.services import Services
from orlio.zones.geojson import parse_zones
from orlio.zones.models import PUBLISHED_LIST_ID, ZoneList
from orlio.zones.schemas import ZONE_LIST_ADAPTER, RiskZone

BUNDLED_ZONES_PATH = Path(__file__).parent / "data" / "zones.geojson"


def load_bundled_zones() -> list[RiskZone]:
    """Read the curated list that also ships inside the app."""
    return parse_zones(BUNDLED_ZONES_PATH.read_bytes())


async def get_zones_json(session: AsyncSession) -> str:
    """Return the published list as JSON. It is empty until the first import."""
    zone_list = await session.get(ZoneList, PUBLISHED_LIST_ID)
    return zone_list.zones_json if zone_list else "[]"


async def publish_zones(services: Services, zones: list[RiskZone], *, is_bundled: bool) -> None:
    """Replace the published list in one statement, so that readers see the old or the new one."""
    values = {"zones_json": ZONE_LIST_ADAPTER.dump_json(zones).decode(), "is_bundled": is_bundled}
    statement = insert(ZoneList).values(id=PUBLISHED_LIST_ID, **values)
    async with services.session_factory.begin() as session:
        await session.exec(statement.on_conflict_do_update(index_elements=["id"], set_=values))


async def publish_bundled_zones_unless_replaced(services: Services) -> None:
    """Publish the bundled list, unless an imported file has replaced it."""
    async with services.session_factory() as session:
        zone_list = await session.get(ZoneList, PUBLISHED_LIST_ID)
    if zone_list is None or zone_list.is_bundled:
        await publish_zones(services, load_bundled_zones(), is_bundled=True)
