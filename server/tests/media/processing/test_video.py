from fractions import Fraction

import av
import pytest
from PIL import Image

from marquee.media.processing.video import process_video
from tests.media.files import is_red_on_top, write_video

CLOCKWISE_QUARTER_TURN = -90


def read_first_frame(path):
    with av.open(path) as container:
        return next(container.decode(video=0))


def read_video_packets(path):
    with av.open(path) as container:
        return [bytes(packet) for packet in container.demux(video=0)]


@pytest.mark.parametrize(
    ("file_name", "codec", "audio_codec"),
    [
        ("iphone.mov", "libx265", "pcm_s16le"),
        ("android.mp4", "libx264", "aac"),
        ("editor.mov", "libx264", "pcm_s16le"),
        ("browser.webm", "libvpx-vp9", "libopus"),
        ("screen.mkv", "libx264", "aac"),
        ("camcorder.ts", "libx264", "aac"),
        ("archive.avi", "mpeg4", "libmp3lame"),
    ],
)
def test_common_formats_become_h264_with_aac(tmp_path, output_paths, file_name, codec, audio_codec):
    source_path = write_video(tmp_path / file_name, codec=codec, audio_codec=audio_codec)

    process_video(source_path, output_paths)

    with av.open(output_paths.file) as output:
        assert [stream.codec_context.name for stream in output.streams] == ["h264", "aac"]


def test_video_without_sound_is_accepted(tmp_path, output_paths):
    process_video(write_video(tmp_path / "clip.mp4", audio_codec=None), output_paths)

    with av.open(output_paths.file) as output:
        assert [stream.type for stream in output.streams] == ["video"]


def test_duration_comes_from_the_content(tmp_path, output_paths):
    result = process_video(write_video(tmp_path / "clip.mp4", duration_seconds=3), output_paths)

    assert result.duration_seconds == pytest.approx(3, abs=0.1)


def test_timestamps_of_a_camcorder_start_at_zero(tmp_path, output_paths):
    source_path = write_video(tmp_path / "clip.ts", container_options={"output_ts_offset": "3600"})

    process_video(source_path, output_paths)

    assert read_first_frame(output_paths.file).time < 0.5


def test_video_of_exactly_ten_minutes_is_accepted(tmp_path, output_paths):
    source_path = write_video(
        tmp_path / "clip.mp4", duration_seconds=600, frame_rate=Fraction(1, 10), audio_codec=None
    )

    assert process_video(source_path, output_paths).duration_seconds == 600


def test_h264_source_is_copied_without_encoding(tmp_path, output_paths):
    source_path = write_video(tmp_path / "clip.mov")

    process_video(source_path, output_paths)

    assert read_video_packets(output_paths.file) == read_video_packets(source_path)


def test_copied_video_keeps_its_display_rotation(tmp_path, output_paths):
    process_video(write_video(tmp_path / "clip.mov", rotation=CLOCKWISE_QUARTER_TURN), output_paths)

    assert read_first_frame(output_paths.file).rotation == CLOCKWISE_QUARTER_TURN


def test_encoded_video_is_turned_upright(tmp_path, output_paths):
    source_path = write_video(
        tmp_path / "clip.mov", codec="libx265", rotation=CLOCKWISE_QUARTER_TURN
    )

    process_video(source_path, output_paths)

    frame = read_first_frame(output_paths.file)
    assert (frame.width, frame.height, frame.rotation) == (64, 128, 0)
    assert is_red_on_top(frame.to_image())


@pytest.mark.parametrize("codec", ["libx264", "libx265"])
def test_poster_is_upright(tmp_path, output_paths, codec):
    source_path = write_video(tmp_path / "clip.mov", codec=codec, rotation=CLOCKWISE_QUARTER_TURN)

    process_video(source_path, output_paths)

    with Image.open(output_paths.poster) as poster:
        assert is_red_on_top(poster)


@pytest.mark.parametrize(
    ("source_size", "expected_size"), [((2560, 1440), (1920, 1080)), ((1440, 1920), (1080, 1440))]
)
def test_large_video_is_reduced_to_1080p(tmp_path, output_paths, source_size, expected_size):
    source_path = write_video(tmp_path / "clip.mp4", size=source_size, frame_rate=1)

    process_video(source_path, output_paths)

    frame = read_first_frame(output_paths.file)
    assert (frame.width, frame.height) == expected_size


def test_hdr_video_becomes_8_bit_bt709(tmp_path, output_paths):
    process_video(write_video(tmp_path / "clip.mov", codec="libx265", is_hdr=True), output_paths)

    frame = read_first_frame(output_paths.file)
    assert (frame.format.name, frame.color_trc) == ("yuv420p", 1)


@pytest.mark.parametrize("codec", ["libx264", "libx265"])
def test_location_and_file_name_are_removed(tmp_path, output_paths, codec):
    process_video(write_video(tmp_path / "clip.mov", codec=codec), output_paths)

    with av.open(output_paths.file) as output:
        assert {"location", "title"}.isdisjoint(output.metadata)


def test_index_precedes_the_media_data(tmp_path, output_paths):
    process_video(write_video(tmp_path / "clip.mp4"), output_paths)

    content = output_paths.file.read_bytes()
    assert content.index(b"moov") < content.index(b"mdat")
