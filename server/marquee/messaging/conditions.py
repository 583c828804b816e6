"""SQL conditions on ContactRequest joined to its StudentProfile."""

from datetime import timedelta

from sqlalchemy import (
    ColumnElement,
    Uuid,
    any_,
    case,
    exists,
    func,
    literal,
    select,
    type_coerce,
)
from sqlalchemy.orm import aliased

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.roles import require_role, require_verified
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_now
from marquee.models.messaging import ContactRequest, RequestStatus
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User, UserStatus

REQUEST_LIFETIME = timedelta(days=LIMITS.request_expiry_days)

IS_STORED_AS_PENDING = ContactRequest.status == RequestStatus.PENDING
IS_ACCEPTED = ContactRequest.status == RequestStatus.ACCEPTED
IS_OPEN = IS_ACCEPTED & ContactRequest.closed_at.is_(None)


def build_overdue_condition() -> policy.Condition:
    """Expired, though the expiry job has not stored that yet."""
    return IS_STORED_AS_PENDING & (ContactRequest.created_at <= get_now() - REQUEST_LIFETIME)


def build_status_column() -> ColumnElement[RequestStatus]:
    expired = literal(RequestStatus.EXPIRED, ContactRequest.status.type)
    return case((build_overdue_condition(), expired), else_=ContactRequest.status)


def build_verified_recruiter_condition() -> policy.Condition:
    recruiter, membership = aliased(User), aliased(Membership)
    return exists().where(
        recruiter.id == ContactRequest.recruiter_id,
        recruiter.status == UserStatus.ACTIVE,
        membership.user_id == recruiter.id,
        membership.status == MembershipStatus.ACTIVE,
    )


def build_visible_profile_condition() -> policy.Condition:
    """The request's recruiter sees the profile."""
    return policy.build_recruiter_condition(type_coerce(ContactRequest.recruiter_id, Uuid()))


def build_read_condition(caller: Caller) -> policy.Condition:
    """Requests that the caller reads. Raises for a role that has no inbox.

    A recruiter loses a request together with its profile, so a block is indistinguishable
    from a profile that became private.
    """
    if caller.role == Role.RECRUITER:
        require_verified(caller, Role.RECRUITER)
        return (ContactRequest.recruiter_id == caller.id) & policy.build_view_condition(caller)
    require_role(caller, Role.STUDENT, Role.PARENT)
    profile_ids = select(StudentProfile.id).where(policy.build_thread_condition(caller))
    # An array is computed first and drives an index scan. With IN, the planner can apply the
    # filter last, after it has joined every request.
    profile_id_array = func.array(profile_ids.correlate(None).scalar_subquery())
    return ContactRequest.profile_id == any_(profile_id_array)
