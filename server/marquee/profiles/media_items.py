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


def add_poster_variant(stream_url: str) -> str:
    separator = "&" if "?" in stream_url else "?"
    return f"{stream_url}{separator}variant=poster"


def build_poster_url(caller: Caller, media_id: UUID) -> str:
    return add_poster_variant(build_stream_url(caller, media_id))


def build_media_response(item: MediaItem, caller: Caller | None) -> MediaResponse:
    """Signs the URLs for caller. With no caller, the response has no URLs."""
    return build_media_response_at(item, build_stream_url(caller, item.id) if caller else None)


def build_media_response_at(item: MediaItem, stream_url: str | None) -> MediaResponse:
    """stream_url is the route that serves the item once it is ready."""
    if item.status != MediaStatus.READY:
        stream_url = None
    poster_url = None
    if stream_url is not None and item.kind in KINDS_WITH_POSTER:
        poster_url = add_poster_variant(stream_url)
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
