"""Who may change a family, by the student's age and the caller's link."""

from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_minor, is_under_13
from marquee.access.caller import Caller
from marquee.access.errors import ParentRequiredError, ReadOnlyAccessError
from marquee.access.profiles import matches_condition
from marquee.core.errors import AppError, ForbiddenError
from marquee.families.errors import AdultStudentRequiredError, OnlyManagerError
from marquee.models.families import ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role


def depends_on_parent(profile: StudentProfile) -> bool:
    """Whether the student is unable to manage the profile alone."""
    return profile.user_id is None or is_under_13(profile.birth_date)


def is_claimable(profile: StudentProfile) -> bool:
    return profile.user_id is None and not is_under_13(profile.birth_date)


def find_invitation_error(
    session: Session, caller: Caller, profile: StudentProfile
) -> AppError | None:
    """Returns why the caller, a member of the family, may not manage its invitations."""

    def matches(condition: policy.Condition) -> bool:
        return matches_condition(session, profile.id, condition)

    if caller.role == Role.STUDENT:
        # Otherwise a child could hand another adult the decisions that belong to their parent.
        if is_under_13(profile.birth_date) and matches(policy.HAS_PARENT):
            return ParentRequiredError(f"Profile {profile.id} is under 13, so its parent invites")
        return None
    if not matches(policy.build_edit_condition(caller)):
        return ReadOnlyAccessError(f"The link to profile {profile.id} is view-only")
    if not matches(policy.build_guardianship_condition()):
        return ForbiddenError(f"Profile {profile.id} belongs to an adult, who invites parents")
    return None


def find_removal_error(
    caller: Caller, profile: StudentProfile, link: ParentLink, link_count: int
) -> AppError | None:
    """Returns why the caller, a member of the family, may not remove `link`."""
    if link.parent_user_id == caller.id:
        if profile.user_id is None and link_count == 1:
            return OnlyManagerError(f"Profile {profile.id} has no account and no other parent")
        return None
    if caller.id != profile.user_id or is_minor(profile.birth_date):
        return AdultStudentRequiredError(f"Only a student of 18 or more removes link {link.id}")
    return None
