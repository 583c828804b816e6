from uuid import uuid4

import pytest
from sqlalchemy import select

from marquee.families.service import MAX_STUDENT_COUNT
from marquee.models.families import ParentLink
from tests.families.helpers import GUARDIAN_STATEMENT, get_error, get_me


def create_student(client, actor, **fields):
    body = {
        "linkId": str(uuid4()),
        "displayName": "Leo Torres",
        "track": "athlete",
        "discipline": "soccer",
        "gradYear": None,
        "birthDate": "2016-04-02",
        "guardianStatement": GUARDIAN_STATEMENT,
    }
    return client.post("/profiles", json=body | fields, headers=actor.headers)


def test_parent_manages_the_private_profile_they_create(client, factory):
    parent = factory.create_parent()

    profile_id = create_student(client, parent).json()["profileId"]

    [student] = get_me(client, parent)["students"]
    assert (student["profileId"], student["visibility"]) == (profile_id, "private")
    assert student["canEdit"]


def test_guardian_statement_is_recorded(client, factory, session):
    create_student(client, factory.create_parent())

    assert session.scalar(select(ParentLink.guardian_statement)) == GUARDIAN_STATEMENT


@pytest.mark.parametrize("statement", [None, "", "yes"])
def test_other_statement_is_refused(client, factory, statement):
    response = create_student(client, factory.create_parent(), guardianStatement=statement)

    assert list(response.json()["fields"]) == ["guardianStatement"]


def test_retry_creates_no_second_profile(client, factory):
    parent = factory.create_parent()
    link_id = str(uuid4())

    first = create_student(client, parent, linkId=link_id)
    second = create_student(client, parent, linkId=link_id)

    assert second.json() == first.json()
    assert len(get_me(client, parent)["students"]) == 1


def test_link_id_of_another_parent_is_a_conflict(client, factory):
    link_id = str(uuid4())
    create_student(client, factory.create_parent(), linkId=link_id)

    response = create_student(client, factory.create_parent(), linkId=link_id)

    assert get_error(response) == (409, "conflict")


def test_only_a_parent_creates_a_profile_for_someone_else(client, factory):
    assert create_student(client, factory.create_recruiter()).status_code == 403


def test_student_count_is_limited(client, factory):
    parent = factory.create_parent(*(factory.create_profile() for _ in range(MAX_STUDENT_COUNT)))

    assert get_error(create_student(client, parent)) == (409, "student_limit_reached")
