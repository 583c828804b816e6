"""Tracker task templates, loaded from one YAML file per track."""

from datetime import date
from functools import cache
from pathlib import Path
from typing import Annotated, Literal, Self

import yaml
from pydantic import BaseModel, ConfigDict, Field, StringConstraints, model_validator

from marquee.models.profiles import Track
from marquee.models.tracker import Stage, TemplateTrack

TEMPLATE_DIRECTORY = Path(__file__).parent / "data" / "task_templates"
FINAL_GRADE = 12
FIRST_MONTH_OF_SCHOOL_YEAR = 7

RelatedSection = Literal[
    "basics", "academics", "stats", "credits", "media", "awards", "schedule", "bio"
]


class TemplateData(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class SchoolDate(TemplateData):
    """A day of a grade's school year, and therefore a date relative to the grad year."""

    grade: int = Field(ge=6, le=FINAL_GRADE)
    month: int
    day: int

    @property
    def years_before_graduation(self) -> int:
        is_fall = self.month >= FIRST_MONTH_OF_SCHOOL_YEAR
        return FINAL_GRADE - self.grade + (1 if is_fall else 0)

    def get_date(self, grad_year: int) -> date:
        return date(grad_year - self.years_before_graduation, self.month, self.day)


class OfficialLink(TemplateData):
    label: str
    url: Annotated[str, StringConstraints(pattern="^https://")]


class TemplateDefinition(TemplateData):
    code: str
    track: TemplateTrack
    sort_index: int
    stage: Stage
    title: str
    guidance: str
    section: RelatedSection
    link: OfficialLink | None = None
    # Empty means every discipline of the track.
    disciplines: tuple[str, ...] = ()
    excluded_disciplines: tuple[str, ...] = ()
    # Inclusive bounds of `grad_year - current year`.
    years_out: tuple[int, int]
    due: SchoolDate
    # The last day on which the task is still added for a student who joins after `due`.
    expires: SchoolDate | None = None
    # A deadline that someone else sets: it is never moved, and is skipped once it has passed.
    is_dated_event: bool = False

    @model_validator(mode="after")
    def check_due_year(self) -> Self:
        if not self.matches_years_out(self.due.years_before_graduation):
            raise ValueError(f"Template {self.code}: due is outside years_out={self.years_out}")
        return self

    def matches_years_out(self, years_out: int) -> bool:
        minimum, maximum = self.years_out
        return minimum <= years_out <= maximum

    def matches_discipline(self, track: Track, discipline: str) -> bool:
        if self.track not in (TemplateTrack.ALL, TemplateTrack(track)):
            return False
        if self.disciplines:
            return discipline in self.disciplines
        return discipline not in self.excluded_disciplines

    def get_expiry_date(self, grad_year: int) -> date:
        expiry = self.due if self.is_dated_event else self.expires
        return expiry.get_date(grad_year) if expiry else date.max


@cache
def list_task_templates() -> tuple[TemplateDefinition, ...]:
    """Return every template in template order: the shared file first, then each track's."""
    entries = [
        {**entry, "track": track}
        for track in TemplateTrack
        for entry in yaml.safe_load((TEMPLATE_DIRECTORY / f"{track}.yaml").read_bytes())
    ]
    return tuple(
        TemplateDefinition.model_validate({**entry, "sort_index": index})
        for index, entry in enumerate(entries)
    )
