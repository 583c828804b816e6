"""Files reports and shows them to admins."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.access.signed_urls import sign_path
from marquee.auth.users import lock_account
from marquee.core.errors import ConflictError, NotFoundError
from marquee.core.pagination import Page, fetch_page
from marquee.models.families import ParentLink
from marquee.models.media import MediaItem
from marquee.models.moderation import Report, ReportResolution, ReportStatus, ReportTargetType
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.profiles import ProfileStatus, StudentProfile
from marquee.models.users import User, UserStatus
from marquee.moderation.audit import log_admin_action
from marquee.moderation.errors import ReportLimitError
from marquee.moderation.evidence import collect_evidence
from marquee.moderation.schemas import (
    NewReport,
    QueueCounts,
    ReportDetail,
    ReportedParentLink,
    ReportedProfile,
    ReportSummary,
)
from marquee.moderation.verification import MEMBERSHIPS
from marquee.profiles.media_items import MediaResponse, build_media_response_at
from marquee.profiles.queries import list_ready_media

REPORT_LIMIT = RateLimit("report", 50, timedelta(days=1), ReportLimitError)


def create_report(session: Session, caller: Caller, details: NewReport) -> None:
    """A repeated details.id changes nothing, so a retry is safe."""
    lock_account(session, caller.id)
    if existing := session.get(Report, details.id):
        if (existing.reporter_id, existing.target_id) != (caller.id, details.target_id):
            raise ConflictError(f"id {details.id} belongs to another report", field="id")
        return
    evidence = collect_evidence(session, caller, details.target_type, details.target_id)
    consume_rate_limit(session, REPORT_LIMIT, caller.id)
    session.add(
        Report(
            **details.model_dump(by_alias=False),
            reporter_id=caller.id,
            subject_user_id=evidence.subject_user_id,
            subject_name=evidence.subject_name,
            evidence=evidence.text,
        )
    )


def count_queues(session: Session) -> QueueCounts:
    pending_memberships = MEMBERSHIPS.where(Membership.status == MembershipStatus.PENDING)
    return QueueCounts(
        pending_membership_count=session.execute(
            pending_memberships.with_only_columns(func.count(Membership.id))
        ).scalar_one(),
        open_report_count=session.execute(
            select(func.count()).where(Report.status == ReportStatus.OPEN)
        ).scalar_one(),
    )


def list_reports(session: Session, status: ReportStatus, cursor: str | None) -> Page[ReportSummary]:
    rows, next_cursor = fetch_page(
        session,
        select(Report).where(Report.status == status),
        [Report.created_at, Report.id],
        cursor,
        descending=status == ReportStatus.CLOSED,
    )
    items = [ReportSummary.model_validate(row.Report) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def load_report(session: Session, report_id: UUID, *, lock: bool = False) -> Report:
    report = session.get(Report, report_id, with_for_update=lock)
    if report is None:
        raise NotFoundError(f"Report {report_id} was not found")
    return report


def find_reported_profile(session: Session, report: Report) -> StudentProfile | None:
    """The only way an admin reaches a profile: an open report about it or its parent link."""
    if report.status != ReportStatus.OPEN:
        return None
    profile = None
    if report.target_type == ReportTargetType.PROFILE:
        profile = session.get(StudentProfile, report.target_id)
    elif report.target_type == ReportTargetType.PARENT_LINK:
        profile = session.scalar(
            select(StudentProfile).join(ParentLink).where(ParentLink.id == report.target_id)
        )
    return profile if profile and profile.status != ProfileStatus.DELETED else None


def list_reported_media(session: Session, report: Report) -> Sequence[MediaItem]:
    if report.target_type != ReportTargetType.PROFILE or not find_reported_profile(session, report):
        return []
    return list_ready_media(session, report.target_id)


def load_reported_media_item(session: Session, report_id: UUID, media_id: UUID) -> MediaItem:
    for item in list_reported_media(session, load_report(session, report_id)):
        if item.id == media_id:
            return item
    raise NotFoundError(f"Media {media_id} is not part of open report {report_id}")


def list_allowed_resolutions(session: Session, report: Report) -> list[ReportResolution]:
    if report.status != ReportStatus.OPEN:
        return []
    subject = session.get(User, report.subject_user_id) if report.subject_user_id else None
    has_subject = subject is not None and subject.status != UserStatus.DELETED
    if report.target_type == ReportTargetType.PROFILE:
        has_subject = find_reported_profile(session, report) is not None
    if not has_subject:
        return [ReportResolution.DISMISSED]
    if report.target_type == ReportTargetType.RECRUITER:
        return [ReportResolution.DISMISSED, ReportResolution.SUSPENDED]
    return list(ReportResolution)


def build_reported_media(item: MediaItem, admin: Caller, report: Report) -> MediaResponse:
    stream_url = sign_path(admin, f"/admin/reports/{report.id}/media/{item.id}")
    return build_media_response_at(item, stream_url)


def build_reported_profile(
    session: Session, admin: Caller, report: Report
) -> ReportedProfile | None:
    profile = find_reported_profile(session, report)
    if profile is None:
        return None
    links = session.execute(
        select(
            ParentLink.id,
            ParentLink.can_edit,
            ParentLink.guardian_statement,
            ParentLink.created_at,
            User.display_name.label("parent_name"),
        )
        .join(User, User.id == ParentLink.parent_user_id)
        .where(ParentLink.profile_id == profile.id)
        .order_by(ParentLink.created_at)
    )
    return ReportedProfile(
        display_name=profile.display_name,
        birth_date=profile.birth_date,
        parent_links=[ReportedParentLink.model_validate(link) for link in links],
        media=[
            build_reported_media(item, admin, report)
            for item in list_reported_media(session, report)
        ],
    )


def open_report(session: Session, admin: Caller, report_id: UUID) -> ReportDetail:
    report = load_report(session, report_id)
    log_admin_action(session, admin, "view_report", report.id)
    reporter = session.scalar(
        select(User).where(User.id == report.reporter_id, User.status != UserStatus.DELETED)
    )
    return ReportDetail(
        **dict(ReportSummary.model_validate(report)),
        evidence=report.evidence,
        reporter_name=reporter.display_name if reporter else None,
        reporter_role=reporter.role if reporter else None,
        allowed_resolutions=list_allowed_resolutions(session, report),
        profile=build_reported_profile(session, admin, report),
    )
