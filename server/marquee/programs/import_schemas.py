from datetime import date
from typing import Annotated

from pydantic import Field, Json, StringConstraints
from pydantic.json_schema import WithJsonSchema

from marquee.catalog.limits import LIMITS
from marquee.core.schemas import ApiModel, RequestModel
from marquee.models.profiles import Track
from marquee.models.programs import Recipient
from marquee.programs.roster_file.columns import ColumnKind
from marquee.programs.roster_file.dates import DateOrder
from marquee.programs.roster_file.records import RosterRecord
from marquee.programs.roster_file.table import clean_cell
from marquee.programs.roster_file.validation import MAX_TEXT_LENGTH, RowErrorCode, RowField

ShortText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]
EmailText = Annotated[str, StringConstraints(max_length=254)]
Year = Annotated[int, Field(ge=1000, le=9999)]


class RosterRowInput(RequestModel):
    """A student's details as the leader typed them. They pass the same checks as a file's row."""

    name: ShortText
    email: EmailText | None = None
    parent_email: EmailText | None = None
    grad_year: Year | None = None
    birth_date: date | None = None
    discipline: ShortText
    team: ShortText | None = None

    def build_record(self, row_number: int = 0) -> RosterRecord:
        return RosterRecord(
            row_number=row_number,
            name=clean_cell(self.name),
            email=self.email or "",
            parent_email=self.parent_email or "",
            grad_year=str(self.grad_year or ""),
            birth_date=str(self.birth_date or ""),
            discipline=self.discipline,
            team=clean_cell(self.team or ""),
        )


class EditedRow(RosterRowInput):
    index: int


class ImportOptions(RequestModel):
    dry_run: bool = False
    default_track: Annotated[Track | None, WithJsonSchema({"enum": list(Track)})] = None
    default_discipline: ShortText = ""
    default_grad_year: Year | None = None
    default_team: ShortText = ""
    date_order: Annotated[DateOrder | None, WithJsonSchema({"enum": list(DateOrder)})] = None
    edited_rows: Annotated[
        Json[Annotated[list[EditedRow], Field(max_length=LIMITS.roster_row_count)]],
        WithJsonSchema({"type": "string", "description": "JSON: RosterRowInput with index[]"}),
    ] = Field(default_factory=list)


class MatchedColumn(ApiModel):
    header: str
    kind: ColumnKind


class ImportRowError(ApiModel):
    field: RowField
    code: RowErrorCode
    # The cell that caused the error; empty where the cell was.
    value: str


class ImportRow(ApiModel):
    # Identifies the row in an edit. A row number does not: siblings can share one.
    index: int
    row_number: int
    name: str
    email: str | None
    parent_email: str | None
    grad_year: int | None
    birth_date: date | None
    track: Track | None
    discipline: str | None
    team: str | None
    # Null for a row with errors.
    recipient: Recipient | None
    duplicate_row_number: int | None
    errors: list[ImportRowError]


class ImportResult(ApiModel):
    columns: list[MatchedColumn]
    ignored_column_count: int
    date_order: DateOrder
    is_date_order_ambiguous: bool
    rows: list[ImportRow]
    # Zero in a dry run.
    invited_count: int
