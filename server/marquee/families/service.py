"""Creates and removes parent links."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, delete, exists, func, select, union
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.age import is_minor
from marquee.access.caller import Caller
from marquee.access.profiles import list_family_users, load_profile, lock_profile, matches_condition
from marquee.access.roles import require_role
from marquee.auth.users import lock_account
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError, NotFoundError
from marquee.core.events import EventKind, publish_event
from marquee.families import rules
from marquee.families.errors import StudentLimitError
from marquee.families.queries import list_parent_links
from marquee.families.schemas import NewStudent
from marquee.messaging.service import close_threads
from marquee.models.families import FamilyInvitation, ParentLink
from marquee.models.outreach import ShareLink
from marquee.models.profiles import ProfileStatus, StudentProfile, Visibility
from marquee.models.users import Role
from marquee.profiles.service import create_profile
from marquee.profiles.visibility import apply_visibility

UNMANAGED_PROFILE_RETENTION = timedelta(days=90)
MAX_STUDENT_COUNT = 20


def lock_family_profiles(session: Session, user_id: UUID) -> Sequence[StudentProfile]:
    """Locks the user's own or linked profiles, suspended ones included, in a fixed order."""
    profile_ids: CompoundSelect[UUID] = union(
        select(StudentProfile.id).where(StudentProfile.user_id == user_id),
        select(ParentLink.profile_id).where(ParentLink.parent_user_id == user_id),
    )
    return session.scalars(
        select(StudentProfile)
        .where(StudentProfile.id.in_(profile_ids), StudentProfile.status != ProfileStatus.DELETED)
        .order_by(StudentProfile.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    ).all()


def require_student_capacity(session: Session, parent_user_id: UUID) -> None:
    student_count = session.execute(
        select(func.count())
        .select_from(ParentLink)
        .join(StudentProfile)
        .where(ParentLink.parent_user_id == parent_user_id, policy.IS_ACTIVE)
    ).scalar_one()
    if student_count >= MAX_STUDENT_COUNT:
        raise StudentLimitError(f"A parent account links to at most {MAX_STUDENT_COUNT} students")


def publish_family_change(session: Session, profile_id: UUID) -> None:
    """Tells each family member's open app to refetch its students and permissions."""
    for user in list_family_users(session, profile_id):
        publish_event(session, [user.id], EventKind.ACCOUNT, user.id)


def create_student(session: Session, caller: Caller, details: NewStudent) -> UUID:
    """Returns the id of the new profile. A retry with the same link_id returns the same id."""
    require_role(caller, Role.PARENT)
    lock_account(session, caller.id)
    if link := session.get(ParentLink, details.link_id):
        if link.parent_user_id != caller.id:
            raise ConflictError(f"linkId {details.link_id} is in use")
        return link.profile_id

    require_student_capacity(session, caller.id)
    profile = create_profile(session, details, user_id=None)
    session.add(
        ParentLink(
            id=details.link_id,
            parent_user_id=caller.id,
            profile_id=profile.id,
            guardian_statement=details.guardian_statement,
        )
    )
    return profile.id


def unlink_parent(session: Session, caller: Caller, profile_id: UUID, link_id: UUID) -> None:
    """A parent leaves, or an adult student removes a parent."""
    profile = load_profile(session, profile_id, policy.build_linked_condition(caller), lock=True)
    links = {link.id: link for link in list_parent_links(session, profile_id)}
    if link_id not in links:
        raise NotFoundError(f"Parent link {link_id} was not found")
    if error := rules.find_removal_error(caller, profile, links[link_id], len(links)):
        raise error
    remove_parent_link(session, links[link_id])


def remove_parent_link(session: Session, link: ParentLink) -> None:
    """Deletes `link` without a permission check and applies the last-parent rules."""
    profile = lock_profile(session, link.profile_id)
    publish_family_change(session, profile.id)
    # A removed parent must not be able to return, or admit someone, through their own invitation.
    session.execute(
        delete(FamilyInvitation).where(
            FamilyInvitation.profile_id == profile.id,
            FamilyInvitation.inviter_user_id == link.parent_user_id,
        )
    )
    session.execute(delete(ParentLink).where(ParentLink.id == link.id))
    if is_minor(profile.birth_date):
        delete_unsupervised_share_links(session, profile.id)
    if profile.status == ProfileStatus.DELETED or not rules.depends_on_parent(profile):
        return

    if list_parent_links(session, profile.id):
        ensure_editing_parent(session, profile)
        hide_unmanaged_profile(session, profile)
    else:
        apply_visibility(session, profile, Visibility.PRIVATE)
        close_threads(session, profile.id)
        profile.purge_at = get_now() + UNMANAGED_PROFILE_RETENTION


def delete_unsupervised_share_links(session: Session, profile_id: UUID) -> None:
    """The access policy already refuses them, but would accept them again at age 18."""
    has_informed_parent = exists().where(
        ParentLink.profile_id == profile_id, policy.IS_INFORMED_LINK
    )
    session.execute(
        delete(ShareLink).where(ShareLink.profile_id == profile_id, ~has_informed_parent)
    )


def hide_unmanaged_profile(session: Session, profile: StudentProfile) -> None:
    """Makes the profile private when it depends on parents and no active one can decide."""
    has_deciding_parent = policy.build_active_parent_condition(ParentLink.can_edit.is_(True))
    if rules.depends_on_parent(profile) and not matches_condition(
        session, profile.id, has_deciding_parent
    ):
        apply_visibility(session, profile, Visibility.PRIVATE)


def ensure_editing_parent(session: Session, profile: StudentProfile) -> None:
    """Upgrades the oldest link when the student depends on parents who are all view-only.

    Otherwise nobody could hide, export or delete the profile.
    """
    links = list_parent_links(session, profile.id)
    if links and rules.depends_on_parent(profile) and not any(link.can_edit for link in links):
        links[0].can_edit = True
