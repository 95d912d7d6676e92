import asyncio
import contextlib
import inspect
import socket

import httpx
import uvicorn

INSTALL_ID = "3f0c6f0e-7a51-4a0c-9d0b-6b1f5a2c8e11"
INSTALL_HEADERS = {"X-Install-Id": INSTALL_ID}


async def wait_until(predicate, timeout_seconds=20):
    """Poll `predicate`, a plain or an async function, until it returns a true value."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = predicate()
            if await result if inspect.isawaitable(result) else result:
                return
            await asyncio.sleep(0.01)


@contextlib.asynccontextmanager
async def open_client(app):
    """Yield an in-process client of `app` that sends an install id. It buffers streams."""
    transport = httpx.ASGITransport(app)
    async with (
        app.router.lifespan_context(app),
        httpx.AsyncClient(
            transport=transport, base_url="http://orlio.test", headers=INSTALL_HEADERS
        ) as client,
    ):
        yield client


class _EmbeddedServer(uvicorn.Server):
    def capture_signals(self):
        return contextlib.nullcontext()


@contextlib.asynccontextmanager
async def serve_app(app, **uvicorn_options):
    """Serve an ASGI app on a free loopback port, and yield its base URL."""
    config = uvicorn.Config(app, log_config=None, timeout_graceful_shutdown=1, **uvicorn_options)
    server = _EmbeddedServer(config)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started or task.done())
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task
