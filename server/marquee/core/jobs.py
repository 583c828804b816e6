"""The Celery application, and the two ways to run a job: after a commit or on a schedule."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

import structlog
from celery import Celery, Task
from celery.schedules import crontab
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from marquee.core.database import open_transaction, run_after_commit
from marquee.core.settings import Settings

DEFAULT_QUEUE = "default"
# Transcodes and exports take minutes, so a deployment can keep them away from sign-in emails.
FILES_QUEUE = "files"
DELETE_BATCH_SIZE = 1000
REDIS_TRANSPORT_OPTIONS = {
    # A request publishes its jobs before it answers, so it must not wait for an absent broker.
    "max_retries": 0,
    "socket_connect_timeout": 2,
    "socket_timeout": 2,
    # With emulation, Kombu crashes a worker that holds a message when Redis restarts. The sweeps
    # repeat a lost job sooner than Redis would redeliver it.
    "ack_emulation": False,
}

logger = structlog.get_logger()
celery_app = Celery("marquee")
celery_app.conf.update(
    task_default_queue=DEFAULT_QUEUE,
    task_routes={
        "marquee.accounts.jobs.build_export": {"queue": FILES_QUEUE},
        "marquee.accounts.jobs.erase_deleted_data": {"queue": FILES_QUEUE},
        "marquee.media.jobs.process_media_item": {"queue": FILES_QUEUE},
    },
    task_ignore_result=True,
    task_publish_retry=False,
    worker_prefetch_multiplier=1,
    broker_connection_retry_on_startup=True,
    broker_connection_max_retries=None,
    beat_schedule={},
)


def configure_broker(settings: Settings) -> None:
    is_redis = settings.celery_broker_url.startswith("redis")
    celery_app.conf.update(
        broker_url=settings.celery_broker_url,
        broker_transport_options=REDIS_TRANSPORT_OPTIONS if is_redis else {},
    )


def schedule_job(job: "Task[Any, Any]", schedule: timedelta | crontab) -> None:
    celery_app.conf.beat_schedule[job.name] = {"task": job.name, "schedule": schedule}


def publish_job(job: "Task[Any, Any]", arguments: tuple[str, ...]) -> None:
    """The caller's write is already committed, so no broker failure may fail its request."""
    try:
        job.apply_async(arguments)
    except Exception:
        logger.exception("job_publish_failed", job=job.name)


def enqueue_after_commit(session: Session, job: "Task[Any, Any]", *arguments: str) -> None:
    """The job must be idempotent, and a scheduled sweep must cover a lost message."""
    run_after_commit(session, partial(publish_job, job, arguments))


def run_in_batches(process_batch: Callable[[Session], int]) -> None:
    """Calls process_batch, each time in a new transaction, until it reports zero rows."""
    while True:
        with open_transaction() as session:
            if process_batch(session) == 0:
                return


def run_in_keyset_batches(process_batch: Callable[[Session, UUID | None], UUID | None]) -> None:
    """Calls process_batch with the last id that it returned, until it returns None."""
    last_id = None
    while True:
        with open_transaction() as session:
            last_id = process_batch(session, last_id)
        if last_id is None:
            return


def delete_in_batches(
    id_column: InstrumentedAttribute[UUID], condition: ColumnElement[bool]
) -> None:
    """Deletes the rows of id_column's table that meet `condition`."""
    batch_ids = select(id_column).where(condition).limit(DELETE_BATCH_SIZE)
    # Repeating the condition spares a row that changed while the statement waited for its lock.
    statement = delete(id_column.class_).where(id_column.in_(batch_ids), condition)
    run_in_batches(lambda session: len(session.scalars(statement.returning(id_column)).all()))
