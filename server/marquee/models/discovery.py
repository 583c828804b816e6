"""A recruiter's saved profiles and profile visits."""

from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, ProfileId, UserId


class SavedProfile(Base):
    __tablename__ = "saved_profiles"

    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)
    followed: Mapped[bool] = mapped_column(default=False)
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[CreationTime]
    last_viewed_at: Mapped[CreationTime]


class ProfileVisit(Base):
    """A recruiter opened a profile; at most one row a day."""

    __tablename__ = "profile_visits"

    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True)
    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True, index=True)
    visited_on: Mapped[date] = mapped_column(primary_key=True)
