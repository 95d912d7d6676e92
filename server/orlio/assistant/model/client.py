"""A streaming client of an OpenAI-compatible chat endpoint."""

import asyncio
from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing
from dataclasses import dataclass
from typing import Literal

import httpx2
import openai
from openai.types.chat import ChatCompletionMessageParam
from pydantic import BaseModel

from orlio.settings import Settings

ELLIPSIS = "…"
NO_API_KEY = "none"
"""The SDK requires a key, but a self-hosted endpoint may have none. This one is never sent."""


class ModelError(Exception):
    """The endpoint failed, sent something else than a completion, or fell silent."""

    def __init__(self, code: Literal["model_failed", "model_timeout"], cause: str) -> None:
        super().__init__(cause)
        self.code = code
        self.cause = cause


class _Delta(BaseModel):
    content: str | None = None


class _Choice(BaseModel):
    delta: _Delta = _Delta()
    finish_reason: str | None = None


class _Chunk(BaseModel):
    """The part of a stream's chunk that is used."""

    choices: list[_Choice]


@dataclass(frozen=True)
class ModelClient:
    sdk: openai.AsyncOpenAI
    model_name: str
    silence_timeout_seconds: float = 8
    answer_timeout_seconds: float = 25

    async def stream_text(
        self, messages: Sequence[ChatCompletionMessageParam]
    ) -> AsyncGenerator[str, None]:
        """Yield non-empty pieces of the completion. Closing the generator cancels the request.

        A completion that outlasts `answer_timeout_seconds` ends with `ELLIPSIS`.
        """
        loop = asyncio.get_running_loop()
        answer_deadline = loop.time() + self.answer_timeout_seconds
        async with aclosing(self._request_text(messages)) as pieces:
            while True:
                silence_deadline = loop.time() + self.silence_timeout_seconds
                try:
                    async with asyncio.timeout_at(min(silence_deadline, answer_deadline)):
                        piece = await anext(pieces, None)
                except TimeoutError:
                    if silence_deadline < answer_deadline:
                        raise ModelError("model_timeout", "TimeoutError") from None
                    yield ELLIPSIS
                    return
                except Exception as error:
                    # The SDK passes some of its transport's errors on unwrapped. A message can
                    # quote the prompt, so only the type is kept.
                    raise ModelError("model_failed", type(error).__name__) from None
                if piece is None:
                    return
                yield piece

    async def _request_text(
        self, messages: Sequence[ChatCompletionMessageParam]
    ) -> AsyncGenerator[str, None]:
        is_started = False
        async with self.sdk.chat.completions.with_streaming_response.create(
            model=self.model_name,
            messages=messages,
            stream=True,
            extra_headers={"Authorization": openai.omit} if self.sdk.api_key == NO_API_KEY else {},
        ) as response:
            # The SDK's own stream hides "[DONE]", and so cannot tell a truncated completion.
            async for event in httpx2.EventSource(response.http_response):
                if event.data == "[DONE]":
                    return
                for choice in _Chunk.model_validate_json(event.data).choices if event.data else ():
                    piece = (choice.delta.content or "").replace("\0", "")
                    if piece := piece if is_started else piece.lstrip():
                        is_started = True
                        yield piece
                    if choice.finish_reason:
                        return
        raise ModelError("model_failed", "IncompleteStream")

    async def close(self) -> None:
        await self.sdk.close()


def create_model_client(settings: Settings) -> ModelClient | None:
    """Return a client of the configured endpoint, or None if there is none."""
    if settings.llm_base_url is None or settings.llm_model is None:
        return None
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else NO_API_KEY
    sdk = openai.AsyncOpenAI(
        base_url=settings.llm_base_url,
        api_key=api_key,
        max_retries=0,  # The built-in responder is the retry.
        timeout=None,  # `stream_text` has shorter timeouts, and the SDK's adds a timer per chunk.
        # With hundreds of streams, the default transport takes twice the CPU time.
        http_client=openai.DefaultAioHttpClient(),
    )
    return ModelClient(sdk, settings.llm_model)
