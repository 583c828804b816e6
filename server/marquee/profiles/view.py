"""The profile as recruiters, leaders and the family's preview see it."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.catalog.disciplines import get_discipline
from marquee.catalog.states import format_location
from marquee.core.clock import get_now
from marquee.core.schemas import ApiModel
from marquee.models.media import MediaItem
from marquee.models.messaging import ContactRequest, RequestStatus
from marquee.models.profiles import ScheduleEvent, StudentProfile, TeamCategory, Track
from marquee.models.users import Role
from marquee.profiles.media_items import MediaResponse, build_media_response
from marquee.profiles.queries import load_profile_rows
from marquee.profiles.section_schemas import (
    AwardResponse,
    CreditResponse,
    ExamScore,
    FilmLinkResponse,
    StatLineResponse,
)

# An event stays listed while it is likely to be under way.
EVENT_GRACE_PERIOD = timedelta(hours=3)


class FeaturedStat(ApiModel):
    label: str
    value: str


class UpcomingEvent(ApiModel):
    id: UUID
    title: str
    starts_at: datetime
    # Null unless the viewer is a recruiter with an open thread.
    location: str | None


class ProfileView(ApiModel):
    """It has no field for an email address, a birth date or a parent, so none can leak."""

    id: UUID
    display_name: str
    track: Track
    discipline: str
    discipline_label: str
    discipline_icon: str
    position_or_focus: list[str]
    team_category: TeamCategory | None
    grad_year: int | None
    school_name: str
    location: str
    bio: str
    gpa: float | None
    gpa_scale: int
    test_scores: list[ExamScore]
    featured_stats: list[FeaturedStat]
    photo: MediaResponse | None
    featured_media: MediaResponse | None
    media: list[MediaResponse]
    film_links: list[FilmLinkResponse]
    stat_lines: list[StatLineResponse]
    credits: list[CreditResponse]
    awards: list[AwardResponse]
    upcoming_events: list[UpcomingEvent]
    updated_at: datetime


def is_upcoming(starts_at: datetime) -> bool:
    return starts_at > get_now() - EVENT_GRACE_PERIOD


def has_open_thread(session: Session, caller: Caller | None, profile_id: UUID) -> bool:
    if caller is None or caller.role != Role.RECRUITER:
        return False
    open_thread = exists().where(
        ContactRequest.recruiter_id == caller.id,
        ContactRequest.profile_id == profile_id,
        ContactRequest.status == RequestStatus.ACCEPTED,
        ContactRequest.closed_at.is_(None),
    )
    return session.execute(select(open_thread)).scalar_one()


def build_featured_media(
    profile: StudentProfile, ready_media: Sequence[MediaItem], caller: Caller | None
) -> MediaResponse | None:
    """Returns the first featured item, or else the item on the profile's search card."""
    featured_items = [item for item in ready_media if item.featured]
    poster_items = [item for item in ready_media if item.id == profile.poster_media_id]
    items = featured_items or poster_items
    return build_media_response(items[0], caller) if items else None


def build_photo(
    profile: StudentProfile, ready_media: Sequence[MediaItem], caller: Caller | None
) -> MediaResponse | None:
    items = [item for item in ready_media if item.id == profile.photo_media_id]
    return build_media_response(items[0], caller) if items else None


def build_upcoming_events(
    events: Sequence[ScheduleEvent], *, include_locations: bool
) -> list[UpcomingEvent]:
    return [
        UpcomingEvent(
            id=event.id,
            title=event.title,
            starts_at=event.starts_at,
            location=event.location if include_locations else None,
        )
        for event in events
        if is_upcoming(event.starts_at)
    ]


def build_profile_view(
    session: Session, profile: StudentProfile, caller: Caller | None
) -> ProfileView:
    """Does not check access. With no caller, the view has no media URLs and no locations."""
    rows = load_profile_rows(session, profile.id)
    discipline = get_discipline(profile.discipline)
    include_locations = bool(rows.events) and has_open_thread(session, caller, profile.id)
    return ProfileView.model_validate(
        {
            "id": profile.id,
            "display_name": profile.display_name,
            "track": profile.track,
            "discipline": discipline.code,
            "discipline_label": discipline.label,
            "discipline_icon": discipline.icon,
            "position_or_focus": profile.position_or_focus,
            "team_category": profile.team_category,
            "grad_year": profile.grad_year,
            "school_name": profile.school_name,
            "location": format_location(profile.city, profile.state),
            "bio": profile.bio,
            "gpa": profile.gpa,
            "gpa_scale": profile.gpa_scale,
            "test_scores": profile.test_scores,
            "featured_stats": profile.featured_stats,
            "photo": build_photo(profile, rows.ready_media, caller),
            "featured_media": build_featured_media(profile, rows.ready_media, caller),
            "media": [build_media_response(item, caller) for item in rows.ready_media],
            "film_links": profile.film_links,
            "stat_lines": rows.stat_lines,
            "credits": rows.credits,
            "awards": rows.awards,
            "upcoming_events": build_upcoming_events(
                rows.events, include_locations=include_locations
            ),
            "updated_at": profile.updated_at,
        }
    )
