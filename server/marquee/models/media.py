"""Uploaded media items."""

from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from marquee.models.base import Base, CreationTime, PrimaryKey, ProfileId


class MediaKind(StrEnum):
    VIDEO = auto()
    AUDIO = auto()
    IMAGE = auto()
    DOCUMENT = auto()


class MediaStatus(StrEnum):
    UPLOADING = auto()
    READY = auto()
    FAILED = auto()


class MediaFailureReason(StrEnum):
    EMPTY = auto()
    WRONG_TYPE = auto()
    UNREADABLE = auto()
    TOO_LONG = auto()
    TOO_MANY_PIXELS = auto()
    PASSWORD_PROTECTED = auto()
    # The server was at fault, so the same file may succeed on a retry.
    PROCESSING_ERROR = auto()


class MediaItem(Base):
    __tablename__ = "media_items"
    __table_args__ = (
        Index(None, "next_attempt_at", postgresql_where=text("status = 'uploading'")),
    )

    id: Mapped[PrimaryKey]
    profile_id: Mapped[ProfileId] = mapped_column(index=True)
    kind: Mapped[MediaKind]
    title: Mapped[str]
    storage_key: Mapped[str]
    duration_sec: Mapped[int | None]
    size_bytes: Mapped[int] = mapped_column(BigInteger)
    featured: Mapped[bool] = mapped_column(default=False)
    sort_index: Mapped[int] = mapped_column(default=0)
    status: Mapped[MediaStatus] = mapped_column(default=MediaStatus.UPLOADING)
    failure_reason: Mapped[MediaFailureReason | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # When the sweep enqueues the item again if it is still unprocessed.
    next_attempt_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
