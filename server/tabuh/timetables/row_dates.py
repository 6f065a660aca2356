"""Completes the printed parts of a date with the timetable's month."""

import calendar
from datetime import date

from tabuh.api.schemas import MAX_YEAR, MIN_YEAR
from tabuh.timetables.draft import Draft
from tabuh.timetables.entries import Entry

# Offsets from the current month, in the order of their likelihood.
MONTH_OFFSETS = (0, 1, 2, -1, 3, 4, 5, -2, 6, 7, 8, -3)
# Month numbers that differ by this much lie on either side of New Year.
MIN_NEW_YEAR_DISTANCE = 9


def list_likely_months(today: date) -> list[tuple[int, int]]:
    """Return twelve (year, month) pairs, one for each month of the year."""
    indices = (divmod(today.year * 12 + today.month - 1 + offset, 12) for offset in MONTH_OFFSETS)
    return [(year, month_index + 1) for year, month_index in indices]


def infer_year(month: int, today: date) -> int:
    return next((year for year, other in list_likely_months(today) if other == month), today.year)


def is_month_missing(entry: Entry, draft: Draft) -> bool:
    return not (entry.month or draft.month) and bool(entry.day or entry.weekday_ordinal)


def count_years_from_title(month: int, draft: Draft) -> int:
    """Return 1 for January in a timetable of December, and -1 for the reverse."""
    distance = (draft.month or month) - month
    # A timetable with rows in the middle of the year covers one whole year.
    if abs(distance) < MIN_NEW_YEAR_DISTANCE or any(row.month in (6, 7) for row in draft.rows):
        return 0
    return 1 if distance > 0 else -1


def resolve_date(entry: Entry, draft: Draft, today: date) -> date | None:
    month = entry.month or draft.month
    if month is None or not 1 <= month <= 12:
        return None
    if entry.year:
        year = entry.year
    elif draft.year:
        year = draft.year + count_years_from_title(month, draft)
    else:
        year = infer_year(month, today)
    if not MIN_YEAR <= year <= MAX_YEAR:
        return None
    first_weekday, day_count = calendar.monthrange(year, month)
    day = entry.day or 0
    if entry.weekday_ordinal and entry.weekday is not None:
        day = 1 + (entry.weekday - first_weekday) % 7 + 7 * (entry.weekday_ordinal - 1)
    return date(year, month, day) if 1 <= day <= day_count else None


def suggest_month(draft: Draft, today: date) -> tuple[int, int]:
    def count_agreeing_weekdays(year_month: tuple[int, int]) -> int:
        first_weekday = calendar.monthrange(*year_month)[0]
        return sum(
            (first_weekday + row.day - 1) % 7 == row.weekday for row in draft.rows if row.day
        )

    return max(list_likely_months(today), key=count_agreeing_weekdays)
