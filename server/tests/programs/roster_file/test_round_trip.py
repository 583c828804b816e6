"""Writes random rosters in random ordinary formats and reads them back."""

import csv
import io
from dataclasses import dataclass
from datetime import date

import time_machine
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from marquee.catalog.disciplines import Discipline, list_disciplines
from marquee.programs.roster_file.records import RosterDefaults, read_roster_file
from marquee.programs.roster_file.validation import ValidationContext, validate_records
from tests.conftest import START_TIME

GIVEN_NAMES = ["José", "Zoë", "Ana María", "D'Andre", "Renée", "Søren", "Na", "Élise", "Kim"]
FAMILY_NAMES = ["Peña", "O\u2019Neil", "de la Cruz", "Müller", "Smith-Jones", "Null", "Çelik", "Vo"]
DISCIPLINES = [item for item in list_disciplines() if not item.code.startswith("other")]


@dataclass(frozen=True)
class Student:
    given_name: str
    family_name: str
    email: str
    grad_year: int
    birth_date: date
    discipline: Discipline


# Each layout maps its possible headers to the function that writes a student's cell.
NAME_LAYOUTS = [
    {("Name", "Student Name"): lambda student: f"{student.given_name} {student.family_name}"},
    {("LastFirst", "Player"): lambda student: f"{student.family_name}, {student.given_name}"},
    {
        ("First Name", "givenName", "athlete_1_first_name"): lambda student: student.given_name,
        ("Last Name", "familyName", "Surname"): lambda student: student.family_name,
    },
]
GRAD_YEAR_LAYOUTS = [
    {("Grad Year", "Class"): lambda student: str(student.grad_year)},
    {("Graduation Year",): lambda student: f"{student.grad_year:,.2f}"},
    {("HS Grad Year",): lambda student: f"Class of {student.grad_year}"},
    {("Class of",): lambda student: f"'{student.grad_year % 100}"},
    {("Grade_Level", "grades"): lambda student: f"{2039 - student.grad_year:02}"},
    {("Current Grade",): lambda student: f"{2039 - student.grad_year}th"},
]
DATE_FORMATS = [
    "{0:%Y-%m-%d}",
    "{0.month}/{0.day}/{0.year}",
    "{0:%m/%d/%y}",
    "{0:%m/%d/%Y} 00:00",
    "{0:%d/%m/%Y}",
    "{0:%d.%m.%Y}",
    "{0.day}-{0:%b-%y}",
    "{0:%B} {0.day}, {0.year}",
]
EXTRA_CELLS = ["", "None, per parent", 'Wears "9"; left\tfoot', "line one\nline two", "12.50"]


@st.composite
def generate_students(draw):
    students = []
    for index in range(draw(st.integers(1, 8))):
        birth_date = draw(st.dates(date(2008, 1, 1), date(2016, 12, 31)))
        students.append(
            Student(
                given_name=draw(st.sampled_from(GIVEN_NAMES)),
                family_name=draw(st.sampled_from(FAMILY_NAMES)),
                email=f"student{index}@example.com",
                grad_year=draw(st.integers(2027, 2033)),
                # A day-first column shows its order only through a day above 12.
                birth_date=birth_date.replace(day=23) if index == 0 else birth_date,
                discipline=draw(st.sampled_from(DISCIPLINES)),
            )
        )
    return students


@st.composite
def generate_columns(draw):
    def write_discipline(student):
        return draw(st.sampled_from([student.discipline.label, *student.discipline.aliases]))

    date_format = draw(st.sampled_from(DATE_FORMATS))
    layout = {
        **draw(st.sampled_from(NAME_LAYOUTS)),
        **draw(st.sampled_from(GRAD_YEAR_LAYOUTS)),
        ("Email", "Student_Email", "E-mail Address"): lambda student: f" {student.email.title()} ",
        ("Parent/Guardian Email", "Guardian_1_Email"): lambda _: "parent@example.com",
        ("DOB", "Date of Birth"): lambda student: date_format.format(student.birth_date),
        ("Sport", "Activity", "Discipline"): write_discipline,
        ("Allergies", "Parent Name", "Jersey #"): lambda _: draw(st.sampled_from(EXTRA_CELLS)),
    }
    change_case = draw(st.sampled_from([str, str.upper, str.lower]))
    columns = [
        (change_case(draw(st.sampled_from(headers))), write_cell)
        for headers, write_cell in layout.items()
    ]
    return draw(st.permutations(columns))


@st.composite
def generate_file(draw, students):
    """Return the file's bytes and each student's spreadsheet row number."""
    columns = draw(generate_columns())
    empty_rows = st.lists(st.sampled_from([[], [""] * len(columns)]), max_size=2)
    rows = draw(st.lists(st.sampled_from([["Riverside, spring; 2027"], ["Team"], []]), max_size=3))
    rows.append([header for header, _ in columns])
    row_numbers = []
    for student in students:
        rows += draw(empty_rows)
        rows.append([write_cell(student) for _, write_cell in columns])
        row_numbers.append(len(rows))
    rows += draw(empty_rows)

    delimiter = draw(st.sampled_from(",;\t"))
    line_ending = draw(st.sampled_from(["\n", "\r\n", "\r"]))
    quoting = draw(st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]))
    stream = io.StringIO()
    stream.write(draw(st.sampled_from(["", f"sep={delimiter}\n"])))
    csv.writer(stream, delimiter=delimiter, lineterminator="\n", quoting=quoting).writerows(rows)
    encoding = draw(st.sampled_from(["utf-8", "utf-8-sig", "cp1252", "utf-16"]))
    return stream.getvalue().replace("\n", line_ending).encode(encoding), row_numbers


@time_machine.travel(START_TIME, tick=False)
@seed(20270111)
@settings(max_examples=200)
@given(students=generate_students(), data=st.data())
def test_reads_back_what_was_written(students, data):
    content, row_numbers = data.draw(generate_file(students))

    roster_file = read_roster_file(content, RosterDefaults(), max_row_count=2000)
    rows = validate_records(roster_file.records, ValidationContext(roster_file.date_order))

    assert [
        (
            row.row_number,
            row.name,
            row.email,
            row.grad_year,
            row.birth_date,
            row.discipline,
            row.errors,
        )
        for row in rows
    ] == [
        (
            row_number,
            f"{student.given_name} {student.family_name}",
            student.email,
            student.grad_year,
            student.birth_date,
            student.discipline.code,
            [],
        )
        for row_number, student in zip(row_numbers, students, strict=True)
    ]
