from dataclasses import asdict

import pytest

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.date_order import RowDate, check_date_order, repair_years
from tabuh.timetables.text.dates import PartialDate, parse_date


def check_middle_row(entry, text, is_from_ocr=True):
    """The neighbors are Sunday 7 and Friday 12 March."""
    previous, following = Entry(day=7, month=3, weekday=6), Entry(day=12, month=3, weekday=4)
    rows = [RowDate(previous, ""), RowDate(entry, text), RowDate(following, "")]
    check_date_order(rows, is_from_ocr=is_from_ocr)
    return entry.day, entry.is_uncertain


def test_printed_weekday_repairs_a_misread_day():
    assert check_middle_row(Entry(day=1, month=3, weekday=3), "1 Mac") == (11, True)


def test_repeated_digit_is_repaired():
    assert check_middle_row(Entry(), "8B Mac") == (8, True)


def test_unsupported_day_is_flagged_and_not_guessed():
    assert check_middle_row(Entry(day=1, month=3), "1 Mac") == (1, True)


def test_day_in_order_keeps_a_contradicting_weekday():
    assert check_middle_row(Entry(day=9, month=3, weekday=3), "9 Mac") == (9, False)


def test_date_of_a_text_layer_is_never_changed():
    assert check_middle_row(Entry(day=1, month=3, weekday=3), "1 Mac", is_from_ocr=False)[0] == 1


def test_letter_that_resembles_a_digit_is_repaired():
    assert check_middle_row(Entry(), "B Mac") == (8, True)


def test_misread_month_is_taken_from_the_neighbors():
    entry = Entry(day=9, month=8)
    check_middle_row(entry, "9/8")
    assert (entry.day, entry.month, entry.is_uncertain) == (9, 3, True)


def check_first_row(entry, text):
    """The next row is Tuesday 2 March."""
    following = Entry(day=2, month=3, weekday=1)
    check_date_order([RowDate(entry, text), RowDate(following, "")], is_from_ocr=True)
    return entry.day, entry.month, entry.is_uncertain


def test_printed_weekday_repairs_an_illegible_first_date():
    assert check_first_row(Entry(weekday=0), "IN/2027 Isnin") == (1, 3, True)


def test_first_row_keeps_a_date_in_the_previous_month():
    assert check_first_row(Entry(day=28, month=2, weekday=6), "28/2 Ahad") == (28, 2, False)


def repair_column(texts):
    rows = [RowDate(Entry(**asdict(parse_date(text) or PartialDate())), text) for text in texts]
    check_date_order(rows, is_from_ocr=True)
    return [f"{row.entry.day}/{row.entry.month}/{row.entry.year % 100}" for row in rows]


@pytest.mark.parametrize(
    "column",
    [
        "2/6/27 3/6/27 4/6/20 5/6/27 6/6/27",
        "2/6/27 3/6/27 4/8/27 5/8/27 6/6/27",
        "2/6/27 3/6/27 4/6/27 5/6/27 6/8/27",
        "2/6/27 3/6/27 14/6/27 5/6/27 6/6/27",
    ],
    ids=["year", "adjacent months", "last month", "extra digit"],
)
def test_column_is_repaired_as_a_whole(column):
    assert repair_column(column.split()) == [f"{day}/6/27" for day in range(2, 7)]


@pytest.mark.parametrize(
    "column",
    [
        "30/12/26 31/12/26 1/1/27 2/1/27",
        "5/1/27 9/2/27 14/3/27 4/4/27",
        "6/3/27 13/3/27 20/3/27 27/3/27 7/3/27 14/3/27 21/3/27 28/3/27",
        "5/3/27 6/3/27 6/3/27 6/3/27 8/3/27",
    ],
    ids=["new year", "monthly", "two sections", "three sessions a day"],
)
def test_correct_column_is_unchanged(column):
    assert repair_column(column.split()) == column.split()


@pytest.mark.parametrize(("year", "expected_year"), [(2021, 2027), (2026, 2026), (2028, 2028)])
def test_only_a_year_long_before_the_title_is_replaced(year, expected_year):
    entry = Entry(day=2, month=7, year=year, weekday=4)

    repair_years([entry], 2027)

    assert entry.year == expected_year


def test_replaced_year_without_a_weekday_is_uncertain():
    entry = Entry(day=2, month=7, year=2021)

    repair_years([entry], 2027)

    assert entry.is_uncertain
