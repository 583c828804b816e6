from datetime import date
from uuid import uuid4

import pytest
from sqlalchemy import select, true

from marquee.catalog.limits import LIMITS
from marquee.models.outreach import Application
from marquee.models.profiles import StudentProfile, Visibility
from marquee.models.tracker import Stage
from marquee.tracker.deadlines import create_deadline
from marquee.tracker.queries import build_task_counts, list_task_summaries


@pytest.fixture
def post_task(client):
    def send_task(actor, **body):
        return client.post("/tasks", json={"title": "Buy cleats"} | body, headers=actor.headers)

    return send_task


@pytest.fixture
def deadline(factory, session, student):
    application = factory.add_row(Application(profile_id=student.profile.id, school_name="Alder"))
    return create_deadline(
        session, application, task_id=uuid4(), title="Apply to Alder", due_date=date(2027, 2, 1)
    )


def test_template_task_has_guidance_section_and_official_link(student, list_tasks):
    task = list_tasks(student)["create_ncaa_profile"]

    assert "free profile account" in task["guidance"]
    assert task["section"] == "academics"
    assert task["linkUrl"] == "https://web3.ncaa.org/ecwr3/"


def test_tasks_are_ordered_by_due_date_then_stage(factory, create_task, list_tasks):
    student = factory.create_student()
    create_task(student.profile, title="undated", due_date=None)
    create_task(student.profile, title="later", due_date=date(2027, 6, 1))
    create_task(student.profile, title="apply", stage=Stage.APPLY)
    create_task(student.profile, title="reach out", stage=Stage.REACH_OUT)

    assert list(list_tasks(student)) == ["reach out", "apply", "later", "undated"]


def test_template_order_breaks_a_tie(factory, create_task, list_tasks):
    student = factory.create_student()
    for code in ["add_gpa", "link_parent", "write_bio"]:
        create_task(student.profile, template_code=code)

    assert list(list_tasks(student)) == ["link_parent", "write_bio", "add_gpa"]


def test_custom_task_is_added_to_the_list(student, post_task, list_tasks):
    response = post_task(student, stage="register", dueDate="2027-02-01", notes="Size 8")

    assert response.status_code == 201
    assert list_tasks(student)["Buy cleats"] == response.json()


def test_retried_creation_returns_the_same_task(student, post_task):
    task_id = str(uuid4())

    assert post_task(student, id=task_id).json() == post_task(student, id=task_id).json()


def test_id_of_another_students_task_is_a_conflict(factory, student, post_task, create_task):
    other_task = create_task(factory.create_profile())

    assert post_task(student, id=str(other_task.id)).status_code == 409


def test_custom_task_past_the_limit_is_refused(student, post_task, monkeypatch):
    monkeypatch.setattr(LIMITS, "custom_task_count", 1)
    post_task(student)

    assert post_task(student).json()["code"] == "task_limit_reached"


@pytest.mark.parametrize(
    "body", [{"title": "  "}, {"title": "x" * 121}, {"dueDate": "0001-01-01"}, {"notes": "\x00"}]
)
def test_invalid_custom_task_names_its_field(student, post_task, body):
    assert post_task(student, **body).json()["fields"].keys() == body.keys()


def test_update_keeps_omitted_fields(student, create_task, patch_task):
    task = create_task(student.profile, notes="Size 8")

    body = patch_task(student, task.id, title="Buy boots").json()

    assert (body["title"], body["notes"], body["dueDate"]) == ("Buy boots", "Size 8", "2027-01-11")


def test_null_clears_the_due_date(student, create_task, patch_task):
    task = create_task(student.profile)

    assert patch_task(student, task.id, dueDate=None).json()["dueDate"] is None


def test_deadline_keeps_its_due_date(student, deadline, patch_task):
    assert patch_task(student, deadline.id, dueDate=None).json()["code"] == "deadline_date_required"


def test_template_task_cannot_be_renamed(student, list_tasks, patch_task):
    response = patch_task(student, list_tasks(student)["write_bio"]["id"], title="Private words")

    assert response.json()["code"] == "template_task_fixed"


def test_custom_task_can_be_deleted(client, student, create_task, list_tasks):
    task = create_task(student.profile)

    client.delete(f"/tasks/{task.id}", headers=student.headers)

    assert task.title not in list_tasks(student)


def test_template_task_cannot_be_deleted(client, student, list_tasks):
    task_id = list_tasks(student)["write_bio"]["id"]

    assert client.delete(f"/tasks/{task_id}", headers=student.headers).status_code == 422


def test_parent_lists_the_tasks_of_a_linked_student(client, factory, student, list_tasks):
    parent = factory.create_parent(student.profile, can_edit=False)

    response = client.get(f"/tasks?profileId={student.profile.id}", headers=parent.headers)

    assert response.json()["items"] == list(list_tasks(student).values())


def test_view_only_parent_cannot_check_a_task(factory, student, create_task, patch_task):
    parent = factory.create_parent(student.profile, can_edit=False)

    assert patch_task(parent, create_task(student.profile).id, status="done").status_code == 403


def test_leader_cannot_list_the_familys_tasks(client, factory):
    profile = factory.create_profile(visibility=Visibility.PROGRAM)
    leader = factory.create_leader(profile)

    assert client.get(f"/tasks?profileId={profile.id}", headers=leader.headers).status_code == 404


def test_another_students_task_looks_like_a_missing_one(factory, student, create_task, patch_task):
    task = create_task(factory.create_profile())

    response = patch_task(student, task.id, status="done")

    assert response.status_code == 404
    assert response.json()["message"] == f"Task {task.id} was not found"


def test_leader_summaries_omit_custom_tasks_and_deadlines(session, student, deadline, create_task):
    private_ids = {deadline.id, create_task(student.profile).id}

    summaries = list_task_summaries(session, student.profile.id)

    assert summaries
    assert private_ids.isdisjoint(summary.id for summary in summaries)


def test_leader_counts_include_only_active_template_tasks(factory, session, create_task):
    profile = factory.create_profile()
    create_task(profile, template_code="write_bio", status="done")
    create_task(profile, template_code="add_gpa")
    create_task(profile, template_code="link_parent", archived=True)
    create_task(profile, status="done")
    counts = build_task_counts(StudentProfile.id)

    statement = select(counts).select_from(StudentProfile).join(counts, true())

    assert session.execute(statement).one() == (1, 2)
