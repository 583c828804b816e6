"""Columns computed from a profile and its child rows, so that a search reads one table."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.orm import Session

from marquee.access.profiles import lock_profile
from marquee.catalog.limits import LIMITS
from marquee.core.clock import get_now
from marquee.models.media import MediaItem, MediaKind
from marquee.models.profiles import Credit, StatLine, StudentProfile
from marquee.profiles.completeness import compute_completeness
from marquee.profiles.media_items import KINDS_WITH_POSTER
from marquee.profiles.queries import load_profile_rows

NORMALIZED_GPA_SCALE = 4


def refresh_profile(session: Session, profile_id: UUID, *, is_visible_change: bool = True) -> None:
    """Recomputes the derived columns. is_visible_change also advances updated_at."""
    profile = lock_profile(session, profile_id)
    rows = load_profile_rows(session, profile_id)
    poster = select_poster_media(rows.ready_media)
    image_ids = {item.id for item in rows.ready_media if item.kind == MediaKind.IMAGE}

    profile.completeness = compute_completeness(profile, rows).percent
    profile.normalized_gpa = normalize_gpa(profile)
    profile.has_video = any(item.kind == MediaKind.VIDEO for item in rows.ready_media)
    profile.poster_media_id = poster.id if poster else None
    profile.poster_duration_sec = poster.duration_sec if poster else None
    profile.featured_stats = select_featured_stats(rows.stat_lines, rows.credits)
    if profile.photo_media_id not in image_ids:
        profile.photo_media_id = None
    if is_visible_change:
        profile.updated_at = get_now()
    session.flush()


def normalize_gpa(profile: StudentProfile) -> Decimal | None:
    if profile.gpa is None:
        return None
    return profile.gpa * NORMALIZED_GPA_SCALE / profile.gpa_scale


def select_poster_media(ready_media: Sequence[MediaItem]) -> MediaItem | None:
    """Returns the first featured video or image, or else the first video."""
    visual_media = [item for item in ready_media if item.kind in KINDS_WITH_POSTER]
    featured_media = [item for item in visual_media if item.featured]
    videos = [item for item in visual_media if item.kind == MediaKind.VIDEO]
    return next(iter(featured_media or videos), None)


def select_featured_stats(
    stat_lines: Sequence[StatLine], credits: Sequence[Credit]
) -> list[dict[str, str]]:
    """Returns the featured stat lines, or else the first ones, or else the credit count."""
    selected_lines = [line for line in stat_lines if line.featured] or stat_lines
    if not selected_lines and credits:
        return [{"label": "Credit" if len(credits) == 1 else "Credits", "value": str(len(credits))}]
    return [
        {"label": line.label, "value": line.value}
        for line in selected_lines[: LIMITS.featured_stat_count]
    ]
