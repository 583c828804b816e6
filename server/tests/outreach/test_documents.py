from io import BytesIO

import pytest
from pypdf import PdfReader

from marquee.models.profiles import Award, Credit, StatLine, Track


def read_resume(client, student):
    link = client.get(f"/profiles/{student.profile.id}/resume-link", headers=student.headers)
    return PdfReader(BytesIO(client.get(link.json()["url"]).content))


def read_resume_text(client, student):
    return read_resume(client, student).pages[0].extract_text()


def get_introduction(client, student, application_path):
    return client.get(f"{application_path}/introduction", headers=student.headers).json()


@pytest.mark.parametrize("name", ["José Peña", "Nguyễn Thị Hằng", "Łukasz Dvořák", "Дарья"])
def test_resume_spells_an_accented_name(client, factory, name):
    assert name in read_resume_text(client, factory.create_student(display_name=name))


def test_resume_shows_markup_as_text(client, factory):
    bio = "<b>Fast</b> and **bold** {nb}"

    assert bio in read_resume_text(client, factory.create_student(bio=bio))


def test_arts_resume_leads_with_credits(client, factory):
    student = factory.create_student(track=Track.CREATIVE, discipline="acting", school_name="East")
    factory.add_row(
        Credit(profile_id=student.profile.id, role="Puck", production="Dream", year=2026)
    )

    text = read_resume_text(client, student)

    assert text.index("CREDITS") < text.index("EDUCATION")


def test_long_profile_keeps_every_section_on_one_page(client, factory, student):
    for number in range(200):
        profile_id = student.profile.id
        factory.add_row(StatLine(profile_id=profile_id, season=f"S{number}", label="G", value="1"))
        factory.add_row(Award(profile_id=profile_id, title=f"Award {number}", year=2026))

    [page] = read_resume(client, student).pages

    assert "STATISTICS" in page.extract_text()
    assert "HONORS" in page.extract_text()


def test_introduction_includes_the_share_link(client, student, application_path, share_url):
    assert share_url in get_introduction(client, student, application_path)["body"]


def test_introduction_has_no_link_until_one_is_created(client, student, application_path):
    assert "http" not in get_introduction(client, student, application_path)["body"]


@pytest.mark.parametrize(
    ("discipline", "expected_date"),
    [
        ("soccer", "June 15, 2026"),
        ("baseball", "August 1, 2026"),
        ("lacrosse", "September 1, 2026"),
    ],
)
def test_advice_names_the_sports_first_reply_date(
    client, factory, student, application_path, discipline, expected_date
):
    factory.update_row(student.profile, discipline=discipline)

    assert expected_date in get_introduction(client, student, application_path)["advice"]


@pytest.mark.parametrize(
    ("grad_year", "expected_phrase"),
    [(2028, "since June 15, 2026"), (2029, "from June 15, 2027")],
)
def test_advice_says_whether_the_first_reply_date_has_passed(
    client, factory, student, application_path, grad_year, expected_phrase
):
    factory.update_row(student.profile, grad_year=grad_year)

    assert expected_phrase in get_introduction(client, student, application_path)["advice"]


def test_painter_is_introduced_with_a_portfolio(
    client, factory, student, application_path, share_url
):
    factory.update_row(student.profile, track=Track.CREATIVE, discipline="visual_art")

    assert "My portfolio" in get_introduction(client, student, application_path)["body"]
