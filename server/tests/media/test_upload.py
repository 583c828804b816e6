import errno
import shutil
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from marquee.catalog.limits import LIMITS
from tests.media.files import write_audio, write_pdf, write_video


def list_items(client, actor):
    return client.get(f"/profiles/{actor.profile.id}/media", headers=actor.headers).json()["items"]


def test_upload_answers_with_an_unprocessed_item(student, upload):
    response = upload(student, title="Team photo", featured="true")

    assert response.status_code == 201
    expected = {"title": "Team photo", "kind": "image", "featured": True, "status": "uploading"}
    assert expected.items() <= response.json().items()


@pytest.mark.parametrize(
    ("kind", "write_file", "file_name", "expected_duration"),
    [
        ("video", write_video, "clip.mov", 2),
        ("audio", write_audio, "song.mp3", 3),
        ("document", write_pdf, "script.pdf", None),
    ],
)
def test_item_is_ready_after_processing(
    student, upload_and_process, tmp_path, kind, write_file, file_name, expected_duration
):
    content = write_file(tmp_path / file_name).read_bytes()

    item = upload_and_process(student, content, kind=kind)

    assert (item["status"], item["durationSec"]) == ("ready", expected_duration)


def test_parent_uploads_for_their_student(client, factory, student, upload):
    upload(factory.create_parent(student.profile), profileId=str(student.profile.id))

    assert len(list_items(client, student)) == 1


def test_view_only_parent_cannot_upload(factory, student, upload):
    parent = factory.create_parent(student.profile, can_edit=False)

    assert upload(parent, profileId=str(student.profile.id)).status_code == 403


def test_upload_to_another_profile_stores_nothing(factory, student, upload, list_file_names):
    response = upload(factory.create_student(), profileId=str(student.profile.id))

    assert response.status_code == 404
    assert list_file_names() == []


def test_child_without_a_parent_cannot_upload(factory, upload):
    assert upload(factory.create_student(age=12)).status_code == 404


@pytest.mark.parametrize(
    "fields", [{"title": "  "}, {"title": "x" * 81}, {"kind": "spreadsheet"}, {"id": "7"}]
)
def test_invalid_field_is_named(student, upload, fields):
    response = upload(student, **fields)

    assert response.status_code == 422
    assert response.json()["fields"].keys() == fields.keys()


@pytest.mark.parametrize(
    "content_type", ["application/json", "multipart/form-data", "multipart/form-data; boundary=x"]
)
def test_malformed_body_is_refused(client, student, content_type):
    headers = student.headers | {"Content-Type": content_type}

    assert client.post("/media", headers=headers, content=b"{}").status_code == 422


def test_file_of_exactly_the_limit_is_accepted(student, upload):
    assert upload(student, bytes(LIMITS.image_bytes)).status_code == 201


@pytest.mark.parametrize("kind", ["image", "document"])
def test_file_one_byte_over_the_limit_is_refused(student, upload, kind):
    response = upload(student, bytes(LIMITS.image_bytes + 1), kind=kind)

    assert (response.status_code, response.json()["code"]) == (413, "media_too_large")
    assert "20 MB" in response.json()["message"]


def test_41st_item_is_refused_and_leaves_no_file(student, upload, add_item_rows, list_file_names):
    add_item_rows(student.profile, 40)

    response = upload(student)

    assert (response.status_code, response.json()["code"]) == (409, "media_limit_reached")
    assert list_file_names() == []


def test_concurrent_uploads_cannot_pass_40_items(client, student, upload, add_item_rows):
    add_item_rows(student.profile, 39)

    with ThreadPoolExecutor() as executor:
        statuses = list(executor.map(lambda _: upload(student).status_code, range(5)))

    assert sorted(statuses) == [201, 409, 409, 409, 409]
    assert len(list_items(client, student)) == 40


def test_repeated_upload_stores_one_item(client, student, upload, run_jobs, list_file_names):
    media_id = str(uuid4())

    upload(student, id=media_id)
    upload(student, id=media_id)
    run_jobs()

    assert [item["id"] for item in list_items(client, student)] == [media_id]
    assert list_file_names() == ["file.jpg", "poster.jpg"]


def test_retry_replaces_a_failed_item(client, student, upload_and_process):
    failed_item = upload_and_process(student, b"not a picture")

    upload_and_process(student, id=failed_item["id"])

    assert [item["status"] for item in list_items(client, student)] == ["ready"]


def test_id_of_another_profile_is_refused(factory, student, upload):
    media_id = upload(student).json()["id"]

    assert upload(factory.create_student(), id=media_id).status_code == 409


def test_full_disk_gives_a_retryable_error(student, upload, monkeypatch, list_file_names):
    def fail_to_copy(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfileobj", fail_to_copy)

    response = upload(student)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert response.headers["Retry-After"] == "60"
    assert list_file_names() == []
