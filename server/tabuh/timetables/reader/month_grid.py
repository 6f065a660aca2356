"""Reads the cells of a month grid."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

import numpy as np

from tabuh.prayer.anchors import PrayerAnchor
from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.cell_text import SessionText, parse_cell
from tabuh.timetables.reader.geometry import Box, PageContent, Word, list_phrase_boxes
from tabuh.timetables.reader.grid_columns import Column, create_equal_columns, find_columns
from tabuh.timetables.reader.grid_rows import (
    WRAP_DAY_COUNT,
    Row,
    find_numbered_rows,
    find_unnumbered_rows,
)
from tabuh.timetables.reader.layout import Layout, LocatedSession
from tabuh.timetables.reader.separators import find_row_separators
from tabuh.timetables.text import names
from tabuh.timetables.text.dates import parse_day_number

SHORTEST_MONTH_DAY_COUNT = 28
DOUBLE_WIDTH_RATIO = 1.5
# Lines in more of the cells are part of the design, and divide the fields of one session.
MAX_SPLIT_CELL_FRACTION = 0.4


@dataclass(frozen=True)
class Cell:
    column: Column
    row_index: int
    box: Box
    words: list[Word]
    sessions: list[tuple[Box, SessionText]]
    printed_days: set[int]
    # A note below the grid runs across columns.
    has_overflowing_text: bool


def split_wide_cell(box: Box, words: list[Word], typical_width: float) -> list[Box]:
    """Divide a double-width cell at a gap near its middle that has text on both sides."""
    if box.width < DOUBLE_WIDTH_RATIO * typical_width:
        return [box]
    text_words = [word for word in words if not parse_day_number(word.text)]
    phrases = list_phrase_boxes(text_words)
    for shift in sorted(np.linspace(-0.12, 0.12, 25).tolist(), key=abs):
        x = box.center_x + shift * box.width
        left_count = sum(phrase.right <= x for phrase in phrases)
        right_count = sum(phrase.left >= x for phrase in phrases)
        if left_count and right_count and left_count + right_count == len(phrases):
            return [Box(box.left, box.top, x, box.bottom), Box(x, box.top, box.right, box.bottom)]
    return [box]


def find_divider(page: PageContent, box: Box) -> float | None:
    """Return the y of a separator that crosses the middle of a cell."""
    middle = Box(box.left, box.top + 0.3 * box.height, box.right, box.top + 0.75 * box.height)
    x_positions = (box.left + 0.1 * box.width, box.right - 0.1 * box.width)
    return next(iter(find_row_separators(page, middle, x_positions)), None)


def split_ruled_cell(page: PageContent, cell: Cell) -> Cell:
    """Divide at a ruling line the two speakers that no title or prayer tells apart."""
    y = find_divider(page, cell.box)
    if y is None or len(cell.sessions) > 1:
        return cell
    parts = (replace(cell.box, bottom=y), replace(cell.box, top=y))
    sessions = [
        (part, session)
        for part in parts
        for session in parse_cell([word for word in cell.words if part.contains_center(word.box)])
        if session.main_lines and not names.is_subject(session.main_lines[0].text)
    ]
    return replace(cell, sessions=sessions) if len(sessions) == len(parts) else cell


def read_row(page: PageContent, columns: list[Column], row: Row, row_index: int) -> Iterator[Cell]:
    typical_width = float(np.median([column.box.width for column in columns]))
    row_words = page.find_words(Box(page.box.left, row.top, page.box.right, row.bottom))
    phrases = list_phrase_boxes(row_words)
    for column in columns:
        box = Box(column.box.left, row.top, column.box.right, row.bottom)
        words = page.find_words(box)
        expected_day = None if row.first_day is None else row.first_day + column.offset
        numbers = {word: day for word in words if (day := parse_day_number(word.text))}
        text_words = [
            word for word in words if word not in numbers or numbers[word] != expected_day
        ]
        sessions = [
            (part, session)
            for part in split_wide_cell(box, words, typical_width)
            for session in parse_cell(
                [word for word in text_words if part.contains_center(word.box)]
            )
        ]
        has_overflow = any(
            phrase.measure_horizontal_overlap(box) > 0 and phrase.width > 1.3 * box.width
            for phrase in phrases
        )
        yield Cell(
            column, row_index, box, text_words, sessions, set(numbers.values()), has_overflow
        )


def create_numbered_entry(cell: Cell, first_day: int) -> Entry | None:
    """Return the date parts of a cell, or None if the cell lies outside the month."""
    day = first_day + cell.column.offset
    is_wrapped = day < 1
    if is_wrapped:
        day += WRAP_DAY_COUNT
    if day > 31:
        return None
    if day <= SHORTEST_MONTH_DAY_COUNT or day in cell.printed_days:
        # A cell such as "24/31" holds two days.
        return Entry(
            day=day,
            weekday=cell.column.weekday,
            is_uncertain=day + 7 in cell.printed_days and day > 22,
        )
    is_other_month = is_wrapped and any(number > 22 for number in cell.printed_days)
    is_session = any(session.is_labeled for _, session in cell.sessions)
    if is_other_month or cell.has_overflowing_text or not is_session:
        return None
    # A sixth row may be absent, in which case its cells hold the page's footer.
    is_uncertain = is_wrapped or first_day > SHORTEST_MONTH_DAY_COUNT
    return Entry(day=day, weekday=cell.column.weekday, is_uncertain=is_uncertain)


def create_unnumbered_entry(cell: Cell, first_offset: int) -> Entry | None:
    """first_offset is the column of the first session, which is taken to be in the first week."""
    if cell.has_overflowing_text:
        return None
    column = cell.column
    return Entry(
        weekday=column.offset if column.weekday is None else column.weekday,
        weekday_ordinal=cell.row_index + (column.offset >= first_offset),
        is_uncertain=first_offset > 0 or column.weekday is None,
    )


def read_month_grid(page: PageContent, marked_region: Box | None) -> Layout | None:
    """marked_region is the rectangle whose corners the user marked."""
    columns = find_columns(page)
    if not columns and marked_region:
        columns = create_equal_columns(marked_region)
    if not columns:
        return None
    rows = find_numbered_rows(page, columns) or find_unnumbered_rows(page, columns)
    cells = [
        cell
        for index, row in enumerate(rows)
        for cell in read_row(page, columns, row, index)
        if cell.sessions
    ]
    divided_count = sum(find_divider(page, cell.box) is not None for cell in cells)
    if divided_count < MAX_SPLIT_CELL_FRACTION * len(cells):
        cells = [split_ruled_cell(page, cell) for cell in cells]

    located_sessions = []
    for cell in cells:
        first_day = rows[cell.row_index].first_day
        if first_day is None:
            entry = create_unnumbered_entry(cell, cells[0].column.offset)
        else:
            entry = create_numbered_entry(cell, first_day)
        if entry is None:
            continue
        first_session = cell.sessions[0][1]
        if len(cell.sessions) == 2 and not first_session.start_text:
            # The upper half of a split cell is the morning.
            first_session.start_text = PrayerAnchor.SUBUH.title()
        located_sessions += [LocatedSession(entry, session, box) for box, session in cell.sessions]
    return Layout(rows[0].top, located_sessions) if located_sessions else None
