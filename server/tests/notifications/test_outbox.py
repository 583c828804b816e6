from datetime import timedelta

import pytest

from dev.inbox import find_free_port
from marquee.models.notifications import EmailStatus, OutboxEmail
from marquee.notifications.emails import EmailContent
from marquee.notifications.jobs import deliver_emails
from marquee.notifications.outbox import queue_email, queue_emails

CONTENT = EmailContent(subject="Hello", heading="Hello", paragraphs=["First line"])

pytestmark = pytest.mark.usefixtures("smtp_inbox")


def deliver_to(session, recipient, content=CONTENT):
    email_id = queue_email(session, recipient, content)
    deliver_emails()
    return session.get(OutboxEmail, email_id)


def test_sent_email_keeps_no_recipient_or_content(session):
    email = deliver_to(session, "maya@example.com")

    assert (email.status, email.recipient, email.content) == (EmailStatus.SENT, None, None)


def test_permanent_refusal_bounces(session):
    assert deliver_to(session, "bounce@example.com").status == EmailStatus.BOUNCED


def test_temporary_refusal_is_retried_later(session, clock):
    email = deliver_to(session, "defer@example.com")

    clock.shift(timedelta(minutes=1))
    deliver_emails()

    session.refresh(email)
    assert (email.status, email.attempt_count) == (EmailStatus.PENDING, 2)


def test_email_queued_during_an_smtp_outage_goes_out_afterwards(session, settings, smtp_inbox):
    working_port, settings.smtp_port = settings.smtp_port, find_free_port()
    deliver_to(session, "maya@example.com")

    settings.smtp_port = working_port
    deliver_emails()

    assert len(smtp_inbox.list_messages("maya@example.com")) == 1


def test_single_email_overtakes_bulk_mail(session, smtp_inbox):
    queue_emails(session, [("roster@example.com", CONTENT)])

    deliver_to(session, "code@example.com")

    assert [email.to for email in smtp_inbox.messages] == ["code@example.com", "roster@example.com"]


def test_markup_stays_text(session, smtp_inbox):
    deliver_to(session, "maya@example.com", CONTENT.model_copy(update={"heading": "<b>Hi</b>"}))

    assert "&lt;b&gt;Hi&lt;/b&gt;" in smtp_inbox.messages[0].html


def test_line_break_in_a_subject_adds_no_header(session, smtp_inbox):
    content = CONTENT.model_copy(update={"subject": "Hi\r\nBcc: x@example.com"})

    deliver_to(session, "maya@example.com", content)

    assert smtp_inbox.messages[0].subject == "Hi Bcc: x@example.com"


def test_link_page_opens_the_app(client):
    assert 'href="marquee://invitations/AB-CD"' in client.get("/open/invitations/AB-CD").text
