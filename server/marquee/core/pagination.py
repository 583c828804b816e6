"""Keyset pagination."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from decimal import Decimal
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Row, Select, literal, tuple_
from sqlalchemy.orm import QueryableAttribute, Session

from marquee.core.errors import InvalidInputError
from marquee.core.schemas import ApiModel, StoredText

Item = TypeVar("Item")
SortKey = ColumnElement[Any] | QueryableAttribute[Any]

DEFAULT_PAGE_SIZE = 20
# A cursor comes from the client, so its values are limited to what PostgreSQL accepts.
STORABLE_TYPES: dict[type, Any] = {
    str: StoredText,
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    Decimal: Annotated[Decimal, Field(max_digits=20)],
}


class Page(ApiModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(STORABLE_TYPES.get(item, item) for item in value_types)
    cursor_type: Any = GenericAlias(tuple, item_types)
    return TypeAdapter(cursor_type)


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise InvalidInputError("cursor was not issued for this list", field="cursor") from error


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    sort_keys: Sequence[SortKey],
    cursor: str | None,
    *,
    descending: bool = True,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Returns one page of rows and the cursor of the next page.

    sort_keys must be non-null and unique together. They are appended to each row, so read a
    row's columns by name.
    """
    if cursor is not None:
        values = decode_cursor(cursor, tuple(key.type.python_type for key in sort_keys))
        boundary = tuple_(
            *(literal(value, key.type) for value, key in zip(values, sort_keys, strict=True))
        )
        position = tuple_(*sort_keys)
        statement = statement.where(position < boundary if descending else position > boundary)
    rows = session.execute(
        statement.add_columns(*(key.label(f"sort_{index}") for index, key in enumerate(sort_keys)))
        .order_by(*(key.desc() if descending else key.asc() for key in sort_keys))
        .limit(page_size + 1)
    ).all()
    if len(rows) <= page_size:
        return rows, None
    return rows[:page_size], encode_cursor(rows[page_size - 1][-len(sort_keys) :])
