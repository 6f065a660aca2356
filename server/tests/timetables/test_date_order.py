from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.date_order import RowDate, check_date_order


def check_middle_row(entry, text, is_from_ocr=True):
    """The neighbors are Sunday 7 and Friday 12 March."""
    previous, following = Entry(day=7, month=3, weekday=6), Entry(day=12, month=3, weekday=4)
    check_date_order(
        [
            RowDate(previous, "", True),
            RowDate(entry, text, is_from_ocr),
            RowDate(following, "", True),
        ]
    )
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
    check_date_order([RowDate(entry, text, True), RowDate(following, "", True)])
    return entry.day, entry.month, entry.is_uncertain


def test_printed_weekday_repairs_an_illegible_first_date():
    assert check_first_row(Entry(weekday=0), "IN/2027 Isnin") == (1, 3, True)


def test_first_row_keeps_a_date_in_the_previous_month():
    assert check_first_row(Entry(day=28, month=2, weekday=6), "28/2 Ahad") == (28, 2, False)
