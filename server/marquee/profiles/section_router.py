"""One route for each section, so that each has its own request schema.

A save returns the whole profile, because it also changes the completeness.
"""

from uuid import UUID

from fastapi import APIRouter

from marquee.access.caller import CurrentUser
from marquee.access.profiles import load_family_profile
from marquee.auth.users import lock_student_user
from marquee.catalog.prompts import SectionName
from marquee.core.database import DatabaseSession
from marquee.profiles import sections
from marquee.profiles.detail import build_sections
from marquee.profiles.queries import load_profile_rows
from marquee.profiles.schemas import ProfileDetail
from marquee.profiles.section_schemas import AnySection
from marquee.profiles.section_updates import (
    AcademicsUpdate,
    AwardsUpdate,
    BasicsUpdate,
    BioUpdate,
    CreditsUpdate,
    MediaSectionUpdate,
    ScheduleUpdate,
    StatsUpdate,
)

router = APIRouter(prefix="/profiles/{profile_id}/sections")


@router.get("/{name}")
def get_profile_section(
    profile_id: UUID, name: SectionName, caller: CurrentUser, session: DatabaseSession
) -> AnySection:
    profile = load_family_profile(session, caller, profile_id)
    section: AnySection = getattr(
        build_sections(profile, load_profile_rows(session, profile_id)), name
    )
    return section


@router.patch("/basics")
def update_basics_section(
    profile_id: UUID, body: BasicsUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    lock_student_user(session, profile_id)
    return sections.save_section(
        session, caller, profile_id, SectionName.BASICS, body, sections.apply_basics
    )


@router.patch("/academics")
def update_academics_section(
    profile_id: UUID, body: AcademicsUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.ACADEMICS, body, sections.apply_academics
    )


@router.patch("/stats")
def update_stats_section(
    profile_id: UUID, body: StatsUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.STATS, body, sections.apply_stats
    )


@router.patch("/credits")
def update_credits_section(
    profile_id: UUID, body: CreditsUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.CREDITS, body, sections.apply_credits
    )


@router.patch("/media")
def update_media_section(
    profile_id: UUID, body: MediaSectionUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.MEDIA, body, sections.apply_film_links
    )


@router.patch("/awards")
def update_awards_section(
    profile_id: UUID, body: AwardsUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.AWARDS, body, sections.apply_awards
    )


@router.patch("/schedule")
def update_schedule_section(
    profile_id: UUID, body: ScheduleUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.SCHEDULE, body, sections.apply_schedule
    )


@router.patch("/bio")
def update_bio_section(
    profile_id: UUID, body: BioUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    return sections.save_section(
        session, caller, profile_id, SectionName.BIO, body, sections.apply_bio
    )
