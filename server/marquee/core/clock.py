"""The single source of time. SQL never calls now(), so tests control every timestamp."""

from datetime import UTC, date, datetime


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today() -> date:
    return get_now().date()
