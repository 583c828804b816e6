"""Parses whole numbers as spreadsheets format them."""

import re

_FORMATTED_NUMBER = re.compile(
    r"\+?(?P<digits>\d{1,3}(?:[,. '\u2019]\d{3})+|\d{1,9})(?:[.,]0{1,2})?", re.ASCII
)
_SCIENTIFIC_NUMBER = re.compile(r"\d[.,]\d{3,9}e\+?0?\d", re.ASCII | re.IGNORECASE)
_MAX_NUMBER_LENGTH = 20


def parse_whole_number(value: str) -> int | None:
    """Return 2028 for "2028", "2028.0", "2,028", "2 028" or "2.028E+03", and None for text."""
    if len(value) > _MAX_NUMBER_LENGTH:
        return None
    if formatted_number := _FORMATTED_NUMBER.fullmatch(value):
        return int(re.sub(r"\D", "", formatted_number["digits"]))
    if _SCIENTIFIC_NUMBER.fullmatch(value):
        return round(float(value.replace(",", ".")))
    return None
