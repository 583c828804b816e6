from datetime import timedelta
from uuid import uuid4

import pytest

from tests.messaging.api import get_error


def test_family_sees_new_request_with_verified_organization(api, recruiter, student):
    api.create_request(recruiter, student.profile)

    [request] = api.list_items(student, "/requests")

    assert request["status"] == "pending"
    assert request["recruiter"] == {
        "id": str(recruiter.user.id),
        "displayName": "Dana Okafor",
        "title": "Head coach",
        "organizationName": "Lakeview College",
        "isVerified": True,
    }


def test_pending_recruiter_cannot_create_request(api, factory, student):
    response = api.create_request(factory.create_recruiter(verified=False), student.profile)

    assert get_error(response) == (403, "verification_pending")


def test_private_profile_is_not_found(api, factory, recruiter):
    assert api.create_request(recruiter, factory.create_profile()).status_code == 404


@pytest.mark.parametrize(
    ("message", "expected_status"),
    [("a" * 1000, 201), ("a" * 1001, 422), ("   ", 422)],
    ids=["at limit", "over limit", "blank"],
)
def test_message_length_is_bounded(api, recruiter, student, message, expected_status):
    assert api.create_request(recruiter, student.profile, message).status_code == expected_status


@pytest.mark.parametrize("message", ["Write to dana@example.com", "Call (512) 555-0142"])
def test_contact_details_are_refused(api, recruiter, student, message):
    response = api.create_request(recruiter, student.profile, message)

    assert response.json()["fields"] == {"message": "contains_contact_details"}


def test_pair_has_one_pending_request(api, recruiter, student, pending_request):
    response = api.create_request(recruiter, student.profile)

    assert get_error(response) == (409, "request_already_pending")


def test_open_thread_prevents_new_request(api, recruiter, student, thread):
    assert get_error(api.create_request(recruiter, student.profile)) == (409, "thread_already_open")


def test_retry_returns_stored_request(api, recruiter, student):
    request_id = str(uuid4())
    first = api.create_request(recruiter, student.profile, id=request_id)

    second = api.create_request(recruiter, student.profile, id=request_id)

    assert (second.status_code, second.json()) == (201, first.json())


def test_id_of_another_request_is_a_conflict(api, factory, student, pending_request):
    other_recruiter = factory.create_recruiter()

    response = api.create_request(other_recruiter, student.profile, id=str(pending_request.id))

    assert get_error(response) == (409, "conflict")


@pytest.fixture
def exhausted_limit(api, recruiter, create_visible_profile):
    for _ in range(20):
        assert api.create_request(recruiter, create_visible_profile()).status_code == 201


def test_request_21_within_24_hours_is_refused(api, clock, recruiter, student, exhausted_limit):
    clock.shift(timedelta(hours=23))

    response = api.create_request(recruiter, student.profile)

    assert get_error(response) == (429, "request_limit_reached")
    assert response.headers["Retry-After"] == "3600"


def test_limit_lifts_after_24_hours(api, clock, recruiter, student, exhausted_limit):
    clock.shift(timedelta(hours=24))

    assert api.create_request(recruiter, student.profile).status_code == 201


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 409), (90, 201)])
def test_recruiter_waits_90_days_after_decline(
    api, clock, recruiter, student, pending_request, day_count, expected_status
):
    api.post_action(student, pending_request, "decline")
    clock.shift(timedelta(days=day_count))

    assert api.create_request(recruiter, student.profile).status_code == expected_status


def test_recruiter_waits_after_ended_thread(api, recruiter, student, thread):
    api.post_action(student, thread, "end")

    assert get_error(api.create_request(recruiter, student.profile)) == (409, "request_cooldown")


def test_overdue_request_is_replaced_before_job_runs(
    api, clock, recruiter, student, pending_request
):
    clock.shift(timedelta(days=30))

    api.create_request(recruiter, student.profile)

    statuses = [item["status"] for item in api.list_items(recruiter, "/requests")]
    assert statuses == ["pending", "expired"]


def test_contact_status_names_end_of_cooldown(api, recruiter, student, pending_request):
    api.post_action(student, pending_request, "decline")

    assert api.get_contact_status(recruiter, student.profile).json() == {
        "state": "cooldown",
        "requestId": str(pending_request.id),
        "cooldownEndsAt": "2027-04-11T18:00:00Z",
    }
