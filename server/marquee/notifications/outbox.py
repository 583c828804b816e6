"""Queues emails in the caller's transaction, so one is sent only if that transaction commits."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from marquee.core.jobs import enqueue_after_commit
from marquee.models.notifications import OutboxEmail
from marquee.notifications.emails import EmailContent
from marquee.notifications.jobs import deliver_emails


def queue_emails(
    session: Session, emails: Sequence[tuple[str, EmailContent]], *, is_bulk: bool = True
) -> list[UUID]:
    """Takes (recipient, content) pairs and returns their outbox ids in the same order."""
    email_ids = [uuid4() for _ in emails]
    if emails:
        rows = [
            {"id": email_id, "recipient": to, "content": content.model_dump(), "is_bulk": is_bulk}
            for email_id, (to, content) in zip(email_ids, emails, strict=True)
        ]
        session.execute(insert(OutboxEmail), rows)
        enqueue_after_commit(session, deliver_emails)
    return email_ids


def queue_email(session: Session, recipient: str, content: EmailContent) -> UUID:
    return queue_emails(session, [(recipient, content)], is_bulk=False)[0]


def cancel_queued_emails(session: Session, email_ids: Sequence[UUID]) -> None:
    session.execute(delete(OutboxEmail).where(OutboxEmail.id.in_(email_ids)))


def cancel_emails_to(session: Session, recipient: str) -> None:
    session.execute(delete(OutboxEmail).where(OutboxEmail.recipient == recipient))
