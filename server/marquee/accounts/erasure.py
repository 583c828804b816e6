"""The sweep that removes rows and files for good. Foreign keys cascade to everything they own."""

import shutil
from collections.abc import Sequence

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import CONSENT_AGE
from marquee.access.profiles import matches_condition
from marquee.accounts.deletion import ERASURE_DELAY, delete_profile
from marquee.accounts.service import SETUP_PERIOD
from marquee.core.clock import get_now
from marquee.core.storage import get_profile_directory
from marquee.models.organizations import Membership, Organization
from marquee.models.profiles import ProfileStatus, StudentProfile
from marquee.models.programs import Comment, RosterEntry
from marquee.models.users import SignInCode, User

BATCH_SIZE = 100


def has_manager(session: Session, profile: StudentProfile) -> bool:
    manages_itself = policy.build_age_condition(CONSENT_AGE) & StudentProfile.user_id.is_not(None)
    return matches_condition(session, profile.id, manages_itself | policy.HAS_PARENT)


def erase_profile(session: Session, profile: StudentProfile) -> None:
    # Files go first: if the process stops here, the row brings the next sweep back to them.
    directory = get_profile_directory(profile.id)
    if directory.exists():
        shutil.rmtree(directory)
    session.delete(profile)


def erase_due_profiles(session: Session) -> int:
    profiles = session.scalars(
        select(StudentProfile)
        .where(StudentProfile.purge_at <= get_now())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for profile in profiles:
        if profile.status == ProfileStatus.DELETED:
            erase_profile(session, profile)
        elif has_manager(session, profile):
            profile.purge_at = None
        else:
            delete_profile(session, profile)
            erase_profile(session, profile)
            if profile.user_id is not None:
                erase_users(session, [session.get_one(User, profile.user_id)])
    return len(profiles)


def erase_users(session: Session, users: Sequence[User]) -> None:
    session.execute(delete(SignInCode).where(SignInCode.email.in_([user.email for user in users])))
    session.execute(delete(User).where(User.id.in_([user.id for user in users])))


def erase_due_users(session: Session) -> int:
    now = get_now()
    is_deleted = User.deleted_at <= now - ERASURE_DELAY
    never_chose_role = User.role.is_(None) & (User.created_at <= now - SETUP_PERIOD)
    users = session.scalars(
        select(User)
        .where(is_deleted | never_chose_role)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    erase_users(session, users)
    return len(users)


def erase_unused_organizations(session: Session) -> None:
    """An organization's name can be its deleted founder's own. Its open invitations go with it."""
    is_unused = [
        ~exists().where(model.organization_id == Organization.id)
        for model in (Membership, RosterEntry, Comment)
    ]
    session.execute(delete(Organization).where(*is_unused))
