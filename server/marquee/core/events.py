"""Live events. They carry ids only, and PostgreSQL delivers them when the transaction commits."""

from collections.abc import Iterable
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select
from sqlalchemy.orm import Session

from marquee.core.schemas import ApiModel

EVENT_CHANNEL = "marquee_events"


class EventKind(StrEnum):
    """Each comment names what `resource_id` identifies."""

    MESSAGE = auto()  # contact request
    REQUEST = auto()  # contact request
    COMMENT = auto()  # profile
    DIGEST = auto()  # digest
    MEDIA = auto()  # profile
    PROFILE_HIDDEN = auto()  # profile
    ACCOUNT = auto()  # user
    SESSION_ENDED = auto()  # session; the session's sockets close


class Event(ApiModel):
    user_id: UUID
    kind: EventKind
    resource_id: UUID


def publish_event(
    session: Session, user_ids: Iterable[UUID], kind: EventKind, resource_id: UUID
) -> None:
    publish_events(
        session,
        [Event(user_id=user_id, kind=kind, resource_id=resource_id) for user_id in user_ids],
    )


def publish_events(session: Session, events: list[Event]) -> None:
    if events:
        payloads = literal([event.model_dump_json() for event in events], ARRAY(Text))
        session.execute(select(func.pg_notify(EVENT_CHANNEL, func.unnest(payloads))))
