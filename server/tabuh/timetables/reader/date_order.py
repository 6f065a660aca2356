"""Uses the order of a row table to expose and repair dates that OCR misread.

Every row is assigned the date that makes the whole sequence cheapest. A cost is charged for each
disagreement with the text that was read, and for each step that a sorted table would not take.
"""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import median, mode

import numpy as np
from numpy.typing import NDArray
from rapidfuzz.distance import Levenshtein

from tabuh.timetables.entries import Entry
from tabuh.timetables.text.dates import remove_weekdays

MAX_DESCENT_FRACTION = 1 / 8
# The characters that OCR reads in place of blurred digits.
SIMILAR_DIGITS = str.maketrans("OoIl|!ZASGbTB&g", "001111245667889") | str.maketrans(
    dict.fromkeys("NnUuHM", "11")
)
DAYS = range(1, 32)

# Costs of disagreeing with a row's text. A weekday alone never overrides a legible day.
WEEKDAY_COST, CHARACTER_COST, ILLEGIBLE_DAY_COST, LEGIBLE_DAY_COST = 9, 10, 15, 30
# Costs of the step from one row to the next.
SAME_DATE_COST, SAME_START_COST, LONG_STEP_COST, DESCENT_COST = 2, 4, 12, 25
# A step is long if it exceeds both this many days and this multiple of the median step.
LONG_STEP_DAY_COUNT, LONG_STEP_RATIO = 14, 4

Costs = NDArray[np.float64]


@dataclass(frozen=True)
class RowDate:
    entry: Entry
    text: str
    start_text: str = ""


@dataclass(frozen=True)
class Candidate:
    day: int
    month: int | None
    year: int | None
    weekday: int | None


def compute_ordinal(day: int, month: int | None, first_month: int) -> int:
    return ((month or first_month) - first_month) % 12 * len(DAYS) + day


def list_steps(entries: list[Entry], first_month: int) -> list[int]:
    ordinals = [compute_ordinal(entry.day or 0, entry.month, first_month) for entry in entries]
    return [second - first for first, second in pairwise(ordinals)]


def count_descents(entries: list[Entry], first_month: int) -> int:
    return sum(step < 0 for step in list_steps(entries, first_month))


def find_first_month(entries: list[Entry]) -> int:
    """Return the month from which the dates ascend, since a table may run into January."""
    return min(range(1, 13), key=lambda month: count_descents(entries, month))


def list_candidates(entries: list[Entry]) -> list[Candidate]:
    """Return every day of the months that were read, with the majority's year and weekdays."""
    candidates = []
    months = {entry.month for entry in entries}
    for month in months - {None} or months:
        month_entries = [entry for entry in entries if entry.month == month]
        year = mode(entry.year for entry in month_entries)
        offsets = [
            (entry.weekday - entry.day) % 7
            for entry in month_entries
            if entry.day and entry.weekday is not None
        ]
        candidates += [
            Candidate(day, month, year, (day + mode(offsets)) % 7 if offsets else None)
            for day in DAYS
        ]
    return candidates


def is_legible(entry: Entry) -> bool:
    return entry.day in DAYS and (entry.month or 1) <= 12


def compute_reading_costs(row: RowDate, candidates: list[Candidate]) -> Costs:
    entry = row.entry
    first_token = re.split(r"[\s/.-]", remove_weekdays(row.text))[0]
    digits = str(entry.day or first_token.translate(SIMILAR_DIGITS))
    other_day_cost = LEGIBLE_DAY_COST if is_legible(entry) else ILLEGIBLE_DAY_COST

    def compute_cost(candidate: Candidate) -> int:
        distance = Levenshtein.distance(digits, str(candidate.day))
        weekdays = {entry.weekday, candidate.weekday} - {None}
        return (
            (distance * CHARACTER_COST if distance <= 1 else other_day_cost)
            + CHARACTER_COST * (entry.month not in (None, candidate.month))
            + WEEKDAY_COST * (len(weekdays) == 2)
        )

    return np.array([compute_cost(candidate) for candidate in candidates], np.float64)


def compute_total_costs(reading_costs: list[Costs], step_costs: list[Costs]) -> Costs:
    """Return, by row and candidate, the cost of the cheapest sequence with that assignment."""
    forward, backward = np.array(reading_costs), np.array(reading_costs)
    for index, costs in enumerate(step_costs):
        forward[index + 1] += (forward[index, :, None] + costs).min(axis=0)
    for index, costs in reversed(list(enumerate(step_costs))):
        backward[index] += (costs + backward[index + 1]).min(axis=1)
    return np.asarray(forward + backward - reading_costs, np.float64)


def repair_dates(rows: list[RowDate], legible_entries: list[Entry], first_month: int) -> None:
    """A changed day or month is uncertain, so the review flags it. A tie changes nothing."""
    candidates = list_candidates(legible_entries)
    ordinals = np.array([compute_ordinal(item.day, item.month, first_month) for item in candidates])
    steps = ordinals - ordinals[:, None]
    median_step = median(list_steps(legible_entries, first_month) or [0])
    is_long = steps > max(LONG_STEP_DAY_COUNT, LONG_STEP_RATIO * median_step)
    order_costs = DESCENT_COST * (steps < 0) + LONG_STEP_COST * is_long
    step_costs = [
        order_costs
        + (steps == 0) * (SAME_START_COST if row.start_text == after.start_text else SAME_DATE_COST)
        for row, after in pairwise(rows)
    ]
    reading_costs = [compute_reading_costs(row, candidates) for row in rows]
    for row, costs in zip(rows, compute_total_costs(reading_costs, step_costs), strict=True):
        if (costs == costs.min()).sum() == 1:
            entry, best = row.entry, candidates[costs.argmin()]
            entry.is_uncertain |= entry.day != best.day or entry.month not in (None, best.month)
            entry.day, entry.month, entry.year = best.day, best.month, best.year


def check_date_order(rows: list[RowDate], *, is_from_ocr: bool) -> None:
    """Update the entries of a table that is sorted by date, apart from a few rows."""
    rows = [row for row in rows if not row.entry.weekday_ordinal]
    entries = [row.entry for row in rows if is_legible(row.entry)]
    first_month = find_first_month(entries)
    max_descent_count = max(1, MAX_DESCENT_FRACTION * len(rows))
    if not entries or count_descents(entries, first_month) > max_descent_count:
        return
    if is_from_ocr:
        repair_dates(rows, entries, first_month)
    for pair, step in zip(pairwise(entries), list_steps(entries, first_month), strict=True):
        for entry in pair:
            # A printed weekday exposes a misread date by itself.
            entry.is_uncertain |= step < 0 and entry.weekday is None


def repair_years(entries: list[Entry], title_year: int | None) -> None:
    """OCR can read 2027 as 2021 in every row, and those two years have the same weekdays.

    A table may start in the year before its title's, but no earlier. The review still checks each
    printed weekday against the repaired date, and a row without one is uncertain.
    """
    for entry in entries:
        if entry.year and title_year and entry.year < title_year - 1:
            entry.year = title_year
            entry.is_uncertain |= entry.weekday is None
