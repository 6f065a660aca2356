"""Reads a table that has one session a row."""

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
    merge_boxes,
    split_phrases,
)
from tabuh.timetables.reader.separators import find_row_separators
from tabuh.timetables.reader.sessions import Layout, LocatedSession, join_lines
from tabuh.timetables.reader.table_columns import (
    Role,
    TableColumn,
    find_header,
    find_table_columns,
    is_full_date,
)
from tabuh.timetables.text import names
from tabuh.timetables.text.dates import PartialDate, parse_date, parse_weekday_ordinal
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
            words = [word for line in column.lines for word in line.words]
            candidates.append(
                [session.main_lines[0] for session in parse_cell(words) if session.main_lines]
            )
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


def select_lines(column: TableColumn, top: float, bottom: float) -> list[Line]:
    return [line for line in column.lines if top <= line.box.center_y < bottom]


def read_date_lines(page: PageContent, column: TableColumn, row: Box) -> list[Line]:
    """Return the row's text in a date or weekday column, or that of its merged cell."""
    separators = find_row_separators(page, column.box, [column.box.center_x])
    top = max((y for y in separators if y < row.center_y), default=column.box.top)
    bottom = min((y for y in separators if y > row.center_y), default=column.box.bottom)
    cell_lines = select_lines(column, top, bottom)
    date_count = sum(parse_date(line.text) is not None for line in cell_lines)
    weekday_count = sum(find_term(line.text, WEEKDAYS) is not None for line in cell_lines)
    is_single_date = max(date_count, weekday_count) <= 1
    return cell_lines if is_single_date else select_lines(column, row.top, row.bottom)


def read_date(
    page: PageContent, columns: list[TableColumn], row: Box, previous: Entry | None
) -> RowDate:
    date_lines, weekday_lines = (
        [
            line
            for column in columns
            if column.role is role
            for line in read_date_lines(page, column, row)
        ]
        for role in (Role.DATE, Role.WEEKDAY)
    )
    text = join_lines(date_lines + weekday_lines)
    if not text and previous:
        # A blank date repeats the one above.
        return RowDate(previous.model_copy(update={"is_uncertain": True}), text, is_from_ocr=False)
    ordinal = parse_weekday_ordinal(text)
    parts = (None if ordinal else parse_date(join_lines(date_lines) or text)) or PartialDate()
    weekday = find_term(text, WEEKDAYS)
    confidence = min((word.confidence for line in date_lines for word in line.words), default=100)
    entry = Entry(
        day=parts.day,
        month=parts.month,
        year=parts.year,
        weekday=weekday,
        weekday_ordinal=ordinal,
        # A printed weekday exposes a misread date by itself.
        is_uncertain=weekday is None and confidence < MIN_DATE_CONFIDENCE,
    )
    return RowDate(entry, text, is_from_ocr=confidence < 100)


def read_sessions(columns: list[TableColumn], row: Box) -> list[tuple[TableColumn, SessionText]]:
    """Return the row's sessions, each with its speaker column."""

    def collect_lines(role: Role) -> list[Line]:
        return [
            line
            for column in columns
            if column.role is role
            for line in select_lines(column, row.top, row.bottom)
        ]

    start_text = join_lines(collect_lines(Role.START))
    subject_lines = [line for line in collect_lines(Role.SUBJECT) if names.clean_text(line.text)]
    topic = names.clean_text(join_lines(collect_lines(Role.TOPIC)))
    speaker_columns = [column for column in columns if column.role is Role.SPEAKER]
    sessions = []
    for column in [column for column in speaker_columns if column.is_slot] or speaker_columns[:1]:
        words = [word for line in select_lines(column, row.top, row.bottom) for word in line.words]
        if (subject_lines or topic) and not column.is_slot:
            texts = [
                SessionText(
                    main_lines=select_text_lines(words), subject_lines=subject_lines, topic=topic
                )
            ]
        else:
            texts = parse_cell(words)
        header_start = column.header_text if find_prayer(column.header_text) else ""
        for text in texts:
            text.start_text = start_text or text.start_text or header_start
            sessions.append((column, text))
    return sessions


def date_week_cell(entry: Entry, column: TableColumn, row: Box) -> Entry:
    """Date a cell of a table that has a row for each weekday and a column for each week."""
    ordinal = parse_weekday_ordinal(column.header_text)
    if ordinal is None:
        return entry
    phrases = [
        phrase
        for line in select_lines(column, row.top, row.bottom)
        for phrase in split_phrases(line)
    ]
    dates = (parse_date(phrase.text) for phrase in phrases if not has_clock_time(phrase.text))
    if printed := next(filter(None, dates), None):
        return Entry(day=printed.day, month=printed.month, year=printed.year, weekday=entry.weekday)
    return Entry(weekday=entry.weekday, weekday_ordinal=ordinal)


def read_row_table(page: PageContent) -> Layout | None:
    if (found := find_body(page)) is None:
        return None
    body, header = found
    columns = find_table_columns(page, body, header)
    speaker_column = next((column for column in columns if column.role is Role.SPEAKER), None)
    if speaker_column is None or not any(
        column.role in (Role.DATE, Role.WEEKDAY) for column in columns
    ):
        return None
    edges = find_row_edges(page, body, find_anchors(columns), speaker_column.box.center_x)
    sessions: list[LocatedSession] = []
    dates: list[RowDate] = []
    for top, bottom in pairwise(edges):
        row = Box(body.left - page.text_height, top, body.right + page.text_height, bottom)
        if texts := read_sessions(columns, row):
            dates.append(read_date(page, columns, row, sessions[-1].entry if sessions else None))
            entry = dates[-1].entry
            has_date = entry.day and not entry.is_uncertain
            for column, text in texts:
                # A note below the table has no date, title or start.
                if not (
                    has_date
                    or column.is_slot
                    or text.is_labeled
                    or text.subject_lines
                    or text.topic
                ):
                    continue
                box = Box(column.box.left, top, column.box.right, bottom) if column.is_slot else row
                sessions.append(LocatedSession(date_week_cell(entry, column, row), text, box))
    if not any(session.entry.day or session.entry.weekday_ordinal for session in sessions):
        return None
    check_date_order(dates)
    return Layout(header.box.top if header else body.top, sessions)
