"""Keeps a profile's template tasks in step with its track, discipline and grad year."""

import hashlib
from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.profiles import lock_profile
from marquee.catalog.task_templates import list_task_templates
from marquee.core.clock import get_today
from marquee.models.profiles import ProfileStatus, StudentProfile
from marquee.models.tracker import Task, TaskStatus, TaskSyncState
from marquee.tracker.scheduling import (
    get_effective_grad_year,
    list_matching_templates,
    schedule_due_dates,
)

SYNC_BATCH_SIZE = 200


def sync_tasks(session: Session, profile: StudentProfile) -> None:
    """Seed or reseed the template tasks of `profile`. Idempotent."""
    # The daily job and every task update take the same lock.
    sync_locked_profiles(session, [lock_profile(session, profile.id)])


def sync_stale_profiles(session: Session, after_id: UUID | None) -> UUID | None:
    """Sync one batch of out-of-date profiles. Return its last id, or None when none is left."""
    statement = (
        select(StudentProfile)
        .outerjoin(TaskSyncState)
        .where(
            StudentProfile.status == ProfileStatus.ACTIVE,
            TaskSyncState.sync_key.is_distinct_from(get_sync_key(get_today().year)),
        )
        .order_by(StudentProfile.id)
        .limit(SYNC_BATCH_SIZE)
        .with_for_update(of=StudentProfile, key_share=True, skip_locked=True)
    )
    if after_id:
        statement = statement.where(StudentProfile.id > after_id)
    profiles = session.scalars(statement).all()
    if not profiles:
        return None
    sync_locked_profiles(session, profiles)
    return profiles[-1].id


@cache
def get_sync_key(year: int) -> str:
    """Identify the inputs of matching that are not stored on the profile."""
    catalog = "".join(template.model_dump_json() for template in list_task_templates())
    return f"{year}:{hashlib.sha256(catalog.encode()).hexdigest()[:12]}"


def sync_locked_profiles(session: Session, profiles: Sequence[StudentProfile]) -> None:
    today = get_today()
    profile_ids = [profile.id for profile in profiles]
    tasks_by_profile: dict[UUID, dict[str, Task]] = defaultdict(dict)
    for task in session.scalars(select(Task).where(Task.profile_id.in_(profile_ids))):
        if task.template_code:
            tasks_by_profile[task.profile_id][task.template_code] = task

    for profile in profiles:
        archive_outdated_tasks(profile, tasks_by_profile[profile.id], today)
        add_matching_tasks(session, profile, tasks_by_profile[profile.id], today)

    sync_key = get_sync_key(today.year)
    session.execute(
        insert(TaskSyncState)
        .values([{"profile_id": profile_id, "sync_key": sync_key} for profile_id in profile_ids])
        .on_conflict_do_update(index_elements=["profile_id"], set_={"sync_key": sync_key})
    )
    session.flush()


def archive_outdated_tasks(profile: StudentProfile, tasks: dict[str, Task], today: date) -> None:
    """Archive untouched tasks of another grad year or discipline. Time alone archives none."""
    grad_year = get_effective_grad_year(profile.grad_year, today)
    applicable_codes = {
        template.code
        for template in list_task_templates()
        if template.matches_discipline(profile.track, profile.discipline)
    }
    for code, task in tasks.items():
        is_outdated = task.scheduled_grad_year != grad_year or code not in applicable_codes
        if is_outdated and task.status == TaskStatus.TODO and not task.notes:
            task.archived = True


def add_matching_tasks(
    session: Session, profile: StudentProfile, tasks: dict[str, Task], today: date
) -> None:
    """Add each matching template that has no active task, reusing an archived task's row."""
    grad_year = get_effective_grad_year(profile.grad_year, today)
    templates = [
        template
        for template in list_matching_templates(profile.track, profile.discipline, grad_year, today)
        if template.code not in tasks or tasks[template.code].archived
    ]
    due_dates = schedule_due_dates(templates, grad_year, today)
    for template in templates:
        task = tasks.get(template.code) or Task(profile_id=profile.id, template_code=template.code)
        task.stage = template.stage
        task.title = template.title
        task.due_date = due_dates[template.code]
        task.scheduled_grad_year = grad_year
        task.archived = False
        session.add(task)
