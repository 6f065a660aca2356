"""Correction of the unambiguous faults in a year that e-Solat publishes."""

from dataclasses import dataclass, field
from datetime import date, timedelta

from tabuh.prayer.esolat import PublishedDay
from tabuh.prayer.import_schemas import PrayerRepair
from tabuh.prayer.outliers import MALAYSIA_MAX_STEP_MINUTES, find_outliers
from tabuh.prayer.times import (
    DERIVATIONS,
    HALF_DAY_MINUTES,
    MINUTES_PER_DAY,
    TIME_FIELDS,
    DayTimes,
    TimeField,
    add_derived_times,
    find_misordered_field,
    format_time,
)

# The earliest and latest hour of each time, over all of Malaysia's zones and seasons.
MALAYSIA_HOUR_RANGES: dict[TimeField, tuple[float, float]] = {
    "imsak": (4, 7),
    "subuh": (4, 7),
    "syuruk": (5, 8),
    "dhuha": (5.25, 9),
    "zohor": (11.5, 14),
    "asar": (14.5, 17.25),
    "maghrib": (17.25, 20),
    "isyak": (18.5, 21.25),
}
MAX_NEIGHBOUR_DIFFERENCE_MINUTES = 2
# These end a period, so the earlier of two candidates is safe. The others begin one.
DEADLINE_FIELDS = ("imsak", "syuruk")


@dataclass
class RepairedYear:
    days: list[DayTimes] = field(default_factory=list)
    repairs: list[PrayerRepair] = field(default_factory=list)
    derived_fields: set[TimeField] = field(default_factory=set)


def repair_year(published_days: list[PublishedDay]) -> RepairedYear:
    """Days with a fault that cannot be repaired are left out."""
    columns = {name: repair_column(name, published_days) for name in TIME_FIELDS}
    year = RepairedYear()
    for day in published_days:
        times = {name: column[day.date] for name, column in columns.items() if day.date in column}
        if not times.keys() | DERIVATIONS.keys() >= set(TIME_FIELDS):
            continue
        times = add_derived_times(times)
        if find_misordered_field(times):
            continue
        year.days.append(DayTimes(day.date, times, day.hijri_date))
        for name in TIME_FIELDS:
            published = day.times.get(name)
            if published is None and name in DERIVATIONS:
                year.derived_fields.add(name)
            elif published != times[name]:
                year.repairs.append(build_repair(day.date, name, published, times[name]))
    return year


def build_repair(day: date, name: TimeField, published: int | None, corrected: int) -> PrayerRepair:
    published_text = "" if published is None else format_time(published)
    return PrayerRepair(
        date=day, field=name, published=published_text, corrected=format_time(corrected)
    )


def repair_column(name: TimeField, published_days: list[PublishedDay]) -> dict[date, int]:
    """Return the trustworthy or repaired value of each date that has one."""
    column = {
        day.date: minutes
        for day in published_days
        if (minutes := correct_half_day_slip(name, day.times.get(name))) is not None
    }
    for outlier in find_outliers(column, MALAYSIA_MAX_STEP_MINUTES):
        del column[outlier]
    interpolated = {
        day.date: minutes
        for day in published_days
        if day.date not in column
        and (minutes := interpolate_time(name, column, day.date)) is not None
    }
    return column | interpolated


def correct_half_day_slip(name: TimeField, minutes: int | None) -> int | None:
    if minutes is None:
        return None
    candidates = (minutes, (minutes + HALF_DAY_MINUTES) % MINUTES_PER_DAY)
    return next((value for value in candidates if is_plausible_in_malaysia(name, value)), None)


def is_plausible_in_malaysia(field: TimeField, minutes: int) -> bool:
    earliest_hour, latest_hour = MALAYSIA_HOUR_RANGES[field]
    return earliest_hour * 60 <= minutes <= latest_hour * 60


def interpolate_time(name: TimeField, column: dict[date, int], day: date) -> int | None:
    previous, following = (column.get(day + timedelta(days)) for days in (-1, 1))
    if previous is None or following is None:
        return None
    if abs(previous - following) > MAX_NEIGHBOUR_DIFFERENCE_MINUTES:
        return None
    return (previous + following + (name not in DEADLINE_FIELDS)) // 2
