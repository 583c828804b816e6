"""Chooses what a résumé says, in the athletic or the arts convention."""

from dataclasses import dataclass
from typing import NamedTuple
from zoneinfo import ZoneInfo

from marquee.models.profiles import Track
from marquee.outreach.formatting import (
    format_class,
    format_date,
    format_gpa,
    group_stats_by_season,
    join_details,
)
from marquee.profiles.view import ProfileView


class ResumeRow(NamedTuple):
    lead: str
    detail: str = ""
    aside: str = ""


class ResumeSection(NamedTuple):
    heading: str
    rows: list[ResumeRow]


@dataclass(frozen=True)
class Resume:
    name: str
    headline: str
    subheadline: str
    track: Track
    # Values with their labels, shown large under the name.
    key_figures: list[tuple[str, str]]
    summary: str
    sections: list[ResumeSection]


def list_academic_rows(view: ProfileView) -> list[ResumeRow]:
    rows = [
        ResumeRow("School", view.school_name, format_class(view) or ""),
        ResumeRow("GPA", format_gpa(view) or ""),
        ResumeRow(
            "Tests", join_details(*(f"{test.name} {test.score}" for test in view.test_scores))
        ),
    ]
    return [row for row in rows if row.detail]


def build_resume(view: ProfileView, time_zone: ZoneInfo) -> Resume:
    """Athletes lead with numbers. Artists lead with credits, under a centered name."""
    is_athlete = view.track == Track.ATHLETE
    academics = list_academic_rows(view)
    awards = [ResumeRow(award.title, aside=str(award.year)) for award in view.awards]
    links = [ResumeRow(link.title, link.url) for link in view.film_links]
    if is_athlete:
        stats = [
            ResumeRow(season, join_details(*(f"{line.label} {line.value}" for line in lines)))
            for season, lines in group_stats_by_season(view).items()
        ]
        events = [
            ResumeRow(event.title, aside=format_date(event.starts_at.astimezone(time_zone)))
            for event in view.upcoming_events
        ]
        sections = [
            ResumeSection("Statistics", stats),
            ResumeSection("Academics", academics),
            ResumeSection("Honors", awards),
            ResumeSection("Upcoming schedule", events),
            ResumeSection("Film", links),
        ]
    else:
        credits = [ResumeRow(item.production, item.role, str(item.year)) for item in view.credits]
        sections = [
            ResumeSection("Credits", credits),
            ResumeSection("Education", academics),
            ResumeSection("Awards", awards),
            ResumeSection("Selected work", links),
        ]
    return Resume(
        name=view.display_name,
        headline=join_details(view.discipline_label, *view.position_or_focus),
        subheadline=join_details(format_class(view), view.location),
        track=view.track,
        key_figures=[(stat.value, stat.label) for stat in view.featured_stats if is_athlete],
        summary=view.bio,
        sections=[section for section in sections if section.rows],
    )
