"""These tests feed the body chunk by chunk, to observe what the server does while reading."""

import httpx2
import pytest

from marquee.core.body_limit import MEGABYTE
from marquee.core.database import get_engine
from marquee.models.profiles import ProfileStatus
from tests.media.files import encode_jpeg

CONTENT_TYPE = {"Content-Type": "multipart/form-data; boundary=edge"}
FORM_START = (
    b'--edge\r\nContent-Disposition: form-data; name="kind"\r\n\r\nimage\r\n'
    b'--edge\r\nContent-Disposition: form-data; name="title"\r\n\r\nTeam photo\r\n'
    b'--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
)
FORM_END = b"\r\n--edge--\r\n"


class StreamedBody:
    def __init__(self, file_chunks, on_read=lambda: None):
        self.chunks = [FORM_START, *file_chunks, FORM_END]
        self.on_read = on_read
        self.read_chunk_count = 0

    async def __aiter__(self):
        for chunk in self.chunks:
            self.read_chunk_count += 1
            self.on_read()
            yield chunk


@pytest.fixture
def post_body(client):
    async def send_request(body, headers):
        transport = httpx2.ASGITransport(client.app)
        async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as http:
            return await http.post("/media", content=body, headers=CONTENT_TYPE | headers)

    return lambda body, headers: client.portal.call(send_request, body, headers)


def test_request_without_a_token_is_refused_unread(post_body):
    body = StreamedBody([encode_jpeg()])

    assert post_body(body, {}).status_code == 401
    assert body.read_chunk_count == 0


def test_request_of_a_recruiter_is_refused_unread(factory, post_body):
    body = StreamedBody([encode_jpeg()])

    assert post_body(body, factory.create_recruiter().headers).status_code == 403
    assert body.read_chunk_count == 0


def test_request_that_declares_600_mb_is_refused_unread(student, post_body):
    body = StreamedBody([encode_jpeg()])

    response = post_body(body, student.headers | {"Content-Length": str(600 * MEGABYTE)})

    assert response.status_code == 413
    assert "500 MB" in response.json()["message"]
    assert body.read_chunk_count == 0


def test_reading_stops_at_the_limit_of_the_kind(student, post_body):
    body = StreamedBody([bytes(MEGABYTE)] * 100)

    assert post_body(body, student.headers).status_code == 413
    assert body.read_chunk_count == 22


def test_no_database_connection_is_held_while_the_body_is_read(student, post_body):
    pool = get_engine().pool
    connection_count_before = pool.checkedout()
    connection_counts = set()
    body = StreamedBody([encode_jpeg()], on_read=lambda: connection_counts.add(pool.checkedout()))

    assert post_body(body, student.headers).status_code == 201
    assert connection_counts == {connection_count_before}


def test_profile_deleted_during_the_upload_keeps_no_file(
    factory, student, post_body, list_file_names
):
    body = StreamedBody(
        [encode_jpeg()],
        on_read=lambda: factory.update_row(student.profile, status=ProfileStatus.DELETED),
    )

    assert post_body(body, student.headers).status_code == 404
    assert list_file_names() == []
