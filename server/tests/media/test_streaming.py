from datetime import timedelta

import pytest

from marquee.models.profiles import Visibility
from tests.media.files import write_pdf


@pytest.fixture
def item(student, upload_and_process):
    return upload_and_process(student)


@pytest.fixture
def stream_path(item):
    return f"/media/{item['id']}/stream"


def test_bearer_token_streams_the_file(client, student, item, stream_path):
    response = client.get(stream_path, headers=student.headers)

    assert response.headers["Content-Type"] == "image/jpeg"
    assert len(response.content) == item["sizeBytes"]


@pytest.mark.parametrize("url_field", ["streamUrl", "posterUrl"])
def test_signed_url_needs_no_header(client, item, url_field):
    assert client.get(item[url_field]).status_code == 200


def test_signed_url_expires(client, item, clock):
    clock.shift(timedelta(hours=2))

    assert client.get(item["streamUrl"]).status_code == 401


def test_signed_url_opens_no_other_item(client, student, item, upload_and_process):
    other_url = item["streamUrl"].replace(item["id"], upload_and_process(student)["id"])

    assert client.get(other_url).status_code == 401


def test_stream_requires_a_token_or_a_signature(client, stream_path):
    assert client.get(stream_path).status_code == 401


def test_range_returns_the_requested_bytes(client, item):
    response = client.get(item["streamUrl"], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"\xff\xd8")


def test_range_past_the_end_is_refused(client, item):
    assert client.get(item["streamUrl"], headers={"Range": "bytes=9999999-"}).status_code == 416


def test_head_reports_the_size_without_a_body(client, item):
    response = client.head(item["streamUrl"])

    assert (response.headers["Content-Length"], response.content) == (str(item["sizeBytes"]), b"")


def test_recruiter_loses_a_signed_url_when_the_profile_turns_private(
    client, factory, student, item
):
    recruiter = factory.create_recruiter()
    stream_url = client.get(f"/media/{item['id']}", headers=recruiter.headers).json()["streamUrl"]
    assert client.get(stream_url).status_code == 200

    factory.update_row(student.profile, visibility=Visibility.PRIVATE)

    assert client.get(stream_url).status_code == 404


def test_recruiter_cannot_see_an_unprocessed_item(client, factory, student, upload):
    media_id = upload(student).json()["id"]

    response = client.get(f"/media/{media_id}", headers=factory.create_recruiter().headers)

    assert response.status_code == 404


def test_unprocessed_source_is_never_streamed(client, student, upload):
    media_id = upload(student).json()["id"]

    assert client.get(f"/media/{media_id}/stream", headers=student.headers).status_code == 404


def test_document_has_no_poster(client, student, upload_and_process, tmp_path):
    item = upload_and_process(student, write_pdf(tmp_path / "a.pdf").read_bytes(), kind="document")

    assert client.get(f"{item['streamUrl']}&variant=poster").status_code == 404
