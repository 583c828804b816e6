from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from marquee.families.erasure import delete_user_invitations
from marquee.families.jobs import purge_expired_family_invitations
from marquee.models.families import FamilyInvitation
from tests.families.helpers import (
    PARENT_EMAIL,
    extract_code,
    get_error,
    get_family,
    invite_parent,
    look_up_code,
)


def list_stored_emails(session):
    return session.scalars(select(FamilyInvitation.email)).all()


def test_under_13_student_emails_a_code_and_a_link(client, factory, read_emails):
    child = factory.create_student(age=12)

    invite_parent(client, child, child.profile, " Ana@Example.com ")

    [email] = read_emails(PARENT_EMAIL)
    assert f"/open/invitations/{extract_code(email)}" in email.text


def test_email_omits_the_students_last_name(client, factory, read_emails):
    child = factory.create_student(age=12, display_name="Leo Villanueva")

    invite_parent(client, child, child.profile)

    [email] = read_emails(PARENT_EMAIL)
    assert "Leo" in email.subject
    assert "Villanueva" not in email.subject + email.text


def test_student_cannot_invite_their_own_email(client, factory):
    student = factory.create_student()

    response = invite_parent(client, student, student.profile, student.user.email.upper())

    assert response.json()["fields"] == {"email": "own_email_invited"}


def test_linked_parent_cannot_be_invited_again(client, factory):
    student = factory.create_student()
    factory.create_parent(student.profile, email=PARENT_EMAIL)

    assert get_error(invite_parent(client, student, student.profile)) == (422, "already_in_family")


def test_stranger_cannot_invite(client, factory):
    assert (
        invite_parent(client, factory.create_parent(), factory.create_profile()).status_code == 404
    )


def test_view_only_parent_cannot_invite(client, factory):
    profile = factory.create_student().profile
    parent = factory.create_parent(profile, can_edit=False)

    assert get_error(invite_parent(client, parent, profile)) == (403, "read_only_access")


def test_under_13_student_with_a_parent_cannot_invite(client, factory):
    child = factory.create_student(age=12)
    factory.create_parent(child.profile)

    assert get_error(invite_parent(client, child, child.profile)) == (403, "parent_required")


def test_parent_of_an_adult_cannot_invite(client, factory):
    profile = factory.create_student(age=18).profile

    assert invite_parent(client, factory.create_parent(profile), profile).status_code == 403


def test_under_13_student_cannot_make_the_link_view_only(client, factory):
    child = factory.create_student(age=12)

    assert invite_parent(client, child, child.profile, canEdit=False).json()["canEdit"] is True


def test_eleventh_invitation_in_a_day_is_refused(client, factory):
    student = factory.create_student()
    for _ in range(10):
        assert invite_parent(client, student, student.profile).status_code == 201

    response = invite_parent(client, student, student.profile)

    assert get_error(response) == (429, "family_invitation_limit_reached")


def test_retry_sends_one_email(client, factory, read_emails):
    student = factory.create_student()
    invitation_id = str(uuid4())

    invite_parent(client, student, student.profile, id=invitation_id)
    response = invite_parent(client, student, student.profile, id=invitation_id)

    assert response.status_code == 201
    assert len(read_emails(PARENT_EMAIL)) == 1


def test_id_of_another_profiles_invitation_is_a_conflict(client, factory):
    first, second = factory.create_student(), factory.create_student()
    invitation_id = invite_parent(client, first, first.profile).json()["id"]

    assert invite_parent(client, second, second.profile, id=invitation_id).status_code == 409


def test_resending_invalidates_the_earlier_code(client, factory, read_emails):
    student = factory.create_student()
    invite_parent(client, student, student.profile)
    earlier_code = extract_code(read_emails(PARENT_EMAIL)[0])

    invite_parent(client, student, student.profile)

    response = look_up_code(client, factory.create_user(email=PARENT_EMAIL), earlier_code)
    assert get_error(response) == (422, "family_invitation_invalid")


def test_withdrawn_invitation_leaves_the_list(client, factory):
    student = factory.create_student()
    invitation_id = invite_parent(client, student, student.profile).json()["id"]
    invite_parent(client, student, student.profile, "luis@example.com")

    url = f"/profiles/{student.profile.id}/family-invitations/{invitation_id}"
    client.delete(url, headers=student.headers)

    invitations = get_family(client, student, student.profile)["invitations"]
    assert [invitation["email"] for invitation in invitations] == ["luis@example.com"]


def test_another_family_cannot_withdraw_an_invitation(client, factory, session):
    student, stranger = factory.create_student(), factory.create_student()
    invitation_id = invite_parent(client, student, student.profile).json()["id"]

    url = f"/profiles/{stranger.profile.id}/family-invitations/{invitation_id}"
    client.delete(url, headers=stranger.headers)

    assert list_stored_emails(session) == [PARENT_EMAIL]


def test_view_only_parent_sees_no_invited_address(client, factory):
    student = factory.create_student()
    parent = factory.create_parent(student.profile, can_edit=False)
    invite_parent(client, student, student.profile)

    assert get_family(client, parent, student.profile)["invitations"] == []


def test_job_purges_only_expired_invitations(client, factory, session, clock):
    student = factory.create_student()
    invite_parent(client, student, student.profile, "expired@example.com")
    clock.shift(timedelta(days=1))
    invite_parent(client, student, student.profile, "open@example.com")
    clock.shift(timedelta(days=13))

    purge_expired_family_invitations()

    assert list_stored_emails(session) == ["open@example.com"]


def test_erasure_deletes_invitations_to_the_users_email(client, factory, session):
    student = factory.create_student()
    invite_parent(client, student, student.profile)

    delete_user_invitations(session, factory.create_parent(email=PARENT_EMAIL).user)

    assert list_stored_emails(session) == []
