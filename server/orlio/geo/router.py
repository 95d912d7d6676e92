"""The country guess that prefills onboarding."""

from fastapi import APIRouter, Request, Response

from orlio.dependencies import ServicesDep, is_from_trusted_proxy
from orlio.geo.schemas import CountryGuess
from orlio.geo.service import parse_country_code

router = APIRouter(tags=["geo"])


@router.get("/geo")
async def guess_country(
    request: Request, response: Response, services: ServicesDep
) -> CountryGuess:
    """Guess the caller's country from a trusted proxy's header, or else from its IP address."""
    # The answer depends on the caller, so a CDN must not share it.
    response.headers["Cache-Control"] = "no-store"

    country = None
    header_name = services.settings.geo_country_header
    if header_name and is_from_trusted_proxy(request, services):
        country = parse_country_code(request.headers.get(header_name))
    if country is None and services.country_locator and request.client:
        country = parse_country_code(services.country_locator.find_country(request.client.host))
    return CountryGuess(country=country)
