"""The Discover search: one query for a page, and one for the count."""

from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, Uuid, bindparam, func, select, tuple_
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.policy import Condition, build_recruiter_condition
from marquee.core.clock import get_today
from marquee.core.pagination import DEFAULT_PAGE_SIZE, Page, SortKey, decode_cursor, encode_cursor
from marquee.discovery.cards import build_card, select_cards
from marquee.discovery.filters import build_filter_conditions, resolve_filter_values
from marquee.discovery.schemas import (
    MatchCount,
    ProfileCard,
    SearchFilters,
    SearchQuery,
    SearchSort,
)
from marquee.models.discovery import GPA_SORT_KEY
from marquee.models.profiles import StudentProfile

MATCH_COUNT_CAP = 1000

SORT_KEYS: dict[SearchSort, SortKey] = {
    SearchSort.UPDATED: StudentProfile.updated_at,
    SearchSort.GPA: GPA_SORT_KEY,
}
CURSOR_TYPES = {SearchSort.UPDATED: (datetime, UUID), SearchSort.GPA: (Decimal, UUID)}


def search_profiles(session: Session, caller: Caller, query: SearchQuery) -> Page[ProfileCard]:
    values = resolve_filter_values(query)
    parameters = {**values, "recruiter_id": caller.id}
    if query.cursor is not None:
        last_sort_value, last_id = decode_cursor(query.cursor, CURSOR_TYPES[query.sort])
        parameters |= {"last_sort_value": last_sort_value, "last_id": last_id}

    statement = build_page_statement(
        tuple(values), query.sort, has_cursor=query.cursor is not None, today=get_today()
    )
    rows = session.connection().execute(statement, parameters).all()
    page_rows = rows[:DEFAULT_PAGE_SIZE]
    next_cursor = None
    if len(rows) > DEFAULT_PAGE_SIZE:
        next_cursor = encode_cursor((page_rows[-1].sort_value, page_rows[-1].id))
    return Page(items=[build_card(caller, row) for row in page_rows], next_cursor=next_cursor)


@lru_cache(maxsize=1024)
def build_page_statement(
    filter_keys: tuple[str, ...], sort: SearchSort, *, has_cursor: bool, today: date
) -> Select[*tuple[Any, ...]]:
    """Selects one row more than a page, with a bind parameter named after each filter key.

    Cached, because building the statement takes longer than running it. `today` only keys the
    cache: the access condition holds the current age threshold.
    """
    recruiter_id = bindparam("recruiter_id", type_=Uuid)
    sort_key = SORT_KEYS[sort]
    conditions = build_filter_conditions({key: bindparam(key) for key in filter_keys})
    if sort == SearchSort.GPA and "min_gpa" in filter_keys:
        # Implied by the filter, but only this form ends the index scan at the minimum.
        conditions.append(sort_key >= bindparam("min_gpa"))
    if has_cursor:
        last_position = tuple_(
            bindparam("last_sort_value", type_=sort_key.type), bindparam("last_id", type_=Uuid)
        )
        conditions.append(tuple_(sort_key, StudentProfile.id) < last_position)

    # The ids come from an index alone, so the table is read only for the rows of the page.
    page = (
        select(StudentProfile.id, sort_key.label("sort_value"))
        .where(build_recruiter_condition(recruiter_id), *conditions)
        .order_by(sort_key.desc(), StudentProfile.id.desc())
        .limit(DEFAULT_PAGE_SIZE + 1)
        .subquery("page")
    )
    return (
        select_cards(recruiter_id)
        .add_columns(page.c.sort_value)
        .join(page, page.c.id == StudentProfile.id)
        .order_by(page.c.sort_value.desc(), page.c.id.desc())
    )


def count_matches(session: Session, caller: Caller, filters: SearchFilters) -> MatchCount:
    statement = select(select_match_count(caller, filters, cap=MATCH_COUNT_CAP))
    return build_match_count(session.execute(statement).scalar_one(), cap=MATCH_COUNT_CAP)


def select_match_count(
    caller: Caller, filters: SearchFilters, *conditions: Condition, cap: int
) -> ScalarSelect[int]:
    """Stops at cap + 1 matches, so that a broad search does not read every profile."""
    filter_conditions = build_filter_conditions(resolve_filter_values(filters))
    matches = (
        select(StudentProfile.id)
        .where(build_recruiter_condition(caller.id), *filter_conditions, *conditions)
        .limit(cap + 1)
    )
    return select(func.count()).select_from(matches.subquery()).scalar_subquery()


def build_match_count(row_count: int, *, cap: int) -> MatchCount:
    return MatchCount(count=min(row_count, cap), is_capped=row_count > cap)
