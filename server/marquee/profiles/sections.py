"""Saves one section of a profile under optimistic concurrency control."""

from collections.abc import Callable, Sequence
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.profiles import load_editable_profile
from marquee.catalog.disciplines import get_discipline, resolve_position
from marquee.catalog.limits import LIMITS
from marquee.catalog.prompts import SectionName
from marquee.models.profiles import (
    Award,
    Credit,
    ScheduleEvent,
    SectionRow,
    StatLine,
    StudentProfile,
    Track,
)
from marquee.models.users import User
from marquee.profiles.derived import refresh_profile
from marquee.profiles.detail import build_profile_detail, build_sections, get_section_version
from marquee.profiles.errors import (
    GpaAboveScaleError,
    StaleSectionError,
    TooManyFeaturedStatsError,
)
from marquee.profiles.queries import load_profile_rows
from marquee.profiles.schemas import ProfileDetail
from marquee.profiles.section_updates import (
    AcademicsUpdate,
    AwardsUpdate,
    BasicsUpdate,
    BioUpdate,
    CreditsUpdate,
    ItemInput,
    MediaSectionUpdate,
    ScheduleUpdate,
    SectionUpdate,
    StatsUpdate,
)
from marquee.profiles.validation import validate_discipline_track, validate_grad_year
from marquee.profiles.view import is_upcoming
from marquee.tracker.seeding import sync_tasks

Update = TypeVar("Update", bound=SectionUpdate)


def save_section(
    session: Session,
    caller: Caller,
    profile_id: UUID,
    section: SectionName,
    update: Update,
    apply_update: Callable[[Session, StudentProfile, Update], None],
) -> ProfileDetail:
    profile = load_editable_profile(session, caller, profile_id)
    version = get_section_version(profile, section)
    if update.version != version:
        raise StaleSectionError(f"Section {section} is at version {version}, got {update.version}")

    previous_content = read_visible_content(session, profile, section)
    apply_update(session, profile, update)
    increment_section_version(profile, section)
    is_visible_change = read_visible_content(session, profile, section) != previous_content
    refresh_profile(session, profile.id, is_visible_change=is_visible_change)
    return build_profile_detail(session, caller, profile)


def increment_section_version(profile: StudentProfile, section: SectionName) -> None:
    version = get_section_version(profile, section)
    profile.section_versions = {**profile.section_versions, section: version + 1}


def read_visible_content(session: Session, profile: StudentProfile, section: SectionName) -> object:
    """Returns the part of the section that a recruiter can see, for comparison."""
    session.flush()
    sections = build_sections(profile, load_profile_rows(session, profile.id))
    if section == SectionName.SCHEDULE:
        return [event for event in sections.schedule.items if is_upcoming(event.starts_at)]
    return getattr(sections, section).model_dump(exclude={"version"})


def replace_rows(
    session: Session, profile: StudentProfile, model: type[SectionRow], items: Sequence[ItemInput]
) -> None:
    session.execute(delete(model).where(model.profile_id == profile.id))
    session.add_all(
        model(profile_id=profile.id, sort_index=index, **item.model_dump(by_alias=False))
        for index, item in enumerate(items)
    )


def assign_sent_fields(profile: StudentProfile, update: SectionUpdate) -> None:
    """Each field of `update` names a column. A later validation error rolls the change back."""
    changes = update.model_dump(exclude={"version"}, exclude_unset=True, by_alias=False)
    for name, value in changes.items():
        setattr(profile, name, value)


def apply_basics(session: Session, profile: StudentProfile, update: BasicsUpdate) -> None:
    previous_grad_year = profile.grad_year
    assign_sent_fields(profile, update)
    validate_discipline_track(profile.discipline, profile.track)
    # An unchanged year is not validated, so that a graduate can still save.
    if profile.grad_year != previous_grad_year:
        validate_grad_year(profile.grad_year, profile.birth_date)
    discipline = get_discipline(profile.discipline)
    positions = [resolve_position(discipline, text) for text in profile.position_or_focus]
    profile.position_or_focus = list(dict.fromkeys(positions))
    if profile.track != Track.ATHLETE:
        profile.team_category = None
    if profile.user_id is not None:
        session.get_one(User, profile.user_id).display_name = profile.display_name
    sync_tasks(session, profile)


def apply_academics(_: Session, profile: StudentProfile, update: AcademicsUpdate) -> None:
    assign_sent_fields(profile, update)
    if profile.gpa is not None and profile.gpa > profile.gpa_scale:
        raise GpaAboveScaleError(
            f"gpa {profile.gpa} exceeds gpaScale {profile.gpa_scale}", field="gpa"
        )


def apply_stats(session: Session, profile: StudentProfile, update: StatsUpdate) -> None:
    featured_count = sum(item.featured for item in update.items)
    if featured_count > LIMITS.featured_stat_count:
        raise TooManyFeaturedStatsError(
            f"At most {LIMITS.featured_stat_count} items may be featured, got {featured_count}"
        )
    replace_rows(session, profile, StatLine, update.items)


def apply_credits(session: Session, profile: StudentProfile, update: CreditsUpdate) -> None:
    replace_rows(session, profile, Credit, update.items)


def apply_film_links(_: Session, profile: StudentProfile, update: MediaSectionUpdate) -> None:
    profile.film_links = [
        {**link.model_dump(mode="json"), "host": str(link.url.host).removeprefix("www.")}
        for link in update.items
    ]


def apply_awards(session: Session, profile: StudentProfile, update: AwardsUpdate) -> None:
    replace_rows(session, profile, Award, update.items)


def apply_schedule(session: Session, profile: StudentProfile, update: ScheduleUpdate) -> None:
    replace_rows(session, profile, ScheduleEvent, update.items)


def apply_bio(_: Session, profile: StudentProfile, update: BioUpdate) -> None:
    profile.bio = update.bio
