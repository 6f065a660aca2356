"""Hijri dates: the published date where there is one, otherwise Umm al-Qura."""

from datetime import date, timedelta
from typing import NamedTuple

from hijridate import Gregorian

from tabuh.database import db
from tabuh.prayer.models import PrayerDay
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.stored_days import select_days_in_force
from tabuh.prayer.times import list_dates

RAMADAN = 9
# Sighting and calculation never differ by more than this.
MAX_CALENDAR_DIFFERENCE_DAYS = 2


class HijriDate(NamedTuple):
    year: int
    month: int
    day: int

    def __str__(self) -> str:
        return f"{self.year}-{self.month:02}-{self.day:02}"


def convert_to_umm_al_qura(day: date) -> HijriDate | None:
    """Return None outside the table, which covers 1924 to 2077."""
    try:
        return HijriDate(*Gregorian.fromdate(day).to_hijri().datetuple())
    except OverflowError:
        return None


def is_plausible_hijri_date(hijri_date: HijriDate, day: date) -> bool:
    expected = convert_to_umm_al_qura(day)
    if expected is None or not (1 <= hijri_date.month <= 12 and 1 <= hijri_date.day <= 30):
        return False
    month_count = (hijri_date.year - expected.year) * 12 + hijri_date.month - expected.month
    difference_days = month_count * 29.5 + hijri_date.day - expected.day
    return abs(difference_days) <= MAX_CALENDAR_DIFFERENCE_DAYS + 0.5


def get_hijri_dates(first_date: date, last_date: date) -> dict[date, HijriDate]:
    """Return the site's daytime Hijri date for each date of the inclusive range."""
    settings = get_prayer_settings()
    # A file without Hijri dates leaves those of an earlier import in force.
    statement = select_days_in_force(
        settings.zone, first_date, last_date, PrayerDay.date, PrayerDay.hijri_date
    ).where(PrayerDay.hijri_date.is_not(None))
    published_dates = {
        day: HijriDate(*map(int, text.split("-"))) for day, text in db.session.execute(statement)
    }
    adjustment = timedelta(days=settings.hijri_adjustment_days)
    return {
        day: hijri_date
        for day in list_dates(first_date, last_date)
        if (hijri_date := published_dates.get(day) or convert_to_umm_al_qura(day + adjustment))
    }
