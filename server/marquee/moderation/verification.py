"""The queue of recruiters and leaders who wait for verification."""

from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.core.errors import NotFoundError
from marquee.core.events import EventKind, publish_event
from marquee.core.pagination import Page, fetch_page
from marquee.models.organizations import Membership, MembershipStatus, Organization
from marquee.models.users import User, UserStatus
from marquee.moderation.audit import log_admin_action
from marquee.moderation.errors import AlreadyDecidedError
from marquee.moderation.schemas import MembershipReview
from marquee.notifications.emails import EmailContent, build_app_action
from marquee.notifications.outbox import queue_email

MEMBERSHIPS = (
    select(Membership, User, Organization)
    .join(User, User.id == Membership.user_id)
    .join(Organization, Organization.id == Membership.organization_id)
    .where(User.status.in_([UserStatus.PENDING, UserStatus.ACTIVE]))
)


def is_same_domain(email: str, staff_url: str) -> bool:
    """True when the two domains are equal or one is a subdomain of the other."""
    email_domain = f".{email.rpartition('@')[2]}"
    site_domain = f".{(urlsplit(staff_url).hostname or '').removeprefix('www.')}"
    return site_domain.endswith(email_domain) or email_domain.endswith(site_domain)


def build_review(
    membership: Membership, user: User, organization: Organization
) -> MembershipReview:
    return MembershipReview(
        id=membership.id,
        status=membership.status,
        role=membership.role,
        display_name=user.display_name,
        email=user.email,
        title=membership.title,
        staff_url=membership.staff_url,
        email_domain_matches=is_same_domain(user.email, membership.staff_url),
        organization_name=organization.name,
        organization_type=organization.type,
        organization_verified=organization.verified,
        rejection_reason=membership.rejection_reason,
        submitted_at=membership.submitted_at,
    )


def list_memberships(
    session: Session, status: MembershipStatus, cursor: str | None
) -> Page[MembershipReview]:
    rows, next_cursor = fetch_page(
        session,
        MEMBERSHIPS.where(Membership.status == status),
        [Membership.submitted_at, Membership.id],
        cursor,
        descending=status != MembershipStatus.PENDING,
    )
    items = [build_review(row.Membership, row.User, row.Organization) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def lock_pending_membership(
    session: Session, membership_id: UUID
) -> tuple[Membership, User, Organization]:
    statement = MEMBERSHIPS.where(Membership.id == membership_id).with_for_update(key_share=True)
    row = session.execute(statement).one_or_none()
    if row is None:
        raise NotFoundError(f"Membership {membership_id} was not found")
    membership, user, organization = row
    if membership.status != MembershipStatus.PENDING:
        raise AlreadyDecidedError(f"Membership {membership_id} is {membership.status}")
    return membership, user, organization


def announce_decision(session: Session, user: User, heading: str, paragraphs: list[str]) -> None:
    action = build_app_action("Open Marquee", "")
    content = EmailContent(subject=heading, heading=heading, paragraphs=paragraphs, action=action)
    queue_email(session, user.email, content)
    publish_event(session, [user.id], EventKind.ACCOUNT, user.id)


def verify_membership(session: Session, admin: Caller, membership_id: UUID) -> None:
    membership, user, organization = lock_pending_membership(session, membership_id)
    membership.status = MembershipStatus.ACTIVE
    user.status = UserStatus.ACTIVE
    organization.verified = True
    log_admin_action(session, admin, "verify_membership", membership.id)
    paragraphs = [f"We confirmed your role at {organization.name}. Your account is ready to use."]
    announce_decision(session, user, "You're verified on Marquee", paragraphs)


def reject_membership(session: Session, admin: Caller, membership_id: UUID, reason: str) -> None:
    membership, user, _ = lock_pending_membership(session, membership_id)
    membership.status = MembershipStatus.REJECTED
    membership.rejection_reason = reason
    log_admin_action(session, admin, "reject_membership", membership.id)
    paragraphs = [reason, "You can update your details in the app and send them again."]
    announce_decision(session, user, "We couldn't verify your Marquee account", paragraphs)
