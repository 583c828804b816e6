from uuid import uuid4

import pytest

from marquee.core.events import EventKind
from marquee.models.profiles import Visibility
from marquee.programs import comments


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def leader(factory, student):
    return factory.create_leader(student.profile)


@pytest.fixture
def url(student):
    return f"/profiles/{student.profile.id}/comments"


def list_bodies(client, url, actor):
    return [item["body"] for item in client.get(url, headers=actor.headers).json()["items"]]


def test_student_and_parent_read_a_comment(client, factory, url, leader, student):
    client.post(url, headers=leader.headers, json={"body": "Nice reel"})

    readers = [student, factory.create_parent(student.profile)]
    assert [list_bodies(client, url, reader) for reader in readers] == [["Nice reel"]] * 2


def test_comment_is_announced_to_the_family_and_the_programs_leaders(
    client, factory, url, leader, student, monkeypatch
):
    parent = factory.create_parent(student.profile)
    factory.create_leader(student.profile)
    events = []
    monkeypatch.setattr(
        comments,
        "publish_event",
        lambda _, user_ids, *event: events.append((set(user_ids), *event)),
    )

    client.post(url, headers=leader.headers, json={"body": "Nice reel"})

    expected_ids = {student.user.id, parent.user.id, leader.user.id}
    assert events == [(expected_ids, EventKind.COMMENT, student.profile.id)]


def test_leader_of_a_second_program_does_not_read_it(client, factory, url, leader, student):
    client.post(url, headers=leader.headers, json={"body": "Nice reel"})

    assert list_bodies(client, url, factory.create_leader(student.profile)) == []


def test_recruiter_does_not_read_comments(client, factory, url):
    assert client.get(url, headers=factory.create_recruiter().headers).status_code == 404


def test_retry_adds_one_comment(client, url, leader):
    comment = {"id": str(uuid4()), "body": "Nice reel"}

    for _ in range(2):
        client.post(url, headers=leader.headers, json=comment)

    assert list_bodies(client, url, leader) == ["Nice reel"]


def test_id_of_another_leaders_comment_is_a_conflict(client, factory, url, leader, student):
    comment = {"id": str(uuid4()), "body": "Nice reel"}
    client.post(url, headers=leader.headers, json=comment)

    response = client.post(
        url, headers=factory.create_leader(student.profile).headers, json=comment
    )

    assert response.status_code == 409


def test_leader_cannot_comment_on_a_private_profile(client, factory, url, leader, student):
    factory.update_row(student.profile, visibility=Visibility.PRIVATE)

    assert client.post(url, headers=leader.headers, json={"body": "Hi"}).status_code == 404


def test_student_cannot_comment(client, url, student):
    assert client.post(url, headers=student.headers, json={"body": "Hi"}).status_code == 403
