"""Request and response schemas of tasks, devices and the digest."""

from datetime import UTC, date, datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from marquee.catalog.task_templates import RelatedSection
from marquee.core.pagination import Page
from marquee.core.schemas import ApiModel, ClientId, RequestModel
from marquee.models.tracker import Stage, TaskStatus

TaskTitle = Annotated[str, StringConstraints(min_length=1, max_length=120)]
TaskNotes = Annotated[str, StringConstraints(max_length=2000)]
DueDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
ChangeTime = Annotated[AwareDatetime, Field(ge=datetime.fromtimestamp(0, UTC))]


class TaskSummary(ApiModel):
    """What a program leader may see of a task."""

    id: UUID
    stage: Stage
    title: str
    due_date: date | None
    status: TaskStatus
    done_at: datetime | None


class TaskResponse(TaskSummary):
    profile_id: UUID
    template_code: str | None
    application_id: UUID | None
    changed_at: datetime | None
    notes: str
    guidance: str | None
    section: RelatedSection | None
    link_label: str | None
    link_url: str | None


class TaskList(Page[TaskResponse]):
    """Every active task, by due date, then stage, then template order.

    The list is bounded by the custom task limit and is cached whole for offline use, so
    `next_cursor` is always null.
    """


class NewTask(RequestModel):
    id: ClientId
    profile_id: UUID | None = None
    title: TaskTitle
    stage: Stage = Stage.PREPARE
    due_date: DueDate | None = None
    notes: TaskNotes = ""


class TaskUpdate(RequestModel):
    """Omitted fields keep their value. A null `due_date` clears it."""

    status: TaskStatus | None = None
    changed_at: ChangeTime | None = None
    due_date: DueDate | None = None
    notes: TaskNotes | None = None
    title: TaskTitle | None = None
    stage: Stage | None = None

    @model_validator(mode="after")
    def require_status_with_changed_at(self) -> Self:
        if self.changed_at and not self.status:
            raise ValueError("changedAt requires status")
        return self


class DeviceRegistration(RequestModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=500)]


class DigestResponse(ApiModel):
    title: str
    body: str


class DigestClaim(ApiModel):
    digest: DigestResponse | None
