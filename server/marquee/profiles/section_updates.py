"""Request bodies that change one section. A list of items is replaced as a whole."""

from decimal import Decimal
from typing import Annotated, Any, Literal, TypeVar

from pydantic import (
    AfterValidator,
    AnyUrl,
    AwareDatetime,
    Field,
    StringConstraints,
    UrlConstraints,
    WithJsonSchema,
)
from pydantic_core import PydanticCustomError

from marquee.catalog.disciplines import DisciplineCode
from marquee.catalog.limits import LIMITS
from marquee.catalog.states import StateCode
from marquee.core.contact_details import (
    PUBLIC,
    validate_public_url,
)
from marquee.core.schemas import ClientId, PersonName, RequestModel
from marquee.models.profiles import TeamCategory, Track

MIN_YEAR = 2000
MAX_YEAR = 2100
# The default of a field that keeps its stored value when a request omits it.
OMITTED: Any = None


def validate_no_credentials(url: AnyUrl) -> AnyUrl:
    """https://youtube.com@example.org reads like one host and opens another."""
    if url.username or url.password:
        raise PydanticCustomError("url_credentials", "URL contains a user name or password")
    return url


Label = Annotated[str, StringConstraints(min_length=1, max_length=40), PUBLIC]
Title = Annotated[str, StringConstraints(min_length=1, max_length=120), PUBLIC]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
Gpa = Annotated[
    Decimal,
    Field(ge=0, le=5, decimal_places=2),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 5}),
]
FilmUrl = Annotated[
    AnyUrl,
    UrlConstraints(allowed_schemes=["https"], host_required=True, max_length=500),
    AfterValidator(validate_no_credentials),
    AfterValidator(validate_public_url),
]


def validate_event_year(starts_at: AwareDatetime) -> AwareDatetime:
    if not MIN_YEAR <= starts_at.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}, got {starts_at.year}")
    return starts_at


class ItemInput(RequestModel):
    """An item of a list section. A client that sends id keeps it across saves."""

    id: ClientId


Item = TypeVar("Item", bound=ItemInput)


def validate_unique_ids(items: list[Item]) -> list[Item]:
    if len({item.id for item in items}) < len(items):
        raise PydanticCustomError("duplicate_id", "Two items have the same id")
    return items


UNIQUE_IDS = AfterValidator(validate_unique_ids)
SectionRows = Annotated[list[Item], Field(max_length=LIMITS.section_row_count), UNIQUE_IDS]


class StatLineInput(ItemInput):
    season: Label
    label: Label
    value: Label
    featured: bool = False


class CreditInput(ItemInput):
    role: Title
    production: Title
    year: Year


class AwardInput(ItemInput):
    title: Title
    year: Year


class ScheduleEventInput(ItemInput):
    title: Title
    starts_at: Annotated[AwareDatetime, AfterValidator(validate_event_year)]
    location: Annotated[str, StringConstraints(max_length=160), PUBLIC]


class FilmLinkInput(ItemInput):
    title: Title
    url: FilmUrl


class ExamScoreInput(RequestModel):
    name: Label
    score: Annotated[int, Field(ge=0, le=9999)]


class SectionUpdate(RequestModel):
    # The version that the client last read.
    version: int


class BasicsUpdate(SectionUpdate):
    """An omitted field keeps its value."""

    display_name: Annotated[PersonName, PUBLIC] = OMITTED
    track: Track = OMITTED
    discipline: DisciplineCode = OMITTED
    position_or_focus: Annotated[list[Label], Field(max_length=LIMITS.position_count)] = OMITTED
    team_category: TeamCategory | None = OMITTED
    grad_year: int | None = OMITTED
    school_name: Annotated[str, StringConstraints(max_length=120), PUBLIC] = OMITTED
    city: Annotated[str, StringConstraints(max_length=80), PUBLIC] = OMITTED
    state: StateCode | None = OMITTED


class AcademicsUpdate(SectionUpdate):
    """An omitted field keeps its value."""

    gpa: Gpa | None = OMITTED
    gpa_scale: Literal[4, 5] = OMITTED
    test_scores: Annotated[list[ExamScoreInput], Field(max_length=LIMITS.test_score_count)] = (
        OMITTED
    )


class StatsUpdate(SectionUpdate):
    items: SectionRows[StatLineInput]


class CreditsUpdate(SectionUpdate):
    items: SectionRows[CreditInput]


class MediaSectionUpdate(SectionUpdate):
    items: Annotated[list[FilmLinkInput], Field(max_length=LIMITS.film_link_count), UNIQUE_IDS]


class AwardsUpdate(SectionUpdate):
    items: SectionRows[AwardInput]


class ScheduleUpdate(SectionUpdate):
    items: SectionRows[ScheduleEventInput]


class BioUpdate(SectionUpdate):
    bio: Annotated[str, StringConstraints(max_length=600), PUBLIC]
