"""The layout of MEDIA_DIRECTORY. Erasing a profile removes its whole directory."""

import errno
from pathlib import Path
from uuid import UUID

from marquee.core.settings import get_settings

DISK_FULL_ERROR_NUMBERS = frozenset({errno.ENOSPC, errno.EDQUOT})


def get_profile_directory(profile_id: UUID) -> Path:
    return get_settings().media_directory / "profiles" / profile_id.hex[:2] / str(profile_id)


def get_exports_directory() -> Path:
    return get_settings().media_directory / "exports"
