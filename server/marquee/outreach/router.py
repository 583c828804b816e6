"""Every change answers with the profile's whole outreach, which replaces the app's cached copy."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Response

from marquee.access.caller import CurrentUser
from marquee.access.profiles import get_family_time_zone, load_editable_profile, load_family_profile
from marquee.access.signed_urls import DownloadUser, sign_path
from marquee.core.database import DatabaseSession
from marquee.models.outreach import Application, Recommendation
from marquee.models.profiles import StudentProfile
from marquee.outreach import applications, share_links, share_page
from marquee.outreach.introduction import draft_introduction
from marquee.outreach.queries import build_outreach, build_profile_views
from marquee.outreach.resume import build_resume
from marquee.outreach.resume_pdf import render_resume
from marquee.outreach.schemas import (
    ApplicationDetails,
    Introduction,
    NewDeadline,
    Outreach,
    ProfileViews,
    RecommendationDetails,
    ResumeDownload,
)
from marquee.profiles.view import build_profile_view
from marquee.tracker import deadlines

router = APIRouter(prefix="/profiles/{profile_id}", tags=["outreach"])
public_router = APIRouter(tags=["outreach"])
public_router.include_router(share_page.public_router)


def get_family_profile(
    profile_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> StudentProfile:
    return load_family_profile(session, caller, profile_id)


def get_editable_profile(
    profile_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> StudentProfile:
    return load_editable_profile(session, caller, profile_id)


FamilyProfile = Annotated[StudentProfile, Depends(get_family_profile)]
EditableProfile = Annotated[StudentProfile, Depends(get_editable_profile)]


@router.get("/outreach")
def get_outreach(profile: FamilyProfile, session: DatabaseSession) -> Outreach:
    return build_outreach(session, profile)


@router.put("/applications/{application_id}")
def save_application(
    application_id: UUID,
    body: ApplicationDetails,
    profile: EditableProfile,
    session: DatabaseSession,
) -> Outreach:
    applications.save_application(session, profile, application_id, body)
    return build_outreach(session, profile)


@router.delete("/applications/{application_id}")
def delete_application(
    application_id: UUID, profile: EditableProfile, session: DatabaseSession
) -> Outreach:
    applications.delete_row(session, Application, profile, application_id)
    return build_outreach(session, profile)


@router.post("/applications/{application_id}/deadlines", status_code=204)
def create_deadline(
    application_id: UUID, body: NewDeadline, profile: EditableProfile, session: DatabaseSession
) -> None:
    application = applications.load_row(session, Application, profile, application_id)
    deadlines.create_deadline(
        session, application, task_id=body.id, title=body.title, due_date=body.due_date
    )


@router.put("/applications/{application_id}/share-link")
def create_share_link(
    application_id: UUID, profile: EditableProfile, caller: CurrentUser, session: DatabaseSession
) -> Outreach:
    application = applications.load_row(session, Application, profile, application_id)
    share_links.create_share_link(session, caller, profile, application)
    return build_outreach(session, profile)


@router.delete("/applications/{application_id}/share-link")
def revoke_share_link(
    application_id: UUID, profile: FamilyProfile, session: DatabaseSession
) -> Outreach:
    """A view-only parent may revoke too, since that only discloses less."""
    application = applications.load_row(session, Application, profile, application_id)
    share_links.revoke_share_link(session, application)
    return build_outreach(session, profile)


@router.get("/applications/{application_id}/introduction")
def get_introduction(
    application_id: UUID, profile: FamilyProfile, session: DatabaseSession
) -> Introduction:
    application = applications.load_row(session, Application, profile, application_id)
    return draft_introduction(session, profile, application)


@router.put("/recommendations/{recommendation_id}")
def save_recommendation(
    recommendation_id: UUID,
    body: RecommendationDetails,
    profile: EditableProfile,
    session: DatabaseSession,
) -> Outreach:
    applications.save_recommendation(session, profile, recommendation_id, body)
    return build_outreach(session, profile)


@router.delete("/recommendations/{recommendation_id}")
def delete_recommendation(
    recommendation_id: UUID, profile: EditableProfile, session: DatabaseSession
) -> Outreach:
    applications.delete_row(session, Recommendation, profile, recommendation_id)
    return build_outreach(session, profile)


@router.get("/views")
def get_profile_views(profile: FamilyProfile, session: DatabaseSession) -> ProfileViews:
    return build_profile_views(session, profile.id)


@router.get("/resume-link")
def get_resume_link(profile: FamilyProfile, caller: CurrentUser) -> ResumeDownload:
    return ResumeDownload(url=sign_path(caller, f"/profiles/{profile.id}/resume"))


@public_router.get("/profiles/{profile_id}/resume", response_class=Response)
def download_resume(profile_id: UUID, caller: DownloadUser, session: DatabaseSession) -> Response:
    profile = load_family_profile(session, caller, profile_id)
    view = build_profile_view(session, profile, None)
    return Response(
        render_resume(build_resume(view, get_family_time_zone(session, profile_id))),
        media_type="application/pdf",
        headers={
            "Cache-Control": "private, no-store",
            "Content-Disposition": 'inline; filename="resume.pdf"',
        },
    )
