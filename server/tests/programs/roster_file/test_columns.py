import pytest

from marquee.programs.roster_file.columns import ColumnKind, match_columns

HEADERS_BY_KIND = {
    ColumnKind.FULL_NAME: [
        "NAME",
        "Student's full name",
        "LastFirst",
        "Name (Last, First)",
        "Player",
    ],
    ColumnKind.FIRST_NAME: ["athlete_1_first_name", "Player First Name", "givenName", "First"],
    ColumnKind.LAST_NAME: ["familyName", "Surname", "Legal Last Name*"],
    ColumnKind.EMAIL: ["E-mail", "Student_Email", "Email Address", "School email (optional)"],
    ColumnKind.PARENT_EMAIL: [
        "Guardian_1_Email",
        "Parent/Guardian Email",
        "Parent or guardian's e-mail address",
        "Email (parent)",
        "Mother Email",
    ],
    ColumnKind.GRAD_YEAR: ["HS Grad Year", "gradYear", "Year of graduation", "Class of", "Class"],
    ColumnKind.GRADE: ["Grade_Level", "Current Grade", "grades"],
    ColumnKind.BIRTH_DATE: ["athlete_1_dob", "D.O.B.", "Date of Birth (MM/DD/YYYY)", "Birthdate"],
    ColumnKind.TRACK: ["Track"],
    ColumnKind.DISCIPLINE: ["Sport", "Activity", "Sport or discipline", "Primary sport"],
    ColumnKind.TEAM: ["Team Name", "Ensemble", "Team/Ensemble"],
}


@pytest.mark.parametrize(
    ("header", "expected_kind"),
    [(header, kind) for kind, headers in HEADERS_BY_KIND.items() for header in headers],
)
def test_matches_a_header_alias(header, expected_kind):
    assert [column.kind for column in match_columns([header])] == [expected_kind]


@pytest.mark.parametrize(
    "header",
    [
        "Parent First Name",
        "Guardian Name",
        "Parent DOB",
        "Emergency Contact Email",
        "Coach Email",
        "School Name",
        "Student_Number",
        "Player #",
        "Allergies",
    ],
)
def test_ignores_a_header_about_someone_or_something_else(header):
    assert match_columns([header]) == []


def test_prefers_the_header_that_names_the_student():
    columns = match_columns(["Email Address", "Student Email"])

    assert [column.header for column in columns] == ["Student Email"]


def test_prefers_grad_year_to_a_bare_class():
    columns = match_columns(["Class", "Grad Year"])

    assert [column.header for column in columns] == ["Grad Year"]
