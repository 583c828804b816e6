from datetime import timedelta

import pytest
from sqlalchemy import select

from marquee.access.age import get_latest_birth_date
from marquee.core.clock import get_now
from marquee.models.profiles import Visibility, VisibilityConsent
from marquee.profiles.visibility import CONSENT_TEXTS
from tests.profiles.helpers import get_profile


@pytest.fixture
def child(factory):
    return factory.create_student(age=12)


@pytest.fixture
def parent(factory, child):
    return factory.create_parent(child.profile)


def put_visibility(client, actor, profile, visibility, consent_text=None):
    body = {"visibility": visibility, "consentText": consent_text}
    return client.put(f"/profiles/{profile.id}/visibility", json=body, headers=actor.headers)


def put_age(client, actor, profile, age):
    body = {"birthDate": get_latest_birth_date(age).isoformat()}
    return client.put(f"/profiles/{profile.id}/birth-date", json=body, headers=actor.headers)


def test_student_of_13_sets_visibility_without_consent(client, factory):
    student = factory.create_student(age=13)

    response = put_visibility(client, student, student.profile, "recruiters")

    assert response.json()["visibility"] == "recruiters"


@pytest.mark.usefixtures("parent")
def test_under_13_student_cannot_set_visibility(client, child):
    response = put_visibility(client, child, child.profile, "recruiters")

    assert response.json()["code"] == "parent_required"


@pytest.mark.parametrize("consent_text", [None, "I agree", CONSENT_TEXTS[Visibility.PROGRAM]])
def test_under_13_needs_consent_to_the_matching_text(client, child, parent, consent_text):
    response = put_visibility(client, parent, child.profile, "recruiters", consent_text)

    assert response.json()["code"] == "consent_required"
    assert get_profile(client, child)["visibility"] == "private"


@pytest.mark.parametrize("text_index", [0, 1])
def test_consent_records_who_when_and_which_text(client, session, child, parent, text_index):
    offer = get_profile(client, parent, child.profile)["consentTexts"][text_index]

    put_visibility(client, parent, child.profile, offer["visibility"], offer["text"])

    consent = session.scalars(select(VisibilityConsent)).one()
    recorded = (consent.parent_user_id, consent.created_at, consent.consent_text)
    assert recorded == (parent.user.id, get_now(), offer["text"])


def test_parent_withdraws_without_consent(client, factory, child, parent):
    factory.update_row(child.profile, visibility=Visibility.RECRUITERS)

    assert (
        put_visibility(client, parent, child.profile, "private").json()["visibility"] == "private"
    )


def test_leaving_recruiters_increments_the_visibility_version(client, factory, session):
    student = factory.create_student(visibility=Visibility.RECRUITERS)

    for visibility in ("recruiters", "program", "private", "recruiters"):
        put_visibility(client, student, student.profile, visibility)

    session.refresh(student.profile)
    assert student.profile.visibility_version == 1


def test_becoming_findable_advances_updated_at(client, clock, factory, session):
    student = factory.create_student()
    clock.shift(timedelta(days=1))

    put_visibility(client, student, student.profile, "recruiters")

    session.refresh(student.profile)
    assert student.profile.updated_at == get_now()


def test_view_only_parent_is_told_that_nothing_is_editable(client, factory, child):
    viewer = factory.create_parent(child.profile, can_edit=False)

    profile = get_profile(client, viewer, child.profile)

    permissions = [
        profile[name] for name in ("canEdit", "canChangeVisibility", "canChangeBirthDate")
    ]
    assert permissions == [False, False, False]


def test_birth_date_change_to_under_13_makes_the_profile_private(client, factory):
    profile = factory.create_profile(age=14, visibility=Visibility.RECRUITERS)

    response = put_age(client, factory.create_parent(profile), profile, 12)

    assert response.json()["visibility"] == "private"


@pytest.mark.usefixtures("parent")
def test_student_cannot_change_their_birth_date(client, child):
    assert put_age(client, child, child.profile, 16).status_code == 403


def test_parent_cannot_change_an_adults_birth_date(client, factory):
    adult = factory.create_student(age=18)

    assert (
        put_age(client, factory.create_parent(adult.profile), adult.profile, 16).status_code == 403
    )


def test_future_birth_date_is_refused(client, child, parent):
    response = put_age(client, parent, child.profile, -1)

    assert response.json()["fields"] == {"birthDate": "birth_date_out_of_range"}
