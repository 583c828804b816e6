"""Validates roster records and decides who receives each invitation."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum, auto
from hashlib import sha256

from marquee.access.age import get_latest_birth_date, is_under_13
from marquee.catalog.disciplines import find_discipline
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_today
from marquee.models.profiles import Track
from marquee.models.programs import Recipient
from marquee.programs.roster_file.dates import DateOrder, parse_date
from marquee.programs.roster_file.emails import parse_email
from marquee.programs.roster_file.grad_years import parse_grad_year
from marquee.programs.roster_file.records import RosterRecord
from marquee.programs.roster_file.tracks import find_track

MAX_TEXT_LENGTH = 80
# A birth date outside these ages is a typo, a registration date or a coach's row.
MIN_STUDENT_AGE = 3
MAX_STUDENT_AGE = 30


class RowField(StrEnum):
    FULL_NAME = "name"
    EMAIL = "email"
    PARENT_EMAIL = "parentEmail"
    GRAD_YEAR = "gradYear"
    BIRTH_DATE = "birthDate"
    TRACK = "track"
    DISCIPLINE = "discipline"
    TEAM = "team"


class RowErrorCode(StrEnum):
    REQUIRED = auto()
    INVALID = auto()
    TOO_LONG = auto()
    OUT_OF_RANGE = auto()
    TRACK_MISMATCH = auto()
    REQUIRED_UNDER_13 = auto()
    REQUIRED_WITHOUT_PARENT = auto()
    DUPLICATE = auto()
    ALREADY_INVITED = auto()


@dataclass(frozen=True)
class RowError:
    field: RowField
    code: RowErrorCode
    value: str


@dataclass
class RosterRow:
    """A validated record. A malformed email stays as typed, so that the leader can correct it."""

    row_number: int
    name: str
    email: str | None = None
    parent_email: str | None = None
    grad_year: int | None = None
    birth_date: date | None = None
    track: Track | None = None
    discipline: str | None = None
    team: str | None = None
    recipient: Recipient | None = None
    duplicate_row_number: int | None = None
    errors: list[RowError] = field(default_factory=list)

    @property
    def duplicate_key(self) -> str:
        """Siblings share a parent email, so without a student email the name tells them apart."""
        identity = self.email or f"{self.name.casefold()} <{self.parent_email}>"
        return sha256(identity.encode()).hexdigest()

    def add_error(self, row_field: RowField, code: RowErrorCode, value: str = "") -> None:
        self.errors.append(RowError(row_field, code, value[:MAX_TEXT_LENGTH]))
        self.recipient = None

    def add_duplicate_error(self, code: RowErrorCode) -> None:
        self.add_error(RowField.EMAIL if self.email else RowField.FULL_NAME, code)

    def has_error(self, *row_fields: RowField) -> bool:
        return any(error.field in row_fields for error in self.errors)


@dataclass(frozen=True)
class ValidationContext:
    date_order: DateOrder = DateOrder.MONTH_FIRST
    # Files a discipline that the catalog lacks under this track's "Other".
    default_track: Track | None = None


def validate_records(
    records: Iterable[RosterRecord], context: ValidationContext
) -> list[RosterRow]:
    """Validate each record, and flag those that repeat an earlier valid one."""
    rows = [validate_record(record, context) for record in records]
    first_row_numbers: dict[str, int] = {}
    for row in rows:
        if row.duplicate_key in first_row_numbers:
            row.duplicate_row_number = first_row_numbers[row.duplicate_key]
            row.add_duplicate_error(RowErrorCode.DUPLICATE)
        elif not row.errors:
            first_row_numbers[row.duplicate_key] = row.row_number
    return rows


def validate_record(record: RosterRecord, context: ValidationContext) -> RosterRow:
    row = RosterRow(record.row_number, record.name[:MAX_TEXT_LENGTH])
    _validate_names(row, record)
    _validate_emails(row, record)
    _validate_birth_date(row, record, context)
    _validate_grad_year(row, record)
    _validate_discipline(row, record, context.default_track)
    recipient = _choose_recipient(row)
    row.recipient = None if row.errors else recipient
    return row


def _validate_names(row: RosterRow, record: RosterRecord) -> None:
    if not record.name:
        row.add_error(RowField.FULL_NAME, RowErrorCode.REQUIRED)
    elif len(record.name) > MAX_TEXT_LENGTH:
        row.add_error(RowField.FULL_NAME, RowErrorCode.TOO_LONG)
    row.team = record.team[:MAX_TEXT_LENGTH] or None
    if len(record.team) > MAX_TEXT_LENGTH:
        row.add_error(RowField.TEAM, RowErrorCode.TOO_LONG)


def _validate_emails(row: RosterRow, record: RosterRecord) -> None:
    row.email = _validate_email(row, RowField.EMAIL, record.email)
    row.parent_email = _validate_email(row, RowField.PARENT_EMAIL, record.parent_email)
    # Registration forms repeat the parent's address for a child who has none.
    if row.email == row.parent_email and not row.has_error(RowField.EMAIL):
        row.email = None


def _validate_email(row: RosterRow, row_field: RowField, value: str) -> str | None:
    if not value:
        return None
    email = parse_email(value)
    if email is None:
        row.add_error(row_field, RowErrorCode.INVALID, value)
    return email or value[:MAX_TEXT_LENGTH]


def _validate_birth_date(row: RosterRow, record: RosterRecord, context: ValidationContext) -> None:
    if not record.birth_date:
        return
    birth_date = parse_date(record.birth_date, order=context.date_order, today=get_today())
    if birth_date is None:
        row.add_error(RowField.BIRTH_DATE, RowErrorCode.INVALID, record.birth_date)
    elif not (
        get_latest_birth_date(MAX_STUDENT_AGE)
        <= birth_date
        <= get_latest_birth_date(MIN_STUDENT_AGE)
    ):
        row.add_error(RowField.BIRTH_DATE, RowErrorCode.OUT_OF_RANGE, record.birth_date)
    else:
        row.birth_date = birth_date


def _validate_grad_year(row: RosterRow, record: RosterRecord) -> None:
    today = get_today()
    if not record.grad_year:
        if not _is_known_child(row):
            row.add_error(RowField.GRAD_YEAR, RowErrorCode.REQUIRED)
        return
    row.grad_year = parse_grad_year(record.grad_year, today=today)
    if row.grad_year is None:
        row.add_error(RowField.GRAD_YEAR, RowErrorCode.INVALID, record.grad_year)
    elif not today.year <= row.grad_year <= today.year + LIMITS.max_years_to_graduation:
        row.add_error(RowField.GRAD_YEAR, RowErrorCode.OUT_OF_RANGE, str(row.grad_year))


def _validate_discipline(row: RosterRow, record: RosterRecord, default_track: Track | None) -> None:
    stated_track = find_track(record.track)
    if record.track and stated_track is None:
        row.add_error(RowField.TRACK, RowErrorCode.INVALID, record.track)
    if not record.discipline:
        row.add_error(RowField.DISCIPLINE, RowErrorCode.REQUIRED)
        return

    track = stated_track or default_track
    discipline = find_discipline(record.discipline, track)
    if discipline is None and default_track is not None:
        discipline = find_discipline("other", track)
    if discipline is None:
        row.add_error(RowField.DISCIPLINE, RowErrorCode.INVALID, record.discipline)
        return
    row.discipline, row.track = discipline.code, discipline.track
    if stated_track not in (None, discipline.track):
        row.add_error(RowField.TRACK, RowErrorCode.TRACK_MISMATCH, record.track)


def _choose_recipient(row: RosterRow) -> Recipient | None:
    """A student is mailed only when known to be 13 or older."""
    if row.has_error(RowField.BIRTH_DATE):
        return None
    if row.email and row.birth_date and not _is_known_child(row):
        return Recipient.STUDENT
    if row.parent_email:
        return Recipient.PARENT
    if _is_known_child(row):
        row.add_error(RowField.PARENT_EMAIL, RowErrorCode.REQUIRED_UNDER_13)
    elif row.email:
        row.add_error(RowField.BIRTH_DATE, RowErrorCode.REQUIRED_WITHOUT_PARENT)
    else:
        row.add_error(RowField.EMAIL, RowErrorCode.REQUIRED)
    return None


def _is_known_child(row: RosterRow) -> bool:
    return row.birth_date is not None and is_under_13(row.birth_date)
