"""Application deadlines. Each is a private task, so it is on Home, offline and in the digest."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from marquee.models.outreach import Application
from marquee.models.tracker import Stage, Task
from marquee.tracker.service import check_custom_task_limit


def create_deadline(
    session: Session, application: Application, *, task_id: UUID, title: str, due_date: date
) -> Task:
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


def update_deadline(session: Session, task: Task, *, title: str, due_date: date) -> None:
    task.title = title
    task.due_date = due_date
    session.flush()


def delete_deadline(session: Session, task: Task) -> None:
    session.delete(task)
    session.flush()
