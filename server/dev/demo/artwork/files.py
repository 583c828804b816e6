"""Writes the demo files directly in their served formats, so that seeding needs no worker."""

import math
from array import array
from collections.abc import Sequence
from fractions import Fraction
from pathlib import Path

import av
from fpdf import FPDF
from PIL import Image

from dev.demo.artwork.canvas import Palette
from dev.demo.artwork.scenes import Scene, render_backdrop, render_frame
from marquee.media.processing.containers import open_mp4_output
from marquee.media.processing.image import IMAGE_QUALITY, write_jpeg, write_poster
from marquee.media.processing.results import OutputPaths

PICTURE_SIZE = (1920, 1080)
CLIP_SIZE = (768, 432)
FRAME_RATE = 12
LOOP_FRAME_COUNT = 24
# Every scene returns to its first frame at this phase.
LOOP_PHASE = 4 * math.pi
SAMPLE_RATE = 16_000
MELODY_SEMITONES = (0, 4, 7, 12, 9, 7, 4, 7, 5, 9, 12, 9, 7, 4, 2, 0)
NOTE_DURATION_SECONDS = 0.5
RECORDING_DURATION_SECONDS = round(len(MELODY_SEMITONES) * NOTE_DURATION_SECONDS)
SCRIPT_LINES = (
    "A bus shelter at dusk. NOOR, 16, holds a trumpet case. WALT, 70, reads a timetable.",
    "WALT: The last one left at six.",
    "NOOR: I know. I watched it go.",
    "WALT: Then what are you waiting for?",
    "NOOR: The nerve to walk back in there and play it again.",
)


def write_picture(scene: Scene, palette: Palette, output_paths: OutputPaths) -> None:
    # Pillow draws without antialiasing, which the reduction supplies.
    picture = render_frame(scene, palette, render_backdrop(scene, palette, PICTURE_SIZE), 0).reduce(
        2
    )
    write_jpeg(picture, output_paths.file, IMAGE_QUALITY)
    write_poster(picture, output_paths.poster)


def write_clip(scene: Scene, palette: Palette, duration_seconds: int, output_path: Path) -> None:
    backdrop = render_backdrop(scene, palette, CLIP_SIZE)
    phases = (LOOP_PHASE * index / LOOP_FRAME_COUNT for index in range(LOOP_FRAME_COUNT))
    images = [render_frame(scene, palette, backdrop, phase) for phase in phases]
    options = {"preset": "ultrafast", "crf": "26"}
    write_looped_video(images, FRAME_RATE, duration_seconds, options, output_path)


def write_looped_video(
    images: Sequence[Image.Image],
    frame_rate: int,
    duration_seconds: int,
    encoder_options: dict[str, str],
    output_path: Path,
) -> None:
    """Encodes `images` once and repeats their packets, which costs almost nothing."""
    with open_mp4_output(output_path) as output:
        # Without B-frames, packets are in display order and can simply be numbered.
        stream = output.add_stream("libx264", frame_rate, encoder_options | {"bf": "0"})
        stream.codec_context.width, stream.codec_context.height = images[0].size
        output.start_encoding()
        frames = [*map(av.VideoFrame.from_image, images), None]
        loop_packets = [packet for frame in frames for packet in stream.encode(frame)]

        for index in range(duration_seconds * frame_rate):
            loop_packet = loop_packets[index % len(loop_packets)]
            packet = av.Packet(bytes(loop_packet))
            packet.stream = stream
            packet.time_base = Fraction(1, frame_rate)
            packet.pts = packet.dts = index
            packet.duration = 1
            packet.is_keyframe = loop_packet.is_keyframe
            output.mux(packet)


def write_recording(output_path: Path) -> None:
    samples = array("f")
    for semitone in MELODY_SEMITONES:
        frequency = 261.63 * 2 ** (semitone / 12)
        times = (index / SAMPLE_RATE for index in range(int(SAMPLE_RATE * NOTE_DURATION_SECONDS)))
        samples.extend(0.3 * math.exp(-8 * t) * math.sin(math.tau * frequency * t) for t in times)
    frame = av.AudioFrame(format="flt", layout="mono", samples=len(samples))
    frame.planes[0].update(samples.tobytes())
    frame.sample_rate = SAMPLE_RATE
    frame.pts = 0
    with open_mp4_output(output_path) as output:
        stream = output.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        output.mux(stream.encode(frame))
        output.mux(stream.encode(None))


def write_script(output_path: Path) -> None:
    pdf = FPDF(format="letter")
    pdf.add_page()
    pdf.set_font("Courier", "B", 18)
    pdf.cell(0, 30, "THE LAST BUS", align="C", new_x="LMARGIN", new_y="NEXT")
    pdf.set_font("Courier", size=12)
    pdf.multi_cell(0, 7, "\n\n".join(SCRIPT_LINES))
    pdf.output(str(output_path))
