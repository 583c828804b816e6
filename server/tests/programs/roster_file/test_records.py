import pytest

from marquee.core.errors import InvalidInputError
from marquee.programs.roster_file.records import RosterDefaults, read_roster_file

HEADER = "Name,Email,Grad Year,Sport"
ROW = "Inés Muñoz,ines@example.com,2028,Soccer"


def read_file(text, *, encoding="utf-8", **default_values):
    content = text if isinstance(text, bytes) else text.encode(encoding)
    return read_roster_file(content, RosterDefaults(**default_values), max_row_count=3)


def read_error(text):
    with pytest.raises(InvalidInputError) as error_info:
        read_file(text)
    return error_info.value


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "cp1252", "utf-16"])
def test_reads_accents_in_each_encoding(encoding):
    assert read_file(f"{HEADER}\n{ROW}", encoding=encoding).records[0].name == "Inés Muñoz"


def test_numbers_rows_as_a_spreadsheet_does():
    text = f'sep=,\nSpring roster\n\n{HEADER},Notes\n{ROW},"two\nlines"\n,,,\n{ROW}'

    assert [record.row_number for record in read_file(text).records] == [4, 6]


def test_skips_a_repeated_header():
    assert len(read_file(f"{HEADER}\n{ROW}\n{HEADER}\n{ROW}").records) == 2


@pytest.mark.parametrize("footer", ["Total,1", "1 student", "----,----", "Exported 1/11/2027"])
def test_skips_a_report_footer(footer):
    assert len(read_file(f"{HEADER}\n{ROW}\n{footer}").records) == 1


def test_keeps_a_row_that_has_only_a_name():
    assert read_file(f"{HEADER}\nSam Ortiz").records[0].name == "Sam Ortiz"


def test_drops_the_values_of_unmatched_columns():
    roster_file = read_file(f"{HEADER},Allergies\n{ROW},peanuts")

    assert "peanuts" not in repr(roster_file)
    assert roster_file.ignored_column_count == 1


def test_reads_the_second_guardian_when_the_first_is_blank():
    text = f"{HEADER},Guardian 1 Email,Guardian 2 Email\n{ROW},N/A,luis@example.com"

    assert read_file(text).records[0].parent_email == "luis@example.com"


def test_reads_name_as_the_given_name_beside_a_surname_column():
    assert read_file(f"Surname,{HEADER}\nVo,Kim,kim@example.com").records[0].name == "Kim Vo"


def test_unwraps_a_text_formula():
    assert read_file(f'{HEADER}\nKim Vo,,="2028"').records[0].grad_year == "2028"


def test_ignores_a_track_column_that_holds_no_track():
    assert read_file(f"{HEADER},Track\n{ROW},Honors").records[0].track == ""


def test_defaults_replace_missing_columns():
    text = "Name,Email\nKim Vo,kim@example.com"

    record = read_file(text, grad_year="2029", discipline="dance", team="Juniors").records[0]

    assert (record.grad_year, record.discipline, record.team) == ("2029", "dance", "Juniors")


def test_default_does_not_replace_a_value():
    assert read_file(f"{HEADER}\n{ROW}", discipline="dance").records[0].discipline == "Soccer"


@pytest.mark.parametrize(("birth_date", "expected"), [("4/2/2010", True), ("4/23/2010", False)])
def test_reports_whether_the_date_order_is_ambiguous(birth_date, expected):
    assert read_file(f"{HEADER},DOB\n{ROW},{birth_date}").is_date_order_ambiguous is expected


def test_names_each_missing_column():
    error = read_error("Name,Sport\nKim Vo,Golf")

    assert error.code == "roster_columns_missing"
    assert list(error.fields) == ["email", "gradYear"]


def test_names_the_row_of_an_unclosed_quote():
    error = read_error(f'{HEADER},Notes\n{ROW},"unclosed\n{ROW},')

    assert (error.code, error.fields) == ("roster_file_malformed", {"rowNumber": "2"})


def test_accepts_exactly_the_maximum_row_count():
    assert len(read_file("\n".join([HEADER, ROW, ROW, ROW, ",,,"])).records) == 3


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"PK\x03\x04\x14\x00", "roster_file_is_workbook"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "roster_file_is_workbook"),
        (b"\x89PNG\x81\x8d\x8f", "roster_file_not_text"),
        (b"", "roster_file_empty"),
        (HEADER, "roster_file_empty"),
        ("\n".join([HEADER, ROW, ROW, ROW, ROW]), "roster_too_many_rows"),
    ],
)
def test_rejects_a_file_with_its_cause(content, expected_code):
    assert read_error(content).code == expected_code


SIBLING_HEADER = (
    "athlete_1_name,athlete_1_grade,athlete_2_name,athlete_2_grade,Guardian_1_Email,Sport"
)


def test_siblings_on_one_row_are_separate_students():
    records = read_file(f"{SIBLING_HEADER}\nJosé,11,Ana,6,rosa@example.com,Soccer").records

    assert [
        (item.row_number, item.name, item.grad_year, item.parent_email) for item in records
    ] == [
        (2, "José", "11", "rosa@example.com"),
        (2, "Ana", "6", "rosa@example.com"),
    ]


def test_empty_sibling_columns_add_no_student():
    records = read_file(f"{SIBLING_HEADER}\nJosé,11,,,rosa@example.com,Soccer").records

    assert [record.name for record in records] == ["José"]
