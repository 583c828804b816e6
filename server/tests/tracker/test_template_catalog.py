from datetime import date

import pytest

from marquee.catalog.disciplines import list_disciplines
from marquee.catalog.task_templates import SchoolDate, list_task_templates
from marquee.models.profiles import Track
from marquee.models.tracker import Stage, TemplateTrack

TEMPLATES = list_task_templates()


def list_codes(track: Track, discipline: str) -> set[str]:
    return {item.code for item in TEMPLATES if item.matches_discipline(track, discipline)}


def test_catalog_has_at_least_60_templates():
    assert len(TEMPLATES) >= 60


def test_template_codes_are_unique():
    assert len({template.code for template in TEMPLATES}) == len(TEMPLATES)


@pytest.mark.parametrize("track", TemplateTrack)
def test_each_track_has_every_stage(track):
    assert {template.stage for template in TEMPLATES if template.track == track} == set(Stage)


def test_templates_name_only_disciplines_of_their_track():
    catalog_pairs = {(item.track.value, item.code) for item in list_disciplines()}
    named_pairs = {
        (template.track.value, code)
        for template in TEMPLATES
        for code in template.disciplines + template.excluded_disciplines
    }

    assert named_pairs <= catalog_pairs


@pytest.mark.parametrize(
    ("section", "track"), [("stats", TemplateTrack.ATHLETE), ("credits", TemplateTrack.CREATIVE)]
)
def test_track_specific_section_is_linked_only_from_its_track(section, track):
    assert {template.track for template in TEMPLATES if template.section == section} == {track}


def test_no_template_expires_before_it_is_due():
    assert [
        template.code
        for template in TEMPLATES
        if template.get_expiry_date(2030) < template.due.get_date(2030)
    ] == []


def test_guidance_names_no_fee():
    assert [template.code for template in TEMPLATES if "$" in template.guidance] == []


def test_painter_is_not_told_to_film_a_monologue():
    monologue_codes = {"choose_monologues", "film_theatre_prescreen"}

    assert monologue_codes <= list_codes(Track.CREATIVE, "acting")
    assert monologue_codes.isdisjoint(list_codes(Track.CREATIVE, "visual_art"))


def test_swimmer_films_a_race_instead_of_a_highlight_reel():
    video_codes = {"film_race", "cut_highlight_reel"}

    assert list_codes(Track.ATHLETE, "swimming") & video_codes == {"film_race"}


@pytest.mark.parametrize(
    ("grade", "month", "expected"),
    [(12, 11, date(2029, 11, 1)), (12, 5, date(2030, 5, 1)), (9, 7, date(2026, 7, 1))],
)
def test_school_date_is_relative_to_the_grad_year(grade, month, expected):
    assert SchoolDate(grade=grade, month=month, day=1).get_date(2030) == expected
