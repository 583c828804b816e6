"""Reading untrusted audio and video containers, and writing MP4."""

import errno
import struct
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer
from av.stream import Disposition, Stream

from marquee.core.storage import DISK_FULL_ERROR_NUMBERS
from marquee.media.processing.results import UnusableMediaError
from marquee.models.media import MediaFailureReason

# Playlist formats (HLS, concat) are left out because they make FFmpeg open other files and URLs.
ALLOWED_FORMATS = "mov,matroska,avi,mpegts,mpeg,asf,mp3,wav,aiff,flac,ogg,aac,caf,amr"
# HEIC and AVIF photos share the MP4 container, so its demuxer opens them as video.
STILL_IMAGE_BRANDS = frozenset({"heic", "heix", "mif1", "avif"})
# These formats have no duration field: FFmpeg estimates one from the bit rate.
ESTIMATED_DURATION_FORMATS = frozenset({"aac", "amr"})
MIN_READABLE_FRACTION = 0.9
MP4_BOX_HEADER = struct.Struct(">I4sQ")
RESOURCE_ERROR_NUMBERS = DISK_FULL_ERROR_NUMBERS | {errno.ENOMEM}


@contextmanager
def open_source(source_path: Path) -> Iterator[InputContainer]:
    """Open `source_path`; an FFmpeg error caused by its content becomes `UnusableMediaError`."""
    try:
        with av.open(
            source_path,
            container_options={"format_whitelist": ALLOWED_FORMATS, "protocol_whitelist": "file"},
        ) as source:
            if source.metadata.get("major_brand") in STILL_IMAGE_BRANDS:
                raise UnusableMediaError(MediaFailureReason.WRONG_TYPE, "source is a still image")
            yield source
    except av.FFmpegError as error:
        if error.errno in RESOURCE_ERROR_NUMBERS:
            raise
        # FFmpeg answers EINVAL for a format that it recognizes and ALLOWED_FORMATS omits.
        is_wrong_type = error.errno == errno.EINVAL
        reason = MediaFailureReason.WRONG_TYPE if is_wrong_type else MediaFailureReason.UNREADABLE
        raise UnusableMediaError(reason, f"FFmpeg cannot read source: {error.strerror}") from error


def open_mp4_output(output_path: Path) -> OutputContainer:
    """Open an MP4 with its index first, so that playback starts before the download ends."""
    return av.open(output_path, "w", format="mp4", container_options={"movflags": "+faststart"})


def find_video_stream(source: InputContainer) -> av.VideoStream | None:
    """Return the first video stream that is not cover art."""
    streams = source.streams.video
    return next((s for s in streams if not s.disposition & Disposition.attached_pic), None)


def find_audio_stream(source: InputContainer) -> av.AudioStream | None:
    """Return the first decodable audio stream; iPhones add a spatial one that FFmpeg lacks."""
    return next((s for s in source.streams.audio if s.codec_context is not None), None)


def get_declared_duration(source: InputContainer) -> float | None:
    return source.duration / av.time_base if source.duration else None


def read_packets(source: InputContainer, streams: Sequence[Stream]) -> Iterator[av.Packet[Any]]:
    """Yield the packets of `streams`, without the empty one that ends each stream."""
    return (packet for packet in source.demux(*streams) if packet.size > 0)


def has_partial_mp4_index(source_path: Path) -> bool:
    """True if the file ends inside its `moov` box, where FFmpeg silently drops the later tracks."""
    file_size = source_path.stat().st_size
    offset = 0
    with source_path.open("rb") as source:
        while offset + MP4_BOX_HEADER.size <= file_size:
            source.seek(offset)
            size, box_type, large_size = MP4_BOX_HEADER.unpack(source.read(MP4_BOX_HEADER.size))
            # Size 1 announces a 64-bit size, and size 0 a box that runs to the end of the file.
            box_size = large_size if size == 1 else size
            offset = offset + box_size if box_size else file_size
            if box_type == b"moov":
                return offset > file_size
    return False


def measure_duration(source_path: Path) -> float:
    """Return the duration in seconds of the packets present, and reject a truncated file.

    The header alone is not enough: it survives truncation, and screen recorders omit it.
    """
    with open_source(source_path) as source:
        if "mp4" in source.format.name and has_partial_mp4_index(source_path):
            raise UnusableMediaError(MediaFailureReason.UNREADABLE, "source has a partial index")
        end_seconds = 0.0
        for packet in read_packets(source, [*source.streams.video, *source.streams.audio]):
            if packet.is_corrupt and isinstance(packet.stream, av.VideoStream):
                raise UnusableMediaError(
                    MediaFailureReason.UNREADABLE, "source has a partial frame"
                )
            if packet.pts is not None and packet.time_base:
                packet_end = (packet.pts + (packet.duration or 0)) * packet.time_base
                end_seconds = max(end_seconds, float(packet_end))

        duration_seconds = end_seconds - (source.start_time or 0) / av.time_base
        is_estimated = source.format.name in ESTIMATED_DURATION_FORMATS
        declared_seconds = None if is_estimated else get_declared_duration(source)

    if duration_seconds <= (declared_seconds or 0) * MIN_READABLE_FRACTION:
        raise UnusableMediaError(
            MediaFailureReason.UNREADABLE,
            f"source holds {duration_seconds:.1f} s, its header declares {declared_seconds} s",
        )
    return duration_seconds
