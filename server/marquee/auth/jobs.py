from datetime import timedelta

from sqlalchemy import delete

from marquee.core.clock import get_now
from marquee.core.database import open_transaction
from marquee.core.jobs import celery_app, schedule_job
from marquee.models.users import AuthSession, RateLimitEvent, SignInCode

# An expired code's row still holds the failure count, which a resend must not reset.
FAILURE_COUNT_RETENTION = timedelta(days=1)


@celery_app.task
def purge_expired_credentials() -> None:
    now = get_now()
    with open_transaction() as session:
        session.execute(delete(AuthSession).where(AuthSession.expires_at < now))
        session.execute(delete(RateLimitEvent).where(RateLimitEvent.expires_at < now))
        session.execute(
            delete(SignInCode).where(SignInCode.expires_at < now - FAILURE_COUNT_RETENTION)
        )


schedule_job(purge_expired_credentials, timedelta(hours=1))
