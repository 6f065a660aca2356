"""Checks of each time against the rest of its column."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from tabuh.prayer.outliers import MALAYSIA_MAX_STEP_MINUTES, find_outliers, find_spikes
from tabuh.prayer.times import TIME_FIELDS, DayTimes, TimeField

# Sunrise, noon and sunset change smoothly everywhere. Twilight rules make the others jump.
SMOOTH_FIELDS: tuple[TimeField, ...] = ("syuruk", "zohor", "maghrib")
MAX_STEP_MINUTES = 15
CLOCK_CHANGE_MINUTES = range(25, 76)

Columns = dict[TimeField, dict[date, int]]


def build_utc_columns(days: list[DayTimes], time_zone: ZoneInfo) -> Columns:
    """Remove the UTC offset, so that a correct daylight-saving change leaves no step."""
    offsets = {day.date: get_offset_minutes(day.date, time_zone) for day in days}
    return {
        field: {day.date: day.times[field] - offsets[day.date] for day in days}
        for field in TIME_FIELDS
    }


def get_offset_minutes(day: date, time_zone: ZoneInfo) -> int:
    offset = datetime.combine(day, time(12), time_zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def find_clock_change_mismatches(days: list[DayTimes], utc_columns: Columns) -> list[date]:
    """Return the dates on which the whole day shifts in a way that the time zone does not."""
    all_series = [utc_columns[field] for field in SMOOTH_FIELDS]
    return [
        day.date
        for previous, day in pairwise(days)
        if (day.date - previous.date).days == 1
        and all(
            abs(series[day.date] - series[previous.date]) in CLOCK_CHANGE_MINUTES
            for series in all_series
        )
    ]


def find_implausible_times(
    fields: list[TimeField], utc_columns: Columns, *, is_malaysian: bool
) -> Iterator[tuple[date, TimeField]]:
    spike_minutes = MALAYSIA_MAX_STEP_MINUTES if is_malaysian else MAX_STEP_MINUTES
    for field in fields:
        dates = find_spikes(utc_columns[field], spike_minutes)
        if is_malaysian or field in SMOOTH_FIELDS:
            dates |= find_outliers(utc_columns[field], MAX_STEP_MINUTES)
        yield from ((day, field) for day in dates)
