"""A media item as responses show it. It is here because a profile's view embeds it."""

from uuid import UUID

from marquee.access.caller import Caller
from marquee.access.signed_urls import sign_path
from marquee.core.schemas import ApiModel
from marquee.models.media import MediaFailureReason, MediaItem, MediaKind, MediaStatus

KINDS_WITH_POSTER = (MediaKind.VIDEO, MediaKind.IMAGE)


class MediaResponse(ApiModel):
    id: UUID
    profile_id: UUID
    kind: MediaKind
    title: str
    duration_sec: int | None
    size_bytes: int
    featured: bool
    status: MediaStatus
    failure_reason: MediaFailureReason | None
    # Signed paths relative to the API address; null until the item is ready.
    stream_url: str | None
    poster_url: str | None


def build_stream_url(caller: Caller, media_id: UUID) -> str:
    return sign_path(caller, f"/media/{media_id}/stream")


def build_poster_url(caller: Caller, media_id: UUID) -> str:
    return f"{build_stream_url(caller, media_id)}&variant=poster"


def build_media_response(item: MediaItem, caller: Caller | None) -> MediaResponse:
    """Signs the URLs for caller. With no caller, the response has no URLs."""
    stream_url = poster_url = None
    if caller is not None and item.status == MediaStatus.READY:
        stream_url = build_stream_url(caller, item.id)
        if item.kind in KINDS_WITH_POSTER:
            poster_url = build_poster_url(caller, item.id)
    return MediaResponse(
        id=item.id,
        profile_id=item.profile_id,
        kind=item.kind,
        title=item.title,
        duration_sec=item.duration_sec,
        size_bytes=item.size_bytes,
        featured=item.featured,
        status=item.status,
        failure_reason=item.failure_reason,
        stream_url=stream_url,
        poster_url=poster_url,
    )
