"""Prepares an answer, then streams it from one of the two responders."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

import structlog

from orlio.assistant.builtin.answer import PARAGRAPH_SEPARATOR, Answer
from orlio.assistant.builtin.responder import compose_answer
from orlio.assistant.facts import Facts, build_facts, select_park
from orlio.assistant.model.client import ELLIPSIS, ModelClient, ModelError
from orlio.assistant.model.prompt import build_messages, includes_waits
from orlio.assistant.model.review import review_text
from orlio.assistant.parsing.question import Question, parse_question
from orlio.assistant.schemas import (
    MAX_MESSAGE_LENGTH,
    AssistantRequest,
    AttractionsEvent,
    DeltaEvent,
    DoneEvent,
    ErrorEvent,
    EventData,
    Intent,
    Responder,
    StartEvent,
)
from orlio.assistant.usage import count_message, refund_message, reserve_model_request
from orlio.clock import get_park_date
from orlio.database import open_autocommit_session
from orlio.errors import DATABASE_ERRORS
from orlio.services import Services
from orlio.waits.models import ParkDay
from orlio.waits.schedule import get_park_days

logger = structlog.get_logger()

SCHEDULE_LOOKAHEAD = timedelta(days=7)
CORRECTION_RESERVE = 400
"""The characters of a model's answer that are kept free for `review_text` to add warnings."""


@dataclass(frozen=True)
class PreparedAnswer:
    """A counted message with its built-in answer. Streaming it needs no database connection."""

    request: AssistantRequest
    install_id: UUID
    counted_date: date
    remaining_message_count: int
    intent: Intent
    facts: Facts | None
    draft: Answer
    model_client: ModelClient | None
    """Set when the model is configured, allowed and within its budget."""


async def _load_facts(
    services: Services, request: AssistantRequest, question: Question
) -> Facts | None:
    park_id = select_park(question, request.park_id)
    if park_id is None:
        return None
    waits = await services.wait_cache.get_waits(park_id)
    now = services.clock.now()
    park_days: list[ParkDay] = []
    if question.intent is Intent.PARK_HOURS:
        today = get_park_date(now)
        async with services.session_factory() as session:
            park_days = await get_park_days(
                session, today, today + SCHEDULE_LOOKAHEAD, include_samples=waits.is_sample
            )
    return build_facts(request, question, waits, park_days, now)


async def prepare_answer(
    services: Services, install_id: UUID, request: AssistantRequest
) -> PreparedAnswer:
    """Compose the built-in answer, and count the message last, so that a failure costs nothing."""
    question = parse_question(request.question, request.language, request.park_id, request.history)
    facts = await _load_facts(services, request, question)
    draft = compose_answer(question, request.language, facts)
    today = get_park_date(services.clock.now())
    model_client = services.model_client if request.is_model_allowed else None
    async with open_autocommit_session(services.session_factory) as session:
        remaining_message_count = await count_message(session, install_id, today)
        model_limit = services.settings.llm_daily_request_limit
        try:
            if model_client and not await reserve_model_request(session, today, model_limit):
                model_client = None
        except DATABASE_ERRORS as error:
            # The message is already counted, so it gets the built-in answer.
            logger.error("model_budget_unavailable", error_type=type(error).__name__)
            model_client = None
    return PreparedAnswer(
        request,
        install_id,
        today,
        remaining_message_count,
        question.intent,
        facts,
        draft,
        model_client,
    )


def _create_start_event(prepared: PreparedAnswer, responder: Responder) -> StartEvent:
    facts, draft = prepared.facts, prepared.draft
    event = StartEvent(
        responder=responder,
        intent=prepared.intent,
        waits_as_of=None,
        are_waits_unavailable=False,
        attribution=None,
        is_sample=False,
        remaining_message_count=prepared.remaining_message_count,
    )
    if facts is None:
        return event
    uses_waits = draft.needs_waits or bool(draft.cards)
    if responder == "model":
        uses_waits = includes_waits(facts)
    if uses_waits and facts.has_current_waits:
        event.waits_as_of = facts.waits.as_of
    elif draft.needs_waits:
        event.are_waits_unavailable = not facts.is_park_closed
    uses_schedule = prepared.intent is Intent.PARK_HOURS or facts.is_park_closed
    if event.waits_as_of or uses_schedule:
        event.attribution = facts.waits.attribution
        event.is_sample = facts.waits.is_sample
    return event


def _list_closing_events(answer: Answer) -> list[EventData]:
    cards = [state.to_card() for state in answer.cards]
    return [AttractionsEvent(items=cards), DoneEvent()] if cards else [DoneEvent()]


async def _stream_model_answer(
    prepared: PreparedAnswer, client: ModelClient
) -> AsyncGenerator[EventData, None]:
    notice_length = len(" ".join(prepared.draft.notices))
    max_length = MAX_MESSAGE_LENGTH - CORRECTION_RESERVE - notice_length
    text = ""
    messages = build_messages(prepared.request, prepared.facts, prepared.draft)
    async with aclosing(client.stream_text(messages)) as pieces:
        async for piece in pieces:
            if not text:
                yield _create_start_event(prepared, "model")
            is_capped = len(text) + len(piece) > max_length
            delta = piece[: max(max_length - len(text), 0)] + ELLIPSIS if is_capped else piece
            text += delta
            yield DeltaEvent(text=delta)
            if is_capped:
                break
    if not text:
        raise ModelError("model_failed", "EmptyCompletion")
    review = review_text(text, prepared.facts, prepared.draft)
    if notices := review.render_text(MAX_MESSAGE_LENGTH - len(text) - len(PARAGRAPH_SEPARATOR)):
        yield DeltaEvent(text=PARAGRAPH_SEPARATOR + notices)
    for event in _list_closing_events(review):
        yield event


async def _refund(services: Services, prepared: PreparedAnswer) -> None:
    try:
        async with services.session_factory.begin() as session:
            await refund_message(session, prepared.install_id, prepared.counted_date)
    except DATABASE_ERRORS as error:
        logger.error("message_refund_failed", error_type=type(error).__name__)


async def stream_answer(
    services: Services, prepared: PreparedAnswer
) -> AsyncGenerator[EventData, None]:
    """Yield the model's answer or, if it has none or fails before its first text, the draft."""
    if prepared.model_client:
        is_started = False
        try:
            async with aclosing(_stream_model_answer(prepared, prepared.model_client)) as events:
                async for event in events:
                    is_started = True
                    yield event
            return
        except ModelError as error:
            logger.warning(error.code, cause=error.cause, is_started=is_started)
            if is_started:
                await _refund(services, prepared)
                yield ErrorEvent(code=error.code)
                return
    yield _create_start_event(prepared, "builtin")
    yield DeltaEvent(text=prepared.draft.render_text())
    for event in _list_closing_events(prepared.draft):
        yield event
