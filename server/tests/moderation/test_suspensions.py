"""What a suspension does to the rest of the family."""

from functools import partial

import pytest

from marquee.accounts.deletion import delete_profile
from marquee.core.database import open_transaction
from marquee.models.profiles import ProfileStatus, StudentProfile, Visibility
from marquee.moderation.suspensions import suspend_profile, suspend_user
from tests.concurrency import run_during_transaction


def suspend_account(actor):
    with open_transaction() as session:
        suspend_user(session, actor.user.id)


def suspend_student_profile(profile):
    with open_transaction() as session:
        suspend_profile(session, session.get_one(StudentProfile, profile.id))


def get_visibility(session, profile):
    session.refresh(profile)
    return profile.visibility


@pytest.fixture
def child(factory):
    return factory.create_student(age=12, visibility=Visibility.RECRUITERS).profile


def test_childs_profile_turns_private_when_its_only_parent_is_suspended(factory, session, child):
    suspend_account(factory.create_parent(child))

    assert get_visibility(session, child) == Visibility.PRIVATE


@pytest.mark.parametrize(
    ("can_edit", "expected"), [(True, Visibility.RECRUITERS), (False, Visibility.PRIVATE)]
)
def test_childs_profile_stays_visible_only_with_another_editing_parent(
    factory, session, child, can_edit, expected
):
    factory.create_parent(child, can_edit=can_edit)

    suspend_account(factory.create_parent(child))

    assert get_visibility(session, child) == expected


def test_childs_profile_turns_private_when_only_a_suspended_parent_remains(
    client, factory, session, child
):
    leaving_parent = factory.create_parent(child)
    suspend_account(factory.create_parent(child))

    client.delete("/me", headers=leaving_parent.headers)

    assert get_visibility(session, child) == Visibility.PRIVATE


def test_teenagers_profile_stays_visible_when_the_parent_is_suspended(factory, session):
    profile = factory.create_student(age=13, visibility=Visibility.RECRUITERS).profile

    suspend_account(factory.create_parent(profile))

    assert get_visibility(session, profile) == Visibility.RECRUITERS


def test_parent_is_told_that_a_profile_is_suspended(factory, read_emails):
    profile = factory.create_profile(age=11)
    parent = factory.create_parent(profile)

    suspend_student_profile(profile)

    assert read_emails(parent.user.email)[0].subject == "Maya's Marquee profile is suspended"


def test_suspension_does_not_undo_a_concurrent_deletion(session, child):
    run_during_transaction(
        partial(suspend_student_profile, child),
        before=lambda other: delete_profile(other, other.get_one(StudentProfile, child.id)),
    )

    session.refresh(child)
    assert child.status == ProfileStatus.DELETED
