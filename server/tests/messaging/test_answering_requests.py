from datetime import timedelta

import pytest

from marquee.messaging.jobs import expire_contact_requests
from marquee.models.messaging import RequestStatus
from marquee.models.profiles import Visibility
from marquee.models.users import UserStatus
from tests.messaging.api import get_error


@pytest.mark.parametrize(
    ("action", "expected_status"), [("accept", "accepted"), ("decline", "declined")]
)
def test_recruiter_sees_answer(api, recruiter, student, pending_request, action, expected_status):
    api.post_action(student, pending_request, action)

    assert api.get_request(recruiter, pending_request).json()["status"] == expected_status


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_repeated_answer_succeeds(api, student, pending_request, action):
    api.post_action(student, pending_request, action)

    assert api.post_action(student, pending_request, action).status_code == 200


def test_answer_cannot_be_reversed(api, student, pending_request):
    api.post_action(student, pending_request, "decline")

    response = api.post_action(student, pending_request, "accept")

    assert get_error(response) == (409, "request_already_answered")


def test_recruiter_cannot_accept_own_request(api, recruiter, pending_request):
    assert get_error(api.post_action(recruiter, pending_request, "accept")) == (403, "forbidden")


def test_unrelated_student_cannot_accept(api, factory, pending_request):
    assert api.post_action(factory.create_student(), pending_request, "accept").status_code == 404


def test_view_only_parent_cannot_accept(api, factory, student, pending_request):
    parent = factory.create_parent(student.profile, can_edit=False)

    response = api.post_action(parent, pending_request, "accept")

    assert get_error(response) == (403, "read_only_access")


def test_only_parent_accepts_for_student_under_13(api, factory, recruiter):
    child = factory.create_student(age=12, visibility=Visibility.RECRUITERS)
    parent = factory.create_parent(child.profile)
    request = factory.create_request(recruiter, child.profile)

    assert get_error(api.post_action(child, request, "accept")) == (403, "parent_required")
    assert api.post_action(parent, request, "accept").status_code == 200


def test_request_of_suspended_recruiter_cannot_be_accepted(
    api, factory, recruiter, student, pending_request
):
    factory.update_row(recruiter.user, status=UserStatus.SUSPENDED)

    assert get_error(api.post_action(student, pending_request, "accept")) == (409, "thread_paused")
    assert api.get_request(student, pending_request).json()["status"] == "pending"


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(days=30, seconds=-1), "pending"), (timedelta(days=30), "expired")],
)
def test_expiry_is_checked_on_read(api, clock, student, pending_request, age, expected_status):
    clock.shift(age)

    assert api.get_request(student, pending_request).json()["status"] == expected_status


def test_overdue_request_cannot_be_accepted(api, clock, student, pending_request):
    clock.shift(timedelta(days=30))

    response = api.post_action(student, pending_request, "accept")

    assert get_error(response) == (409, "request_expired")


def test_job_expires_only_overdue_requests(factory, session, clock, student, pending_request):
    clock.shift(timedelta(days=30))
    recent_request = factory.create_request(factory.create_recruiter(), student.profile)

    expire_contact_requests()

    session.expire_all()
    assert (pending_request.status, recent_request.status) == ("expired", "pending")


@pytest.mark.parametrize("status", RequestStatus)
def test_list_filters_by_status(api, factory, student, status):
    for stored_status in RequestStatus:
        factory.create_request(factory.create_recruiter(), student.profile, stored_status)

    items = api.list_items(student, "/requests", status=status)

    assert [item["status"] for item in items] == [status]


def test_summary_counts_pending_requests_for_family_only(api, recruiter, student, pending_request):
    assert api.get_summary(student)["pendingRequestCount"] == 1
    assert api.get_summary(recruiter)["pendingRequestCount"] == 0


def test_list_runs_same_statements_for_any_row_count(
    api, factory, recruiter, pending_request, create_visible_profile, executed_statements
):
    def count_statements():
        executed_statements.clear()
        api.list_items(recruiter, "/requests")
        return len(executed_statements)

    single_row_count = count_statements()
    for _ in range(10):
        factory.create_request(recruiter, create_visible_profile())

    assert count_statements() == single_row_count
