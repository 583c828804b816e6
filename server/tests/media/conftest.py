from uuid import UUID, uuid4

import pytest

from marquee.models.media import MediaItem, MediaKind, MediaStatus
from marquee.models.profiles import Visibility
from tests.media.files import encode_jpeg


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def upload(client):
    """Sends POST /media. The file is a small JPEG unless `content` is given."""

    def send_upload(actor, content=None, **fields):
        return client.post(
            "/media",
            headers=actor.headers,
            data={"title": "Team photo", "kind": "image"} | fields,
            files={"file": ("IMG_0001.jpg", encode_jpeg() if content is None else content)},
        )

    return send_upload


@pytest.fixture
def upload_and_process(client, upload, run_jobs):
    """Returns the item as the API shows it after the worker has run."""

    def create_processed_item(actor, content=None, **fields):
        media_id = upload(actor, content, **fields).json()["id"]
        run_jobs()
        return client.get(f"/media/{media_id}", headers=actor.headers).json()

    return create_processed_item


@pytest.fixture
def add_item_rows(factory):
    """Adds ready items that have no files."""

    def add_rows(profile, count):
        rows = [
            MediaItem(
                profile_id=profile.id,
                kind=MediaKind.VIDEO,
                title=f"Clip {index}",
                storage_key=uuid4().hex,
                size_bytes=1,
                sort_index=index,
                status=MediaStatus.READY,
            )
            for index in range(count)
        ]
        return [str(factory.add_row(row).id) for row in rows]

    return add_rows


@pytest.fixture
def load_item(session):
    return lambda media_id: session.get(MediaItem, UUID(media_id), populate_existing=True)


@pytest.fixture
def list_file_names(settings):
    """Returns the name of every file in the media directory, markers included."""
    return lambda: sorted(p.name for p in settings.media_directory.rglob("*") if p.is_file())
