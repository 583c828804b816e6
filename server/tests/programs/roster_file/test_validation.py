from dataclasses import replace

import pytest

from marquee.models.profiles import Track
from marquee.models.programs import Recipient
from marquee.programs.roster_file.records import RosterRecord
from marquee.programs.roster_file.validation import (
    ValidationContext,
    validate_record,
    validate_records,
)

pytestmark = pytest.mark.usefixtures("clock")

CONTEXT = ValidationContext()
RECORD = RosterRecord(
    row_number=2,
    name="Lee Carter",
    email="lee@example.com",
    parent_email="pat@example.com",
    grad_year="2029",
    birth_date="2011-02-01",
    discipline="Tennis",
)


def validate(context=CONTEXT, **values):
    return validate_record(replace(RECORD, **values), context)


def list_errors(row):
    return [(error.field, error.code) for error in row.errors]


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({}, Recipient.STUDENT),
        ({"birth_date": "2014-01-11"}, Recipient.STUDENT),
        ({"birth_date": "2014-01-12"}, Recipient.PARENT),
        ({"birth_date": ""}, Recipient.PARENT),
        ({"email": ""}, Recipient.PARENT),
        ({"email": "PAT@example.com"}, Recipient.PARENT),
    ],
)
def test_chooses_the_recipient(values, expected):
    assert validate(**values).recipient is expected


@pytest.mark.parametrize(
    ("values", "expected_error"),
    [
        ({"name": ""}, ("name", "required")),
        ({"name": "L" * 81}, ("name", "too_long")),
        ({"email": "lee@"}, ("email", "invalid")),
        ({"email": "", "parent_email": ""}, ("email", "required")),
        ({"parent_email": "pat"}, ("parentEmail", "invalid")),
        ({"parent_email": "", "birth_date": "2015-05-20"}, ("parentEmail", "required_under_13")),
        ({"parent_email": "", "birth_date": ""}, ("birthDate", "required_without_parent")),
        ({"birth_date": "2012-02-30"}, ("birthDate", "invalid")),
        ({"birth_date": "2030-01-01"}, ("birthDate", "out_of_range")),
        ({"grad_year": ""}, ("gradYear", "required")),
        ({"grad_year": "soon"}, ("gradYear", "invalid")),
        ({"grad_year": "2026"}, ("gradYear", "out_of_range")),
        ({"grad_year": "2034"}, ("gradYear", "out_of_range")),
        ({"discipline": ""}, ("discipline", "required")),
        ({"discipline": "Jousting"}, ("discipline", "invalid")),
        ({"track": "coach"}, ("track", "invalid")),
        ({"track": "creative"}, ("track", "track_mismatch")),
    ],
)
def test_flags_the_field_and_invites_nobody(values, expected_error):
    row = validate(**values)

    assert (list_errors(row), row.recipient) == ([expected_error], None)


def test_child_may_have_no_grad_year():
    assert validate(birth_date="2018-03-01", grad_year="").errors == []


def test_track_follows_from_the_discipline():
    assert validate(discipline="Dance").track is Track.CREATIVE


def test_default_track_files_an_unknown_discipline_under_other():
    context = replace(CONTEXT, default_track=Track.ATHLETE)

    assert validate(context, discipline="Jousting").discipline == "other_sport"


def test_repeated_student_email_points_to_the_first_row():
    repeated_record = replace(RECORD, row_number=3, name="L. Carter", email="LEE@example.com")

    _, row = validate_records([RECORD, repeated_record], CONTEXT)

    assert (list_errors(row), row.duplicate_row_number) == ([("email", "duplicate")], 2)


def test_same_name_and_parent_email_is_a_duplicate_without_a_student_email():
    record = replace(RECORD, email="")

    _, row = validate_records([record, replace(record, name="LEE CARTER")], CONTEXT)

    assert list_errors(row) == [("name", "duplicate")]


def test_siblings_may_share_a_parent_email():
    record = replace(RECORD, email="")

    _, row = validate_records([record, replace(record, name="Mia Carter")], CONTEXT)

    assert row.errors == []


def test_corrected_submission_is_not_a_duplicate_of_its_invalid_first_try():
    _, row = validate_records([replace(RECORD, grad_year="2209"), RECORD], CONTEXT)

    assert row.errors == []
