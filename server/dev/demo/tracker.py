"""Seeds every demo profile's tasks, and gives each student some history."""

from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile
from dev.demo.students import CREATIVE, STUDENT
from marquee.core.clock import get_now, get_today
from marquee.models.profiles import StudentProfile
from marquee.models.tracker import Stage, Task, TaskStatus
from marquee.tracker.seeding import sync_locked_profiles

# Days from today to the due dates of a student's first open tasks.
NEXT_DUE_OFFSETS = (-2, 4, 12)
STUDENT_OPEN_CODES = ("cut_highlight_reel", "email_coaches", "upgrade_ncaa_account")
STUDENT_DONE_COUNT = 13
CREATIVE_DONE_COUNT = 5


def list_profile_tasks(session: Session, profile: StudentProfile) -> list[Task]:
    statement = select(Task).where(Task.profile_id == profile.id)
    return list(session.scalars(statement.order_by(Task.due_date, Task.template_code)))


def add_history(tasks: list[Task], done_count: int) -> None:
    for index, task in enumerate(tasks[:done_count]):
        task.status = TaskStatus.DONE
        task.done_at = task.changed_at = get_now() - timedelta(days=(done_count - index) * 6)
        task.due_date = task.done_at.date()
    for task, day_offset in zip(tasks[done_count:], NEXT_DUE_OFFSETS, strict=False):
        task.due_date = get_today() + timedelta(days=day_offset)


def seed_student_tasks(session: Session, profile: StudentProfile) -> None:
    tasks = list_profile_tasks(session, profile)
    next_tasks = [task for task in tasks if task.template_code in STUDENT_OPEN_CODES]
    other_tasks = [task for task in tasks if task not in next_tasks]
    add_history(other_tasks[:STUDENT_DONE_COUNT] + next_tasks, STUDENT_DONE_COUNT)
    next_tasks[0].notes = "Open with the two assists from the Desert showcase."
    session.add(
        Task(
            profile_id=profile.id,
            stage=Stage.REACH_OUT,
            title="Thank Coach Okafor for watching",
            due_date=get_today() + timedelta(days=16),
        )
    )


def seed_tracker(session: Session) -> None:
    profiles = session.scalars(select(StudentProfile).order_by(StudentProfile.display_name)).all()
    sync_locked_profiles(session, profiles)

    student = get_demo_profile(session, STUDENT.name)
    creative = get_demo_profile(session, CREATIVE.name)
    seed_student_tasks(session, student)
    add_history(list_profile_tasks(session, creative), CREATIVE_DONE_COUNT)

    random = Random(4)
    for profile in profiles:
        if profile not in (student, creative):
            tasks = list_profile_tasks(session, profile)
            add_history(tasks, random.randint(1, len(tasks) * 2 // 3))
