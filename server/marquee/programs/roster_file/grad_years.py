"""Parses a graduation year, or derives it from a school grade."""

import re
from datetime import date

from marquee.programs.roster_file.numbers import parse_whole_number

_FINAL_GRADE = 12
_SCHOOL_YEAR_START_MONTH = 7
_GRADE_NAMES = {
    0: ("k", "kg", "kindergarten"),
    6: ("sixth",),
    7: ("seventh",),
    8: ("eighth",),
    9: ("ninth", "freshman", "freshmen", "fresh", "frosh", "fr"),
    10: ("tenth", "sophomore", "soph", "so"),
    11: ("eleventh", "junior", "jr"),
    12: ("twelfth", "senior", "sr"),
}
_GRADES_BY_NAME = {name: grade for grade, names in _GRADE_NAMES.items() for name in names}
_SCHOOL_YEAR_SPAN = re.compile("([0-9]{4}) ?[-/\u2013] ?(?:[0-9]{2})?([0-9]{2})")
_FOUR_DIGIT_YEAR = re.compile("(?<![0-9])[0-9]{4}(?![0-9])")
_SHORT_YEAR = re.compile("(?:(?:class of|c/o) ?['\u2018\u2019]?|['\u2018\u2019])([0-9]{2})")
_GRADE_FILLER = re.compile(r"\bgr(?:ade)?|\byear\b|(?<=\d)(?:st|nd|rd|th)\b|\.(?!\d)")


def parse_grad_year(value: str, *, today: date) -> int | None:
    """Return the year for "2029", "Class of 2029", "'29", "10th" or "Soph.", or None."""
    text = value.lower()
    if short_year := _SHORT_YEAR.fullmatch(text):
        return 2000 + int(short_year[1])
    # "2027-28" is the senior school year, whereas "2028-06" is a month.
    if (span := _SCHOOL_YEAR_SPAN.fullmatch(text)) and int(span[2]) == (int(span[1]) + 1) % 100:
        return int(span[1]) + 1

    bare_text = _GRADE_FILLER.sub("", text).strip()
    number = _GRADES_BY_NAME.get(bare_text, parse_whole_number(bare_text))
    if number is None:
        years = _FOUR_DIGIT_YEAR.findall(text)
        return int(years[0]) if len(years) == 1 else None
    if number <= _FINAL_GRADE:
        return _get_school_year_end(today) + _FINAL_GRADE - number
    return 2000 + number if number < 100 else number


def _get_school_year_end(today: date) -> int:
    return today.year + 1 if today.month >= _SCHOOL_YEAR_START_MONTH else today.year
