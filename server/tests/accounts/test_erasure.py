"""Searches every table and the media directory for what a deleted user left behind."""

from datetime import timedelta

import pytest
from sqlalchemy import select, text

from dev.demo.accounts import get_demo_profile
from marquee.accounts.jobs import erase_deleted_data
from marquee.core.storage import get_profile_directory
from marquee.models.base import Base
from marquee.models.programs import Recipient, RosterInvitation
from tests.media.files import encode_jpeg

EVIDENCE_TABLES = {"reports", "retained_texts"}


def find_tables_containing(session, values):
    return {
        (table, value)
        for table in Base.metadata.tables.keys() - EVIDENCE_TABLES
        for value in values
        if session.scalar(
            text(f"SELECT count(*) FROM {table} t WHERE strpos(t::text, :value) > 0"),
            {"value": str(value)},
        )
    }


def list_file_paths(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]


@pytest.fixture
def run_sweep(clock, run_jobs):
    def advance_and_sweep():
        run_jobs()
        clock.shift(timedelta(days=30))
        erase_deleted_data()

    return advance_and_sweep


def test_sweep_leaves_nothing_of_a_student(
    client, session, settings, sign_in_as, request_export, run_jobs, run_sweep
):
    student = sign_in_as("student")
    profile = get_demo_profile(session, "Maya Torres")
    personal_values = [
        student.user.id,
        student.user.email,
        profile.id,
        profile.display_name,
        profile.bio[:40],
    ]
    export_id = request_export(student).json()["id"]
    run_jobs()
    assert len(find_tables_containing(session, personal_values)) > 15

    client.delete("/me", headers=student.headers)
    run_sweep()

    assert find_tables_containing(session, personal_values) == set()
    assert [
        path
        for path in list_file_paths(settings)
        if str(profile.id) in str(path) or export_id in str(path)
    ] == []


@pytest.mark.parametrize("account_name", ["parent", "recruiter", "leader"])
def test_sweep_leaves_nothing_of_an_adult(client, session, sign_in_as, run_sweep, account_name):
    adult = sign_in_as(account_name)
    personal_values = [adult.user.id, f",{adult.user.email}", adult.user.display_name]

    client.delete("/me", headers=adult.headers)
    run_sweep()

    assert find_tables_containing(session, personal_values) == set()


@pytest.fixture
def add_invitation(factory):
    def add_roster_invitation(**columns):
        defaults = {
            "organization_id": factory.create_leader().organization.id,
            "name": "Maya Torres",
            "recipient": Recipient.PARENT,
            "discipline": "soccer",
            "duplicate_key": "key",
            "imported_key": "key",
        }
        return factory.add_row(RosterInvitation(**defaults | columns))

    return add_roster_invitation


def test_sweep_covers_a_pending_roster_invitation(
    client, factory, session, add_invitation, run_sweep
):
    student = factory.create_student()
    add_invitation(email=student.user.email, recipient=Recipient.STUDENT)

    client.delete("/me", headers=student.headers)
    run_sweep()

    assert find_tables_containing(session, [student.user.email, "Maya Torres"]) == set()


def test_deleted_childs_invitation_goes_and_a_siblings_stays(
    client, factory, session, add_invitation
):
    profile = factory.create_profile(age=11)
    parent = factory.create_parent(profile)
    add_invitation(name="MAYA TORRES", parent_email=parent.user.email)
    add_invitation(name="Leo Torres", parent_email=parent.user.email)

    client.delete(f"/profiles/{profile.id}", headers=parent.headers)

    assert session.scalars(select(RosterInvitation.name)).all() == ["Leo Torres"]


def test_sweep_covers_a_parents_earlier_email(
    client, factory, session, add_invitation, read_emails, run_sweep
):
    student = factory.create_student()
    parent = factory.create_parent(student.profile, email="old@example.com")
    add_invitation(parent_email="old@example.com", profile_id=student.profile.id)
    new_address = {"email": "new@example.com"}
    client.post("/me/email/start", json=new_address, headers=parent.headers)
    code = read_emails("new@example.com")[0].subject.split()[0]
    client.post("/me/email/verify", json=new_address | {"code": code}, headers=parent.headers)

    client.delete("/me", headers=parent.headers)
    run_sweep()

    assert find_tables_containing(session, ["old@example.com"]) == set()


def test_sweep_removes_an_organization_that_nobody_uses(client, factory, session, run_sweep):
    client.delete("/me", headers=factory.create_recruiter().headers)
    run_sweep()

    assert find_tables_containing(session, ["Lakeview College"]) == set()


def test_sweep_keeps_a_program_that_has_students(client, factory, run_sweep):
    student = factory.create_student()

    client.delete("/me", headers=factory.create_leader(student.profile).headers)
    run_sweep()

    programs = client.get(f"/profiles/{student.profile.id}/programs", headers=student.headers)
    assert len(programs.json()["items"]) == 1


def test_sweep_removes_an_export_that_was_still_queued(
    client, factory, settings, request_export, run_sweep
):
    student = factory.create_student()
    request_export(student)

    client.delete("/me", headers=student.headers)
    run_sweep()

    assert list_file_paths(settings) == []


def test_sweep_removes_an_export_that_was_being_written(
    client, factory, settings, request_export, run_sweep, monkeypatch
):
    student = factory.create_student()
    request_export(student)
    monkeypatch.setattr(
        "marquee.accounts.export_archive.write_media_files",
        lambda *_: client.delete("/me", headers=student.headers),
    )

    run_sweep()

    assert list_file_paths(settings) == []


def test_sweep_removes_an_upload_that_was_still_queued(client, factory, run_sweep):
    student = factory.create_student()
    fields = {"title": "Photo", "kind": "image"}
    client.post("/media", data=fields, files={"file": encode_jpeg()}, headers=student.headers)

    client.delete("/me", headers=student.headers)
    run_sweep()

    assert not get_profile_directory(student.profile.id).exists()
