"""Reads a table that has one session a row."""

from dataclasses import asdict, replace
from itertools import pairwise

import numpy as np

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.cell_text import SessionText, parse_cell, select_text_lines
from tabuh.timetables.reader.date_order import RowDate, check_date_order
from tabuh.timetables.reader.geometry import (
    Box,
    Line,
    PageContent,
    group_lines,
    join_lines,
    list_words,
    merge_boxes,
    split_phrases,
)
from tabuh.timetables.reader.layout import Layout, LocatedSession
from tabuh.timetables.reader.separators import find_row_separators
from tabuh.timetables.reader.table_columns import (
    Role,
    TableColumn,
    find_header,
    find_tables,
    select_columns,
)
from tabuh.timetables.text import names
from tabuh.timetables.text.dates import PartialDate, is_full_date, parse_date, parse_weekday_ordinal
from tabuh.timetables.text.start_times import find_prayer, has_clock_time
from tabuh.timetables.text.vocabulary import WEEKDAYS, find_term

MIN_DATE_CONFIDENCE = 60


def find_body(page: PageContent) -> tuple[Box, Line | None] | None:
    """Return the region of the table's rows, and its header."""
    lines = group_lines(page.words)
    header = find_header(lines)
    rows = [
        line
        for line in lines
        if (header is None or line.box.center_y > header.box.bottom)
        and (len(split_phrases(line)) >= 2 or is_full_date(line.words[0].text))
    ]
    if header is None:
        dated_rows = [
            line
            for line in rows
            if any(
                is_full_date(phrase.text) or names.get_leading_title(phrase.text)
                for phrase in split_phrases(line)
            )
        ]
        rows = rows[rows.index(dated_rows[0]) :] if dated_rows else []
    if not rows:
        return None
    # The first and the last row may wrap beyond their dated line.
    margin = 1.5 * page.text_height
    top = header.box.bottom if header else rows[0].box.top - margin
    words = page.find_words(Box(0, top, page.box.right, rows[-1].box.bottom + margin))
    text = merge_boxes(word.box for word in words)
    return Box(
        max(0, text.left - 2), top, text.right + 2, text.bottom + page.text_height / 2
    ), header


def find_anchors(columns: list[TableColumn]) -> list[Line]:
    """Return one line of each row, from the column that marks the most rows."""
    candidates = []
    for column in columns:
        if column.role is Role.DATE:
            candidates.append(
                [
                    line
                    for line in column.lines
                    if parse_date(line.text) or parse_weekday_ordinal(line.text)
                ]
            )
        elif column.role is Role.WEEKDAY:
            candidates.append(
                [line for line in column.lines if find_term(line.text, WEEKDAYS) is not None]
            )
        elif column.role is Role.SPEAKER and not column.is_slot:
            sessions = parse_cell(list_words(column.lines))
            candidates.append([session.main_lines[0] for session in sessions if session.main_lines])
    return max(candidates, key=len, default=[])


def find_widest_gap(page: PageContent, region: Box) -> float:
    boxes = sorted(
        (word.box for word in page.words if word.box.measure_vertical_overlap(region)),
        key=lambda box: box.top,
    )
    bottoms = np.maximum.accumulate([region.top, *(box.bottom for box in boxes)])
    tops = np.array([*(box.top for box in boxes), region.bottom])
    index = np.argmax(tops - bottoms)
    return float(np.clip((tops[index] + bottoms[index]) / 2, region.top, region.bottom))


def find_row_edges(
    page: PageContent, body: Box, anchors: list[Line], speaker_x: float
) -> list[float]:
    """Divide at every ruling line, and at the widest gap between anchors that none divides."""
    edges = find_row_separators(page, body, [speaker_x])
    for upper, lower in pairwise(anchors):
        between = Box(body.left, upper.box.center_y, body.right, lower.box.center_y)
        if not any(between.top < y < between.bottom for y in edges):
            edges.append(find_widest_gap(page, between))
    return sorted([body.top, *edges, body.bottom])


def read_date_lines(page: PageContent, column: TableColumn, row: Box) -> list[Line]:
    """Return the row's text in a date or weekday column, or that of its merged cell."""
    separators = find_row_separators(page, column.box, [column.box.center_x])
    top = max((y for y in separators if y < row.center_y), default=column.box.top)
    bottom = min((y for y in separators if y > row.center_y), default=column.box.bottom)
    cell_lines = column.select_lines(top, bottom)
    date_count = sum(parse_date(line.text) is not None for line in cell_lines)
    weekday_count = sum(find_term(line.text, WEEKDAYS) is not None for line in cell_lines)
    is_single_date = max(date_count, weekday_count) <= 1
    return cell_lines if is_single_date else column.select_lines(row.top, row.bottom)


def read_date(page: PageContent, columns: list[TableColumn], row: Box) -> RowDate:
    date_lines, weekday_lines = (
        [
            line
            for column in select_columns(columns, role)
            for line in read_date_lines(page, column, row)
        ]
        for role in (Role.DATE, Role.WEEKDAY)
    )
    text = join_lines(date_lines + weekday_lines)
    ordinal = parse_weekday_ordinal(text)
    parts = (None if ordinal else parse_date(join_lines(date_lines) or text)) or PartialDate()
    weekday = find_term(text, WEEKDAYS)
    has_low_confidence = any(
        word.confidence < MIN_DATE_CONFIDENCE for word in list_words(date_lines)
    )
    entry = Entry(
        **asdict(parts),
        weekday=weekday,
        weekday_ordinal=ordinal,
        # A printed weekday exposes a misread date by itself.
        is_uncertain=weekday is None and has_low_confidence,
    )
    return RowDate(entry, text)


def read_sessions(columns: list[TableColumn], row: Box) -> list[tuple[TableColumn, SessionText]]:
    """Return the row's sessions, each with its speaker column."""
    speaker_columns = select_columns(columns, Role.SPEAKER)
    speaker_columns = [column for column in speaker_columns if column.is_slot] or speaker_columns[
        :1
    ]

    def collect_lines(role: Role, speaker_index: int) -> list[Line]:
        """Columns that repeat with the speakers belong to one each. Others are shared."""
        role_columns = select_columns(columns, role)
        if len(role_columns) == len(speaker_columns):
            role_columns = [role_columns[speaker_index]]
        return [line for item in role_columns for line in item.select_lines(row.top, row.bottom)]

    sessions = []
    for index, column in enumerate(speaker_columns):
        words = list_words(column.select_lines(row.top, row.bottom))
        subject_lines = [
            line for line in collect_lines(Role.SUBJECT, index) if names.clean_text(line.text)
        ]
        topic = names.clean_text(join_lines(collect_lines(Role.TOPIC, index)))
        if (subject_lines or topic) and (words or not column.is_slot):
            main_lines = select_text_lines(words)
            texts = [SessionText(main_lines=main_lines, subject_lines=subject_lines, topic=topic)]
        else:
            texts = parse_cell(words)
        start_text = join_lines(collect_lines(Role.START, index))
        header_start = column.header_text if find_prayer(column.header_text) else ""
        for text in texts:
            text.start_text = start_text or text.start_text or header_start
            sessions.append((column, text))
    return sessions


def create_cell_entry(entry: Entry, column: TableColumn, row: Box) -> Entry:
    """Return entry, unless column is for one week, so that the cell has a date of its own."""
    ordinal = parse_weekday_ordinal(column.header_text)
    if ordinal is None:
        return entry
    phrases = [
        phrase
        for line in column.select_lines(row.top, row.bottom)
        for phrase in split_phrases(line)
    ]
    dates = (parse_date(phrase.text) for phrase in phrases if not has_clock_time(phrase.text))
    if printed := next(filter(None, dates), None):
        return Entry(**asdict(printed), weekday=entry.weekday)
    return Entry(weekday=entry.weekday, weekday_ordinal=ordinal)


def is_note(entry: Entry, column: TableColumn, text: SessionText) -> bool:
    """A note below the table has no date, title, start or kitab."""
    has_date = entry.day and not entry.is_uncertain
    return not (has_date or column.is_slot or text.is_labeled or text.subject_lines or text.topic)


def read_rows(page: PageContent, columns: list[TableColumn]) -> list[LocatedSession]:
    table = merge_boxes(column.box for column in columns)
    speaker_x = select_columns(columns, Role.SPEAKER)[0].box.center_x
    sessions: list[LocatedSession] = []
    dates: list[RowDate] = []
    for top, bottom in pairwise(find_row_edges(page, table, find_anchors(columns), speaker_x)):
        row = Box(table.left - page.text_height, top, table.right + page.text_height, bottom)
        texts = read_sessions(columns, row)
        if not texts:
            continue
        date = read_date(page, columns, row)
        if not date.text and dates:
            # A blank date repeats the one above.
            date = RowDate(
                dates[-1].entry.model_copy(update={"is_uncertain": True}), dates[-1].text
            )
        texts = [(column, text) for column, text in texts if not is_note(date.entry, column, text)]
        if texts:
            dates.append(replace(date, start_text=texts[0][1].start_text))
        for column, text in texts:
            box = Box(column.box.left, top, column.box.right, bottom) if column.is_slot else row
            sessions.append(LocatedSession(create_cell_entry(date.entry, column, row), text, box))
    check_date_order(dates, is_from_ocr=page.is_from_ocr)
    return sessions


def read_row_table(page: PageContent) -> Layout | None:
    if (body_and_header := find_body(page)) is None:
        return None
    body, header = body_and_header
    sessions = [
        session
        for columns in find_tables(page, body, header)
        for session in read_rows(page, columns)
    ]
    if not any(session.entry.day or session.entry.weekday_ordinal for session in sessions):
        return None
    return Layout(header.box.top if header else body.top, sessions)
