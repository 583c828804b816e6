"""Locks a request for a change, and closes threads."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.errors import ParentRequiredError, ReadOnlyAccessError
from marquee.access.roles import require_role
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.core.events import EventKind
from marquee.messaging import conditions
from marquee.messaging.errors import ThreadNotOpenError, ThreadPausedError
from marquee.messaging.participants import publish_to_participants
from marquee.messaging.schemas import PauseReason
from marquee.models.messaging import ContactRequest, RequestStatus
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role


def load_readable_request(
    session: Session, caller: Caller, request_id: UUID, *, lock: bool = False
) -> ContactRequest:
    statement = (
        select(ContactRequest)
        .join(StudentProfile)
        .where(ContactRequest.id == request_id, conditions.build_read_condition(caller))
    )
    if lock:
        statement = statement.with_for_update(key_share=True, of=ContactRequest)
    request = session.scalar(statement.execution_options(populate_existing=True))
    if request is None:
        raise NotFoundError(f"Request {request_id} was not found")
    return request


def matches_request(session: Session, request_id: UUID, condition: policy.Condition) -> bool:
    statement = (
        select(ContactRequest.id)
        .join(StudentProfile)
        .where(ContactRequest.id == request_id, condition)
    )
    return session.scalar(statement) is not None


def lock_request(session: Session, caller: Caller, request_id: UUID) -> ContactRequest:
    """Loads a request in which the caller may act. The row lock serializes all its changes."""
    request = load_readable_request(session, caller, request_id, lock=True)
    if caller.role == Role.RECRUITER:
        return request
    if matches_request(session, request_id, policy.build_decide_condition(caller)):
        return request
    if caller.role == Role.PARENT:
        raise ReadOnlyAccessError(f"The link to profile {request.profile_id} is view-only")
    raise ParentRequiredError(f"Profile {request.profile_id} is under 13, so a parent must do this")


def lock_family_request(session: Session, caller: Caller, request_id: UUID) -> ContactRequest:
    request = lock_request(session, caller, request_id)
    require_role(caller, Role.STUDENT, Role.PARENT)
    return request


def require_not_paused(session: Session, request_id: UUID) -> None:
    is_active = (
        conditions.build_visible_profile_condition()
        & conditions.build_verified_recruiter_condition()
    )
    if not matches_request(session, request_id, is_active):
        raise ThreadPausedError(f"Request {request_id} is paused: {' or '.join(PauseReason)}")


def close_requests(
    session: Session, condition: policy.Condition, *, pending_status: RequestStatus
) -> None:
    """Gives the matching pending requests `pending_status`, and closes the open threads."""
    now = get_now()
    # Pending requests go first, so one that is accepted concurrently is closed as a thread.
    answered_ids = session.scalars(
        update(ContactRequest)
        .where(condition, conditions.IS_STORED_AS_PENDING, ~conditions.build_overdue_condition())
        .values(status=pending_status, answered_at=now)
        .returning(ContactRequest.id)
    ).all()
    closed_ids = session.scalars(
        update(ContactRequest)
        .where(condition, conditions.IS_OPEN)
        .values(closed_at=now)
        .returning(ContactRequest.id)
    ).all()
    publish_to_participants(session, [*answered_ids, *closed_ids], EventKind.REQUEST)


def close_threads(session: Session, profile_id: UUID) -> None:
    """Closes all of a profile's threads and expires its pending requests."""
    is_profiles_request = ContactRequest.profile_id == profile_id
    close_requests(session, is_profiles_request, pending_status=RequestStatus.EXPIRED)


def end_thread(session: Session, caller: Caller, request_id: UUID) -> None:
    request = lock_family_request(session, caller, request_id)
    if request.status != RequestStatus.ACCEPTED:
        raise ThreadNotOpenError(f"Request {request_id} is {request.status}, expected accepted")
    if request.closed_at is None:
        request.closed_at = get_now()
        publish_to_participants(session, [request_id], EventKind.REQUEST)
