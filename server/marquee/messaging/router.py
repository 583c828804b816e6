from uuid import UUID

from fastapi import APIRouter, WebSocket

from marquee.access.caller import CurrentUser
from marquee.access.roles import VerifiedRecruiter
from marquee.core.database import DatabaseSession
from marquee.core.pagination import Page
from marquee.messaging import blocks, messages, queries, requests, service
from marquee.messaging.errors import UpgradeRequiredError
from marquee.messaging.live.frames import ServerFrame
from marquee.messaging.live.sockets import serve_socket
from marquee.messaging.schemas import (
    BlockedRecruiter,
    ContactRequestResponse,
    ContactStatus,
    InboxSummary,
    MessageResponse,
    NewContactRequest,
    NewMessage,
    ReadPosition,
)
from marquee.models.messaging import RequestStatus

router = APIRouter(tags=["messaging"])
public_router = APIRouter(tags=["messaging"])


@router.get("/inbox/summary")
def get_inbox_summary(caller: CurrentUser, session: DatabaseSession) -> InboxSummary:
    return queries.summarize_inbox(session, caller)


@router.get("/threads")
def list_threads(
    caller: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[ContactRequestResponse]:
    """Accepted requests, most recently active first."""
    return queries.list_threads(session, caller, cursor)


@router.get("/requests")
def list_requests(
    caller: CurrentUser,
    session: DatabaseSession,
    status: RequestStatus | None = None,
    cursor: str | None = None,
) -> Page[ContactRequestResponse]:
    return queries.list_requests(session, caller, status, cursor)


@router.post("/requests", status_code=201)
def create_request(
    body: NewContactRequest, recruiter: VerifiedRecruiter, session: DatabaseSession
) -> ContactRequestResponse:
    requests.create_request(session, recruiter, body)
    return queries.load_request(session, recruiter, body.id)


@router.get("/requests/{request_id}")
def get_request(
    request_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> ContactRequestResponse:
    return queries.load_request(session, caller, request_id)


@router.post("/requests/{request_id}/accept")
def accept_request(
    request_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> ContactRequestResponse:
    requests.accept_request(session, caller, request_id)
    return queries.load_request(session, caller, request_id)


@router.post("/requests/{request_id}/decline")
def decline_request(
    request_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> ContactRequestResponse:
    requests.decline_request(session, caller, request_id)
    return queries.load_request(session, caller, request_id)


@router.post("/requests/{request_id}/end")
def end_thread(
    request_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> ContactRequestResponse:
    service.end_thread(session, caller, request_id)
    return queries.load_request(session, caller, request_id)


@router.get("/requests/{request_id}/messages")
def list_messages(
    request_id: UUID, caller: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[MessageResponse]:
    return messages.list_messages(session, caller, request_id, cursor)


@router.post("/requests/{request_id}/messages", status_code=201)
def send_message(
    request_id: UUID, body: NewMessage, caller: CurrentUser, session: DatabaseSession
) -> MessageResponse:
    return messages.send_message(session, caller, request_id, body)


@router.put("/requests/{request_id}/read", status_code=204)
def mark_thread_read(
    request_id: UUID, body: ReadPosition, caller: CurrentUser, session: DatabaseSession
) -> None:
    messages.mark_thread_read(session, caller, request_id, body.sequence)


@router.get("/profiles/{profile_id}/contact-status")
def get_contact_status(
    profile_id: UUID, recruiter: VerifiedRecruiter, session: DatabaseSession
) -> ContactStatus:
    return requests.get_contact_status(session, recruiter, profile_id)


@router.get("/profiles/{profile_id}/blocks")
def list_blocks(
    profile_id: UUID, caller: CurrentUser, session: DatabaseSession, cursor: str | None = None
) -> Page[BlockedRecruiter]:
    return blocks.list_blocks(session, caller, profile_id, cursor)


@router.put("/profiles/{profile_id}/blocks/{recruiter_id}", status_code=204)
def block_recruiter(
    profile_id: UUID, recruiter_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> None:
    blocks.block_recruiter(session, caller, profile_id, recruiter_id)


@router.delete("/profiles/{profile_id}/blocks/{recruiter_id}", status_code=204)
def unblock_recruiter(
    profile_id: UUID, recruiter_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> None:
    blocks.unblock_recruiter(session, caller, profile_id, recruiter_id)


@public_router.websocket("/events")
async def stream_events(websocket: WebSocket) -> None:
    await serve_socket(websocket, websocket.state.event_hub)


@public_router.get("/events")
async def open_event_stream() -> ServerFrame:
    """A WebSocket. Send {"token": ...} first; each frame from the server has this schema.

    A request without the Upgrade header, which some proxies drop, gets 426.
    """
    raise UpgradeRequiredError("/events requires a WebSocket upgrade")
