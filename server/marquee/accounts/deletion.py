"""The immediate part of a deletion: hide, sign out and anonymize. The sweep erases the rest."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_profile, matches_condition
from marquee.accounts.retention import retain_texts_sent_to_minors
from marquee.auth.sessions import end_user_sessions
from marquee.auth.users import lock_student_user, lock_user
from marquee.core.clock import get_now
from marquee.core.errors import ForbiddenError
from marquee.families.erasure import delete_user_invitations
from marquee.families.service import lock_family_profiles, publish_family_change, remove_parent_link
from marquee.messaging.anonymization import anonymize_profile_messages, anonymize_user_messages
from marquee.models.families import ParentLink
from marquee.models.profiles import ProfileStatus, StudentProfile, Visibility
from marquee.models.users import DataExport, Role, User, UserStatus
from marquee.notifications.outbox import cancel_emails_to
from marquee.profiles.visibility import apply_visibility
from marquee.programs import erasure as program_erasure

# Long enough for an upload or export in flight to end. The rest of the promised 30 days is left
# for backups to rotate.
ERASURE_DELAY = timedelta(days=1)


def close_account(session: Session, user: User) -> None:
    if user.status == UserStatus.DELETED:
        return
    if user.role in (Role.RECRUITER, Role.LEADER):
        retain_texts_sent_to_minors(session, user)
    user.status = UserStatus.DELETED
    user.deleted_at = get_now()
    user.display_name = ""
    end_user_sessions(session, user.id)
    anonymize_user_messages(session, user.id)
    program_erasure.erase_user_data(session, user)
    delete_user_invitations(session, user)
    cancel_emails_to(session, user.email)
    session.execute(delete(DataExport).where(DataExport.user_id == user.id))


def delete_profile(session: Session, profile: StudentProfile) -> None:
    """Also closes the student's own account, which has no use without its profile."""
    publish_family_change(session, profile.id)
    apply_visibility(session, profile, Visibility.PRIVATE)
    profile.status = ProfileStatus.DELETED
    profile.purge_at = get_now() + ERASURE_DELAY
    anonymize_profile_messages(session, profile.id)
    program_erasure.erase_profile_data(session, profile)
    session.execute(delete(DataExport).where(DataExport.profile_id == profile.id))
    if profile.user_id is not None:
        close_account(session, session.get_one(User, profile.user_id))


def load_profile_with_data_rights(
    session: Session, caller: Caller, profile_id: UUID
) -> StudentProfile:
    profile = load_profile(session, profile_id, policy.build_linked_condition(caller), lock=True)
    if not matches_condition(session, profile_id, policy.build_data_rights_condition(caller)):
        raise ForbiddenError(f"The caller may not export or delete profile {profile_id}")
    return profile


def delete_managed_profile(session: Session, caller: Caller, profile_id: UUID) -> None:
    lock_student_user(session, profile_id)
    delete_profile(session, load_profile_with_data_rights(session, caller, profile_id))


def delete_account(session: Session, user_id: UUID) -> None:
    user = lock_user(session, user_id)
    # Locking first makes two parents who leave together see each other's departure.
    for profile in lock_family_profiles(session, user_id):
        if matches_condition(session, profile.id, policy.build_sole_manager_condition(user_id)):
            delete_profile(session, profile)
    links = session.scalars(select(ParentLink).where(ParentLink.parent_user_id == user_id))
    for link in links.all():
        remove_parent_link(session, link)
    close_account(session, user)
