from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import FastAPI

from marquee.messaging.live.hub import EventHub
from marquee.messaging.live.listener import listen_for_events


@asynccontextmanager
async def run_event_listener(app: FastAPI) -> AsyncIterator[dict[str, EventHub]]:
    """Starlette copies the yielded values into each connection's `state`."""
    hub = EventHub()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(listen_for_events, hub)
        yield {"event_hub": hub}
        tasks.cancel_scope.cancel()
