"""What a leader sees of the roster."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, case, func, literal, select, true
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_viewable_profile
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.core.pagination import Page, fetch_page
from marquee.models.discovery import fold_accents
from marquee.models.families import ParentLink
from marquee.models.organizations import Organization
from marquee.models.profiles import StudentProfile
from marquee.models.programs import RosterEntry, RosterInvitation
from marquee.models.users import User
from marquee.profiles.view import build_profile_view
from marquee.programs.dashboard_schemas import (
    Readiness,
    RosterPageQuery,
    RosterQuery,
    RosterSort,
    RosterStudent,
    RosterStudentDetail,
    RosterSummary,
)
from marquee.programs.invitations import IS_BOUNCED, IS_UNACCEPTED
from marquee.programs.search import build_search_condition
from marquee.tracker.queries import build_task_counts, list_task_summaries

PAGE_SIZE = 40
INACTIVE_AFTER = timedelta(days=14)

READINESS = case(
    (StudentProfile.completeness == 100, Readiness.READY.value),
    (StudentProfile.completeness >= 50, Readiness.ON_THE_WAY.value),
    else_=Readiness.NEEDS_HELP.value,
)
# A profile without an account of its own is as active as its most active parent.
LAST_ACTIVE_AT = func.coalesce(
    select(User.last_active_at).where(User.id == StudentProfile.user_id).scalar_subquery(),
    select(func.max(User.last_active_at))
    .join(ParentLink, ParentLink.parent_user_id == User.id)
    .where(ParentLink.profile_id == StudentProfile.id)
    .scalar_subquery(),
)


def build_roster_view(organization_id: UUID) -> Subquery:
    """One row per student, with a private profile's fields already null.

    Filters, sorts and totals read only this view, so none of them reveals a private value.
    """
    is_shared = policy.build_shared_with_program_condition()
    task_counts = build_task_counts(StudentProfile.id)
    shared_columns: dict[str, Any] = {
        "grad_year": StudentProfile.grad_year,
        "discipline": StudentProfile.discipline,
        "completeness": StudentProfile.completeness,
        "readiness": READINESS,
        "done_task_count": task_counts.c.done_count,
        "total_task_count": task_counts.c.total_count,
        "last_active_at": LAST_ACTIVE_AT,
        "is_inactive": get_now() - INACTIVE_AFTER >= LAST_ACTIVE_AT,
    }
    return (
        select(
            RosterEntry.profile_id,
            StudentProfile.display_name,
            RosterEntry.team_name.label("team"),
            (~is_shared).label("is_private"),
            *(case((is_shared, column)).label(name) for name, column in shared_columns.items()),
        )
        .join_from(RosterEntry, StudentProfile)
        .join(task_counts, true())
        .where(RosterEntry.organization_id == organization_id, policy.IS_ACTIVE)
        .subquery("roster")
    )


def select_students(roster: Subquery, query: RosterQuery) -> Select[*tuple[Any, ...]]:
    statement = select(roster)
    if query.search:
        statement = statement.where(build_search_condition(roster.c.display_name, query.search))
    if query.team:
        statement = statement.where(roster.c.team == query.team)
    if query.grad_year:
        statement = statement.where(roster.c.grad_year == query.grad_year)
    if query.readiness:
        statement = statement.where(roster.c.readiness == query.readiness.value)
    if query.inactive:
        statement = statement.where(roster.c.is_inactive)
    return statement


def build_sort_keys(roster: Subquery, query: RosterQuery) -> list[ColumnElement[Any]]:
    name_keys = [fold_accents(roster.c.display_name), roster.c.profile_id]
    if query.sort is RosterSort.DISPLAY_NAME:
        return name_keys
    task_percent = 100 * roster.c.done_task_count // func.nullif(roster.c.total_task_count, 0)
    value, null_substitute = {
        RosterSort.GRAD_YEAR: (roster.c.grad_year, 0),
        RosterSort.COMPLETENESS: (roster.c.completeness, 0),
        RosterSort.TASKS: (task_percent, 0),
        RosterSort.LAST_ACTIVE: (roster.c.last_active_at, datetime.fromtimestamp(0, UTC)),
    }[query.sort]
    # Rows without a value come last in both directions.
    null_rank = value.is_not(None) if query.descending else value.is_(None)
    substitute = literal(null_substitute)
    return [null_rank, func.coalesce(value, substitute, type_=substitute.type), *name_keys]


def list_students(
    session: Session, organization_id: UUID, query: RosterPageQuery
) -> Page[RosterStudent]:
    roster = build_roster_view(organization_id)
    rows, next_cursor = fetch_page(
        session,
        select_students(roster, query),
        build_sort_keys(roster, query),
        query.cursor,
        descending=query.descending,
        page_size=PAGE_SIZE,
    )
    return Page(items=[RosterStudent.model_validate(row) for row in rows], next_cursor=next_cursor)


def list_all_students(
    session: Session, organization_id: UUID, query: RosterQuery
) -> list[RosterStudent]:
    roster = build_roster_view(organization_id)
    sort_keys = [key.desc() if query.descending else key for key in build_sort_keys(roster, query)]
    rows = session.execute(select_students(roster, query).order_by(*sort_keys))
    return [RosterStudent.model_validate(row) for row in rows]


def get_student_detail(
    session: Session, caller: Caller, organization_id: UUID, profile_id: UUID
) -> RosterStudentDetail:
    roster = build_roster_view(organization_id)
    row = session.execute(select(roster).where(roster.c.profile_id == profile_id)).one_or_none()
    if row is None:
        raise NotFoundError(f"Profile {profile_id} is not on the roster")
    student = RosterStudent.model_validate(row)
    if student.is_private:
        return RosterStudentDetail(student=student, profile=None, tasks=[])
    profile = load_viewable_profile(session, caller, profile_id)
    return RosterStudentDetail(
        student=student,
        profile=build_profile_view(session, profile, caller),
        tasks=list_task_summaries(session, profile_id),
    )


def get_summary(session: Session, organization_id: UUID) -> RosterSummary:
    roster = build_roster_view(organization_id)
    students = session.execute(
        select(
            func.count().label("joined_count"),
            func.floor(func.avg(roster.c.completeness)).label("average_completeness"),
            *(
                func.count().filter(roster.c.readiness == readiness.value).label(readiness.name)
                for readiness in Readiness
            ),
            func.array_agg(roster.c.team.distinct()).label("teams"),
            func.array_agg(roster.c.grad_year.distinct()).label("grad_years"),
        )
    ).one()
    sent_count, bounced_count = session.execute(
        select(
            func.count().filter(~IS_BOUNCED),
            func.count().filter(IS_BOUNCED),
        ).where(RosterInvitation.organization_id == organization_id, IS_UNACCEPTED)
    ).one()
    return RosterSummary(
        organization_name=session.get_one(Organization, organization_id).name,
        joined_count=students.joined_count,
        sent_count=sent_count,
        bounced_count=bounced_count,
        average_completeness=students.average_completeness,
        ready_count=students.READY,
        on_the_way_count=students.ON_THE_WAY,
        needs_help_count=students.NEEDS_HELP,
        inactive_day_count=INACTIVE_AFTER.days,
        teams=sorted(filter(None, students.teams or []), key=str.casefold),
        grad_years=sorted(filter(None, students.grad_years or [])),
    )
