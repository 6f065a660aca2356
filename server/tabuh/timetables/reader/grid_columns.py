"""Finds the weekday columns of a month grid."""

from dataclasses import dataclass
from itertools import pairwise

import numpy as np

from tabuh.timetables.reader.geometry import (
    Box,
    Line,
    PageContent,
    group_lines,
    list_phrase_boxes,
    merge_boxes,
)
from tabuh.timetables.reader.separators import measure_column_separators
from tabuh.timetables.text.dates import parse_day_number
from tabuh.timetables.text.vocabulary import WEEKDAYS, find_term

MIN_HEADER_COUNT = 4
MIN_SEPARATOR_COVERAGE = 0.3
MONDAY, SATURDAY, SUNDAY = 0, 5, 6


@dataclass(frozen=True)
class Column:
    # Extends from the bottom of the header to the bottom of the searched region.
    box: Box
    # Days since the first column.
    offset: int
    weekday: int | None


def find_weekday_headers(line: Line) -> dict[int, Box]:
    """Return the box of each weekday name, or nothing if line is not a grid's header."""
    boxes: dict[int, list[Box]] = {}
    for word in line.words:
        if (weekday := find_term(word.text, WEEKDAYS)) is not None:
            boxes.setdefault(weekday, []).append(word.box)
    offsets = [(weekday - next(iter(boxes))) % 7 for weekday in boxes]
    if len(boxes) < MIN_HEADER_COUNT or offsets != sorted(offsets):
        return {}
    return {weekday: merge_boxes(group) for weekday, group in boxes.items()}


def complete_headers(headers: dict[int, Box], first_weekday: int) -> dict[int, Box]:
    """Return boxes by column offset, with an estimate for each name that was not read."""
    boxes = {(weekday - first_weekday) % 7: box for weekday, box in headers.items()}
    pitch = np.median(
        [
            (boxes[last].center_x - boxes[first].center_x) / (last - first)
            for first, last in pairwise(boxes)
        ]
    )
    for offset in sorted(set(range(7)) - set(boxes), key=lambda offset: abs(offset - 3)):
        nearest = min(boxes, key=lambda known: abs(known - offset))
        shift, box = float((offset - nearest) * pitch), boxes[nearest]
        estimate = Box(box.left + shift, box.top, box.right + shift, box.bottom)
        # A timetable may omit a weekday altogether.
        if all(abs(estimate.center_x - other.center_x) > 0.6 * pitch for other in boxes.values()):
            boxes[offset] = estimate
    return dict(sorted(boxes.items()))


def choose_first_weekday(page: PageContent, headers: dict[int, Box]) -> int:
    """If an outer name was not read, choose the week start whose columns contain most text."""
    leftmost, rightmost = next(iter(headers)), next(reversed(headers))
    candidates = [
        weekday
        for weekday in (MONDAY, SUNDAY, SATURDAY)
        if (leftmost - weekday) % 7 < (rightmost - weekday) % 7
    ]

    def count_words(first_weekday: int) -> int:
        box = merge_boxes(complete_headers(headers, first_weekday).values())
        return len(page.find_words(Box(box.left, box.bottom, box.right, page.box.bottom)))

    return max(candidates, key=count_words, default=leftmost)


def find_edge(page: PageContent, gap: Box, expected_x: float, phrases: list[Box]) -> float:
    """Return the longest separator in gap, or else the x that the fewest phrases cross."""
    coverages = measure_column_separators(page, gap)
    threshold = max(MIN_SEPARATOR_COVERAGE, 0.8 * max(coverages.values(), default=0))
    candidates = [x for x, coverage in coverages.items() if coverage >= threshold]
    if candidates:
        return min(candidates, key=lambda x: abs(x - expected_x))
    positions: list[float] = np.linspace(gap.left, gap.right, 60).tolist()
    return min(
        positions,
        key=lambda x: (sum(box.left < x < box.right for box in phrases), abs(x - expected_x)),
    )


def create_columns(
    page: PageContent, anchors: dict[int, Box], top: float, first_weekday: int | None
) -> list[Column]:
    """anchors holds a box inside each column, by column offset."""
    words = page.find_words(Box(page.box.left, top, page.box.right, page.box.bottom))
    phrases = list_phrase_boxes(words)
    bottom = max((box.bottom for box in phrases), default=page.box.bottom)
    edges = [
        find_edge(
            page,
            Box(first.right, top, second.left, bottom),
            (first.center_x + second.center_x) / 2,
            phrases,
        )
        for first, second in pairwise(anchors.values())
    ]
    pitch = float(np.median(np.diff(edges)))
    first, *_, last = anchors.values()
    left = min(2 * first.center_x - edges[0], edges[0] - 0.9 * pitch)
    right = max(2 * last.center_x - edges[-1], edges[-1] + 0.9 * pitch)
    # Text that is not centered reaches beyond these estimates.
    outer_phrases = [
        box for box in phrases if box.right > left and box.left < right and box.width < pitch
    ]
    outer = merge_boxes([Box(left, top, right, bottom), *outer_phrases])
    return [
        Column(
            Box(start, top, end, page.box.bottom),
            offset,
            None if first_weekday is None else (first_weekday + offset) % 7,
        )
        for offset, (start, end) in zip(
            anchors, pairwise([outer.left, *edges, outer.right]), strict=True
        )
    ]


def find_full_week(line: Line) -> dict[int, Box]:
    """Return the boxes of seven consecutive day numbers, if line consists of them."""
    boxes = {day: word.box for word in reversed(line.words) if (day := parse_day_number(word.text))}
    days = sorted(boxes, key=lambda day: boxes[day].left)
    if not days or days != list(range(days[0], days[0] + 7)):
        return {}
    return {day - days[0]: boxes[day] for day in days}


def find_columns(page: PageContent) -> list[Column]:
    """Locate the columns by the weekday names, or else by the day numbers of a full week."""
    lines = group_lines(page.words)
    if headers := max(map(find_weekday_headers, lines), key=len):
        first_weekday = choose_first_weekday(page, headers)
        top = merge_boxes(headers.values()).bottom
        return create_columns(page, complete_headers(headers, first_weekday), top, first_weekday)
    week = max(map(find_full_week, lines), key=len)
    return create_columns(page, week, page.box.top, None) if week else []


def create_equal_columns(region: Box) -> list[Column]:
    """Divide a grid whose corners the user marked, and whose header is unreadable."""
    edges = np.linspace(region.left, region.right, 8).tolist()
    return [
        Column(Box(left, region.top, right, region.bottom), offset, None)
        for offset, (left, right) in enumerate(pairwise(edges))
    ]
