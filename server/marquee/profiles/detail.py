"""The profile as the family's editor sees it."""

from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import matches_condition
from marquee.catalog.disciplines import get_discipline
from marquee.catalog.prompts import SectionName, list_prompts
from marquee.catalog.states import format_location
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role
from marquee.profiles.completeness import compute_completeness
from marquee.profiles.queries import ProfileRows, load_profile_rows
from marquee.profiles.schemas import ProfileDetail
from marquee.profiles.section_schemas import ProfileSections
from marquee.profiles.view import build_featured_media, build_photo
from marquee.profiles.visibility import list_consent_texts


def get_section_version(profile: StudentProfile, section: SectionName) -> int:
    return profile.section_versions.get(section, 0)


def build_sections(profile: StudentProfile, rows: ProfileRows) -> ProfileSections:
    content_by_section: dict[SectionName, dict[str, object]] = {
        SectionName.BASICS: {
            "display_name": profile.display_name,
            "track": profile.track,
            "discipline": profile.discipline,
            "position_or_focus": profile.position_or_focus,
            "team_category": profile.team_category,
            "grad_year": profile.grad_year,
            "school_name": profile.school_name,
            "city": profile.city,
            "state": profile.state,
        },
        SectionName.ACADEMICS: {
            "gpa": profile.gpa,
            "gpa_scale": profile.gpa_scale,
            "test_scores": profile.test_scores,
        },
        SectionName.STATS: {"items": rows.stat_lines},
        SectionName.CREDITS: {"items": rows.credits},
        SectionName.MEDIA: {"items": profile.film_links},
        SectionName.AWARDS: {"items": rows.awards},
        SectionName.SCHEDULE: {"items": rows.events},
        SectionName.BIO: {"bio": profile.bio},
    }
    return ProfileSections.model_validate(
        {
            section.value: {"version": get_section_version(profile, section), **content}
            for section, content in content_by_section.items()
        }
    )


def can_change_birth_date(session: Session, caller: Caller, profile: StudentProfile) -> bool:
    """An adult's birth date is not a parent's to change: that would restore their access."""
    return caller.role == Role.PARENT and matches_condition(
        session, profile.id, policy.build_data_rights_condition(caller)
    )


def build_profile_detail(
    session: Session, caller: Caller, profile: StudentProfile
) -> ProfileDetail:
    rows = load_profile_rows(session, profile.id)
    discipline = get_discipline(profile.discipline)
    return ProfileDetail(
        id=profile.id,
        birth_date=profile.birth_date,
        is_under_13=is_under_13(profile.birth_date),
        visibility=profile.visibility,
        consent_texts=list_consent_texts(profile),
        can_edit=matches_condition(session, profile.id, policy.build_edit_condition(caller)),
        can_change_visibility=matches_condition(
            session, profile.id, policy.build_decide_condition(caller)
        ),
        can_change_birth_date=can_change_birth_date(session, caller, profile),
        discipline_label=discipline.label,
        discipline_icon=discipline.icon,
        location=format_location(profile.city, profile.state),
        photo=build_photo(profile, rows.ready_media, caller),
        featured_media=build_featured_media(profile, rows.ready_media, caller),
        ready_media_count=len(rows.ready_media),
        completeness=compute_completeness(profile, rows),
        sections=build_sections(profile, rows),
        prompts=list_prompts(discipline),
    )
