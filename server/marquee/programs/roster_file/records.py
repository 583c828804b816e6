"""Reads a roster file into one text record per student."""

import re
from dataclasses import dataclass

from marquee.programs.errors import (
    RosterColumnsMissingError,
    RosterFileEmptyError,
)
from marquee.programs.roster_file.columns import Column, ColumnKind
from marquee.programs.roster_file.dates import DateOrder, detect_date_order, is_order_dependent
from marquee.programs.roster_file.names import normalize_full_name
from marquee.programs.roster_file.table import Table, TableRow, read_table
from marquee.programs.roster_file.tracks import find_track

_BLANK_PLACEHOLDER = re.compile(
    r"#?n/?a|none|null|nil|nan|unknown|tb[ad]|no e-?mail|[-\u2013\u2014?.]+", re.IGNORECASE
)


@dataclass(frozen=True)
class RosterRecord:
    """A row's values before validation. An empty string is a missing value."""

    row_number: int
    name: str = ""
    email: str = ""
    parent_email: str = ""
    grad_year: str = ""
    birth_date: str = ""
    track: str = ""
    discipline: str = ""
    team: str = ""


@dataclass(frozen=True)
class RosterDefaults:
    """Values for a missing column or an empty cell."""

    grad_year: str = ""
    discipline: str = ""
    team: str = ""


@dataclass(frozen=True)
class RosterFile:
    columns: list[Column]
    ignored_column_count: int
    records: list[RosterRecord]
    date_order: DateOrder
    is_date_order_ambiguous: bool


def read_roster_file(content: bytes, defaults: RosterDefaults, *, max_row_count: int) -> RosterFile:
    """Raises InvalidInputError when `content` is not a roster with at least one student."""
    table = read_table(content, max_row_count=max_row_count)
    columns = _drop_unrelated_track_column(table)
    _require_columns({column.kind for column in columns}, defaults)
    if not table.rows:
        raise RosterFileEmptyError("The file has a header but no data rows.")

    kinds = {column.kind for column in columns}
    records = [_build_record(row, kinds, defaults) for row in table.rows]
    birth_dates = [record.birth_date for record in records]
    birth_date_header = next(
        (column.header for column in columns if column.kind is ColumnKind.BIRTH_DATE), ""
    )
    date_order = detect_date_order(birth_dates, header=birth_date_header)
    return RosterFile(
        columns=columns,
        ignored_column_count=table.ignored_column_count + len(table.columns) - len(columns),
        records=records,
        date_order=date_order or DateOrder.MONTH_FIRST,
        is_date_order_ambiguous=date_order is None and any(map(is_order_dependent, birth_dates)),
    )


def _drop_unrelated_track_column(table: Table) -> list[Column]:
    """School systems also call a calendar or a course of study "Track"."""
    tracks = {value for row in table.rows for value in row.cells.get(ColumnKind.TRACK, [])}
    if not tracks or any(map(find_track, tracks)):
        return table.columns
    return [column for column in table.columns if column.kind is not ColumnKind.TRACK]


def _require_columns(kinds: set[ColumnKind], defaults: RosterDefaults) -> None:
    is_present_by_field = {
        "name": kinds & {ColumnKind.FULL_NAME, ColumnKind.FIRST_NAME},
        "email": kinds & {ColumnKind.EMAIL, ColumnKind.PARENT_EMAIL},
        "gradYear": kinds & {ColumnKind.GRAD_YEAR, ColumnKind.GRADE} or defaults.grad_year,
        "discipline": kinds & {ColumnKind.DISCIPLINE} or defaults.discipline,
    }
    missing_fields = [field for field, is_present in is_present_by_field.items() if not is_present]
    if missing_fields:
        raise RosterColumnsMissingError(missing_fields)


def _build_record(row: TableRow, kinds: set[ColumnKind], defaults: RosterDefaults) -> RosterRecord:
    def get_value(kind: ColumnKind) -> str:
        values = row.cells.get(kind, []) if kind in kinds else []
        return next((value for value in values if not _BLANK_PLACEHOLDER.fullmatch(value)), "")

    return RosterRecord(
        row_number=row.number,
        name=_build_name(row),
        email=get_value(ColumnKind.EMAIL),
        parent_email=get_value(ColumnKind.PARENT_EMAIL),
        grad_year=(
            get_value(ColumnKind.GRAD_YEAR) or get_value(ColumnKind.GRADE) or defaults.grad_year
        ),
        birth_date=get_value(ColumnKind.BIRTH_DATE),
        track=get_value(ColumnKind.TRACK),
        discipline=get_value(ColumnKind.DISCIPLINE) or defaults.discipline,
        team=get_value(ColumnKind.TEAM) or defaults.team,
    )


def _build_name(row: TableRow) -> str:
    # Placeholders stay: Na, Nil and Null are real names.
    full_name, first_name, last_name = (
        row.cells.get(kind, [""])[0]
        for kind in (ColumnKind.FULL_NAME, ColumnKind.FIRST_NAME, ColumnKind.LAST_NAME)
    )
    if not full_name or (first_name and last_name):
        return f"{first_name} {last_name}".strip()
    # Beside a "Surname" column, "Name" holds the given name.
    if last_name and last_name not in full_name:
        return f"{full_name} {last_name}"
    return normalize_full_name(full_name)
