from datetime import timedelta
from uuid import uuid4

import pytest

from marquee.discovery.saved_searches import MAX_SAVED_SEARCHES


@pytest.fixture
def save_search(client, recruiter, clock):
    def post_search(search_id=None, **filters):
        body = {"id": str(search_id or uuid4()), "title": "Texas soccer", "filters": filters}
        response = client.post("/saved-searches", json=body, headers=recruiter.headers)
        clock.shift(timedelta(minutes=1))
        return response

    return post_search


@pytest.fixture
def list_new_match_counts(get_json):
    return lambda: [item["newMatches"]["count"] for item in get_json("/saved-searches")["items"]]


def test_saved_search_keeps_its_filters(save_search, get_json):
    save_search(state=["TX"], minGpa=3.5)

    filters = get_json("/saved-searches")["items"][0]["filters"]

    assert (filters["state"], filters["minGpa"]) == (["TX"], 3.5)


def test_each_search_counts_matches_since_it_was_saved(
    save_search, create_listed_profile, list_new_match_counts
):
    create_listed_profile("Before", state="TX")
    save_search(state=["TX"])
    save_search(state=["OH"])

    for state in ["TX", "OH", "OH", "GA"]:
        create_listed_profile(state=state)

    assert list_new_match_counts() == [2, 1]


def test_viewed_profile_is_not_a_new_match(
    save_search, create_listed_profile, visit_profile, list_new_match_counts
):
    save_search()

    visit_profile(create_listed_profile())

    assert list_new_match_counts() == [0]


def test_opening_the_search_resets_its_count(
    client, recruiter, save_search, create_listed_profile, list_new_match_counts
):
    search_id = save_search().json()["id"]
    create_listed_profile()

    client.post(f"/saved-searches/{search_id}/views", headers=recruiter.headers)

    assert list_new_match_counts() == [0]


def test_retried_save_is_stored_once(save_search, get_json):
    search_id = uuid4()

    save_search(search_id)
    save_search(search_id)

    assert len(get_json("/saved-searches")["items"]) == 1


def test_search_past_the_limit_is_refused(save_search):
    for _ in range(MAX_SAVED_SEARCHES):
        save_search()

    assert save_search().json()["code"] == "saved_search_limit"


def test_deleted_search_leaves_the_list(client, recruiter, save_search, get_json):
    search_id = save_search().json()["id"]

    client.delete(f"/saved-searches/{search_id}", headers=recruiter.headers)

    assert get_json("/saved-searches")["items"] == []


def test_another_recruiter_cannot_delete_the_search(client, factory, save_search, get_json):
    search_id = save_search().json()["id"]

    client.delete(f"/saved-searches/{search_id}", headers=factory.create_recruiter().headers)

    assert len(get_json("/saved-searches")["items"]) == 1
