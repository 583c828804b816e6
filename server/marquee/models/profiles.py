"""The student profile and the rows of its list sections."""

from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, Numeric, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId


class Track(StrEnum):
    ATHLETE = auto()
    CREATIVE = auto()


class Visibility(StrEnum):
    PRIVATE = auto()
    PROGRAM = auto()
    RECRUITERS = auto()


class ProfileStatus(StrEnum):
    ACTIVE = auto()
    SUSPENDED = auto()
    DELETED = auto()


class TeamCategory(StrEnum):
    MENS = auto()
    WOMENS = auto()
    OPEN = auto()


class StudentProfile(Base):
    __tablename__ = "student_profiles"
    __table_args__ = (
        CheckConstraint("gpa >= 0 AND gpa <= gpa_scale", name="gpa_within_scale"),
        CheckConstraint("gpa_scale IN (4, 5)", name="gpa_scale"),
        Index(None, "purge_at", postgresql_where=text("purge_at IS NOT NULL")),
        Index(None, "suspended_at", postgresql_where=text("suspended_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    # Null while only parents manage the profile.
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    status: Mapped[ProfileStatus] = mapped_column(default=ProfileStatus.ACTIVE)
    suspended_at: Mapped[datetime | None]
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PRIVATE)
    # Increases whenever visibility leaves "recruiters", which invalidates older share links.
    visibility_version: Mapped[int] = mapped_column(default=0)
    # When the sweep erases the profile: set on deletion, and under 13 while no parent is linked.
    purge_at: Mapped[datetime | None]

    display_name: Mapped[str]
    birth_date: Mapped[date]
    track: Mapped[Track]
    discipline: Mapped[str]
    position_or_focus: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    team_category: Mapped[TeamCategory | None]
    grad_year: Mapped[int | None]
    school_name: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    state: Mapped[str | None]
    bio: Mapped[str] = mapped_column(default="")
    gpa: Mapped[Decimal | None] = mapped_column(Numeric(3, 2))
    gpa_scale: Mapped[int] = mapped_column(default=4)
    test_scores: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    film_links: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)
    section_versions: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)

    # Derived by marquee.profiles.derived, so that a search reads this table alone.
    completeness: Mapped[int] = mapped_column(default=0)
    normalized_gpa: Mapped[Decimal | None] = mapped_column(Numeric(5, 4))
    has_video: Mapped[bool] = mapped_column(default=False)
    photo_media_id: Mapped[UUID | None]
    poster_media_id: Mapped[UUID | None]
    poster_duration_sec: Mapped[int | None]
    featured_stats: Mapped[list[dict[str, str]]] = mapped_column(JSONB, default=list)

    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]


class SectionRow(Base):
    """A row of a list section. The client generates id, so it is unique only within a profile."""

    __abstract__ = True

    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, sort_order=-2)
    id: Mapped[PrimaryKey]
    sort_index: Mapped[int] = mapped_column(default=0)


class StatLine(SectionRow):
    __tablename__ = "stat_lines"

    season: Mapped[str]
    label: Mapped[str]
    value: Mapped[str]
    featured: Mapped[bool] = mapped_column(default=False)


class Credit(SectionRow):
    __tablename__ = "credits"

    role: Mapped[str]
    production: Mapped[str]
    year: Mapped[int]


class Award(SectionRow):
    __tablename__ = "awards"

    title: Mapped[str]
    year: Mapped[int]


class ScheduleEvent(SectionRow):
    __tablename__ = "schedule_events"

    title: Mapped[str]
    starts_at: Mapped[datetime]
    location: Mapped[str]


class VisibilityConsent(Base):
    """A parent's consent to making an under-13 profile visible."""

    __tablename__ = "visibility_consents"

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    parent_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    visibility: Mapped[Visibility]
    consent_text: Mapped[str]
    created_at: Mapped[CreationTime]
