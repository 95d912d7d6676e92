"""POST /assistant and POST /assistant/reports."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI
from fastapi.sse import EventSourceResponse, ServerSentEvent

from orlio.assistant.builtin.responder import preload_languages
from orlio.assistant.reports import store_report
from orlio.assistant.schemas import (
    AssistantEvent,
    AssistantRequest,
    AttractionsEvent,
    DeltaEvent,
    DoneEvent,
    ErrorEvent,
    ReportRequest,
    StartEvent,
)
from orlio.assistant.service import PreparedAnswer, prepare_answer, stream_answer
from orlio.dependencies import InstallIdDep, ServicesDep, SessionDep
from orlio.errors import ErrorResponse
from orlio.limits.dependencies import limit_per_install

MAX_REQUEST_BYTES = 256 * 1024
"""Room for a question and a full history in which every character is a JSON escape."""

_EVENT_NAMES = {
    StartEvent: "start",
    DeltaEvent: "delta",
    AttractionsEvent: "attractions",
    DoneEvent: "done",
    ErrorEvent: "error",
}


@asynccontextmanager
async def _preload_on_startup(_app: FastAPI) -> AsyncIterator[None]:
    preload_languages()
    yield


router = APIRouter(prefix="/assistant", tags=["assistant"], lifespan=_preload_on_startup)


async def _prepare_answer(
    request: AssistantRequest, install_id: InstallIdDep, services: ServicesDep
) -> PreparedAnswer:
    # As a dependency this runs before the stream starts, so it can still answer with a 429.
    return await prepare_answer(services, install_id, request)


@router.post(
    "",
    response_class=EventSourceResponse,
    responses={200: {"model": AssistantEvent}, 429: {"model": ErrorResponse}},
    dependencies=[Depends(limit_per_install("assistant", 300, timedelta(minutes=1)))],
    max_body_size=MAX_REQUEST_BYTES,
)
async def ask_assistant(
    prepared: Annotated[PreparedAnswer, Depends(_prepare_answer)], services: ServicesDep
) -> AsyncIterator[ServerSentEvent]:
    """Stream `start`, one or more `delta`, at most one `attractions`, then `done` or `error`."""
    async with aclosing(stream_answer(services, prepared)) as events:
        async for event in events:
            yield ServerSentEvent(event=_EVENT_NAMES[type(event)], data=event)


@router.post(
    "/reports",
    status_code=204,
    dependencies=[Depends(limit_per_install("assistant-reports", 20, timedelta(hours=1)))],
)
async def report_answer(report: ReportRequest, session: SessionDep, services: ServicesDep) -> None:
    """Store a reported answer. A job mails it to the operator when SMTP is set."""
    await store_report(session, report, services.clock.now())
