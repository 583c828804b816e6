"""Requests that pass authentication while an account's deletion is still uncommitted."""

from functools import partial

import pytest
from sqlalchemy import select

from marquee.accounts.deletion import close_account, delete_profile
from marquee.models.messaging import RequestStatus
from marquee.models.profiles import StudentProfile, Visibility
from marquee.models.users import User
from tests.concurrency import run_during_transaction


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def post_during_deletion(client):
    def post_as(actor, path, body):
        return run_during_transaction(
            partial(client.post, path, json=body, headers=actor.headers),
            before=lambda session: close_account(session, session.get_one(User, actor.user.id)),
        )

    return post_as


def test_deleted_parent_sends_no_message(factory, student, post_during_deletion):
    thread = factory.create_request(
        factory.create_recruiter(), student.profile, RequestStatus.ACCEPTED
    )
    parent = factory.create_parent(student.profile)

    response = post_during_deletion(parent, f"/requests/{thread.id}/messages", {"body": "Hello"})

    assert response.status_code == 401


def test_deleted_recruiter_sends_no_request(factory, student, post_during_deletion):
    body = {"profileId": str(student.profile.id), "message": "Hello"}

    assert post_during_deletion(factory.create_recruiter(), "/requests", body).status_code == 401


def test_deleted_leader_writes_no_comment(factory, student, post_during_deletion):
    leader = factory.create_leader(student.profile)
    path = f"/profiles/{student.profile.id}/comments"

    assert post_during_deletion(leader, path, {"body": "Hello"}).status_code == 401


def test_deleted_account_creates_no_profile(factory, session, post_during_deletion):
    details = {
        "displayName": "Maya Torres",
        "track": "athlete",
        "discipline": "soccer",
        "gradYear": 2029,
        "birthDate": "2011-02-01",
    }

    post_during_deletion(factory.create_user(), "/me/onboarding/student", details)

    assert session.scalars(select(StudentProfile.id)).all() == []


@pytest.mark.parametrize(
    ("method", "path_suffix", "body"),
    [("DELETE", "", None), ("PATCH", "/sections/basics", {"version": 0, "displayName": "May"})],
)
def test_parents_change_does_not_deadlock_with_the_students_deletion(
    client, factory, student, method, path_suffix, body
):
    parent = factory.create_parent(student.profile)
    path = f"/profiles/{student.profile.id}{path_suffix}"

    def lock_student_user(session):
        session.get_one(User, student.user.id, with_for_update={"key_share": True})

    def delete_student_profile(session):
        delete_profile(session, session.get_one(StudentProfile, student.profile.id))

    response = run_during_transaction(
        partial(client.request, method, path, json=body, headers=parent.headers),
        before=lock_student_user,
        after=delete_student_profile,
    )

    assert response.status_code == 404
