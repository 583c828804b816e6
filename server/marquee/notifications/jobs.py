"""Delivers the outbox."""

from datetime import timedelta

import structlog
from celery.schedules import crontab
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from marquee.core import mail
from marquee.core.clock import get_now
from marquee.core.database import open_transaction
from marquee.core.jobs import celery_app, run_in_batches, schedule_job
from marquee.models.notifications import EmailStatus, OutboxEmail
from marquee.notifications.emails import EmailContent, render_email

FIRST_RETRY_DELAY = timedelta(minutes=1)
# The delay doubles, so the last attempt comes after about three days.
MAX_ATTEMPT_COUNT = 13
# Longer than any invitation lives, since an invitation shows its email's status.
STATUS_RETENTION = timedelta(days=100)

logger = structlog.get_logger()


def finish_delivery(email: OutboxEmail, status: EmailStatus) -> None:
    email.status = status
    email.recipient = None
    email.content = None


def deliver_next_email(session: Session) -> int:
    """One email per transaction, so a crash repeats at most one."""
    email = session.scalar(
        select(OutboxEmail)
        .where(
            OutboxEmail.status == EmailStatus.PENDING,
            OutboxEmail.next_attempt_at <= get_now(),
        )
        .order_by(OutboxEmail.is_bulk, OutboxEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email is None or email.recipient is None:
        return 0
    content = EmailContent.model_validate(email.content)
    try:
        mail.send_mail(render_email(email.id, email.recipient, content))
    except mail.MailServerUnavailableError:
        logger.exception("mail_server_unavailable")
        return 0
    except mail.MailRefusedError:
        finish_delivery(email, EmailStatus.BOUNCED)
    except mail.MailDeferredError:
        email.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**email.attempt_count
        email.attempt_count += 1
        if email.attempt_count >= MAX_ATTEMPT_COUNT:
            finish_delivery(email, EmailStatus.BOUNCED)
    else:
        finish_delivery(email, EmailStatus.SENT)
    return 1


@celery_app.task
def deliver_emails() -> None:
    run_in_batches(deliver_next_email)


@celery_app.task
def purge_outbox() -> None:
    with open_transaction() as session:
        session.execute(
            delete(OutboxEmail).where(OutboxEmail.created_at < get_now() - STATUS_RETENTION)
        )


schedule_job(deliver_emails, timedelta(seconds=30))
schedule_job(purge_outbox, crontab(hour=8, minute=10))
