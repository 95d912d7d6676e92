"""A stand-in for an OpenAI-compatible chat endpoint: `python -m dev.fake_model`."""

import asyncio
import json
from collections.abc import AsyncIterator, Sequence
from dataclasses import dataclass, field
from typing import Literal, get_args

import click
import uvicorn
from starlette.requests import Request
from starlette.responses import JSONResponse, StreamingResponse
from starlette.types import Receive, Scope, Send

Fault = Literal["http_error", "stall", "drop", "truncate", "garbage", "error_event"]

SAMPLE_TEXT = "This is sample text from the stand-in model. It does not read the question."


def _encode_event(data: object) -> bytes:
    return f"data: {json.dumps(data, ensure_ascii=False)}\n\n".encode()


def _encode_chunk(delta: dict[str, str], finish_reason: str | None = None) -> bytes:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return _encode_event({"id": "fake", "object": "chat.completion.chunk", "choices": [choice]})


@dataclass
class FakeModelEndpoint:
    """An ASGI app that streams `chunks` for any request, then finishes or shows `fault`.

    `stall` keeps the connection open and silent, `drop` resets it, and `truncate` closes it cleanly
    without a finish reason. With no `chunks`, a fault occurs before the first text.
    """

    chunks: Sequence[str] = tuple(f"{word} " for word in SAMPLE_TEXT.split())
    delay_seconds: float = 0
    """The pause after each chunk."""
    fault: Fault | None = None
    bytes_per_write: int | None = None
    last_body: object = field(default=None, init=False)
    last_headers: dict[str, str] = field(default_factory=dict, init=False)
    request_count: int = field(default=0, init=False)
    open_stream_count: int = field(default=0, init=False)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return
        request = Request(scope, receive)
        self.last_body = await request.json()
        self.last_headers = dict(request.headers)
        self.request_count += 1
        if self.fault == "http_error":
            await JSONResponse({"error": {"message": "Overloaded"}}, 500)(scope, receive, send)
            return
        self.open_stream_count += 1
        try:
            response = StreamingResponse(self._write_body(), media_type="text/event-stream")
            await response(scope, receive, send)
        except ConnectionAbortedError:
            pass  # The server closes a connection whose response is incomplete.
        finally:
            self.open_stream_count -= 1

    async def _write_body(self) -> AsyncIterator[bytes]:
        async for event in self._generate_events():
            size = self.bytes_per_write or len(event)
            for offset in range(0, len(event), size):
                yield event[offset : offset + size]
                await asyncio.sleep(0)

    async def _generate_events(self) -> AsyncIterator[bytes]:
        yield _encode_chunk({"role": "assistant", "content": ""})
        for chunk in self.chunks:
            yield _encode_chunk({"content": chunk})
            await asyncio.sleep(self.delay_seconds)
        match self.fault:
            case None:
                yield _encode_chunk({}, finish_reason="stop")
                yield b"data: [DONE]\n\n"
            case "stall":
                await asyncio.Event().wait()
            case "drop":
                raise ConnectionAbortedError
            case "garbage":
                yield b"data: <html>\n\n"
            case "error_event":
                yield _encode_event({"error": {"message": "Overloaded"}})


def create_app() -> FakeModelEndpoint:
    """Create the default endpoint, for `uvicorn --factory`."""
    return FakeModelEndpoint()


@click.command()
@click.option("--port", default=8001, show_default=True)
@click.option("--fault", type=click.Choice(get_args(Fault)))
def main(port: int, fault: Fault | None) -> None:
    """Serve the stand-in on loopback. Point LLM_BASE_URL at it, with any LLM_MODEL."""
    uvicorn.run(FakeModelEndpoint(delay_seconds=0.1, fault=fault), host="127.0.0.1", port=port)


if __name__ == "__main__":
    main()
