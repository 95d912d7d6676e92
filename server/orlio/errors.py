"""The API's one error shape, `{code, message}`."""

from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus

import sqlalchemy.exc
import structlog
from fastapi import FastAPI, Response
from fastapi.exceptions import RequestValidationError, WebSocketRequestValidationError
from fastapi.requests import HTTPConnection
from starlette.exceptions import HTTPException

from orlio.schemas import ApiSchema

logger = structlog.get_logger()

DATABASE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
)
"""The errors that mean PostgreSQL is unreachable or overloaded."""

_CODE_BY_STATUS = {
    404: "not_found",
    405: "method_not_allowed",
    408: "request_timeout",
    413: "body_too_large",
}


class ErrorResponse(ApiSchema):
    """The body of every error. The app translates `code`; `message` is for developers."""

    code: str
    message: str
    resets_at: datetime | None = None


class ApiError(HTTPException):
    """An error that a route or a dependency raises to answer with `ErrorResponse`.

    FastAPI replaces any error but an `HTTPException` with a 400 while it reads a body.
    """

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        *,
        resets_at: datetime | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(status_code, message, headers)
        self.body = ErrorResponse(code=code, message=message, resets_at=resets_at)

    def to_response(self) -> Response:
        content = self.body.model_dump_json(exclude_none=True)
        return Response(content, self.status_code, self.headers, "application/json")


def _describe_validation_error(
    error: RequestValidationError | WebSocketRequestValidationError,
) -> str:
    """Name the first invalid field. The rejected input is never echoed."""
    problem = error.errors()[0]
    location = ".".join(str(part) for part in problem["loc"])
    return f"{location}: {problem['msg']}".encode(errors="replace").decode()


def _convert_error(error: Exception) -> ApiError:
    match error:
        case ApiError():
            return error
        case RequestValidationError() | WebSocketRequestValidationError():
            return ApiError(422, "invalid_request", _describe_validation_error(error))
        case HTTPException(status_code=status_code):
            code = _CODE_BY_STATUS.get(status_code, "invalid_request")
            phrase = HTTPStatus(status_code).phrase
            return ApiError(status_code, code, phrase, headers=error.headers)
        case _:
            logger.error("database_unavailable", error_type=type(error).__name__)
            return ApiError(503, "service_unavailable", "The database is unavailable.")


async def _handle_error(_connection: HTTPConnection, error: Exception) -> Response:
    return _convert_error(error).to_response()


def add_error_handlers(app: FastAPI) -> None:
    """Answer every expected error with `ErrorResponse`, on HTTP and on WebSocket handshakes."""
    for error_type in (
        HTTPException,
        RequestValidationError,
        WebSocketRequestValidationError,
        *DATABASE_ERRORS,
    ):
        app.add_exception_handler(error_type, _handle_error)
