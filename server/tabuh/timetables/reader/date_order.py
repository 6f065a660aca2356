"""Uses the order of a row table to expose and repair dates that OCR misread."""

import re
from dataclasses import dataclass
from itertools import pairwise

from tabuh.timetables.entries import Entry

MAX_DESCENT_FRACTION = 1 / 8


@dataclass(frozen=True)
class RowDate:
    entry: Entry
    text: str
    is_from_ocr: bool


def list_possible_days(row: RowDate, previous: Entry, following: Entry) -> list[int]:
    """Return the days between two rows that the printed weekday or the read digits support."""
    if not previous.day or not following.day or previous.month != following.month:
        return []
    days = range(previous.day, min(following.day, 31) + 1)
    if row.entry.day in days:
        return []
    if row.entry.weekday is not None and previous.weekday is not None:
        weekday_offset = row.entry.weekday - previous.weekday
        return [day for day in days if (day - previous.day - weekday_offset) % 7 == 0]
    # OCR repeats a digit as a similar character: "8" reads as "8B" or "68".
    first_token = re.split(r"[\s/.-]", row.text)[0]
    return [day for day in days if day < 10 and len(first_token) == 2 and str(day) in first_token]


def repair_misread_days(rows: list[RowDate]) -> None:
    """A repaired date is uncertain, so the review flags it."""
    for index, row in enumerate(rows):
        if not row.is_from_ocr or row.entry.weekday_ordinal:
            continue
        previous = next((other.entry for other in reversed(rows[:index]) if other.entry.day), None)
        following = next((other.entry for other in rows[index + 1 :] if other.entry.day), None)
        if (
            previous
            and following
            and len(days := list_possible_days(row, previous, following)) == 1
        ):
            row.entry.day, row.entry.month, row.entry.year = days[0], previous.month, previous.year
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
    repair_misread_days(rows)
    for pair in list_descents():
        for entry in pair:
            # A printed weekday exposes a misread date by itself.
            entry.is_uncertain |= entry.weekday is None
