"""Sends and withdraws invitations to join a family."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import list_family_users, load_profile
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError
from marquee.core.names import extract_first_name
from marquee.core.secrets import generate_invitation_code, hash_invitation_code
from marquee.families import rules
from marquee.families.emails import build_invitation_email
from marquee.families.errors import (
    AlreadyInFamilyError,
    FamilyInvitationLimitError,
    OwnEmailError,
    ProfileNotClaimableError,
)
from marquee.families.schemas import NewFamilyInvitation, NewParentInvitation
from marquee.models.families import FamilyInvitation, InvitationKind
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role
from marquee.notifications.outbox import queue_email

INVITATION_LIFETIME = timedelta(days=14)
INVITATION_LIMIT = RateLimit(
    "family_invitations", 10, timedelta(days=1), FamilyInvitationLimitError
)


def load_invitable_profile(session: Session, caller: Caller, profile_id: UUID) -> StudentProfile:
    """Locks the row. Includes the profile of an under-13 student who still waits for a parent."""
    profile = load_profile(session, profile_id, policy.build_linked_condition(caller), lock=True)
    if error := rules.find_invitation_error(session, caller, profile):
        raise error
    return profile


def reject_family_email(session: Session, caller: Caller, profile_id: UUID, email: str) -> None:
    if email == caller.email:
        raise OwnEmailError("email is the caller's own address", field="email")
    if any(user.email == email for user in list_family_users(session, profile_id)):
        raise AlreadyInFamilyError("email belongs to a member of this family", field="email")


def delete_superseded_invitations(
    session: Session, profile_id: UUID, kind: InvitationKind, email: str
) -> None:
    """A profile has one open invitation per address, and one claim invitation in total."""
    is_superseded = FamilyInvitation.email == email
    if kind == InvitationKind.STUDENT_CLAIM:
        is_superseded |= FamilyInvitation.kind == kind
    session.execute(
        delete(FamilyInvitation).where(FamilyInvitation.profile_id == profile_id, is_superseded)
    )


def send_invitation(
    session: Session,
    caller: Caller,
    profile: StudentProfile,
    details: NewFamilyInvitation,
    *,
    kind: InvitationKind,
    can_edit: bool,
) -> FamilyInvitation:
    if existing := session.get(FamilyInvitation, details.id):
        if (existing.profile_id, existing.email) != (profile.id, details.email):
            raise ConflictError(f"Invitation id {details.id} is in use")
        return existing

    reject_family_email(session, caller, profile.id, details.email)
    consume_rate_limit(session, INVITATION_LIMIT, profile.id)
    delete_superseded_invitations(session, profile.id, kind, details.email)
    code = generate_invitation_code()
    invitation = FamilyInvitation(
        id=details.id,
        profile_id=profile.id,
        inviter_user_id=caller.id,
        kind=kind,
        email=details.email,
        can_edit=can_edit,
        code_hash=hash_invitation_code(code),
        expires_at=get_now() + INVITATION_LIFETIME,
    )
    session.add(invitation)
    student_name = extract_first_name(profile.display_name)
    inviter_name = student_name if caller.role == Role.STUDENT else caller.display_name
    queue_email(
        session, details.email, build_invitation_email(invitation, profile, inviter_name, code)
    )
    return invitation


def invite_parent(
    session: Session, caller: Caller, profile_id: UUID, details: NewParentInvitation
) -> FamilyInvitation:
    profile = load_invitable_profile(session, caller, profile_id)
    # The parent of a child under 13 makes every decision, so the child cannot limit the link.
    is_from_child = caller.role == Role.STUDENT and is_under_13(profile.birth_date)
    can_edit = details.can_edit or is_from_child
    return send_invitation(
        session, caller, profile, details, kind=InvitationKind.PARENT, can_edit=can_edit
    )


def require_claimable(profile: StudentProfile) -> None:
    if not rules.is_claimable(profile):
        raise ProfileNotClaimableError(f"Profile {profile.id} has an account or is under 13")


def invite_student(
    session: Session, caller: Caller, profile_id: UUID, details: NewFamilyInvitation
) -> FamilyInvitation:
    profile = load_invitable_profile(session, caller, profile_id)
    require_claimable(profile)
    return send_invitation(
        session, caller, profile, details, kind=InvitationKind.STUDENT_CLAIM, can_edit=True
    )


def withdraw_invitation(
    session: Session, caller: Caller, profile_id: UUID, invitation_id: UUID
) -> None:
    load_invitable_profile(session, caller, profile_id)
    session.execute(
        delete(FamilyInvitation).where(
            FamilyInvitation.id == invitation_id, FamilyInvitation.profile_id == profile_id
        )
    )
