"""Suspends and reinstates accounts and profiles."""

from uuid import UUID

from sqlalchemy import literal, select, union_all
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.access.policy import build_guardianship_condition
from marquee.access.profiles import list_family_users, lock_profile, matches_condition
from marquee.auth.sessions import end_user_sessions
from marquee.auth.users import lock_user
from marquee.core.clock import get_now
from marquee.core.errors import NotFoundError
from marquee.core.names import extract_first_name
from marquee.core.pagination import Page, fetch_page
from marquee.core.settings import get_settings
from marquee.families.service import (
    hide_unmanaged_profile,
    lock_family_profiles,
    publish_family_change,
)
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.profiles import ProfileStatus, StudentProfile
from marquee.models.users import Role, User, UserStatus
from marquee.moderation.audit import log_admin_action
from marquee.moderation.schemas import Suspension
from marquee.notifications.emails import EmailContent
from marquee.notifications.outbox import queue_email
from marquee.profiles.visibility import announce_profile_hidden


def set_profile_suspended(session: Session, profile_id: UUID, *, is_suspended: bool) -> None:
    profile = lock_profile(session, profile_id)
    if profile.status == ProfileStatus.DELETED:
        return
    profile.status = ProfileStatus.SUSPENDED if is_suspended else ProfileStatus.ACTIVE
    profile.suspended_at = get_now() if is_suspended else None
    publish_family_change(session, profile.id)
    if is_suspended:
        announce_profile_hidden(session, profile.id)
        notify_parents(session, profile)


def build_suspension_email(subject: str, summary: str) -> EmailContent:
    appeal = f"To appeal, or to have the data deleted, write to {get_settings().support_email}."
    return EmailContent(subject=subject, heading=subject, paragraphs=[summary, appeal])


def notify_parents(session: Session, profile: StudentProfile) -> None:
    """The profile disappears from its parents' app, so they are told why."""
    if not matches_condition(session, profile.id, build_guardianship_condition()):
        return
    notice = build_suspension_email(
        f"{extract_first_name(profile.display_name)}'s Marquee profile is suspended",
        "We reviewed a report and suspended this profile. Nobody can see it for now.",
    )
    for user in list_family_users(session, profile.id):
        if user.role == Role.PARENT:
            queue_email(session, user.email, notice)


def suspend_user(session: Session, user_id: UUID) -> None:
    user = lock_user(session, user_id)
    if user.status in (UserStatus.SUSPENDED, UserStatus.DELETED):
        return
    user.status = UserStatus.SUSPENDED
    user.suspended_at = get_now()
    end_user_sessions(session, user.id)
    for profile in lock_family_profiles(session, user.id):
        if profile.user_id == user.id:
            set_profile_suspended(session, profile.id, is_suspended=True)
        else:
            hide_unmanaged_profile(session, profile)
            publish_family_change(session, profile.id)
    notice = build_suspension_email(
        "Your Marquee account is suspended", "We reviewed a report and suspended your account."
    )
    queue_email(session, user.email, notice)


def suspend_profile(session: Session, profile: StudentProfile) -> None:
    if profile.user_id is None:
        set_profile_suspended(session, profile.id, is_suspended=True)
    else:
        suspend_user(session, profile.user_id)


def reinstate_user(session: Session, user: User) -> None:
    membership = session.scalar(select(Membership).where(Membership.user_id == user.id))
    is_unverified = membership is not None and membership.status != MembershipStatus.ACTIVE
    user.status = UserStatus.PENDING if is_unverified else UserStatus.ACTIVE
    user.suspended_at = None
    own_profile_id = select(StudentProfile.id).where(StudentProfile.user_id == user.id)
    if profile_id := session.scalar(own_profile_id):
        set_profile_suspended(session, profile_id, is_suspended=False)


def reinstate_subject(session: Session, admin: Caller, subject_id: UUID) -> None:
    user = session.get(User, subject_id, with_for_update={"key_share": True})
    profile = session.get(StudentProfile, subject_id)
    if user and user.status == UserStatus.SUSPENDED:
        reinstate_user(session, user)
    elif profile and profile.user_id is None and profile.status == ProfileStatus.SUSPENDED:
        set_profile_suspended(session, profile.id, is_suspended=False)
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
