import pytest

from marquee.messaging.jobs import send_unread_emails
from marquee.messaging.notices import EMAIL_DELAY
from marquee.models.profiles import Visibility


@pytest.fixture
def collect_emails(clock, read_emails):
    """Lets the email delay pass, and returns every email that the actor has received."""

    def run_job_and_list(actor):
        clock.shift(EMAIL_DELAY)
        send_unread_emails()
        return read_emails(actor.user.email)

    return run_job_and_list


def test_email_has_no_message_text(api, recruiter, student, thread, collect_emails):
    api.send_message(recruiter, thread, "Scholarship details")

    [email] = collect_emails(student)

    assert email.subject == "You have a new message on Marquee"
    assert "Scholarship" not in email.text


def test_further_unread_messages_send_no_email(api, recruiter, student, thread, collect_emails):
    api.send_message(recruiter, thread)
    collect_emails(student)

    api.send_message(recruiter, thread)

    assert len(collect_emails(student)) == 1


def test_message_after_reading_sends_new_email(api, recruiter, student, thread, collect_emails):
    api.send_message(recruiter, thread)
    collect_emails(student)
    api.mark_read(student, thread, 1)

    api.send_message(recruiter, thread)

    assert len(collect_emails(student)) == 2


def test_no_email_before_delay(api, recruiter, thread, read_emails):
    api.send_message(recruiter, thread)

    send_unread_emails()

    assert read_emails() == []


def test_only_participants_who_are_away_get_email(
    api, recruiter, student, parent, thread, collect_emails
):
    api.send_message(recruiter, thread)

    api.mark_read(student, thread, 1)

    assert [len(collect_emails(actor)) for actor in (recruiter, student, parent)] == [0, 0, 1]


def test_message_toggle_is_respected(api, factory, recruiter, student, thread, collect_emails):
    api.send_message(recruiter, thread)

    factory.update_row(student.user, message_emails_enabled=False)

    assert collect_emails(student) == []


def test_request_toggle_is_respected(api, factory, recruiter, student, collect_emails):
    factory.update_row(student.user, request_emails_enabled=False)

    api.create_request(recruiter, student.profile)

    assert collect_emails(student) == []


def test_simultaneous_requests_share_one_email(api, factory, student, collect_emails):
    for _ in range(3):
        api.create_request(factory.create_recruiter(), student.profile)

    subjects = [email.subject for email in collect_emails(student)]

    assert subjects == ["A recruiter would like to get in touch on Marquee"]


def test_recruiter_is_told_of_acceptance(api, recruiter, student, pending_request, collect_emails):
    api.post_action(student, pending_request, "accept")

    [email] = collect_emails(recruiter)

    assert email.subject == "Your contact request was accepted on Marquee"


def test_blocked_recruiter_gets_no_email(api, recruiter, student, thread, collect_emails):
    api.send_message(student, thread)

    api.block_recruiter(student, student.profile, recruiter)

    assert collect_emails(recruiter) == []


def test_request_for_a_child_under_13_is_emailed_only_to_the_parent(
    api, factory, recruiter, collect_emails
):
    child = factory.create_student(age=12, visibility=Visibility.RECRUITERS)
    parent = factory.create_parent(child.profile)

    api.create_request(recruiter, child.profile)

    assert (len(collect_emails(parent)), len(collect_emails(child))) == (1, 0)
