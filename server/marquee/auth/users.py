"""Finds users and gives a new account its role."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.auth.errors import RoleAlreadyChosenError
from marquee.auth.schemas import StaffDetails
from marquee.core.errors import UnauthorizedError
from marquee.models.organizations import Membership
from marquee.models.profiles import StudentProfile
from marquee.models.users import Role, User, UserStatus


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(
        select(User).where(User.email == email, User.status != UserStatus.DELETED)
    )


def lock_user(session: Session, user_id: UUID) -> User:
    """Returns the current row. Lock a user before any profile or request, to avoid a deadlock."""
    session.flush()
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_account(session: Session, user_id: UUID) -> User:
    """Serializes the caller's writes with each other and with their deletion or suspension."""
    user = lock_user(session, user_id)
    if user.status in (UserStatus.DELETED, UserStatus.SUSPENDED):
        raise UnauthorizedError(f"User {user_id} is {user.status}")
    return user


def lock_student_user(session: Session, profile_id: UUID) -> None:
    """Precedes the profile's lock in a transaction that also changes the student's user row."""
    session.execute(
        select(User.id)
        .join(StudentProfile, StudentProfile.user_id == User.id)
        .where(StudentProfile.id == profile_id)
        .with_for_update(key_share=True, of=User)
    )


def assign_role(session: Session, user_id: UUID, role: Role, display_name: str) -> User:
    user = lock_account(session, user_id)
    if user.role is not None:
        raise RoleAlreadyChosenError(f"User {user_id} already has role {user.role}")
    user.role = role
    user.display_name = display_name
    return user


def add_pending_membership(
    session: Session, user: User, organization_id: UUID, details: StaffDetails
) -> None:
    """`user` has the role recruiter or leader, and stays pending until an admin decides."""
    user.status = UserStatus.PENDING
    session.add(
        Membership(
            user_id=user.id,
            organization_id=organization_id,
            role=user.role,
            title=details.title,
            staff_url=str(details.staff_url),
        )
    )
