"""Loads one profile under the access policy. A hidden profile is a 404."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import CompoundSelect, select, union
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.errors import ParentRequiredError, ReadOnlyAccessError
from marquee.core.errors import NotFoundError
from marquee.models.families import ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User, UserStatus


def load_profile(
    session: Session, profile_id: UUID, condition: policy.Condition, *, lock: bool = False
) -> StudentProfile:
    statement = select(StudentProfile).where(StudentProfile.id == profile_id, condition)
    if lock:
        statement = statement.with_for_update(key_share=True, of=StudentProfile)
    profile = session.scalar(statement.execution_options(populate_existing=lock))
    if profile is None:
        raise NotFoundError(f"Profile {profile_id} was not found")
    return profile


def lock_profile(session: Session, profile_id: UUID) -> StudentProfile:
    """Returns the current row without an access check. The lock serializes its writers."""
    session.flush()
    return session.get_one(
        StudentProfile, profile_id, with_for_update={"key_share": True}, populate_existing=True
    )


def matches_condition(session: Session, profile_id: UUID, condition: policy.Condition) -> bool:
    statement = select(StudentProfile.id).where(StudentProfile.id == profile_id, condition)
    return session.scalar(statement) is not None


def load_viewable_profile(session: Session, caller: Caller, profile_id: UUID) -> StudentProfile:
    return load_profile(session, profile_id, policy.build_view_condition(caller))


def load_family_profile(session: Session, caller: Caller, profile_id: UUID) -> StudentProfile:
    return load_profile(session, profile_id, policy.build_family_condition(caller))


def load_editable_profile(session: Session, caller: Caller, profile_id: UUID) -> StudentProfile:
    """Locks the row, which serializes quota and version checks on this profile."""
    profile = load_profile(session, profile_id, policy.build_family_condition(caller), lock=True)
    if not matches_condition(session, profile_id, policy.build_edit_condition(caller)):
        raise ReadOnlyAccessError(f"The link to profile {profile_id} is view-only")
    return profile


def load_decidable_profile(session: Session, caller: Caller, profile_id: UUID) -> StudentProfile:
    """Locks the row. For visibility, rosters, requests and messages."""
    profile = load_editable_profile(session, caller, profile_id)
    if not matches_condition(session, profile_id, policy.build_decide_condition(caller)):
        raise ParentRequiredError(f"Profile {profile_id} is under 13, so a parent must do this")
    return profile


def resolve_profile_id(session: Session, caller: Caller, profile_id: UUID | None) -> UUID:
    """An omitted profileId means the calling student's own profile."""
    if profile_id is None and caller.role == Role.STUDENT:
        profile_id = session.scalar(
            select(StudentProfile.id).where(StudentProfile.user_id == caller.id)
        )
    if profile_id is None:
        raise NotFoundError("profileId is required: the caller has no profile of their own")
    return profile_id


def list_family_users(session: Session, profile_id: UUID) -> list[User]:
    """The student's account, if any, and the linked parents."""
    user_ids: CompoundSelect[UUID | None] = union(
        select(StudentProfile.user_id).where(StudentProfile.id == profile_id),
        select(ParentLink.parent_user_id).where(ParentLink.profile_id == profile_id),
    )
    statement = select(User).where(User.id.in_(user_ids), User.status == UserStatus.ACTIVE)
    return list(session.scalars(statement.order_by(User.created_at, User.id)))


def get_family_time_zone(session: Session, profile_id: UUID) -> ZoneInfo:
    users = list_family_users(session, profile_id)
    return ZoneInfo(users[0].time_zone if users else "UTC")
