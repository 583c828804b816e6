"""Serves one WebSocket: authentication by first frame, then events until either side closes."""

from contextlib import suppress
from functools import partial

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from marquee.access.caller import decode_token, load_caller
from marquee.core.database import run_in_transaction
from marquee.core.errors import UnauthorizedError
from marquee.messaging.live.frames import (
    AuthenticationFrame,
    ControlFrame,
    ControlKind,
    ServerFrame,
)
from marquee.messaging.live.hub import EventHub, Subscription

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
CLOSE_UNAUTHORIZED = 4401


async def receive_token(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return AuthenticationFrame.model_validate_json(message.get("text") or "").token


async def send_frames(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.send_text(ControlFrame(kind=ControlKind.READY).model_dump_json())
        while True:
            frame: ServerFrame = ControlFrame(kind=ControlKind.HEARTBEAT)
            with anyio.move_on_after(HEARTBEAT_INTERVAL_SECONDS):
                frame = await subscription.frames.get()
            await websocket.send_text(frame.model_dump_json())


async def cancel_on_disconnect(websocket: WebSocket, scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        continue
    scope.cancel()


async def stream_events(websocket: WebSocket, subscription: Subscription) -> None:
    """Returns when the client disconnects, and raises when its session ends."""
    is_session_ended = False
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(send_frames, websocket, subscription)
        tasks.start_soon(cancel_on_disconnect, websocket, tasks.cancel_scope)
        is_session_ended = await subscription.session_ended.wait()
        tasks.cancel_scope.cancel()
    if is_session_ended:
        raise UnauthorizedError("Session has ended")


async def authenticate_and_stream(websocket: WebSocket, hub: EventHub) -> None:
    with anyio.fail_after(HANDSHAKE_TIMEOUT_SECONDS):
        session_id = decode_token(await receive_token(websocket))
        load_session_user = partial(load_caller, session_id=session_id)
        caller = await run_in_transaction(load_session_user)
        await hub.listening.wait()
    with hub.subscribe(caller.id, session_id) as subscription:
        # A session that ended before the subscription existed produces no event for it.
        await run_in_transaction(load_session_user)
        await stream_events(websocket, subscription)


async def serve_socket(websocket: WebSocket, hub: EventHub) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await authenticate_and_stream(websocket, hub)
        except UnauthorizedError as error:
            await websocket.close(CLOSE_UNAUTHORIZED, error.detail)
        except ValidationError:
            await websocket.close(status.WS_1008_POLICY_VIOLATION, 'Expected {"token": "..."}')
        except (TimeoutError, OperationalError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER, "Handshake did not complete")
