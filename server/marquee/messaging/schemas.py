from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from marquee.core.schemas import ApiModel, ClientId, RequestModel
from marquee.models.messaging import RequestStatus
from marquee.models.users import Role


class NewContactRequest(RequestModel):
    id: ClientId
    profile_id: UUID
    message: str = Field(min_length=1, max_length=1000)


class NewMessage(RequestModel):
    id: ClientId
    body: str = Field(min_length=1, max_length=2000)


class ReadPosition(RequestModel):
    sequence: int = Field(ge=0)


class PauseReason(StrEnum):
    """Why a request cannot be accepted, or its thread written to, at the moment."""

    PROFILE_HIDDEN = auto()
    RECRUITER_UNAVAILABLE = auto()


class ThreadRecruiter(ApiModel):
    id: UUID
    display_name: str
    title: str
    organization_name: str
    is_verified: bool


class ThreadStudent(ApiModel):
    profile_id: UUID
    display_name: str
    discipline_label: str
    grad_year: int | None


class MessageResponse(ApiModel):
    id: UUID
    request_id: UUID
    sequence: int
    sender_id: UUID | None
    sender_role: Role
    sender_first_name: str | None
    body: str | None
    sent_at: datetime


class MessagePreview(ApiModel):
    sender_id: UUID | None
    body: str | None


class ContactRequestResponse(ApiModel):
    id: UUID
    status: RequestStatus
    message: str | None
    created_at: datetime
    expires_at: datetime
    closed_at: datetime | None
    last_activity_at: datetime
    recruiter: ThreadRecruiter | None
    student: ThreadStudent
    parent_first_names: list[str]
    last_message: MessagePreview | None
    unread_count: int
    pause_reason: PauseReason | None
    is_blocked: bool
    # False for a student under 13 and for a view-only parent.
    can_respond: bool


class InboxSummary(ApiModel):
    unread_message_count: int
    # Requests that wait for the caller's family, so always zero for a recruiter.
    pending_request_count: int
    # The most recent request that adds to either count.
    latest: ContactRequestResponse | None


class ContactState(StrEnum):
    AVAILABLE = auto()
    PENDING = auto()
    OPEN = auto()
    COOLDOWN = auto()


class ContactStatus(ApiModel):
    state: ContactState
    request_id: UUID | None
    cooldown_ends_at: datetime | None


class BlockedRecruiter(ApiModel):
    id: UUID
    display_name: str
    title: str
    organization_name: str
    blocked_at: datetime
