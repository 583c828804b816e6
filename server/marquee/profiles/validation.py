"""Rules that depend on the date or on more than one field."""

from datetime import date

from marquee.access.age import get_latest_birth_date, is_under_13
from marquee.catalog.disciplines import get_discipline
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_today
from marquee.models.profiles import Track
from marquee.profiles.errors import (
    BirthDateOutOfRangeError,
    DisciplineTrackMismatchError,
    GradYearOutOfRangeError,
    GradYearRequiredError,
)

# Wide on purpose: the bounds catch a mistyped year and reveal nothing about the age of consent.
MIN_STUDENT_AGE = 4
MAX_STUDENT_AGE = 100


def validate_birth_date(birth_date: date) -> None:
    earliest_date = get_latest_birth_date(MAX_STUDENT_AGE)
    latest_date = get_latest_birth_date(MIN_STUDENT_AGE)
    if not earliest_date <= birth_date <= latest_date:
        raise BirthDateOutOfRangeError(
            f"birthDate must be between {earliest_date} and {latest_date}", field="birthDate"
        )


def validate_grad_year(grad_year: int | None, birth_date: date) -> None:
    """Under 13 the year may be empty, since it can lie beyond the allowed range."""
    if grad_year is None:
        if not is_under_13(birth_date):
            raise GradYearRequiredError("gradYear is required from age 13", field="gradYear")
        return
    first_year = get_today().year
    last_year = first_year + LIMITS.max_years_to_graduation
    if not first_year <= grad_year <= last_year:
        raise GradYearOutOfRangeError(
            f"gradYear must be between {first_year} and {last_year}, got {grad_year}",
            field="gradYear",
        )


def validate_discipline_track(discipline_code: str, track: Track) -> None:
    if get_discipline(discipline_code).track != track:
        raise DisciplineTrackMismatchError(
            f"discipline {discipline_code} is not in track {track}", field="discipline"
        )
