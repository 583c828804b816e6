"""The sockets of one API process, indexed by user. Used only on the event loop."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from marquee.core.events import Event, EventKind
from marquee.messaging.live.frames import ControlFrame, ControlKind, EventFrame, ServerFrame

MAX_QUEUED_FRAMES = 100
RESYNC_FRAME = ControlFrame(kind=ControlKind.RESYNC)


class Subscription:
    """The frames that wait for one socket."""

    def __init__(self, session_id: UUID) -> None:
        self.session_id = session_id
        self.frames = asyncio.Queue[ServerFrame](MAX_QUEUED_FRAMES)
        self.session_ended = asyncio.Event()

    def enqueue_frame(self, frame: ServerFrame) -> None:
        """A slow client's backlog collapses into one resync frame, which bounds memory."""
        if self.frames.full():
            while not self.frames.empty():
                self.frames.get_nowait()
            frame = RESYNC_FRAME
        self.frames.put_nowait(frame)


class EventHub:
    def __init__(self) -> None:
        # Set while the LISTEN connection is up.
        self.listening = asyncio.Event()
        self._subscriptions_by_user: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def subscribe(self, user_id: UUID, session_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(session_id)
        subscriptions = self._subscriptions_by_user.setdefault(user_id, set())
        subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            subscriptions.remove(subscription)
            if not subscriptions:
                del self._subscriptions_by_user[user_id]

    def list_subscriptions(self) -> list[Subscription]:
        return [item for items in self._subscriptions_by_user.values() for item in items]

    def dispatch_event(self, event: Event) -> None:
        for subscription in self._subscriptions_by_user.get(event.user_id, ()):
            if event.kind != EventKind.SESSION_ENDED:
                frame = EventFrame(kind=event.kind, resource_id=event.resource_id)
                subscription.enqueue_frame(frame)
            elif subscription.session_id == event.resource_id:
                subscription.session_ended.set()
