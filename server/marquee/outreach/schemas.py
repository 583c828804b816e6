from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from marquee.core.schemas import ApiModel, ClientId, Email, PersonName, RequestModel
from marquee.models.outreach import ApplicationStatus, RecommendationStatus
from marquee.tracker.schemas import DueDate, TaskTitle

MAX_APPLICATION_COUNT = 100
MAX_RECOMMENDATION_COUNT = 50

ShortText = Annotated[str, StringConstraints(max_length=80)]


class ShareBlocker(StrEnum):
    """Why a profile cannot have share links at present."""

    UNDER_13 = auto()
    NEEDS_PARENT = auto()
    NEEDS_VISIBILITY = auto()


class ApplicationDetails(RequestModel):
    school_name: Annotated[str, StringConstraints(min_length=1, max_length=80)]
    status: ApplicationStatus
    contact_name: ShortText
    contact_email: Email | None
    notes: Annotated[str, StringConstraints(max_length=2000)]


class NewDeadline(RequestModel):
    id: ClientId
    title: TaskTitle
    due_date: DueDate


class RecommendationDetails(RequestModel):
    recommender_name: PersonName
    recommender_role: ShortText
    due_date: DueDate | None
    status: RecommendationStatus
    application_ids: Annotated[list[UUID], Field(max_length=MAX_APPLICATION_COUNT)]


class ShareLinkResponse(ApiModel):
    url: str
    expires_at: datetime


class ApplicationResponse(ApiModel):
    """Its deadlines are the tasks that carry its id."""

    id: UUID
    school_name: str
    status: ApplicationStatus
    contact_name: str
    contact_email: str | None
    notes: str
    share_link: ShareLinkResponse | None


class RecommendationResponse(ApiModel):
    id: UUID
    recommender_name: str
    recommender_role: str
    due_date: date | None
    status: RecommendationStatus
    application_ids: list[UUID]


class Outreach(ApiModel):
    """Both lists are bounded, and the app caches them whole for offline use."""

    applications: list[ApplicationResponse]
    recommendations: list[RecommendationResponse]
    share_blocker: ShareBlocker | None


class Introduction(ApiModel):
    recipient: str | None
    subject: str
    body: str
    advice: str
    has_share_link: bool


class ResumeDownload(ApiModel):
    # A signed path relative to the API address.
    url: str


class WeeklyViews(ApiModel):
    week_start: date
    recruiter_view_count: int
    share_link_open_count: int


class ViewingOrganization(ApiModel):
    name: str
    last_viewed_on: date


class ProfileViews(ApiModel):
    weeks: list[WeeklyViews]
    organizations: list[ViewingOrganization]
