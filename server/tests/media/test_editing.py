from datetime import timedelta

import pytest

from marquee.core.clock import get_now


@pytest.fixture
def get_library(client, student):
    path = f"/profiles/{student.profile.id}/media"
    return lambda: client.get(path, headers=student.headers).json()


@pytest.fixture
def put_order(client, student):
    path = f"/profiles/{student.profile.id}/media/order"
    return lambda media_ids: client.put(path, headers=student.headers, json={"mediaIds": media_ids})


@pytest.fixture
def put_photo(client, student):
    path = f"/profiles/{student.profile.id}/photo"
    return lambda media_id: client.put(path, headers=student.headers, json={"mediaId": media_id})


@pytest.fixture
def patch_item(client, student):
    return lambda media_id, **changes: client.patch(
        f"/media/{media_id}", headers=student.headers, json=changes
    )


def test_rename_keeps_the_featured_flag(student, upload_and_process, patch_item):
    media_id = upload_and_process(student, featured="true")["id"]

    item = patch_item(media_id, title="Captain's day").json()

    assert (item["title"], item["featured"]) == ("Captain's day", True)


def test_featuring_an_item_raises_completeness(session, student, upload_and_process, patch_item):
    media_id = upload_and_process(student)["id"]

    patch_item(media_id, featured=True)

    session.refresh(student.profile)
    assert student.profile.completeness == 37


@pytest.mark.parametrize(("title", "is_change"), [("Final", True), ("Clip 0", False)])
def test_only_a_real_change_advances_updated_at(
    session, student, add_item_rows, patch_item, clock, title, is_change
):
    [media_id] = add_item_rows(student.profile, 1)
    clock.shift(timedelta(hours=1))

    patch_item(media_id, title=title)

    session.refresh(student.profile)
    assert (student.profile.updated_at == get_now()) is is_change


def test_deleting_a_failed_item_is_invisible_to_followers(
    client, session, student, upload_and_process, clock
):
    media_id = upload_and_process(student, b"")["id"]
    clock.shift(timedelta(hours=1))

    client.delete(f"/media/{media_id}", headers=student.headers)

    session.refresh(student.profile)
    assert student.profile.updated_at < get_now()


def test_delete_removes_the_item_and_its_files(
    client, student, upload_and_process, get_library, list_file_names
):
    client.delete(f"/media/{upload_and_process(student)['id']}", headers=student.headers)

    assert get_library()["items"] == []
    assert list_file_names() == []


def test_recruiter_cannot_delete_a_visible_item(client, factory, student, add_item_rows):
    [media_id] = add_item_rows(student.profile, 1)

    response = client.delete(f"/media/{media_id}", headers=factory.create_recruiter().headers)

    assert response.status_code == 404


def test_order_is_saved(student, add_item_rows, put_order, get_library):
    first, second, third = add_item_rows(student.profile, 3)

    put_order([third, first, second])

    assert [item["id"] for item in get_library()["items"]] == [third, first, second]


def test_order_that_misses_an_item_is_refused(student, add_item_rows, put_order):
    first, _ = add_item_rows(student.profile, 2)

    assert put_order([first, first]).json()["code"] == "media_order_stale"


def test_image_becomes_the_profile_photo(student, upload_and_process, put_photo, get_library):
    media_id = upload_and_process(student)["id"]

    put_photo(media_id)

    assert get_library()["photoMediaId"] == media_id


def test_video_cannot_be_the_profile_photo(student, add_item_rows, put_photo):
    [media_id] = add_item_rows(student.profile, 1)

    assert put_photo(media_id).status_code == 422


def test_image_of_another_profile_cannot_be_the_photo(factory, upload_and_process, put_photo):
    assert put_photo(upload_and_process(factory.create_student())["id"]).status_code == 422


def test_deleting_the_photo_clears_it(client, student, upload_and_process, put_photo, get_library):
    media_id = upload_and_process(student)["id"]
    put_photo(media_id)

    client.delete(f"/media/{media_id}", headers=student.headers)

    assert get_library()["photoMediaId"] is None


def test_upload_refuses_contact_details_in_the_title(student, upload):
    response = upload(student, title="Text 512-555-0142")

    assert response.json()["fields"] == {"title": "contains_contact_details"}


def test_rename_refuses_contact_details(student, upload, patch_item):
    response = patch_item(upload(student).json()["id"], title="maya@example.com")

    assert response.json()["fields"] == {"title": "contains_contact_details"}


def test_title_may_hold_a_file_number(student, upload):
    assert upload(student, title="Clip 1000012345").status_code == 201
