from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from marquee.core.schemas import ApiModel, Email, RequestModel
from marquee.models.programs import Recipient
from marquee.programs.import_schemas import ShortText

InvitationCode = Annotated[str, StringConstraints(min_length=1, max_length=40)]


class InviteStatus(StrEnum):
    SENT = auto()
    JOINED = auto()
    BOUNCED = auto()


class RosterInvitationQuery(RequestModel):
    status: InviteStatus | None = None
    search: ShortText | None = None
    cursor: str | None = None


class RosterInvitationResponse(ApiModel):
    """What the leader imported. It says nothing about the recipient's account."""

    id: UUID
    name: str
    email: str | None
    parent_email: str | None
    recipient: Recipient
    grad_year: int | None
    birth_date: date | None
    discipline: str
    team: str | None
    invite_status: InviteStatus
    profile_id: UUID | None
    sent_at: datetime


class ProgramInvitation(ApiModel):
    """A roster invitation as the family sees it."""

    id: UUID
    organization_name: str
    student_name: str
    team: str | None


class ProgramCode(RequestModel):
    code: InvitationCode


class JoinRequest(RequestModel):
    profile_id: UUID
    # Not needed for an invitation addressed to the caller's email.
    code: InvitationCode | None = None
    # The joinConsentText that a parent agreed to, where there is one.
    consent_text: Annotated[str, StringConstraints(max_length=1000)] | None = None


class LinkedProgram(ApiModel):
    organization_id: UUID
    name: str
    team: str | None
    joined_at: datetime


class LinkedPrograms(ApiModel):
    items: list[LinkedProgram]
    # While true, these programs see only the student's name. Joining another opens it to all.
    is_private: bool
    join_consent_text: str | None


class NewLeaderInvitation(RequestModel):
    email: Email


class ProgramLeader(ApiModel):
    user_id: UUID
    display_name: str
    title: str
    is_verified: bool


class SentLeaderInvitation(ApiModel):
    id: UUID
    email: str
    sent_at: datetime


class ProgramLeaders(ApiModel):
    leaders: list[ProgramLeader]
    invitations: list[SentLeaderInvitation]


class ReceivedLeaderInvitation(ApiModel):
    id: UUID
    organization_name: str
