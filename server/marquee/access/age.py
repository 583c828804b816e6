"""Age thresholds, computed on each call from the calendar birth date."""

from datetime import date

from marquee.core.clock import get_today

CONSENT_AGE = 13
ADULT_AGE = 18


def get_latest_birth_date(age: int) -> date:
    """The latest birth date of someone who is at least `age` years old today."""
    today = get_today()
    day = 28 if (today.month, today.day) == (2, 29) else today.day
    return date(today.year - age, today.month, day)


def is_under_13(birth_date: date) -> bool:
    return birth_date > get_latest_birth_date(CONSENT_AGE)


def is_minor(birth_date: date) -> bool:
    return birth_date > get_latest_birth_date(ADULT_AGE)
