"""What an admin can do about an open report."""

from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.access.policy import HAS_PARENT
from marquee.access.profiles import lock_profile, matches_condition
from marquee.accounts.service import SETUP_PERIOD
from marquee.core.clock import get_now
from marquee.core.errors import InvalidInputError, NotFoundError
from marquee.families.service import (
    ensure_editing_parent,
    publish_family_change,
    remove_parent_link,
)
from marquee.media.service import delete_media_item
from marquee.messaging.anonymization import remove_message_text, remove_request_text
from marquee.messaging.service import close_threads
from marquee.models.families import ParentLink
from marquee.models.moderation import Report, ReportResolution, ReportStatus, ReportTargetType
from marquee.models.outreach import ShareLink
from marquee.models.profiles import StudentProfile
from marquee.moderation import reports, suspensions
from marquee.moderation.audit import log_admin_action
from marquee.moderation.errors import AlreadyDecidedError
from marquee.profiles.service import change_birth_date, remove_profile_text
from marquee.programs.erasure import remove_comment_text


def load_reported_profile(session: Session, report: Report) -> StudentProfile:
    profile = reports.find_reported_profile(session, report)
    if profile is None:
        raise NotFoundError(f"Report {report.id} is closed or names no profile")
    return profile


def lock_reported_profile(session: Session, report: Report) -> StudentProfile:
    return lock_profile(session, load_reported_profile(session, report).id)


def remove_wrong_link(session: Session, link: ParentLink) -> None:
    """Also revokes the profile's share links, whose addresses the removed adult has seen."""
    remove_parent_link(session, link)
    session.execute(delete(ShareLink).where(ShareLink.profile_id == link.profile_id))


def remove_content(session: Session, report: Report) -> None:
    match report.target_type:
        case ReportTargetType.PROFILE:
            remove_profile_text(session, lock_reported_profile(session, report))
        case ReportTargetType.REQUEST:
            remove_request_text(session, report.target_id)
        case ReportTargetType.MESSAGE:
            remove_message_text(session, report.target_id)
        case ReportTargetType.COMMENT:
            remove_comment_text(session, report.target_id)
        case ReportTargetType.PARENT_LINK:
            if link := session.get(ParentLink, report.target_id):
                remove_wrong_link(session, link)


def suspend_subject(session: Session, report: Report) -> None:
    if report.target_type == ReportTargetType.PROFILE:
        suspensions.suspend_profile(session, load_reported_profile(session, report))
    elif report.subject_user_id is not None:
        suspensions.suspend_user(session, report.subject_user_id)


def resolve_report(
    session: Session, admin: Caller, report_id: UUID, resolution: ReportResolution
) -> None:
    report = reports.load_report(session, report_id, lock=True)
    if report.status != ReportStatus.OPEN:
        raise AlreadyDecidedError(f"Report {report_id} is closed")
    if resolution not in reports.list_allowed_resolutions(session, report):
        raise InvalidInputError(f"{resolution} does not apply to this report", field="resolution")
    if resolution == ReportResolution.CONTENT_REMOVED:
        remove_content(session, report)
    elif resolution == ReportResolution.SUSPENDED:
        suspend_subject(session, report)
    report.status = ReportStatus.CLOSED
    report.resolution = resolution
    log_admin_action(session, admin, f"resolve_report:{resolution}", report.id)


def correct_birth_date(session: Session, admin: Caller, report_id: UUID, birth_date: date) -> None:
    profile = lock_reported_profile(session, reports.load_report(session, report_id))
    change_birth_date(session, profile, birth_date)
    ensure_editing_parent(session, profile)
    if is_under_13(birth_date) and not matches_condition(session, profile.id, HAS_PARENT):
        close_threads(session, profile.id)
        profile.purge_at = profile.purge_at or get_now() + SETUP_PERIOD
    publish_family_change(session, profile.id)
    log_admin_action(session, admin, "correct_birth_date", profile.id)


def remove_reported_link(session: Session, admin: Caller, report_id: UUID, link_id: UUID) -> None:
    profile = load_reported_profile(session, reports.load_report(session, report_id))
    link = session.get(ParentLink, link_id)
    if link is None or link.profile_id != profile.id:
        raise NotFoundError(f"Parent link {link_id} was not found")
    remove_wrong_link(session, link)
    log_admin_action(session, admin, "remove_parent_link", link_id)


def remove_reported_media(session: Session, admin: Caller, report_id: UUID, media_id: UUID) -> None:
    lock_reported_profile(session, reports.load_report(session, report_id))
    delete_media_item(session, reports.load_reported_media_item(session, report_id, media_id))
    log_admin_action(session, admin, "remove_media", media_id)
