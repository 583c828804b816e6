from fractions import Fraction

import pytest
from PIL import Image

from marquee.media.processing.pipeline import process_file
from marquee.media.processing.results import UnusableMediaError
from marquee.models.media import MediaFailureReason, MediaKind
from tests.media.files import truncate_file, write_audio, write_image, write_pdf, write_video

FASTSTART = {"movflags": "+faststart"}


@pytest.fixture
def get_failure_reason(output_paths):
    def process_unusable_file(kind, source_path):
        with pytest.raises(UnusableMediaError) as raised:
            process_file(kind, source_path, output_paths)
        return raised.value.reason

    return process_unusable_file


@pytest.mark.parametrize("kind", MediaKind)
def test_empty_file_is_rejected(tmp_path, get_failure_reason, kind):
    (tmp_path / "source").touch()

    assert get_failure_reason(kind, tmp_path / "source") is MediaFailureReason.EMPTY


@pytest.mark.parametrize(
    ("kind", "expected_reason"),
    [
        (MediaKind.VIDEO, MediaFailureReason.UNREADABLE),
        (MediaKind.AUDIO, MediaFailureReason.UNREADABLE),
        (MediaKind.IMAGE, MediaFailureReason.WRONG_TYPE),
        (MediaKind.DOCUMENT, MediaFailureReason.WRONG_TYPE),
    ],
)
def test_renamed_text_file_is_rejected(tmp_path, get_failure_reason, kind, expected_reason):
    (tmp_path / "source").write_text("Practice starts at five.\n" * 100)

    assert get_failure_reason(kind, tmp_path / "source") is expected_reason


@pytest.mark.parametrize(
    ("kind", "write_file", "file_name"),
    [
        (MediaKind.VIDEO, write_audio, "song.mp3"),
        (MediaKind.VIDEO, write_image, "photo.jpg"),
        (MediaKind.VIDEO, write_image, "photo.heic"),
        (MediaKind.AUDIO, write_video, "clip.mp4"),
        (MediaKind.IMAGE, write_pdf, "script.pdf"),
        (MediaKind.DOCUMENT, write_image, "photo.jpg"),
    ],
)
def test_file_of_another_kind_is_rejected(
    tmp_path, get_failure_reason, kind, write_file, file_name
):
    source_path = write_file(tmp_path / file_name)

    assert get_failure_reason(kind, source_path) is MediaFailureReason.WRONG_TYPE


def test_playlist_cannot_pull_in_another_file(tmp_path, get_failure_reason):
    write_video(tmp_path / "other.mp4")
    (tmp_path / "source").write_text("ffconcat version 1.0\nfile other.mp4\n")

    assert get_failure_reason(MediaKind.VIDEO, tmp_path / "source") is MediaFailureReason.WRONG_TYPE


@pytest.mark.parametrize(
    ("kind", "write_file", "file_name", "options"),
    [
        (MediaKind.VIDEO, write_video, "index-last.mp4", {}),
        (MediaKind.VIDEO, write_video, "index-first.mp4", {"container_options": FASTSTART}),
        (MediaKind.VIDEO, write_video, "screen.mkv", {"duration_seconds": 20}),
        (MediaKind.AUDIO, write_audio, "song.mp3", {}),
        (MediaKind.IMAGE, write_image, "photo.jpg", {"size": (800, 600)}),
        (MediaKind.IMAGE, write_image, "photo.png", {"size": (800, 600)}),
        (MediaKind.IMAGE, write_image, "photo.heic", {"size": (800, 600)}),
        (MediaKind.DOCUMENT, write_pdf, "script.pdf", {}),
    ],
)
def test_truncated_file_is_rejected(
    tmp_path, get_failure_reason, kind, write_file, file_name, options
):
    source_path = truncate_file(write_file(tmp_path / file_name, **options))

    assert get_failure_reason(kind, source_path) is MediaFailureReason.UNREADABLE


def test_mp4_cut_before_its_audio_track_is_rejected(tmp_path, get_failure_reason):
    source_path = write_video(tmp_path / "game.mp4")
    content = source_path.read_bytes()
    source_path.write_bytes(content[: content.rindex(b"trak") - 4])

    assert get_failure_reason(MediaKind.VIDEO, source_path) is MediaFailureReason.UNREADABLE


def test_video_over_ten_minutes_is_rejected(tmp_path, get_failure_reason):
    source_path = write_video(
        tmp_path / "game.mp4", duration_seconds=610, frame_rate=Fraction(1, 10), audio_codec=None
    )

    assert get_failure_reason(MediaKind.VIDEO, source_path) is MediaFailureReason.TOO_LONG


def test_image_over_120_megapixels_is_rejected(tmp_path, get_failure_reason):
    Image.new("1", (12_000, 10_001)).save(tmp_path / "mural.png")

    reason = get_failure_reason(MediaKind.IMAGE, tmp_path / "mural.png")

    assert reason is MediaFailureReason.TOO_MANY_PIXELS


def test_pdf_with_a_password_is_rejected(tmp_path, get_failure_reason):
    source_path = write_pdf(tmp_path / "transcript.pdf", password="secret")

    reason = get_failure_reason(MediaKind.DOCUMENT, source_path)

    assert reason is MediaFailureReason.PASSWORD_PROTECTED
