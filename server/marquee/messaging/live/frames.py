"""The JSON frames of the /events WebSocket."""

from enum import StrEnum, auto
from uuid import UUID

from marquee.core.events import EventKind
from marquee.core.schemas import ApiModel, RequestModel


class ControlKind(StrEnum):
    # The socket is authenticated, and every later event will arrive.
    READY = auto()
    # Events may have been lost, so the client must refetch.
    RESYNC = auto()
    # Sent on an idle socket, since a client cannot observe protocol-level pings.
    HEARTBEAT = auto()


class AuthenticationFrame(RequestModel):
    """The client's first and only frame. A token in the URL would reach access logs."""

    token: str


class ControlFrame(ApiModel):
    kind: ControlKind


class EventFrame(ApiModel):
    kind: EventKind
    resource_id: UUID


ServerFrame = ControlFrame | EventFrame
