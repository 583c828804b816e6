from datetime import timedelta

import pytest


@pytest.fixture
def student(factory):
    return factory.create_student()


@pytest.fixture
def signed_url(client, student):
    link = client.get(f"/profiles/{student.profile.id}/resume-link", headers=student.headers)
    return link.json()["url"]


def test_signed_url_expires(client, signed_url, clock):
    clock.shift(timedelta(hours=2))

    assert client.get(signed_url).status_code == 401


def test_signed_url_ends_with_its_session(client, student, signed_url):
    client.post("/auth/signout", headers=student.headers)

    assert client.get(signed_url).status_code == 401


def test_grant_is_valid_for_its_own_path_only(client, factory, student, signed_url):
    item = factory.create_ready_image(student.profile)
    query = signed_url.partition("?")[2]

    assert client.get(f"/media/{item.id}/stream?{query}").status_code == 401
