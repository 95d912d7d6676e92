"""GET /attractions."""

from functools import cache
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from orlio.catalog.models import ParkId
from orlio.catalog.schemas import AttractionResponse, ParkCatalogResponse, RestaurantResponse
from orlio.catalog.service import list_attractions, list_restaurants
from orlio.etag import create_etag_response

router = APIRouter(tags=["catalog"])


@cache
def _serialize_catalog(park_id: ParkId) -> bytes:
    catalog = ParkCatalogResponse(
        park_id=park_id,
        attractions=[AttractionResponse.from_attraction(row) for row in list_attractions(park_id)],
        restaurants=[RestaurantResponse(**row.model_dump()) for row in list_restaurants(park_id)],
    )
    return catalog.model_dump_json().encode()


@router.get("/attractions", response_model=ParkCatalogResponse)
async def get_attractions(
    request: Request, park_id: Annotated[ParkId, Query(alias="parkId")]
) -> Response:
    """Return a park's rides, shows and restaurants, with an ETag."""
    return create_etag_response(request, _serialize_catalog(park_id))
