"""Suspends and reinstates accounts and profiles."""

from uuid import UUID

from sqlalchemy import literal, select, union_all
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.auth.sessions import end_user_sessions
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.core.pagination import Page, fetch_page
from marquee.core.settings import get_settings
from marquee.families.service import publish_family_change
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.profiles import ProfileStatus, StudentProfile
from marquee.models.users import Role, User, UserStatus
from marquee.moderation.audit import log_admin_action
from marquee.moderation.schemas import Suspension
from marquee.notifications.emails import EmailContent
from marquee.notifications.outbox import queue_email
from marquee.profiles.visibility import announce_profile_hidden


def find_own_profile(session: Session, user: User) -> StudentProfile | None:
    return session.scalar(select(StudentProfile).where(StudentProfile.user_id == user.id))


def set_profile_suspended(session: Session, profile: StudentProfile, *, is_suspended: bool) -> None:
    profile.status = ProfileStatus.SUSPENDED if is_suspended else ProfileStatus.ACTIVE
    profile.suspended_at = get_now() if is_suspended else None
    publish_family_change(session, profile.id)
    if is_suspended:
        announce_profile_hidden(session, profile.id)


def suspend_user(session: Session, user: User) -> None:
    user.status = UserStatus.SUSPENDED
    user.suspended_at = get_now()
    end_user_sessions(session, user.id)
    if profile := find_own_profile(session, user):
        set_profile_suspended(session, profile, is_suspended=True)
    notice = EmailContent(
        subject="Your Marquee account is suspended",
        heading="Your account is suspended",
        paragraphs=[
            "We reviewed a report and suspended your account.",
            f"To appeal, or to have your data deleted, write to {get_settings().support_email}.",
        ],
    )
    queue_email(session, user.email, notice)


def suspend_profile(session: Session, profile: StudentProfile) -> None:
    if profile.user_id is None:
        set_profile_suspended(session, profile, is_suspended=True)
    else:
        suspend_user(session, session.get_one(User, profile.user_id))


def reinstate_user(session: Session, user: User) -> None:
    membership = session.scalar(select(Membership).where(Membership.user_id == user.id))
    is_unverified = membership is not None and membership.status != MembershipStatus.ACTIVE
    user.status = UserStatus.PENDING if is_unverified else UserStatus.ACTIVE
    user.suspended_at = None
    if profile := find_own_profile(session, user):
        set_profile_suspended(session, profile, is_suspended=False)


def reinstate_subject(session: Session, admin: Caller, subject_id: UUID) -> None:
    user = session.get(User, subject_id)
    profile = session.get(StudentProfile, subject_id)
    if user and user.status == UserStatus.SUSPENDED:
        reinstate_user(session, user)
    elif profile and profile.user_id is None and profile.status == ProfileStatus.SUSPENDED:
        set_profile_suspended(session, profile, is_suspended=False)
    else:
        raise NotFoundError(f"Suspension {subject_id} was not found")
    log_admin_action(session, admin, "reinstate", subject_id)


def list_suspensions(session: Session, cursor: str | None) -> Page[Suspension]:
    suspensions = union_all(
        select(User.id, User.display_name, User.role, User.suspended_at).where(
            User.suspended_at.is_not(None), User.status == UserStatus.SUSPENDED
        ),
        select(
            StudentProfile.id,
            StudentProfile.display_name,
            literal(Role.STUDENT, User.role.type),
            StudentProfile.suspended_at,
        ).where(
            StudentProfile.suspended_at.is_not(None),
            StudentProfile.status == ProfileStatus.SUSPENDED,
            StudentProfile.user_id.is_(None),
        ),
    ).subquery()
    sort_keys = [suspensions.c.suspended_at, suspensions.c.id]
    rows, next_cursor = fetch_page(session, select(suspensions), sort_keys, cursor)
    return Page(items=[Suspension.model_validate(row) for row in rows], next_cursor=next_cursor)
