"""Parses calendar dates as people and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from enum import StrEnum

from marquee.programs.roster_file.numbers import parse_whole_number


class DateOrder(StrEnum):
    MONTH_FIRST = "monthFirst"
    DAY_FIRST = "dayFirst"


_MONTH_NAMES = (
    "january", "february", "march", "april", "may", "june",
    "july", "august", "september", "october", "november", "december",
)  # fmt: skip
_SPREADSHEET_EPOCH = date(1899, 12, 30)
_TIME_SUFFIX = re.compile(r"(?:t|,? )\d{1,2}:\d{2}.*")
_WEEKDAY_PREFIX = re.compile(r"^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*")
_FILLER = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b|\bof\b")
_MAX_DATE_LENGTH = 60


def detect_date_order(values: Iterable[str], *, header: str = "") -> DateOrder | None:
    """Return the order that most unambiguous `values` use, or else the one that `header` states.

    Return None when neither shows an order.
    """
    day_first_margin = 0
    for value in values:
        if leading_numbers := _get_leading_numbers(value):
            first, second = leading_numbers
            day_first_margin += (first > 12 >= second) - (second > 12 >= first)
    if day_first_margin != 0:
        return DateOrder.DAY_FIRST if day_first_margin > 0 else DateOrder.MONTH_FIRST
    return DateOrder.DAY_FIRST if re.search(r"dd\W?mm", header.lower()) else None


def is_order_dependent(value: str) -> bool:
    """Return whether `value` means two different dates, as 04/02/2010 does."""
    leading_numbers = _get_leading_numbers(value)
    return (
        leading_numbers is not None
        and max(leading_numbers) <= 12
        and leading_numbers[0] != leading_numbers[1]
    )


def parse_date(value: str, *, order: DateOrder, today: date) -> date | None:
    """Return the date that `value` names, or None. A two-digit year is never after `today`."""
    serial_number = parse_whole_number(value)
    if serial_number is not None and 10_000 <= serial_number <= 99_999:
        return _SPREADSHEET_EPOCH + timedelta(days=serial_number)

    parts = _order_parts(_split_parts(value), order)
    if parts is None:
        return None
    year_text, month_text, day_text = parts
    month = int(month_text) if month_text.isdigit() else _find_month(month_text)
    if month is None or len(year_text) not in (2, 4) or not (year_text + day_text).isdigit():
        return None
    try:
        return date(_expand_year(year_text, today), month, int(day_text))
    except (ValueError, OverflowError):
        return None


def _split_parts(value: str) -> list[str]:
    if len(value) > _MAX_DATE_LENGTH:
        return []
    text = _FILLER.sub("", _WEEKDAY_PREFIX.sub("", _TIME_SUFFIX.sub("", value.lower())))
    # Without separators, 20100402 is year first and 04022010 is year last.
    if compact := re.fullmatch(r"((?:19|20)\d\d)([01]\d)(\d\d)|(\d\d?)(\d\d)(\d{4})", text):
        return [part for part in compact.groups() if part]
    return re.findall("[0-9]+|[a-z]+", text)


def _order_parts(parts: list[str], order: DateOrder) -> tuple[str, str, str] | None:
    """Return `parts` as (year, month, day)."""
    if len(parts) != 3:
        return None
    first, second, third = parts
    if len(first) == 4 and first.isdigit():
        return first, second, third
    if second.isalpha() or (first.isdigit() and order is DateOrder.DAY_FIRST):
        return third, second, first
    return third, first, second


def _get_leading_numbers(value: str) -> tuple[int, int] | None:
    parts = _split_parts(value)
    if len(parts) == 3 and all(part.isdigit() and len(part) <= 2 for part in parts[:2]):
        return int(parts[0]), int(parts[1])
    return None


def _find_month(text: str) -> int | None:
    for month, name in enumerate(_MONTH_NAMES, start=1):
        if len(text) >= 3 and name.startswith(text):
            return month
    return None


def _expand_year(year_text: str, today: date) -> int:
    if len(year_text) == 4:
        return int(year_text)
    year = 2000 + int(year_text)
    return year if year <= today.year else year - 100
