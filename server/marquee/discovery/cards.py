"""The profile card that every recruiter list shows."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, exists, false, func, select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.policy import build_recruiter_condition
from marquee.catalog.disciplines import get_discipline
from marquee.catalog.states import format_location
from marquee.core.errors import NotFoundError
from marquee.discovery.schemas import CardPoster, ProfileCard, SavedState
from marquee.models.discovery import ProfileVisit, SavedProfile
from marquee.models.profiles import StudentProfile
from marquee.profiles.media_items import build_poster_url

RecruiterId = UUID | ColumnElement[UUID]

HAS_UPDATE = SavedProfile.followed & (StudentProfile.updated_at > SavedProfile.last_viewed_at)


def build_viewed_condition(recruiter_id: RecruiterId) -> ColumnElement[bool]:
    return exists().where(
        ProfileVisit.recruiter_id == recruiter_id, ProfileVisit.profile_id == StudentProfile.id
    )


def select_cards(recruiter_id: RecruiterId) -> Select[*tuple[Any, ...]]:
    """Selects the columns that build_card reads. The caller adds the access condition."""
    return select(
        StudentProfile.id,
        StudentProfile.display_name,
        StudentProfile.track,
        StudentProfile.discipline,
        StudentProfile.position_or_focus,
        StudentProfile.grad_year,
        StudentProfile.city,
        StudentProfile.state,
        StudentProfile.gpa,
        StudentProfile.gpa_scale,
        StudentProfile.has_video,
        StudentProfile.featured_stats,
        func.coalesce(StudentProfile.poster_media_id, StudentProfile.photo_media_id).label(
            "poster_media_id"
        ),
        StudentProfile.poster_duration_sec,
        StudentProfile.updated_at,
        build_viewed_condition(recruiter_id).label("is_viewed"),
        func.coalesce(HAS_UPDATE, false()).label("has_update"),
        SavedProfile.followed,
        SavedProfile.note,
        SavedProfile.status,
    ).outerjoin_from(
        StudentProfile,
        SavedProfile,
        (SavedProfile.profile_id == StudentProfile.id)
        & (SavedProfile.recruiter_id == recruiter_id),
    )


def build_card(caller: Caller, row: Row[*tuple[Any, ...]]) -> ProfileCard:
    columns = row._asdict()
    discipline = get_discipline(row.discipline)
    return ProfileCard(
        **columns,
        discipline_label=discipline.label,
        discipline_icon=discipline.icon,
        location=format_location(row.city, row.state),
        poster=build_poster(caller, row.poster_media_id, row.poster_duration_sec),
        saved=None if row.status is None else SavedState(**columns),
    )


def build_poster(
    caller: Caller, media_id: UUID | None, duration_sec: int | None
) -> CardPoster | None:
    if media_id is None:
        return None
    url = build_poster_url(caller, media_id)
    return CardPoster(media_id=media_id, url=url, duration_sec=duration_sec)


def load_card(session: Session, caller: Caller, profile_id: UUID) -> ProfileCard:
    statement = select_cards(caller.id).where(
        StudentProfile.id == profile_id, build_recruiter_condition(caller.id)
    )
    row = session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(f"Profile {profile_id} was not found")
    return build_card(caller, row)
