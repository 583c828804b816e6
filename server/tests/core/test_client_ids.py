"""A creating route accepts a client id, which makes a retry safe, and does not require one."""

from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from marquee.families.schemas import GUARDIAN_STATEMENT
from marquee.models.discovery import SavedSearch
from marquee.models.families import FamilyInvitation, ParentLink
from marquee.models.messaging import ContactRequest, Message, RequestStatus
from marquee.models.moderation import Report
from marquee.models.outreach import Application
from marquee.models.profiles import Visibility
from marquee.models.programs import Comment
from marquee.models.tracker import Task
from marquee.models.users import DataExport
from tests.concurrency import run_simultaneously

NEW_STUDENT = {
    "displayName": "Leo Torres",
    "track": "athlete",
    "discipline": "soccer",
    "gradYear": 2032,
    "birthDate": "2014-06-01",
    "guardianStatement": GUARDIAN_STATEMENT,
}
MODELS = {
    "comment": Comment,
    "deadline": Task,
    "export": DataExport,
    "invitation": FamilyInvitation,
    "message": Message,
    "report": Report,
    "request": ContactRequest,
    "saved_search": SavedSearch,
    "student": ParentLink,
    "task": Task,
}


@pytest.fixture
def prepare_post(client, factory):
    """Creates new accounts, and returns a function that sends one of them to the route."""

    def build_sender(resource):
        student = factory.create_student(visibility=Visibility.RECRUITERS)
        profile_id = str(student.profile.id)
        recruiter, contact = factory.create_recruiter(), factory.create_recruiter()
        leader = factory.create_leader(student.profile)
        thread = factory.create_request(contact, student.profile, RequestStatus.ACCEPTED)
        application = factory.add_row(Application(profile_id=profile_id, school_name="Lakeview"))
        deadlines_path = f"/profiles/{profile_id}/applications/{application.id}/deadlines"
        invitations_path = f"/profiles/{profile_id}/parent-invitations"
        report = {"targetType": "profile", "targetId": profile_id, "reason": "Spam"}
        actor, path, body = {
            "comment": (leader, f"/profiles/{profile_id}/comments", {"body": "Nice reel"}),
            "deadline": (student, deadlines_path, {"title": "Essay", "dueDate": "2027-05-01"}),
            "export": (student, "/exports", {}),
            "invitation": (student, invitations_path, {"email": "ana@example.com"}),
            "message": (student, f"/requests/{thread.id}/messages", {"body": "Hello"}),
            "report": (recruiter, "/reports", report),
            "request": (recruiter, "/requests", {"profileId": profile_id, "message": "Hello"}),
            "saved_search": (recruiter, "/saved-searches", {"title": "All", "filters": {}}),
            "student": (factory.create_parent(), "/profiles", NEW_STUDENT),
            "task": (student, "/tasks", {"title": "Call the coach"}),
        }[resource]

        def send_post(client_id=None):
            id_name = "linkId" if resource == "student" else "id"
            id_field = {id_name: str(client_id)} if client_id else {}
            return client.post(path, json=body | id_field, headers=actor.headers)

        return send_post

    return build_sender


def count_rows(session, resource):
    return session.scalar(select(func.count()).select_from(MODELS[resource]))


@pytest.mark.parametrize("resource", MODELS)
def test_id_is_optional(prepare_post, resource):
    assert prepare_post(resource)().is_success


@pytest.mark.parametrize("resource", MODELS)
def test_simultaneous_retries_all_succeed_and_store_one_row(session, prepare_post, resource):
    send_post = prepare_post(resource)
    initial_count = count_rows(session, resource)

    responses = run_simultaneously([partial(send_post, uuid4())] * 4)

    assert all(response.is_success for response in responses)
    assert count_rows(session, resource) == initial_count + 1


# A saved search's id is unique only for its recruiter.
@pytest.mark.parametrize("resource", sorted(MODELS.keys() - {"saved_search"}))
def test_id_of_another_users_row_is_409(prepare_post, resource):
    client_id = uuid4()
    prepare_post(resource)(client_id)

    assert prepare_post(resource)(client_id).status_code == 409
