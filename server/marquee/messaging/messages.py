"""Sends, lists and marks as read the messages of a thread."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.auth.users import lock_account
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError
from marquee.core.events import EventKind, publish_event
from marquee.core.names import extract_first_name
from marquee.core.pagination import Page, fetch_page
from marquee.messaging.errors import MessageLimitError, ThreadNotOpenError
from marquee.messaging.notices import add_notices, clear_notices
from marquee.messaging.participants import publish_to_participants
from marquee.messaging.queries import AnyRow, AnySelect
from marquee.messaging.schemas import MessageResponse, NewMessage
from marquee.messaging.service import load_readable_request, lock_request, require_not_paused
from marquee.models.messaging import (
    ContactRequest,
    Message,
    NoticeKind,
    ReadMarker,
    RequestStatus,
)
from marquee.models.profiles import StudentProfile
from marquee.models.users import User

MESSAGE_LIMIT = RateLimit("messages", 60, timedelta(minutes=1), MessageLimitError)
PAGE_SIZE = 50


def select_message_rows(request_id: UUID) -> AnySelect:
    # A student's current name is on the profile.
    sender_name = func.coalesce(StudentProfile.display_name, User.display_name)
    return (
        select(*Message.__table__.columns, sender_name.label("sender_name"))
        .select_from(Message)
        .outerjoin(User, User.id == Message.sender_id)
        .outerjoin(StudentProfile, StudentProfile.user_id == Message.sender_id)
        .where(Message.request_id == request_id)
    )


def build_message_response(row: AnyRow) -> MessageResponse:
    return MessageResponse(
        id=row.id,
        request_id=row.request_id,
        sequence=row.sequence,
        sender_id=row.sender_id,
        sender_role=row.sender_role,
        sender_first_name=extract_first_name(row.sender_name) if row.sender_name else None,
        body=row.body,
        sent_at=row.sent_at,
    )


def list_messages(
    session: Session, caller: Caller, request_id: UUID, cursor: str | None
) -> Page[MessageResponse]:
    """Newest first."""
    load_readable_request(session, caller, request_id)
    rows, next_cursor = fetch_page(
        session, select_message_rows(request_id), [Message.sequence], cursor, page_size=PAGE_SIZE
    )
    return Page(items=[build_message_response(row) for row in rows], next_cursor=next_cursor)


def advance_read_marker(session: Session, request_id: UUID, user_id: UUID, sequence: int) -> None:
    session.execute(
        insert(ReadMarker)
        .values(request_id=request_id, user_id=user_id, sequence=sequence)
        .on_conflict_do_update(
            index_elements=[ReadMarker.request_id, ReadMarker.user_id],
            set_={"sequence": func.greatest(ReadMarker.sequence, sequence)},
        )
    )


def mark_thread_read(session: Session, caller: Caller, request_id: UUID, sequence: int) -> None:
    # The lock keeps a concurrent message's notice from being cleared with the older ones.
    request = load_readable_request(session, caller, request_id, lock=True)
    advance_read_marker(session, request_id, caller.id, min(sequence, request.message_count))
    if sequence >= request.message_count:
        clear_notices(session, request_id, caller.id)
    publish_event(session, [caller.id], EventKind.REQUEST, request_id)


def append_message(
    session: Session, caller: Caller, request: ContactRequest, details: NewMessage
) -> None:
    if request.status != RequestStatus.ACCEPTED or request.closed_at is not None:
        raise ThreadNotOpenError(f"Request {request.id} has no open thread")
    require_not_paused(session, request.id)
    consume_rate_limit(session, MESSAGE_LIMIT, caller.id)
    request.message_count += 1
    request.last_activity_at = get_now()
    inserted_id = session.scalar(
        insert(Message)
        .values(
            id=details.id,
            request_id=request.id,
            sequence=request.message_count,
            sender_id=caller.id,
            sender_role=caller.role,
            body=details.body,
            sent_at=request.last_activity_at,
        )
        .on_conflict_do_nothing()
        .returning(Message.id)
    )
    if inserted_id is None:
        raise ConflictError(f"id {details.id} belongs to another message")
    advance_read_marker(session, request.id, caller.id, request.message_count)
    clear_notices(session, request.id, caller.id)
    participant_ids = publish_to_participants(session, [request.id], EventKind.MESSAGE)
    add_notices(session, request.id, participant_ids - {caller.id}, NoticeKind.MESSAGE)


def send_message(
    session: Session, caller: Caller, request_id: UUID, details: NewMessage
) -> MessageResponse:
    """A repeated details.id returns the stored message, so a retry is safe."""
    lock_account(session, caller.id)
    request = lock_request(session, caller, request_id)
    statement = select_message_rows(request_id).where(
        Message.id == details.id, Message.sender_id == caller.id
    )
    row = session.execute(statement).one_or_none()
    if row is None:
        append_message(session, caller, request, details)
        row = session.execute(statement).one()
    return build_message_response(row)
