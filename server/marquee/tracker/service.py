"""Task changes made by a student or a parent."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.profiles import load_editable_profile, resolve_profile_id
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError, NotFoundError
from marquee.models.tracker import Task, TaskStatus
from marquee.tracker.errors import DeadlineDateError, TaskLimitError, TemplateTaskError
from marquee.tracker.schemas import NewTask, TaskUpdate


def load_editable_task(session: Session, caller: Caller, task_id: UUID) -> Task:
    """Lock the task's profile before reading the task, which serializes changes to it."""
    not_found_error = NotFoundError(f"Task {task_id} was not found")
    profile_id = session.scalar(select(Task.profile_id).where(Task.id == task_id))
    if profile_id is None:
        raise not_found_error
    try:
        load_editable_profile(session, caller, profile_id)
    except NotFoundError:
        # The profile's own error would disclose that the task exists, and whose it is.
        raise not_found_error from None
    task = session.get(Task, task_id)
    if task is None:
        raise not_found_error
    return task


def create_custom_task(session: Session, caller: Caller, details: NewTask) -> Task:
    profile_id = resolve_profile_id(session, caller, details.profile_id)
    load_editable_profile(session, caller, profile_id)

    if existing_task := session.get(Task, details.id):
        if existing_task.profile_id != profile_id:
            raise ConflictError(f"Task id {details.id} is already in use", field="id")
        return existing_task

    check_custom_task_limit(session, profile_id)
    task = Task(profile_id=profile_id, **details.model_dump(exclude={"profile_id"}, by_alias=False))
    session.add(task)
    session.flush()
    return task


def check_custom_task_limit(session: Session, profile_id: UUID) -> None:
    """Application deadlines count too, which keeps the task list bounded."""
    task_count = session.scalar(
        select(func.count()).where(Task.profile_id == profile_id, Task.template_code.is_(None))
    )
    if task_count is not None and task_count >= LIMITS.custom_task_count:
        raise TaskLimitError(f"A profile holds at most {LIMITS.custom_task_count} custom tasks")


def update_task(session: Session, caller: Caller, task_id: UUID, update: TaskUpdate) -> None:
    task = load_editable_task(session, caller, task_id)
    apply_details(task, update)
    if update.status:
        apply_status(task, update.status, update.changed_at)
    # A device that was offline during a reseed can still check or annotate an archived task.
    if task.status == TaskStatus.DONE or (task.template_code and task.notes):
        task.archived = False
    session.flush()


def apply_details(task: Task, update: TaskUpdate) -> None:
    if task.template_code and (update.title or update.stage):
        raise TemplateTaskError(f"The title and stage of template task {task.id} are fixed")
    task.title = update.title or task.title
    task.stage = update.stage or task.stage
    if update.notes is not None:
        task.notes = update.notes
    if "due_date" in update.model_fields_set:
        if task.application_id and update.due_date is None:
            raise DeadlineDateError(f"Deadline {task.id} requires a dueDate", field="dueDate")
        task.due_date = update.due_date


def apply_status(task: Task, status: TaskStatus, changed_at: datetime | None) -> None:
    """The latest change wins. The cap stops a fast device clock from blocking later changes."""
    now = get_now()
    capped_changed_at = min(changed_at or now, now)
    if task.changed_at and capped_changed_at < task.changed_at:
        return
    task.status = status
    task.changed_at = capped_changed_at
    task.done_at = capped_changed_at if status == TaskStatus.DONE else None


def delete_custom_task(session: Session, caller: Caller, task_id: UUID) -> None:
    task = load_editable_task(session, caller, task_id)
    if task.template_code:
        raise TemplateTaskError(f"Template task {task_id} cannot be deleted")
    session.delete(task)
