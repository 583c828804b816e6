"""Program rosters, their invitations and leader comments."""

from datetime import date
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, OrganizationId, PrimaryKey, ProfileId


class Recipient(StrEnum):
    STUDENT = auto()
    PARENT = auto()


class RosterInvitation(Base):
    """One imported row. It outlives acceptance, so that a later import recognizes the student."""

    __tablename__ = "roster_invitations"
    __table_args__ = (
        UniqueConstraint("organization_id", "duplicate_key"),
        Index(None, "organization_id", "imported_key"),
        Index(None, "sent_at", postgresql_where=text("profile_id IS NULL")),
    )

    id: Mapped[PrimaryKey]
    organization_id: Mapped[OrganizationId]
    # Null until the family accepts.
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("student_profiles.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    email: Mapped[str | None] = mapped_column(index=True)
    parent_email: Mapped[str | None] = mapped_column(index=True)
    recipient: Mapped[Recipient]
    grad_year: Mapped[int | None]
    birth_date: Mapped[date | None]
    discipline: Mapped[str]
    team_name: Mapped[str | None]
    # A digest, so that erasing the name and email columns erases them everywhere.
    duplicate_key: Mapped[str]
    # duplicate_key before any edit: the leader's file still holds the uncorrected address.
    imported_key: Mapped[str]
    # Null after acceptance.
    code_hash: Mapped[str | None] = mapped_column(unique=True)
    outbox_email_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_emails.id", ondelete="SET NULL"), index=True
    )
    # Hides the invitation from its recipient's list. The leader is not told.
    is_dismissed: Mapped[bool] = mapped_column(default=False)
    sent_at: Mapped[CreationTime]


class LeaderInvitation(Base):
    """Asks the owner of `email` to lead a program alongside its current leaders."""

    __tablename__ = "leader_invitations"
    __table_args__ = (UniqueConstraint("organization_id", "email"),)

    id: Mapped[PrimaryKey]
    organization_id: Mapped[OrganizationId]
    email: Mapped[str] = mapped_column(index=True)
    sent_at: Mapped[CreationTime] = mapped_column(index=True)


class RosterEntry(Base):
    """A profile that joined a roster. Until the family accepts, only an invitation exists."""

    __tablename__ = "roster_entries"

    organization_id: Mapped[OrganizationId] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)
    team_name: Mapped[str | None]
    joined_at: Mapped[CreationTime]


class Comment(Base):
    __tablename__ = "comments"
    __table_args__ = (Index(None, "profile_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId]
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    leader_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Null after anonymization or removal by an admin.
    body: Mapped[str | None]
    created_at: Mapped[CreationTime]
