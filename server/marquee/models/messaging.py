"""Contact requests, their threads and blocks."""

from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId, UserId
from marquee.models.users import Role

RequestId = Annotated[UUID, mapped_column(ForeignKey("contact_requests.id", ondelete="CASCADE"))]


class RequestStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    EXPIRED = auto()


class NoticeKind(StrEnum):
    REQUEST = auto()
    ACCEPTANCE = auto()
    MESSAGE = auto()


class ContactRequest(Base):
    """A request and, once accepted, its thread."""

    __tablename__ = "contact_requests"
    __table_args__ = (
        Index(
            "uq_contact_requests_pending_pair",
            "recruiter_id",
            "profile_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "recruiter_id", "created_at", "id"),
        Index(None, "recruiter_id", "last_activity_at", "id"),
        Index(None, "profile_id", "recruiter_id"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
    )

    id: Mapped[PrimaryKey]
    # Null after the recruiter's deletion: the family keeps its side of the thread.
    recruiter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    profile_id: Mapped[ProfileId]
    # Null after anonymization or removal by an admin.
    message: Mapped[str | None]
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.PENDING)
    created_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    # A thread is open while status is "accepted" and closed_at is null.
    closed_at: Mapped[datetime | None]
    last_activity_at: Mapped[CreationTime]
    # Also the sequence of the newest message.
    message_count: Mapped[int] = mapped_column(default=0)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("request_id", "sequence"),)

    id: Mapped[PrimaryKey]
    request_id: Mapped[RequestId]
    # 1, 2, 3... in commit order within the thread, which timestamps cannot guarantee.
    sequence: Mapped[int]
    sender_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    sender_role: Mapped[Role]
    # Null after anonymization or removal by an admin.
    body: Mapped[str | None]
    sent_at: Mapped[CreationTime]


class ReadMarker(Base):
    """The sequence of the last message that one participant has read."""

    __tablename__ = "read_markers"

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    sequence: Mapped[int]


class UnreadNotice(Base):
    """Activity that a participant has not opened. Opening the thread deletes the row."""

    __tablename__ = "unread_notices"
    __table_args__ = (
        Index(None, "email_due_at", postgresql_where=text("email_due_at IS NOT NULL")),
    )

    request_id: Mapped[RequestId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    kind: Mapped[NoticeKind] = mapped_column(primary_key=True)
    # Null once the email job has handled the row, which then suppresses further emails.
    email_due_at: Mapped[datetime | None]


class Block(Base):
    __tablename__ = "blocks"

    profile_id: Mapped[ProfileId] = mapped_column(primary_key=True)
    recruiter_id: Mapped[UserId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreationTime]
