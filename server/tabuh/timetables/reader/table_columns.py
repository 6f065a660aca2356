"""Finds the columns of a row table, and their meaning from the header or the content."""

from collections.abc import Callable
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

import numpy as np

from tabuh.timetables.reader.cell_text import is_label_word
from tabuh.timetables.reader.geometry import (
    Box,
    Line,
    PageContent,
    group_lines,
    list_words,
    split_phrases,
)
from tabuh.timetables.reader.separators import measure_column_separators
from tabuh.timetables.text import names
from tabuh.timetables.text.dates import is_full_date, parse_weekday_ordinal
from tabuh.timetables.text.start_times import find_prayer, has_clock_time
from tabuh.timetables.text.vocabulary import WEEKDAYS, find_term, index_spellings, split_tokens

MIN_SEPARATOR_COVERAGE = 0.6


class Role(Enum):
    DATE = auto()
    WEEKDAY = auto()
    START = auto()
    SPEAKER = auto()
    SUBJECT = auto()
    TOPIC = auto()
    IGNORED = auto()
    # Other text, without a known header.
    UNKNOWN = auto()


HEADERS = index_spellings(
    {
        Role.DATE: "tarikh date minggu week",
        Role.WEEKDAY: "hari day",
        Role.START: "waktu masa jam time slot sesi",
        Role.SPEAKER: "penceramah pengajar penyampai guru nama speaker lecturer teacher name",
        Role.SUBJECT: "kitab subjek bidang pengajian book subject",
        Role.TOPIC: "tajuk topik topic title",
        Role.IGNORED: "bil no tempat lokasi catatan telefon tel hijri hijrah"
        " venue location notes remarks phone",
    }
)


@dataclass(frozen=True)
class TableColumn:
    box: Box
    role: Role
    header_text: str
    lines: list[Line]

    def select_lines(self, top: float, bottom: float) -> list[Line]:
        return [line for line in self.lines if top <= line.box.center_y < bottom]

    @property
    def is_slot(self) -> bool:
        """Whether the header names a prayer or a week, so that a row has several sessions."""
        return bool(find_prayer(self.header_text) or parse_weekday_ordinal(self.header_text))


def has_column_name(text: str) -> bool:
    return find_term(text, HEADERS) is not None


def count_prayers(line: Line) -> int:
    return len({find_prayer(word.text) for word in line.words} - {None})


def is_header(line: Line) -> bool:
    roles = [role for word in line.words if (role := find_term(word.text, HEADERS))]
    week_count = sum(bool(parse_weekday_ordinal(phrase.text)) for phrase in split_phrases(line))
    has_digit = bool(names.list_digits(line.text))
    has_names = len(set(roles)) >= 2 or (bool(roles) and count_prayers(line) >= 2)
    # A spreadsheet numbers its header row too.
    is_data = has_digit and (len(set(roles)) < 3 or any(map(is_full_date, line.text.split())))
    return week_count >= 3 or (has_names and not is_data and len(split_phrases(line)) >= 2)


def continues_header(line: Line) -> bool:
    """Return whether line has only column names, or the prayers above groups of columns."""
    if count_prayers(line) >= 2:
        return all(is_label_word(word) or has_column_name(word.text) for word in line.words)
    return all(map(has_column_name, split_tokens(line.text) or [""]))


def find_header(lines: list[Line]) -> Line | None:
    """Return the words of the header, whose cells may wrap over several lines."""
    header = next((line for line in lines if is_header(line)), None)
    if header is None:
        return None
    wrapped_lines = [
        line
        for line in lines
        if line is not header
        and abs(line.box.center_y - header.box.center_y) < 3 * header.box.height
        and continues_header(line)
    ]
    return Line(tuple(list_words([header, *wrapped_lines])))


def find_column_separators(page: PageContent, body: Box) -> list[float]:
    coverages = measure_column_separators(page, body)
    return [x for x, coverage in coverages.items() if coverage > MIN_SEPARATOR_COVERAGE]


def find_text_gaps(page: PageContent, body: Box) -> list[float]:
    """Return the middle of each vertical gap in the text."""
    words = page.find_words(body)
    counts = np.zeros(round(page.box.right) + 1, int)
    padding = 0.45 * page.text_height
    for word in words:
        counts[max(0, int(word.box.left - padding)) : int(word.box.right + padding)] += 1
    # A few rows may span columns.
    is_text = counts[int(body.left) : int(body.right)] > len(group_lines(words)) // 12
    text_positions = np.flatnonzero(is_text) + int(body.left)
    return [
        (start + end) / 2 for start, end in pairwise(text_positions.tolist()) if end - start > 1
    ]


def infer_role(header_text: str, lines: list[Line]) -> Role:
    def measure_fraction(predicate: Callable[[str], object]) -> float:
        return sum(bool(predicate(line.text)) for line in lines) / len(lines)

    if parse_weekday_ordinal(header_text):
        return Role.SPEAKER
    header_roles = [find_term(token, HEADERS) for token in split_tokens(header_text)]
    for role in (
        Role.IGNORED,
        Role.DATE,
        Role.SPEAKER,
        Role.SUBJECT,
        Role.TOPIC,
        Role.START,
        Role.WEEKDAY,
    ):
        if role in header_roles:
            return role
    if find_prayer(header_text) or measure_fraction(names.get_leading_title) > 0.25:
        return Role.SPEAKER
    if measure_fraction(is_full_date) > 0.3:
        return Role.DATE
    if measure_fraction(lambda text: find_prayer(text) or has_clock_time(text)) > 0.4:
        return Role.START
    if measure_fraction(parse_weekday_ordinal) > 0.4:
        return Role.DATE
    # The weekday may alternate with a day number and a month.
    if measure_fraction(lambda text: find_term(text, WEEKDAYS) is not None) > 0.3:
        return Role.WEEKDAY
    return Role.UNKNOWN if measure_fraction(split_tokens) > 0.5 else Role.IGNORED


def select_columns(columns: list[TableColumn], *roles: Role) -> list[TableColumn]:
    return [column for column in columns if column.role in roles]


def is_complete(columns: list[TableColumn]) -> bool:
    return bool(
        select_columns(columns, Role.SPEAKER) and select_columns(columns, Role.DATE, Role.WEEKDAY)
    )


def assign_unknown_roles(columns: list[TableColumn]) -> list[TableColumn]:
    """Columns of other text supply the speaker and then the kitab, if the table lacks them."""
    missing_roles = (
        role for role in (Role.SPEAKER, Role.SUBJECT) if not select_columns(columns, role)
    )
    return [
        replace(column, role=next(missing_roles, Role.IGNORED))
        if column.role is Role.UNKNOWN
        else column
        for column in columns
    ]


def assign_prayers(columns: list[TableColumn], header: Line) -> list[TableColumn]:
    """A prayer that heads a group of columns applies to the nearest speaker column."""
    labels = [word for word in header.words if find_prayer(word.text)]

    def find_label(column: TableColumn) -> str:
        return min(labels, key=lambda word: abs(word.box.center_x - column.box.center_x)).text

    return [
        replace(column, header_text=find_label(column))
        if column.role is Role.SPEAKER and has_column_name(column.header_text)
        else column
        for column in columns
    ]


def split_tables(columns: list[TableColumn]) -> list[list[TableColumn]]:
    """Divide tables that stand side by side, at the column that repeats the first one."""
    for index, column in enumerate(columns):
        left, right = columns[:index], columns[index:]
        if column.role is columns[0].role and is_complete(left) and is_complete(right):
            return [left, *split_tables(right)]
    return [columns]


def create_tables(
    page: PageContent, body: Box, header: Line | None, edges: list[float]
) -> list[list[TableColumn]]:
    columns = []
    for left, right in pairwise([body.left, *sorted(edges), body.right]):
        box = Box(left, body.top, right, body.bottom)
        header_words = header.words if header else ()
        header_text = " ".join(
            word.text for word in header_words if left <= word.box.center_x < right
        )
        if lines := group_lines(page.find_words(box)):
            columns.append(TableColumn(box, infer_role(header_text, lines), header_text, lines))
    columns = [column for column in columns if column.role is not Role.IGNORED]
    if header and count_prayers(header) >= 2:
        columns = assign_prayers(columns, header)
    return list(filter(is_complete, map(assign_unknown_roles, split_tables(columns))))


def find_tables(page: PageContent, body: Box, header: Line | None) -> list[list[TableColumn]]:
    """Return the columns of each table that has speakers and dates, from left to right.

    Separators that only frame the table or its cards leave the columns to the gaps in the text.
    """
    separators = find_column_separators(page, body)
    tables = create_tables(page, body, header, separators) if len(separators) >= 2 else []
    return tables or create_tables(page, body, header, find_text_gaps(page, body))
