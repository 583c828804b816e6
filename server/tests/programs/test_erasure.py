import pytest

from marquee.models.profiles import Visibility
from marquee.programs.erasure import erase_user_data
from tests.programs.conftest import CHILD_ROW, LEE_ROW


@pytest.mark.parametrize(
    ("row", "email"), [(LEE_ROW, "lee@example.com"), (CHILD_ROW, "rosa@example.com")]
)
def test_deletes_an_invitation_addressed_to_the_user(
    factory, session, import_rows, list_invitations, row, email
):
    import_rows(row)

    erase_user_data(session, factory.create_user(email=email).user)

    assert list_invitations() == []


def test_students_invitation_loses_only_the_parents_email(
    factory, session, import_rows, list_invitations
):
    import_rows("Lee Carter,lee@example.com,2029,tennis,2011-02-01,pat@example.com,")

    erase_user_data(session, factory.create_user(email="pat@example.com").user)

    assert [(item["email"], item["parentEmail"]) for item in list_invitations()] == [
        ("lee@example.com", None)
    ]


def test_anonymizes_a_leaders_comments(client, factory, session):
    student = factory.create_student(visibility=Visibility.PROGRAM)
    leader = factory.create_leader(student.profile)
    url = f"/profiles/{student.profile.id}/comments"
    client.post(url, headers=leader.headers, json={"body": "Nice reel"})

    erase_user_data(session, leader.user)

    [comment] = client.get(url, headers=student.headers).json()["items"]
    assert (comment["leaderName"], comment["body"]) == (None, None)
