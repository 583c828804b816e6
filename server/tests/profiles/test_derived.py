from datetime import timedelta
from decimal import Decimal

import pytest

from marquee.core.clock import get_now
from marquee.models.media import MediaKind, MediaStatus
from marquee.profiles.derived import refresh_profile
from tests.profiles.helpers import (
    build_event,
    build_item,
    build_stat,
    create_media,
    get_profile,
    save_section,
)


@pytest.fixture
def student(factory):
    return factory.create_student()


def list_missing_items(client, student):
    return get_profile(client, student)["completeness"]["missingItems"]


class TestCompleteness:
    def test_fifth_of_eight_items_rounds_down_to_62(self, client, factory, session):
        student = factory.create_student(gpa=Decimal("3.6"), position_or_focus=["Forward"])

        response = save_section(client, student, "bio", bio="I love to play.")

        session.refresh(student.profile)
        assert response.json()["completeness"]["percent"] == student.profile.completeness == 62

    def test_all_eight_items_make_100(self, client, factory):
        student = factory.create_student(
            gpa=Decimal(3), position_or_focus=["Forward"], city="Austin", state="TX", bio="Hi"
        )
        create_media(factory, student.profile, featured=True)

        response = save_section(
            client, student, "awards", items=[build_item(title="MVP", year=2026)]
        )

        assert response.json()["completeness"]["percent"] == 100

    @pytest.mark.parametrize("columns", [{"city": "Austin"}, {"state": "TX"}])
    def test_location_needs_city_and_state(self, client, factory, columns):
        assert "location" in list_missing_items(client, factory.create_student(**columns))

    @pytest.mark.parametrize(
        "columns", [{"featured": False}, {"featured": True, "status": MediaStatus.UPLOADING}]
    )
    def test_media_must_be_featured_and_ready(self, client, factory, student, columns):
        create_media(factory, student.profile, **columns)

        assert "featured_media" in list_missing_items(client, student)

    def test_credit_counts_as_an_award_does(self, client, student):
        credit = build_item(role="Viola", production="Twelfth Night", year=2026)
        save_section(client, student, "credits", items=[credit])

        assert "award_or_credit" not in list_missing_items(client, student)

    def test_zero_gpa_counts(self, client, student):
        save_section(client, student, "academics", gpa=0)

        assert "gpa" not in list_missing_items(client, student)

    def test_blank_bio_does_not_count(self, client, student):
        save_section(client, student, "bio", bio=" \n ")

        assert "bio" in list_missing_items(client, student)


class TestSearchColumns:
    def test_gpa_is_normalized_to_a_4_point_scale(self, client, session, student):
        save_section(client, student, "academics", gpa=4.5, gpaScale=5)

        session.refresh(student.profile)
        assert student.profile.normalized_gpa == Decimal("3.6")

    @pytest.mark.parametrize(
        ("columns", "expected"),
        [({}, True), ({"status": MediaStatus.FAILED}, False), ({"kind": MediaKind.AUDIO}, False)],
    )
    def test_has_video_needs_a_ready_video(self, factory, session, student, columns, expected):
        create_media(factory, student.profile, **columns)

        refresh_profile(session, student.profile.id)

        assert student.profile.has_video is expected

    def test_featured_item_is_the_poster(self, factory, session, student):
        create_media(factory, student.profile, sort_index=0)
        featured = create_media(factory, student.profile, sort_index=1, featured=True)

        refresh_profile(session, student.profile.id)

        assert student.profile.poster_media_id == featured.id

    def test_photo_is_cleared_with_its_image(self, factory, session, student):
        image = create_media(factory, student.profile, kind=MediaKind.IMAGE)
        student.profile.photo_media_id = image.id
        session.delete(image)

        refresh_profile(session, student.profile.id)

        assert student.profile.photo_media_id is None

    def test_featured_stats_come_before_the_others(self, client, session, student):
        items = [build_stat(), build_stat(label="Assists", value="14", featured=True)]

        save_section(client, student, "stats", items=items)

        session.refresh(student.profile)
        assert student.profile.featured_stats == [{"label": "Assists", "value": "14"}]


class TestUpdatedAt:
    @pytest.mark.parametrize(
        ("name", "changes", "expected_to_advance"),
        [
            ("bio", {"bio": "New"}, True),
            ("stats", {"items": [build_stat()]}, True),
            ("schedule", {"items": [build_event()]}, True),
            ("basics", {}, False),
            ("academics", {}, False),
            ("schedule", {"items": [build_event(startsAt="2026-05-01T17:00:00Z")]}, False),
        ],
    )
    def test_advances_only_on_a_visible_change(
        self, client, clock, session, student, name, changes, expected_to_advance
    ):
        clock.shift(timedelta(hours=1))

        save_section(client, student, name, **changes)

        session.refresh(student.profile)
        assert (student.profile.updated_at == get_now()) is expected_to_advance
