"""Turns search filters into SQL conditions on StudentProfile."""

import re
from collections.abc import Callable
from decimal import Decimal
from functools import lru_cache
from typing import Any

from sqlalchemy import func

from marquee.access.policy import Condition
from marquee.catalog.disciplines import get_discipline, list_disciplines, resolve_position
from marquee.catalog.states import get_region
from marquee.core.clock import get_today
from marquee.discovery.schemas import SearchFilters
from marquee.models.discovery import FOLDED_NAME, fold_accents
from marquee.models.profiles import StudentProfile

# Each builder takes a value from resolve_filter_values, or a bind parameter that stands for it.
CONDITION_BUILDERS: dict[str, Callable[[Any], Condition]] = {
    "track": lambda track: StudentProfile.track == track,
    "discipline": lambda code: StudentProfile.discipline == code,
    "positions": lambda labels: StudentProfile.position_or_focus.bool_op("&&")(labels),
    # Hides the position from the planner, which would take it as independent of the discipline,
    # expect too few rows, and fetch them all instead of stopping after a page.
    "discipline_position": lambda label: func.array_position(
        StudentProfile.position_or_focus, label
    ).is_not(None),
    "team_category": lambda category: StudentProfile.team_category == category,
    "min_grad_year": lambda year: StudentProfile.grad_year >= year,
    "max_grad_year": lambda year: StudentProfile.grad_year <= year,
    # A student too young for a grad year has none, and is not in a past class.
    "current_year": lambda year: (
        (StudentProfile.grad_year >= year) | StudentProfile.grad_year.is_(None)
    ),
    "min_gpa": lambda gpa: StudentProfile.normalized_gpa >= gpa,
    "states": lambda codes: StudentProfile.state.in_(codes),
    "has_video": lambda has_video: StudentProfile.has_video == has_video,
    "name_pattern": lambda pattern: FOLDED_NAME.like(fold_accents(pattern)),
}


def resolve_filter_values(filters: SearchFilters) -> dict[str, Any]:
    """Returns the value of each active condition, by its key in CONDITION_BUILDERS."""
    region_states = get_region(filters.region).state_codes if filters.region else []
    current_year = get_today().year
    values = {
        "track": None if is_track_implied(filters) else filters.track,
        "discipline": filters.discipline,
        **resolve_position_values(filters.position_or_focus, filters.discipline),
        "team_category": filters.team_category,
        "min_grad_year": filters.min_grad_year,
        "max_grad_year": filters.max_grad_year,
        "current_year": current_year if excludes_past_classes(filters, current_year) else None,
        "min_gpa": None if filters.min_gpa is None else Decimal(str(filters.min_gpa)),
        "states": sorted({*filters.state, *region_states}) or None,
        # hasVideo=false is an unchecked box, not a search for profiles without video.
        "has_video": filters.has_video or None,
        "name_pattern": build_substring_pattern(filters.name) if filters.name else None,
    }
    return {key: value for key, value in values.items() if value is not None}


def build_filter_conditions(values: dict[str, Any]) -> list[Condition]:
    return [CONDITION_BUILDERS[key](value) for key, value in values.items()]


def is_track_implied(filters: SearchFilters) -> bool:
    """The planner takes conditions as independent, so a redundant one lowers its row estimate."""
    return filters.discipline is not None and (
        get_discipline(filters.discipline).track == filters.track
    )


def excludes_past_classes(filters: SearchFilters, current_year: int) -> bool:
    """Past classes match only a range that has its own start, or that ends in the past."""
    ends_in_past = filters.max_grad_year is not None and filters.max_grad_year < current_year
    return filters.min_grad_year is None and not ends_in_past


def resolve_position_values(text: str | None, discipline_code: str | None) -> dict[str, Any]:
    if text is None:
        return {}
    if discipline_code is None:
        return {"positions": list_position_labels(text)}
    return {"discipline_position": resolve_position(get_discipline(discipline_code), text)}


@lru_cache(maxsize=1024)
def list_position_labels(text: str) -> list[str]:
    """Returns the stored labels that `text` can name, as a label or as an alias."""
    return sorted({resolve_position(discipline, text) for discipline in list_disciplines()})


def build_substring_pattern(text: str) -> str:
    escaped_text = re.sub(r"([\\%_])", r"\\\1", text.lower())
    return f"%{escaped_text}%"
