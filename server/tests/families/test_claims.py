import pytest

from marquee.access.age import get_latest_birth_date
from tests.families.helpers import (
    accept_invitation,
    get_error,
    get_me,
    invite_parent,
    invite_student,
)

STUDENT_EMAIL = "maya@example.com"


@pytest.fixture
def profile(factory):
    return factory.create_profile(birth_date=get_latest_birth_date(13))


@pytest.fixture
def parent(factory, profile):
    return factory.create_parent(profile)


@pytest.fixture
def invitation_id(client, parent, profile):
    return invite_student(client, parent, profile, STUDENT_EMAIL).json()["id"]


@pytest.fixture
def newcomer(factory):
    return factory.create_user(email=STUDENT_EMAIL)


def claim_profile(client, actor, invitation_id):
    return client.post(f"/family-invitations/{invitation_id}/claim", headers=actor.headers)


def test_student_claims_the_profile_on_their_13th_birthday(
    client, newcomer, profile, invitation_id
):
    claim_profile(client, newcomer, invitation_id)

    me = get_me(client, newcomer)
    assert (me["role"], me["students"][0]["profileId"]) == ("student", str(profile.id))


def test_parent_stays_linked_after_the_claim(client, newcomer, parent, invitation_id):
    claim_profile(client, newcomer, invitation_id)

    [student] = get_me(client, parent)["students"]
    assert (student["hasAccount"], student["canEdit"]) == (True, True)


def test_under_13_student_cannot_be_invited(client, factory):
    profile = factory.create_profile(age=12)

    response = invite_student(client, factory.create_parent(profile), profile, STUDENT_EMAIL)

    assert get_error(response) == (409, "profile_not_claimable")


def test_profile_with_an_account_cannot_be_offered(client, factory):
    profile = factory.create_student().profile

    response = invite_student(client, factory.create_parent(profile), profile, STUDENT_EMAIL)

    assert get_error(response) == (409, "profile_not_claimable")


def test_age_is_checked_again_at_the_claim(client, factory, newcomer, profile, invitation_id):
    factory.update_row(profile, birth_date=get_latest_birth_date(12))

    response = claim_profile(client, newcomer, invitation_id)

    assert get_error(response) == (409, "profile_not_claimable")


def test_account_with_a_role_cannot_claim(client, factory, invitation_id):
    student = factory.create_student()
    factory.update_row(student.user, email=STUDENT_EMAIL)

    assert get_error(claim_profile(client, student, invitation_id)) == (403, "new_account_required")


def test_new_claim_invitation_replaces_the_earlier_one(
    client, newcomer, parent, profile, invitation_id
):
    invite_student(client, parent, profile, "maya.torres@example.com")

    assert claim_profile(client, newcomer, invitation_id).status_code == 422


def test_claim_invitation_cannot_create_a_parent_link(client, newcomer, invitation_id):
    response = accept_invitation(client, newcomer, invitation_id, displayName="Maya")

    assert get_error(response) == (422, "family_invitation_invalid")


def test_parent_invitation_cannot_claim_the_profile(client, newcomer, parent, profile):
    invitation = invite_parent(client, parent, profile, STUDENT_EMAIL).json()

    response = claim_profile(client, newcomer, invitation["id"])

    assert get_error(response) == (422, "family_invitation_invalid")
