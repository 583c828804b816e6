"""The life cycle of a contact request: creation, answer and expiry."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_profile, load_viewable_profile
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.auth.users import lock_account
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_now
from marquee.core.contact_details import reject_contact_details
from marquee.core.errors import ConflictError
from marquee.core.events import EventKind
from marquee.messaging import conditions, errors
from marquee.messaging.notices import add_notices
from marquee.messaging.participants import publish_to_participants
from marquee.messaging.schemas import ContactState, ContactStatus, NewContactRequest
from marquee.messaging.service import lock_family_request, matches_request, require_not_paused
from marquee.models.messaging import ContactRequest, NoticeKind, RequestStatus

REQUEST_LIMIT = RateLimit(
    "contact_requests", LIMITS.daily_request_count, timedelta(hours=24), errors.RequestLimitError
)
# Applies after a decline and after a closed thread.
COOLDOWN = timedelta(days=90)
EXPIRY_BATCH_SIZE = 500

ERRORS_BY_STATE: dict[ContactState, type[ConflictError]] = {
    ContactState.PENDING: errors.RequestPendingError,
    ContactState.OPEN: errors.ThreadAlreadyOpenError,
    ContactState.COOLDOWN: errors.RequestCooldownError,
}


def build_pair_condition(recruiter_id: UUID, profile_id: UUID) -> policy.Condition:
    return (ContactRequest.recruiter_id == recruiter_id) & (ContactRequest.profile_id == profile_id)


def get_contact_status(session: Session, recruiter: Caller, profile_id: UUID) -> ContactStatus:
    load_viewable_profile(session, recruiter, profile_id)
    request = session.scalar(
        select(ContactRequest)
        .where(
            build_pair_condition(recruiter.id, profile_id),
            conditions.build_status_column() != RequestStatus.EXPIRED,
        )
        .order_by(ContactRequest.created_at.desc())
        .limit(1)
    )
    available = ContactStatus(state=ContactState.AVAILABLE, request_id=None, cooldown_ends_at=None)
    if request is None:
        return available
    is_declined = request.status == RequestStatus.DECLINED
    ended_at = request.answered_at if is_declined else request.closed_at
    if ended_at is None:
        is_pending = request.status == RequestStatus.PENDING
        state = ContactState.PENDING if is_pending else ContactState.OPEN
        return ContactStatus(state=state, request_id=request.id, cooldown_ends_at=None)
    if ended_at + COOLDOWN <= get_now():
        return available
    return ContactStatus(
        state=ContactState.COOLDOWN, request_id=request.id, cooldown_ends_at=ended_at + COOLDOWN
    )


def create_request(session: Session, recruiter: Caller, details: NewContactRequest) -> None:
    """A repeated details.id changes nothing, so a retry is safe."""
    profile_id = details.profile_id
    lock_account(session, recruiter.id)
    # Blocking takes the same lock, and get_contact_status checks access again under it.
    load_profile(session, profile_id, policy.build_view_condition(recruiter), lock=True)
    is_same_pair = build_pair_condition(recruiter.id, profile_id)
    expire_requests(session, is_same_pair)
    state = get_contact_status(session, recruiter, profile_id).state
    if matches_request(session, details.id, is_same_pair):
        return
    if state != ContactState.AVAILABLE:
        raise ERRORS_BY_STATE[state](f"Contact with profile {profile_id} is in state {state}")
    reject_contact_details(details.message, field="message")
    consume_rate_limit(session, REQUEST_LIMIT, recruiter.id)
    inserted_id = session.scalar(
        insert(ContactRequest)
        .values(
            id=details.id, recruiter_id=recruiter.id, profile_id=profile_id, message=details.message
        )
        .on_conflict_do_nothing()
        .returning(ContactRequest.id)
    )
    if inserted_id is None:
        raise ConflictError(f"id {details.id} belongs to another request")
    participant_ids = publish_to_participants(session, [details.id], EventKind.REQUEST)
    add_notices(session, details.id, participant_ids - {recruiter.id}, NoticeKind.REQUEST)


def store_answer(request: ContactRequest, answer: RequestStatus) -> None:
    if request.status in (RequestStatus.ACCEPTED, RequestStatus.DECLINED):
        raise errors.RequestAnsweredError(f"Request {request.id} is already {request.status}")
    now = get_now()
    is_overdue = request.created_at + conditions.REQUEST_LIFETIME <= now
    if request.status == RequestStatus.EXPIRED or is_overdue:
        raise errors.RequestExpiredError(f"Request {request.id} has expired")
    request.status = answer
    request.answered_at = request.last_activity_at = now


def accept_request(session: Session, caller: Caller, request_id: UUID) -> None:
    request = lock_family_request(session, caller, request_id)
    if request.status == RequestStatus.ACCEPTED:
        return
    store_answer(request, RequestStatus.ACCEPTED)
    require_not_paused(session, request_id)
    participant_ids = publish_to_participants(session, [request_id], EventKind.REQUEST)
    recruiter_ids = participant_ids & {request.recruiter_id}
    add_notices(session, request_id, recruiter_ids, NoticeKind.ACCEPTANCE)


def decline_request(session: Session, caller: Caller, request_id: UUID) -> None:
    request = lock_family_request(session, caller, request_id)
    if request.status == RequestStatus.DECLINED:
        return
    store_answer(request, RequestStatus.DECLINED)
    publish_to_participants(session, [request_id], EventKind.REQUEST)


def expire_requests(session: Session, condition: policy.Condition) -> int:
    """Stores the expiry of the overdue requests that match, and returns their count."""
    request_ids = session.scalars(
        update(ContactRequest)
        .where(condition, conditions.build_overdue_condition())
        .values(status=RequestStatus.EXPIRED)
        .returning(ContactRequest.id)
    ).all()
    if request_ids:
        publish_to_participants(session, request_ids, EventKind.REQUEST)
    return len(request_ids)


def expire_request_batch(session: Session) -> int:
    request_ids = session.scalars(
        select(ContactRequest.id)
        .where(conditions.build_overdue_condition())
        .limit(EXPIRY_BATCH_SIZE)
        .with_for_update(key_share=True, skip_locked=True)
    ).all()
    return expire_requests(session, ContactRequest.id.in_(request_ids))
