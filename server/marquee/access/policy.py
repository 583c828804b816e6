"""The access policy: SQL conditions on StudentProfile. Every profile read goes through one."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, false

from marquee.access.age import ADULT_AGE, CONSENT_AGE, get_latest_birth_date
from marquee.access.caller import Caller
from marquee.core.clock import get_now
from marquee.models.families import ParentLink
from marquee.models.messaging import Block
from marquee.models.outreach import ShareLink
from marquee.models.profiles import ProfileStatus, StudentProfile, Visibility
from marquee.models.programs import RosterEntry
from marquee.models.users import Role, User, UserStatus

Condition = ColumnElement[bool]

IS_ACTIVE: Condition = StudentProfile.status == ProfileStatus.ACTIVE
IS_LISTED: Condition = IS_ACTIVE & (StudentProfile.visibility == Visibility.RECRUITERS)


def build_profile_row_condition(table: type[Any], *conditions: Condition) -> Condition:
    """The profile has a row in `table` that meets `conditions`."""
    subquery = exists().where(table.profile_id == StudentProfile.id, *conditions)
    return subquery.correlate_except(table)


def build_active_parent_condition(*link_conditions: Condition) -> Condition:
    """A parent who is not suspended has a link that meets `link_conditions`."""
    is_active = exists().where(
        User.id == ParentLink.parent_user_id, User.status == UserStatus.ACTIVE
    )
    return build_profile_row_condition(
        ParentLink, is_active.correlate_except(User), *link_conditions
    )


HAS_PARENT = build_profile_row_condition(ParentLink)
# A parent linked after a share link's creation was never told about it.
IS_INFORMED_LINK: Condition = ParentLink.created_at <= ShareLink.created_at


def build_age_condition(minimum_age: int) -> Condition:
    return StudentProfile.birth_date <= get_latest_birth_date(minimum_age)


def build_supervised_condition() -> Condition:
    """The student is 13 or older, or has a parent."""
    return build_age_condition(CONSENT_AGE) | HAS_PARENT


def build_discoverable_condition() -> Condition:
    return IS_LISTED & build_supervised_condition()


def build_linked_condition(caller: Caller) -> Condition:
    """The caller's own or linked profiles, including one that still waits for a parent."""
    match caller.role:
        case Role.STUDENT:
            return IS_ACTIVE & (StudentProfile.user_id == caller.id)
        case Role.PARENT:
            is_callers_link = ParentLink.parent_user_id == caller.id
            return IS_ACTIVE & build_profile_row_condition(ParentLink, is_callers_link)
        case _:
            return false()


def build_family_condition(caller: Caller) -> Condition:
    """Profiles whose private data the caller reads."""
    if caller.role == Role.STUDENT:
        return build_linked_condition(caller) & build_supervised_condition()
    return build_linked_condition(caller)


def build_edit_condition(caller: Caller) -> Condition:
    if caller.role == Role.PARENT:
        is_editing_link = (ParentLink.parent_user_id == caller.id) & ParentLink.can_edit
        return IS_ACTIVE & build_profile_row_condition(ParentLink, is_editing_link)
    return build_family_condition(caller)


def build_decide_condition(caller: Caller) -> Condition:
    """Profiles for which the caller sets visibility, joins rosters and talks to recruiters."""
    if caller.role == Role.STUDENT:
        return build_linked_condition(caller) & build_age_condition(CONSENT_AGE)
    return build_edit_condition(caller)


def build_guardianship_condition() -> Condition:
    """Parents act for a minor, and for an adult who has not claimed the profile."""
    return ~build_age_condition(ADULT_AGE) | StudentProfile.user_id.is_(None)


def build_thread_condition(caller: Caller) -> Condition:
    """Profiles whose requests and threads the caller reads on the family's side."""
    if caller.role == Role.PARENT:
        return build_family_condition(caller) & build_guardianship_condition()
    return build_family_condition(caller)


def build_data_rights_condition(caller: Caller) -> Condition:
    """Profiles that the caller may export or delete."""
    if caller.role == Role.PARENT:
        return build_edit_condition(caller) & build_guardianship_condition()
    return build_linked_condition(caller)


def build_sole_manager_condition(user_id: UUID) -> Condition:
    """Among the user's own or linked profiles, those that are deleted with the account."""
    has_other_parent = build_profile_row_condition(ParentLink, ParentLink.parent_user_id != user_id)
    is_own = StudentProfile.user_id.is_not_distinct_from(user_id)
    return is_own | (StudentProfile.user_id.is_(None) & ~has_other_parent)


def build_roster_condition(organization_id: UUID) -> Condition:
    """Profiles that joined the roster. A leader sees only the name of a private one."""
    is_on_roster = RosterEntry.organization_id == organization_id
    return IS_ACTIVE & build_profile_row_condition(RosterEntry, is_on_roster)


def build_shared_with_program_condition() -> Condition:
    return (StudentProfile.visibility != Visibility.PRIVATE) & build_supervised_condition()


def build_recruiter_condition(recruiter_id: UUID | ColumnElement[UUID]) -> Condition:
    """Profiles that a verified recruiter sees."""
    is_blocked = build_profile_row_condition(Block, Block.recruiter_id == recruiter_id)
    return build_discoverable_condition() & ~is_blocked


def build_share_link_condition() -> Condition:
    """Joined with ShareLink: the link's holder sees the profile."""
    return (
        IS_LISTED
        & (ShareLink.visibility_version == StudentProfile.visibility_version)
        & (ShareLink.expires_at > get_now())
        & build_age_condition(CONSENT_AGE)
        & (build_age_condition(ADULT_AGE) | build_active_parent_condition(IS_INFORMED_LINK))
    )


def build_view_condition(caller: Caller) -> Condition:
    """Profiles whose content the caller sees. Admins see content only through a report."""
    if caller.organization_id is None:
        return build_family_condition(caller)
    if caller.role == Role.LEADER:
        roster_condition = build_roster_condition(caller.organization_id)
        return roster_condition & build_shared_with_program_condition()
    return build_recruiter_condition(caller.id)
