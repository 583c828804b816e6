"""The daily task sync and the hourly digest run."""

from celery.schedules import crontab

from marquee.core.jobs import celery_app, run_in_batches, run_in_keyset_batches, schedule_job
from marquee.tracker.digests import email_unclaimed_digests, record_digests
from marquee.tracker.seeding import sync_stale_profiles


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
