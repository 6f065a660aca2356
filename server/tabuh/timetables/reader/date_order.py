"""Uses the order of a row table to expose and repair dates that OCR misread."""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import mode

from tabuh.timetables.entries import Entry

MAX_DESCENT_FRACTION = 1 / 8
# The characters that OCR reads in place of blurred digits.
SIMILAR_DIGITS = str.maketrans("OoIl|!ZASGbTB&g", "001111245667889")


@dataclass(frozen=True)
class RowDate:
    entry: Entry
    text: str
    is_from_ocr: bool


def repair_misread_months(rows: list[RowDate]) -> None:
    """A row takes the month and year of the rows around it, if its day lies between theirs."""
    dated_rows = [row for row in rows if row.entry.day and row.entry.month]
    months = [(row.entry.month, row.entry.year) for row in dated_rows]
    if not months:
        return
    main_month = mode(months)
    main_indices = [index for index, month in enumerate(months) if month == main_month]
    for start, end in pairwise(main_indices):
        days = range(dated_rows[start].entry.day or 0, (dated_rows[end].entry.day or 0) + 1)
        for row in dated_rows[start + 1 : end]:
            if row.is_from_ocr and row.entry.day in days:
                row.entry.month, row.entry.year = main_month
                row.entry.is_uncertain = True


def list_possible_days(row: RowDate, previous: Entry | None, following: Entry | None) -> list[int]:
    """Return the days between two rows that the printed weekday or the read digits support.

    previous is None for the first row of the table, and following for the last.
    """
    neighbor = previous or following
    if neighbor is None or not neighbor.day:
        return []
    if previous and following and previous.month != following.month:
        return []
    if row.entry.day and not (previous and following):
        # One neighbor does not disprove a legible day.
        return []
    first_day = previous.day if previous and previous.day else max(1, neighbor.day - 6)
    last_day = following.day if following and following.day else neighbor.day + 6
    days = range(first_day, min(last_day, 31) + 1)
    if row.entry.day in days:
        return []
    if row.entry.weekday is not None and neighbor.weekday is not None:
        weekday_offset = row.entry.weekday - neighbor.weekday
        return [day for day in days if (day - neighbor.day - weekday_offset) % 7 == 0]
    # OCR replaces or repeats a digit: "8" reads as "B", "8B" or "68".
    digits = re.split(r"[\s/.-]", row.text)[0].translate(SIMILAR_DIGITS)
    return [day for day in days if len(digits) <= 2 and str(day) in digits]


def repair_misread_days(rows: list[RowDate]) -> None:
    """A repaired date is uncertain, so the review flags it."""
    for index, row in enumerate(rows):
        if not row.is_from_ocr or row.entry.weekday_ordinal:
            continue
        previous = next((other.entry for other in reversed(rows[:index]) if other.entry.day), None)
        following = next((other.entry for other in rows[index + 1 :] if other.entry.day), None)
        neighbor = previous or following
        if neighbor and len(days := list_possible_days(row, previous, following)) == 1:
            row.entry.day, row.entry.month, row.entry.year = days[0], neighbor.month, neighbor.year
            row.entry.is_uncertain = True


def check_date_order(rows: list[RowDate]) -> None:
    """Update the entries of a table that is sorted by date, apart from a few rows."""

    def list_descents() -> list[tuple[Entry, Entry]]:
        entries = [row.entry for row in rows if row.entry.day]
        return [
            (first, second)
            for first, second in pairwise(entries)
            if (second.month or 0, second.day) < (first.month or 0, first.day)
        ]

    if len(list_descents()) > max(1, MAX_DESCENT_FRACTION * len(rows)):
        return
    repair_misread_months(rows)
    repair_misread_days(rows)
    for pair in list_descents():
        for entry in pair:
            # A printed weekday exposes a misread date by itself.
            entry.is_uncertain |= entry.weekday is None
