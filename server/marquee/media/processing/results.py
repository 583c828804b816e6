"""The outcomes of processing one upload."""

from dataclasses import dataclass
from pathlib import Path

from marquee.models.media import MediaFailureReason


@dataclass(frozen=True)
class OutputPaths:
    """Where a processor writes. Audio and documents have no poster."""

    file: Path
    poster: Path


@dataclass(frozen=True)
class ProcessedMedia:
    duration_seconds: float | None = None


class UnusableMediaError(Exception):
    """The content is at fault, so another attempt would fail in the same way."""

    def __init__(self, reason: MediaFailureReason, message: str) -> None:
        super().__init__(message)
        self.reason = reason
