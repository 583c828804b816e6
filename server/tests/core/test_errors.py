import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from marquee.core.body_limit import MEGABYTE


def test_invalid_field_is_named_in_the_error(client):
    response = client.post("/auth/start", json={"email": "maya@"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])


def test_unknown_route_uses_the_error_format(client):
    assert client.get("/missing").json()["code"] == "not_found"


def test_declared_body_over_one_megabyte_is_413(client):
    response = client.post("/auth/start", json={"email": "a" * MEGABYTE})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


def test_chunked_body_over_one_megabyte_is_413(client):
    response = client.post("/auth/start", content=iter([b" " * MEGABYTE, b"{}"]))

    assert response.status_code == 413


def test_null_character_in_text_is_422(client, factory):
    parent = factory.create_parent()

    response = client.patch("/me", json={"displayName": "A\x00na"}, headers=parent.headers)

    assert response.json()["fields"] == {"displayName": "invalid_character"}


@pytest.mark.parametrize("cursor", ["not base64", "WzFd", "é"])
def test_foreign_cursor_is_422(client, factory, cursor):
    admin = factory.create_admin()

    response = client.get("/admin/reports", params={"cursor": cursor}, headers=admin.headers)

    assert response.status_code == 422


def test_failed_commit_is_a_retryable_503(client, monkeypatch):
    def fail_commit(_):
        raise OperationalError("COMMIT", None, ConnectionError())

    monkeypatch.setattr(Session, "commit", fail_commit)

    response = client.post("/auth/start", json={"email": "maya@example.com"})

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")
