"""Checks of each time against the rest of its column."""

from collections.abc import Iterator
from datetime import date, datetime, time, timedelta
from itertools import pairwise
from zoneinfo import ZoneInfo

from tabuh.prayer.outliers import (
    MALAYSIA_MAX_STEP_MINUTES,
    find_outliers,
    find_spikes,
    is_plausible_in_malaysia,
)
from tabuh.prayer.times import DayTimes, TimeField

# Sunrise, noon and sunset change smoothly everywhere. Twilight rules make the others jump.
SMOOTH_FIELDS: tuple[TimeField, ...] = ("syuruk", "zohor", "maghrib")
MAX_STEP_MINUTES = 15
CLOCK_CHANGE_MINUTES = range(25, 76)


def build_utc_series(
    days: list[DayTimes], field: TimeField, time_zone: ZoneInfo
) -> dict[date, int]:
    """Remove the UTC offset, so that a correct daylight-saving change leaves no step."""
    return {day.date: day.times[field] - get_offset_minutes(day.date, time_zone) for day in days}


def get_offset_minutes(day: date, time_zone: ZoneInfo) -> int:
    offset = datetime.combine(day, time(12), time_zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)


def find_clock_change_mismatches(days: list[DayTimes], time_zone: ZoneInfo) -> list[date]:
    """Return the dates on which the whole day shifts in a way that time_zone does not."""
    all_series = [build_utc_series(days, field, time_zone) for field in SMOOTH_FIELDS]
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
    days: list[DayTimes], fields: list[TimeField], time_zone: ZoneInfo, *, is_malaysian: bool
) -> Iterator[tuple[date, TimeField]]:
    for field in fields:
        series = build_utc_series(days, field, time_zone)
        if is_malaysian:
            dates = find_outliers(series, MALAYSIA_MAX_STEP_MINUTES) | {
                day.date for day in days if not is_plausible_in_malaysia(field, day.times[field])
            }
        elif field in SMOOTH_FIELDS:
            dates = find_outliers(series, MAX_STEP_MINUTES)
        else:
            dates = find_spikes(series, MAX_STEP_MINUTES)
        yield from ((day, field) for day in dates)
