"""Changes to a profile that other features make."""

from datetime import date
from uuid import UUID

from sqlalchemy.orm import Session

from marquee.access.age import is_under_13
from marquee.catalog.prompts import SectionName
from marquee.models.profiles import StudentProfile, Visibility
from marquee.profiles.derived import refresh_profile
from marquee.profiles.schemas import NewProfile
from marquee.profiles.sections import increment_section_version
from marquee.profiles.validation import (
    validate_birth_date,
    validate_discipline_track,
    validate_grad_year,
)
from marquee.profiles.visibility import apply_visibility
from marquee.tracker.seeding import sync_tasks


def create_profile(
    session: Session, details: NewProfile, *, user_id: UUID | None
) -> StudentProfile:
    """Creates a private profile with its tasks. user_id is None when a parent creates it."""
    validate_birth_date(details.birth_date)
    validate_grad_year(details.grad_year, details.birth_date)
    validate_discipline_track(details.discipline, details.track)
    profile = StudentProfile(
        user_id=user_id,
        display_name=details.display_name,
        track=details.track,
        discipline=details.discipline,
        grad_year=details.grad_year,
        birth_date=details.birth_date,
    )
    session.add(profile)
    session.flush()
    refresh_profile(session, profile.id)
    sync_tasks(session, profile)
    return profile


def change_birth_date(session: Session, profile: StudentProfile, birth_date: date) -> None:
    """Sets the birth date without checking permission. A change to under 13 hides the profile."""
    validate_birth_date(birth_date)
    if birth_date == profile.birth_date:
        return
    profile.birth_date = birth_date
    if is_under_13(birth_date):
        apply_visibility(session, profile, Visibility.PRIVATE)
    session.flush()


def remove_profile_text(session: Session, profile: StudentProfile) -> None:
    """Clears the bio and film links and hides the profile, after a report."""
    profile.bio = ""
    profile.film_links = []
    # An editor that is still open must not save the removed content back unnoticed.
    increment_section_version(profile, SectionName.BIO)
    increment_section_version(profile, SectionName.MEDIA)
    apply_visibility(session, profile, Visibility.PRIVATE)
    refresh_profile(session, profile.id)
