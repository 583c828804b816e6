from uuid import UUID

from fastapi import APIRouter, Depends
from fastapi.responses import FileResponse

from marquee.access.caller import CurrentUser
from marquee.access.roles import Admin, get_admin, require_role
from marquee.access.signed_urls import DownloadUser
from marquee.core.database import DatabaseSession
from marquee.core.pagination import Page
from marquee.media.files import MediaVariant
from marquee.media.streaming import build_file_response
from marquee.models.moderation import ReportStatus
from marquee.models.organizations import MembershipStatus
from marquee.models.users import Role
from marquee.moderation import actions, reports, suspensions, verification
from marquee.moderation.schemas import (
    BirthDateCorrection,
    MembershipReview,
    NewReport,
    QueueCounts,
    Rejection,
    ReportDecision,
    ReportDetail,
    ReportSummary,
    Suspension,
)

router = APIRouter(tags=["moderation"])
public_router = APIRouter(tags=["moderation"])
admin_router = APIRouter(prefix="/admin", dependencies=[Depends(get_admin)])


@router.post("/reports", status_code=204)
def create_report(body: NewReport, caller: CurrentUser, session: DatabaseSession) -> None:
    reports.create_report(session, caller, body)


@admin_router.get("/counts")
def get_queue_counts(session: DatabaseSession) -> QueueCounts:
    return reports.count_queues(session)


@admin_router.get("/memberships")
def list_memberships(
    session: DatabaseSession,
    status: MembershipStatus = MembershipStatus.PENDING,
    cursor: str | None = None,
) -> Page[MembershipReview]:
    return verification.list_memberships(session, status, cursor)


@admin_router.post("/memberships/{membership_id}/verify", status_code=204)
def verify_membership(membership_id: UUID, admin: Admin, session: DatabaseSession) -> None:
    verification.verify_membership(session, admin, membership_id)


@admin_router.post("/memberships/{membership_id}/reject", status_code=204)
def reject_membership(
    membership_id: UUID, body: Rejection, admin: Admin, session: DatabaseSession
) -> None:
    verification.reject_membership(session, admin, membership_id, body.reason)


@admin_router.get("/reports")
def list_reports(
    session: DatabaseSession, status: ReportStatus = ReportStatus.OPEN, cursor: str | None = None
) -> Page[ReportSummary]:
    return reports.list_reports(session, status, cursor)


@admin_router.get("/reports/{report_id}")
def get_report(report_id: UUID, admin: Admin, session: DatabaseSession) -> ReportDetail:
    return reports.open_report(session, admin, report_id)


@admin_router.post("/reports/{report_id}/resolve", status_code=204)
def resolve_report(
    report_id: UUID, body: ReportDecision, admin: Admin, session: DatabaseSession
) -> None:
    actions.resolve_report(session, admin, report_id, body.resolution)


@admin_router.put("/reports/{report_id}/birth-date", status_code=204)
def correct_birth_date(
    report_id: UUID, body: BirthDateCorrection, admin: Admin, session: DatabaseSession
) -> None:
    actions.correct_birth_date(session, admin, report_id, body.birth_date)


@admin_router.delete("/reports/{report_id}/parent-links/{link_id}", status_code=204)
def remove_reported_link(
    report_id: UUID, link_id: UUID, admin: Admin, session: DatabaseSession
) -> None:
    actions.remove_reported_link(session, admin, report_id, link_id)


@admin_router.delete("/reports/{report_id}/media/{media_id}", status_code=204)
def remove_reported_media(
    report_id: UUID, media_id: UUID, admin: Admin, session: DatabaseSession
) -> None:
    actions.remove_reported_media(session, admin, report_id, media_id)


@public_router.get("/admin/reports/{report_id}/media/{media_id}", response_class=FileResponse)
def stream_reported_media(
    report_id: UUID,
    media_id: UUID,
    caller: DownloadUser,
    session: DatabaseSession,
    variant: MediaVariant = MediaVariant.FILE,
) -> FileResponse:
    require_role(caller, Role.ADMIN)
    item = reports.load_reported_media_item(session, report_id, media_id)
    return build_file_response(item, variant)


@admin_router.get("/suspensions")
def list_suspensions(session: DatabaseSession, cursor: str | None = None) -> Page[Suspension]:
    return suspensions.list_suspensions(session, cursor)


@admin_router.post("/suspensions/{subject_id}/reinstate", status_code=204)
def reinstate_subject(subject_id: UUID, admin: Admin, session: DatabaseSession) -> None:
    suspensions.reinstate_subject(session, admin, subject_id)


router.include_router(admin_router)
