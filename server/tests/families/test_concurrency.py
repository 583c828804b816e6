from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select

from marquee.models.families import ParentLink
from tests.families.helpers import PARENT_EMAIL, accept_invitation, invite_parent


def test_simultaneous_acceptances_use_the_invitation_once(client, factory):
    student = factory.create_student()
    parent = factory.create_parent(email=PARENT_EMAIL)
    invitation_id = invite_parent(client, student, student.profile).json()["id"]

    with ThreadPoolExecutor() as executor:
        responses = executor.map(
            lambda _: accept_invitation(client, parent, invitation_id), range(4)
        )

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422]


def test_two_parents_leaving_at_once_do_not_abandon_a_profile(client, factory, session):
    profile = factory.create_profile()
    parents = [factory.create_parent(profile), factory.create_parent(profile)]
    link_ids = {link.parent_user_id: link.id for link in session.scalars(select(ParentLink))}
    requests = [(link_ids[parent.user.id], parent.headers) for parent in parents]

    def leave_profile(request):
        link_id, headers = request
        return client.delete(f"/profiles/{profile.id}/parents/{link_id}", headers=headers)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(leave_profile, requests)

    assert sorted(response.status_code for response in responses) == [204, 409]
