from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints

from marquee.auth.schemas import StaffDetails
from marquee.core.schemas import ApiModel, ClientId, PersonName, RequestModel
from marquee.models.organizations import MembershipStatus, OrganizationType
from marquee.models.profiles import Track, Visibility
from marquee.models.users import ExportStatus, Role, UserStatus

TIME_ZONES = available_timezones()


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError(f"{time_zone!r} is not an IANA time zone")
    return time_zone


class SetupStep(StrEnum):
    """What the account must do before it reaches its tabs."""

    ROLE = auto()
    PARENT_INVITE = auto()
    ADD_STUDENT = auto()


class NotificationSettings(RequestModel):
    reminders_enabled: bool
    message_emails_enabled: bool
    request_emails_enabled: bool


class MembershipSummary(ApiModel):
    status: MembershipStatus
    title: str
    staff_url: str
    rejection_reason: str | None
    organization_name: str
    organization_type: OrganizationType


class ManagedStudent(ApiModel):
    """A profile that the caller owns or is linked to, with what the caller may do for it."""

    profile_id: UUID
    display_name: str
    track: Track
    discipline: str
    grad_year: int | None
    visibility: Visibility
    is_under_13: bool
    is_minor: bool
    has_account: bool
    has_parent: bool
    can_edit: bool
    can_decide: bool
    can_export_or_delete: bool
    # True when deleting the caller's account leaves nobody to manage this profile.
    is_deleted_with_account: bool


class Me(ApiModel):
    id: UUID
    email: str
    display_name: str
    role: Role | None
    status: UserStatus
    time_zone: str
    setup_step: SetupStep | None
    membership: MembershipSummary | None
    students: list[ManagedStudent]
    notification_settings: NotificationSettings


class SignInResult(ApiModel):
    token: str
    user: Me


class AccountUpdate(RequestModel):
    display_name: PersonName | None = None
    time_zone: Annotated[str, AfterValidator(validate_time_zone)] | None = None
    notification_settings: NotificationSettings | None = None


class ParentOnboarding(RequestModel):
    display_name: PersonName


class MembershipApplication(StaffDetails):
    organization_name: Annotated[str, StringConstraints(min_length=1, max_length=120)]
    organization_type: OrganizationType


class StaffOnboarding(MembershipApplication):
    role: Literal[Role.RECRUITER, Role.LEADER]
    display_name: PersonName


class NewExport(RequestModel):
    id: ClientId
    profile_id: UUID | None = None


class ExportSummary(ApiModel):
    id: UUID
    profile_id: UUID | None
    status: ExportStatus
    size_bytes: int | None
    created_at: datetime
    expires_at: datetime
    download_url: str | None
