from contextlib import contextmanager
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from marquee.core.events import Event, EventKind, publish_event
from marquee.messaging.live import sockets
from marquee.messaging.live.hub import MAX_QUEUED_FRAMES, RESYNC_FRAME, EventHub
from marquee.models.profiles import Visibility
from tests.factories import Actor


@pytest.fixture
def connect_socket(client):
    @contextmanager
    def connect_and_authenticate(actor):
        with client.websocket_connect("/events") as socket:
            socket.send_json({"token": actor.token})
            assert socket.receive_json() == {"kind": "ready"}
            yield socket

    return connect_and_authenticate


@pytest.fixture
def drain_frames(session):
    """Returns the frames that precede a marker event, so that no test waits for silence."""

    def read_until_marker(socket, actor):
        publish_event(session, [actor.user.id], EventKind.ACCOUNT, actor.user.id)
        marker = {"kind": "account", "resourceId": str(actor.user.id)}
        return list(iter(socket.receive_json, marker))

    return read_until_marker


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize("recipient_name", ["student", "parent", "recruiter"])
def test_message_reaches_participant_as_id_only(
    request, api, connect_socket, recruiter, thread, recipient_name
):
    with connect_socket(request.getfixturevalue(recipient_name)) as socket:
        api.send_message(recruiter, thread)

        assert socket.receive_json() == {"kind": "message", "resourceId": str(thread.id)}


def test_request_reaches_student(api, connect_socket, recruiter, student):
    with connect_socket(student) as socket:
        request_id = api.create_request(recruiter, student.profile).json()["id"]

        assert socket.receive_json() == {"kind": "request", "resourceId": request_id}


def test_unrelated_user_receives_nothing(
    api, factory, connect_socket, drain_frames, student, thread
):
    stranger = factory.create_student()
    with connect_socket(stranger) as socket:
        api.send_message(student, thread)

        assert drain_frames(socket, stranger) == []


def test_block_reaches_recruiter_as_hidden_profile_only(
    api, connect_socket, drain_frames, recruiter, student, thread
):
    with connect_socket(recruiter) as socket:
        api.block_recruiter(student, student.profile, recruiter)

        expected = [{"kind": "profile_hidden", "resourceId": str(student.profile.id)}]
        assert drain_frames(socket, recruiter) == expected


@pytest.mark.parametrize(("visibility", "event_count"), [("private", 1), ("program", 0)])
def test_leader_hears_of_a_visibility_only_if_it_hides_the_profile(
    client, factory, connect_socket, drain_frames, student, visibility, event_count
):
    leader = factory.create_leader(student.profile)
    path = f"/profiles/{student.profile.id}/visibility"
    with connect_socket(leader) as socket:
        client.put(
            path, json={"visibility": visibility}, headers=student.headers
        ).raise_for_status()

        assert len(drain_frames(socket, leader)) == event_count


def test_deletion_of_a_private_profile_reaches_leader(
    client, factory, connect_socket, drain_frames
):
    student = factory.create_student(visibility=Visibility.PRIVATE)
    leader = factory.create_leader(student.profile)
    with connect_socket(leader) as socket:
        client.delete("/me", headers=student.headers)

        expected = [{"kind": "profile_hidden", "resourceId": str(student.profile.id)}]
        assert drain_frames(socket, leader) == expected


def test_sign_out_closes_socket(client, connect_socket, student):
    with connect_socket(student) as socket:
        client.post("/auth/signout", headers=student.headers)

        assert receive_close_code(socket) == sockets.CLOSE_UNAUTHORIZED


def test_sign_out_leaves_other_sessions_socket(
    client, factory, connect_socket, drain_frames, student
):
    other_device = Actor(student.user, factory.create_token(student.user))
    with connect_socket(other_device) as socket:
        client.post("/auth/signout", headers=student.headers)

        assert drain_frames(socket, student) == []


def test_invalid_token_is_refused(client):
    with client.websocket_connect("/events") as socket:
        socket.send_json({"token": "invalid"})

        assert receive_close_code(socket) == sockets.CLOSE_UNAUTHORIZED


@pytest.mark.parametrize("frame", [{"text": "not json"}, {"text": "{}"}, {"bytes": b"\x00"}])
def test_malformed_first_frame_is_refused(client, frame):
    with client.websocket_connect("/events") as socket:
        socket.send({"type": "websocket.receive"} | frame)

        assert receive_close_code(socket) == 1008


def test_socket_without_first_frame_times_out(client, monkeypatch):
    monkeypatch.setattr(sockets, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as socket:
        assert receive_close_code(socket) == 1013


def test_idle_socket_receives_heartbeat(monkeypatch, connect_socket, student):
    monkeypatch.setattr(sockets, "HEARTBEAT_INTERVAL_SECONDS", 0.01)

    with connect_socket(student) as socket:
        assert socket.receive_json() == {"kind": "heartbeat"}


def test_request_without_upgrade_header_is_refused(client):
    assert client.get("/events").status_code == 426


def test_full_queue_collapses_into_resync():
    hub, user_id = EventHub(), uuid4()

    with hub.subscribe(user_id, uuid4()) as subscription:
        for _ in range(MAX_QUEUED_FRAMES + 1):
            hub.dispatch_event(Event(user_id=user_id, kind=EventKind.MESSAGE, resource_id=uuid4()))

    assert subscription.frames.get_nowait() == RESYNC_FRAME
    assert subscription.frames.empty()
