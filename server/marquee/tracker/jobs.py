"""The daily task sync and the hourly digest run."""

from collections.abc import Callable
from uuid import UUID

from celery.schedules import crontab
from sqlalchemy.orm import Session

from marquee.core.database import open_transaction
from marquee.core.jobs import celery_app, run_in_batches, schedule_job
from marquee.tracker.digests import email_unclaimed_digests, record_digests
from marquee.tracker.seeding import sync_stale_profiles


def run_in_keyset_batches(process_batch: Callable[[Session, UUID | None], UUID | None]) -> None:
    """Call `process_batch` with the last id that it returned, until it returns None."""
    last_id = None
    while True:
        with open_transaction() as session:
            last_id = process_batch(session, last_id)
        if last_id is None:
            return


@celery_app.task
def sync_all_tasks() -> None:
    run_in_keyset_batches(sync_stale_profiles)


@celery_app.task
def send_digests() -> None:
    """Runs hourly, so that it reaches each time zone in its daytime."""
    run_in_keyset_batches(record_digests)
    run_in_batches(email_unclaimed_digests)


schedule_job(sync_all_tasks, crontab(hour=7, minute=20))
schedule_job(send_digests, crontab(minute=5))
