"""One day's times as minutes after local midnight, the form that every source produces."""

from dataclasses import dataclass
from datetime import date, timedelta
from itertools import pairwise
from typing import Literal, get_args

TimeField = Literal["imsak", "subuh", "syuruk", "dhuha", "zohor", "asar", "maghrib", "isyak"]
TIME_FIELDS: tuple[TimeField, ...] = get_args(TimeField)
Times = dict[TimeField, int]

MINUTES_PER_DAY = 24 * 60
HALF_DAY_MINUTES = 12 * 60
# Fields that a source may omit: the field that each derives from, and the offset in minutes.
DERIVATIONS: dict[TimeField, tuple[TimeField, int]] = {
    "imsak": ("subuh", -10),
    "dhuha": ("syuruk", 25),
}


@dataclass
class DayTimes:
    date: date
    # A time after the following midnight is above MINUTES_PER_DAY.
    times: Times
    # YYYY-MM-DD, if the source publishes it.
    hijri_date: str | None = None


def format_time(minutes: int) -> str:
    hour, minute = divmod(minutes % MINUTES_PER_DAY, 60)
    return f"{hour:02}:{minute:02}"


def parse_time(text: str) -> int:
    """Convert HH:mm to minutes."""
    return int(text[:2]) * 60 + int(text[3:5])


def derive_time(field: TimeField, times: Times) -> int:
    source_field, offset = DERIVATIONS[field]
    return times[source_field] + offset


def add_derived_times(times: Times) -> Times:
    return {field: derive_time(field, times) for field in DERIVATIONS} | times


def find_misordered_field(times: Times) -> TimeField | None:
    """Return the first field that is not after its predecessor. Subuh may equal imsak."""
    for earlier, later in pairwise(TIME_FIELDS):
        min_gap = 0 if earlier == "imsak" else 1
        if times[later] - times[earlier] < min_gap:
            return later
    return None


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + timedelta(days) for days in range((last_date - first_date).days + 1)]


def list_year_dates(year: int) -> list[date]:
    return list_dates(date(year, 1, 1), date(year, 12, 31))
