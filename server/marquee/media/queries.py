"""Reads of media items under the access policy."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import load_editable_profile
from marquee.core.errors import NotFoundError
from marquee.models.media import MediaItem, MediaStatus
from marquee.models.profiles import StudentProfile


def list_media_items(session: Session, profile_id: UUID) -> Sequence[MediaItem]:
    """Returns the items of every status in display order. The caller checks access."""
    statement = select(MediaItem).where(MediaItem.profile_id == profile_id)
    return session.scalars(statement.order_by(MediaItem.sort_index, MediaItem.created_at)).all()


def load_media_item(session: Session, media_id: UUID, condition: policy.Condition) -> MediaItem:
    item = session.scalar(
        select(MediaItem)
        .join(StudentProfile, StudentProfile.id == MediaItem.profile_id)
        .where(MediaItem.id == media_id, condition)
        .execution_options(populate_existing=True)
    )
    if item is None:
        raise NotFoundError(f"Media item {media_id} was not found")
    return item


def load_ready_item(session: Session, caller: Caller, media_id: UUID) -> MediaItem:
    return load_media_item(session, media_id, build_ready_condition(caller))


def load_viewable_item(session: Session, caller: Caller, media_id: UUID) -> MediaItem:
    """The family sees an item in any status; everyone else sees it once it is ready."""
    condition = policy.build_family_condition(caller) | build_ready_condition(caller)
    return load_media_item(session, media_id, condition)


def load_editable_item(session: Session, caller: Caller, media_id: UUID) -> MediaItem:
    """Locks the profile, then reads the item again, since a worker may have changed it."""
    condition = policy.build_family_condition(caller)
    load_editable_profile(session, caller, load_media_item(session, media_id, condition).profile_id)
    return load_media_item(session, media_id, condition)


def build_ready_condition(caller: Caller) -> policy.Condition:
    return policy.build_view_condition(caller) & (MediaItem.status == MediaStatus.READY)
