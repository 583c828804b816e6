"""Task reads. Callers check access to the profile first."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, case, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.sql.selectable import LateralFromClause

from marquee.models.tracker import Stage, Task, TaskStatus, TaskTemplate
from marquee.tracker.schemas import TaskResponse, TaskSummary

# Custom tasks and application deadlines are private to the family.
LEADER_VISIBLE_TASK = and_(Task.template_code.is_not(None), ~Task.archived)

STAGE_INDEX = case({stage.value: index for index, stage in enumerate(Stage)}, value=Task.stage)
NEXT_TASK_ORDER = (Task.due_date, STAGE_INDEX, TaskTemplate.sort_index, Task.created_at, Task.id)


def select_tasks() -> Select[*tuple[Any, ...]]:
    return (
        select(
            Task.__table__,
            TaskTemplate.guidance,
            TaskTemplate.section,
            TaskTemplate.link_label,
            TaskTemplate.link_url,
        )
        .outerjoin(TaskTemplate, TaskTemplate.code == Task.template_code)
        .order_by(*NEXT_TASK_ORDER)
    )


def get_task_response(session: Session, task_id: UUID) -> TaskResponse:
    return TaskResponse.model_validate(
        session.execute(select_tasks().where(Task.id == task_id)).one()
    )


def list_tasks(session: Session, profile_id: UUID) -> list[TaskResponse]:
    rows = session.execute(select_tasks().where(Task.profile_id == profile_id, ~Task.archived))
    return [TaskResponse.model_validate(row) for row in rows]


def list_task_summaries(session: Session, profile_id: UUID) -> list[TaskSummary]:
    rows = session.execute(select_tasks().where(Task.profile_id == profile_id, LEADER_VISIBLE_TASK))
    return [TaskSummary.model_validate(row) for row in rows]


def build_task_counts(profile_id: InstrumentedAttribute[UUID]) -> LateralFromClause:
    """Return a lateral subquery with the `done_count` and `total_count` that a leader may see."""
    return (
        select(
            func.count().filter(Task.status == TaskStatus.DONE).label("done_count"),
            func.count().label("total_count"),
        )
        .where(Task.profile_id == profile_id, LEADER_VISIBLE_TASK)
        .correlate_except(Task)
        .lateral("task_counts")
    )
