"""Organizations and the recruiters and leaders who belong to them."""

from enum import StrEnum, auto

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, OrganizationId, PrimaryKey, UserId
from marquee.models.users import Role


class OrganizationType(StrEnum):
    COLLEGE = auto()
    CLUB = auto()
    SCHOOL = auto()
    DISTRICT = auto()
    COMPANY = auto()


class MembershipStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()


class Organization(Base):
    __tablename__ = "organizations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    type: Mapped[OrganizationType]
    verified: Mapped[bool] = mapped_column(default=False)


class Membership(Base):
    __tablename__ = "memberships"
    __table_args__ = (Index(None, "status", "submitted_at", "id"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId] = mapped_column(unique=True)
    organization_id: Mapped[OrganizationId] = mapped_column(index=True)
    role: Mapped[Role]
    title: Mapped[str]
    staff_url: Mapped[str]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.PENDING)
    rejection_reason: Mapped[str | None]
    submitted_at: Mapped[CreationTime]
