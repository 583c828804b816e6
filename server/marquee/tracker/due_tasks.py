"""Finds the tasks that a digest reports, by each recipient's local date."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from datetime import date
from functools import cache
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo, available_timezones

from sqlalchemy import ColumnElement, Select, case, select, union_all
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.core.clock import get_now
from marquee.models.families import ParentLink
from marquee.models.profiles import StudentProfile
from marquee.models.tracker import Task, TaskStatus
from marquee.models.users import User, UserStatus
from marquee.tracker.queries import STAGE_INDEX

DAYTIME_HOURS = range(9, 19)
UPCOMING_DAYS = 7

FAMILY_MEMBERS = union_all(
    select(StudentProfile.user_id, StudentProfile.id.label("profile_id")),
    select(ParentLink.parent_user_id, ParentLink.profile_id),
).subquery("family_members")


@dataclass(frozen=True, slots=True)
class OpenTask:
    profile_id: UUID
    student_name: str
    is_recipients_own: bool
    title: str
    due_date: date
    is_due: bool


@cache
def list_time_zones() -> tuple[ZoneInfo, ...]:
    return tuple(ZoneInfo(name) for name in sorted(available_timezones()))


def build_daytime_date() -> ColumnElement[Any]:
    """The user's local date during their daytime, and NULL at any other hour.

    Python resolves the zones, because PostgreSQL fails the whole query on a name that it lacks.
    """
    now = get_now()
    zone_names_by_date: dict[date, list[str]] = defaultdict(list)
    for zone in list_time_zones():
        local_now = now.astimezone(zone)
        if local_now.hour in DAYTIME_HOURS:
            zone_names_by_date[local_now.date()].append(zone.key)
    return case(*((User.time_zone.in_(names), day) for day, names in zone_names_by_date.items()))


def select_open_tasks(last_due_date: ColumnElement[Any]) -> Select[*tuple[Any, ...]]:
    """Select the open tasks of each `User` who accepts reminders."""
    return (
        select(Task.title, Task.due_date)
        .select_from(FAMILY_MEMBERS)
        .join(StudentProfile, StudentProfile.id == FAMILY_MEMBERS.c.profile_id)
        .join(Task, Task.profile_id == StudentProfile.id)
        .where(
            FAMILY_MEMBERS.c.user_id == User.id,
            User.reminders_enabled,
            User.status == UserStatus.ACTIVE,
            policy.IS_ACTIVE,
            policy.build_supervised_condition(),
            Task.status == TaskStatus.TODO,
            ~Task.archived,
            Task.due_date <= last_due_date,
        )
    )


def build_has_due_task_condition() -> ColumnElement[bool]:
    """It is daytime for the `User`, who accepts reminders and has a due or overdue task.

    With EXISTS the planner picks a merge join that rereads every earlier profile for each batch.
    """
    today = build_daytime_date()
    first_task = select_open_tasks(today).with_only_columns(Task.due_date).limit(1)
    return today.is_not(None) & first_task.correlate(User).scalar_subquery().is_not(None)


def load_digest_tasks(session: Session, user_ids: Collection[UUID]) -> dict[UUID, list[OpenTask]]:
    """Map each user who has a due task to their due and upcoming tasks, earliest first."""
    today = build_daytime_date()
    statement = (
        select_open_tasks(today + UPCOMING_DAYS)
        .add_columns(
            User.id.label("user_id"),
            Task.profile_id,
            StudentProfile.display_name,
            StudentProfile.user_id.is_not_distinct_from(User.id).label("is_own"),
            (Task.due_date <= today).label("is_due"),
        )
        .where(User.id.in_(user_ids), FAMILY_MEMBERS.c.user_id.in_(user_ids))
        .order_by(Task.due_date, STAGE_INDEX, Task.title)
    )
    tasks_by_user: dict[UUID, list[OpenTask]] = defaultdict(list)
    for row in session.execute(statement):
        tasks_by_user[row.user_id].append(
            OpenTask(
                row.profile_id, row.display_name, row.is_own, row.title, row.due_date, row.is_due
            )
        )
    return {user_id: tasks for user_id, tasks in tasks_by_user.items() if tasks[0].is_due}
