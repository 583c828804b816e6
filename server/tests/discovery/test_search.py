from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest

from marquee.core.clock import get_now
from marquee.discovery import search
from marquee.models.profiles import ProfileStatus, Visibility


def test_pending_recruiter_cannot_search(client, factory):
    response = client.get("/discover", headers=factory.create_recruiter(verified=False).headers)

    assert (response.status_code, response.json()["code"]) == (403, "verification_pending")


def test_leader_cannot_search(client, factory):
    assert client.get("/discover", headers=factory.create_leader().headers).status_code == 403


@pytest.mark.parametrize(
    "columns",
    [
        {"visibility": Visibility.PRIVATE},
        {"visibility": Visibility.PROGRAM},
        {"status": ProfileStatus.DELETED},
        {"status": ProfileStatus.SUSPENDED},
        {"age": 12},
    ],
)
def test_hidden_profile_is_neither_listed_nor_counted(create_listed_profile, get_json, columns):
    create_listed_profile(**columns)

    assert get_json("/discover")["items"] == []
    assert get_json("/discover/count")["count"] == 0


def test_under_13_profile_with_a_parent_is_listed(create_listed_profile, factory, list_names):
    factory.create_parent(create_listed_profile("Leo Torres", age=11, grad_year=None))

    assert list_names("/discover") == ["Leo Torres"]


def test_profile_is_listed_from_the_13th_birthday(create_listed_profile, list_names, clock):
    create_listed_profile("Leo Torres", age=12)
    assert list_names("/discover") == []

    clock.shift(timedelta(days=340))

    assert list_names("/discover") == ["Leo Torres"]


def test_block_hides_the_profile_from_that_recruiter_only(
    create_listed_profile, factory, recruiter, list_names
):
    factory.create_block(recruiter, create_listed_profile("Blocked this recruiter"))
    factory.create_block(factory.create_recruiter(), create_listed_profile("Blocked another"))

    assert list_names("/discover") == ["Blocked another"]


def test_card_shows_the_profile_summary(create_listed_profile, get_json):
    profile = create_listed_profile(
        city="Austin",
        state="TX",
        position_or_focus=["Midfielder"],
        gpa=Decimal("4.5"),
        gpa_scale=5,
        featured_stats=[{"label": "Assists", "value": "14"}],
    )

    assert get_json("/discover")["items"] == [
        {
            "id": str(profile.id),
            "displayName": "Maya Torres",
            "track": "athlete",
            "discipline": "soccer",
            "disciplineLabel": "Soccer",
            "disciplineIcon": "football",
            "positionOrFocus": ["Midfielder"],
            "gradYear": 2028,
            "location": "Austin, TX",
            "gpa": 4.5,
            "gpaScale": 5,
            "hasVideo": False,
            "featuredStats": [{"label": "Assists", "value": "14"}],
            "poster": None,
            "updatedAt": "2027-01-11T18:00:00Z",
            "isViewed": False,
            "hasUpdate": False,
            "saved": None,
        }
    ]


def test_card_poster_falls_back_to_the_photo(create_listed_profile, get_json):
    profile = create_listed_profile(photo_media_id=uuid4())

    poster = get_json("/discover")["items"][0]["poster"]

    assert poster["url"].startswith(f"/media/{profile.photo_media_id}/stream?grant=")


def test_default_order_is_most_recently_updated(create_listed_profile, list_names):
    create_listed_profile("Older", updated_at=get_now() - timedelta(days=1))
    create_listed_profile("Newer")

    assert list_names("/discover") == ["Newer", "Older"]


def test_gpa_order_puts_a_missing_gpa_last(create_listed_profile, list_names):
    create_listed_profile("Missing")
    create_listed_profile("Zero", normalized_gpa=Decimal(0))
    create_listed_profile("High", normalized_gpa=Decimal("3.9"))

    assert list_names("/discover", sort="gpa") == ["High", "Zero", "Missing"]


@pytest.mark.parametrize("sort", ["updated", "gpa"])
def test_pages_list_each_profile_once_despite_ties(create_listed_profile, get_json, sort):
    gpas = [None, Decimal("3.5"), Decimal(4)]
    profiles = [create_listed_profile(normalized_gpa=gpas[index % 3]) for index in range(45)]

    pages = [get_json("/discover", sort=sort)]
    while pages[-1]["nextCursor"]:
        pages.append(get_json("/discover", sort=sort, cursor=pages[-1]["nextCursor"]))

    listed_ids = [card["id"] for page in pages for card in page["items"]]
    assert sorted(listed_ids) == sorted(str(profile.id) for profile in profiles)


def test_page_takes_one_query_after_authentication(
    create_listed_profile, save_profile, get_json, executed_statements
):
    for _ in range(3):
        save_profile(create_listed_profile(poster_media_id=uuid4()))
    executed_statements.clear()

    get_json("/discover")

    assert len(executed_statements) == 2


@pytest.mark.parametrize(("profile_count", "is_capped"), [(3, False), (4, True)])
def test_count_stops_at_the_cap(
    create_listed_profile, get_json, monkeypatch, profile_count, is_capped
):
    monkeypatch.setattr(search, "MATCH_COUNT_CAP", 3)
    for _ in range(profile_count):
        create_listed_profile()

    assert get_json("/discover/count") == {"count": 3, "isCapped": is_capped}


def test_count_applies_the_filters(create_listed_profile, get_json):
    create_listed_profile("Maya Torres", state="TX", position_or_focus=["Forward"])
    create_listed_profile("Maya Ellis", state="OH", position_or_focus=["Forward"])

    count = get_json("/discover/count", state="TX", name="maya", positionOrFocus="Forward")

    assert count["count"] == 1
