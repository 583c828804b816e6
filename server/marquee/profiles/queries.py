"""Reads of a profile and its child rows. Callers check access."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.models.media import MediaItem, MediaStatus
from marquee.models.profiles import (
    Award,
    Credit,
    ScheduleEvent,
    SectionRow,
    StatLine,
)

Row = TypeVar("Row", bound=SectionRow)

YEAR_PATTERN = re.compile(r"\b20\d\d\b")


@dataclass(frozen=True)
class ProfileRows:
    """A profile's child rows, each list in display order."""

    stat_lines: Sequence[StatLine]
    credits: Sequence[Credit]
    awards: Sequence[Award]
    events: Sequence[ScheduleEvent]
    ready_media: Sequence[MediaItem]


def list_section_rows(session: Session, model: type[Row], profile_id: UUID) -> Sequence[Row]:
    return session.scalars(
        select(model).where(model.profile_id == profile_id).order_by(model.sort_index)
    ).all()


def list_ready_media(session: Session, profile_id: UUID) -> Sequence[MediaItem]:
    return session.scalars(
        select(MediaItem)
        .where(MediaItem.profile_id == profile_id, MediaItem.status == MediaStatus.READY)
        .order_by(MediaItem.sort_index, MediaItem.created_at)
    ).all()


def parse_season_year(stat_line: StatLine) -> int:
    """season is free text, such as "Fall 2026" or "2025-26". Without a year it gives 0."""
    match = YEAR_PATTERN.search(stat_line.season)
    return int(match.group()) if match else 0


def load_profile_rows(session: Session, profile_id: UUID) -> ProfileRows:
    stat_lines = list_section_rows(session, StatLine, profile_id)
    credits = list_section_rows(session, Credit, profile_id)
    awards = list_section_rows(session, Award, profile_id)
    events = list_section_rows(session, ScheduleEvent, profile_id)
    return ProfileRows(
        stat_lines=sorted(stat_lines, key=parse_season_year, reverse=True),
        credits=sorted(credits, key=lambda credit: credit.year, reverse=True),
        awards=sorted(awards, key=lambda award: award.year, reverse=True),
        events=sorted(events, key=lambda event: event.starts_at),
        ready_media=list_ready_media(session, profile_id),
    )
