"""Starts and ends sessions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from marquee.access.caller import encode_token
from marquee.auth.codes import redeem_code
from marquee.auth.errors import AccountSuspendedError
from marquee.auth.users import find_user
from marquee.core.clock import get_now
from marquee.core.events import Event, EventKind, publish_events
from marquee.models.users import AuthSession, User, UserStatus

SESSION_LIFETIME = timedelta(days=180)


def start_session(session: Session, user_id: UUID) -> str:
    """Returns the new session's bearer token."""
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return encode_token(auth_session.id, auth_session.expires_at)


def sign_in(session: Session, email: str, code: str) -> str:
    redeem_code(session, email, code)
    user = find_user(session, email)
    if user is None:
        user = User(email=email)
        session.add(user)
        session.flush()
    if user.status == UserStatus.SUSPENDED:
        raise AccountSuspendedError(f"User {user.id} is suspended")
    return start_session(session, user.id)


def end_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    ended_sessions = session.execute(
        delete(AuthSession).where(condition).returning(AuthSession.id, AuthSession.user_id)
    )
    events = [
        Event(user_id=user_id, kind=EventKind.SESSION_ENDED, resource_id=session_id)
        for session_id, user_id in ended_sessions
    ]
    publish_events(session, events)


def end_session(session: Session, session_id: UUID) -> None:
    end_sessions(session, AuthSession.id == session_id)


def end_user_sessions(session: Session, user_id: UUID) -> None:
    end_sessions(session, AuthSession.user_id == user_id)
