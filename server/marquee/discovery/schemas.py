from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from marquee.catalog.disciplines import DisciplineCode
from marquee.catalog.states import StateCode, load_regions_by_code
from marquee.core.schemas import ApiModel, ClientId, RequestModel
from marquee.models.discovery import ProspectStatus
from marquee.models.profiles import TeamCategory, Track


def validate_region_code(code: str) -> str:
    if code not in load_regions_by_code():
        raise PydanticCustomError("invalid_input", "region is not a catalog code")
    return code


RegionCode = Annotated[str, AfterValidator(validate_region_code)]
GradYearBound = Annotated[int, Field(ge=1900, le=2200)]


class SearchFilters(RequestModel):
    """Every given filter must match, except that `state` and `region` add up."""

    track: Track | None = None
    discipline: DisciplineCode | None = None
    position_or_focus: Annotated[str, Field(min_length=1, max_length=80)] | None = None
    team_category: TeamCategory | None = None
    min_grad_year: GradYearBound | None = None
    max_grad_year: GradYearBound | None = None
    min_gpa: Annotated[float, Field(ge=0, le=5)] | None = Field(None, description="On a 4.0 scale.")
    state: Annotated[list[StateCode], Field(max_length=60)] = []
    region: RegionCode | None = None
    has_video: bool | None = None
    # A shorter name has no trigram, so its search would read every profile.
    name: Annotated[str, Field(min_length=3, max_length=80)] | None = None


class SearchSort(StrEnum):
    UPDATED = auto()
    GPA = auto()


class SearchQuery(SearchFilters):
    sort: SearchSort = SearchSort.UPDATED
    cursor: str | None = None


class MatchCount(ApiModel):
    """With is_capped, there are more than `count` matches."""

    count: int
    is_capped: bool


class CardStat(ApiModel):
    label: str
    value: str


class CardPoster(ApiModel):
    media_id: UUID
    url: str
    duration_sec: int | None


class SavedState(ApiModel):
    followed: bool
    note: str
    status: ProspectStatus


class ProfileCard(ApiModel):
    """A profile in a recruiter's list, with that recruiter's own state for it."""

    id: UUID
    display_name: str
    track: Track
    discipline: str
    discipline_label: str
    discipline_icon: str
    position_or_focus: list[str]
    grad_year: int | None
    location: str
    gpa: float | None
    gpa_scale: int
    has_video: bool
    featured_stats: list[CardStat]
    poster: CardPoster | None
    updated_at: datetime
    is_viewed: bool
    # Followed, and changed since the recruiter last opened it.
    has_update: bool
    saved: SavedState | None


class SavedProfileChange(RequestModel):
    """An omitted field keeps its value."""

    followed: bool | None = None
    note: Annotated[str, Field(max_length=2000)] | None = None
    status: ProspectStatus | None = None


class FollowUpdateCount(ApiModel):
    count: int


class NewSavedSearch(RequestModel):
    id: ClientId
    title: Annotated[str, Field(min_length=1, max_length=60)]
    filters: SearchFilters


class SavedSearchResponse(ApiModel):
    id: UUID
    title: str
    filters: SearchFilters
    # Matches that appeared or changed since the search was last opened, and were never viewed.
    new_matches: MatchCount
