from datetime import timedelta

import pytest
from sqlalchemy import select

from marquee.access.age import get_latest_birth_date
from marquee.core.clock import get_now
from marquee.models.families import ParentLink
from marquee.models.profiles import ProfileStatus
from marquee.models.users import UserStatus
from tests.families.helpers import (
    GUARDIAN_STATEMENT,
    PARENT_EMAIL,
    accept_invitation,
    extract_code,
    get_error,
    get_family,
    get_me,
    invite_parent,
    look_up_code,
)

INVALID_INVITATION = (422, "family_invitation_invalid")


@pytest.fixture
def child(factory):
    return factory.create_student(age=12, purge_at=get_now() + timedelta(days=14))


@pytest.fixture
def invitation_id(client, child):
    return invite_parent(client, child, child.profile).json()["id"]


@pytest.fixture
def code(invitation_id, read_emails):
    return extract_code(read_emails(PARENT_EMAIL)[0])


@pytest.fixture
def parent(factory):
    return factory.create_parent(email=PARENT_EMAIL)


def test_typed_code_ignores_case_and_separators(client, parent, invitation_id, code):
    response = look_up_code(client, parent, code.lower().replace("-", " "))

    assert response.json()["id"] == invitation_id


def test_code_is_bound_to_the_invited_email(client, factory, code):
    response = look_up_code(client, factory.create_parent(), code)

    assert get_error(response) == (403, "family_invitation_email_mismatch")


def test_another_email_cannot_accept(client, factory, invitation_id):
    response = accept_invitation(client, factory.create_parent(), invitation_id)

    assert get_error(response) == INVALID_INVITATION


def test_invitation_is_listed_only_for_the_invited_email(client, factory, parent, invitation_id):
    own = client.get("/family-invitations", headers=parent.headers)
    others = client.get("/family-invitations", headers=factory.create_parent().headers)

    assert [item["id"] for item in own.json()["items"]] == [invitation_id]
    assert others.json()["items"] == []


def test_acceptance_ends_the_childs_parent_invite_step(client, child, parent, invitation_id):
    assert get_me(client, child)["setupStep"] == "parent_invite"

    accept_invitation(client, parent, invitation_id)

    assert get_me(client, child)["setupStep"] is None


def test_acceptance_cancels_the_purge(client, session, child, parent, invitation_id):
    accept_invitation(client, parent, invitation_id)

    session.refresh(child.profile)
    assert child.profile.purge_at is None


def test_acceptance_records_the_guardian_statement(client, session, parent, invitation_id):
    accept_invitation(client, parent, invitation_id)

    link = session.scalars(select(ParentLink)).one()
    assert (link.guardian_statement, link.created_at) == (GUARDIAN_STATEMENT, get_now())


def test_acceptance_requires_the_guardian_statement(client, parent, invitation_id):
    response = accept_invitation(client, parent, invitation_id, guardianStatement="")

    assert list(response.json()["fields"]) == ["guardianStatement"]


def test_new_account_becomes_a_parent(client, factory, invitation_id):
    newcomer = factory.create_user(email=PARENT_EMAIL)

    accept_invitation(client, newcomer, invitation_id, displayName="Ana Torres")

    me = get_me(client, newcomer)
    assert (me["role"], me["displayName"], me["setupStep"]) == ("parent", "Ana Torres", None)


def test_refused_acceptance_keeps_the_invitation(client, factory, invitation_id):
    newcomer = factory.create_user(email=PARENT_EMAIL)

    without_name = accept_invitation(client, newcomer, invitation_id)
    with_name = accept_invitation(client, newcomer, invitation_id, displayName="Ana Torres")

    assert (without_name.status_code, with_name.status_code) == (422, 200)


def test_recruiter_account_cannot_accept(client, factory, invitation_id):
    response = accept_invitation(
        client, factory.create_recruiter(email=PARENT_EMAIL), invitation_id
    )

    assert get_error(response) == (403, "parent_account_required")


def test_code_is_single_use(client, parent, invitation_id, code):
    accept_invitation(client, parent, invitation_id)

    assert get_error(look_up_code(client, parent, code)) == INVALID_INVITATION


def test_invitation_expires_after_14_days(client, clock, parent, invitation_id):
    clock.shift(timedelta(days=14))

    assert get_error(accept_invitation(client, parent, invitation_id)) == INVALID_INVITATION


def test_invitation_to_a_deleted_profile_is_invalid(client, factory, child, parent, invitation_id):
    factory.update_row(child.profile, status=ProfileStatus.DELETED)

    assert get_error(accept_invitation(client, parent, invitation_id)) == INVALID_INVITATION


def test_invitation_from_a_suspended_user_is_invalid(client, factory, child, parent, invitation_id):
    factory.update_row(child.user, status=UserStatus.SUSPENDED)

    assert get_error(accept_invitation(client, parent, invitation_id)) == INVALID_INVITATION


def test_linked_parent_who_takes_the_invited_email_is_not_linked_twice(
    client, factory, child, invitation_id
):
    linked_parent = factory.create_parent(child.profile, email=PARENT_EMAIL)

    response = accept_invitation(client, linked_parent, invitation_id)

    assert get_error(response) == (422, "already_in_family")


def test_view_only_invitation_creates_a_view_only_link(client, factory, parent):
    student = factory.create_student()
    invitation = invite_parent(client, student, student.profile, canEdit=False).json()

    accept_invitation(client, parent, invitation["id"])

    assert get_me(client, parent)["students"][0]["canEdit"] is False


def test_view_only_invitation_can_edit_once_the_student_proves_to_be_under_13(
    client, factory, parent
):
    student = factory.create_student()
    invitation = invite_parent(client, student, student.profile, canEdit=False).json()
    factory.update_row(student.profile, birth_date=get_latest_birth_date(12))

    accept_invitation(client, parent, invitation["id"])

    assert get_me(client, parent)["students"][0]["canEdit"] is True


def test_other_parents_are_told_of_a_new_link_but_not_the_child(
    client, factory, read_emails, child, parent, invitation_id
):
    first_parent = factory.create_parent(child.profile)

    accept_invitation(client, parent, invitation_id)

    assert "is now linked" in read_emails(first_parent.user.email)[0].subject
    assert read_emails(child.user.email) == []


def test_declining_removes_the_invitation(client, child, parent, invitation_id):
    client.delete(f"/family-invitations/{invitation_id}", headers=parent.headers)

    assert get_family(client, child, child.profile)["invitations"] == []


def test_another_email_cannot_decline(client, factory, child, invitation_id):
    client.delete(f"/family-invitations/{invitation_id}", headers=factory.create_parent().headers)

    assert len(get_family(client, child, child.profile)["invitations"]) == 1


def test_parents_invitation_lapses_when_the_student_turns_18(client, factory):
    student = factory.create_student(age=17)
    inviter = factory.create_parent(student.profile)
    invitation_id = invite_parent(client, inviter, student.profile).json()["id"]
    factory.update_row(student.profile, birth_date=get_latest_birth_date(18))

    response = accept_invitation(client, factory.create_parent(email=PARENT_EMAIL), invitation_id)

    assert get_error(response) == (422, "family_invitation_invalid")
