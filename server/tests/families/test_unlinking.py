from datetime import timedelta

import pytest
from sqlalchemy import select

from marquee.access.age import get_latest_birth_date
from marquee.core.clock import get_now
from marquee.families.service import remove_parent_link
from marquee.models.families import ParentLink
from marquee.models.messaging import RequestStatus
from marquee.models.profiles import ProfileStatus, Visibility
from tests.families.helpers import get_error, get_family, get_me, invite_parent


@pytest.fixture
def get_link(session):
    def get_parents_link(parent):
        statement = select(ParentLink).where(ParentLink.parent_user_id == parent.user.id)
        return session.scalars(statement).one()

    return get_parents_link


@pytest.fixture
def unlink_parent(client, get_link):
    def send_request(parent, *, caller=None):
        link = get_link(parent)
        url = f"/profiles/{link.profile_id}/parents/{link.id}"
        return client.delete(url, headers=(caller or parent).headers)

    return send_request


@pytest.fixture
def child(factory):
    return factory.create_student(age=12, visibility=Visibility.RECRUITERS)


def test_parent_who_leaves_loses_access(client, factory, unlink_parent):
    profile = factory.create_student().profile
    parent = factory.create_parent(profile)

    unlink_parent(parent)

    assert client.get(f"/profiles/{profile.id}/family", headers=parent.headers).status_code == 404


def test_student_unlinks_a_parent_on_their_18th_birthday(client, factory, unlink_parent):
    student = factory.create_student(birth_date=get_latest_birth_date(18))

    unlink_parent(factory.create_parent(student.profile), caller=student)

    assert get_family(client, student, student.profile)["parents"] == []


def test_student_cannot_unlink_a_parent_the_day_before_turning_18(factory, unlink_parent):
    student = factory.create_student(birth_date=get_latest_birth_date(18) + timedelta(days=1))

    response = unlink_parent(factory.create_parent(student.profile), caller=student)

    assert get_error(response) == (403, "adult_student_required")


def test_parent_cannot_unlink_another_parent(factory, unlink_parent):
    profile = factory.create_student(age=18).profile

    response = unlink_parent(factory.create_parent(profile), caller=factory.create_parent(profile))

    assert get_error(response) == (403, "adult_student_required")


def test_link_of_another_profile_is_not_found(client, factory, get_link):
    adult = factory.create_student(age=18)
    link = get_link(factory.create_parent(factory.create_student().profile))

    url = f"/profiles/{adult.profile.id}/parents/{link.id}"

    assert client.delete(url, headers=adult.headers).status_code == 404


def test_only_parent_of_a_profile_without_an_account_cannot_leave(factory, unlink_parent):
    response = unlink_parent(factory.create_parent(factory.create_profile()))

    assert get_error(response) == (409, "only_profile_manager")


def test_last_parent_leaving_hides_an_under_13_profile(session, factory, child, unlink_parent):
    unlink_parent(factory.create_parent(child.profile))

    session.refresh(child.profile)
    assert child.profile.visibility == Visibility.PRIVATE


def test_last_parent_leaving_schedules_the_purge(session, factory, child, unlink_parent):
    unlink_parent(factory.create_parent(child.profile))

    session.refresh(child.profile)
    assert child.profile.purge_at == get_now() + timedelta(days=90)


def test_last_parent_leaving_closes_threads(session, factory, child, unlink_parent):
    thread = factory.create_request(
        factory.create_recruiter(), child.profile, RequestStatus.ACCEPTED
    )

    unlink_parent(factory.create_parent(child.profile))

    session.refresh(thread)
    assert thread.closed_at == get_now()


def test_last_parent_leaving_returns_the_child_to_the_invite_step(
    client, factory, child, unlink_parent
):
    unlink_parent(factory.create_parent(child.profile))

    assert get_me(client, child)["setupStep"] == "parent_invite"


def test_profile_is_unchanged_while_another_parent_remains(session, factory, child, unlink_parent):
    factory.create_parent(child.profile)

    unlink_parent(factory.create_parent(child.profile))

    session.refresh(child.profile)
    assert (child.profile.visibility, child.profile.purge_at) == (Visibility.RECRUITERS, None)


def test_profile_is_unchanged_from_age_13(session, factory, unlink_parent):
    profile = factory.create_student(age=13, visibility=Visibility.RECRUITERS).profile

    unlink_parent(factory.create_parent(profile))

    session.refresh(profile)
    assert (profile.visibility, profile.purge_at) == (Visibility.RECRUITERS, None)


def test_view_only_parent_takes_over_an_under_13_profile(client, factory, child, unlink_parent):
    viewer = factory.create_parent(child.profile, can_edit=False)

    unlink_parent(factory.create_parent(child.profile))

    assert get_me(client, viewer)["students"][0]["canEdit"] is True


def test_leaving_withdraws_that_parents_invitations(client, factory, unlink_parent):
    student = factory.create_student()
    parent = factory.create_parent(student.profile)
    invite_parent(client, parent, student.profile)

    unlink_parent(parent)

    assert get_family(client, student, student.profile)["invitations"] == []


def test_removing_the_only_manager_of_a_teenager_hides_the_profile(session, factory, get_link):
    profile = factory.create_profile(age=16, visibility=Visibility.RECRUITERS)

    remove_parent_link(session, get_link(factory.create_parent(profile)))

    assert profile.visibility == Visibility.PRIVATE


def test_removal_does_not_postpone_the_purge_of_a_deleted_profile(session, factory, get_link):
    purge_at = get_now() + timedelta(days=1)
    profile = factory.create_profile(age=12, status=ProfileStatus.DELETED, purge_at=purge_at)

    remove_parent_link(session, get_link(factory.create_parent(profile)))

    assert profile.purge_at == purge_at
