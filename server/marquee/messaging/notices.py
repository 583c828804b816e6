"""One email, without message text, for a participant who leaves new activity unopened."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.age import CONSENT_AGE
from marquee.access.policy import build_age_condition
from marquee.core.clock import get_now
from marquee.messaging.participants import list_participants
from marquee.models.messaging import ContactRequest, NoticeKind, RequestStatus, UnreadNotice
from marquee.models.profiles import StudentProfile
from marquee.models.users import User, UserStatus
from marquee.notifications.emails import EmailContent, build_app_action
from marquee.notifications.outbox import queue_emails

EMAIL_DELAY = timedelta(minutes=5)
BATCH_SIZE = 500


@dataclass(frozen=True)
class NoticeText:
    subject: str
    paragraph: str


NOTICE_TEXTS = {
    NoticeKind.REQUEST: NoticeText(
        "A recruiter would like to get in touch",
        "A verified recruiter sent a contact request. They can't write again unless you accept.",
    ),
    NoticeKind.ACCEPTANCE: NoticeText(
        "Your contact request was accepted", "The conversation is open, so you can say hello."
    ),
    NoticeKind.MESSAGE: NoticeText(
        "You have a new message", "For everyone's privacy, messages stay inside Marquee."
    ),
}


def add_notices(
    session: Session, request_id: UUID, user_ids: Collection[UUID], kind: NoticeKind
) -> None:
    email_due_at = get_now() + EMAIL_DELAY
    rows = [
        {"request_id": request_id, "user_id": user_id, "kind": kind, "email_due_at": email_due_at}
        for user_id in user_ids
    ]
    if rows:
        session.execute(insert(UnreadNotice).values(rows).on_conflict_do_nothing())


def clear_notices(session: Session, request_id: UUID, user_id: UUID) -> None:
    session.execute(
        delete(UnreadNotice).where(
            UnreadNotice.request_id == request_id, UnreadNotice.user_id == user_id
        )
    )


def build_notice_email(kind: NoticeKind) -> EmailContent:
    text = NOTICE_TEXTS[kind]
    return EmailContent(
        subject=f"{text.subject} on Marquee",
        heading=text.subject,
        paragraphs=[text.paragraph],
        action=build_app_action("Open your inbox", "inbox"),
        footer="You can turn these emails off in Settings.",
    )


def is_email_enabled(user: User, kind: NoticeKind) -> bool:
    if user.status != UserStatus.ACTIVE:
        return False
    if kind == NoticeKind.MESSAGE:
        return user.message_emails_enabled
    return user.request_emails_enabled


def is_notice_current(request: ContactRequest, kind: NoticeKind) -> bool:
    if kind == NoticeKind.REQUEST:
        return request.status == RequestStatus.PENDING
    return request.closed_at is None


def send_due_emails(session: Session) -> int:
    """Handles one batch of notices and returns its size. A user gets one email per batch."""
    # A child under 13 cannot answer a recruiter, so only the parents are emailed.
    is_child = exists().where(StudentProfile.user_id == User.id, ~build_age_condition(CONSENT_AGE))
    rows = session.execute(
        select(UnreadNotice, User, ContactRequest, is_child)
        .join(User, User.id == UnreadNotice.user_id)
        .join(ContactRequest, ContactRequest.id == UnreadNotice.request_id)
        .where(UnreadNotice.email_due_at <= get_now())
        .order_by(UnreadNotice.email_due_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=UnreadNotice, skip_locked=True)
    ).all()
    participants = list_participants(session, {row.ContactRequest.id for row in rows})
    emails: dict[str, EmailContent] = {}
    for notice, user, request, is_recipient_child in rows:
        notice.email_due_at = None
        if (
            (request.id, user.id) in participants
            and not is_recipient_child
            and is_email_enabled(user, notice.kind)
            and is_notice_current(request, notice.kind)
        ):
            emails[user.email] = build_notice_email(notice.kind)
    queue_emails(session, list(emails.items()))
    return len(rows)
