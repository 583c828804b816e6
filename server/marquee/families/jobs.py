from datetime import timedelta

from marquee.core.clock import get_now
from marquee.core.jobs import celery_app, delete_in_batches, schedule_job
from marquee.models.families import FamilyInvitation


@celery_app.task
def purge_expired_family_invitations() -> None:
    delete_in_batches(FamilyInvitation.id, FamilyInvitation.expires_at <= get_now())


schedule_job(purge_expired_family_invitations, timedelta(hours=1))
