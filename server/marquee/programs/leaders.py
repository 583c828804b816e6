"""Additional leaders of a program. An invitation never replaces verification by an admin."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.access.roles import require_role
from marquee.auth.schemas import StaffDetails
from marquee.auth.users import add_pending_membership, lock_account
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError, RateLimitError
from marquee.models.organizations import Membership, MembershipStatus, Organization
from marquee.models.programs import LeaderInvitation, RosterEntry, RosterInvitation
from marquee.models.users import Role, User, UserStatus
from marquee.notifications.outbox import queue_email
from marquee.programs.emails import build_leader_email
from marquee.programs.errors import AlreadyLeadsProgramError
from marquee.programs.invitation_schemas import (
    ProgramLeader,
    ProgramLeaders,
    ReceivedLeaderInvitation,
    SentLeaderInvitation,
)

LEADER_INVITATION_LIFETIME = timedelta(days=14)
LEADER_INVITATION_LIMIT = RateLimit("leader_invitations", 20, timedelta(days=1), RateLimitError)


def build_unexpired_condition() -> ColumnElement[bool]:
    return LeaderInvitation.sent_at > get_now() - LEADER_INVITATION_LIFETIME


def list_leaders(session: Session, organization_id: UUID) -> ProgramLeaders:
    leaders = session.execute(
        select(
            Membership.user_id,
            User.display_name,
            Membership.title,
            (Membership.status == MembershipStatus.ACTIVE).label("is_verified"),
        )
        .join_from(Membership, User)
        .where(
            Membership.organization_id == organization_id,
            Membership.status != MembershipStatus.REJECTED,
            User.status.in_([UserStatus.ACTIVE, UserStatus.PENDING]),
        )
        .order_by(Membership.submitted_at, User.display_name)
    )
    invitations = session.scalars(
        select(LeaderInvitation)
        .where(LeaderInvitation.organization_id == organization_id, build_unexpired_condition())
        .order_by(LeaderInvitation.email)
    )
    return ProgramLeaders(
        leaders=[ProgramLeader.model_validate(leader) for leader in leaders],
        invitations=[SentLeaderInvitation.model_validate(item) for item in invitations],
    )


def invite_leader(session: Session, caller: Caller, organization_id: UUID, email: str) -> None:
    """Inviting the same email again renews the invitation."""
    consume_rate_limit(session, LEADER_INVITATION_LIMIT, organization_id)
    session.execute(
        insert(LeaderInvitation)
        .values(organization_id=organization_id, email=email)
        .on_conflict_do_update(
            index_elements=["organization_id", "email"], set_={"sent_at": get_now()}
        )
    )
    organization = session.get_one(Organization, organization_id)
    queue_email(session, email, build_leader_email(organization.name, caller.display_name))


def delete_invitation(
    session: Session, invitation_id: UUID, condition: ColumnElement[bool]
) -> UUID:
    """Returns the id of the inviting organization."""
    organization_id = session.scalar(
        delete(LeaderInvitation)
        .where(LeaderInvitation.id == invitation_id, build_unexpired_condition(), condition)
        .returning(LeaderInvitation.organization_id)
    )
    if organization_id is None:
        raise NotFoundError(f"Leader invitation {invitation_id} was not found")
    return organization_id


def withdraw_invitation(session: Session, organization_id: UUID, invitation_id: UUID) -> None:
    delete_invitation(session, invitation_id, LeaderInvitation.organization_id == organization_id)


def list_received_invitations(session: Session, caller: Caller) -> list[ReceivedLeaderInvitation]:
    require_role(caller, Role.LEADER)
    rows = session.execute(
        select(LeaderInvitation.id, Organization.name.label("organization_name"))
        .join_from(LeaderInvitation, Organization)
        .where(
            LeaderInvitation.email == caller.email,
            LeaderInvitation.organization_id != caller.organization_id,
            build_unexpired_condition(),
        )
        .order_by(LeaderInvitation.sent_at)
    )
    return [ReceivedLeaderInvitation.model_validate(row) for row in rows]


def accept_invitation(session: Session, caller: Caller, invitation_id: UUID) -> None:
    """Moves the caller's membership to the inviting program, where it waits for verification."""
    require_role(caller, Role.LEADER)
    user = lock_account(session, caller.id)
    organization_id = delete_invitation(
        session, invitation_id, LeaderInvitation.email == caller.email
    )
    if caller.organization_id is not None and has_students(session, caller.organization_id):
        raise AlreadyLeadsProgramError("The caller leads a program that has students")
    membership = session.scalars(select(Membership).where(Membership.user_id == caller.id)).one()
    details = StaffDetails.model_validate(membership)
    session.delete(membership)
    session.flush()
    add_pending_membership(session, user, organization_id, details)


def has_students(session: Session, organization_id: UUID) -> bool:
    has_entries = exists().where(RosterEntry.organization_id == organization_id)
    has_invitations = exists().where(RosterInvitation.organization_id == organization_id)
    return session.execute(select(has_entries | has_invitations)).scalar_one()
