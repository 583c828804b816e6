from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from itertools import pairwise
from threading import Barrier

import pytest
from sqlalchemy import event

from marquee.core.clock import get_now
from marquee.core.database import get_engine
from marquee.models.profiles import ProfileStatus
from marquee.models.tracker import TaskStatus
from marquee.models.users import UserStatus
from marquee.tracker import digests
from marquee.tracker.jobs import send_digests, sync_all_tasks


@pytest.fixture
def recipient(factory, create_task):
    """A student with one task due today. The clock starts at noon in their time zone."""
    student = factory.create_student()
    create_task(student.profile)
    return student


@pytest.fixture
def register_device(client):
    def send_registration(actor):
        response = client.put("/me/device", json={"token": "phone"}, headers=actor.headers)
        response.raise_for_status()

    return send_registration


@pytest.fixture
def claim_digest(client):
    def send_claim(actor):
        return client.post("/me/digest/claim", headers=actor.headers).json()["digest"]

    return send_claim


def test_registered_device_receives_the_digest_instead_of_an_email(
    recipient, register_device, claim_digest, read_emails
):
    register_device(recipient)

    send_digests()

    assert claim_digest(recipient) == {
        "title": "1 task is waiting for you",
        "body": "A good place to start: “Film a reel”.",
    }
    assert read_emails() == []


def test_digest_mentions_tasks_of_the_coming_week(
    recipient, create_task, register_device, claim_digest
):
    create_task(recipient.profile, due_date=date(2027, 1, 18))
    create_task(recipient.profile, due_date=date(2027, 1, 19))
    register_device(recipient)

    send_digests()

    assert claim_digest(recipient)["body"].endswith("1 task is coming up this week.")


def test_concurrent_claims_receive_one_digest(recipient, register_device, claim_digest):
    register_device(recipient)
    send_digests()

    with ThreadPoolExecutor() as executor:
        claims = list(executor.map(claim_digest, [recipient] * 4))

    assert claims.count(None) == 3


def test_digest_is_emailed_without_a_device(recipient, read_emails):
    send_digests()

    [email] = read_emails(recipient.user.email)
    assert email.subject == "1 task is waiting for you"
    assert "Film a reel (due Jan 11)" in email.text


def test_signing_out_unregisters_the_device(client, recipient, register_device, read_emails):
    register_device(recipient)
    client.post("/auth/signout", headers=recipient.headers)

    send_digests()

    assert len(read_emails()) == 1


@pytest.mark.parametrize(("hours", "expected_count"), [(23, 0), (24, 1)])
def test_unclaimed_digest_is_emailed_after_24_hours(
    recipient, register_device, read_emails, clock, hours, expected_count
):
    register_device(recipient)
    send_digests()
    clock.shift(timedelta(hours=hours))

    send_digests()

    assert len(read_emails()) == expected_count


def test_emailed_digest_cannot_be_claimed(recipient, claim_digest):
    send_digests()

    assert claim_digest(recipient) is None


def test_claimed_digest_is_not_emailed(
    recipient, register_device, claim_digest, read_emails, clock
):
    register_device(recipient)
    send_digests()
    claim_digest(recipient)
    clock.shift(timedelta(days=1))

    send_digests()

    assert read_emails() == []


@pytest.mark.parametrize(
    "columns",
    [
        {"status": TaskStatus.DONE},
        {"due_date": date(2027, 1, 12)},
        {"due_date": None},
        {"archived": True},
    ],
)
def test_no_digest_when_nothing_is_due(factory, create_task, read_emails, columns):
    create_task(factory.create_student().profile, **columns)

    send_digests()

    assert read_emails() == []


@pytest.mark.parametrize(
    "columns", [{"reminders_enabled": False}, {"status": UserStatus.SUSPENDED}]
)
def test_no_digest_with_reminders_off_or_an_inactive_account(
    factory, recipient, read_emails, columns
):
    factory.update_row(recipient.user, **columns)

    send_digests()

    assert read_emails() == []


def test_turning_reminders_off_cancels_a_pending_digest(
    factory, recipient, register_device, claim_digest, read_emails, clock
):
    register_device(recipient)
    send_digests()
    factory.update_row(recipient.user, reminders_enabled=False)
    clock.shift(timedelta(days=1))

    assert claim_digest(recipient) is None
    send_digests()
    assert read_emails() == []


def test_finishing_the_task_cancels_a_pending_digest(
    recipient, register_device, claim_digest, list_tasks, patch_task
):
    register_device(recipient)
    send_digests()

    patch_task(recipient, list_tasks(recipient)["Film a reel"]["id"], status="done")

    assert claim_digest(recipient) is None


def test_no_digest_for_a_deleted_profile(factory, create_task, read_emails):
    profile = factory.create_profile(status=ProfileStatus.DELETED)
    factory.create_parent(profile)
    create_task(profile)

    send_digests()

    assert read_emails() == []


def test_no_digest_for_a_child_who_waits_for_a_parent(factory, create_task, read_emails):
    create_task(factory.create_student(age=12).profile)

    send_digests()

    assert read_emails() == []


def test_digest_waits_for_daytime_in_the_recipients_time_zone(
    factory, recipient, read_emails, clock
):
    factory.update_row(recipient.user, time_zone="Pacific/Honolulu")

    send_digests()
    assert read_emails() == []

    clock.shift(timedelta(hours=1))
    send_digests()
    assert len(read_emails()) == 1


def test_background_fetch_at_night_leaves_the_digest_for_the_morning(
    recipient, register_device, claim_digest, clock
):
    register_device(recipient)
    send_digests()

    clock.shift(timedelta(hours=14))
    assert claim_digest(recipient) is None

    clock.shift(timedelta(hours=8))
    assert claim_digest(recipient) is not None


def test_parent_gets_one_digest_for_siblings(factory, recipient, create_task, read_emails):
    sibling = factory.create_profile(age=11, display_name="Leo Torres")
    create_task(sibling, title="Record times")
    parent = factory.create_parent(recipient.profile, sibling)

    send_digests()

    [email] = read_emails(parent.user.email)
    assert email.subject == "2 tasks are waiting for Maya and Leo"
    assert "Leo: Record times" in email.text


def test_job_continues_past_the_first_batch(factory, create_task, read_emails, monkeypatch):
    monkeypatch.setattr(digests, "DIGEST_BATCH_SIZE", 2)
    for _ in range(5):
        create_task(factory.create_student().profile)

    send_digests()

    assert len(read_emails()) == 5


def test_two_jobs_that_select_the_same_recipient_send_one_digest(recipient, read_emails):
    barrier = Barrier(2, timeout=30)

    def wait_before_insert(connection, cursor, statement, *_):
        if statement.startswith("INSERT INTO digests"):
            barrier.wait()

    event.listen(get_engine(), "before_cursor_execute", wait_before_insert)
    try:
        with ThreadPoolExecutor() as executor:
            for job in [executor.submit(send_digests), executor.submit(send_digests)]:
                job.result()
    finally:
        event.remove(get_engine(), "before_cursor_execute", wait_before_insert)

    assert len(read_emails()) == 1


def test_overdue_task_gets_one_digest_a_week(recipient, read_emails, clock):
    delivery_times = []

    for _ in range(15 * 4):
        send_digests()
        if len(read_emails()) > len(delivery_times):
            delivery_times.append(get_now())
        clock.shift(timedelta(hours=6))

    intervals = [later - earlier for earlier, later in pairwise(delivery_times)]
    assert intervals == [timedelta(weeks=1)] * 2


def test_over_four_school_years_a_digest_is_sent_exactly_when_a_task_is_due(
    factory, register_device, claim_digest, list_tasks, patch_task, clock
):
    student = factory.create_student(grad_year=2030)
    register_device(student)
    outcomes = set()

    while get_now().date() < date(2030, 7, 1):
        sync_all_tasks()
        due_ids = [
            task["id"]
            for task in list_tasks(student).values()
            if task["status"] == "todo" and task["dueDate"] <= get_now().date().isoformat()
        ]
        send_digests()
        send_digests()
        claims = [claim_digest(student), claim_digest(student)]
        outcomes.add((bool(due_ids), len(claims) - claims.count(None)))
        for task_id in due_ids:
            patch_task(student, task_id, status="done")
        clock.shift(timedelta(weeks=3))

    assert outcomes == {(True, 1), (False, 0)}
