"""ASGI middleware around every route."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from orlio.errors import ApiError


class BodyLimitErrorMiddleware:
    """Gives the API's error shape to the plain-text 413 of a route's `max_body_size`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                error = ApiError(413, "body_too_large", "The body exceeds the route's size limit.")
                await error.to_response()(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, send_or_replace)
