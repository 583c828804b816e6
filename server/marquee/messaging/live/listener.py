"""One LISTEN connection per API process, reopened whenever it drops."""

import asyncio
from uuid import UUID

import psycopg
import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from marquee.core.database import run_in_transaction
from marquee.core.events import EVENT_CHANNEL, Event
from marquee.core.settings import get_settings
from marquee.messaging.live.hub import RESYNC_FRAME, EventHub
from marquee.models.users import AuthSession

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def resync_subscriptions(hub: EventHub) -> None:
    """Covers the events that were published while no connection listened."""
    subscriptions = hub.list_subscriptions()
    if not subscriptions:
        return
    session_ids = {subscription.session_id for subscription in subscriptions}

    def list_active_session_ids(session: Session) -> set[UUID]:
        return set(session.scalars(select(AuthSession.id).where(AuthSession.id.in_(session_ids))))

    active_session_ids = await run_in_transaction(list_active_session_ids)
    for subscription in subscriptions:
        if subscription.session_id in active_session_ids:
            subscription.enqueue_frame(RESYNC_FRAME)
        else:
            subscription.session_ended.set()


async def relay_notifications(hub: EventHub) -> None:
    connection = await psycopg.AsyncConnection.connect(
        get_settings().database_url,
        autocommit=True,
        fallback_application_name="marquee_event_listener",
        connect_timeout=5,
        # The connection never writes, so only TCP keepalives reveal a silent network failure.
        keepalives_idle=10,
        keepalives_interval=5,
        keepalives_count=3,
    )
    async with connection:
        await connection.execute(f"LISTEN {EVENT_CHANNEL}")
        await resync_subscriptions(hub)
        hub.listening.set()
        async for notification in connection.notifies():
            hub.dispatch_event(Event.model_validate_json(notification.payload))


async def listen_for_events(hub: EventHub) -> None:
    """Runs until cancelled. No error may end it, since every socket would go silent."""
    while True:
        try:
            await relay_notifications(hub)
        except Exception as error:
            logger.warning("event_listener_disconnected", error_class=type(error).__name__)
        hub.listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
