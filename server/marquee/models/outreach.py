"""Applications, recommendations and share links."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId

ApplicationId = Annotated[UUID, mapped_column(ForeignKey("applications.id", ondelete="CASCADE"))]


class ApplicationStatus(StrEnum):
    INTERESTED = auto()
    CONTACTED = auto()
    APPLIED = auto()
    AUDITION_OR_VISIT = auto()
    OFFER = auto()
    CLOSED = auto()


class RecommendationStatus(StrEnum):
    REQUESTED = auto()
    RECEIVED = auto()
    THANKED = auto()


class Application(Base):
    __tablename__ = "applications"

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    school_name: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.INTERESTED)
    contact_name: Mapped[str] = mapped_column(default="")
    contact_email: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]


class Recommendation(Base):
    __tablename__ = "recommendations"

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    recommender_name: Mapped[str]
    recommender_role: Mapped[str]
    due_date: Mapped[date | None]
    status: Mapped[RecommendationStatus]
    created_at: Mapped[CreationTime]


class RecommendationApplication(Base):
    __tablename__ = "recommendation_applications"

    recommendation_id: Mapped[UUID] = mapped_column(
        ForeignKey("recommendations.id", ondelete="CASCADE"), primary_key=True
    )
    application_id: Mapped[ApplicationId] = mapped_column(primary_key=True, index=True)


class ShareLink(Base):
    __tablename__ = "share_links"

    id: Mapped[PrimaryKey]
    # Stored as it is, because the family copies the link again later.
    token: Mapped[str] = mapped_column(unique=True)
    application_id: Mapped[ApplicationId] = mapped_column(unique=True)
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    # The profile's visibility_version at creation. The link is dead once they differ.
    visibility_version: Mapped[int]
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class ShareLinkOpenCount(Base):
    """Counts only: nothing is stored about who opened a link."""

    __tablename__ = "share_link_open_counts"

    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    opened_on: Mapped[date] = mapped_column(primary_key=True)
    open_count: Mapped[int]
