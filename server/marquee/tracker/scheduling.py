"""Pure rules that choose a student's templates and their due dates."""

from collections.abc import Iterable
from datetime import date, timedelta

from marquee.catalog.limits import LIMITS
from marquee.catalog.task_templates import (
    FINAL_GRADE,
    FIRST_MONTH_OF_SCHOOL_YEAR,
    SchoolDate,
    TemplateDefinition,
    list_task_templates,
)
from marquee.models.profiles import Track

FIRST_CATCH_UP_DELAY_DAYS = 3
MAX_CATCH_UP_INTERVAL_DAYS = 7
MIN_CATCH_UP_INTERVAL_DAYS = 2
CATCH_UP_PERIOD_DAYS = 84
# Short enough that a senior who joins in September is ready for the November deadlines.
SENIOR_CATCH_UP_PERIOD_DAYS = 28
SENIOR_YEAR_START = SchoolDate(grade=FINAL_GRADE, month=FIRST_MONTH_OF_SCHOOL_YEAR, day=1)


def get_effective_grad_year(grad_year: int | None, today: date) -> int:
    """A profile without a grad year gets the tasks of the most distant class."""
    return today.year + LIMITS.max_years_to_graduation if grad_year is None else grad_year


def list_matching_templates(
    track: Track, discipline: str, grad_year: int, today: date
) -> list[TemplateDefinition]:
    return [
        template
        for template in list_task_templates()
        if template.matches_discipline(track, discipline)
        and template.matches_years_out(grad_year - today.year)
        and today <= template.get_expiry_date(grad_year)
    ]


def get_catch_up_interval(late_count: int, grad_year: int, today: date) -> timedelta:
    """One task a week, or closer together when a student joins with many tasks behind them."""
    is_senior = today >= SENIOR_YEAR_START.get_date(grad_year)
    period_days = SENIOR_CATCH_UP_PERIOD_DAYS if is_senior else CATCH_UP_PERIOD_DAYS
    days = period_days // max(late_count, 1)
    return timedelta(days=min(max(days, MIN_CATCH_UP_INTERVAL_DAYS), MAX_CATCH_UP_INTERVAL_DAYS))


def schedule_due_dates(
    templates: Iterable[TemplateDefinition], grad_year: int, today: date
) -> dict[str, date]:
    """Map the code of each unexpired template to a due date that is not before `today`.

    Templates whose date has passed are staggered in their original order. A later template moves
    back when they reach its date, so that a follow-up is never due before the first email.
    """
    ordered = sorted(templates, key=lambda template: template.due.get_date(grad_year))
    late_count = sum(template.due.get_date(grad_year) < today for template in ordered)
    interval = get_catch_up_interval(late_count, grad_year, today)
    next_catch_up_date = today + timedelta(days=FIRST_CATCH_UP_DELAY_DAYS)

    due_dates = {}
    for template in ordered:
        due_date = template.due.get_date(grad_year)
        if due_date < next_catch_up_date and not template.is_dated_event:
            due_date = min(next_catch_up_date, template.get_expiry_date(grad_year))
            next_catch_up_date += interval
        due_dates[template.code] = due_date
    return due_dates
