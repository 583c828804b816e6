from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse

from marquee.access.caller import CurrentUser, StreamingUser
from marquee.access.profiles import load_editable_profile, load_family_profile
from marquee.access.signed_urls import DownloadUser
from marquee.core.database import DatabaseSession
from marquee.media import queries, service
from marquee.media.files import MediaVariant
from marquee.media.schemas import MediaLibrary, MediaOrder, MediaUpdate, NewMedia, ProfilePhoto
from marquee.media.streaming import build_file_response
from marquee.media.upload import receive_upload
from marquee.profiles.media_items import MediaResponse, build_media_response

router = APIRouter(tags=["media"])
public_router = APIRouter(tags=["media"])

# Declared here because a form parameter would make FastAPI read the body before authentication.
UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": NewMedia.model_json_schema(ref_template="#/components/schemas/{model}")
        }
    },
}


@public_router.post("/media", status_code=201, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY})
async def upload_media(request: Request, caller: StreamingUser) -> MediaResponse:
    return build_media_response(await receive_upload(request, caller), caller)


@router.get("/media/{media_id}")
def get_media(media_id: UUID, caller: CurrentUser, session: DatabaseSession) -> MediaResponse:
    return build_media_response(queries.load_viewable_item(session, caller, media_id), caller)


@router.patch("/media/{media_id}")
def update_media(
    media_id: UUID, changes: MediaUpdate, caller: CurrentUser, session: DatabaseSession
) -> MediaResponse:
    item = queries.load_editable_item(session, caller, media_id)
    service.update_media_item(session, item, changes)
    return build_media_response(item, caller)


@router.delete("/media/{media_id}", status_code=204)
def delete_media(media_id: UUID, caller: CurrentUser, session: DatabaseSession) -> None:
    service.delete_media_item(session, queries.load_editable_item(session, caller, media_id))


@public_router.head("/media/{media_id}/stream", include_in_schema=False)
@public_router.get("/media/{media_id}/stream", response_class=FileResponse)
def stream_media(
    media_id: UUID,
    caller: DownloadUser,
    session: DatabaseSession,
    variant: MediaVariant = MediaVariant.FILE,
) -> FileResponse:
    return build_file_response(queries.load_ready_item(session, caller, media_id), variant)


@router.get("/profiles/{profile_id}/media")
def list_profile_media(
    profile_id: UUID, caller: CurrentUser, session: DatabaseSession
) -> MediaLibrary:
    profile = load_family_profile(session, caller, profile_id)
    items = queries.list_media_items(session, profile_id)
    return MediaLibrary(
        items=[build_media_response(item, caller) for item in items],
        photo_media_id=profile.photo_media_id,
    )


@router.put("/profiles/{profile_id}/media/order", status_code=204)
def reorder_media(
    profile_id: UUID, order: MediaOrder, caller: CurrentUser, session: DatabaseSession
) -> None:
    load_editable_profile(session, caller, profile_id)
    service.reorder_media_items(session, profile_id, order.media_ids)


@router.put("/profiles/{profile_id}/photo", status_code=204)
def set_profile_photo(
    profile_id: UUID, photo: ProfilePhoto, caller: CurrentUser, session: DatabaseSession
) -> None:
    profile = load_editable_profile(session, caller, profile_id)
    service.set_profile_photo(session, profile, photo.media_id)
