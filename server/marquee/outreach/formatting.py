"""Profile facts as the share page, the résumé and the introduction word them."""

from datetime import date

from marquee.core.templates import create_template_environment
from marquee.profiles.section_schemas import StatLineResponse
from marquee.profiles.view import ProfileView


def join_details(*details: object) -> str:
    return " · ".join(str(detail) for detail in details if detail)


def format_gpa(view: ProfileView) -> str | None:
    return None if view.gpa is None else f"{view.gpa:.2f} / {view.gpa_scale}.0"


def format_class(view: ProfileView) -> str | None:
    return f"Class of {view.grad_year}" if view.grad_year else None


def format_date(day: date) -> str:
    return f"{day:%b} {day.day}, {day.year}"


def format_duration(duration_sec: int) -> str:
    return f"{duration_sec // 60}:{duration_sec % 60:02d}"


def group_stats_by_season(view: ProfileView) -> dict[str, list[StatLineResponse]]:
    seasons: dict[str, list[StatLineResponse]] = {}
    for line in view.stat_lines:
        seasons.setdefault(line.season, []).append(line)
    return seasons


templates = create_template_environment("marquee.outreach")
templates.globals.update(
    join_details=join_details,
    format_gpa=format_gpa,
    format_class=format_class,
    format_date=format_date,
    format_duration=format_duration,
    group_stats_by_season=group_stats_by_season,
)
