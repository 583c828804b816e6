from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from marquee.core.schemas import ApiModel, ClientId, RequestModel
from marquee.models.moderation import ReportResolution, ReportStatus, ReportTargetType
from marquee.models.organizations import MembershipStatus, OrganizationType
from marquee.models.users import Role
from marquee.profiles.media_items import MediaResponse

Reason = Annotated[str, StringConstraints(min_length=1, max_length=1000)]


class NewReport(RequestModel):
    id: ClientId
    target_type: ReportTargetType
    target_id: UUID
    reason: Reason


class QueueCounts(ApiModel):
    pending_membership_count: int
    open_report_count: int


class MembershipReview(ApiModel):
    id: UUID
    status: MembershipStatus
    role: Role
    display_name: str
    email: str
    title: str
    staff_url: str
    email_domain_matches: bool
    organization_name: str
    organization_type: OrganizationType
    # True when a leader was invited into a program that is already verified.
    organization_verified: bool
    rejection_reason: str | None
    submitted_at: datetime


class Rejection(RequestModel):
    reason: Reason


class ReportSummary(ApiModel):
    id: UUID
    target_type: ReportTargetType
    subject_name: str
    reason: str
    status: ReportStatus
    resolution: ReportResolution | None
    created_at: datetime


class ReportedParentLink(ApiModel):
    id: UUID
    parent_name: str
    can_edit: bool
    guardian_statement: str
    created_at: datetime


class ReportedProfile(ApiModel):
    display_name: str
    birth_date: date
    parent_links: list[ReportedParentLink]
    media: list[MediaResponse]


class ReportDetail(ReportSummary):
    evidence: str
    reporter_name: str | None
    reporter_role: Role | None
    allowed_resolutions: list[ReportResolution]
    # Present while a report about a profile or one of its parent links is open.
    profile: ReportedProfile | None


class ReportDecision(RequestModel):
    resolution: ReportResolution


class BirthDateCorrection(RequestModel):
    birth_date: date


class Suspension(ApiModel):
    # A user's id, or the id of a profile that has no account.
    id: UUID
    display_name: str
    role: Role
    suspended_at: datetime
