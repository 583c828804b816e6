import json
import re
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import delete

from marquee.accounts.export_content import ACCOUNT_TABLES, PROFILE_TABLES
from marquee.accounts.jobs import retry_pending_exports
from marquee.models.base import Base
from marquee.models.discovery import SavedProfile
from marquee.models.families import ParentLink
from marquee.models.outreach import Application
from marquee.models.profiles import Visibility

# Bookkeeping, evidence for admins, and invitations, which hold other people's email addresses.
EXEMPT_TABLES = {
    "admin_actions",
    "auth_sessions",
    "data_exports",
    "digests",
    "family_invitations",
    "push_devices",
    "read_markers",
    "retained_texts",
    "roster_invitations",
    "task_sync_states",
    "unread_notices",
}


@pytest.fixture
def get_download_url(client, request_export, run_jobs):
    def export_and_get_url(actor, **fields):
        export_id = request_export(actor, **fields).json()["id"]
        run_jobs()
        return client.get(f"/exports/{export_id}", headers=actor.headers).json()["downloadUrl"]

    return export_and_get_url


@pytest.fixture
def download_archive(client, get_download_url):
    return lambda actor: ZipFile(BytesIO(client.get(get_download_url(actor)).content))


def read_documents(archive):
    return "".join(
        archive.read(name).decode() for name in archive.namelist() if name.endswith(".json")
    )


def test_export_has_the_media_files(factory, download_archive):
    student = factory.create_student()
    item = factory.create_ready_image(student.profile)

    assert download_archive(student).read(f"media/{item.id}.jpg") == b"image"


def test_export_covers_every_feature_that_the_student_used(sign_in_as, download_archive):
    document = json.loads(download_archive(sign_in_as("student")).read("profile.json"))

    filled_keys = {key for key, records in document.items() if records}

    assert filled_keys >= {
        "profile",
        "statLines",
        "tasks",
        "messages",
        "programs",
        "applications",
        "recommendations",
        "shareLinks",
    }


@pytest.mark.parametrize("account_name", ["student", "parent", "recruiter", "leader"])
def test_export_has_no_other_accounts_email(sign_in_as, download_archive, account_name):
    actor = sign_in_as(account_name)

    documents = read_documents(download_archive(actor))

    assert set(re.findall(r"[\w.-]+@example\.com", documents)) == {actor.user.email}


def test_export_omits_a_recruiters_note(factory, download_archive):
    student, recruiter = factory.create_student(), factory.create_recruiter()
    factory.add_row(
        SavedProfile(recruiter_id=recruiter.user.id, profile_id=student.profile.id, note="Too slow")
    )

    assert "Too slow" not in read_documents(download_archive(student))


def test_another_user_cannot_read_an_export(client, factory, request_export):
    export_id = request_export(factory.create_student()).json()["id"]

    response = client.get(
        f"/exports/{export_id}/download", headers=factory.create_student().headers
    )

    assert response.status_code == 404


def test_unlinked_parent_loses_an_earlier_export(client, factory, session, get_download_url):
    profile = factory.create_profile()
    url = get_download_url(factory.create_parent(profile), profileId=str(profile.id))

    session.execute(delete(ParentLink))

    assert client.get(url).status_code == 404


def test_export_expires_after_seven_days(client, factory, request_export, clock):
    student = factory.create_student()
    request_export(student)

    clock.shift(timedelta(days=7))

    assert client.get("/exports", headers=student.headers).json()["items"] == []


def test_export_whose_job_was_lost_is_retried(
    client, factory, request_export, queued_jobs, run_jobs
):
    student = factory.create_student()
    request_export(student)
    queued_jobs.clear()

    retry_pending_exports()
    run_jobs()

    assert client.get("/exports", headers=student.headers).json()["items"][0]["status"] == "ready"


def test_export_omits_the_email_of_an_applications_contact(factory, download_archive):
    student = factory.create_student()
    application = Application(
        profile_id=student.profile.id, school_name="Lakeview", contact_email="coach@example.edu"
    )
    factory.add_row(application)

    assert "coach@example.edu" not in read_documents(download_archive(student))


def test_recruiters_export_does_not_reveal_a_block(client, factory, download_archive):
    student = factory.create_student(visibility=Visibility.RECRUITERS)
    recruiter = factory.create_recruiter()
    factory.create_request(recruiter, student.profile)
    documents_before_block = read_documents(download_archive(recruiter))

    path = f"/profiles/{student.profile.id}/blocks/{recruiter.user.id}"
    client.put(path, headers=student.headers).raise_for_status()

    assert read_documents(download_archive(recruiter)) == documents_before_block


def test_every_table_of_a_user_or_profile_is_exported_or_exempt():
    owned_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.column.table.name in {"users", "student_profiles"} for key in table.foreign_keys)
    }
    exported_tables = {model.__tablename__ for _, model, *_ in ACCOUNT_TABLES + PROFILE_TABLES}

    assert owned_tables - exported_tables == EXEMPT_TABLES
