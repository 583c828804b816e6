"""The invitee's side of an invitation. Only the invited email address can act on one."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import list_family_users, load_profile, matches_condition
from marquee.auth.users import assign_role, lock_account
from marquee.core.errors import InvalidInputError
from marquee.core.secrets import hash_invitation_code
from marquee.families.emails import build_parent_linked_email
from marquee.families.errors import (
    AlreadyInFamilyError,
    FamilyInvitationEmailError,
    FamilyInvitationInvalidError,
    NewAccountRequiredError,
    ParentAccountRequiredError,
)
from marquee.families.invitations import require_claimable
from marquee.families.queries import build_received_invitation, list_open_invitations
from marquee.families.schemas import ParentAcceptance, ReceivedFamilyInvitation
from marquee.families.service import (
    ensure_editing_parent,
    publish_family_change,
    require_student_capacity,
)
from marquee.models.families import FamilyInvitation, InvitationKind, ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User
from marquee.notifications.outbox import queue_email


def load_invitation_by_code(
    session: Session, caller: Caller, code: str
) -> ReceivedFamilyInvitation:
    rows = list_open_invitations(session, FamilyInvitation.code_hash == hash_invitation_code(code))
    if not rows:
        raise FamilyInvitationInvalidError("code is unknown, used or expired", field="code")
    invitation, profile, inviter = rows[0]
    if invitation.email != caller.email:
        raise FamilyInvitationEmailError("code was sent to another email address", field="code")
    return build_received_invitation(invitation, profile, inviter)


def consume_invitation(
    session: Session, caller: Caller, invitation_id: UUID, kind: InvitationKind
) -> tuple[FamilyInvitation, StudentProfile]:
    """Deletes the invitation and locks its profile. A later error rolls the deletion back."""
    conditions = (
        FamilyInvitation.id == invitation_id,
        FamilyInvitation.email == caller.email,
        FamilyInvitation.kind == kind,
    )
    if rows := list_open_invitations(session, *conditions):
        invitation = rows[0][0]
        profile = load_profile(session, invitation.profile_id, policy.IS_ACTIVE, lock=True)
        # The invitation may have been withdrawn while this transaction waited for the lock.
        statement = delete(FamilyInvitation).where(*conditions).returning(FamilyInvitation.id)
        if session.scalar(statement):
            return invitation, profile
    raise FamilyInvitationInvalidError(f"Invitation {invitation_id} is unknown, used or expired")


def ensure_parent_role(session: Session, user: User, display_name: str | None) -> None:
    if user.role == Role.PARENT:
        return
    if user.role is not None:
        raise ParentAccountRequiredError(f"Requires role parent or no role, got {user.role}")
    if display_name is None:
        raise InvalidInputError("displayName is required for a new account", field="displayName")
    assign_role(session, user.id, Role.PARENT, display_name)


def announce_parent(session: Session, profile: StudentProfile, parent: User) -> None:
    """Emails the rest of the family, so that a wrong link is noticed. Never emails a child."""
    for user in list_family_users(session, profile.id):
        is_child = user.id == profile.user_id and is_under_13(profile.birth_date)
        if user.id != parent.id and not is_child:
            queue_email(
                session, user.email, build_parent_linked_email(profile, parent.display_name)
            )


def accept_parent_invitation(
    session: Session, caller: Caller, invitation_id: UUID, acceptance: ParentAcceptance
) -> UUID:
    """Returns the id of the linked profile."""
    parent = lock_account(session, caller.id)
    invitation, profile = consume_invitation(session, caller, invitation_id, InvitationKind.PARENT)
    ensure_parent_role(session, parent, acceptance.display_name)
    # A linked parent can change their email to an address that has an open invitation.
    if matches_condition(session, profile.id, policy.build_linked_condition(caller)):
        raise AlreadyInFamilyError(f"User {caller.id} is already linked to profile {profile.id}")
    require_student_capacity(session, parent.id)

    session.add(
        ParentLink(
            parent_user_id=parent.id,
            profile_id=profile.id,
            can_edit=invitation.can_edit,
            guardian_statement=acceptance.guardian_statement,
        )
    )
    profile.purge_at = None
    ensure_editing_parent(session, profile)
    announce_parent(session, profile, parent)
    publish_family_change(session, profile.id)
    return profile.id


def accept_claim_invitation(session: Session, caller: Caller, invitation_id: UUID) -> UUID:
    """Makes the caller the student of a profile that a parent created, and returns its id."""
    user = lock_account(session, caller.id)
    _, profile = consume_invitation(session, caller, invitation_id, InvitationKind.STUDENT_CLAIM)
    if user.role is not None:
        raise NewAccountRequiredError(f"Requires an account without a role, got {user.role}")
    require_claimable(profile)

    assign_role(session, user.id, Role.STUDENT, profile.display_name)
    profile.user_id = user.id
    publish_family_change(session, profile.id)
    return profile.id


def decline_invitation(session: Session, caller: Caller, invitation_id: UUID) -> None:
    session.execute(
        delete(FamilyInvitation).where(
            FamilyInvitation.id == invitation_id, FamilyInvitation.email == caller.email
        )
    )
