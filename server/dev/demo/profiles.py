"""Fills the demo profiles with the content of profiles.yaml."""

from datetime import timedelta
from decimal import Decimal
from pathlib import Path
from typing import Any

import yaml
from sqlalchemy.orm import Session

from dev.demo.accounts import get_demo_profile
from marquee.core.clock import get_now
from marquee.models.profiles import Award, Credit, ScheduleEvent, StatLine, StudentProfile, Track
from marquee.profiles.derived import refresh_profile

CONTENT_PATH = Path(__file__).with_suffix(".yaml")
VENUES_BY_TRACK = {Track.ATHLETE: "Regional sports complex", Track.CREATIVE: "Civic arts center"}
EVENT_HOUR_UTC = 19


def fill_columns(profile: StudentProfile, content: dict[str, Any]) -> None:
    profile.school_name = content.get("school", "")
    profile.position_or_focus = content.get("positions", [])
    profile.bio = content.get("bio", "")
    if "gpa" not in content:
        return
    profile.gpa = Decimal(str(content["gpa"]))
    profile.gpa_scale = 5 if profile.gpa > 4 else 4
    if profile.grad_year is not None and profile.grad_year <= get_now().year + 1:
        profile.test_scores = [{"name": "SAT", "score": int(profile.gpa * 34) * 10}]


def add_rows(session: Session, profile: StudentProfile, content: dict[str, Any]) -> None:
    now = get_now()
    last_year = now.year - 1
    stat_lines = [
        StatLine(
            season=f"{last_year - season_index} season",
            label=label,
            value=values[season_index],
            featured=season_index == 0,
        )
        for season_index in range(2)
        for label, values in content.get("stats", {}).items()
    ]
    credits = [
        Credit(role=role, production=production, year=last_year - index // 2)
        for index, (role, production) in enumerate(content.get("credits", []))
    ]
    awards = [
        Award(title=title, year=last_year - index)
        for index, title in enumerate(content.get("awards", []))
    ]
    first_start = now.replace(hour=EVENT_HOUR_UTC, minute=0, second=0, microsecond=0)
    events = [
        ScheduleEvent(
            title=title,
            starts_at=first_start + timedelta(days=12 + 17 * index),
            location=f"{VENUES_BY_TRACK[profile.track]}, {profile.city}",
        )
        for index, title in enumerate(content.get("events", []))
    ]
    for sort_index, row in enumerate([*stat_lines, *credits, *awards, *events]):
        row.profile_id = profile.id
        row.sort_index = sort_index
        session.add(row)


def seed_profiles(session: Session) -> None:
    content_by_name = yaml.safe_load(CONTENT_PATH.read_text(encoding="utf-8"))
    for index, (name, content) in enumerate(content_by_name.items()):
        profile = get_demo_profile(session, name)
        fill_columns(profile, content)
        add_rows(session, profile, content)
        profile.updated_at = get_now() - timedelta(hours=7 * index)
        refresh_profile(session, profile.id, is_visible_change=False)
