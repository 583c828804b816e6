from sqlalchemy import ColumnElement, func, literal

from marquee.models.discovery import fold_accents


def build_search_condition(text: ColumnElement[str], search: str) -> ColumnElement[bool]:
    """Matches `search` anywhere in `text`, ignoring case and accents."""
    return func.strpos(fold_accents(text), fold_accents(literal(search))) > 0
