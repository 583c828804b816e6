"""Contact requests, their threads and blocks."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId, UserId


class RequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class ContactRequest(Base):
    """A request and, once accepted, its thread. It outlives either side's deletion."""

    __tablename__ = "contact_requests"
    __table_args__ = (
        Index(
            "uq_contact_requests_pending_pair",
            "recruiter_id",
            "profile_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[PrimaryKey]
    recruiter_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    profile_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("student_profiles.id", ondelete="SET NULL"), index=True
    )
    message: Mapped[str]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    # A thread is open while status is "accepted" and closed_at is null.
    closed_at: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (Index(None, "request_id", "sent_at", "id"),)

    id: Mapped[PrimaryKey]
    request_id: Mapped[UUID] = mapped_column(ForeignKey("contact_requests.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # Null after anonymization or removal by an admin.
    body: Mapped[str | None]
    sent_at: Mapped[CreationTime]


class Block(Base):
    __tablename__ = "blocks"

    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
