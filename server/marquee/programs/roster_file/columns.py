"""Matches the cells of a header row to roster fields."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import cached_property


class ColumnKind(StrEnum):
    FULL_NAME = "name"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    EMAIL = "email"
    PARENT_EMAIL = "parentEmail"
    GRAD_YEAR = "gradYear"
    GRADE = "grade"
    BIRTH_DATE = "birthDate"
    TRACK = "track"
    DISCIPLINE = "discipline"
    TEAM = "team"


@dataclass(frozen=True)
class Column:
    index: int
    header: str
    kind: ColumnKind

    @cached_property
    def student_number(self) -> int | None:
        """2 for "athlete_2_dob": a registration export puts siblings on one row."""
        match = _STUDENT_NUMBER_PATTERN.search(self.header.lower())
        return int(match[1]) if match else None


# Patterns match a header reduced to lower-case letters, so that case, spacing, punctuation and
# numbering ("athlete_1_dob", "Athlete DOB") need no aliases of their own.
_STUDENT = (
    "(?:(?:student|athlete|player|participant|child|member|performer|dancer|swimmer|camper)s?)"
)
_PARENT = "(?:(?:parent|guardian|mother|father|mom|dad|family|household|caregiver)s?)"
_QUALIFIER = (
    "(?:of|the|or|and|your|whatis|hs|highschool|current|expected|anticipated|legal|primary|main"
    "|optional|required|mmdd(?:yy)+|ddmm(?:yy)+|(?:yy)+mmdd)"
)
_EMAIL = "(?:(?:school|personal|home|work|contact|preferred)?e?mail(?:address|addr|id)?(?:s|es)?)"

# Each kind lists its aliases best first: of several matching columns, the best one is read.
_ALIASES: dict[ColumnKind, tuple[str, ...]] = {
    ColumnKind.FULL_NAME: (
        "(?:full|display)?names?(?:lastfirst|firstlast|firstandlast)?",
        "(?:last(?:name)?first|first(?:name)?(?:and)?last)(?:name)?",
    ),
    ColumnKind.FIRST_NAME: ("(?:first|given|fore|f)names?|namefirst|first", "preferredname"),
    ColumnKind.LAST_NAME: ("(?:last|family|sur|l)name|namelast|last",),
    ColumnKind.EMAIL: (_EMAIL,),
    ColumnKind.PARENT_EMAIL: (
        f"(?:{_PARENT}{_QUALIFIER}*)+{_EMAIL}",
        f"{_EMAIL}(?:{_QUALIFIER}*{_PARENT})+",
    ),
    ColumnKind.GRAD_YEAR: (
        "(?:grad|graduation|graduating)(?:year|yr|class|date)?|year(?:of)?grad(?:uation)?|yog",
        "class(?:of|year)|cohort(?:year)?",
        "class|year|yr",
    ),
    ColumnKind.GRADE: ("(?:school)?grades?(?:level)?|gr|yearinschool",),
    ColumnKind.BIRTH_DATE: ("birth(?:date|day)|date(?:of)?birth|dob|bday|bdate|born",),
    ColumnKind.TRACK: ("track|athleteorcreative",),
    ColumnKind.DISCIPLINE: (
        "(?:(?:discipline|sport|artform|art|activity)s?(?:or|and)?)+(?:name)?",
        "activities",
    ),
    ColumnKind.TEAM: ("(?:(?:team|ensemble|squad)s?(?:or)?)+(?:name)?", "group|troupe|cast"),
}

_AFFIX = f"(?:{_STUDENT}|{_QUALIFIER})*"
_PATTERNS = [
    (kind, alias_index, re.compile(f"{_AFFIX}(?:{alias}){_AFFIX}"))
    for kind, aliases in _ALIASES.items()
    for alias_index, alias in enumerate(aliases)
]
_STUDENT_PATTERN = re.compile(_STUDENT)
_STUDENT_NUMBER_PATTERN = re.compile(rf"{_STUDENT}[ _#]*([1-9])(?!\d)")
_MAX_HEADER_LENGTH = 60

# Exports list several guardians, and a row may fill in only the second.
_MAX_COLUMN_COUNTS = {ColumnKind.PARENT_EMAIL: 4}
# Without a student number, these columns apply to every sibling on the row.
_FAMILY_KINDS = {ColumnKind.PARENT_EMAIL, ColumnKind.TRACK, ColumnKind.DISCIPLINE, ColumnKind.TEAM}


def match_columns(headers: Sequence[str]) -> list[Column]:
    """Return the columns to read, in file order. Every other column is never looked at."""
    ranked_columns = sorted(
        filter(None, (_rank_column(index, header) for index, header in enumerate(headers))),
        key=lambda ranked_column: ranked_column[0],
    )
    columns: list[Column] = []
    for _, column in ranked_columns:
        kept_count = sum(_is_same_field(kept, column) for kept in columns)
        if kept_count < _MAX_COLUMN_COUNTS.get(column.kind, 1):
            columns.append(column)
    return sorted(columns, key=lambda column: column.index)


def group_columns_by_student(columns: Sequence[Column]) -> list[list[Column]]:
    """Return the first student's columns, then each sibling's, their own before the family's."""
    first_columns = [column for column in columns if column.student_number in (None, 1)]
    sibling_numbers = {column.student_number or 1 for column in columns} - {1}
    family_columns = [
        column
        for column in columns
        if column.student_number is None and column.kind in _FAMILY_KINDS
    ]
    return [first_columns] + [
        [column for column in columns if column.student_number == number] + family_columns
        for number in sorted(sibling_numbers)
    ]


def _is_same_field(first: Column, second: Column) -> bool:
    return first.kind is second.kind and (first.student_number or 1) == (second.student_number or 1)


def _rank_column(index: int, header: str) -> tuple[tuple[int, bool], Column] | None:
    """Return the column with its sort key: "Student Email" ranks before a bare "Email"."""
    if len(header) > _MAX_HEADER_LENGTH or "@" in header:
        return None
    letters = re.sub("[^a-z]", "", header.lower())
    # A bare "Player" is the last resort for a name, and "Player #" is a number.
    if _STUDENT_PATTERN.fullmatch(letters) and "#" not in header:
        return (len(_PATTERNS), False), Column(index, header, ColumnKind.FULL_NAME)
    for kind, alias_index, pattern in _PATTERNS:
        if pattern.fullmatch(letters):
            is_unqualified = _STUDENT_PATTERN.search(letters) is None
            return (alias_index, is_unqualified), Column(index, header, kind)
    return None
