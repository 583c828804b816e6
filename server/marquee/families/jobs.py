from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from marquee.core.clock import get_now
from marquee.core.jobs import celery_app, run_in_batches, schedule_job
from marquee.models.families import FamilyInvitation

BATCH_SIZE = 1000


def delete_expired_batch(session: Session) -> int:
    expired_ids = (
        select(FamilyInvitation.id)
        .where(FamilyInvitation.expires_at <= get_now())
        .limit(BATCH_SIZE)
    )
    statement = delete(FamilyInvitation).where(FamilyInvitation.id.in_(expired_ids))
    return len(session.scalars(statement.returning(FamilyInvitation.id)).all())


@celery_app.task
def purge_expired_family_invitations() -> None:
    run_in_batches(delete_expired_batch)


schedule_job(purge_expired_family_invitations, timedelta(hours=1))
