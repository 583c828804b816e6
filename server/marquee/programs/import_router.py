from typing import Any

from fastapi import APIRouter, Request
from starlette.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from marquee.access.caller import StreamingUser
from marquee.access.roles import require_verified
from marquee.catalog.limits import LIMITS
from marquee.core.body_limit import MEGABYTE, BodyLimit, set_body_limit
from marquee.core.database import run_in_transaction
from marquee.core.errors import InvalidInputError
from marquee.core.schemas import parse_form_fields
from marquee.models.users import Role
from marquee.programs.errors import RosterFileTooLargeError
from marquee.programs.import_schemas import ImportOptions, ImportResult
from marquee.programs.imports import import_parsed_roster, parse_roster

# Room for editedRows and the multipart framing.
FORM_OVERHEAD_BYTES = MEGABYTE - 1

router = APIRouter()


def build_request_body_schema() -> dict[str, Any]:
    """The route reads its form after authentication, so FastAPI cannot infer the schema."""
    options = ImportOptions.model_json_schema()["properties"]
    properties = {"file": {"type": "string", "format": "binary"}, **options}
    schema = {"type": "object", "required": ["file"], "properties": properties}
    return {"required": True, "content": {"multipart/form-data": {"schema": schema}}}


async def read_import_form(request: Request) -> tuple[bytes, ImportOptions]:
    set_body_limit(request, LIMITS.roster_file_bytes + FORM_OVERHEAD_BYTES, RosterFileTooLargeError)
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidInputError("The multipart field `file` is required", field="file")
        content = await file.read()
    BodyLimit(LIMITS.roster_file_bytes, RosterFileTooLargeError).check_size(len(content))
    # Ignoring a dryRun that arrived in the query string would send real invitations.
    return content, parse_form_fields(ImportOptions, {**request.query_params, **form})


@router.post("/roster/import", openapi_extra={"requestBody": build_request_body_schema()})
async def import_roster(request: Request, caller: StreamingUser) -> ImportResult:
    organization_id = require_verified(caller, Role.LEADER)
    content, options = await read_import_form(request)
    roster = await run_in_threadpool(parse_roster, content, options)
    return await run_in_transaction(
        lambda session: import_parsed_roster(
            session, organization_id, roster, dry_run=options.dry_run
        )
    )
