"""Purges invitations that nobody accepted."""

from celery.schedules import crontab
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from marquee.core.clock import get_now
from marquee.core.database import open_transaction
from marquee.core.jobs import celery_app, run_in_batches, schedule_job
from marquee.models.programs import LeaderInvitation, RosterInvitation
from marquee.programs.invitations import INVITATION_LIFETIME, IS_UNACCEPTED
from marquee.programs.leaders import build_unexpired_condition

BATCH_SIZE = 1000


def purge_roster_invitation_batch(session: Session) -> int:
    is_expired = IS_UNACCEPTED & (RosterInvitation.sent_at <= get_now() - INVITATION_LIFETIME)
    batch_ids = select(RosterInvitation.id).where(is_expired).limit(BATCH_SIZE)
    deleted_ids = session.scalars(
        delete(RosterInvitation)
        .where(RosterInvitation.id.in_(batch_ids), is_expired)
        .returning(RosterInvitation.id)
    )
    return len(deleted_ids.all())


@celery_app.task
def purge_program_invitations() -> None:
    run_in_batches(purge_roster_invitation_batch)
    with open_transaction() as session:
        session.execute(delete(LeaderInvitation).where(~build_unexpired_condition()))


schedule_job(purge_program_invitations, crontab(hour=8, minute=25))
