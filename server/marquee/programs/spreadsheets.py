"""The CSV files that a leader saves: the roster export and the import template."""

import csv
import io
from collections.abc import Iterable, Sequence

from marquee.catalog.disciplines import get_discipline
from marquee.programs.dashboard_schemas import RosterStudent

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
TEMPLATE_HEADERS = [
    "Name",
    "Email",
    "Grad year",
    "Track",
    "Discipline",
    "Birth date",
    "Parent email",
    "Team",
]
EXPORT_HEADERS = [
    "Name",
    "Team",
    "Grad year",
    "Discipline",
    "Completeness %",
    "Tasks done",
    "Tasks total",
    "Last active",
]


def write_template() -> bytes:
    return write_csv([TEMPLATE_HEADERS])


def write_export(students: Iterable[RosterStudent]) -> bytes:
    return write_csv([EXPORT_HEADERS, *map(build_export_row, students)])


def build_export_row(student: RosterStudent) -> list[object]:
    return [
        student.display_name,
        student.team,
        student.grad_year,
        get_discipline(student.discipline).label if student.discipline else None,
        student.completeness,
        student.done_task_count,
        student.total_task_count,
        student.last_active_at.date() if student.last_active_at else None,
    ]


def escape_formula(cell: object) -> object:
    """A leading apostrophe makes a spreadsheet keep the cell as text."""
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell


def write_csv(rows: Iterable[Sequence[object]]) -> bytes:
    stream = io.StringIO()
    csv.writer(stream).writerows(map(escape_formula, row) for row in rows)
    # Without a BOM, Excel reads the file as Windows-1252.
    return stream.getvalue().encode("utf-8-sig")
