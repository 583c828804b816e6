"""Receives an upload without holding a database connection while its bytes move."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID, uuid4

from fastapi import Request
from sqlalchemy.orm import Session
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import FormData
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect

from marquee.access.caller import Caller, load_caller
from marquee.access.profiles import load_editable_profile, resolve_profile_id
from marquee.access.roles import require_role
from marquee.catalog.limits import LIMITS
from marquee.core.body_limit import MEGABYTE, set_body_limit
from marquee.core.database import run_in_transaction
from marquee.core.errors import AppError, InvalidInputError
from marquee.core.schemas import parse_form_fields
from marquee.media.errors import MediaTooLargeError
from marquee.media.files import ItemFiles
from marquee.media.schemas import NewMedia
from marquee.media.service import create_media_item
from marquee.models.media import MediaItem, MediaKind
from marquee.models.users import Role

MAX_FILE_BYTES: dict[str, int] = {
    MediaKind.VIDEO: LIMITS.video_bytes,
    MediaKind.AUDIO: LIMITS.audio_bytes,
    MediaKind.IMAGE: LIMITS.image_bytes,
    MediaKind.DOCUMENT: LIMITS.document_bytes,
}
# Room for the multipart boundaries and the text fields, beside a file of exactly the limit.
FORM_OVERHEAD_BYTES = 16 * 1024
MAX_FIELD_COUNT = 10


async def receive_upload(request: Request, caller: Caller) -> MediaItem:
    require_role(caller, Role.STUDENT, Role.PARENT)
    async with read_upload_form(request) as details:
        return await store_upload(caller, details)


@asynccontextmanager
async def read_upload_form(request: Request) -> AsyncIterator[NewMedia]:
    """The file is spooled to an unnamed temporary file, which no crash can leave behind."""
    form = await parse_multipart_body(request)
    try:
        yield validate_form(form)
    finally:
        await form.close()


async def parse_multipart_body(request: Request) -> FormData:
    if not request.headers.get("content-type", "").startswith("multipart/form-data"):
        raise InvalidInputError("Content-Type must be multipart/form-data")

    async def read_chunks() -> AsyncGenerator[bytes, None]:
        """Applies the largest limit until the `kind` field arrives, then that kind's limit."""
        limit_body_size(request, max(MAX_FILE_BYTES.values()))
        async for chunk in request.stream():
            yield chunk
            if max_file_bytes := MAX_FILE_BYTES.get(str(dict(parser.items).get("kind"))):
                limit_body_size(request, max_file_bytes)

    parser = MultiPartParser(
        request.headers, read_chunks(), max_files=1, max_fields=MAX_FIELD_COUNT
    )
    try:
        return await parser.parse()
    except MultiPartException as error:
        raise InvalidInputError(error.message) from error
    except ClientDisconnect as error:
        raise InvalidInputError("The client closed the connection during the upload") from error


def limit_body_size(request: Request, max_file_bytes: int) -> None:
    set_body_limit(request, max_file_bytes + FORM_OVERHEAD_BYTES, MediaTooLargeError)


def validate_form(form: FormData) -> NewMedia:
    details = parse_form_fields(NewMedia, form)
    max_file_bytes = MAX_FILE_BYTES[details.kind]
    if (details.file.size or 0) > max_file_bytes:
        raise MediaTooLargeError(
            f"file exceeds {max_file_bytes // MEGABYTE} MB, the limit for kind {details.kind}"
        )
    return details


async def store_upload(caller: Caller, details: NewMedia) -> MediaItem:
    def authorize_upload(session: Session) -> UUID:
        # The session may have ended, or the profile been deleted, while the bytes moved.
        current_caller = load_caller(session, caller.session_id)
        profile_id = resolve_profile_id(session, current_caller, details.profile_id)
        return load_editable_profile(session, current_caller, profile_id).id

    def record_upload(session: Session) -> MediaItem:
        authorize_upload(session)
        return create_media_item(session, details, files)

    files = ItemFiles(await run_in_transaction(authorize_upload), storage_key=uuid4().hex)
    try:
        await run_in_threadpool(files.write_source, details.file.file)
        return await run_in_transaction(record_upload)
    # After a database error the commit's outcome is unknown, so the sweep decides on the files.
    except (AppError, OSError):
        await run_in_threadpool(files.delete_directory)
        raise
