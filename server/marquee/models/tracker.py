"""Tracker tasks, their templates and the weekly digest."""

from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId, UserId


class Stage(StrEnum):
    PREPARE = auto()
    REACH_OUT = auto()
    REGISTER = auto()
    APPLY = auto()


class TaskStatus(StrEnum):
    TODO = auto()
    DONE = auto()


class TemplateTrack(StrEnum):
    ALL = auto()
    ATHLETE = auto()
    CREATIVE = auto()


class DigestStatus(StrEnum):
    PENDING = auto()
    PUSHED = auto()
    EMAILED = auto()


class TaskTemplate(Base):
    """Upserted from the catalog. A retired template keeps its row, and its tasks their guidance."""

    __tablename__ = "task_templates"

    code: Mapped[str] = mapped_column(primary_key=True)
    track: Mapped[TemplateTrack]
    min_grad_years_out: Mapped[int]
    max_grad_years_out: Mapped[int]
    sort_index: Mapped[int]
    stage: Mapped[Stage]
    title: Mapped[str]
    guidance: Mapped[str]
    section: Mapped[str]
    link_label: Mapped[str | None]
    link_url: Mapped[str | None]


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("profile_id", "template_code"),
        Index(None, "application_id", postgresql_where=text("application_id IS NOT NULL")),
        Index(
            "ix_tasks_open",
            "profile_id",
            "due_date",
            postgresql_where=text("status = 'todo' AND NOT archived"),
        ),
    )

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId]
    # Null for a custom task and for an application deadline.
    template_code: Mapped[str | None]
    # The grad year from which a template task's due date was computed.
    scheduled_grad_year: Mapped[int | None]
    application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id", ondelete="CASCADE")
    )
    stage: Mapped[Stage]
    title: Mapped[str]
    due_date: Mapped[date | None]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    done_at: Mapped[datetime | None]
    # When the family last set `status`, by the device's clock. The latest change wins.
    changed_at: Mapped[datetime | None]
    notes: Mapped[str] = mapped_column(default="")
    archived: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime]


class TaskSyncState(Base):
    """Lets the daily job skip a profile until the year or the template catalog changes."""

    __tablename__ = "task_sync_states"

    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    sync_key: Mapped[str]


class PushDevice(Base):
    """A device that can show reminders. Signing out deletes the session, and so this row."""

    __tablename__ = "push_devices"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UserId] = mapped_column(index=True)
    token: Mapped[str]


class Digest(Base):
    """A recipient's latest digest. Its text is built at delivery, so that it is never stale."""

    __tablename__ = "digests"
    __table_args__ = (
        Index("ix_digests_pending", "user_id", postgresql_where=text("status = 'pending'")),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    status: Mapped[DigestStatus]
    # When the digest became pending, or when it was delivered.
    status_changed_at: Mapped[datetime]
