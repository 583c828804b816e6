from datetime import timedelta

import pytest

from marquee.programs.jobs import purge_program_invitations
from tests.programs.conftest import CHILD_ROW, LEE_ROW

LEE_DETAILS = {
    "name": "Lee Carter",
    "email": "lee@example.com",
    "gradYear": 2029,
    "birthDate": "2011-02-01",
    "discipline": "tennis",
}


@pytest.fixture
def lee_url(import_rows, list_invitations):
    import_rows(LEE_ROW)
    return f"/roster/invitations/{list_invitations()[0]['id']}"


@pytest.mark.parametrize(
    ("mailbox", "expected"), [("lee", "sent"), ("bounce", "bounced"), ("defer", "sent")]
)
def test_only_a_permanent_refusal_bounces(
    import_rows, list_invitations, run_jobs, mailbox, expected
):
    import_rows(LEE_ROW.replace("lee@", f"{mailbox}@"))

    run_jobs()

    assert list_invitations()[0]["inviteStatus"] == expected


def test_filters_by_status(import_rows, list_invitations, run_jobs):
    import_rows(LEE_ROW.replace("lee@", "bounce@"), CHILD_ROW)
    run_jobs()

    assert [item["name"] for item in list_invitations(status="bounced")] == ["Lee Carter"]


@pytest.mark.parametrize("search", ["pena", "ROSA@"])
def test_searches_names_and_emails(import_rows, list_invitations, search):
    import_rows(LEE_ROW, CHILD_ROW)

    assert [item["name"] for item in list_invitations(search=search)] == ["Ana Peña"]


def test_resend_mails_the_corrected_address(client, leader, lee_url, read_emails):
    client.put(lee_url, headers=leader.headers, json=LEE_DETAILS | {"email": "new@example.com"})

    assert len(read_emails("new@example.com")) == 1


def test_resend_invalidates_the_earlier_code(client, factory, leader, lee_url, read_code):
    code = read_code("lee@example.com")
    client.put(lee_url, headers=leader.headers, json=LEE_DETAILS)

    response = client.post(
        "/program-invitations/lookup", headers=factory.create_student().headers, json={"code": code}
    )

    assert response.status_code == 404


def test_resend_never_mails_a_child(client, leader, lee_url):
    response = client.put(
        lee_url, headers=leader.headers, json=LEE_DETAILS | {"birthDate": "2016-01-01"}
    )

    assert response.json()["fields"] == {"parentEmail": "required_under_13"}


def test_resend_refuses_the_email_of_another_invitation(client, leader, lee_url, import_rows):
    import_rows(CHILD_ROW)

    response = client.put(
        lee_url, headers=leader.headers, json=LEE_DETAILS | {"email": "ana@example.com"}
    )

    assert response.json()["code"] == "roster_already_invited"


def test_uncorrected_file_does_not_invite_the_old_address_again(
    client, leader, lee_url, import_rows
):
    client.put(lee_url, headers=leader.headers, json=LEE_DETAILS | {"email": "new@example.com"})

    assert import_rows(LEE_ROW).json()["invitedCount"] == 0


def test_withdraw_cancels_an_undelivered_email(client, leader, lee_url, read_emails):
    client.delete(lee_url, headers=leader.headers)

    assert read_emails() == []


def test_withdraw_removes_the_invitation(client, leader, lee_url, list_invitations):
    client.delete(lee_url, headers=leader.headers)

    assert list_invitations() == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_programs_leader_cannot_change_an_invitation(client, factory, lee_url, method):
    response = client.request(
        method, lee_url, headers=factory.create_leader().headers, json=LEE_DETAILS
    )

    assert response.status_code == 404


@pytest.mark.parametrize(("day_count", "expected_count"), [(89, 1), (90, 0)])
def test_purges_an_unaccepted_invitation_after_90_days(
    import_rows, list_invitations, clock, day_count, expected_count
):
    import_rows(LEE_ROW)
    clock.shift(timedelta(days=day_count))

    purge_program_invitations()

    assert len(list_invitations()) == expected_count
