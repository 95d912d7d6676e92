"""`GET /zones`."""

from fastapi import APIRouter, Request, Response

from orlio.dependencies import SessionDep
from orlio.etag import create_etag_response
from orlio.zones.schemas import RiskZone
from orlio.zones.service import get_zones_json

router = APIRouter(tags=["zones"])


@router.get("/zones", response_model=list[RiskZone])
async def list_zones(request: Request, session: SessionDep) -> Response:
    """List the risk zones, with an ETag. An empty list means that none has been imported."""
    return create_etag_response(request, (await get_zones_json(session)).encode())
