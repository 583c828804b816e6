"""Writers that move one source stream into an MP4, by copying or by encoding."""

from collections.abc import Mapping
from contextlib import suppress
from fractions import Fraction
from typing import Any, Protocol

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from marquee.media.processing.containers import read_packets

AAC_SAMPLE_RATE = 48_000
AAC_BIT_RATE = 192_000


class TrackWriter(Protocol):
    def write_packet(self, packet: av.Packet[Any]) -> None: ...

    def flush(self) -> None: ...


class CopiedTrack:
    """Copies packets and the display rotation. Tags, such as the location, are not copied."""

    def __init__(self, source_stream: Stream, output: OutputContainer) -> None:
        self._output = output
        self._stream = output.add_stream_from_template(source_stream)

    def write_packet(self, packet: av.Packet[Any]) -> None:
        packet.stream = self._stream
        self._output.mux(packet)

    def flush(self) -> None:
        """Copying buffers nothing."""


class AacTrack:
    def __init__(self, source_stream: av.AudioStream, output: OutputContainer) -> None:
        self._source_stream = source_stream
        self._output = output
        self._stream = output.add_stream(
            "aac", rate=AAC_SAMPLE_RATE, layout="stereo", bit_rate=AAC_BIT_RATE
        )

    def write_packet(self, packet: av.Packet[Any] | None) -> None:
        # Players skip a damaged audio packet too; MP3 files often carry a few.
        with suppress(av.InvalidDataError):
            for frame in self._source_stream.decode(packet):
                self._output.mux(self._stream.encode(frame))

    def flush(self) -> None:
        self.write_packet(None)
        self._output.mux(self._stream.encode(None))


def create_audio_track(source_stream: av.AudioStream, output: OutputContainer) -> TrackWriter:
    if source_stream.codec_context.name == "aac":
        return CopiedTrack(source_stream, output)
    return AacTrack(source_stream, output)


def shift_packet(packet: av.Packet[Any], offset_seconds: Fraction) -> None:
    offset = round(offset_seconds / packet.time_base)
    if packet.pts is not None:
        packet.pts += offset
    if packet.dts is not None:
        packet.dts += offset


def write_tracks(source: InputContainer, tracks: Mapping[Stream, TrackWriter]) -> None:
    """Feed each source stream in `tracks` to its writer. Other streams are dropped."""
    tracks_by_index = {stream.index: track for stream, track in tracks.items()}
    # A camcorder's timestamps may start hours from zero, which MP4 would play as a blank opening.
    start_seconds = Fraction(max(source.start_time or 0, 0), av.time_base)
    for packet in read_packets(source, list(tracks)):
        shift_packet(packet, -start_seconds)
        tracks_by_index[packet.stream_index].write_packet(packet)
    for track in tracks.values():
        track.flush()
