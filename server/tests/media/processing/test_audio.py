import av
import pytest

from marquee.media.processing.audio import process_audio
from tests.media.files import write_audio


@pytest.mark.parametrize(
    ("file_name", "codec"),
    [
        ("song.mp3", "libmp3lame"),
        ("song.m4a", "aac"),
        ("song.aac", "aac"),
        ("song.wav", "pcm_s16le"),
        ("song.flac", "flac"),
        ("song.ogg", "libopus"),
    ],
)
def test_common_formats_become_aac(tmp_path, output_paths, file_name, codec):
    process_audio(write_audio(tmp_path / file_name, codec=codec), output_paths)

    with av.open(output_paths.file) as output:
        assert [stream.codec_context.name for stream in output.streams] == ["aac"]


def test_duration_comes_from_the_content(tmp_path, output_paths):
    result = process_audio(write_audio(tmp_path / "song.mp3"), output_paths)

    assert result.duration_seconds == pytest.approx(3, abs=0.1)


def test_location_and_file_name_are_removed(tmp_path, output_paths):
    process_audio(write_audio(tmp_path / "song.m4a", codec="aac"), output_paths)

    with av.open(output_paths.file) as output:
        assert {"location", "title"}.isdisjoint(output.metadata)


def test_mp3_with_a_few_damaged_frames_is_accepted(tmp_path, output_paths):
    source_path = write_audio(tmp_path / "song.mp3")
    content = source_path.read_bytes()
    middle = len(content) // 2
    source_path.write_bytes(content[:middle] + b"\x01" * 600 + content[middle:])

    assert process_audio(source_path, output_paths).duration_seconds == pytest.approx(3, abs=0.1)
