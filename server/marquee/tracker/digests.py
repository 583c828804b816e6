"""The weekly digest: recorded by a job, then claimed by one device or sent by email."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from marquee.access.caller import Caller
from marquee.core.clock import get_now
from marquee.core.events import Event, EventKind, publish_events
from marquee.models.tracker import Digest, DigestStatus, PushDevice
from marquee.models.users import User
from marquee.notifications.outbox import queue_emails
from marquee.tracker.digest_text import build_email, build_notification
from marquee.tracker.due_tasks import (
    build_daytime_date,
    build_has_due_task_condition,
    load_digest_tasks,
)
from marquee.tracker.schemas import DigestResponse

# Counted from delivery, so it also enforces the limit of one reminder a day.
DIGEST_INTERVAL = timedelta(weeks=1)
EMAIL_FALLBACK_DELAY = timedelta(hours=24)
DIGEST_BATCH_SIZE = 500

IS_PENDING = Digest.status == DigestStatus.PENDING


def register_device(session: Session, caller: Caller, token: str) -> None:
    session.execute(
        insert(PushDevice)
        .values(auth_session_id=caller.session_id, user_id=caller.id, token=token)
        .on_conflict_do_update(index_elements=["auth_session_id"], set_={"token": token})
    )


def build_is_replaceable_condition() -> ColumnElement[bool]:
    return ~IS_PENDING & (Digest.status_changed_at <= get_now() - DIGEST_INTERVAL)


def record_digests(session: Session, after_id: UUID | None) -> UUID | None:
    """Record one batch of digests. Return its last user id, or None when no user is left."""
    statement = (
        select(User.id)
        .where(
            ~exists().where(Digest.user_id == User.id, ~build_is_replaceable_condition()),
            build_has_due_task_condition(),
        )
        .order_by(User.id)
        .limit(DIGEST_BATCH_SIZE)
    )
    if after_id:
        statement = statement.where(User.id > after_id)
    user_ids = session.scalars(statement).all()
    if not user_ids:
        return None

    pending = {"status": DigestStatus.PENDING, "status_changed_at": get_now()}
    # The conflict clause repeats the check under a row lock, so concurrent jobs record one digest.
    recorded_ids = session.scalars(
        insert(Digest)
        .values([{"user_id": user_id, **pending} for user_id in user_ids])
        .on_conflict_do_update(
            index_elements=["user_id"], set_=pending, where=build_is_replaceable_condition()
        )
        .returning(Digest.user_id)
    )
    publish_events(
        session,
        [
            Event(user_id=user_id, kind=EventKind.DIGEST, resource_id=user_id)
            for user_id in recorded_ids
        ],
    )
    return user_ids[-1]


def mark_delivered(digest: Digest, status: DigestStatus) -> None:
    digest.status = status
    digest.status_changed_at = get_now()


def claim_digest(session: Session, user_id: UUID) -> DigestResponse | None:
    digest = session.scalar(
        select(Digest).where(Digest.user_id == user_id, IS_PENDING).with_for_update()
    )
    if digest is None:
        return None
    # Empty at night, with reminders off, and when nothing is due any more.
    tasks = load_digest_tasks(session, [user_id]).get(user_id)
    if not tasks:
        return None
    mark_delivered(digest, DigestStatus.PUSHED)
    return build_notification(tasks)


def email_unclaimed_digests(session: Session) -> int:
    """Email one batch of digests that no device will claim. Return the batch's size."""
    has_device = exists().where(PushDevice.user_id == Digest.user_id)
    is_unclaimed = Digest.status_changed_at <= get_now() - EMAIL_FALLBACK_DELAY
    rows = session.execute(
        select(Digest, User.email)
        .join(User)
        .where(IS_PENDING, ~has_device | is_unclaimed, build_daytime_date().is_not(None))
        .limit(DIGEST_BATCH_SIZE)
        .with_for_update(of=Digest, skip_locked=True)
    ).all()
    tasks_by_user = load_digest_tasks(session, [digest.user_id for digest, _ in rows])

    emails = []
    for digest, email in rows:
        if tasks := tasks_by_user.get(digest.user_id):
            emails.append((email, build_email(tasks)))
            mark_delivered(digest, DigestStatus.EMAILED)
        else:
            session.delete(digest)
    queue_emails(session, emails)
    return len(rows)
