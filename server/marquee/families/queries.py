from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import load_profile
from marquee.core.clock import get_now
from marquee.core.names import extract_first_name
from marquee.families import rules
from marquee.families.schemas import (
    Family,
    LinkedParent,
    ReceivedFamilyInvitation,
    SentFamilyInvitation,
)
from marquee.models.families import FamilyInvitation, ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User, UserStatus

MAX_RECEIVED_INVITATION_COUNT = 50


def list_parent_links(session: Session, profile_id: UUID) -> list[ParentLink]:
    statement = select(ParentLink).where(ParentLink.profile_id == profile_id)
    return list(session.scalars(statement.order_by(ParentLink.created_at, ParentLink.id)))


def list_linked_parents(
    session: Session, caller: Caller, profile: StudentProfile
) -> list[LinkedParent]:
    rows = session.execute(
        select(ParentLink, User.display_name)
        .join(User)
        .where(ParentLink.profile_id == profile.id)
        .order_by(ParentLink.created_at, ParentLink.id)
    ).all()
    return [
        LinkedParent(
            link_id=link.id,
            display_name=display_name,
            can_edit=link.can_edit,
            linked_at=link.created_at,
            is_caller=link.parent_user_id == caller.id,
            can_remove=rules.find_removal_error(caller, profile, link, len(rows)) is None,
        )
        for link, display_name in rows
    ]


def build_open_invitation_condition() -> policy.Condition:
    """For FamilyInvitation joined to its StudentProfile.

    A parent's invitation lapses with their guardianship: an adult chooses who is linked.
    """
    is_from_student = FamilyInvitation.inviter_user_id == StudentProfile.user_id
    has_authority = is_from_student | policy.build_guardianship_condition()
    return (FamilyInvitation.expires_at > get_now()) & has_authority


def list_sent_invitations(session: Session, profile_id: UUID) -> list[SentFamilyInvitation]:
    invitations = session.scalars(
        select(FamilyInvitation)
        .join(StudentProfile)
        .where(FamilyInvitation.profile_id == profile_id, build_open_invitation_condition())
        .order_by(FamilyInvitation.created_at, FamilyInvitation.id)
    )
    return [SentFamilyInvitation.model_validate(invitation) for invitation in invitations]


def build_family(session: Session, caller: Caller, profile_id: UUID) -> Family:
    profile = load_profile(session, profile_id, policy.build_linked_condition(caller))
    can_invite = rules.find_invitation_error(session, caller, profile) is None
    return Family(
        parents=list_linked_parents(session, caller, profile),
        invitations=list_sent_invitations(session, profile_id) if can_invite else [],
        can_invite_parent=can_invite,
        can_invite_student=can_invite and rules.is_claimable(profile),
        purge_at=profile.purge_at if rules.depends_on_parent(profile) else None,
    )


def list_open_invitations(
    session: Session, *conditions: ColumnElement[bool]
) -> list[tuple[FamilyInvitation, StudentProfile, User]]:
    """Open invitations whose profile and inviter are active, each with those two rows."""
    statement = (
        select(FamilyInvitation, StudentProfile, User)
        .join(StudentProfile, StudentProfile.id == FamilyInvitation.profile_id)
        .join(User, User.id == FamilyInvitation.inviter_user_id)
        .where(
            build_open_invitation_condition(),
            policy.IS_ACTIVE,
            User.status == UserStatus.ACTIVE,
            *conditions,
        )
        .order_by(FamilyInvitation.created_at.desc(), FamilyInvitation.id)
        .limit(MAX_RECEIVED_INVITATION_COUNT)
    )
    rows = session.execute(statement)
    return [(invitation, profile, inviter) for invitation, profile, inviter in rows]


def build_received_invitation(
    invitation: FamilyInvitation, profile: StudentProfile, inviter: User
) -> ReceivedFamilyInvitation:
    return ReceivedFamilyInvitation(
        id=invitation.id,
        kind=invitation.kind,
        student_first_name=extract_first_name(profile.display_name),
        inviting_parent_name=inviter.display_name if inviter.role == Role.PARENT else None,
        is_under_13=is_under_13(profile.birth_date),
        can_edit=invitation.can_edit,
        expires_at=invitation.expires_at,
    )


def list_received_invitations(session: Session, caller: Caller) -> list[ReceivedFamilyInvitation]:
    rows = list_open_invitations(session, FamilyInvitation.email == caller.email)
    return [build_received_invitation(*row) for row in rows]
