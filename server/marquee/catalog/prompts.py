"""Guided prompts: a track's advice for each profile section, with a discipline's example."""

from enum import StrEnum, auto
from functools import cache
from typing import Any

from marquee.catalog.data_files import read_data_file
from marquee.catalog.disciplines import Discipline
from marquee.core.schemas import ApiModel
from marquee.models.profiles import Track

EXAMPLE_STAT_COUNT = 3


class SectionName(StrEnum):
    BASICS = auto()
    ACADEMICS = auto()
    STATS = auto()
    CREDITS = auto()
    MEDIA = auto()
    AWARDS = auto()
    SCHEDULE = auto()
    BIO = auto()


class GuidedPrompt(ApiModel):
    section: SectionName
    headline: str
    # The first tip is also the card's summary.
    tips: list[str]
    example: str


@cache
def load_advice_by_track() -> dict[Track, dict[str, Any]]:
    return {Track(track): advice for track, advice in read_data_file("prompts.yaml").items()}


def format_example_stats(discipline: Discipline) -> str:
    return " · ".join(
        f"{stat.label}: {stat.example} {stat.unit or ''}".strip().replace(" %", "%")
        for stat in discipline.stats[:EXAMPLE_STAT_COUNT]
    )


def build_prompt(discipline: Discipline, section: SectionName) -> GuidedPrompt:
    advice = load_advice_by_track()[discipline.track][section]
    is_media = section == SectionName.MEDIA
    is_stats = section == SectionName.STATS
    return GuidedPrompt(
        section=section,
        headline=discipline.media_headline if is_media else advice["headline"],
        tips=[*discipline.media_tips, *advice["tips"]] if is_media else advice["tips"],
        example=format_example_stats(discipline) if is_stats else discipline.examples[section],
    )


def list_prompts(discipline: Discipline) -> list[GuidedPrompt]:
    """Returns one prompt for each of the seven sections of the discipline's track."""
    section_names = load_advice_by_track()[discipline.track]
    return [build_prompt(discipline, SectionName(name)) for name in section_names]
