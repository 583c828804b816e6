"""A local SMTP server that keeps messages in memory and shows them over HTTP."""

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from typing import Any

import uvicorn
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Template
from pydantic import BaseModel

INBOX_PAGE = Template(
    """<!doctype html><meta charset="utf-8"><meta http-equiv="refresh" content="5">
<title>Marquee inbox</title>
<body style="max-width: 640px; margin: 24px auto; font-family: sans-serif">
<h1>Marquee inbox</h1>
{% for message in messages %}
<h3>{{ message.subject }}</h3><p>To {{ message.to }}</p>
<pre style="white-space: pre-wrap">{{ message.text | urlize }}</pre><hr>
{% else %}<p>No messages yet.</p>{% endfor %}""",
    autoescape=True,
)
# Recipients with these prefixes are refused, so that bounces and retries can be tried.
REFUSALS = {"bounce": "550 No such mailbox", "defer": "451 Try again later"}


class InboxMessage(BaseModel):
    to: str
    subject: str
    text: str
    html: str


class Inbox:
    """An aiosmtpd handler; the library fixes the method names."""

    def __init__(self, *, prints_messages: bool) -> None:
        self.prints_messages = prints_messages
        self.messages: list[InboxMessage] = []

    def list_messages(self, to: str | None = None) -> list[InboxMessage]:
        """Newest first."""
        return [item for item in reversed(self.messages) if to is None or item.to == to.lower()]

    async def handle_RCPT(
        self, server: SMTP, session: Session, envelope: Envelope, address: str, options: list[str]
    ) -> str:
        for prefix, reply in REFUSALS.items():
            if address.startswith(prefix):
                return reply
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        parsed: Any = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message = InboxMessage(
            to=envelope.rcpt_tos[0],
            subject=parsed["Subject"],
            text=parsed.get_body("plain").get_content(),
            html=parsed.get_body("html").get_content(),
        )
        self.messages.append(message)
        if self.prints_messages:
            print(f"To {message.to}: {message.subject}", flush=True)
        return "250 OK"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        return int(server.getsockname()[1])


@contextmanager
def serve_smtp(inbox: Inbox, port: int) -> Iterator[None]:
    controller = Controller(inbox, hostname="127.0.0.1", port=port, ready_timeout=30)
    controller.start()
    try:
        yield
    finally:
        controller.stop()


def create_inbox_app(inbox: Inbox) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.get("/messages")(inbox.list_messages)

    @app.get("/")
    def show_inbox() -> HTMLResponse:
        return HTMLResponse(INBOX_PAGE.render(messages=inbox.list_messages()[:50]))

    return app


def serve_inbox(smtp_port: int, http_port: int) -> None:
    inbox = Inbox(prints_messages=True)
    with serve_smtp(inbox, smtp_port):
        uvicorn.run(create_inbox_app(inbox), port=http_port, log_level="warning")
