from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from marquee.access.age import get_latest_birth_date
from marquee.models.families import ParentLink
from marquee.models.messaging import RequestStatus
from marquee.models.moderation import AdminAction
from marquee.models.outreach import Application
from marquee.models.profiles import Visibility
from marquee.moderation.jobs import purge_expired_evidence


@pytest.fixture
def admin(factory):
    return factory.create_admin()


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS, bio="An unkind bio")


@pytest.fixture
def recruiter(factory):
    return factory.create_recruiter()


@pytest.fixture
def message(client, factory, student, recruiter):
    request = factory.create_request(recruiter, student.profile, RequestStatus.ACCEPTED)
    path = f"/requests/{request.id}/messages"
    return client.post(path, json={"body": "Keep this secret"}, headers=recruiter.headers).json()


def file_report(client, reporter, target_type, target_id):
    """Returns the response and the report's admin path."""
    report_id = str(uuid4())
    report = {
        "id": report_id,
        "targetType": target_type,
        "targetId": str(target_id),
        "reason": "Bad",
    }
    return client.post(
        "/reports", json=report, headers=reporter.headers
    ), f"/admin/reports/{report_id}"


@pytest.fixture
def message_report_path(client, student, message):
    return file_report(client, student, "message", message["id"])[1]


@pytest.fixture
def profile_report_path(client, student, recruiter):
    return file_report(client, recruiter, "profile", student.profile.id)[1]


def resolve_report(client, admin, report_path, resolution):
    path = f"{report_path}/resolve"
    return client.post(path, json={"resolution": resolution}, headers=admin.headers)


def test_stranger_cannot_report_a_message(client, factory, message):
    response, _ = file_report(client, factory.create_student(), "message", message["id"])

    assert response.status_code == 404


def test_private_profile_cannot_be_reported_by_a_recruiter(client, factory, recruiter):
    response, _ = file_report(client, recruiter, "profile", factory.create_profile().id)

    assert response.status_code == 404


def test_evidence_outlives_its_authors_deletion(client, admin, recruiter, message_report_path):
    client.delete("/me", headers=recruiter.headers)

    report = client.get(message_report_path, headers=admin.headers).json()

    assert report["evidence"] == "Keep this secret"


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 204), (90, 404)])
def test_deleted_recruiters_message_is_reportable_for_90_days(
    client, student, recruiter, message, clock, day_count, expected_status
):
    client.delete("/me", headers=recruiter.headers)
    clock.shift(timedelta(days=day_count))

    response, _ = file_report(client, student, "message", message["id"])

    assert response.status_code == expected_status


def test_report_is_purged_after_a_year(client, admin, message_report_path, clock):
    clock.shift(timedelta(days=365))

    purge_expired_evidence()

    assert client.get(message_report_path, headers=admin.headers).status_code == 404


def test_report_past_the_daily_limit_is_429(client, student, recruiter):
    responses = [file_report(client, student, "recruiter", recruiter.user.id)[0] for _ in range(51)]

    assert [response.status_code for response in responses] == [204] * 50 + [429]


def test_removed_message_loses_its_text(client, admin, student, message, message_report_path):
    resolve_report(client, admin, message_report_path, "content_removed")

    messages = client.get(f"/requests/{message['requestId']}/messages", headers=student.headers)

    assert messages.json()["items"][0]["body"] is None


def test_removed_profile_content_clears_the_bio(
    client, admin, student, session, profile_report_path
):
    resolve_report(client, admin, profile_report_path, "content_removed")

    session.refresh(student.profile)
    assert student.profile.bio == ""


def test_suspension_takes_effect_on_the_next_request(client, admin, recruiter, message_report_path):
    resolve_report(client, admin, message_report_path, "suspended")

    assert client.get("/discover", headers=recruiter.headers).status_code == 401


def test_suspended_profile_leaves_search(client, admin, recruiter, profile_report_path):
    resolve_report(client, admin, profile_report_path, "suspended")

    assert client.get("/discover", headers=recruiter.headers).json()["items"] == []


def test_reinstated_profile_returns_to_search(client, admin, recruiter, profile_report_path):
    resolve_report(client, admin, profile_report_path, "suspended")
    [suspension] = client.get("/admin/suspensions", headers=admin.headers).json()["items"]

    client.post(f"/admin/suspensions/{suspension['id']}/reinstate", headers=admin.headers)

    assert len(client.get("/discover", headers=recruiter.headers).json()["items"]) == 1


def test_report_is_resolved_once(client, admin, message_report_path):
    resolve_report(client, admin, message_report_path, "dismissed")

    assert resolve_report(client, admin, message_report_path, "suspended").status_code == 409


def test_admin_sees_media_only_while_the_report_is_open(
    client, factory, admin, student, profile_report_path
):
    factory.create_ready_image(student.profile)
    [item] = client.get(profile_report_path, headers=admin.headers).json()["profile"]["media"]
    status_while_open = client.get(item["streamUrl"]).status_code

    resolve_report(client, admin, profile_report_path, "dismissed")

    assert (status_while_open, client.get(item["streamUrl"]).status_code) == (200, 404)


def test_birth_date_corrected_to_under_13_hides_the_profile(
    client, admin, student, session, profile_report_path
):
    correction = {"birthDate": get_latest_birth_date(12).isoformat()}

    client.put(f"{profile_report_path}/birth-date", json=correction, headers=admin.headers)

    session.refresh(student.profile)
    assert student.profile.visibility == Visibility.PRIVATE


def test_removed_parent_link_ends_access(client, factory, session, admin, student):
    parent = factory.create_parent(student.profile)
    _, report_path = file_report(
        client, student, "parent_link", session.scalar(select(ParentLink.id))
    )

    resolve_report(client, admin, report_path, "content_removed")

    assert client.get(f"/profiles/{student.profile.id}", headers=parent.headers).status_code == 404


def test_opening_a_report_is_logged(client, session, admin, message_report_path):
    client.get(message_report_path, headers=admin.headers)

    assert session.execute(select(AdminAction.admin_id, AdminAction.action)).all() == [
        (admin.user.id, "view_report")
    ]


def test_correction_to_under_13_leaves_a_parent_who_can_decide(
    client, factory, admin, student, profile_report_path
):
    parent = factory.create_parent(student.profile, can_edit=False)
    correction = {"birthDate": get_latest_birth_date(12).isoformat()}

    client.put(f"{profile_report_path}/birth-date", json=correction, headers=admin.headers)

    assert client.get("/me", headers=parent.headers).json()["students"][0]["canDecide"]


def test_message_to_a_minor_stays_reportable_after_their_18th_birthday(
    client, student, recruiter, message, clock
):
    clock.shift(timedelta(days=2 * 365))
    client.delete("/me", headers=recruiter.headers)

    response, _ = file_report(client, student, "message", message["id"])

    assert response.status_code == 204


def test_removing_a_wrong_parent_revokes_the_share_links_that_they_saw(
    client, factory, session, admin, student
):
    factory.create_parent(student.profile)
    wrong_link_id = session.scalar(select(ParentLink.id))
    factory.create_parent(student.profile)
    application = factory.add_row(Application(profile_id=student.profile.id, school_name="Rice"))
    link_path = f"/profiles/{student.profile.id}/applications/{application.id}/share-link"
    [shared] = client.put(link_path, headers=student.headers).json()["applications"]
    _, report_path = file_report(client, student, "parent_link", wrong_link_id)

    resolve_report(client, admin, report_path, "content_removed")

    assert client.get(shared["shareLink"]["url"]).status_code == 404
