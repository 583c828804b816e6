from uuid import UUID

from fastapi import APIRouter

from marquee.access.caller import CurrentUser
from marquee.access.profiles import (
    load_decidable_profile,
    load_editable_profile,
    load_family_profile,
    load_viewable_profile,
)
from marquee.core.database import DatabaseSession
from marquee.core.errors import ForbiddenError
from marquee.profiles import section_router
from marquee.profiles.detail import build_profile_detail, can_change_birth_date
from marquee.profiles.schemas import BirthDateUpdate, ProfileDetail, VisibilityUpdate
from marquee.profiles.service import change_birth_date
from marquee.profiles.view import ProfileView, build_profile_view
from marquee.profiles.visibility import change_visibility

router = APIRouter(tags=["profiles"])
router.include_router(section_router.router)


@router.get("/profiles/{profile_id}")
def get_profile(profile_id: UUID, caller: CurrentUser, session: DatabaseSession) -> ProfileDetail:
    return build_profile_detail(session, caller, load_family_profile(session, caller, profile_id))


@router.get("/profiles/{profile_id}/view")
def get_profile_view(
    profile_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> ProfileView:
    return build_profile_view(session, load_viewable_profile(session, caller, profile_id), caller)


@router.put("/profiles/{profile_id}/visibility")
def update_visibility(
    profile_id: UUID, body: VisibilityUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    profile = load_decidable_profile(session, caller, profile_id)
    change_visibility(session, caller, profile, body)
    return build_profile_detail(session, caller, profile)


@router.put("/profiles/{profile_id}/birth-date")
def update_birth_date(
    profile_id: UUID, body: BirthDateUpdate, caller: CurrentUser, session: DatabaseSession
) -> ProfileDetail:
    profile = load_editable_profile(session, caller, profile_id)
    if not can_change_birth_date(session, caller, profile):
        raise ForbiddenError("Only a minor's parent or an admin changes birthDate")
    change_birth_date(session, profile, body.birth_date)
    return build_profile_detail(session, caller, profile)
