"""Turns the bytes of a delimited text file into its matched columns and numbered rows."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from charset_normalizer import from_bytes

from marquee.programs.errors import (
    RosterFileEmptyError,
    RosterFileIsWorkbookError,
    RosterFileMalformedError,
    RosterFileNotTextError,
    RosterTooManyRowsError,
)
from marquee.programs.roster_file.columns import (
    Column,
    ColumnKind,
    group_columns_by_student,
    match_columns,
)

_DELIMITERS = (",", ";", "\t", "|")
_HEADER_SEARCH_ROW_COUNT = 50
_HEADER_SEARCH_COLUMN_COUNT = 1000
# The ZIP container of .xlsx, .ods and .numbers, and the OLE container of .xls.
_WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")
_SEPARATOR_LINE = re.compile(r'"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)', re.IGNORECASE)
_INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u2060\ufeff]")
# A spreadsheet keeps a value as text with ="2028" or with a leading apostrophe.
_TEXT_FORMULA = re.compile(r'="(.*)"')
_ESCAPED_FORMULA = re.compile(r"'([=+\-@].*)")
_REPORT_FOOTER = re.compile(
    r"#|(?:grand )?totals?\b|(?:generated|exported|printed)\b|page \d|\d+ [a-z]+$", re.IGNORECASE
)


@dataclass(frozen=True)
class TableRow:
    number: int
    cells: dict[ColumnKind, list[str]]


@dataclass(frozen=True)
class Table:
    columns: list[Column]
    ignored_column_count: int
    rows: list[TableRow]


@dataclass(frozen=True)
class _Header:
    delimiter: str
    row_number: int
    cells: list[str]
    columns: list[Column]


def read_table(content: bytes, *, max_row_count: int) -> Table:
    """Read `content`, numbering rows as a spreadsheet shows them.

    Raises InvalidInputError when the file is not a table or has more than `max_row_count` rows.
    """
    text = _decode_text(content)
    delimiters: tuple[str, ...] = _DELIMITERS
    # Excel hides the sep= line, so it takes no row number.
    if separator_line := _SEPARATOR_LINE.match(text):
        text = text[separator_line.end() :]
        delimiters = (separator_line[1],)

    header = _find_header(text, delimiters)
    rows = list(islice(_read_body(text, header), max_row_count + 1))
    if len(rows) > max_row_count:
        raise RosterTooManyRowsError(
            f"The file has more than {max_row_count} data rows. Split it into smaller files.",
        )
    header_count = sum(1 for cell in header.cells if cell)
    return Table(header.columns, header_count - len(header.columns), rows)


def clean_cell(cell: str) -> str:
    text = " ".join(unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", cell)).split())
    wrapped_text = _TEXT_FORMULA.fullmatch(text) or _ESCAPED_FORMULA.fullmatch(text)
    return wrapped_text[1] if wrapped_text else text


def _decode_text(content: bytes) -> str:
    if content.startswith(_WORKBOOK_SIGNATURES):
        raise RosterFileIsWorkbookError(
            "The file is a spreadsheet workbook (.xlsx, .xls, .numbers). Export it as CSV.",
        )
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=1).best()
    if match is None:
        raise RosterFileNotTextError(
            "The file is not UTF-8, UTF-16 or Windows-1252 text. Export it as CSV UTF-8.",
        )
    text = str(match)
    if not text.strip():
        raise RosterFileEmptyError("The file is empty.")
    return text


def _find_header(text: str, delimiters: tuple[str, ...]) -> _Header:
    """Return the first row that matches the most columns under any of `delimiters`."""
    candidates = [
        header for delimiter in delimiters for header in _list_header_candidates(text, delimiter)
    ]
    return max(
        candidates,
        key=lambda header: len(header.columns),
        default=_Header(delimiters[0], row_number=0, cells=[], columns=[]),
    )


def _list_header_candidates(text: str, delimiter: str) -> Iterator[_Header]:
    try:
        for number, row in islice(_split_rows(text, delimiter), _HEADER_SEARCH_ROW_COUNT):
            cells = [clean_cell(cell) for cell in row[:_HEADER_SEARCH_COLUMN_COUNT]]
            yield _Header(delimiter, number, cells, match_columns(cells))
    except RosterFileMalformedError:
        # Quotes need not balance under a wrong delimiter. Under the right one, _read_body
        # reports the error.
        return


def _read_body(text: str, header: _Header) -> Iterator[TableRow]:
    first_columns, *sibling_column_groups = group_columns_by_student(header.columns)
    for number, row in islice(_split_rows(text, header.delimiter), header.row_number, None):
        # Excel can append a million rows of bare delimiters.
        if not any(row):
            continue
        if _is_student_row(values := _read_values(row, first_columns)):
            yield _build_row(number, values)
        for sibling_columns in sibling_column_groups:
            values = _read_values(row, sibling_columns)
            if _is_student_row(
                [(column, value) for column, value in values if column.student_number]
            ):
                yield _build_row(number, values)


def _read_values(row: list[str], columns: list[Column]) -> list[tuple[Column, str]]:
    return [
        (column, value)
        for column in columns
        if column.index < len(row) and (value := clean_cell(row[column.index]))
    ]


def _build_row(number: int, values: list[tuple[Column, str]]) -> TableRow:
    cells: dict[ColumnKind, list[str]] = {}
    for column, value in values:
        cells.setdefault(column.kind, []).append(value)
    return TableRow(number, cells)


def _is_student_row(values: list[tuple[Column, str]]) -> bool:
    """Return False for an empty row, a rule of dashes, a repeated header and a footer."""
    if all(value == column.header or not re.search(r"\w", value) for column, value in values):
        return False
    has_email = any("@" in value for _, value in values)
    return has_email or len(values) > 2 or _REPORT_FOOTER.match(values[0][1]) is None


def _split_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    # With the appended blank line, the last row is empty unless an unclosed quote consumed it.
    stream = io.StringIO(f"{text}\n\n", newline="")
    number, row = 0, list[str]()
    try:
        for number, row in enumerate(
            csv.reader(stream, delimiter=delimiter, skipinitialspace=True), 1
        ):
            yield number, row
    except csv.Error as error:
        raise RosterFileMalformedError(number + 1) from error
    if row:
        raise RosterFileMalformedError(number)
