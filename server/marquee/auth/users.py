"""Finds users and gives a new account its role."""

from uuid import UUID

from sqlalchemy import literal_column, select
from sqlalchemy.orm import Session

from marquee.auth.errors import RoleAlreadyChosenError
from marquee.auth.schemas import StaffDetails
from marquee.models.organizations import Membership
from marquee.models.users import Role, User, UserStatus


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(
        select(User).where(User.email == email, User.status != literal_column("'deleted'"))
    )


def assign_role(session: Session, user_id: UUID, role: Role, display_name: str) -> User:
    user = session.get_one(User, user_id, with_for_update={"key_share": True})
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
