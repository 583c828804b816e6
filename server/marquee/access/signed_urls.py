"""Short-lived URLs for clients that cannot send a bearer header, such as a video player.

A signed URL only names a session. The route still applies the access policy on each request.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request

from marquee.access.caller import BearerCredentials, Caller, get_session_id, load_caller
from marquee.core.clock import get_now
from marquee.core.database import DatabaseSession
from marquee.core.errors import UnauthorizedError
from marquee.core.secrets import hash_secret, is_hash_of

# Expiry is rounded to this step, so a URL is stable across refetches and lives 1 to 2 hours.
EXPIRY_STEP_SECONDS = 3600


def sign_path(caller: Caller, path: str) -> str:
    """Returns `path` with a `grant` query parameter. The app prepends the API address."""
    expires_at = (int(get_now().timestamp()) // EXPIRY_STEP_SECONDS + 2) * EXPIRY_STEP_SECONDS
    claims = f"{caller.session_id.hex}.{expires_at}"
    return f"{path}?grant={claims}.{hash_secret('url', f'{path}:{claims}')}"


def decode_grant(path: str, grant: str) -> UUID:
    claims, _, signature = grant.rpartition(".")
    if not is_hash_of(signature, "url", f"{path}:{claims}"):
        raise UnauthorizedError("grant has an invalid signature")
    session_id, expires_at = claims.split(".")
    if int(expires_at) <= get_now().timestamp():
        raise UnauthorizedError("grant has expired")
    return UUID(session_id)


async def get_download_session_id(
    request: Request,
    credentials: BearerCredentials,
    grant: Annotated[str | None, Query()] = None,
) -> UUID:
    if grant is None:
        return await get_session_id(credentials)
    return decode_grant(request.url.path, grant)


def get_download_user(
    session_id: Annotated[UUID, Depends(get_download_session_id)], session: DatabaseSession
) -> Caller:
    return load_caller(session, session_id)


DownloadUser = Annotated[Caller, Depends(get_download_user)]
