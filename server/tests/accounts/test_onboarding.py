from datetime import timedelta

import pytest

from marquee.access.age import get_latest_birth_date

STAFF_DETAILS = {
    "role": "recruiter",
    "displayName": "Dana Okafor",
    "title": "Head coach",
    "organizationName": "Riverside United",
    "organizationType": "club",
    "staffUrl": "https://example.com/staff",
}


@pytest.fixture
def new_user(factory):
    return factory.create_user()


def onboard_student(client, user, birth_date):
    details = {
        "displayName": "Maya Torres",
        "track": "athlete",
        "discipline": "soccer",
        "gradYear": 2032,
        "birthDate": birth_date.isoformat(),
    }
    return client.post("/me/onboarding/student", json=details, headers=user.headers)


def test_student_starts_private(client, new_user):
    me = onboard_student(client, new_user, get_latest_birth_date(15)).json()

    assert me["students"][0]["visibility"] == "private"


@pytest.mark.parametrize(("days_short", "expected_step"), [(0, None), (1, "parent_invite")])
def test_parent_invite_step_ends_on_the_13th_birthday(client, new_user, days_short, expected_step):
    birth_date = get_latest_birth_date(13) + timedelta(days=days_short)

    assert onboard_student(client, new_user, birth_date).json()["setupStep"] == expected_step


def test_role_is_chosen_once(client, new_user):
    onboard_student(client, new_user, get_latest_birth_date(12))

    assert onboard_student(client, new_user, get_latest_birth_date(16)).status_code == 409


def test_parent_is_asked_to_add_a_student(client, new_user):
    response = client.post(
        "/me/onboarding/parent", json={"displayName": "Ana"}, headers=new_user.headers
    )

    assert response.json()["setupStep"] == "add_student"


def test_recruiter_starts_pending(client, new_user):
    me = client.post("/me/onboarding/staff", json=STAFF_DETAILS, headers=new_user.headers).json()

    assert (me["status"], me["membership"]["status"]) == ("pending", "pending")


def test_nobody_onboards_as_admin(client, new_user):
    details = STAFF_DETAILS | {"role": "admin"}

    response = client.post("/me/onboarding/staff", json=details, headers=new_user.headers)

    assert response.status_code == 422


def test_typing_a_programs_name_does_not_open_its_roster(client, factory, new_user):
    factory.create_leader(factory.create_profile(visibility="program"))
    admin = factory.create_admin()
    details = STAFF_DETAILS | {"role": "leader"}
    client.post("/me/onboarding/staff", json=details, headers=new_user.headers)
    [review] = client.get("/admin/memberships", headers=admin.headers).json()["items"]

    client.post(f"/admin/memberships/{review['id']}/verify", headers=admin.headers)

    assert client.get("/roster", headers=new_user.headers).json()["items"] == []
