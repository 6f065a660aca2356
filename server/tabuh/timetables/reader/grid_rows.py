"""Finds the week rows of a month grid. A few legible day numbers date every cell."""

from collections import Counter
from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from tabuh.timetables.reader.geometry import Box, PageContent, group_lines, merge_boxes
from tabuh.timetables.reader.grid_columns import Column
from tabuh.timetables.reader.separators import find_row_separators
from tabuh.timetables.text.dates import parse_day_number

MIN_DAY_NUMBER_COUNT = 5
# A five-row grid shows days 30 and 31 of a sixth week in its first row.
WRAP_DAY_COUNT = 35


@dataclass(frozen=True)
class Row:
    top: float
    bottom: float
    # The day in the first column, which is below 1 in a partial first week. None without numbers.
    first_day: int | None


@dataclass(frozen=True)
class NumberLine:
    """Day numbers on one baseline that agree on first_day."""

    first_day: int
    boxes: list[Box]

    @property
    def top(self) -> float:
        return float(np.median([box.top for box in self.boxes]))


def find_number_lines(page: PageContent, columns: list[Column]) -> list[NumberLine]:
    """Return the lines that agree with the majority, which excludes Hijri days and misreadings."""
    first_days = {
        word: day - column.offset
        for column in columns
        for word in page.find_words(column.box)
        if (day := parse_day_number(word.text))
    }
    if not first_days:
        return []
    remainder = Counter(day % 7 for day in first_days.values()).most_common(1)[0][0]
    number_lines = []
    for line in group_lines(word for word, day in first_days.items() if day % 7 == remainder):
        days = [first_days[word] for word in line.words]
        first_day = (
            min(days)
            if max(days) - min(days) == WRAP_DAY_COUNT
            else Counter(days).most_common(1)[0][0]
        )
        boxes = [
            word.box for word in line.words if (first_days[word] - first_day) % WRAP_DAY_COUNT == 0
        ]
        number_lines.append(NumberLine(first_day, boxes))
    return select_ascending_lines(number_lines)


def count_numbers(lines: list[NumberLine]) -> int:
    return sum(len(line.boxes) for line in lines)


def select_ascending_lines(lines: list[NumberLine]) -> list[NumberLine]:
    """Return the subsequence with ascending first_day that holds the most numbers."""
    sequences: list[list[NumberLine]] = []
    for line in lines:
        prefixes = [sequence for sequence in sequences if sequence[-1].first_day < line.first_day]
        sequences.append([*max(prefixes, key=count_numbers, default=[]), line])
    return max(sequences, key=count_numbers, default=[])


def find_numbered_rows(page: PageContent, columns: list[Column]) -> list[Row]:
    lines = find_number_lines(page, columns)
    if len(lines) < 2 or count_numbers(lines) < MIN_DAY_NUMBER_COUNT:
        return []
    grid = merge_boxes(column.box for column in columns)
    known_days, known_tops = [line.first_day for line in lines], [line.top for line in lines]
    pitch = float(np.median(7 * np.diff(known_tops) / np.diff(known_days)))
    first_days = range((known_days[0] + 5) % 7 - 5, 32, 7)

    def estimate_number_top(first_day: int) -> float:
        clamped_day = np.clip(first_day, known_days[0], known_days[-1])
        return float(
            np.interp(first_day, known_days, known_tops) + (first_day - clamped_day) / 7 * pitch
        )

    def find_separators(first_day: int, top: float, bottom: float) -> list[float]:
        centers = [
            column.box.center_x for column in columns if 1 <= first_day + column.offset <= 31
        ]
        return find_row_separators(page, Box(grid.left, top, grid.right, bottom), centers)

    is_number_below_text = (
        columns[0].weekday is not None
        and estimate_number_top(first_days[0]) - grid.top > 0.6 * pitch
    )
    tops = []
    for first_day in first_days:
        number_top, previous_top = (
            estimate_number_top(first_day),
            estimate_number_top(first_day - 7),
        )
        # The edge of a strip that holds the previous row's numbers does not end that row.
        limit = previous_top + (1 if is_number_below_text else 3) * page.text_height
        separators = find_separators(first_day, limit, number_top + page.text_height / 2)
        default = number_top - page.text_height
        tops.append(max(grid.top, max(separators, default=default)))
    separators = find_separators(first_days[-1], tops[-1] + 0.7 * pitch, tops[-1] + 1.6 * pitch)
    bottom = min(separators, key=lambda y: abs(y - tops[-1] - pitch), default=tops[-1] + pitch)
    return [
        Row(top, min(bottom, grid.bottom), first_day)
        for first_day, (top, bottom) in zip(first_days, pairwise([*tops, bottom]), strict=True)
    ]


def find_unnumbered_rows(page: PageContent, columns: list[Column]) -> list[Row]:
    """Return the bands between separators, for a grid without legible day numbers."""
    grid = merge_boxes(column.box for column in columns)
    separators = find_row_separators(page, grid, (column.box.center_x for column in columns))
    bands = list(pairwise([grid.top, *separators]))
    tallest = max((bottom - top for top, bottom in bands), default=0)
    rows = [Row(top, bottom, None) for top, bottom in bands if bottom - top > 0.5 * tallest]
    return rows[:6] if len(rows) >= 4 else []
