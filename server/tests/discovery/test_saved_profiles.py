from datetime import timedelta

import pytest
from sqlalchemy import func, select

from marquee.core.clock import get_now
from marquee.models.discovery import ProfileVisit
from marquee.models.profiles import ProfileStatus, Visibility


@pytest.fixture
def profile(create_listed_profile):
    return create_listed_profile("Maya Torres")


@pytest.fixture
def change_profile(factory, clock):
    def advance_updated_at(profile):
        clock.shift(timedelta(minutes=1))
        factory.update_row(profile, updated_at=get_now())

    return advance_updated_at


def test_saved_profile_starts_as_watching(profile, save_profile):
    saved = save_profile(profile).json()["saved"]

    assert saved == {"followed": False, "note": "", "status": "watching"}


def test_change_keeps_the_omitted_fields(profile, save_profile):
    save_profile(profile, note="Quick feet", followed=True)

    saved = save_profile(profile, status="offered").json()["saved"]

    assert saved == {"followed": True, "note": "Quick feet", "status": "offered"}


def test_saved_list_has_the_newest_save_first(
    create_listed_profile, save_profile, list_names, clock
):
    create_listed_profile("Not saved")
    save_profile(create_listed_profile("First"))
    clock.shift(timedelta(minutes=1))
    save_profile(create_listed_profile("Second"))

    assert list_names("/saved-profiles") == ["Second", "First"]


@pytest.mark.parametrize(
    ("change", "parameters"),
    [({"followed": True}, {"followedOnly": True}), ({"status": "offered"}, {"status": "offered"})],
)
def test_saved_list_filters(create_listed_profile, save_profile, list_names, change, parameters):
    save_profile(create_listed_profile("Match"), **change)
    save_profile(create_listed_profile("Other"))

    assert list_names("/saved-profiles", **parameters) == ["Match"]


def test_saved_list_continues_on_a_second_page(create_listed_profile, save_profile, get_json):
    for _ in range(21):
        save_profile(create_listed_profile())

    cursor = get_json("/saved-profiles")["nextCursor"]

    assert len(get_json("/saved-profiles", cursor=cursor)["items"]) == 1


def test_unsaved_profile_leaves_the_list(client, recruiter, profile, save_profile, list_names):
    save_profile(profile)

    client.delete(f"/saved-profiles/{profile.id}", headers=recruiter.headers)

    assert list_names("/saved-profiles") == []


def test_note_is_private_to_its_author(client, factory, profile, save_profile):
    save_profile(profile, note="Quick feet")

    response = client.get("/discover", headers=factory.create_recruiter().headers)

    assert response.json()["items"][0]["saved"] is None


def test_overlong_note_is_refused(profile, save_profile):
    assert save_profile(profile, note="x" * 2001).status_code == 422


def test_hidden_profile_cannot_be_saved(create_listed_profile, save_profile):
    assert save_profile(create_listed_profile(visibility=Visibility.PRIVATE)).status_code == 404


@pytest.mark.parametrize(
    "columns", [{"visibility": Visibility.PRIVATE}, {"status": ProfileStatus.DELETED}]
)
def test_profile_leaves_the_list_when_hidden(profile, save_profile, factory, list_names, columns):
    save_profile(profile)

    factory.update_row(profile, **columns)

    assert list_names("/saved-profiles") == []


def test_block_removes_the_card_and_its_update(
    client, profile, save_profile, change_profile, factory, recruiter, get_json
):
    save_profile(profile, followed=True)
    change_profile(profile)

    factory.create_block(recruiter, profile)

    assert get_json("/saved-profiles")["items"] == []
    assert get_json("/saved-profiles/update-count") == {"count": 0}
    assert client.get(f"/profiles/{profile.id}/card", headers=recruiter.headers).status_code == 404


@pytest.mark.parametrize("followed", [True, False])
def test_only_a_followed_profile_shows_an_update(
    profile, save_profile, change_profile, get_json, followed
):
    save_profile(profile, followed=followed)

    change_profile(profile)

    assert get_json("/saved-profiles")["items"][0]["hasUpdate"] is followed
    assert get_json("/saved-profiles/update-count") == {"count": int(followed)}


def test_visit_clears_the_update(profile, save_profile, change_profile, visit_profile, get_json):
    save_profile(profile, followed=True)
    change_profile(profile)

    visit_profile(profile)

    assert get_json(f"/profiles/{profile.id}/card")["hasUpdate"] is False


def test_note_edit_keeps_the_update(profile, save_profile, change_profile):
    save_profile(profile, followed=True)
    change_profile(profile)

    assert save_profile(profile, note="Call in March").json()["hasUpdate"] is True


def test_visit_marks_the_search_result_as_viewed(profile, visit_profile, get_json):
    visit_profile(profile)

    assert get_json("/discover")["items"][0]["isViewed"] is True


def test_visits_are_stored_once_a_day(profile, visit_profile, session, clock):
    visit_profile(profile)
    visit_profile(profile)
    clock.shift(timedelta(days=1))
    visit_profile(profile)

    assert session.scalar(select(func.count()).select_from(ProfileVisit)) == 2


def test_visit_to_a_hidden_profile_is_refused(create_listed_profile, visit_profile):
    assert visit_profile(create_listed_profile(visibility=Visibility.PRIVATE)).status_code == 404
