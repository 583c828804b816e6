"""Serves the files of a ready item."""

from fastapi.responses import FileResponse

from marquee.core.errors import NotFoundError
from marquee.media.files import MediaVariant, get_file_format, get_variant_path
from marquee.models.media import MediaItem

# `no-cache` sends every request to the server, where access is checked again.
RESPONSE_HEADERS = {"Cache-Control": "private, no-cache", "X-Content-Type-Options": "nosniff"}


def build_file_response(item: MediaItem, variant: MediaVariant) -> FileResponse:
    """The response handles Range and HEAD. The caller checks access."""
    path = get_variant_path(item, variant)
    if not path.is_file():
        raise NotFoundError(f"Media item {item.id} has no {variant} file")
    file_format = get_file_format(item.kind, variant)
    return FileResponse(
        path,
        media_type=file_format.content_type,
        headers=RESPONSE_HEADERS,
        filename=f"marquee-{item.kind}.{file_format.extension}",
        content_disposition_type="inline",
    )
