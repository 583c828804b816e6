"""Encoding of any video stream to upright, standard-range H.264 of at most 1080p."""

from collections.abc import Iterator
from fractions import Fraction
from typing import Any

import av
from av.container import OutputContainer
from av.filter import Graph

MAX_LONG_EDGE = 1920
MAX_SHORT_EDGE = 1080
MAX_FRAME_RATE = 60
DEFAULT_FRAME_RATE = 30
PIXEL_FORMAT = "yuv420p"
BT709 = 1
# The transfer characteristics of HDR video: PQ and HLG (the iPhone's default).
HDR_TRANSFERS = frozenset({16, 18})
ENCODER_OPTIONS = {"preset": "veryfast", "crf": "23", "maxrate": "8M", "bufsize": "16M"}
# Keyed by the counterclockwise display rotation in degrees.
ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


def calculate_scale(width: float, height: float) -> float:
    """Return the factor, at most 1, that fits a frame of either orientation within 1080p."""
    return min(1, MAX_LONG_EDGE / max(width, height), MAX_SHORT_EDGE / min(width, height))


def calculate_output_size(stream: av.VideoStream) -> tuple[int, int]:
    """Return the size before rotation, in square pixels and even, as 4:2:0 chroma requires."""
    width = stream.codec_context.width * float(stream.sample_aspect_ratio or 1)
    height = stream.codec_context.height
    scale = calculate_scale(width, height)
    return max(2, round(width * scale) // 2 * 2), max(2, round(height * scale) // 2 * 2)


def get_frame_rate(stream: av.VideoStream) -> Fraction:
    rate = stream.guessed_rate or Fraction(DEFAULT_FRAME_RATE)
    return min(Fraction(rate.numerator, rate.denominator), Fraction(MAX_FRAME_RATE))


def build_filter_graph(stream: av.VideoStream, rotation: int) -> Graph:
    width, height = calculate_output_size(stream)
    scale_options = f"w={width}:h={height}:out_range=tv:out_color_matrix=bt709"
    if stream.codec_context.color_trc in HDR_TRANSFERS:
        scale_options += ":out_primaries=bt709:out_transfer=bt709"
    filters: list[tuple[str, str | None]] = [
        ("fps", str(get_frame_rate(stream))),
        ("scale", scale_options),
        ("format", PIXEL_FORMAT),
        *ROTATION_FILTERS.get(rotation, []),
    ]
    graph = Graph()
    source_node = graph.add_buffer(template=stream)
    filter_nodes = [graph.add(name, options) for name, options in filters]
    graph.link_nodes(source_node, *filter_nodes, graph.add("buffersink")).configure()
    return graph


class H264Track:
    def __init__(
        self, source_stream: av.VideoStream, output: OutputContainer, rotation: int
    ) -> None:
        source_stream.codec_context.thread_type = "AUTO"
        self._source_stream = source_stream
        self._output = output
        self._graph = build_filter_graph(source_stream, rotation)
        self._stream = output.add_stream("libx264", get_frame_rate(source_stream), ENCODER_OPTIONS)

        width, height = calculate_output_size(source_stream)
        encoder = self._stream.codec_context
        encoder.width, encoder.height = (
            (height, width) if rotation in (90, 270) else (width, height)
        )
        encoder.pix_fmt = PIXEL_FORMAT
        encoder.colorspace = encoder.color_primaries = encoder.color_trc = BT709
        encoder.thread_type = "AUTO"

    def write_packet(self, packet: av.Packet[Any] | None) -> None:
        for frame in self._source_stream.decode(packet):
            self._encode_frame(frame)

    def flush(self) -> None:
        self.write_packet(None)
        self._encode_frame(None)
        self._output.mux(self._stream.encode(None))

    def _encode_frame(self, frame: av.VideoFrame | None) -> None:
        self._graph.vpush(frame)
        for filtered_frame in self._pull_filtered_frames():
            # A decoded frame carries the source's frame type, which the encoder would obey.
            filtered_frame.pict_type = av.video.frame.PictureType.NONE
            self._output.mux(self._stream.encode(filtered_frame))

    def _pull_filtered_frames(self) -> Iterator[av.VideoFrame]:
        while True:
            try:
                yield self._graph.vpull()
            except (BlockingIOError, EOFError):
                return
