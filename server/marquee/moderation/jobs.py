from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete

from marquee.core.clock import get_now
from marquee.core.database import open_transaction
from marquee.core.jobs import celery_app, schedule_job
from marquee.models.moderation import Report, RetainedText

REPORT_RETENTION = timedelta(days=365)


@celery_app.task
def purge_expired_evidence() -> None:
    now = get_now()
    with open_transaction() as session:
        session.execute(delete(Report).where(Report.created_at <= now - REPORT_RETENTION))
        session.execute(delete(RetainedText).where(RetainedText.expires_at <= now))


schedule_job(purge_expired_evidence, crontab(hour=8, minute=20))
