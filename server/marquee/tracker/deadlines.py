"""Application deadlines. Each is a private task, so it is on Home, offline and in the digest."""

from datetime import date
from uuid import UUID

from sqlalchemy import update
from sqlalchemy.orm import Session

from marquee.core.errors import ConflictError
from marquee.models.outreach import Application
from marquee.models.tracker import Stage, Task, TaskStatus
from marquee.tracker.service import check_custom_task_limit


def create_deadline(
    session: Session, application: Application, *, task_id: UUID, title: str, due_date: date
) -> Task:
    """A retry with the same task_id changes nothing."""
    if existing_task := session.get(Task, task_id):
        if existing_task.application_id != application.id:
            raise ConflictError(f"id {task_id} belongs to another task", field="id")
        return existing_task
    check_custom_task_limit(session, application.profile_id)
    task = Task(
        id=task_id,
        profile_id=application.profile_id,
        application_id=application.id,
        stage=Stage.APPLY,
        title=title,
        due_date=due_date,
    )
    session.add(task)
    session.flush()
    return task


def set_open_deadlines_archived(session: Session, application_id: UUID, *, archived: bool) -> None:
    session.execute(
        update(Task)
        .where(Task.application_id == application_id, Task.status == TaskStatus.TODO)
        .values(archived=archived)
    )
