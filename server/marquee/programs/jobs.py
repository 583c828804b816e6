"""Purges invitations that nobody accepted."""

from celery.schedules import crontab

from marquee.core.clock import get_now
from marquee.core.jobs import celery_app, delete_in_batches, schedule_job
from marquee.models.programs import LeaderInvitation, RosterInvitation
from marquee.programs.invitations import INVITATION_LIFETIME, IS_UNACCEPTED
from marquee.programs.leaders import build_unexpired_condition


@celery_app.task
def purge_program_invitations() -> None:
    is_expired = RosterInvitation.sent_at <= get_now() - INVITATION_LIFETIME
    delete_in_batches(RosterInvitation.id, IS_UNACCEPTED & is_expired)
    delete_in_batches(LeaderInvitation.id, ~build_unexpired_condition())


schedule_job(purge_program_invitations, crontab(hour=8, minute=25))
