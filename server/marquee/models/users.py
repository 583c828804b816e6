"""Accounts, sign-in state and data exports."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, UserId


class Role(StrEnum):
    STUDENT = auto()
    PARENT = auto()
    RECRUITER = auto()
    LEADER = auto()
    ADMIN = auto()


class UserStatus(StrEnum):
    ACTIVE = auto()
    PENDING = auto()
    SUSPENDED = auto()
    DELETED = auto()


class ExportStatus(StrEnum):
    PENDING = auto()
    READY = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        # A deleted account releases its email at once, so the address can sign up again.
        Index("uq_users_email", "email", unique=True, postgresql_where=text("status <> 'deleted'")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
        Index("ix_users_without_role", "created_at", postgresql_where=text("role IS NULL")),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    email: Mapped[str]
    # Null until onboarding.
    role: Mapped[Role | None]
    display_name: Mapped[str] = mapped_column(default="")
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.ACTIVE)
    time_zone: Mapped[str] = mapped_column(default="America/Chicago")
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    message_emails_enabled: Mapped[bool] = mapped_column(default=True)
    request_emails_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
    last_active_at: Mapped[CreationTime]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCode(Base):
    """The current code and failure count of one email address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]


class RateLimitEvent(Base):
    """Counted actions. `key` is a keyed hash, so no email or IP address is stored."""

    __tablename__ = "rate_limit_events"
    __table_args__ = (Index(None, "key", "expires_at"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    key: Mapped[str]
    action_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class DataExport(Base):
    __tablename__ = "data_exports"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # Null for the export of an account without a student profile.
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("student_profiles.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
