"""Onboarding and changes to the caller's own account."""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.access.age import is_under_13
from marquee.access.caller import Caller
from marquee.accounts.errors import EmailTakenError, NameLockedError
from marquee.accounts.schemas import AccountUpdate, MembershipApplication, StaffOnboarding
from marquee.auth.codes import redeem_code
from marquee.auth.schemas import EmailCode
from marquee.auth.users import add_pending_membership, assign_role, find_user, lock_account
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError
from marquee.core.settings import get_settings
from marquee.models.organizations import Membership, MembershipStatus, Organization
from marquee.models.users import Role
from marquee.notifications.emails import EmailContent
from marquee.notifications.outbox import queue_email
from marquee.profiles.schemas import NewProfile
from marquee.profiles.service import create_profile
from marquee.programs.erasure import forget_parent_email

# How long an account lasts without a role, or under 13 without a parent.
SETUP_PERIOD = timedelta(days=14)


def onboard_student(session: Session, caller: Caller, details: NewProfile) -> None:
    assign_role(session, caller.id, Role.STUDENT, details.display_name)
    profile = create_profile(session, details, user_id=caller.id)
    if is_under_13(profile.birth_date):
        profile.purge_at = get_now() + SETUP_PERIOD


def add_organization(session: Session, details: MembershipApplication) -> Organization:
    """Always a new row: typing an existing program's name must not open its roster."""
    organization = Organization(name=details.organization_name, type=details.organization_type)
    session.add(organization)
    session.flush()
    return organization


def onboard_staff(session: Session, caller: Caller, details: StaffOnboarding) -> None:
    user = assign_role(session, caller.id, details.role, details.display_name)
    add_pending_membership(session, user, add_organization(session, details).id, details)


def resubmit_membership(session: Session, caller: Caller, details: MembershipApplication) -> None:
    membership = session.scalar(
        select(Membership)
        .where(Membership.user_id == caller.id, Membership.status == MembershipStatus.REJECTED)
        .with_for_update()
    )
    if membership is None:
        raise ConflictError("Only a rejected membership can be resubmitted")
    organization = session.get_one(Organization, membership.organization_id)
    if not organization.verified:
        organization.name = details.organization_name
        organization.type = details.organization_type
    elif details.organization_name != organization.name:
        membership.organization_id = add_organization(session, details).id
    membership.title = details.title
    membership.staff_url = str(details.staff_url)
    membership.status = MembershipStatus.PENDING
    membership.rejection_reason = None
    membership.submitted_at = get_now()


def update_account(session: Session, caller: Caller, changes: AccountUpdate) -> None:
    user = lock_account(session, caller.id)
    if changes.display_name and changes.display_name != user.display_name:
        # A student's name belongs to the profile; an admin has vouched for a verified name.
        if caller.role == Role.STUDENT or caller.organization_id is not None:
            raise NameLockedError("displayName is fixed for this account", field="displayName")
        user.display_name = changes.display_name
    if changes.time_zone is not None:
        user.time_zone = changes.time_zone
    if (toggles := changes.notification_settings) is not None:
        user.reminders_enabled = toggles.reminders_enabled
        user.message_emails_enabled = toggles.message_emails_enabled
        user.request_emails_enabled = toggles.request_emails_enabled


def change_email(session: Session, caller: Caller, proof: EmailCode) -> None:
    user = lock_account(session, caller.id)
    # The code comes first, so only the address's owner learns whether it has an account.
    redeem_code(session, proof.email, proof.code)
    if find_user(session, proof.email) is not None:
        raise EmailTakenError("email already has an account", field="email")
    # A deletion finds invitations by the current address only.
    forget_parent_email(session, user.email)
    user.email = proof.email
    notice = EmailContent(
        subject="Your Marquee email was changed",
        heading="Your sign-in email was changed",
        paragraphs=["Your Marquee account now signs in with a different email address."],
        footer=f"Wasn't you? Write to {get_settings().support_email} right away.",
    )
    queue_email(session, caller.email, notice)
