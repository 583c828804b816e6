"""Video of any common format to H.264/AAC MP4 with a poster."""

from pathlib import Path

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from marquee.catalog.limits import LIMITS
from marquee.media.processing.containers import (
    find_audio_stream,
    find_video_stream,
    measure_duration,
    open_mp4_output,
    open_source,
)
from marquee.media.processing.h264 import HDR_TRANSFERS, H264Track, calculate_scale
from marquee.media.processing.image import write_poster
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.media.processing.tracks import (
    CopiedTrack,
    TrackWriter,
    create_audio_track,
    write_tracks,
)
from marquee.models.media import MediaFailureReason

# The formats whose H.264 packets carry the timestamps that MP4 requires.
REMUXABLE_FORMATS = frozenset({"mov,mp4,m4a,3gp,3g2,mj2"})
REMUXABLE_PIXEL_FORMATS = frozenset({"yuv420p", "yuvj420p"})
# Reels often open with a fade from black, so the poster comes from a little later.
POSTER_OFFSET_SECONDS = 1.0


def process_video(
    source_path: Path, output_paths: OutputPaths, *, allow_remux: bool = True
) -> ProcessedMedia:
    with open_source(source_path) as source:
        rotation = get_rotation(read_frame(source, offset_seconds=0))
    duration_seconds = measure_duration(source_path)
    if round(duration_seconds) > LIMITS.video_duration_sec:
        raise UnusableMediaError(
            MediaFailureReason.TOO_LONG,
            f"source lasts {duration_seconds:.0f} s; the limit is {LIMITS.video_duration_sec} s",
        )

    with open_source(source_path) as source, open_mp4_output(output_paths.file) as output:
        write_tracks(source, create_tracks(source, output, rotation, allow_remux=allow_remux))

    with open_source(output_paths.file) as video:
        frame = read_frame(video, offset_seconds=min(POSTER_OFFSET_SECONDS, duration_seconds / 2))
        write_poster(frame.to_image().rotate(get_rotation(frame), expand=True), output_paths.poster)
    return ProcessedMedia(duration_seconds=duration_seconds)


def create_tracks(
    source: InputContainer, output: OutputContainer, rotation: int, *, allow_remux: bool
) -> dict[Stream, TrackWriter]:
    video_stream = get_video_stream(source)
    tracks: dict[Stream, TrackWriter] = {}
    if allow_remux and can_remux(source, video_stream):
        tracks[video_stream] = CopiedTrack(video_stream, output)
    else:
        tracks[video_stream] = H264Track(video_stream, output, rotation)
    if audio_stream := find_audio_stream(source):
        tracks[audio_stream] = create_audio_track(audio_stream, output)
    return tracks


def can_remux(source: InputContainer, stream: av.VideoStream) -> bool:
    """Return whether every phone and browser can play `stream` as it is."""
    codec = stream.codec_context
    return (
        source.format.name in REMUXABLE_FORMATS
        and codec.name == "h264"
        and codec.pix_fmt in REMUXABLE_PIXEL_FORMATS
        and codec.color_trc not in HDR_TRANSFERS
        and calculate_scale(codec.width, codec.height) == 1
    )


def get_video_stream(source: InputContainer) -> av.VideoStream:
    stream = find_video_stream(source)
    if stream is None:
        raise UnusableMediaError(MediaFailureReason.WRONG_TYPE, "source has no video stream")
    return stream


def read_frame(source: InputContainer, *, offset_seconds: float) -> av.VideoFrame:
    """Return the first frame at or after `offset_seconds`, or else the last frame."""
    frame = None
    for frame in source.decode(get_video_stream(source)):
        if (frame.time or 0) >= offset_seconds:
            break
    if frame is None:
        raise UnusableMediaError(MediaFailureReason.UNREADABLE, "source has no decodable frame")
    return frame


def get_rotation(frame: av.VideoFrame) -> int:
    """Return the counterclockwise display rotation in degrees, from 0 to 359."""
    return frame.rotation % 360
