import re

from pydantic import TypeAdapter, ValidationError

from marquee.core.schemas import Email

_EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
_ADDRESS_SEPARATOR = re.compile(r"[\s,;/]+")
_MAX_CELL_LENGTH = 500


def parse_email(value: str) -> str | None:
    """Return the lower-cased address, or None. Of several addresses in a cell, the first counts."""
    if len(value) > _MAX_CELL_LENGTH:
        return None
    text = value.lower().removeprefix("mailto:")
    parts = [part for part in _ADDRESS_SEPARATOR.split(text) if part]
    if parts and all("@" in part for part in parts):
        text = parts[0]
    try:
        return _EMAIL_ADAPTER.validate_python(text)
    except ValidationError:
        return None
