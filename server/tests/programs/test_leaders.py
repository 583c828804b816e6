from datetime import timedelta

import pytest

EMAIL = "assistant@example.com"


@pytest.fixture
def invitation_id(client, leader):
    client.post("/roster/leader-invitations", headers=leader.headers, json={"email": EMAIL})
    return client.get("/roster/leaders", headers=leader.headers).json()["invitations"][0]["id"]


@pytest.fixture
def invitee(factory):
    return factory.create_leader(verified=False, email=EMAIL, display_name="Tess Moreau")


def accept(client, actor, invitation_id):
    return client.post(f"/leader-invitations/{invitation_id}/accept", headers=actor.headers)


@pytest.mark.usefixtures("invitation_id")
def test_invitation_is_mailed(read_emails):
    assert "Riverside United" in read_emails(EMAIL)[0].subject


def test_invitee_sees_the_invitation(client, invitee, invitation_id):
    assert client.get("/leader-invitations", headers=invitee.headers).json() == [
        {"id": invitation_id, "organizationName": "Riverside United"}
    ]


def test_accepting_joins_the_program_unverified(client, leader, invitee, invitation_id):
    accept(client, invitee, invitation_id)

    leaders = client.get("/roster/leaders", headers=leader.headers).json()["leaders"]

    assert [(item["displayName"], item["isVerified"]) for item in leaders] == [
        ("Sam Whitfield", True),
        ("Tess Moreau", False),
    ]


def test_earlier_verification_does_not_carry_over(client, factory, invitation_id):
    verified_leader = factory.create_leader(email=EMAIL)

    accept(client, verified_leader, invitation_id)

    assert client.get("/roster", headers=verified_leader.headers).status_code == 403


def test_leader_with_students_cannot_abandon_them(client, factory, invitation_id):
    busy_leader = factory.create_leader(factory.create_profile(), email=EMAIL)

    assert accept(client, busy_leader, invitation_id).json()["code"] == "already_leads_program"


def test_invitation_is_bound_to_the_email(client, factory, invitation_id):
    assert accept(client, factory.create_leader(verified=False), invitation_id).status_code == 404


def test_invitation_expires_after_14_days(client, invitee, invitation_id, clock):
    clock.shift(timedelta(days=14))

    assert accept(client, invitee, invitation_id).status_code == 404


def test_withdrawn_invitation_cannot_be_accepted(client, leader, invitee, invitation_id):
    client.delete(f"/roster/leader-invitations/{invitation_id}", headers=leader.headers)

    assert accept(client, invitee, invitation_id).status_code == 404
