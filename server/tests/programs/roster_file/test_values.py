from datetime import date

import pytest

from marquee.programs.roster_file.dates import DateOrder, detect_date_order, parse_date
from marquee.programs.roster_file.emails import parse_email
from marquee.programs.roster_file.grad_years import parse_grad_year
from marquee.programs.roster_file.names import normalize_full_name

TODAY = date(2027, 1, 11)


@pytest.mark.parametrize(
    "value",
    [
        "2010-04-02",
        "2010/4/2",
        "20100402",
        "04022010",
        "4/2/2010",
        "04-02-10",
        "4/2/2010 0:00",
        "4/2/2010 12:00:00 AM",
        "2010-04-02T23:30:00-08:00",
        "2-Apr-10",
        "02APR2010",
        "Apr. 2, 2010",
        "April 2nd, 2010",
        "2nd of April 2010",
        "Friday, April 2, 2010",
        "40270",
        "40,270.00",
    ],
)
def test_parses_each_date_format(value):
    assert parse_date(value, order=DateOrder.MONTH_FIRST, today=TODAY) == date(2010, 4, 2)


@pytest.mark.parametrize("value", ["2012-02-30", "13/4/2010", "4/2", "2010", "4/2/201", "soon"])
def test_rejects_a_value_that_is_not_a_whole_date(value):
    assert parse_date(value, order=DateOrder.MONTH_FIRST, today=TODAY) is None


def test_day_first_order_does_not_affect_an_iso_date():
    assert parse_date("2010-04-02", order=DateOrder.DAY_FIRST, today=TODAY) == date(2010, 4, 2)


def test_one_day_above_twelve_makes_the_column_day_first():
    assert detect_date_order(["02.04.2010", "23.11.2011"]) is DateOrder.DAY_FIRST


def test_one_mistyped_date_does_not_reverse_a_month_first_column():
    values = ["11/23/2011", "3/30/2012", "23/11/2011"]

    assert detect_date_order(values) is DateOrder.MONTH_FIRST


def test_header_states_the_order_when_the_values_do_not():
    assert detect_date_order(["02/04/2010"], header="DOB (dd/mm/yyyy)") is DateOrder.DAY_FIRST


@pytest.mark.parametrize(
    "value",
    [
        "2029",
        "2029.0",
        "2,029",
        "2 029,00",
        "2.029E+03",
        "29",
        "'29",
        "\u201929",
        "Class of 2029",
        "c/o 29",
        "June 2029",
        "2029-06-01",
        "2028-29",
        "10",
        "10.0",
        "10th",
        "Grade 10",
        "10th grade",
        "Soph.",
        "SOPHOMORE",
    ],
)
def test_parses_each_grad_year_format(value):
    assert parse_grad_year(value, today=TODAY) == 2029


@pytest.mark.parametrize(
    ("today", "expected"), [(date(2027, 6, 30), 2027), (date(2027, 7, 1), 2028)]
)
def test_school_year_turns_on_july_first(today, expected):
    assert parse_grad_year("12", today=today) == expected


@pytest.mark.parametrize("value", ["soon", "2028 or 2029", "10.5"])
def test_rejects_an_unclear_grad_year(value):
    assert parse_grad_year(value, today=TODAY) is None


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("José Peña", "José Peña"),
        ("Peña, José", "José Peña"),
        ("de la Cruz,Ana María", "Ana María de la Cruz"),
        ("Ray Diaz, Jr.", "Ray Diaz Jr."),
        ("Diaz, Jr., Ray", "Ray Diaz Jr."),
        ("Diaz, Ray, III", "Ray Diaz III"),
    ],
)
def test_puts_the_given_name_first(value, expected):
    assert normalize_full_name(value) == expected


@pytest.mark.parametrize(
    "value",
    [
        "Rosa@Example.com",
        "mailto:rosa@example.com",
        "Rosa Peña <rosa@example.com>",
        "rosa@example.com; luis@example.com",
        "rosa@example.com,",
    ],
)
def test_parses_each_email_format(value):
    assert parse_email(value) == "rosa@example.com"


@pytest.mark.parametrize("value", ["rosa@", "rosa@example", "rosa pena@example.com", "a@b@c.com"])
def test_rejects_a_malformed_email(value):
    assert parse_email(value) is None
