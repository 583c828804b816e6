"""Limits the size of a request body while it is read."""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from marquee.core.errors import PayloadTooLargeError

MEGABYTE = 1_048_576
SCOPE_KEY = "marquee.body_limit"


@dataclass
class BodyLimit:
    max_bytes: int = MEGABYTE
    error_class: type[PayloadTooLargeError] = PayloadTooLargeError

    def check_size(self, size_bytes: int) -> None:
        if size_bytes > self.max_bytes:
            raise self.error_class(f"Request body exceeds {self.max_bytes // MEGABYTE} MB")


def set_body_limit(
    request: Request, max_bytes: int, error_class: type[PayloadTooLargeError]
) -> None:
    """Replaces the 1 MB default. An upload route calls this after authentication."""
    request.scope[SCOPE_KEY].max_bytes = max_bytes
    request.scope[SCOPE_KEY].error_class = error_class


class BodyLimitMiddleware:
    """Starlette's own limiter answers in plain text, not in the API's error format."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit = scope[SCOPE_KEY] = BodyLimit()
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            limit.check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
