from uuid import uuid4

import pytest

from marquee.models.outreach import Application

APPLICATION = {
    "schoolName": "Lakeview College",
    "status": "interested",
    "contactName": "Coach Okafor",
    "contactEmail": None,
    "notes": "",
}
RECOMMENDATION = {
    "recommenderName": "Ms. Alvarez",
    "recommenderRole": "English teacher",
    "dueDate": "2027-10-15",
    "status": "requested",
}


@pytest.fixture
def deadline(client, student, application_path):
    deadline = {"id": str(uuid4()), "title": "Lakeview: apply", "dueDate": "2027-02-01"}
    client.post(f"{application_path}/deadlines", json=deadline, headers=student.headers)
    return deadline


def list_task_titles(client, student):
    return [task["title"] for task in client.get("/tasks", headers=student.headers).json()["items"]]


def save_recommendation(client, student, application_ids):
    return client.put(
        f"/profiles/{student.profile.id}/recommendations/{uuid4()}",
        json=RECOMMENDATION | {"applicationIds": [str(item) for item in application_ids]},
        headers=student.headers,
    )


def test_repeated_save_stores_one_application(client, student):
    path = f"/profiles/{student.profile.id}/applications/{uuid4()}"
    client.put(path, json=APPLICATION, headers=student.headers)

    outreach = client.put(path, json=APPLICATION | {"status": "offer"}, headers=student.headers)

    assert [item["status"] for item in outreach.json()["applications"]] == ["offer"]


def test_another_students_application_id_is_404(client, factory, application):
    stranger = factory.create_student()
    path = f"/profiles/{stranger.profile.id}/applications/{application.id}"

    assert client.put(path, json=APPLICATION, headers=stranger.headers).status_code == 404


def test_application_past_the_limit_is_refused(client, factory, student):
    for _ in range(100):
        factory.add_row(Application(profile_id=student.profile.id, school_name="School"))
    path = f"/profiles/{student.profile.id}/applications/{uuid4()}"

    response = client.put(path, json=APPLICATION, headers=student.headers)

    assert response.json()["code"] == "application_limit_reached"


def test_deadline_is_a_task(client, student, deadline):
    assert list_task_titles(client, student) == [deadline["title"]]


def test_retried_deadline_is_stored_once(client, student, application_path, deadline):
    client.post(f"{application_path}/deadlines", json=deadline, headers=student.headers)

    assert len(list_task_titles(client, student)) == 1


def test_leader_does_not_see_or_count_a_deadline(client, factory, student, deadline):
    leader = factory.create_leader(student.profile)

    response = client.get(f"/roster/students/{student.profile.id}", headers=leader.headers)

    assert response.json()["tasks"] == []
    assert client.get("/roster", headers=leader.headers).json()["items"][0]["totalTaskCount"] == 0


def test_closing_an_application_hides_its_open_deadline(
    client, student, application_path, deadline
):
    client.put(application_path, json=APPLICATION | {"status": "closed"}, headers=student.headers)

    assert list_task_titles(client, student) == []


def test_reopening_an_application_restores_its_deadline(
    client, student, application_path, deadline
):
    client.put(application_path, json=APPLICATION | {"status": "closed"}, headers=student.headers)

    client.put(application_path, json=APPLICATION, headers=student.headers)

    assert list_task_titles(client, student) == [deadline["title"]]


def test_deleting_an_application_deletes_its_deadline(client, student, application_path, deadline):
    client.delete(application_path, headers=student.headers)

    assert list_task_titles(client, student) == []


def test_recommendation_names_its_applications(client, student, application):
    outreach = save_recommendation(client, student, [application.id]).json()

    assert outreach["recommendations"][0]["applicationIds"] == [str(application.id)]


def test_recommendation_refuses_another_students_application(client, factory, application):
    assert (
        save_recommendation(client, factory.create_student(), [application.id]).status_code == 422
    )
