"""Reports, retained evidence and the admin log."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId


class ReportTargetType(StrEnum):
    PROFILE = auto()
    REQUEST = auto()
    MESSAGE = auto()
    COMMENT = auto()
    RECRUITER = auto()
    PARENT_LINK = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class ReportResolution(StrEnum):
    DISMISSED = auto()
    CONTENT_REMOVED = auto()
    SUSPENDED = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (Index(None, "status", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    target_type: Mapped[ReportTargetType]
    # No foreign key: the report outlives its target.
    target_id: Mapped[UUID]
    subject_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    subject_name: Mapped[str]
    evidence: Mapped[str]
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    resolution: Mapped[ReportResolution | None]
    created_at: Mapped[CreationTime]


class RetainedText(Base):
    """Text that a deleted recruiter or leader sent to a minor, kept so that it can be reported."""

    __tablename__ = "retained_texts"

    # The id of the anonymized request, message or comment.
    source_id: Mapped[UUID] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    author_name: Mapped[str]
    body: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AdminAction(Base):
    __tablename__ = "admin_actions"

    id: Mapped[PrimaryKey]
    admin_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    action: Mapped[str]
    target_id: Mapped[UUID]
    created_at: Mapped[CreationTime]
