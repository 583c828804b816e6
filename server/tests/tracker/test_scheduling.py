from datetime import date, timedelta
from itertools import pairwise

from hypothesis import given, seed
from hypothesis import strategies as st

from marquee.catalog.disciplines import get_discipline, list_disciplines
from marquee.models.tracker import Stage
from marquee.tracker.scheduling import list_matching_templates, schedule_due_dates

SEPTEMBER = date(2026, 9, 10)
FEBRUARY = date(2027, 2, 10)

new_students = given(
    discipline=st.sampled_from([discipline.code for discipline in list_disciplines()]),
    years_out=st.integers(0, 6),
    today=st.dates(date(2026, 1, 1), date(2028, 12, 31)),
)


def list_templates(discipline: str, grad_year: int, today: date):
    return list_matching_templates(get_discipline(discipline).track, discipline, grad_year, today)


def build_schedule(discipline: str, grad_year: int, today: date) -> dict[str, date]:
    return schedule_due_dates(list_templates(discipline, grad_year, today), grad_year, today)


@seed(1)
@new_students
def test_new_student_has_no_overdue_task(discipline, years_out, today):
    schedule = build_schedule(discipline, today.year + years_out, today)

    assert min(schedule.values()) >= today


@seed(2)
@new_students
def test_no_task_is_due_after_its_template_expires(discipline, years_out, today):
    grad_year = today.year + years_out
    schedule = build_schedule(discipline, grad_year, today)

    for template in list_templates(discipline, grad_year, today):
        assert schedule[template.code] <= template.get_expiry_date(grad_year)


def test_dated_event_keeps_its_date():
    schedule = build_schedule("acting", 2027, date(2026, 11, 30))

    assert schedule["submit_prescreens"] == date(2026, 12, 1)


def test_dated_event_that_has_passed_is_skipped():
    assert "submit_prescreens" not in build_schedule("acting", 2027, date(2026, 12, 2))


def test_middle_schooler_has_at_most_one_task_a_week():
    due_dates = sorted(build_schedule("swimming", 2032, FEBRUARY).values())

    assert min(later - earlier for earlier, later in pairwise(due_dates)) == timedelta(weeks=1)


def test_middle_schooler_is_not_told_to_reach_out():
    templates = list_templates("swimming", 2032, SEPTEMBER) + list_templates(
        "swimming", 2031, FEBRUARY
    )

    assert Stage.REACH_OUT not in {template.stage for template in templates}


def test_junior_who_joins_late_makes_a_reel_before_emailing_and_following_up():
    schedule = build_schedule("soccer", 2028, FEBRUARY)

    assert (
        schedule["cut_highlight_reel"]
        < schedule["email_coaches"]
        < schedule["follow_up_with_coaches"]
    )


def test_senior_who_joins_in_september_is_ready_before_early_applications():
    schedule = build_schedule("acting", 2027, SEPTEMBER)
    prerequisites = ["ask_recommenders", "film_theatre_prescreen", "draft_essay"]

    assert max(schedule[code] for code in prerequisites) <= date(2026, 10, 15)


def test_graduate_has_no_matching_template():
    assert list_templates("soccer", 2026, FEBRUARY) == []
