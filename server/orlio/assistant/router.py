"""POST /assistant and POST /assistant/reports."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import aclosing, asynccontextmanager
from datetime import timedelta

from fastapi import APIRouter, Depends, FastAPI
from fastapi.responses import StreamingResponse
from fastapi.sse import format_sse_event

from orlio.assistant.builtin.responder import preload_languages
from orlio.assistant.reports import store_report
from orlio.assistant.schemas import (
    AssistantEvent,
    AssistantRequest,
    AttractionsEvent,
    DeltaEvent,
    DoneEvent,
    ErrorEvent,
    EventData,
    ReportRequest,
    StartEvent,
)
from orlio.assistant.service import prepare_answer, stream_answer
from orlio.dependencies import InstallIdDep, ServicesDep, SessionDep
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


class EventStreamResponse(StreamingResponse):
    """Unlike FastAPI's `EventSourceResponse`, it spends no CPU time on keep-alive tasks."""

    media_type = "text/event-stream"


async def _encode_events(events: AsyncGenerator[EventData, None]) -> AsyncIterator[bytes]:
    async with aclosing(events):
        async for event in events:
            yield format_sse_event(
                event=_EVENT_NAMES[type(event)], data_str=event.model_dump_json()
            )


@router.post(
    "",
    response_class=EventStreamResponse,
    responses={200: {"model": AssistantEvent}},
    dependencies=[Depends(limit_per_install("assistant", 300, timedelta(minutes=1)))],
    max_body_size=MAX_REQUEST_BYTES,
)
async def ask_assistant(
    request: AssistantRequest, install_id: InstallIdDep, services: ServicesDep
) -> EventStreamResponse:
    """Stream `start`, one or more `delta`, at most one `attractions`, then `done` or `error`.

    Past the daily limit, the answer is a 429 with the code `daily_limit_reached`.
    """
    prepared = await prepare_answer(services, install_id, request)
    return EventStreamResponse(
        _encode_events(stream_answer(services, prepared)),
        # Both headers keep a reverse proxy from holding the stream back.
        headers={"Cache-Control": "no-cache", "X-Accel-Buffering": "no"},
    )


@router.post(
    "/reports",
    status_code=204,
    dependencies=[Depends(limit_per_install("assistant-reports", 20, timedelta(hours=1)))],
)
async def report_answer(report: ReportRequest, session: SessionDep, services: ServicesDep) -> None:
    """Store a reported answer. A job mails it to the operator when SMTP is set."""
    await store_report(session, report, services.clock.now())
