from datetime import timedelta

import pytest
from sqlalchemy import select

from marquee.models.profiles import Visibility, VisibilityConsent
from marquee.programs.jobs import purge_program_invitations
from marquee.programs.joining import CODE_ATTEMPT_LIMIT
from tests.programs.conftest import CHILD_ROW, LEE_ROW


@pytest.fixture
def code(import_rows, read_code):
    import_rows(LEE_ROW)
    return read_code("lee@example.com")


@pytest.fixture
def accept(client, list_invitations):
    def accept_first_invitation(actor, profile, **body):
        return client.post(
            f"/program-invitations/{list_invitations()[0]['id']}/accept",
            headers=actor.headers,
            json={"profileId": str(profile.id), **body},
        )

    return accept_first_invitation


@pytest.fixture
def member(factory, accept, code):
    student = factory.create_student()
    accept(student, student.profile, code=code)
    return student


def look_up(client, actor, code):
    return client.post("/program-invitations/lookup", headers=actor.headers, json={"code": code})


def get_programs(client, actor, profile):
    return client.get(f"/profiles/{profile.id}/programs", headers=actor.headers).json()


def test_typed_code_finds_the_program(client, factory, code):
    response = look_up(client, factory.create_student(), code.lower().replace("-", " "))

    assert response.json()["organizationName"] == "Riverside United"


def test_code_expires_after_90_days(client, factory, code, clock):
    clock.shift(timedelta(days=90))

    assert look_up(client, factory.create_student(), code).json()["code"] == "program_code_invalid"


def test_wrong_codes_are_rate_limited(client, factory):
    student = factory.create_student()
    for _ in range(CODE_ATTEMPT_LIMIT.max_count):
        look_up(client, student, "AAAAA-AAAAA")

    assert look_up(client, student, "AAAAA-AAAAA").status_code == 429


def test_joining_links_the_program_with_the_imported_team(client, member):
    [program] = get_programs(client, member, member.profile)["items"]

    assert (program["name"], program["team"]) == ("Riverside United", "Varsity")


@pytest.mark.usefixtures("member")
def test_joining_marks_the_invitation_joined(list_invitations):
    assert list_invitations()[0]["inviteStatus"] == "joined"


@pytest.mark.parametrize(
    ("visibility", "expected"),
    [(Visibility.PRIVATE, Visibility.PROGRAM), (Visibility.RECRUITERS, Visibility.RECRUITERS)],
)
def test_joining_opens_only_a_private_profile(factory, session, accept, code, visibility, expected):
    student = factory.create_student(visibility=visibility)

    accept(student, student.profile, code=code)

    session.refresh(student.profile)
    assert student.profile.visibility == expected


@pytest.mark.usefixtures("member")
def test_code_is_single_use(factory, accept, code):
    classmate = factory.create_student()

    assert accept(classmate, classmate.profile, code=code).status_code == 404


def test_retried_acceptance_succeeds(member, accept, code):
    assert accept(member, member.profile, code=code).status_code == 204


@pytest.mark.usefixtures("code")
def test_invitation_id_alone_does_not_admit_another_account(factory, accept):
    student = factory.create_student()

    assert accept(student, student.profile).status_code == 404


def test_code_cannot_attach_someone_elses_profile(factory, accept, code):
    assert accept(factory.create_parent(), factory.create_profile(), code=code).status_code == 404


def test_member_cannot_consume_a_second_invitation(member, import_rows, read_code, accept):
    import_rows(CHILD_ROW)

    response = accept(member, member.profile, code=read_code("rosa@example.com"))

    assert response.json()["code"] == "already_on_roster"


@pytest.mark.usefixtures("member")
def test_accepted_invitation_is_never_purged(list_invitations, clock):
    clock.shift(timedelta(days=200))

    purge_program_invitations()

    assert len(list_invitations()) == 1


def test_leaving_removes_the_leaders_access(client, leader, member):
    profile_url = f"/profiles/{member.profile.id}"

    client.delete(f"{profile_url}/programs/{leader.organization.id}", headers=member.headers)

    assert client.get(f"{profile_url}/view", headers=leader.headers).status_code == 404


def test_removed_student_can_be_invited_again(client, leader, member, import_rows):
    client.delete(f"/roster/students/{member.profile.id}", headers=leader.headers)

    assert import_rows(LEE_ROW).json()["invitedCount"] == 1


class TestUnder13:
    @pytest.fixture
    def child(self, factory, import_rows):
        import_rows(CHILD_ROW)
        child = factory.create_student(age=11)
        factory.update_row(child.user, email="ana@example.com")
        return child

    @pytest.fixture
    def parent(self, factory, child):
        return factory.create_parent(child.profile, email="rosa@example.com")

    def test_invitation_is_listed_for_the_parent(self, client, parent):
        response = client.get("/program-invitations", headers=parent.headers)

        assert [item["studentName"] for item in response.json()] == ["Ana Peña"]

    def test_invitation_is_not_listed_for_the_child(self, client, child):
        assert client.get("/program-invitations", headers=child.headers).json() == []

    def test_dismissed_invitation_leaves_the_list(self, client, parent, list_invitations):
        client.post(
            f"/program-invitations/{list_invitations()[0]['id']}/dismiss", headers=parent.headers
        )

        assert client.get("/program-invitations", headers=parent.headers).json() == []

    @pytest.mark.usefixtures("parent")
    def test_child_cannot_join(self, child, accept, read_code):
        response = accept(child, child.profile, code=read_code("rosa@example.com"))

        assert response.json()["code"] == "parent_required"

    def test_parent_cannot_join_without_consent(self, child, parent, accept):
        assert list(accept(parent, child.profile).json()["fields"]) == ["consentText"]

    def test_joining_records_the_parents_consent(self, client, session, child, parent, accept):
        consent_text = get_programs(client, parent, child.profile)["joinConsentText"]

        accept(parent, child.profile, consentText=consent_text)

        consent = session.scalars(select(VisibilityConsent)).one()
        assert (consent.parent_user_id, consent.consent_text) == (parent.user.id, consent_text)
