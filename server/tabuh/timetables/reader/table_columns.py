"""Finds the columns of a row table, and their meaning from the header or the content."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from itertools import pairwise

import numpy as np

from tabuh.timetables.reader.geometry import Box, Line, PageContent, group_lines, split_phrases
from tabuh.timetables.reader.separators import measure_column_separators
from tabuh.timetables.text import names
from tabuh.timetables.text.dates import parse_date, parse_weekday_ordinal
from tabuh.timetables.text.start_times import find_prayer, has_clock_time
from tabuh.timetables.text.vocabulary import WEEKDAYS, find_term, index_spellings, split_tokens


class Role(Enum):
    DATE = auto()
    WEEKDAY = auto()
    START = auto()
    SPEAKER = auto()
    SUBJECT = auto()
    TOPIC = auto()
    IGNORED = auto()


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

    @property
    def is_slot(self) -> bool:
        """Whether the header names a prayer or a week, so that a row has several sessions."""
        return bool(find_prayer(self.header_text) or parse_weekday_ordinal(self.header_text))


def is_header(line: Line) -> bool:
    roles = [role for word in line.words if (role := find_term(word.text, HEADERS))]
    week_count = sum(bool(parse_weekday_ordinal(phrase.text)) for phrase in split_phrases(line))
    has_digit = any(character.isdigit() for character in line.text)
    prayer_count = len({find_prayer(word.text) for word in line.words} - {None})
    has_names = len(set(roles)) >= 2 or (bool(roles) and prayer_count >= 2)
    return week_count >= 3 or (has_names and not has_digit and len(split_phrases(line)) >= 2)


def find_header(lines: list[Line]) -> Line | None:
    """Return the words of the header, whose cells may wrap over several lines."""
    header = next((line for line in lines if is_header(line)), None)
    if header is None:
        return None
    wrapped_lines = [
        line
        for line in lines
        if line is not header
        and abs(line.box.center_y - header.box.center_y) < 2 * header.box.height
        and all(find_term(token, HEADERS) for token in split_tokens(line.text) or [""])
    ]
    return Line(tuple(word for line in (header, *wrapped_lines) for word in line.words))


def find_edges(page: PageContent, body: Box) -> list[float]:
    """Return the ruling lines between columns, or else the middle of each gap in the text."""
    coverages = measure_column_separators(page, body)
    separators = sorted(x for x, coverage in coverages.items() if coverage > 0.6)
    if len(separators) >= 2:
        return [body.left, *separators, body.right]
    words = page.find_words(body)
    counts = np.zeros(round(page.box.right) + 1, int)
    padding = 0.45 * page.text_height
    for word in words:
        counts[max(0, int(word.box.left - padding)) : int(word.box.right + padding)] += 1
    # A few rows may span columns.
    is_text = counts[int(body.left) : int(body.right)] > len(group_lines(words)) // 12
    text_positions = np.flatnonzero(is_text) + int(body.left)
    gaps = [
        (start + end) / 2 for start, end in pairwise(text_positions.tolist()) if end - start > 1
    ]
    return [body.left, *gaps, body.right]


def is_full_date(text: str) -> bool:
    parts = parse_date(text)
    return parts is not None and 1 <= (parts.month or 0) <= 12 and not has_clock_time(text)


def infer_role(header_text: str, lines: list[Line]) -> Role | None:
    """Return None for a column of other text without a known header."""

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
    if measure_fraction(lambda text: find_term(text, WEEKDAYS) is not None) > 0.5:
        return Role.WEEKDAY
    return None if measure_fraction(split_tokens) > 0.5 else Role.IGNORED


def find_table_columns(page: PageContent, body: Box, header: Line | None) -> list[TableColumn]:
    columns: list[TableColumn] = []
    inferred = []
    for left, right in pairwise(find_edges(page, body)):
        box = Box(left, body.top, right, body.bottom)
        header_words = (
            [word.text for word in header.words if left <= word.box.center_x < right]
            if header
            else []
        )
        if lines := group_lines(page.find_words(box)):
            inferred.append(
                (box, infer_role(" ".join(header_words), lines), " ".join(header_words), lines)
            )
    missing_roles = [
        role
        for role in (Role.SPEAKER, Role.SUBJECT)
        if all(role is not item[1] for item in inferred)
    ]
    for box, role, header_text, lines in inferred:
        role = role or (missing_roles.pop(0) if missing_roles else Role.IGNORED)
        columns.append(TableColumn(box, role, header_text, lines))
    return columns
