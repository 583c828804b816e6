"""A recruiter's saved and followed profiles, and the visits that clear their update badges."""

from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.policy import build_recruiter_condition
from marquee.access.profiles import load_viewable_profile
from marquee.core.clock import get_now, get_today
from marquee.core.pagination import Page, fetch_page
from marquee.discovery.cards import HAS_UPDATE, build_card, load_card, select_cards
from marquee.discovery.schemas import ProfileCard, SavedProfileChange
from marquee.models.discovery import ProfileVisit, ProspectStatus, SavedProfile
from marquee.models.profiles import StudentProfile


def list_saved_profiles(
    session: Session,
    caller: Caller,
    *,
    followed_only: bool,
    status: ProspectStatus | None,
    cursor: str | None,
) -> Page[ProfileCard]:
    """Newest save first; with followed_only, most recently changed profile first."""
    statement = select_cards(caller.id).where(
        SavedProfile.recruiter_id == caller.id, build_recruiter_condition(caller.id)
    )
    if followed_only:
        statement = statement.where(SavedProfile.followed)
    if status is not None:
        statement = statement.where(SavedProfile.status == status)
    sort_key = StudentProfile.updated_at if followed_only else SavedProfile.created_at
    rows, next_cursor = fetch_page(session, statement, [sort_key, SavedProfile.profile_id], cursor)
    return Page(items=[build_card(caller, row) for row in rows], next_cursor=next_cursor)


def count_follow_updates(session: Session, caller: Caller) -> int:
    statement = (
        select(func.count())
        .join_from(SavedProfile, StudentProfile)
        .where(
            SavedProfile.recruiter_id == caller.id, HAS_UPDATE, build_recruiter_condition(caller.id)
        )
    )
    return session.execute(statement).scalar_one()


def save_profile(
    session: Session, caller: Caller, profile_id: UUID, change: SavedProfileChange
) -> ProfileCard:
    """Saves the profile if it is not saved yet, and applies `change`."""
    load_viewable_profile(session, caller, profile_id)
    key = {"recruiter_id": caller.id, "profile_id": profile_id}
    values = key | change.model_dump(exclude_none=True, by_alias=False)
    session.execute(
        insert(SavedProfile).values(values).on_conflict_do_update(index_elements=key, set_=values)
    )
    return load_card(session, caller, profile_id)


def unsave_profile(session: Session, caller: Caller, profile_id: UUID) -> None:
    session.execute(delete(SavedProfile).filter_by(recruiter_id=caller.id, profile_id=profile_id))


def record_visit(session: Session, caller: Caller, profile_id: UUID) -> None:
    load_viewable_profile(session, caller, profile_id)
    key = {"recruiter_id": caller.id, "profile_id": profile_id}
    session.execute(
        insert(ProfileVisit).values(**key, visited_on=get_today()).on_conflict_do_nothing()
    )
    session.execute(update(SavedProfile).filter_by(**key).values(last_viewed_at=get_now()))
