"""Turns a roster file into invitations."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import Session

from marquee.catalog.limits import LIMITS
from marquee.programs import invitations
from marquee.programs.import_schemas import ImportOptions, ImportResult, ImportRow, MatchedColumn
from marquee.programs.roster_file.dates import DateOrder
from marquee.programs.roster_file.records import RosterDefaults, RosterFile, read_roster_file
from marquee.programs.roster_file.validation import (
    RosterRow,
    RowErrorCode,
    ValidationContext,
    validate_records,
)


@dataclass(frozen=True)
class ParsedRoster:
    file: RosterFile
    date_order: DateOrder
    rows: list[RosterRow]


def parse_roster(content: bytes, options: ImportOptions) -> ParsedRoster:
    """Needs no database connection, so a large file holds none while it is parsed."""
    defaults = RosterDefaults(
        grad_year=str(options.default_grad_year or ""),
        discipline=options.default_discipline,
        team=options.default_team,
    )
    roster_file = read_roster_file(content, defaults, max_row_count=LIMITS.roster_row_count)
    edits = {row.index: row for row in options.edited_rows}
    records = [
        edits[index].build_record(record.row_number) if index in edits else record
        for index, record in enumerate(roster_file.records)
    ]
    date_order = options.date_order or roster_file.date_order
    rows = validate_records(records, ValidationContext(date_order, options.default_track))
    return ParsedRoster(roster_file, date_order, rows)


def build_import_row(index: int, row: RosterRow) -> ImportRow:
    fields = {name: getattr(row, name) for name in ImportRow.model_fields if name != "index"}
    return ImportRow(index=index, **fields)


def import_parsed_roster(
    session: Session, organization_id: UUID, roster: ParsedRoster, *, dry_run: bool
) -> ImportResult:
    organization = invitations.lock_organization(session, organization_id)
    invited_keys = invitations.find_invited_keys(session, organization_id, roster.rows)
    for row in roster.rows:
        if row.duplicate_key in invited_keys:
            # The student is invited, so nothing else about the row needs a fix.
            row.errors.clear()
            row.add_duplicate_error(RowErrorCode.ALREADY_INVITED)

    new_rows = [] if dry_run else [row for row in roster.rows if not row.errors]
    invitations.create_invitations(session, organization, new_rows)
    return ImportResult(
        columns=[MatchedColumn.model_validate(column) for column in roster.file.columns],
        ignored_column_count=roster.file.ignored_column_count,
        date_order=roster.date_order,
        is_date_order_ambiguous=roster.file.is_date_order_ambiguous,
        rows=[build_import_row(index, row) for index, row in enumerate(roster.rows)],
        invited_count=len(new_rows),
    )
