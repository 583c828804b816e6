"""The email outbox."""

from enum import StrEnum, auto
from typing import Any

from sqlalchemy import Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey


class EmailStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    BOUNCED = auto()


class OutboxEmail(Base):
    """Recipient and content are erased when delivery ends; only the status remains."""

    __tablename__ = "outbox_emails"
    __table_args__ = (
        Index(None, "is_bulk", "next_attempt_at", postgresql_where=text("status = 'pending'")),
        Index(None, "recipient", postgresql_where=text("recipient IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    recipient: Mapped[str | None]
    content: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Bulk mail waits behind sign-in codes and other single messages.
    is_bulk: Mapped[bool] = mapped_column(default=False)
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
