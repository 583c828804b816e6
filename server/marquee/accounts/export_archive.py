"""Writes and removes export archives."""

from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import timedelta
from pathlib import Path
from uuid import UUID
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json
from sqlalchemy import delete, func, select, update
from sqlalchemy.orm import Session

from marquee.accounts.export_content import collect_account_data, collect_profile_data
from marquee.core.clock import get_now
from marquee.core.storage import get_exports_directory
from marquee.media.files import MediaVariant, get_variant_path
from marquee.models.media import MediaItem, MediaStatus
from marquee.models.users import DataExport, ExportStatus

EXPORT_LIFETIME = timedelta(days=7)


def get_archive_path(export_id: UUID) -> Path:
    return get_exports_directory() / f"{export_id}.zip"


@contextmanager
def create_archive(path: Path) -> Iterator[ZipFile]:
    """Deletes a partial archive, which would otherwise keep a full disk full."""
    path.parent.mkdir(exist_ok=True)
    try:
        with ZipFile(path, "w") as archive:
            yield archive
    except OSError:
        path.unlink(missing_ok=True)
        raise


def write_media_files(session: Session, archive: ZipFile, profile_id: UUID) -> None:
    for item in session.scalars(
        select(MediaItem).where(
            MediaItem.profile_id == profile_id, MediaItem.status == MediaStatus.READY
        )
    ):
        path = get_variant_path(item, MediaVariant.FILE)
        # The family can delete an item while the archive is written.
        with suppress(FileNotFoundError):
            archive.write(path, f"media/{item.id}{path.suffix}")


def write_archive(session: Session, export_id: UUID) -> None:
    """An advisory lock keeps out a second worker, but never delays an account deletion."""
    if not session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(str(export_id))))):
        return
    export = session.get(DataExport, export_id)
    if export is None or export.status == ExportStatus.READY:
        return
    documents = {"account.json": collect_account_data(session, export.user_id)}
    path = get_archive_path(export_id)
    with create_archive(path) as archive:
        if export.profile_id is not None:
            documents["profile.json"] = collect_profile_data(session, export.profile_id)
            write_media_files(session, archive, export.profile_id)
        for name, document in documents.items():
            archive.writestr(name, to_json(document, indent=2), ZIP_DEFLATED)
    session.execute(
        update(DataExport)
        .where(DataExport.id == export_id)
        .values(status=ExportStatus.READY, size_bytes=path.stat().st_size)
    )


def remove_stale_archives(session: Session) -> None:
    """Removes expired exports, and the archives of exports that a deletion removed."""
    session.execute(delete(DataExport).where(DataExport.created_at <= get_now() - EXPORT_LIFETIME))
    for path in get_exports_directory().glob("*.zip"):
        if session.get(DataExport, UUID(path.stem)) is None:
            path.unlink(missing_ok=True)
