from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, StringConstraints

from marquee.catalog.limits import LIMITS
from marquee.core.contact_details import PUBLIC
from marquee.core.schemas import ApiModel, RequestModel
from marquee.models.media import MediaKind
from marquee.profiles.media_items import MediaResponse

MediaTitle = Annotated[str, StringConstraints(min_length=1, max_length=80), PUBLIC]


class NewMedia(RequestModel):
    id: UUID | None = Field(None, description="Makes a retry safe, or replaces a failed item.")
    profile_id: UUID | None = Field(None, description="Defaults to the caller's own profile.")
    title: MediaTitle
    kind: MediaKind
    featured: bool = False
    file: UploadFile


class MediaUpdate(RequestModel):
    title: MediaTitle | None = None
    featured: bool | None = None


class MediaOrder(RequestModel):
    media_ids: list[UUID] = Field(max_length=LIMITS.media_item_count)


class ProfilePhoto(RequestModel):
    media_id: UUID | None


class MediaLibrary(ApiModel):
    items: list[MediaResponse]
    photo_media_id: UUID | None
