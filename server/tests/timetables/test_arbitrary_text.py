"""OCR and text layers can produce any text, at any position."""

from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tabuh.timetables.draft import Draft, DraftRow
from tabuh.timetables.reader.dated_list import read_dated_list
from tabuh.timetables.reader.geometry import Box, PageContent, Word
from tabuh.timetables.reader.month_grid import read_month_grid
from tabuh.timetables.reader.row_table import read_row_table
from tabuh.timetables.reader.sessions import create_entries
from tabuh.timetables.review import SavedNames, review_rows
from tabuh.timetables.text import dates, names, start_times

FRAGMENTS = [
    *"0123456789:./-,()& ²٣İß\n",
    *["31", "2027", "Ogos", "Bulan", "Minggu", "ke", "Isnin", "hb", "pg", "mlm", "Subuh"],
    *["Ust", "Dr.", "Hj", "bin", "Ahmad", "Kitab:", "Oleh"],
]
TEXTS = st.text() | st.lists(st.sampled_from(FRAGMENTS)).map("".join)
PAGE = Box(0, 0, 700, 200)
HEADERS = ["", "Tarikh Hari Waktu Penceramah Kitab", "Isnin Selasa Rabu Khamis Jumaat Sabtu Ahad"]
CELL_TEXTS = st.sampled_from(
    [
        "1",
        "2",
        "8",
        "9",
        "15",
        "3/3",
        "0/0",
        "45/3",
        "Rabu",
        "Subuh",
        "7:90",
        "Ust.",
        "Ust.Noh",
        "-",
    ]
) | TEXTS.map(lambda text: "".join(text.split())).filter(bool)
CELLS = st.dictionaries(st.tuples(st.integers(0, 6), st.integers(1, 8)), CELL_TEXTS, min_size=1)


@given(TEXTS)
def test_parsed_date_has_a_day(text):
    parts = dates.parse_date(text)

    assert parts is None or 0 <= parts.day <= 99


@given(TEXTS)
def test_day_number_is_within_a_month(text):
    assert dates.parse_day_number(text) in (None, *range(1, 32))


@given(TEXTS)
def test_weekday_ordinal_is_within_a_month(text):
    assert dates.parse_weekday_ordinal(text) in (None, *range(1, 6))


@given(st.lists(TEXTS, max_size=3))
def test_title_month_is_within_a_year(lines):
    assert dates.parse_title_month(lines).month in (None, *range(1, 13))


@given(TEXTS)
def test_parsed_start_has_either_a_prayer_or_a_time(text):
    start = start_times.parse_start(text)

    assert start is None or bool(start.after_prayer) != bool(start.start_time)


@given(TEXTS)
def test_speaker_name_has_single_spaces(text):
    name = names.format_speaker_name(text)

    assert name == " ".join(name.split())


@pytest.mark.parametrize("create_key", [names.create_speaker_key, names.create_kitab_key])
@given(TEXTS)
def test_key_has_no_spaces(create_key, text):
    assert " " not in create_key(text)


@given(st.sampled_from(HEADERS), CELLS, st.sampled_from([None, PAGE]))
def test_every_entry_of_any_page_can_be_reviewed(header, cells, marked_region):
    cells |= {(column, 0): text for column, text in enumerate(header.split())}
    words = [
        Word(text, Box(100 * column + 10, 20 * row, 100 * column + 60, 20 * row + 10), 90)
        for (column, row), text in cells.items()
    ]
    page = PageContent(PAGE, words, [], [])
    layouts = (read_month_grid(page, marked_region), read_row_table(page), read_dated_list(page))
    entries = [entry for layout in layouts if layout for entry in create_entries(layout, PAGE, 0)]
    draft = Draft(rows=[DraftRow(**dict(entry)) for entry in entries], month=3, year=2027)

    assert len(review_rows(draft, SavedNames([], []), date(2027, 3, 1))) == len(entries)
