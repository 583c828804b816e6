from datetime import datetime
from enum import StrEnum
from uuid import UUID

from marquee.core.schemas import ApiModel, RequestModel
from marquee.profiles.view import ProfileView
from marquee.programs.import_schemas import ShortText, Year
from marquee.tracker.schemas import TaskSummary


class Readiness(StrEnum):
    READY = "ready"
    ON_THE_WAY = "onTheWay"
    NEEDS_HELP = "needsHelp"


class RosterSort(StrEnum):
    DISPLAY_NAME = "name"
    GRAD_YEAR = "gradYear"
    COMPLETENESS = "completeness"
    TASKS = "tasks"
    LAST_ACTIVE = "lastActive"


class RosterQuery(RequestModel):
    search: ShortText | None = None
    team: ShortText | None = None
    grad_year: Year | None = None
    readiness: Readiness | None = None
    inactive: bool = False
    sort: RosterSort = RosterSort.DISPLAY_NAME
    descending: bool = False


class RosterPageQuery(RosterQuery):
    cursor: str | None = None


class RosterStudent(ApiModel):
    """Of a private profile, every field after `is_private` is null."""

    profile_id: UUID
    display_name: str
    team: str | None
    is_private: bool
    grad_year: int | None
    discipline: str | None
    completeness: int | None
    readiness: Readiness | None
    done_task_count: int | None
    total_task_count: int | None
    last_active_at: datetime | None
    is_inactive: bool | None


class RosterStudentDetail(ApiModel):
    student: RosterStudent
    profile: ProfileView | None
    tasks: list[TaskSummary]


class RosterStudentUpdate(RequestModel):
    team: ShortText | None


class RosterSummary(ApiModel):
    organization_name: str
    joined_count: int
    sent_count: int
    bounced_count: int
    # Private profiles count in none of the figures below.
    average_completeness: int | None
    ready_count: int
    on_the_way_count: int
    needs_help_count: int
    inactive_day_count: int
    teams: list[str]
    grad_years: list[int]
