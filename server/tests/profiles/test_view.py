from datetime import timedelta

import pytest

from marquee.core.clock import get_now
from marquee.models.media import MediaStatus
from marquee.models.messaging import RequestStatus
from marquee.models.profiles import Visibility
from tests.profiles.helpers import build_event, build_stat, create_media, get_view, save_section


@pytest.fixture
def student(factory):
    return factory.create_student(visibility=Visibility.RECRUITERS)


@pytest.fixture
def recruiter(factory):
    return factory.create_recruiter()


def get_event_location(client, viewer, student):
    save_section(client, student, "schedule", items=[build_event(location="Field 4")])
    return get_view(client, viewer, student.profile).json()["upcomingEvents"][0]["location"]


def test_view_has_no_email_birth_date_or_parent(client, factory, student, recruiter):
    parent = factory.create_parent(student.profile)

    body = get_view(client, recruiter, student.profile).text

    private_values = [
        student.user.email,
        student.profile.birth_date.isoformat(),
        parent.user.email,
        parent.user.display_name,
    ]
    assert student.profile.display_name in body
    assert [value for value in private_values if value in body] == []


def test_preview_equals_the_recruiter_view(client, student, recruiter):
    save_section(client, student, "schedule", items=[build_event()])

    preview = get_view(client, student, student.profile).json()

    assert preview == get_view(client, recruiter, student.profile).json()


def test_view_lists_only_ready_media(client, factory, student, recruiter):
    for status in MediaStatus:
        create_media(factory, student.profile, title=status.value, status=status)

    media = get_view(client, recruiter, student.profile).json()["media"]

    assert [item["title"] for item in media] == ["ready"]


def test_view_leads_with_the_featured_item(client, factory, student, recruiter):
    create_media(factory, student.profile, sort_index=0)
    create_media(factory, student.profile, title="Best", sort_index=1, featured=True)

    assert get_view(client, recruiter, student.profile).json()["featuredMedia"]["title"] == "Best"


def test_view_lists_upcoming_events_soonest_first(client, student, recruiter):
    events = [
        build_event(title=title, startsAt=(get_now() + timedelta(days=days)).isoformat())
        for title, days in [("Later", 9), ("Past", -1), ("Sooner", 2)]
    ]
    save_section(client, student, "schedule", items=events)

    upcoming_events = get_view(client, recruiter, student.profile).json()["upcomingEvents"]

    assert [event["title"] for event in upcoming_events] == ["Sooner", "Later"]


def test_view_lists_the_latest_season_first(client, student, recruiter):
    items = [build_stat(season=season) for season in ["Career", "2025-26", "Fall 2026"]]
    save_section(client, student, "stats", items=items)

    stat_lines = get_view(client, recruiter, student.profile).json()["statLines"]

    assert [line["season"] for line in stat_lines] == ["Fall 2026", "2025-26", "Career"]


def test_recruiter_with_an_open_thread_sees_locations(client, factory, student, recruiter):
    factory.create_request(recruiter, student.profile, RequestStatus.ACCEPTED)

    assert get_event_location(client, recruiter, student) == "Field 4"


def test_pending_request_reveals_no_location(client, factory, student, recruiter):
    factory.create_request(recruiter, student.profile)

    assert get_event_location(client, recruiter, student) is None


def test_closed_thread_reveals_no_location(client, factory, student, recruiter):
    factory.create_request(recruiter, student.profile, RequestStatus.ACCEPTED, closed_at=get_now())

    assert get_event_location(client, recruiter, student) is None


def test_another_recruiters_thread_reveals_no_location(client, factory, student, recruiter):
    factory.create_request(factory.create_recruiter(), student.profile, RequestStatus.ACCEPTED)

    assert get_event_location(client, recruiter, student) is None


@pytest.mark.parametrize(
    ("visibility", "expected_statuses"),
    [("private", (404, 404)), ("program", (200, 404)), ("recruiters", (200, 200))],
)
def test_visibility_decides_for_leader_and_recruiter(
    client, factory, recruiter, visibility, expected_statuses
):
    profile = factory.create_profile(visibility=Visibility(visibility))
    viewers = (factory.create_leader(profile), recruiter)

    statuses = tuple(get_view(client, viewer, profile).status_code for viewer in viewers)

    assert statuses == expected_statuses


def test_statement_count_is_independent_of_row_count(
    client, factory, student, recruiter, executed_statements
):
    def count_view_statements():
        executed_statements.clear()
        get_view(client, recruiter, student.profile)
        return len(executed_statements)

    expected_count = count_view_statements()
    save_section(client, student, "stats", items=[build_stat() for _ in range(20)])
    for _ in range(5):
        create_media(factory, student.profile)

    assert count_view_statements() == expected_count
