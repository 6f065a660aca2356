"""Reads a list without columns, in which each date is followed by its sessions."""

from dataclasses import asdict, dataclass
from itertools import takewhile

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.cell_text import is_calendar_word, parse_cell
from tabuh.timetables.reader.date_order import RowDate, check_date_order
from tabuh.timetables.reader.geometry import (
    Box,
    Line,
    PageContent,
    Word,
    group_lines,
    merge_boxes,
    split_phrases,
)
from tabuh.timetables.reader.layout import Layout, LocatedSession
from tabuh.timetables.text.dates import is_full_date, parse_date
from tabuh.timetables.text.start_times import has_clock_time
from tabuh.timetables.text.vocabulary import WEEKDAYS, find_term

MIN_DATE_COUNT = 2
# A wider gap, in multiples of the text height, ends the text of a date.
MAX_LINE_GAP = 2.5


@dataclass
class ListItem:
    date: RowDate
    box: Box
    # The text that follows the date.
    words: list[Word]


def start_item(line: Line) -> ListItem | None:
    """Return None unless line starts with a date."""
    date_words = list(
        takewhile(lambda word: is_calendar_word(word) and not has_clock_time(word.text), line.words)
    )
    text = " ".join(word.text for word in date_words)
    parts = parse_date(text)
    if parts is None or not is_full_date(text):
        return None
    entry = Entry(**asdict(parts), weekday=find_term(text, WEEKDAYS))
    return ListItem(RowDate(entry, text), line.box, list(line.words[len(date_words) :]))


def find_items(page: PageContent) -> list[ListItem]:
    items: list[ListItem] = []
    for line in group_lines(page.words):
        if item := start_item(line):
            items.append(item)
        elif items and line.box.top - items[-1].box.bottom < MAX_LINE_GAP * page.text_height:
            items[-1].words += line.words
            items[-1].box = merge_boxes([items[-1].box, line.box])
    return items


def has_several_dates(line: Line) -> bool:
    """Such a line belongs to columns, whose sessions would all be given the first date."""
    return sum(is_full_date(phrase.text) for phrase in split_phrases(line)) > 1


def read_dated_list(page: PageContent) -> Layout | None:
    if any(map(has_several_dates, group_lines(page.words))):
        return None
    items = find_items(page)
    # If the last date has no session, the dates may follow their sessions instead.
    if len(items) < MIN_DATE_COUNT or not any(
        session.is_labeled for session in parse_cell(items[-1].words)
    ):
        return None
    check_date_order([item.date for item in items], is_from_ocr=page.is_from_ocr)
    sessions = [
        LocatedSession(item.date.entry, session, item.box.expand(page.text_height / 2))
        for item in items
        for session in parse_cell(item.words)
    ]
    return Layout(items[0].box.top, sessions)
