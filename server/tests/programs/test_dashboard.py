import csv
import io
from datetime import timedelta

import pytest

from marquee.core.clock import get_now
from marquee.models.profiles import ProfileStatus, Visibility
from marquee.models.programs import RosterEntry
from marquee.models.tracker import Stage, Task, TaskStatus
from marquee.programs import dashboard
from tests.programs.conftest import CHILD_ROW, LEE_ROW


@pytest.fixture
def add_student(factory, leader):
    def create_member(name, *, team=None, inactive_day_count=0, **columns):
        student = factory.create_student(
            display_name=name, **{"visibility": Visibility.PROGRAM} | columns
        )
        factory.update_row(
            student.user, last_active_at=get_now() - timedelta(days=inactive_day_count)
        )
        factory.add_row(
            RosterEntry(
                organization_id=leader.organization.id,
                profile_id=student.profile.id,
                team_name=team,
            )
        )
        return student.profile

    return create_member


@pytest.fixture
def get_json(client, leader):
    return lambda url, **query: client.get(url, headers=leader.headers, params=query).json()


@pytest.fixture
def list_names(get_json):
    def read_all_pages(**query):
        page = get_json("/roster", **query)
        names = [item["displayName"] for item in page["items"]]
        if page["nextCursor"]:
            names += read_all_pages(**query | {"cursor": page["nextCursor"]})
        return names

    return read_all_pages


@pytest.fixture
def roster(add_student, factory):
    """Dev is private, with values that would match every filter that Ávila matches."""
    values = {"completeness": 25, "grad_year": 2030, "inactive_day_count": 20}
    add_student("Ávila", **values)
    bo = add_student("bo", completeness=100, grad_year=2029, team="U17", inactive_day_count=3)
    add_student("Cy", completeness=62, grad_year=2028)
    add_student("Dev", visibility=Visibility.PRIVATE, **values)
    add_task(factory, bo, template_code="first", status=TaskStatus.DONE)


def add_task(factory, profile, **columns):
    factory.add_row(Task(profile_id=profile.id, stage=Stage.PREPARE, title="Task", **columns))


def test_lists_only_the_leaders_own_roster(add_student, factory, list_names):
    add_student("Ours")
    factory.create_leader(factory.create_profile(visibility=Visibility.RECRUITERS))

    assert list_names() == ["Ours"]


def test_deleted_student_disappears(add_student, list_names):
    add_student("Gone", status=ProfileStatus.DELETED)

    assert list_names() == []


def test_task_counts_leave_out_custom_tasks(add_student, factory, get_json):
    profile = add_student("Maya")
    add_task(factory, profile, template_code="first", status=TaskStatus.DONE)
    add_task(factory, profile, template_code="second")
    add_task(factory, profile, status=TaskStatus.DONE)

    [row] = get_json("/roster")["items"]

    assert (row["doneTaskCount"], row["totalTaskCount"]) == (1, 2)


def test_profile_without_an_account_shows_its_parents_activity(factory, client):
    profile = factory.create_profile(age=11, visibility=Visibility.PROGRAM)
    factory.create_parent(profile, last_active_at=get_now() - timedelta(days=1))

    response = client.get("/roster", headers=factory.create_leader(profile).headers)

    assert response.json()["items"][0]["lastActiveAt"] == "2027-01-10T18:00:00Z"


def test_private_profile_shows_only_its_name(add_student, get_json):
    profile = add_student("Maya", visibility=Visibility.PRIVATE, completeness=62)

    detail = get_json(f"/roster/students/{profile.id}")

    shown_fields = {name for name, value in detail["student"].items() if value is not None}
    assert shown_fields == {"profileId", "displayName", "isPrivate"}
    assert (detail["profile"], detail["tasks"]) == (None, [])


@pytest.mark.usefixtures("roster")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"search": "AVI"}, ["Ávila"]),
        ({"search": "%"}, []),
        ({"team": "U17"}, ["bo"]),
        ({"gradYear": 2030}, ["Ávila"]),
        ({"readiness": "needsHelp"}, ["Ávila"]),
        ({"inactive": True}, ["Ávila"]),
    ],
)
def test_filters_never_match_a_private_value(list_names, query, expected):
    assert list_names(**query) == expected


@pytest.mark.usefixtures("roster")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["Ávila", "bo", "Cy", "Dev"]),
        ({"sort": "gradYear"}, ["Cy", "bo", "Ávila", "Dev"]),
        ({"sort": "completeness"}, ["Ávila", "Cy", "bo", "Dev"]),
        ({"sort": "completeness", "descending": True}, ["bo", "Cy", "Ávila", "Dev"]),
        ({"sort": "tasks"}, ["bo", "Ávila", "Cy", "Dev"]),
        ({"sort": "lastActive", "descending": True}, ["Cy", "bo", "Ávila", "Dev"]),
    ],
)
def test_sorts_across_pages_with_missing_values_last(list_names, monkeypatch, query, expected):
    monkeypatch.setattr(dashboard, "PAGE_SIZE", 1)

    assert list_names(**query) == expected


@pytest.mark.usefixtures("roster")
def test_summary_counts_a_private_profile_only_as_joined(get_json):
    assert get_json("/roster/summary") == {
        "organizationName": "Riverside United",
        "joinedCount": 4,
        "sentCount": 0,
        "bouncedCount": 0,
        "averageCompleteness": 62,
        "readyCount": 1,
        "onTheWayCount": 1,
        "needsHelpCount": 1,
        "inactiveDayCount": 14,
        "teams": ["U17"],
        "gradYears": [2028, 2029, 2030],
    }


def test_summary_counts_bounced_invitations_apart(import_rows, run_jobs, get_json):
    import_rows(LEE_ROW.replace("lee@", "bounce@"), CHILD_ROW)
    run_jobs()

    summary = get_json("/roster/summary")

    assert (summary["sentCount"], summary["bouncedCount"]) == (1, 1)


def test_detail_omits_task_notes_and_custom_tasks(add_student, factory, client, leader):
    profile = add_student("Maya")
    add_task(factory, profile, template_code="first", notes="family only")
    add_task(factory, profile)

    response = client.get(f"/roster/students/{profile.id}", headers=leader.headers)

    assert len(response.json()["tasks"]) == 1
    assert "family only" not in response.text


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_another_programs_student_is_not_found(add_student, factory, client, method):
    url = f"/roster/students/{add_student('Maya').id}"

    response = client.request(
        method, url, headers=factory.create_leader().headers, json={"team": "A"}
    )

    assert response.status_code == 404


def test_leader_moves_a_student_to_a_team(add_student, client, leader, list_names):
    profile = add_student("Maya")

    client.patch(
        f"/roster/students/{profile.id}", headers=leader.headers, json={"team": "Jazz Band"}
    )

    assert list_names(team="Jazz Band") == ["Maya"]


def test_removing_a_student_leaves_the_profile_intact(
    add_student, client, leader, list_names, session
):
    profile = add_student("Maya")

    client.delete(f"/roster/students/{profile.id}", headers=leader.headers)

    session.refresh(profile)
    assert (list_names(), profile.status) == ([], ProfileStatus.ACTIVE)


def read_export(client, leader, **query):
    content = client.get("/roster/export", headers=leader.headers, params=query).content
    return list(csv.reader(io.StringIO(content.decode("utf-8-sig"))))[1:]


@pytest.mark.usefixtures("roster")
def test_export_holds_the_filtered_rows(client, leader):
    assert read_export(client, leader, team="U17") == [
        ["bo", "U17", "2029", "Soccer", "100", "1", "1", "2027-01-08"]
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_export_keeps_a_formula_as_text(add_student, client, leader, name):
    add_student(name)

    assert read_export(client, leader)[0][0] == f"'{name}"
