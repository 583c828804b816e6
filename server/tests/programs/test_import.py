import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import func, select

from marquee.core.body_limit import MEGABYTE
from marquee.models.profiles import StudentProfile
from marquee.programs import invitations
from tests.programs.conftest import CHILD_ROW, LEE_ROW

BAD_EMAIL_ROW = "Sam Ortiz,sam.ortiz@,2028,soccer,2010-01-15,,"


def build_rows(row_count, prefix="student"):
    """Alternates rows with and without optional values."""
    return [
        f"Student {index},{prefix}{index}@example.com,2029,golf,2011-02-01,,{'A' * (index % 2)}"
        for index in range(row_count)
    ]


def list_error_codes(response):
    return [[error["code"] for error in row["errors"]] for row in response.json()["rows"]]


def test_flags_a_bad_email_and_invites_the_other_rows(import_rows, read_emails):
    response = import_rows(BAD_EMAIL_ROW, LEE_ROW)

    assert response.json()["rows"][0]["errors"] == [
        {"field": "email", "code": "invalid", "value": "sam.ortiz@"}
    ]
    assert [email.to for email in read_emails()] == ["lee@example.com"]


def test_mails_the_parent_and_never_the_child_under_13(import_rows, read_emails):
    import_rows(CHILD_ROW)

    assert [email.to for email in read_emails()] == ["rosa@example.com"]


def test_creates_no_profile(import_rows, session):
    import_rows(LEE_ROW)

    assert session.scalar(select(func.count()).select_from(StudentProfile)) == 0


def test_dry_run_returns_the_rows_and_sends_nothing(import_rows, read_emails):
    response = import_rows(LEE_ROW, dryRun="true")

    assert response.json()["rows"] == [
        {
            "index": 0,
            "rowNumber": 2,
            "name": "Lee Carter",
            "email": "lee@example.com",
            "parentEmail": None,
            "gradYear": 2029,
            "birthDate": "2011-02-01",
            "track": "athlete",
            "discipline": "tennis",
            "team": "Varsity",
            "recipient": "student",
            "duplicateRowNumber": None,
            "errors": [],
        }
    ]
    assert read_emails() == []


def test_second_import_of_a_file_sends_nothing(import_rows, read_emails):
    import_rows(LEE_ROW, CHILD_ROW)

    response = import_rows(LEE_ROW, CHILD_ROW)

    assert list_error_codes(response) == [["already_invited"], ["already_invited"]]
    assert len(read_emails()) == 2


def test_simultaneous_imports_invite_each_student_once(import_rows):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(lambda _: import_rows(*build_rows(50)), range(2)))

    assert sorted(response.json()["invitedCount"] for response in responses) == [0, 50]


def test_another_program_can_invite_the_same_student(import_rows, factory):
    import_rows(LEE_ROW)

    assert import_rows(LEE_ROW, actor=factory.create_leader()).json()["invitedCount"] == 1


def test_response_is_the_same_when_the_email_has_an_account(import_rows, factory):
    expected = import_rows(LEE_ROW).json()
    factory.create_user(email="lee@example.com")

    assert import_rows(LEE_ROW, actor=factory.create_leader()).json() == expected


def test_edited_row_replaces_the_row_in_the_file(import_rows, read_emails):
    edited_row = {
        "index": 0,
        "name": "Sam Ortiz",
        "email": "sam@example.com",
        "gradYear": 2028,
        "birthDate": "2010-01-15",
        "discipline": "soccer",
    }

    import_rows(BAD_EMAIL_ROW, editedRows=json.dumps([edited_row]))

    assert [email.to for email in read_emails()] == ["sam@example.com"]


def test_malformed_edited_rows_are_refused(import_rows):
    response = import_rows(LEE_ROW, editedRows="[{")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["editedRows"])


def test_date_order_option_overrides_the_default(import_rows):
    response = import_rows("Kim Vo,kim@example.com,2028,film,02/04/2010,,", dateOrder="dayFirst")

    assert response.json()["rows"][0]["birthDate"] == "2010-04-02"


def test_default_discipline_fills_an_empty_cell(import_rows):
    response = import_rows("Kim Vo,kim@example.com,2028,,2010-06-06,,", defaultDiscipline="dance")

    assert response.json()["rows"][0]["track"] == "creative"


def test_statement_count_does_not_grow_with_the_rows(import_rows, executed_statements):
    import_rows(*build_rows(2, "small"))
    expected_count = len(executed_statements)
    executed_statements.clear()

    response = import_rows(*build_rows(2000))

    assert (response.json()["invitedCount"], len(executed_statements)) == (2000, expected_count)


def test_refuses_2001_rows(import_rows):
    response = import_rows(*build_rows(2001))

    assert (response.status_code, response.json()["code"]) == (422, "roster_too_many_rows")


@pytest.mark.parametrize("size_bytes", [10 * MEGABYTE + 1, 12 * MEGABYTE])
def test_refuses_a_file_over_10_mb(import_rows, size_bytes):
    response = import_rows("x" * size_bytes)

    assert (response.status_code, response.json()["code"]) == (413, "roster_file_too_large")


def test_refuses_a_request_without_a_file(client, leader):
    response = client.post("/roster/import", headers=leader.headers, data={"dryRun": "true"})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["file"])


def test_import_over_the_daily_limit_invites_nobody(import_rows, list_invitations, monkeypatch):
    monkeypatch.setattr(
        invitations, "INVITATION_LIMIT", replace(invitations.INVITATION_LIMIT, max_count=2)
    )

    response = import_rows(*build_rows(3))

    assert (response.json()["code"], list_invitations()) == ("roster_invitation_limit", [])


def test_pending_leader_cannot_import(import_rows, factory):
    assert import_rows(LEE_ROW, actor=factory.create_leader(verified=False)).status_code == 403


def test_filled_in_template_imports(client, leader):
    template = client.get("/roster/template", headers=leader.headers).content
    content = template + b"Kim Vo,kim@example.com,2028,creative,film,2010-06-06,,Seniors"

    response = client.post(
        "/roster/import", headers=leader.headers, files={"file": ("a.csv", content)}
    )

    assert (response.json()["invitedCount"], response.json()["ignoredColumnCount"]) == (1, 0)
