"""Audio of any common format to AAC in MP4, without tags or cover art."""

from pathlib import Path

from marquee.media.processing.containers import (
    find_audio_stream,
    find_video_stream,
    measure_duration,
    open_mp4_output,
    open_source,
)
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.media.processing.tracks import create_audio_track, write_tracks
from marquee.models.media import MediaFailureReason


def process_audio(source_path: Path, output_paths: OutputPaths) -> ProcessedMedia:
    with open_source(source_path) as source:
        audio_stream = find_audio_stream(source)
        if audio_stream is None or find_video_stream(source) is not None:
            raise UnusableMediaError(MediaFailureReason.WRONG_TYPE, "source is not audio only")
        duration_seconds = measure_duration(source_path)
        with open_mp4_output(output_paths.file) as output:
            write_tracks(source, {audio_stream: create_audio_track(audio_stream, output)})
    return ProcessedMedia(duration_seconds=duration_seconds)
