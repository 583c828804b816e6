"""Who reads a request at this moment, and the live events that they receive."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.core.events import Event, EventKind, publish_events
from marquee.core.names import extract_first_name
from marquee.messaging.conditions import (
    build_verified_recruiter_condition,
    build_visible_profile_condition,
)
from marquee.models.families import ParentLink
from marquee.models.messaging import ContactRequest
from marquee.models.profiles import StudentProfile
from marquee.models.users import User, UserStatus


def list_participants(session: Session, request_ids: Collection[UUID]) -> set[tuple[UUID, UUID]]:
    """Returns (request id, user id) pairs."""
    requests = (
        select(ContactRequest.id)
        .select_from(ContactRequest)
        .join(StudentProfile)
        .where(ContactRequest.id.in_(request_ids), policy.IS_ACTIVE)
    )
    recruiters = requests.add_columns(ContactRequest.recruiter_id).where(
        build_visible_profile_condition(), build_verified_recruiter_condition()
    )
    students = requests.add_columns(StudentProfile.user_id).where(
        StudentProfile.user_id.is_not(None), policy.build_supervised_condition()
    )
    parents = (
        requests.add_columns(ParentLink.parent_user_id)
        .join(ParentLink, ParentLink.profile_id == StudentProfile.id)
        .where(policy.build_guardianship_condition())
    )
    rows = session.execute(union_all(recruiters, students, parents))
    return {(request_id, user_id) for request_id, user_id in rows}


def list_parent_first_names(
    session: Session, profile_ids: Collection[UUID]
) -> defaultdict[UUID, list[str]]:
    """The parents who read each profile's threads, keyed by profile id."""
    rows = session.execute(
        select(ParentLink.profile_id, User.display_name)
        .join(User, User.id == ParentLink.parent_user_id)
        .join(StudentProfile, StudentProfile.id == ParentLink.profile_id)
        .where(
            ParentLink.profile_id.in_(profile_ids),
            User.status == UserStatus.ACTIVE,
            policy.build_guardianship_condition(),
        )
        .order_by(ParentLink.created_at, ParentLink.id)
    )
    first_names = defaultdict[UUID, list[str]](list)
    for profile_id, display_name in rows:
        first_names[profile_id].append(extract_first_name(display_name))
    return first_names


def publish_to_participants(
    session: Session, request_ids: Collection[UUID], kind: EventKind
) -> set[UUID]:
    """Returns the ids of the users who receive an event."""
    events = [
        Event(user_id=user_id, kind=kind, resource_id=request_id)
        for request_id, user_id in list_participants(session, request_ids)
    ]
    publish_events(session, events)
    return {event.user_id for event in events}
