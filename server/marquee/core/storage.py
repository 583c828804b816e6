"""The layout of MEDIA_DIRECTORY. Erasing a profile removes its whole directory."""

from pathlib import Path
from uuid import UUID

from marquee.core.settings import get_settings


def get_profile_directory(profile_id: UUID) -> Path:
    return get_settings().media_directory / "profiles" / profile_id.hex[:2] / str(profile_id)


def get_exports_directory() -> Path:
    return get_settings().media_directory / "exports"
