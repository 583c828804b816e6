"""The files of media items on disk.

The disk and the database cannot change in one transaction. So a marker file is written before an
item's directory is created or deleted, and removed once the two agree. After a crash, the sweep
reads the markers instead of walking the whole media directory.
"""

import os
import shutil
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum, auto
from pathlib import Path
from typing import BinaryIO, Self
from uuid import UUID

import structlog

from marquee.core.settings import get_settings
from marquee.core.storage import get_profile_directory
from marquee.models.media import MediaItem, MediaKind

logger = structlog.get_logger()


class MediaVariant(StrEnum):
    FILE = auto()
    POSTER = auto()


@dataclass(frozen=True)
class FileFormat:
    extension: str
    content_type: str


POSTER_FORMAT = FileFormat("jpg", "image/jpeg")
FILE_FORMATS = {
    MediaKind.VIDEO: FileFormat("mp4", "video/mp4"),
    MediaKind.AUDIO: FileFormat("m4a", "audio/mp4"),
    MediaKind.IMAGE: FileFormat("jpg", "image/jpeg"),
    MediaKind.DOCUMENT: FileFormat("pdf", "application/pdf"),
}


def get_file_format(kind: MediaKind, variant: MediaVariant) -> FileFormat:
    return POSTER_FORMAT if variant == MediaVariant.POSTER else FILE_FORMATS[kind]


def get_variant_path(item: MediaItem, variant: MediaVariant) -> Path:
    file_name = f"{variant}.{get_file_format(item.kind, variant).extension}"
    return ItemFiles.from_item(item).directory / file_name


def get_markers_directory() -> Path:
    return get_settings().media_directory / "markers"


@dataclass(frozen=True)
class ItemFiles:
    """One item's directory: the source until it is processed, then the served files."""

    profile_id: UUID
    storage_key: str

    @classmethod
    def from_item(cls, item: MediaItem) -> Self:
        return cls(item.profile_id, item.storage_key)

    @property
    def directory(self) -> Path:
        return get_profile_directory(self.profile_id) / self.storage_key

    @property
    def source_path(self) -> Path:
        return self.directory / "source"

    @property
    def marker_path(self) -> Path:
        return get_markers_directory() / f"{self.profile_id}_{self.storage_key}"

    def write_marker(self) -> None:
        self.marker_path.parent.mkdir(exist_ok=True)
        self.marker_path.touch()

    def write_source(self, content: BinaryIO) -> None:
        self.write_marker()
        self.directory.mkdir(parents=True)
        with self.source_path.open("wb") as source:
            shutil.copyfileobj(content, source)
            source.flush()
            os.fsync(source)

    def delete_source(self) -> None:
        self.source_path.unlink(missing_ok=True)
        self.marker_path.unlink(missing_ok=True)

    def delete_directory(self) -> None:
        """Never raises, because callers have already committed: the marker stays for the sweep."""
        try:
            with suppress(FileNotFoundError):
                shutil.rmtree(self.directory)
            self.marker_path.unlink(missing_ok=True)
        except OSError:
            logger.exception("media_delete_failed", storage_key=self.storage_key)


def list_marked_files(*, marked_before: datetime) -> Iterator[ItemFiles]:
    for marker_path in get_markers_directory().glob("*"):
        with suppress(FileNotFoundError):
            if marker_path.stat().st_mtime < marked_before.timestamp():
                profile_id, _, storage_key = marker_path.name.partition("_")
                yield ItemFiles(UUID(profile_id), storage_key)
