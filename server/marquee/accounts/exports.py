"""Requests, lists and serves data exports."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from marquee.access import policy
from marquee.access.caller import Caller
from marquee.access.profiles import resolve_profile_id
from marquee.access.rate_limits import RateLimit, consume_rate_limit
from marquee.access.signed_urls import sign_path
from marquee.accounts.deletion import load_profile_with_data_rights
from marquee.accounts.errors import ExportLimitError
from marquee.accounts.export_archive import EXPORT_LIFETIME, get_archive_path
from marquee.accounts.jobs import build_export
from marquee.accounts.schemas import ExportSummary, NewExport
from marquee.auth.users import lock_account
from marquee.core.clock import get_now
from marquee.core.errors import ConflictError, NotFoundError
from marquee.core.jobs import enqueue_after_commit
from marquee.models.profiles import StudentProfile
from marquee.models.users import DataExport, ExportStatus, Role

EXPORT_LIMIT = RateLimit("export", 5, timedelta(days=1), ExportLimitError)


def select_exports(caller: Caller) -> Select[DataExport]:
    """Access is checked on each read, so an unlinked parent loses an export made earlier."""
    permitted_profile_ids = select(StudentProfile.id).where(
        policy.build_data_rights_condition(caller)
    )
    return select(DataExport).where(
        DataExport.user_id == caller.id,
        DataExport.created_at > get_now() - EXPORT_LIFETIME,
        DataExport.profile_id.is_(None) | DataExport.profile_id.in_(permitted_profile_ids),
    )


def list_exports(session: Session, caller: Caller) -> list[DataExport]:
    return list(session.scalars(select_exports(caller).order_by(DataExport.created_at.desc())))


def load_export(session: Session, caller: Caller, export_id: UUID) -> DataExport:
    export = session.scalar(select_exports(caller).where(DataExport.id == export_id))
    if export is None:
        raise NotFoundError(f"Export {export_id} was not found")
    return export


def request_export(session: Session, caller: Caller, details: NewExport) -> DataExport:
    """A repeated details.id returns the same export, so a retry is safe."""
    lock_account(session, caller.id)
    if existing := session.get(DataExport, details.id):
        if existing.user_id != caller.id:
            raise ConflictError(f"id {details.id} belongs to another export", field="id")
        return load_export(session, caller, details.id)
    profile_id = details.profile_id
    if profile_id is not None or caller.role == Role.STUDENT:
        profile_id = resolve_profile_id(session, caller, profile_id)
        load_profile_with_data_rights(session, caller, profile_id)
    consume_rate_limit(session, EXPORT_LIMIT, caller.id)
    export = DataExport(id=details.id, user_id=caller.id, profile_id=profile_id)
    session.add(export)
    session.flush()
    enqueue_after_commit(session, build_export, str(export.id))
    return export


def get_download_path(export: DataExport) -> Path:
    if export.status != ExportStatus.READY:
        raise ConflictError(f"Export {export.id} is not ready")
    return get_archive_path(export.id)


def summarize_export(export: DataExport, caller: Caller) -> ExportSummary:
    is_ready = export.status == ExportStatus.READY
    return ExportSummary(
        id=export.id,
        profile_id=export.profile_id,
        status=export.status,
        size_bytes=export.size_bytes,
        created_at=export.created_at,
        expires_at=export.created_at + EXPORT_LIFETIME,
        download_url=sign_path(caller, f"/exports/{export.id}/download") if is_ready else None,
    )
