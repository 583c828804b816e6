"""The completeness score: the share of eight required items that a profile has."""

from enum import StrEnum, auto

from marquee.core.schemas import ApiModel
from marquee.models.profiles import StudentProfile
from marquee.profiles.queries import ProfileRows


class CompletenessItem(StrEnum):
    FEATURED_MEDIA = auto()
    DISCIPLINE = auto()
    GRAD_YEAR = auto()
    POSITION_OR_FOCUS = auto()
    LOCATION = auto()
    GPA = auto()
    BIO = auto()
    AWARD_OR_CREDIT = auto()


class Completeness(ApiModel):
    percent: int
    filled_count: int
    total_count: int
    missing_items: list[CompletenessItem]


def compute_completeness(profile: StudentProfile, rows: ProfileRows) -> Completeness:
    is_filled_by_item = {
        CompletenessItem.FEATURED_MEDIA: any(item.featured for item in rows.ready_media),
        CompletenessItem.DISCIPLINE: bool(profile.discipline),
        CompletenessItem.GRAD_YEAR: profile.grad_year is not None,
        CompletenessItem.POSITION_OR_FOCUS: bool(profile.position_or_focus),
        CompletenessItem.LOCATION: bool(profile.city and profile.state),
        CompletenessItem.GPA: profile.gpa is not None,
        CompletenessItem.BIO: bool(profile.bio),
        CompletenessItem.AWARD_OR_CREDIT: bool(rows.awards or rows.credits),
    }
    filled_count = sum(is_filled_by_item.values())
    total_count = len(is_filled_by_item)
    return Completeness(
        percent=100 * filled_count // total_count,
        filled_count=filled_count,
        total_count=total_count,
        missing_items=[item for item, is_filled in is_filled_by_item.items() if not is_filled],
    )
