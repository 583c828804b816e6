import pytest

from marquee.core.contact_details import has_contact_details


@pytest.mark.parametrize(
    "text",
    [
        "Write to maya.t+soccer@example.com",
        "Call (512) 555-0142",
        "text 512.555.0142 any time",
        "5125550142",
        "+1 512 555 0142",
        "+44 20 7946 0958",
    ],
)
def test_contact_details_are_found(text):
    assert has_contact_details(text)


@pytest.mark.parametrize(
    "text",
    [
        "Captain 2025-2026, 2026-2027",
        "Mile 4:32.10, 800 m 1:58.40, batting .412",
        "SAT 1380, ACT 31, GPA 3.85",
        "State final @ Austin on 03/14/2027",
        "I swim the 100 200 500 free",
    ],
)
def test_ordinary_numbers_are_not_contact_details(text):
    assert not has_contact_details(text)
