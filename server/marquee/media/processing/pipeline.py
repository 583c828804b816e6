"""The entry point of processing: one processor for each media kind."""

from collections.abc import Callable
from pathlib import Path

from marquee.media.processing.audio import process_audio
from marquee.media.processing.document import process_document
from marquee.media.processing.image import process_image
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.media.processing.video import process_video
from marquee.models.media import MediaFailureReason, MediaKind

PROCESSORS: dict[MediaKind, Callable[[Path, OutputPaths], ProcessedMedia]] = {
    MediaKind.VIDEO: process_video,
    MediaKind.AUDIO: process_audio,
    MediaKind.IMAGE: process_image,
    MediaKind.DOCUMENT: process_document,
}


def process_file(kind: MediaKind, source_path: Path, output_paths: OutputPaths) -> ProcessedMedia:
    """Write the served form of `source_path`, or raise `UnusableMediaError`."""
    if source_path.stat().st_size == 0:
        raise UnusableMediaError(MediaFailureReason.EMPTY, "source has 0 bytes")
    return PROCESSORS[kind](source_path, output_paths)
