from decimal import Decimal

import pytest

from marquee.models.profiles import TeamCategory, Track
from marquee.profiles.derived import refresh_profile


@pytest.mark.parametrize(
    ("parameters", "matching_columns", "other_columns"),
    [
        ({"track": "creative"}, {"track": Track.CREATIVE, "discipline": "dance"}, {}),
        ({"discipline": "tennis"}, {"discipline": "tennis"}, {}),
        (
            {"positionOrFocus": "Goalkeeper"},
            {"position_or_focus": ["Forward", "Goalkeeper"]},
            {"position_or_focus": ["Forward"]},
        ),
        ({"positionOrFocus": "goalkeeper"}, {"position_or_focus": ["Goalkeeper"]}, {}),
        (
            {"teamCategory": "womens"},
            {"team_category": TeamCategory.WOMENS},
            {"team_category": TeamCategory.MENS},
        ),
        ({"minGradYear": 2029}, {"grad_year": 2029}, {"grad_year": 2028}),
        ({"maxGradYear": 2028}, {"grad_year": 2028}, {"grad_year": 2029}),
        ({"minGpa": 3.6}, {"normalized_gpa": Decimal("3.6")}, {"normalized_gpa": Decimal("3.59")}),
        ({"minGpa": 0}, {"normalized_gpa": Decimal(0)}, {"normalized_gpa": None}),
        ({"state": "TX"}, {"state": "TX"}, {"state": "OH"}),
        ({"state": ["TX", "GA"]}, {"state": "GA"}, {"state": "OH"}),
        ({"region": "pacific"}, {"state": "CA"}, {"state": "OH"}),
        ({"region": "pacific", "state": "TX"}, {"state": "TX"}, {"state": "OH"}),
        ({"hasVideo": True}, {"has_video": True}, {"has_video": False}),
    ],
)
def test_filter_keeps_only_the_matching_profile(
    create_listed_profile, list_names, parameters, matching_columns, other_columns
):
    create_listed_profile("Match", **matching_columns)
    create_listed_profile("Other", **other_columns)

    assert list_names("/discover", **parameters) == ["Match"]


def test_all_filters_must_match(create_listed_profile, list_names):
    create_listed_profile("Both", state="TX", has_video=True)
    create_listed_profile("State only", state="TX")
    create_listed_profile("Video only", state="OH", has_video=True)

    assert list_names("/discover", state="TX", hasVideo=True) == ["Both"]


def test_has_video_false_does_not_filter(create_listed_profile, list_names):
    create_listed_profile("With video", has_video=True)

    assert list_names("/discover", hasVideo=False) == ["With video"]


def test_minimum_gpa_compares_on_a_four_point_scale(create_listed_profile, list_names, session):
    profile = create_listed_profile("Weighted", gpa=Decimal("4.5"), gpa_scale=5)
    refresh_profile(session, profile.id)

    assert list_names("/discover", minGpa=3.6) == ["Weighted"]
    assert list_names("/discover", minGpa=3.61) == []


@pytest.mark.parametrize(
    ("name", "search_text"),
    [
        ("Maya Torres", "TORR"),
        ("Mateo Álvarez", "mateo alvarez"),
        ("Ines Navarro", "Inés"),
        ("Sean O'Brien", "O\N{RIGHT SINGLE QUOTATION MARK}Brien"),
    ],
)
def test_name_matches_regardless_of_case_and_accents(
    create_listed_profile, list_names, name, search_text
):
    create_listed_profile(name)
    create_listed_profile("Someone Else")

    assert list_names("/discover", name=search_text) == [name]


@pytest.mark.parametrize("search_text", ["%%%", "M_y", "ay\\"])
def test_name_has_no_wildcards(create_listed_profile, list_names, search_text):
    create_listed_profile("Maya Torres")

    assert list_names("/discover", name=search_text) == []


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({}, []),
        ({"maxGradYear": 2030}, []),
        ({"minGradYear": 2026}, ["Graduate"]),
        ({"maxGradYear": 2026}, ["Graduate"]),
    ],
)
def test_past_class_is_listed_only_on_request(
    create_listed_profile, list_names, parameters, expected_names
):
    create_listed_profile("Graduate", grad_year=2026)

    assert list_names("/discover", **parameters) == expected_names


@pytest.mark.parametrize(
    "parameters",
    [
        {"name": "ma"},
        {"name": "ma\x00ya"},
        {"discipline": "quidditch"},
        {"state": "XX"},
        {"region": "moon"},
        {"minGpa": "nan"},
        {"minGradYear": 10**12},
        {"cursor": "not-a-cursor"},
    ],
)
def test_invalid_parameter_is_refused(client, recruiter, parameters):
    response = client.get("/discover", params=parameters, headers=recruiter.headers)

    assert response.status_code == 422
