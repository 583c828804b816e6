"""Limits that the server enforces and that the app reads from GET /catalog."""

from marquee.core.body_limit import MEGABYTE
from marquee.core.schemas import ApiModel


class Limits(ApiModel):
    max_years_to_graduation: int
    video_bytes: int
    video_duration_sec: int
    audio_bytes: int
    image_bytes: int
    image_pixels: int
    document_bytes: int
    media_item_count: int
    section_row_count: int
    position_count: int
    test_score_count: int
    featured_stat_count: int
    film_link_count: int
    custom_task_count: int
    daily_request_count: int
    request_expiry_days: int
    roster_file_bytes: int
    roster_row_count: int


LIMITS = Limits(
    max_years_to_graduation=6,
    video_bytes=500 * MEGABYTE,
    video_duration_sec=600,
    audio_bytes=100 * MEGABYTE,
    image_bytes=20 * MEGABYTE,
    image_pixels=120_000_000,
    document_bytes=20 * MEGABYTE,
    media_item_count=40,
    section_row_count=200,
    position_count=5,
    test_score_count=20,
    featured_stat_count=3,
    film_link_count=5,
    custom_task_count=500,
    daily_request_count=20,
    request_expiry_days=30,
    roster_file_bytes=10 * MEGABYTE,
    roster_row_count=2000,
)
