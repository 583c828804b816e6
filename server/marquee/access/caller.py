"""Who is calling: session tokens and the dependencies that resolve them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select, update
from sqlalchemy.orm import Session

from marquee.core.clock import get_now
from marquee.core.database import DatabaseSession, run_in_transaction
from marquee.core.errors import UnauthorizedError
from marquee.core.settings import get_settings
from marquee.models.organizations import Membership, MembershipStatus
from marquee.models.users import AuthSession, Role, User, UserStatus

TOKEN_ALGORITHM = "HS256"
ACTIVITY_RESOLUTION = timedelta(hours=1)
# The phone calls this every few hours by itself, so it must not update `last_active_at`.
BACKGROUND_FETCH_PATH = "/me/digest/claim"

CALLER_STATEMENT = (
    select(
        User.id,
        User.role,
        User.email,
        User.display_name,
        User.last_active_at,
        Membership.organization_id,
    )
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(
        Membership, (Membership.user_id == User.id) & (Membership.status == MembershipStatus.ACTIVE)
    )
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.expires_at > bindparam("now"),
        (User.status == UserStatus.ACTIVE) | (User.status == UserStatus.PENDING),
    )
)


@dataclass(frozen=True, slots=True)
class Caller:
    id: UUID
    session_id: UUID
    role: Role | None
    email: str
    display_name: str
    # Set only for a verified recruiter or leader.
    organization_id: UUID | None


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), TOKEN_ALGORITHM)


def encode_token(session_id: UUID, expires_at: datetime) -> str:
    return jwt.encode(
        {"sid": str(session_id), "exp": expires_at}, get_signing_key(), TOKEN_ALGORITHM
    )


def decode_token(token: str) -> UUID:
    """Returns the id of the session that the token names."""
    try:
        return UUID(jwt.decode(token, get_signing_key(), [TOKEN_ALGORITHM])["sid"])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("Bearer token is invalid or expired") from error


def load_caller(session: Session, session_id: UUID, *, is_user_activity: bool = True) -> Caller:
    now = get_now()
    parameters = {"session_id": session_id, "now": now}
    row = session.connection().execute(CALLER_STATEMENT, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError("Session has ended")
    if is_user_activity and now - row.last_active_at > ACTIVITY_RESOLUTION:
        session.execute(update(User).where(User.id == row.id).values(last_active_at=now))
    return Caller(row.id, session_id, row.role, row.email, row.display_name, row.organization_id)


bearer_scheme = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def get_session_id(credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return decode_token(credentials.credentials)


SessionId = Annotated[UUID, Depends(get_session_id)]


def get_current_user(request: Request, session_id: SessionId, session: DatabaseSession) -> Caller:
    is_user_activity = request.scope["path"] != BACKGROUND_FETCH_PATH
    return load_caller(session, session_id, is_user_activity=is_user_activity)


async def get_streaming_user(session_id: SessionId) -> Caller:
    """Authenticates in a transaction of its own, for a route that then reads a long body."""
    return await run_in_transaction(lambda session: load_caller(session, session_id))


CurrentUser = Annotated[Caller, Depends(get_current_user)]
StreamingUser = Annotated[Caller, Depends(get_streaming_user)]
