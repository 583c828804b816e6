"""Links between parents and student profiles."""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId, UserId


class InvitationKind(StrEnum):
    PARENT = auto()
    STUDENT_CLAIM = auto()


class ParentLink(Base):
    """An active link. Until a parent accepts, only a FamilyInvitation exists."""

    __tablename__ = "parent_links"
    __table_args__ = (UniqueConstraint("profile_id", "parent_user_id"),)

    id: Mapped[PrimaryKey]
    parent_user_id: Mapped[UserId] = mapped_column(index=True)
    profile_id: Mapped[ProfileId]
    can_edit: Mapped[bool] = mapped_column(default=True)
    guardian_statement: Mapped[str]
    created_at: Mapped[CreationTime]


class FamilyInvitation(Base):
    __tablename__ = "family_invitations"

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    inviter_user_id: Mapped[UserId] = mapped_column(index=True)
    kind: Mapped[InvitationKind]
    email: Mapped[str] = mapped_column(index=True)
    can_edit: Mapped[bool] = mapped_column(default=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime] = mapped_column(index=True)
