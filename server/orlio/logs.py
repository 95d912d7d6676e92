"""Structured logs: one JSON object per line on standard error."""

import logging
import traceback
from typing import TextIO

import structlog
from structlog.typing import ExcInfo, Processor

# Below WARNING these libraries log client addresses, upstream URLs, request bodies or photos.
_RESTRICTED_LOGGERS = (
    "httpcore",
    "httpcore2",
    "httpx",
    "httpx2",
    "openai",
    "PIL",
    "pyvips",
    "uvicorn.error",
)


def _format_exception(exc_info: ExcInfo) -> str:
    """Format the types and stacks of an exception chain. Messages can quote users' input."""
    sections = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        stack = "".join(traceback.format_tb(error.__traceback__))
        sections.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
        error = error.exceptions[0] if isinstance(error, BaseExceptionGroup) else error.__cause__
    return "Caused by: ".join(sections)


def configure_logging(level: str, stream: TextIO | None = None) -> None:
    """Send the logs of the server and of its libraries to `stream`, by default standard error."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        structlog.processors.ExceptionRenderer(_format_exception),
    ]
    handler = logging.StreamHandler(stream)
    structlog.configure(
        processors=[*shared_processors, structlog.processors.JSONRenderer()],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(handler.stream),
    )
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(level=level, handlers=[handler], force=True)
    for name in _RESTRICTED_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
    logging.getLogger("uvicorn").handlers = [handler]
    logging.getLogger("uvicorn").propagate = False
    # Uvicorn's access log names the client address; RequestLogMiddleware logs requests instead.
    logging.getLogger("uvicorn.access").handlers = []
    logging.getLogger("uvicorn.access").propagate = False
