"""Structured logs. JSON output holds request ids and route templates, never user data."""

import logging
import sys
import time
import traceback
from uuid import uuid4

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

from marquee.core.settings import LogFormat, Settings

CONTEXT_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
]

logger = structlog.get_logger()


def describe_exception(exc_info: ExcInfo) -> str:
    """Omits the exception's message, which can quote an email address or a row."""
    error_class, _, stack = exc_info
    return "".join(traceback.format_tb(stack)) + error_class.__name__


def list_renderers(log_format: LogFormat) -> list[Processor]:
    if log_format == "console":
        return [structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)]
    return [
        structlog.processors.ExceptionRenderer(describe_exception),
        structlog.processors.JSONRenderer(),
    ]


def create_library_formatter(log_format: LogFormat) -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        # A record's arguments can be user data: Celery passes the exception's message as one.
        use_get_message=log_format == "console",
        foreign_pre_chain=[*CONTEXT_PROCESSORS, structlog.stdlib.add_logger_name],
        processors=[
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            *list_renderers(log_format),
        ],
    )


def configure_logging(settings: Settings) -> None:
    structlog.configure(
        processors=CONTEXT_PROCESSORS + list_renderers(settings.log_format),
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    # Libraries log through the standard module; below WARNING they print URLs and arguments.
    handler = logging.StreamHandler()
    handler.setFormatter(create_library_formatter(settings.log_format))
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.captureWarnings(True)


def add_request_id(headers: MutableHeaders) -> None:
    headers["X-Request-Id"] = structlog.contextvars.get_contextvars()["request_id"]


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        started_at = time.perf_counter()
        status = 500
        structlog.contextvars.bind_contextvars(request_id=uuid4().hex)

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                add_request_id(MutableHeaders(scope=message))
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status=status,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )
