import errno
from functools import partial
from tempfile import SpooledTemporaryFile
from uuid import uuid4

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from marquee.core.body_limit import MEGABYTE
from marquee.core.pagination import encode_cursor
from marquee.models.tracker import Stage, Task
from tests.concurrency import run_during_transaction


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


def test_cursor_beyond_the_columns_range_is_422(client, factory):
    student = factory.create_student()
    thread = factory.create_request(factory.create_recruiter(), student.profile)
    query = {"cursor": encode_cursor([2**63])}

    response = client.get(f"/requests/{thread.id}/messages", params=query, headers=student.headers)

    assert response.status_code == 422


def test_losing_a_race_for_a_unique_value_is_409(client, factory):
    task_id = uuid4()
    other_task = Task(
        id=task_id, profile_id=factory.create_profile().id, stage=Stage.APPLY, title="Essay"
    )
    body = {"id": str(task_id), "title": "Essay"}

    response = run_during_transaction(
        partial(client.post, "/tasks", json=body, headers=factory.create_student().headers),
        before=lambda session: session.add(other_task),
    )

    assert response.status_code == 409


def test_full_disk_is_a_retryable_503(client, factory, monkeypatch):
    def fail_write(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(SpooledTemporaryFile, "write", fail_write)

    response = client.post(
        "/roster/import", files={"file": b"name,email"}, headers=factory.create_leader().headers
    )

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
