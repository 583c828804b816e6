from datetime import timedelta

from marquee.core.jobs import celery_app, run_in_batches, schedule_job
from marquee.messaging.notices import send_due_emails
from marquee.messaging.requests import expire_request_batch


@celery_app.task
def expire_contact_requests() -> None:
    run_in_batches(expire_request_batch)


@celery_app.task
def send_unread_emails() -> None:
    run_in_batches(send_due_emails)


schedule_job(expire_contact_requests, timedelta(hours=1))
schedule_job(send_unread_emails, timedelta(minutes=1))
