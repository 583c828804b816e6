from datetime import timedelta

import pytest
from sqlalchemy import delete

from marquee.access.age import get_latest_birth_date
from marquee.core.clock import get_now
from marquee.models.families import ParentLink
from marquee.models.profiles import ScheduleEvent, Visibility
from marquee.models.users import UserStatus


def create_link(client, actor, application_path):
    return client.put(f"{application_path}/share-link", headers=actor.headers)


def set_visibility(client, student, visibility):
    path = f"/profiles/{student.profile.id}/visibility"
    client.put(path, json={"visibility": visibility}, headers=student.headers).raise_for_status()


def test_page_opens_without_an_account(client, share_url):
    assert "<h1>Maya Torres</h1>" in client.get(share_url).text


def test_page_is_not_indexed(client, share_url):
    assert "noindex" in client.get(share_url).headers["X-Robots-Tag"]


def test_page_has_no_contact_details_or_event_locations(
    client, factory, student, parent, share_url
):
    event = ScheduleEvent(
        profile_id=student.profile.id,
        title="Desert showcase",
        starts_at=get_now() + timedelta(days=3),
        location="Field 9",
    )
    factory.add_row(event)

    page = client.get(share_url).text

    private_values = ["Field 9", student.user.email, parent.user.email, parent.user.display_name]
    assert "Desert showcase" in page
    assert [value for value in private_values if value in page] == []


def test_markup_in_a_bio_stays_text(client, factory, student, share_url):
    factory.update_row(student.profile, bio="<script>alert(1)</script>")

    assert "&lt;script&gt;alert(1)" in client.get(share_url).text


def test_parent_is_told_about_a_new_link(parent, share_url, read_emails):
    assert "Lakeview College" in read_emails(parent.user.email)[0].text


def test_view_only_parent_can_revoke(client, factory, student, application_path, share_url):
    viewer = factory.create_parent(student.profile, can_edit=False)

    client.delete(f"{application_path}/share-link", headers=viewer.headers)

    assert client.get(share_url).status_code == 404


def test_link_expires_after_90_days(client, share_url, clock):
    clock.shift(timedelta(days=90))

    assert client.get(share_url).status_code == 404


@pytest.mark.parametrize("visibility", ["private", "program"])
def test_other_visibility_revokes_the_link_for_good(client, student, share_url, visibility):
    set_visibility(client, student, visibility)
    set_visibility(client, student, "recruiters")

    assert client.get(share_url).status_code == 404


def test_deletion_revokes_the_link(client, student, share_url):
    client.delete("/me", headers=student.headers)

    assert client.get(share_url).status_code == 404


def test_minors_link_does_not_return_with_a_later_parent(
    client, factory, session, student, share_url, clock
):
    session.execute(delete(ParentLink))
    clock.shift(timedelta(days=1))
    factory.create_parent(student.profile)

    assert client.get(share_url).status_code == 404


def test_link_that_ended_with_the_last_parent_does_not_return_at_18(
    client, factory, student, parent, share_url
):
    client.delete("/me", headers=parent.headers)

    factory.update_row(student.profile, birth_date=get_latest_birth_date(18))

    assert client.get(share_url).status_code == 404


def test_link_survives_the_departure_of_one_informed_parent(
    client, factory, student, parent, share_url
):
    factory.create_parent(student.profile)

    client.delete("/me", headers=parent.headers)

    assert client.get(share_url).status_code == 200


def test_minors_link_stops_while_the_parent_is_suspended(client, factory, parent, share_url):
    factory.update_row(parent.user, status=UserStatus.SUSPENDED)

    assert client.get(share_url).status_code == 404


def test_minor_with_a_suspended_parent_cannot_share(
    client, factory, student, parent, application_path
):
    factory.update_row(parent.user, status=UserStatus.SUSPENDED)

    assert create_link(client, student, application_path).status_code == 403


def test_minor_without_a_parent_cannot_share(client, student, application_path):
    assert create_link(client, student, application_path).json()["code"] == "share_link_unavailable"


def test_adult_shares_without_a_parent(client, factory, student, application_path):
    factory.update_row(student.profile, birth_date=get_latest_birth_date(18))

    assert create_link(client, student, application_path).status_code == 200


def test_under_13_profile_is_never_shared(client, factory, student, parent, application_path):
    factory.update_row(student.profile, birth_date=get_latest_birth_date(12))

    assert create_link(client, parent, application_path).status_code == 403


def test_private_profile_cannot_be_shared(client, factory, student, parent, application_path):
    factory.update_row(student.profile, visibility=Visibility.PRIVATE)

    assert create_link(client, student, application_path).status_code == 403


def test_link_streams_the_profiles_media(client, factory, student, share_url):
    item = factory.create_ready_image(student.profile)

    assert client.get(f"{share_url}/media/{item.id}").status_code == 200


def test_link_does_not_stream_another_profiles_media(client, factory, share_url):
    item = factory.create_ready_image(factory.create_profile(visibility=Visibility.RECRUITERS))

    assert client.get(f"{share_url}/media/{item.id}").status_code == 404
