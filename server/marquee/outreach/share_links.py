"""Links that show a profile to a coach who has no account."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_minor, is_under_13
from marquee.access.caller import Caller
from marquee.access.profiles import list_family_users, matches_condition
from marquee.core.clock import get_now, get_today
from marquee.core.settings import get_settings
from marquee.models.outreach import Application, ShareLink, ShareLinkOpenCount
from marquee.models.profiles import StudentProfile, Visibility
from marquee.models.users import Role
from marquee.notifications.emails import EmailContent, build_app_action
from marquee.notifications.outbox import queue_email
from marquee.outreach.errors import ShareLinkUnavailableError
from marquee.outreach.schemas import ShareBlocker

LINK_LIFETIME = timedelta(days=90)
TOKEN_BYTES = 24


def build_share_url(link: ShareLink) -> str:
    return f"{get_settings().public_url}/share/{link.token}"


def select_working_links() -> Select[ShareLink]:
    return select(ShareLink).join(StudentProfile).where(policy.build_share_link_condition())


def find_working_link(session: Session, application: Application) -> ShareLink | None:
    return session.scalar(select_working_links().where(ShareLink.application_id == application.id))


def find_share_blocker(session: Session, profile: StudentProfile) -> ShareBlocker | None:
    if is_under_13(profile.birth_date):
        return ShareBlocker.UNDER_13
    if is_minor(profile.birth_date) and not matches_condition(
        session, profile.id, policy.build_active_parent_condition()
    ):
        return ShareBlocker.NEEDS_PARENT
    if profile.visibility != Visibility.RECRUITERS:
        return ShareBlocker.NEEDS_VISIBILITY
    return None


def notify_parents(
    session: Session, caller: Caller, profile: StudentProfile, application: Application
) -> None:
    """Ignores notification toggles: a minor's link depends on the parents knowing about it."""
    content = EmailContent(
        subject=f"{profile.display_name}'s profile has a new share link",
        heading="A share link was created",
        paragraphs=[
            f"{caller.display_name} created a link to {profile.display_name}'s profile"
            f" for {application.school_name}.",
            f"Anyone who has it can see the profile and its media for {LINK_LIFETIME.days} days."
            " It shows no contact details and no event locations.",
            "To turn it off, open Tracker, then Applications, and choose this school.",
        ],
        action=build_app_action("Review in Marquee", "tracker"),
    )
    for user in list_family_users(session, profile.id):
        if user.role == Role.PARENT and user.id != caller.id:
            queue_email(session, user.email, content)


def create_share_link(
    session: Session, caller: Caller, profile: StudentProfile, application: Application
) -> None:
    """An application has one link; asking again while it works changes nothing."""
    if blocker := find_share_blocker(session, profile):
        raise ShareLinkUnavailableError(f"Profile {profile.id} cannot be shared: {blocker}")
    if find_working_link(session, application):
        return
    revoke_share_link(session, application)
    session.add(
        ShareLink(
            token=secrets.token_urlsafe(TOKEN_BYTES),
            application_id=application.id,
            profile_id=profile.id,
            visibility_version=profile.visibility_version,
            expires_at=get_now() + LINK_LIFETIME,
        )
    )
    if is_minor(profile.birth_date):
        notify_parents(session, caller, profile, application)


def revoke_share_link(session: Session, application: Application) -> None:
    session.execute(delete(ShareLink).where(ShareLink.application_id == application.id))


def find_shared_profile(session: Session, token: str) -> StudentProfile | None:
    link = session.scalar(select_working_links().where(ShareLink.token == token))
    return session.get(StudentProfile, link.profile_id) if link else None


def count_link_open(session: Session, profile_id: UUID) -> None:
    session.execute(
        insert(ShareLinkOpenCount)
        .values(profile_id=profile_id, opened_on=get_today(), open_count=1)
        .on_conflict_do_update(
            index_elements=[ShareLinkOpenCount.profile_id, ShareLinkOpenCount.opened_on],
            set_={"open_count": ShareLinkOpenCount.open_count + 1},
        )
    )
