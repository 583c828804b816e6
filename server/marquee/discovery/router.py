from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from sqlalchemy.orm import Session

from marquee.access.caller import SessionId, load_caller
from marquee.access.roles import VerifiedRecruiter, require_verified
from marquee.core.database import DatabaseSession, run_in_transaction
from marquee.core.pagination import Page
from marquee.discovery import cards, saved_profiles, saved_searches, search
from marquee.discovery.schemas import (
    FollowUpdateCount,
    MatchCount,
    NewSavedSearch,
    ProfileCard,
    SavedProfileChange,
    SavedSearchResponse,
    SearchFilters,
    SearchQuery,
)
from marquee.models.discovery import ProspectStatus
from marquee.models.users import Role

router = APIRouter(tags=["discovery"])
public_router = APIRouter(tags=["discovery"])


@public_router.get("/discover")
async def search_profiles(
    query: Annotated[SearchQuery, Query()], session_id: SessionId
) -> Page[ProfileCard]:
    # The busiest route. Authenticating, searching and committing as one step hands work to the
    # thread pool once, where the usual dependencies would do so three times.
    def search_as_caller(session: Session) -> Page[ProfileCard]:
        caller = load_caller(session, session_id)
        require_verified(caller, Role.RECRUITER)
        return search.search_profiles(session, caller, query)

    return await run_in_transaction(search_as_caller)


@router.get("/discover/count")
def count_matches(
    filters: Annotated[SearchFilters, Query()], caller: VerifiedRecruiter, session: DatabaseSession
) -> MatchCount:
    return search.count_matches(session, caller, filters)


@router.get("/profiles/{profile_id}/card")
def get_profile_card(
    profile_id: UUID, caller: VerifiedRecruiter, session: DatabaseSession
) -> ProfileCard:
    return cards.load_card(session, caller, profile_id)


@router.post("/profiles/{profile_id}/visits", status_code=204)
def record_profile_visit(
    profile_id: UUID, caller: VerifiedRecruiter, session: DatabaseSession
) -> None:
    saved_profiles.record_visit(session, caller, profile_id)


@router.get("/saved-profiles")
def list_saved_profiles(
    caller: VerifiedRecruiter,
    session: DatabaseSession,
    followed_only: Annotated[bool, Query(alias="followedOnly")] = False,
    status: ProspectStatus | None = None,
    cursor: str | None = None,
) -> Page[ProfileCard]:
    return saved_profiles.list_saved_profiles(
        session, caller, followed_only=followed_only, status=status, cursor=cursor
    )


@router.get("/saved-profiles/update-count")
def count_follow_updates(caller: VerifiedRecruiter, session: DatabaseSession) -> FollowUpdateCount:
    return FollowUpdateCount(count=saved_profiles.count_follow_updates(session, caller))


@router.put("/saved-profiles/{profile_id}")
def save_profile(
    profile_id: UUID,
    change: SavedProfileChange,
    caller: VerifiedRecruiter,
    session: DatabaseSession,
) -> ProfileCard:
    return saved_profiles.save_profile(session, caller, profile_id, change)


@router.delete("/saved-profiles/{profile_id}", status_code=204)
def unsave_profile(profile_id: UUID, caller: VerifiedRecruiter, session: DatabaseSession) -> None:
    saved_profiles.unsave_profile(session, caller, profile_id)


@router.get("/saved-searches")
def list_saved_searches(
    caller: VerifiedRecruiter, session: DatabaseSession
) -> Page[SavedSearchResponse]:
    return Page(items=saved_searches.list_saved_searches(session, caller), next_cursor=None)


@router.post("/saved-searches", status_code=201)
def create_saved_search(
    details: NewSavedSearch, caller: VerifiedRecruiter, session: DatabaseSession
) -> SavedSearchResponse:
    return saved_searches.create_saved_search(session, caller, details)


@router.post("/saved-searches/{search_id}/views", status_code=204)
def mark_saved_search_viewed(
    search_id: UUID, caller: VerifiedRecruiter, session: DatabaseSession
) -> None:
    saved_searches.mark_saved_search_viewed(session, caller, search_id)


@router.delete("/saved-searches/{search_id}", status_code=204)
def delete_saved_search(
    search_id: UUID, caller: VerifiedRecruiter, session: DatabaseSession
) -> None:
    saved_searches.delete_saved_search(session, caller, search_id)
