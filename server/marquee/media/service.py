"""Changes to a profile's media. Callers check access and hold the profile's row lock."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from marquee.catalog.limits import LIMITS
from marquee.core.database import run_after_commit
from marquee.core.errors import ConflictError
from marquee.media.errors import (
    InvalidProfilePhotoError,
    MediaLimitReachedError,
    MediaOrderStaleError,
)
from marquee.media.files import ItemFiles
from marquee.media.jobs import enqueue_processing
from marquee.media.queries import list_media_items
from marquee.media.schemas import MediaUpdate, NewMedia
from marquee.models.media import MediaItem, MediaKind, MediaStatus
from marquee.models.profiles import StudentProfile
from marquee.profiles.derived import refresh_profile
from marquee.profiles.queries import list_ready_media


def create_media_item(session: Session, details: NewMedia, files: ItemFiles) -> MediaItem:
    """Records the source in `files`. A repeated id returns its item, or replaces a failed one."""
    existing_item = session.get(MediaItem, details.id) if details.id else None
    if existing_item is not None:
        if existing_item.profile_id != files.profile_id:
            raise ConflictError(f"id {details.id} is already in use", field="id")
        if existing_item.status != MediaStatus.FAILED:
            run_after_commit(session, files.delete_directory)
            return existing_item
        delete_media_item(session, existing_item)

    items = list_media_items(session, files.profile_id)
    if len(items) >= LIMITS.media_item_count:
        raise MediaLimitReachedError(f"A profile holds at most {LIMITS.media_item_count} items")
    item = MediaItem(
        id=details.id or uuid4(),
        profile_id=files.profile_id,
        storage_key=files.storage_key,
        kind=details.kind,
        title=details.title,
        featured=details.featured,
        size_bytes=details.file.size,
        sort_index=items[-1].sort_index + 1 if items else 0,
    )
    session.add(item)
    enqueue_processing(session, item)
    session.flush()
    return item


def update_media_item(session: Session, item: MediaItem, changes: MediaUpdate) -> None:
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(item, name, value)
    is_visible_change = item.status == MediaStatus.READY and session.is_modified(item)
    refresh_profile(session, item.profile_id, is_visible_change=is_visible_change)


def delete_media_item(session: Session, item: MediaItem) -> None:
    """Deletes the row now and the files after the commit."""
    files = ItemFiles.from_item(item)
    files.write_marker()
    run_after_commit(session, files.delete_directory)
    session.delete(item)
    refresh_profile(session, item.profile_id, is_visible_change=item.status == MediaStatus.READY)


def reorder_media_items(session: Session, profile_id: UUID, media_ids: Sequence[UUID]) -> None:
    items = list_media_items(session, profile_id)
    if sorted(media_ids) != sorted(item.id for item in items):
        raise MediaOrderStaleError("mediaIds must list each of the profile's items once")
    previous_ready_media = list_ready_media(session, profile_id)
    for item in items:
        item.sort_index = media_ids.index(item.id)
    is_visible_change = list_ready_media(session, profile_id) != previous_ready_media
    refresh_profile(session, profile_id, is_visible_change=is_visible_change)


def set_profile_photo(session: Session, profile: StudentProfile, media_id: UUID | None) -> None:
    ready_media = list_ready_media(session, profile.id)
    image_ids = {item.id for item in ready_media if item.kind == MediaKind.IMAGE}
    if media_id is not None and media_id not in image_ids:
        raise InvalidProfilePhotoError(
            f"mediaId {media_id} is not a ready image of this profile", field="mediaId"
        )
    if profile.photo_media_id != media_id:
        profile.photo_media_id = media_id
        refresh_profile(session, profile.id)
