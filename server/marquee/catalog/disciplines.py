"""Sports and creative disciplines, with their positions and suggested stats."""

import re
from functools import cache
from typing import Annotated, Any

from pydantic import AfterValidator, field_validator
from pydantic_core import PydanticCustomError

from marquee.catalog.data_files import normalize_name, read_data_file
from marquee.core.schemas import ApiModel
from marquee.models.media import MediaKind
from marquee.models.profiles import Track

FILE_NAMES_BY_TRACK = {Track.ATHLETE: "sports.yaml", Track.CREATIVE: "arts.yaml"}

# Rosters name the team rather than the sport: "Varsity Girls Soccer", "U17 Boys Lacrosse".
TEAM_QUALIFIER_PATTERN = re.compile(
    r"\b(junior varsity|varsity|jv|freshman|boys|girls|mens|womens|coed|club|team|u\d+|\d+u)\b"
)


class Position(ApiModel):
    """A position (athletes) or focus area (creatives). Profiles store the label."""

    label: str
    aliases: list[str]


class SuggestedStat(ApiModel):
    label: str
    unit: str | None = None
    example: str


class Discipline(ApiModel):
    code: str
    label: str
    track: Track
    aliases: list[str]
    # An Ionicons glyph name.
    icon: str
    positions: list[Position]
    stats: list[SuggestedStat] = []
    primary_media_kind: MediaKind = MediaKind.VIDEO
    media_headline: str
    media_tips: list[str]
    # Guided-prompt examples by section name.
    examples: dict[str, str]

    @field_validator("positions", mode="before")
    @classmethod
    def expand_positions(cls, aliases_by_label: dict[str, list[Any]]) -> list[Position]:
        return [
            Position(label=label, aliases=[str(alias) for alias in aliases])
            for label, aliases in aliases_by_label.items()
        ]


@cache
def load_disciplines_by_code() -> dict[str, Discipline]:
    return {
        entry["code"]: Discipline(track=track, **entry)
        for track, file_name in FILE_NAMES_BY_TRACK.items()
        for entry in read_data_file(file_name)
    }


@cache
def build_name_index() -> dict[str, list[Discipline]]:
    """Maps each normalized code, label and alias to the disciplines that use it."""
    index: dict[str, list[Discipline]] = {}
    for discipline in list_disciplines():
        names = (discipline.code, discipline.label, *discipline.aliases)
        for name in {normalize_name(name) for name in names}:
            index.setdefault(name, []).append(discipline)
    return index


def list_disciplines() -> tuple[Discipline, ...]:
    return tuple(load_disciplines_by_code().values())


def get_discipline(code: str) -> Discipline:
    """Raises KeyError for a code that is not in the catalog."""
    return load_disciplines_by_code()[code]


def find_discipline(text: str, track: Track | None = None) -> Discipline | None:
    """Matches a code, label or alias. track only resolves a name that both tracks use."""
    index = build_name_index()
    name = normalize_name(text)
    unqualified_name = normalize_name(TEAM_QUALIFIER_PATTERN.sub("", name))
    matches = index.get(name) or index.get(unqualified_name, [])
    if len(matches) > 1:
        matches = [discipline for discipline in matches if discipline.track == track]
    return matches[0] if matches else None


def resolve_position(discipline: Discipline, text: str) -> str:
    """Returns the catalog label that text names, or text itself for a custom position."""
    name = normalize_name(text)
    for position in discipline.positions:
        if name in map(normalize_name, (position.label, *position.aliases)):
            return position.label
    return text


def validate_discipline_code(code: str) -> str:
    if code not in load_disciplines_by_code():
        raise PydanticCustomError("unknown_discipline", "discipline is not a catalog code")
    return code


DisciplineCode = Annotated[str, AfterValidator(validate_discipline_code)]
