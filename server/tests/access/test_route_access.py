import json
import re
from uuid import uuid4

import pytest

from marquee.main import create_app
from marquee.models.profiles import Visibility
from tests.access import route_table
from tests.access.route_table import FAMILY, LINK_HOLDER_ROUTES, LIST_ROUTES, PROFILE_ROUTES, Rule
from tests.access.scenario import create_scenario
from tests.media.files import encode_jpeg

ALL_ROUTES = {
    f"{method.upper()} {path}"
    for path, operations in create_app().openapi()["paths"].items()
    for method in operations
}
ADMIN_ROUTES = {route for route in ALL_ROUTES if " /admin/" in route}
CONTENT_ROUTES = [
    "GET /profiles/{profile_id}/view",
    "GET /media/{media_id}",
    "GET /media/{media_id}/stream",
]


def fill_placeholders(text, ids):
    """A placeholder that `ids` lacks gets an id that names nothing."""
    return re.sub(r"\{(\w+)\}", lambda match: ids.get(match[1], str(uuid4())), text)


def send_request(client, route, headers, ids):
    rule = PROFILE_ROUTES.get(route, Rule(set()))
    method, path = route.split()
    url = fill_placeholders(rule.path or path, ids)
    body = json.loads(fill_placeholders(json.dumps(rule.body), ids))
    if route == "POST /media":
        return client.post(url, headers=headers, data=body, files={"file": encode_jpeg()})
    return client.request(method, url, headers=headers, json=body)


def send_as_each_caller(client, scenario, route, *, excluded_callers=(), ids=None):
    return {
        caller: send_request(client, route, headers, scenario.ids if ids is None else ids)
        for caller, headers in scenario.headers_by_caller.items()
        if caller not in excluded_callers
    }


def list_successful_callers(responses):
    return {caller for caller, response in responses.items() if response.is_success}


def collect_statuses(responses):
    return {caller: response.status_code for caller, response in responses.items()}


@pytest.fixture
def scenario(factory):
    return create_scenario(factory)


def test_every_route_is_in_a_table():
    listed_routes = {
        *PROFILE_ROUTES,
        *LINK_HOLDER_ROUTES,
        *LIST_ROUTES,
        *ADMIN_ROUTES,
        *route_table.PUBLIC_ROUTES,
        *route_table.ACCOUNT_ROUTES,
    }

    assert listed_routes == ALL_ROUTES


@pytest.mark.parametrize("route", PROFILE_ROUTES)
def test_allowed_callers_succeed(client, factory, route):
    for caller in PROFILE_ROUTES[route].allowed_callers:
        scenario = create_scenario(factory)

        response = send_request(client, route, scenario.headers_by_caller[caller], scenario.ids)

        assert response.is_success, f"{caller}: {response.text}"


@pytest.mark.parametrize("route", PROFILE_ROUTES)
def test_other_callers_are_refused(client, scenario, route):
    allowed_callers = PROFILE_ROUTES[route].allowed_callers

    responses = send_as_each_caller(client, scenario, route, excluded_callers=allowed_callers)

    assert list_successful_callers(responses) == set()
    # A malformed sample request would be refused too, and would prove nothing.
    codes = {caller: response.json()["code"] for caller, response in responses.items()}
    assert not {"invalid_input", "internal_error"} & set(codes.values()), codes


@pytest.mark.parametrize("route", PROFILE_ROUTES)
def test_private_profile_looks_like_a_missing_one(client, factory, route):
    scenario = create_scenario(factory, Visibility.PRIVATE)
    insiders = FAMILY | {"leader"}

    existing = send_as_each_caller(client, scenario, route, excluded_callers=insiders)
    missing = send_as_each_caller(client, scenario, route, excluded_callers=insiders, ids={})

    assert collect_statuses(existing) == collect_statuses(missing)


@pytest.mark.parametrize("route", CONTENT_ROUTES)
@pytest.mark.parametrize(
    ("visibility", "expected_callers"),
    [(Visibility.PRIVATE, FAMILY), (Visibility.PROGRAM, FAMILY | {"leader"})],
)
def test_visibility_limits_the_viewers(client, factory, route, visibility, expected_callers):
    responses = send_as_each_caller(client, create_scenario(factory, visibility), route)

    assert list_successful_callers(responses) == expected_callers


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_list_shows_the_profile_to_its_callers_only(client, scenario, route):
    responses = send_as_each_caller(client, scenario, route)

    profile_id = scenario.ids["profile_id"]
    callers = {caller for caller, response in responses.items() if profile_id in response.text}
    assert callers == LIST_ROUTES[route]


@pytest.mark.parametrize("route", LINK_HOLDER_ROUTES)
@pytest.mark.parametrize("visibility", Visibility)
def test_link_holder_needs_recruiter_visibility(client, factory, route, visibility):
    response = send_request(client, route, {}, create_scenario(factory, visibility).ids)

    assert response.status_code == (200 if visibility == Visibility.RECRUITERS else 404)


@pytest.mark.parametrize("route", LIST_ROUTES)
def test_share_token_is_not_a_bearer_token(client, scenario, route):
    headers = {"Authorization": f"Bearer {scenario.ids['token']}"}

    assert send_request(client, route, headers, scenario.ids).status_code == 401


@pytest.mark.parametrize("route", sorted(ADMIN_ROUTES))
def test_admin_route_refuses_everyone_else(client, scenario, route):
    responses = send_as_each_caller(client, scenario, route, excluded_callers={"admin"})

    assert set(collect_statuses(responses).values()) == {401, 403}


@pytest.mark.parametrize("route", sorted(route_table.ACCOUNT_ROUTES))
def test_account_route_needs_a_token(client, route):
    assert send_request(client, route, {}, {}).status_code == 401
