"""Applications, recommendations and share links."""

from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId


class ApplicationStatus(StrEnum):
    INTERESTED = auto()
    CONTACTED = auto()
    APPLIED = auto()
    AUDITION_OR_VISIT = auto()
    OFFER = auto()
    CLOSED = auto()


class Application(Base):
    __tablename__ = "applications"

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    school_name: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.INTERESTED)
    created_at: Mapped[CreationTime]
