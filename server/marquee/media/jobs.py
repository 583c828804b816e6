"""Processes uploads, and recovers what a crash left behind."""

import fcntl
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager, suppress
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.core.clock import get_now
from marquee.core.database import open_transaction
from marquee.core.jobs import (
    celery_app,
    enqueue_after_commit,
    run_in_batches,
    schedule_job,
)
from marquee.core.storage import DISK_FULL_ERROR_NUMBERS
from marquee.media.files import ItemFiles, MediaVariant, get_variant_path, list_marked_files
from marquee.media.processing.pipeline import process_file
from marquee.media.processing.results import OutputPaths, ProcessedMedia, UnusableMediaError
from marquee.models.media import MediaFailureReason, MediaItem, MediaStatus
from marquee.models.profiles import StudentProfile
from marquee.profiles.derived import refresh_profile

MAX_ATTEMPT_COUNT = 3
RETRY_DELAY = timedelta(minutes=2)
PROCESSING_TIMEOUT = timedelta(minutes=50)
# Far longer than the copy of a received upload into the media directory can take.
MARKER_GRACE_PERIOD = timedelta(hours=1)
BATCH_SIZE = 200

logger = structlog.get_logger()


def enqueue_processing(session: Session, item: MediaItem) -> None:
    item.next_attempt_at = get_now() + RETRY_DELAY
    enqueue_after_commit(session, process_media_item, str(item.id))


@celery_app.task(time_limit=int(PROCESSING_TIMEOUT.total_seconds()))
def process_media_item(media_id: str) -> None:
    """Holds no transaction while it converts. After any other error, the sweep tries again."""
    with open_transaction() as session:
        item = session.get(MediaItem, UUID(media_id))
    if item is None or item.status != MediaStatus.UPLOADING:
        return

    files = ItemFiles.from_item(item)
    # BlockingIOError means that another worker is processing the item.
    with suppress(BlockingIOError), lock_source(files):
        try:
            if record_attempt(files):
                record_outcome(files, convert_source(item))
        except OSError as error:
            if error.errno in DISK_FULL_ERROR_NUMBERS:
                revert_attempt(files)
            raise
        finally:
            delete_unused_files(files)


@contextmanager
def lock_source(files: ItemFiles) -> Iterator[None]:
    """The kernel releases the lock of a killed worker, so no lease has to expire first."""
    with ExitStack() as stack:
        # A missing source leaves nothing to lock; its attempts fail and are counted like others.
        with suppress(FileNotFoundError):
            source = stack.enter_context(files.source_path.open("r+b"))
            fcntl.flock(source, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield


def find_item(session: Session, files: ItemFiles) -> MediaItem | None:
    return session.scalar(
        select(MediaItem).filter_by(profile_id=files.profile_id, storage_key=files.storage_key)
    )


def lock_unprocessed_item(session: Session, files: ItemFiles) -> MediaItem | None:
    """Takes the profile's row lock, as every writer of its media does."""
    session.get(StudentProfile, files.profile_id, with_for_update={"key_share": True})
    item = find_item(session, files)
    return item if item is not None and item.status == MediaStatus.UPLOADING else None


def record_attempt(files: ItemFiles) -> bool:
    """Returns whether to convert. Counting first stops a file that kills every worker."""
    with open_transaction() as session:
        item = lock_unprocessed_item(session, files)
        if item is None:
            return False
        if item.attempt_count >= MAX_ATTEMPT_COUNT:
            item.status = MediaStatus.FAILED
            item.failure_reason = MediaFailureReason.PROCESSING_ERROR
            return False
        item.attempt_count += 1
        return True


def revert_attempt(files: ItemFiles) -> None:
    """A full disk says nothing about the source, so the item waits for free space."""
    with open_transaction() as session:
        if item := lock_unprocessed_item(session, files):
            item.attempt_count -= 1
            for variant in MediaVariant:
                get_variant_path(item, variant).unlink(missing_ok=True)


def convert_source(item: MediaItem) -> ProcessedMedia | MediaFailureReason:
    output_paths = OutputPaths(
        file=get_variant_path(item, MediaVariant.FILE),
        poster=get_variant_path(item, MediaVariant.POSTER),
    )
    try:
        return process_file(item.kind, ItemFiles.from_item(item).source_path, output_paths)
    except UnusableMediaError as error:
        logger.info("media_unusable", media_id=str(item.id), reason=error.reason)
        return error.reason


def record_outcome(files: ItemFiles, outcome: ProcessedMedia | MediaFailureReason) -> None:
    with open_transaction() as session:
        item = lock_unprocessed_item(session, files)
        if item is None:
            return
        if isinstance(outcome, MediaFailureReason):
            item.status = MediaStatus.FAILED
            item.failure_reason = outcome
            return
        item.status = MediaStatus.READY
        item.size_bytes = get_variant_path(item, MediaVariant.FILE).stat().st_size
        if outcome.duration_seconds is not None:
            item.duration_sec = max(1, round(outcome.duration_seconds))
        refresh_profile(session, item.profile_id)


def delete_unused_files(files: ItemFiles) -> None:
    """Makes the disk agree with the database. A source still has its location tags, so it goes."""
    with open_transaction() as session:
        item = find_item(session, files)
    if item is None or item.status == MediaStatus.FAILED:
        files.delete_directory()
    elif item.status == MediaStatus.READY:
        files.delete_source()


def enqueue_overdue_batch(session: Session) -> int:
    items = session.scalars(
        select(MediaItem)
        .where(MediaItem.status == MediaStatus.UPLOADING, MediaItem.next_attempt_at <= get_now())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    ).all()
    for item in items:
        enqueue_processing(session, item)
    return len(items)


@celery_app.task
def retry_unprocessed_media() -> None:
    run_in_batches(enqueue_overdue_batch)


@celery_app.task
def delete_orphan_media_files() -> None:
    for files in list_marked_files(marked_before=get_now() - MARKER_GRACE_PERIOD):
        delete_unused_files(files)


schedule_job(retry_unprocessed_media, timedelta(minutes=1))
schedule_job(delete_orphan_media_files, timedelta(minutes=15))
