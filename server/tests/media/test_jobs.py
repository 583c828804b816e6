import errno
import os
import shutil
from datetime import timedelta
from io import BytesIO

import pytest

from marquee.core.clock import get_now
from marquee.core.storage import get_profile_directory
from marquee.media import jobs
from marquee.media.files import ItemFiles, get_markers_directory
from marquee.media.processing.pipeline import process_file
from marquee.models.media import MediaFailureReason, MediaStatus
from tests.media.files import write_video


def crash_during_processing(kind, source_path, output_paths):
    output_paths.file.write_bytes(b"partial output")
    raise MemoryError


def fill_disk_during_processing(kind, source_path, output_paths):
    output_paths.file.write_bytes(b"partial output")
    raise OSError(errno.ENOSPC, "No space left on device")


@pytest.fixture
def run_retry_sweep(clock, run_jobs):
    def wait_and_sweep():
        clock.shift(jobs.RETRY_DELAY)
        jobs.retry_unprocessed_media()
        run_jobs()

    return wait_and_sweep


@pytest.fixture
def run_orphan_sweep(clock):
    def sweep_after(delay):
        # The file system does not follow the frozen clock.
        for marker_path in get_markers_directory().iterdir():
            os.utime(marker_path, (get_now().timestamp(),) * 2)
        clock.shift(delay)
        jobs.delete_orphan_media_files()

    return sweep_after


def test_ready_item_keeps_only_its_served_files(student, upload_and_process, list_file_names):
    upload_and_process(student)

    assert list_file_names() == ["file.jpg", "poster.jpg"]


def test_unusable_file_fails_with_a_reason(student, upload_and_process):
    item = upload_and_process(student, b"")

    assert (item["status"], item["failureReason"]) == ("failed", "empty")


def test_failed_item_keeps_no_file(student, upload_and_process, list_file_names):
    upload_and_process(student, b"not a picture")

    assert list_file_names() == []


def test_ready_video_updates_the_profile(session, student, upload_and_process, tmp_path, clock):
    clock.shift(timedelta(hours=1))

    upload_and_process(student, write_video(tmp_path / "clip.mp4").read_bytes(), kind="video")

    session.refresh(student.profile)
    assert (student.profile.has_video, student.profile.updated_at) == (True, get_now())


def test_repeated_job_leaves_a_ready_item_alone(student, upload_and_process, load_item):
    media_id = upload_and_process(student)["id"]

    jobs.process_media_item(media_id)

    assert load_item(media_id).attempt_count == 1


def test_item_that_another_worker_holds_is_skipped(student, upload, run_jobs, load_item):
    media_id = upload(student).json()["id"]

    with jobs.lock_source(ItemFiles.from_item(load_item(media_id))):
        run_jobs()

    assert load_item(media_id).attempt_count == 0


def test_lost_job_is_enqueued_again(student, upload, queued_jobs, run_retry_sweep, load_item):
    media_id = upload(student).json()["id"]
    queued_jobs.clear()

    run_retry_sweep()

    assert load_item(media_id).status == MediaStatus.READY


def test_item_is_processed_after_a_worker_crash(
    student, upload, run_jobs, run_retry_sweep, monkeypatch, load_item
):
    media_id = upload(student).json()["id"]
    monkeypatch.setattr(jobs, "process_file", crash_during_processing)
    with pytest.raises(MemoryError):
        run_jobs()
    monkeypatch.setattr(jobs, "process_file", process_file)

    run_retry_sweep()

    assert load_item(media_id).status == MediaStatus.READY


def test_file_that_crashes_every_worker_ends_as_failed(
    student, upload, run_retry_sweep, monkeypatch, load_item, list_file_names
):
    media_id = upload(student).json()["id"]
    monkeypatch.setattr(jobs, "process_file", crash_during_processing)
    for _ in range(jobs.MAX_ATTEMPT_COUNT):
        with pytest.raises(MemoryError):
            run_retry_sweep()

    run_retry_sweep()

    assert load_item(media_id).failure_reason == MediaFailureReason.PROCESSING_ERROR
    assert list_file_names() == []


def test_item_outlasts_a_full_disk(student, upload, run_retry_sweep, monkeypatch, load_item):
    media_id = upload(student).json()["id"]
    monkeypatch.setattr(jobs, "process_file", fill_disk_during_processing)
    for _ in range(jobs.MAX_ATTEMPT_COUNT):
        with pytest.raises(OSError, match="No space"):
            run_retry_sweep()
    monkeypatch.setattr(jobs, "process_file", process_file)

    run_retry_sweep()

    assert load_item(media_id).status == MediaStatus.READY


def test_full_disk_leaves_no_partial_output(
    student, upload, run_jobs, monkeypatch, list_file_names
):
    upload(student)
    monkeypatch.setattr(jobs, "process_file", fill_disk_during_processing)

    with pytest.raises(OSError, match="No space"):
        run_jobs()

    assert "file.jpg" not in list_file_names()


def test_item_deleted_during_processing_keeps_no_file(
    client, student, upload, run_jobs, monkeypatch, list_file_names
):
    media_id = upload(student).json()["id"]

    def process_then_delete(*arguments):
        result = process_file(*arguments)
        client.delete(f"/media/{media_id}", headers=student.headers)
        return result

    monkeypatch.setattr(jobs, "process_file", process_then_delete)

    run_jobs()

    assert list_file_names() == []


def test_profile_erased_during_processing_keeps_no_file(
    session, student, upload, run_jobs, monkeypatch, list_file_names
):
    upload(student)

    def process_then_erase(*arguments):
        result = process_file(*arguments)
        session.delete(student.profile)
        session.flush()
        shutil.rmtree(get_profile_directory(student.profile.id))
        return result

    monkeypatch.setattr(jobs, "process_file", process_then_erase)

    run_jobs()

    assert list_file_names() == []


def test_sweep_deletes_a_source_that_has_no_item(student, run_orphan_sweep, list_file_names):
    ItemFiles(student.profile.id, "orphan").write_source(BytesIO(b"content"))

    run_orphan_sweep(timedelta(hours=2))

    assert list_file_names() == []


def test_sweep_keeps_a_source_that_is_still_arriving(student, run_orphan_sweep, list_file_names):
    ItemFiles(student.profile.id, "arriving").write_source(BytesIO(b"content"))

    run_orphan_sweep(timedelta(minutes=5))

    assert "source" in list_file_names()


def test_sweep_keeps_the_source_of_a_waiting_item(
    student, upload, run_orphan_sweep, list_file_names
):
    upload(student)

    run_orphan_sweep(timedelta(hours=2))

    assert "source" in list_file_names()
