"""Reads requests and threads as the caller sees them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, case, false, func, select, true
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.catalog.disciplines import get_discipline
from marquee.core.errors import NotFoundError
from marquee.core.pagination import Page, SortKey, fetch_page
from marquee.messaging import conditions
from marquee.messaging.participants import list_parent_first_names
from marquee.messaging.schemas import (
    ContactRequestResponse,
    InboxSummary,
    MessagePreview,
    PauseReason,
    ThreadRecruiter,
    ThreadStudent,
)
from marquee.models.messaging import Block, ContactRequest, Message, ReadMarker, RequestStatus
from marquee.models.organizations import Membership, Organization
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User

AnySelect = Select[*tuple[Any, ...]]
AnyRow = Row[*tuple[Any, ...]]

PREVIEW_LENGTH = 120
UNREAD_COUNT = ContactRequest.message_count - func.coalesce(ReadMarker.sequence, 0)
IS_BLOCKED = policy.build_profile_row_condition(
    Block, Block.recruiter_id == ContactRequest.recruiter_id
)


def select_readable_requests(caller: Caller) -> AnySelect:
    """A statement without columns, limited to the caller's requests."""
    is_callers_marker = (ReadMarker.request_id == ContactRequest.id) & (
        ReadMarker.user_id == caller.id
    )
    return (
        select()
        .select_from(ContactRequest)
        .join(StudentProfile)
        .outerjoin(ReadMarker, is_callers_marker)
        .where(conditions.build_read_condition(caller))
    )


def select_request_rows(caller: Caller) -> AnySelect:
    is_last_message = (Message.request_id == ContactRequest.id) & (
        Message.sequence == ContactRequest.message_count
    )
    can_respond = true() if caller.role == Role.RECRUITER else policy.build_decide_condition(caller)
    return (
        select_readable_requests(caller)
        .outerjoin(User, User.id == ContactRequest.recruiter_id)
        .outerjoin(Membership, Membership.user_id == User.id)
        .outerjoin(Organization, Organization.id == Membership.organization_id)
        .outerjoin(Message, is_last_message)
        .add_columns(
            ContactRequest.id,
            ContactRequest.message,
            ContactRequest.created_at,
            ContactRequest.closed_at,
            ContactRequest.last_activity_at,
            ContactRequest.message_count,
            ContactRequest.recruiter_id,
            ContactRequest.profile_id,
            conditions.build_status_column().label("status"),
            User.display_name.label("recruiter_name"),
            Membership.title,
            Organization.name.label("organization_name"),
            StudentProfile.display_name.label("student_name"),
            StudentProfile.discipline,
            StudentProfile.grad_year,
            Message.sender_id.label("last_sender_id"),
            func.left(Message.body, PREVIEW_LENGTH).label("last_body"),
            UNREAD_COUNT.label("unread_count"),
            conditions.build_verified_recruiter_condition().label("is_recruiter_verified"),
            conditions.build_visible_profile_condition().label("is_profile_visible"),
            IS_BLOCKED.label("is_blocked"),
            can_respond.label("can_respond"),
        )
    )


def get_pause_reason(row: AnyRow) -> PauseReason | None:
    if not row.is_recruiter_verified:
        return PauseReason.RECRUITER_UNAVAILABLE
    return None if row.is_profile_visible else PauseReason.PROFILE_HIDDEN


def build_recruiter(row: AnyRow) -> ThreadRecruiter | None:
    if row.recruiter_id is None:
        return None
    return ThreadRecruiter(
        id=row.recruiter_id,
        display_name=row.recruiter_name,
        title=row.title,
        organization_name=row.organization_name,
        is_verified=row.is_recruiter_verified,
    )


def build_response(row: AnyRow, parent_first_names: list[str]) -> ContactRequestResponse:
    last_message = MessagePreview(sender_id=row.last_sender_id, body=row.last_body)
    return ContactRequestResponse(
        id=row.id,
        status=row.status,
        message=row.message,
        created_at=row.created_at,
        expires_at=row.created_at + conditions.REQUEST_LIFETIME,
        closed_at=row.closed_at,
        last_activity_at=row.last_activity_at,
        recruiter=build_recruiter(row),
        student=ThreadStudent(
            profile_id=row.profile_id,
            display_name=row.student_name,
            discipline_label=get_discipline(row.discipline).label,
            grad_year=row.grad_year,
        ),
        parent_first_names=parent_first_names,
        last_message=last_message if row.message_count else None,
        unread_count=row.unread_count,
        pause_reason=get_pause_reason(row),
        is_blocked=row.is_blocked,
        can_respond=row.can_respond,
    )


def build_responses(
    session: Session, caller: Caller, rows: Sequence[AnyRow]
) -> list[ContactRequestResponse]:
    first_names = list_parent_first_names(session, {row.profile_id for row in rows})

    def get_visible_first_names(row: AnyRow) -> list[str]:
        """A recruiter learns nothing about parents until the family accepts."""
        is_hidden = caller.role == Role.RECRUITER and row.status != RequestStatus.ACCEPTED
        return [] if is_hidden else first_names[row.profile_id]

    return [build_response(row, get_visible_first_names(row)) for row in rows]


def load_request(session: Session, caller: Caller, request_id: UUID) -> ContactRequestResponse:
    rows = session.execute(select_request_rows(caller).where(ContactRequest.id == request_id)).all()
    if not rows:
        raise NotFoundError(f"Request {request_id} was not found")
    return build_responses(session, caller, rows)[0]


def fetch_request_page(
    session: Session,
    caller: Caller,
    condition: policy.Condition,
    time_column: SortKey,
    cursor: str | None,
) -> Page[ContactRequestResponse]:
    statement = select_request_rows(caller).where(condition)
    rows, next_cursor = fetch_page(session, statement, [time_column, ContactRequest.id], cursor)
    return Page(items=build_responses(session, caller, rows), next_cursor=next_cursor)


def list_requests(
    session: Session, caller: Caller, status: RequestStatus | None, cursor: str | None
) -> Page[ContactRequestResponse]:
    condition = true() if status is None else conditions.build_status_column() == status
    return fetch_request_page(session, caller, condition, ContactRequest.created_at, cursor)


def list_threads(
    session: Session, caller: Caller, cursor: str | None
) -> Page[ContactRequestResponse]:
    return fetch_request_page(
        session, caller, conditions.IS_ACCEPTED, ContactRequest.last_activity_at, cursor
    )


def build_awaiting_answer_condition(caller: Caller) -> policy.Condition:
    if caller.role == Role.RECRUITER:
        return false()
    is_pending = conditions.build_status_column() == RequestStatus.PENDING
    return is_pending & conditions.build_verified_recruiter_condition()


def summarize_inbox(session: Session, caller: Caller) -> InboxSummary:
    is_awaiting_answer = build_awaiting_answer_condition(caller)
    entries = session.execute(
        select_readable_requests(caller)
        .add_columns(
            ContactRequest.id,
            UNREAD_COUNT.label("unread_count"),
            case((is_awaiting_answer, 1), else_=0).label("pending_count"),
        )
        .where((UNREAD_COUNT > 0) | is_awaiting_answer)
        .order_by(ContactRequest.last_activity_at.desc())
    ).all()
    return InboxSummary(
        unread_message_count=sum(entry.unread_count for entry in entries),
        pending_request_count=sum(entry.pending_count for entry in entries),
        latest=load_request(session, caller, entries[0].id) if entries else None,
    )
