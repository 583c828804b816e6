from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from marquee.accounts.erasure import erase_due_profiles, erase_due_users, erase_unused_organizations
from marquee.accounts.export_archive import remove_stale_archives, write_archive
from marquee.core.database import open_transaction
from marquee.core.jobs import (
    celery_app,
    enqueue_after_commit,
    run_in_batches,
    schedule_job,
)
from marquee.models.users import DataExport, ExportStatus


@celery_app.task
def build_export(export_id: str) -> None:
    with open_transaction() as session:
        write_archive(session, UUID(export_id))


@celery_app.task
def retry_pending_exports() -> None:
    with open_transaction() as session:
        pending = select(DataExport.id).where(DataExport.status == ExportStatus.PENDING)
        for export_id in session.scalars(pending):
            enqueue_after_commit(session, build_export, str(export_id))


@celery_app.task
def erase_deleted_data() -> None:
    run_in_batches(erase_due_profiles)
    run_in_batches(erase_due_users)
    with open_transaction() as session:
        erase_unused_organizations(session)
        remove_stale_archives(session)


schedule_job(retry_pending_exports, timedelta(minutes=5))
schedule_job(erase_deleted_data, timedelta(hours=1))
