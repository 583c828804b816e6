from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from marquee.access.caller import decode_token, load_caller
from marquee.core.database import open_transaction
from marquee.messaging.jobs import expire_contact_requests
from marquee.messaging.requests import accept_request
from tests.concurrency import run_simultaneously
from tests.messaging.api import get_error

REPETITIONS = range(5)


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_30_simultaneous_requests_create_exactly_20(api, client, recruiter, create_visible_profile):
    profiles = [create_visible_profile() for _ in range(30)]

    responses = run_simultaneously([partial(api.create_request, recruiter, p) for p in profiles])

    page = client.get("/requests", headers=recruiter.headers).json()
    assert count_statuses(responses) == {201: 20, 429: 10}
    assert (len(page["items"]), page["nextCursor"]) == (20, None)


def test_simultaneous_requests_for_one_profile_create_one(api, recruiter, student):
    responses = run_simultaneously([partial(api.create_request, recruiter, student.profile)] * 8)

    assert count_statuses(responses) == {201: 1, 409: 7}


@pytest.mark.parametrize("repetition", REPETITIONS)
def test_accept_against_decline_has_one_winner(api, student, parent, pending_request, repetition):
    responses = run_simultaneously(
        [
            partial(api.post_action, student, pending_request, "accept"),
            partial(api.post_action, parent, pending_request, "decline"),
        ]
    )

    [winner] = [response for response in responses if response.status_code == 200]
    assert api.get_request(student, pending_request).json()["status"] == winner.json()["status"]


def test_uncommitted_accept_wins_against_expiry(api, clock, student, pending_request):
    clock.shift(timedelta(days=30, seconds=-1))

    with open_transaction() as session:
        caller = load_caller(session, decode_token(student.token))
        accept_request(session, caller, pending_request.id)
        clock.shift(timedelta(seconds=1))
        expire_contact_requests()

    expire_contact_requests()
    assert api.get_request(student, pending_request).json()["status"] == "accepted"


def test_stored_expiry_wins_against_accept_with_earlier_clock(api, clock, student, pending_request):
    clock.shift(timedelta(days=30))
    expire_contact_requests()
    clock.shift(timedelta(seconds=-1))

    response = api.post_action(student, pending_request, "accept")

    assert get_error(response) == (409, "request_expired")


def test_simultaneously_retried_message_is_stored_once(api, student, thread):
    send_message = partial(api.send_message, student, thread, message_id=uuid4())

    responses = run_simultaneously([send_message] * 8)

    assert count_statuses(responses) == {201: 8}
    assert len(api.list_messages(student, thread)) == 1


def test_simultaneous_messages_get_consecutive_sequences(api, recruiter, student, thread):
    run_simultaneously(
        [partial(api.send_message, actor, thread) for actor in (recruiter, student)] * 5
    )

    sequences = [message["sequence"] for message in api.list_messages(student, thread)]

    assert sequences == list(range(10, 0, -1))


@pytest.mark.parametrize("repetition", REPETITIONS)
def test_block_against_accept_leaves_no_open_thread(
    api, recruiter, student, parent, pending_request, repetition
):
    run_simultaneously(
        [
            partial(api.post_action, student, pending_request, "accept"),
            partial(api.block_recruiter, parent, student.profile, recruiter),
        ]
    )

    request = api.get_request(student, pending_request).json()
    assert request["status"] == "declined" or request["closedAt"] is not None
