import pytest

from marquee.catalog.disciplines import find_discipline, list_disciplines
from marquee.catalog.prompts import list_prompts
from marquee.catalog.states import OTHER_STATE, format_location, list_regions, list_states
from marquee.models.profiles import Track

each_discipline = pytest.mark.parametrize(
    "discipline", list_disciplines(), ids=lambda discipline: discipline.code
)


@pytest.mark.parametrize(("track", "minimum_count"), [("athlete", 25), ("creative", 13)])
def test_catalog_offers_many_disciplines_besides_other(client, track, minimum_count):
    disciplines = client.get("/catalog").json()["disciplines"]

    assert sum(discipline["track"] == track for discipline in disciplines) > minimum_count


@each_discipline
def test_discipline_has_an_example_for_all_seven_sections(discipline):
    prompts = list_prompts(discipline)

    assert len({prompt.section for prompt in prompts if prompt.example and prompt.tips}) == 7


@each_discipline
def test_each_name_finds_its_own_discipline(discipline):
    names = [discipline.code, discipline.label, *discipline.aliases]

    assert {find_discipline(name, discipline.track).code for name in names} == {discipline.code}


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Track & Field", "track_and_field"),
        ("Varsity Girls' Soccer", "soccer"),
        ("U17 Men\u2019s LAX", "lacrosse"),
        ("Fútbol", "soccer"),
        ("  musical theater ", "musical_theatre"),
    ],
)
def test_roster_spellings_are_recognized(text, expected_code):
    assert find_discipline(text).code == expected_code


@pytest.mark.parametrize("text", ["", "Varsity", "Quidditch", "Other"])
def test_unknown_or_ambiguous_name_finds_nothing(text):
    assert find_discipline(text) is None


def test_track_resolves_other():
    assert find_discipline("Other", Track.CREATIVE).code == "other_creative"


def test_each_state_is_in_exactly_one_region():
    region_members = [code for region in list_regions() for code in region.state_codes]

    expected = [state.code for state in list_states() if state != OTHER_STATE]
    assert sorted(region_members) == sorted(expected)


@pytest.mark.parametrize(
    ("city", "state", "expected"),
    [
        ("Austin", "TX", "Austin, TX"),
        ("", "TX", "TX"),
        ("Toronto", "ZZ", "Toronto"),
        ("", None, ""),
    ],
)
def test_location_omits_missing_parts(city, state, expected):
    assert format_location(city, state) == expected
