"""The stored content of each profile section, as responses show it."""

from datetime import datetime
from uuid import UUID

from marquee.core.schemas import ApiModel
from marquee.models.profiles import TeamCategory, Track


class ExamScore(ApiModel):
    name: str
    score: int


class StatLineResponse(ApiModel):
    id: UUID
    season: str
    label: str
    value: str
    featured: bool


class CreditResponse(ApiModel):
    id: UUID
    role: str
    production: str
    year: int


class AwardResponse(ApiModel):
    id: UUID
    title: str
    year: int


class ScheduleEventResponse(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    location: str


class FilmLinkResponse(ApiModel):
    id: UUID
    title: str
    url: str
    # In punycode, so that a lookalike of a well-known host is recognizable.
    host: str


class Section(ApiModel):
    # A save must name this value, and increments it.
    version: int


class BasicsSection(Section):
    display_name: str
    track: Track
    discipline: str
    position_or_focus: list[str]
    team_category: TeamCategory | None
    grad_year: int | None
    school_name: str
    city: str
    state: str | None


class AcademicsSection(Section):
    gpa: float | None
    gpa_scale: int
    test_scores: list[ExamScore]


class StatsSection(Section):
    items: list[StatLineResponse]


class CreditsSection(Section):
    items: list[CreditResponse]


class MediaSection(Section):
    """Links to film hosted elsewhere. Uploaded files are /media resources."""

    items: list[FilmLinkResponse]


class AwardsSection(Section):
    items: list[AwardResponse]


class ScheduleSection(Section):
    items: list[ScheduleEventResponse]


class BioSection(Section):
    bio: str


class ProfileSections(ApiModel):
    basics: BasicsSection
    academics: AcademicsSection
    stats: StatsSection
    credits: CreditsSection
    media: MediaSection
    awards: AwardsSection
    schedule: ScheduleSection
    bio: BioSection


AnySection = (
    BasicsSection
    | AcademicsSection
    | StatsSection
    | CreditsSection
    | MediaSection
    | AwardsSection
    | ScheduleSection
    | BioSection
)
