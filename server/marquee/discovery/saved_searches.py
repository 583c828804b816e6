"""A recruiter's saved searches and their counts of new matches."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.auth.users import lock_account
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.discovery.cards import build_viewed_condition
from marquee.discovery.errors import SavedSearchLimitError
from marquee.discovery.schemas import NewSavedSearch, SavedSearchResponse, SearchFilters
from marquee.discovery.search import build_match_count, select_match_count
from marquee.models.discovery import SavedSearch
from marquee.models.profiles import StudentProfile

MAX_SAVED_SEARCHES = 20
NEW_MATCH_COUNT_CAP = 99


def list_saved_searches(session: Session, caller: Caller) -> list[SavedSearchResponse]:
    statement = (
        select(SavedSearch)
        .where(SavedSearch.recruiter_id == caller.id)
        .order_by(SavedSearch.created_at.desc(), SavedSearch.id)
    )
    return build_responses(session, caller, session.scalars(statement).all())


def build_responses(
    session: Session, caller: Caller, searches: Sequence[SavedSearch]
) -> list[SavedSearchResponse]:
    """Counts the new matches of all `searches` in one query."""
    if not searches:
        return []
    count_columns = [
        select_match_count(
            caller,
            SearchFilters.model_validate(search.filters),
            StudentProfile.updated_at > search.last_viewed_at,
            ~build_viewed_condition(caller.id),
            cap=NEW_MATCH_COUNT_CAP,
        )
        for search in searches
    ]
    row_counts = session.execute(select(*count_columns)).one()
    return [
        SavedSearchResponse(
            id=search.id,
            title=search.title,
            filters=SearchFilters.model_validate(search.filters),
            new_matches=build_match_count(row_count, cap=NEW_MATCH_COUNT_CAP),
        )
        for search, row_count in zip(searches, row_counts, strict=True)
    ]


def create_saved_search(
    session: Session, caller: Caller, details: NewSavedSearch
) -> SavedSearchResponse:
    """A repeated `details.id` returns the search that it already created."""
    # The lock serializes this recruiter's quota checks.
    lock_account(session, caller.id)
    search = find_saved_search(session, caller, details.id)
    if search is None:
        count_statement = select(func.count()).where(SavedSearch.recruiter_id == caller.id)
        if session.execute(count_statement).scalar_one() >= MAX_SAVED_SEARCHES:
            raise SavedSearchLimitError(f"A recruiter has at most {MAX_SAVED_SEARCHES} searches")
        search = SavedSearch(
            recruiter_id=caller.id,
            id=details.id,
            title=details.title,
            filters=details.filters.model_dump(mode="json", exclude_defaults=True),
        )
        session.add(search)
        session.flush()
    return build_responses(session, caller, [search])[0]


def find_saved_search(session: Session, caller: Caller, search_id: UUID) -> SavedSearch | None:
    return session.get(SavedSearch, {"recruiter_id": caller.id, "id": search_id})


def mark_saved_search_viewed(session: Session, caller: Caller, search_id: UUID) -> None:
    search = find_saved_search(session, caller, search_id)
    if search is None:
        raise NotFoundError(f"Saved search {search_id} was not found")
    search.last_viewed_at = get_now()


def delete_saved_search(session: Session, caller: Caller, search_id: UUID) -> None:
    session.execute(delete(SavedSearch).filter_by(recruiter_id=caller.id, id=search_id))
