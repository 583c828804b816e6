from datetime import timedelta

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from marquee.accounts.jobs import erase_deleted_data
from marquee.cli import create_cli
from marquee.core.clock import get_now
from marquee.models.messaging import RequestStatus
from marquee.models.profiles import ProfileStatus, StudentProfile, Visibility
from marquee.models.users import User, UserStatus


def list_profile_ids(session):
    return session.scalars(select(StudentProfile.id)).all()


def test_deleted_student_leaves_search_at_once(client, factory):
    student = factory.create_student(visibility=Visibility.RECRUITERS)

    client.delete("/me", headers=student.headers)

    assert client.get("/discover", headers=factory.create_recruiter().headers).json()["items"] == []


def test_deletion_ends_every_session(client, factory):
    student = factory.create_student()
    other_device = {"Authorization": f"Bearer {factory.create_token(student.user)}"}

    client.delete("/me", headers=student.headers)

    assert client.get("/me", headers=other_device).status_code == 401


def test_deleted_email_signs_up_as_a_new_user(client, factory, read_emails):
    student = factory.create_student()
    email = student.user.email
    client.delete("/me", headers=student.headers)
    client.post("/auth/start", json={"email": email})
    code = read_emails(email)[0].subject.split()[0]

    me = client.post("/auth/verify", json={"email": email, "code": code}).json()["user"]

    assert (me["role"], me["students"]) == (None, [])


def test_deleted_recruiters_messages_are_anonymized(client, factory):
    student = factory.create_student(visibility=Visibility.RECRUITERS)
    recruiter = factory.create_recruiter()
    request = factory.create_request(recruiter, student.profile, RequestStatus.ACCEPTED)
    path = f"/requests/{request.id}/messages"
    client.post(path, json={"body": "See you Saturday"}, headers=recruiter.headers)

    client.delete("/me", headers=recruiter.headers)

    [message] = client.get(path, headers=student.headers).json()["items"]
    assert message["body"] is None
    assert "Okafor" not in str(message)


def test_profile_without_an_account_goes_with_its_only_parent(client, factory, session):
    profile = factory.create_profile(age=11)

    client.delete("/me", headers=factory.create_parent(profile).headers)

    session.refresh(profile)
    assert profile.status == ProfileStatus.DELETED


def test_profile_stays_with_the_other_parent(client, factory):
    profile = factory.create_profile(age=11)
    leaving_parent, staying_parent = factory.create_parent(profile), factory.create_parent(profile)

    client.delete("/me", headers=leaving_parent.headers)

    assert len(client.get("/me", headers=staying_parent.headers).json()["students"]) == 1


def test_under_13_profile_turns_private_when_its_last_parent_is_deleted(client, factory, session):
    student = factory.create_student(age=12, visibility=Visibility.RECRUITERS)

    client.delete("/me", headers=factory.create_parent(student.profile).headers)

    session.refresh(student.profile)
    assert student.profile.visibility == Visibility.PRIVATE


@pytest.mark.parametrize(("age", "expected_status"), [(17, 204), (18, 403)])
def test_parent_deletes_only_a_minors_profile(client, factory, age, expected_status):
    student = factory.create_student(age=age)
    parent = factory.create_parent(student.profile)

    response = client.delete(f"/profiles/{student.profile.id}", headers=parent.headers)

    assert response.status_code == expected_status


def test_child_without_a_parent_is_purged_when_due(factory, session, clock):
    factory.create_student(age=11, purge_at=get_now() + timedelta(days=14))

    clock.shift(timedelta(days=14))
    erase_deleted_data()

    assert (list_profile_ids(session), session.scalars(select(User.id)).all()) == ([], [])


def test_child_is_kept_until_the_purge_is_due(factory, session, clock):
    student = factory.create_student(age=11, purge_at=get_now() + timedelta(days=14))

    clock.shift(timedelta(days=13))
    erase_deleted_data()

    assert list_profile_ids(session) == [student.profile.id]


def test_student_who_has_turned_13_is_not_purged(factory, session):
    student = factory.create_student(age=13, purge_at=get_now())

    erase_deleted_data()

    assert list_profile_ids(session) == [student.profile.id]


def test_account_without_a_role_is_purged_after_14_days(factory, session, clock):
    factory.create_user()

    clock.shift(timedelta(days=14))
    erase_deleted_data()

    assert session.scalars(select(User.id)).all() == []


def test_deleted_accounts_name_is_erased_before_the_sweep(client, factory, session):
    parent = factory.create_parent()

    client.delete("/me", headers=parent.headers)

    session.refresh(parent.user)
    assert parent.user.display_name == ""


def test_suspended_profile_without_an_account_goes_with_its_only_parent(client, factory, session):
    profile = factory.create_profile(age=11, status=ProfileStatus.SUSPENDED)

    client.delete("/me", headers=factory.create_parent(profile).headers)

    session.refresh(profile)
    assert profile.status == ProfileStatus.DELETED


def test_operator_deletes_a_suspended_account(factory, session):
    student = factory.create_student(status=ProfileStatus.SUSPENDED)
    factory.update_row(student.user, status=UserStatus.SUSPENDED)

    CliRunner().invoke(create_cli(), ["delete-account", student.user.email], input="y\n")

    session.refresh(student.user)
    session.refresh(student.profile)
    assert student.user.status == UserStatus.DELETED
    assert student.profile.status == ProfileStatus.DELETED
