"""The public page behind a share link, and its media."""

from typing import Literal
from uuid import UUID

import fontpkg
from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from marquee.access.profiles import get_family_time_zone
from marquee.core.database import DatabaseSession
from marquee.core.errors import NotFoundError
from marquee.core.schemas import StoredText
from marquee.media.files import MediaVariant
from marquee.media.streaming import build_file_response
from marquee.models.media import MediaItem, MediaStatus
from marquee.outreach.formatting import templates
from marquee.outreach.share_links import count_link_open, find_shared_profile
from marquee.profiles.view import build_profile_view

FONT_WEIGHTS = {"regular": 400, "semibold": 600}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self' data:; media-src 'self'; font-src 'self';"
        " style-src 'unsafe-inline'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}

public_router = APIRouter(prefix="/share")


@public_router.get("/fonts/{weight}", include_in_schema=False)
def get_share_font(weight: Literal["regular", "semibold"]) -> FileResponse:
    path = fontpkg.path("Poppins", weight=FONT_WEIGHTS[weight])
    return FileResponse(path, headers={"Cache-Control": "public, max-age=2592000"})


@public_router.get("/{token}", response_class=HTMLResponse)
def show_shared_profile(token: StoredText, session: DatabaseSession) -> HTMLResponse:
    profile = find_shared_profile(session, token)
    if profile is None:
        return HTMLResponse(templates.get_template("unavailable.html").render(), 404, PAGE_HEADERS)
    count_link_open(session, profile.id)
    view = build_profile_view(session, profile, None)
    page = templates.get_template("share.html").render(
        view=view,
        token=token,
        time_zone=get_family_time_zone(session, profile.id),
        gallery=[item for item in view.media if item not in (view.featured_media, view.photo)],
    )
    return HTMLResponse(page, headers=PAGE_HEADERS)


@public_router.get("/{token}/media/{media_id}", response_class=FileResponse)
def stream_shared_media(
    token: StoredText,
    media_id: UUID,
    session: DatabaseSession,
    variant: MediaVariant = MediaVariant.FILE,
) -> FileResponse:
    profile = find_shared_profile(session, token)
    item = session.get(MediaItem, media_id)
    if not profile or not item or item.profile_id != profile.id or item.status != MediaStatus.READY:
        raise NotFoundError(f"Media item {media_id} was not found")
    response = build_file_response(item, variant)
    response.headers["X-Robots-Tag"] = PAGE_HEADERS["X-Robots-Tag"]
    return response
