"""`/forecast` and `/plans/*`. No request is stored."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request

from orlio.catalog.models import ParkId
from orlio.clock import get_park_date
from orlio.dependencies import ServicesDep
from orlio.disconnects import cancel_on_disconnect
from orlio.limits.dependencies import limit_per_install
from orlio.planner.day_order import assign_days
from orlio.planner.day_plan import estimate_day
from orlio.planner.ride_forecast import build_forecast
from orlio.planner.schemas import (
    DayOrderRequest,
    DayOrderResponse,
    DayPlanRequest,
    ForecastResponse,
    Identifier,
    ItemOrderResponse,
    LocalDate,
    TimelineResponse,
)
from orlio.planner.service import load_conditions, load_outlooks

SUGGESTION_LIMIT = Depends(limit_per_install("plan-suggestions", 60, timedelta(minutes=1)))
# The app asks for a new estimate after every edit.
ESTIMATE_LIMIT = Depends(limit_per_install("plan-estimates", 240, timedelta(minutes=1)))


@asynccontextmanager
async def _start_optimizer(app: FastAPI) -> AsyncIterator[None]:
    task = asyncio.create_task(app.state.services.optimizer_pool.start_worker())
    yield
    task.cancel()
    await asyncio.wait([task])


router = APIRouter(tags=["planner"], lifespan=_start_optimizer)


@router.get("/forecast", dependencies=[ESTIMATE_LIMIT])
async def get_forecast(
    services: ServicesDep,
    park_id: Annotated[ParkId, Query(alias="parkId")],
    attraction_id: Annotated[Identifier, Query(alias="attractionId")],
    date: Annotated[LocalDate | None, Query(description="By default today.")] = None,
) -> ForecastResponse:
    """Estimate one ride's wait for each hour of a day."""
    day = date or get_park_date(services.clock.now())
    return build_forecast(await load_conditions(services, park_id, day), attraction_id)


@router.post("/plans/timeline", dependencies=[ESTIMATE_LIMIT])
async def estimate_timeline(services: ServicesDep, body: DayPlanRequest) -> TimelineResponse:
    """Estimate the times and waits of a day's stops in the given order."""
    return estimate_day(body, await load_conditions(services, body.park_id, body.date))


@router.post("/plans/item-order", dependencies=[SUGGESTION_LIMIT])
async def optimize_item_order(
    request: Request, services: ServicesDep, body: DayPlanRequest
) -> ItemOrderResponse:
    """Order a day's stops for the least time in line and on foot."""
    with services.optimizer_pool.reserve_slot():
        conditions = await load_conditions(services, body.park_id, body.date)
        with cancel_on_disconnect(request):
            return await services.optimizer_pool.optimize_day(body, conditions)


@router.post("/plans/day-order", dependencies=[SUGGESTION_LIMIT])
async def suggest_day_order(services: ServicesDep, body: DayOrderRequest) -> DayOrderResponse:
    """Assign a trip's days to its dates for the lowest expected crowds."""
    if not body.days:
        return DayOrderResponse(days=[])
    dates = [day.date for day in body.days if day.date] + body.free_dates
    outlooks = await load_outlooks(services, {day.park_id for day in body.days}, dates)
    return DayOrderResponse(days=assign_days(body, outlooks, get_park_date(services.clock.now())))
