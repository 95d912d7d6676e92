"""The API. In production: `uvicorn orlio.main:create_app --factory`."""

from fastapi import APIRouter, Depends, FastAPI

from orlio.assistant.router import router as assistant_router
from orlio.catalog.router import router as catalog_router
from orlio.dependencies import get_install_id
from orlio.errors import ErrorResponse, add_error_handlers
from orlio.fx.router import router as fx_router
from orlio.geo.router import router as geo_router
from orlio.health.router import router as health_router
from orlio.lifecycle import close_services_on_shutdown, load_services, tune_garbage_collector
from orlio.middleware import BodyLimitMiddleware, RequestLogMiddleware
from orlio.ocr.router import router as ocr_router
from orlio.planner.router import router as planner_router
from orlio.services import Services
from orlio.waits.router import router as waits_router
from orlio.zones.router import router as zones_router

DEFAULT_MAX_BODY_BYTES = 64 * 1024
"""The body limit of a route that declares no `max_body_size` of its own."""

INSTALL_ROUTERS: list[APIRouter] = [
    catalog_router,
    waits_router,
    assistant_router,
    fx_router,
    geo_router,
    ocr_router,
    zones_router,
    planner_router,
]
"""The routers whose routes require an install id."""


def create_app(services: Services | None = None) -> FastAPI:
    """Create the API on `services`, by default the production ones from the environment."""
    app = FastAPI(
        title="Orlio API",
        version="1.0.0",
        description="Every route but `/health` requires the header `X-Install-Id: <uuid>`.",
        lifespan=close_services_on_shutdown,
        openapi_url=None,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.services = services or load_services()
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.include_router(health_router)
    for router in INSTALL_ROUTERS:
        app.include_router(
            router, dependencies=[Depends(get_install_id)], max_body_size=DEFAULT_MAX_BODY_BYTES
        )
    # Lifespans start in the order of inclusion, so this one follows the routers' preloading.
    app.include_router(APIRouter(lifespan=tune_garbage_collector))
    return app
