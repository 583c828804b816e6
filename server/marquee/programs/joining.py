"""The family's side of roster invitations."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, false, select, update
from sqlalchemy.orm import Session

from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import load_decidable_profile, load_family_profile
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.access.roles import require_role
from marquee.core.clock import get_now
from marquee.core.errors import RateLimitError
from marquee.core.secrets import hash_invitation_code
from marquee.models.organizations import Organization
from marquee.models.profiles import Visibility
from marquee.models.programs import Recipient, RosterEntry, RosterInvitation
from marquee.models.users import Role
from marquee.profiles.schemas import VisibilityUpdate
from marquee.profiles.visibility import CONSENT_TEXTS, announce_hidden_to_leaders, change_visibility
from marquee.programs import entries
from marquee.programs.errors import AlreadyOnRosterError, ProgramCodeInvalidError
from marquee.programs.invitation_schemas import JoinRequest, LinkedPrograms, ProgramInvitation
from marquee.programs.invitations import INVITATION_LIFETIME, IS_UNACCEPTED

CODE_ATTEMPT_LIMIT = RateLimit("program_codes", 30, timedelta(hours=1), RateLimitError)
MAX_LISTED_INVITATION_COUNT = 20


def build_open_condition() -> ColumnElement[bool]:
    return IS_UNACCEPTED & (RosterInvitation.sent_at > get_now() - INVITATION_LIFETIME)


def build_addressed_condition(caller: Caller) -> ColumnElement[bool]:
    is_for_student = RosterInvitation.recipient == Recipient.STUDENT
    return (is_for_student & (RosterInvitation.email == caller.email)) | (
        ~is_for_student & (RosterInvitation.parent_email == caller.email)
    )


def consume_code_attempt(session: Session, caller: Caller, code: str) -> ColumnElement[bool]:
    """Returns the condition that matches `code`.

    A code works from any account, because a roster often holds a school address.
    """
    consume_rate_limit(session, CODE_ATTEMPT_LIMIT, caller.id)
    return RosterInvitation.code_hash == hash_invitation_code(code)


def select_open_invitations() -> Select[*tuple[Any, ...]]:
    return (
        select(
            RosterInvitation.id,
            Organization.name.label("organization_name"),
            RosterInvitation.name.label("student_name"),
            RosterInvitation.team_name.label("team"),
        )
        .join_from(RosterInvitation, Organization)
        .where(build_open_condition())
    )


def list_received_invitations(session: Session, caller: Caller) -> list[ProgramInvitation]:
    require_role(caller, Role.STUDENT, Role.PARENT)
    rows = session.execute(
        select_open_invitations()
        .where(build_addressed_condition(caller), ~RosterInvitation.is_dismissed)
        .order_by(RosterInvitation.sent_at.desc(), RosterInvitation.name)
        .limit(MAX_LISTED_INVITATION_COUNT)
    )
    return [ProgramInvitation.model_validate(row) for row in rows]


def find_invitation(session: Session, caller: Caller, code: str) -> ProgramInvitation:
    require_role(caller, Role.STUDENT, Role.PARENT)
    has_code = consume_code_attempt(session, caller, code)
    row = session.execute(select_open_invitations().where(has_code)).one_or_none()
    if row is None:
        raise ProgramCodeInvalidError("code matches no open invitation", field="code")
    return ProgramInvitation.model_validate(row)


def dismiss_invitation(session: Session, caller: Caller, invitation_id: UUID) -> None:
    session.execute(
        update(RosterInvitation)
        .where(RosterInvitation.id == invitation_id, build_addressed_condition(caller))
        .values(is_dismissed=True)
    )


def accept_invitation(
    session: Session, caller: Caller, invitation_id: UUID, request: JoinRequest
) -> None:
    profile = load_decidable_profile(session, caller, request.profile_id)
    has_code = consume_code_attempt(session, caller, request.code) if request.code else false()
    may_accept = build_open_condition() & (has_code | build_addressed_condition(caller))
    is_retry = RosterInvitation.profile_id == profile.id
    invitation = session.scalar(
        select(RosterInvitation)
        .where(RosterInvitation.id == invitation_id, may_accept | is_retry)
        .with_for_update()
    )
    if invitation is None:
        raise ProgramCodeInvalidError(f"Invitation {invitation_id} is not open to the caller")
    if invitation.profile_id == profile.id:
        return
    if session.get(RosterEntry, (invitation.organization_id, profile.id)):
        raise AlreadyOnRosterError(f"Profile {profile.id} is already on this roster")

    if profile.visibility == Visibility.PRIVATE:
        change = VisibilityUpdate(visibility=Visibility.PROGRAM, consent_text=request.consent_text)
        change_visibility(session, caller, profile, change)
    session.add(
        RosterEntry(
            organization_id=invitation.organization_id,
            profile_id=profile.id,
            team_name=invitation.team_name,
        )
    )
    invitation.profile_id = profile.id
    invitation.code_hash = None
    invitation.birth_date = None


def get_linked_programs(session: Session, caller: Caller, profile_id: UUID) -> LinkedPrograms:
    profile = load_family_profile(session, caller, profile_id)
    is_private = profile.visibility == Visibility.PRIVATE
    needs_consent = is_private and is_under_13(profile.birth_date)
    return LinkedPrograms(
        items=entries.list_programs(session, profile_id),
        is_private=is_private,
        join_consent_text=CONSENT_TEXTS[Visibility.PROGRAM] if needs_consent else None,
    )


def leave_program(
    session: Session, caller: Caller, profile_id: UUID, organization_id: UUID
) -> None:
    load_decidable_profile(session, caller, profile_id)
    announce_hidden_to_leaders(session, profile_id)
    entries.remove_entry(session, organization_id, profile_id)
