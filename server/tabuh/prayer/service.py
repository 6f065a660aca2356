"""The prayer days in force, with the site's settings applied."""

from datetime import date, timedelta
from uuid import UUID

from tabuh.box.service import get_box, get_site_date
from tabuh.database import db
from tabuh.prayer.calculation import CalculationInput, calculate_times
from tabuh.prayer.hijri import get_hijri_dates
from tabuh.prayer.models import ManualPrayer, PrayerDay, PrayerSettings, PrayerSound
from tabuh.prayer.schemas import PrayerDayResponse, PrayerSchedule
from tabuh.prayer.settings import get_prayer_settings, is_international
from tabuh.prayer.stored_days import select_days_in_force
from tabuh.prayer.times import TIME_FIELDS, DayTimes, Times, format_time, list_dates, parse_time
from tabuh.records.schedule import SchedulePeriod, select_scheduled
from tabuh.records.service import select_records

SCHEDULE_FUTURE_DAYS = 62
EXPIRY_PERIOD = timedelta(days=30)


def list_prayer_days(first_date: date, last_date: date) -> list[PrayerDayResponse]:
    """An imported day takes precedence over a calculated one. Dates with neither are omitted."""
    settings = get_prayer_settings()
    if (zone := settings.zone) is None:
        return []
    statement = select_days_in_force(zone, first_date, last_date, *PrayerDay.__table__.columns)
    stored_rows = {row["date"]: row for row in db.session.execute(statement).mappings()}
    hijri_dates = get_hijri_dates(first_date, last_date)
    site = build_calculation_input(settings)
    days = []
    for day in list_dates(first_date, last_date):
        row = stored_rows.get(day)
        if row:
            times: Times | None = {field: parse_time(row[field]) for field in TIME_FIELDS}
        else:
            times = calculate_times(site, day) if site else None
        if times:
            hijri_date = str(hijri_dates[day]) if day in hijri_dates else None
            import_id = row["import_id"] if row else None
            days.append(build_day(settings, zone, DayTimes(day, times, hijri_date), import_id))
    return days


def build_calculation_input(settings: PrayerSettings) -> CalculationInput | None:
    if settings.latitude is None or settings.longitude is None:
        return None
    return CalculationInput(
        settings.latitude,
        settings.longitude,
        get_box().time_zone,
        settings.calculation_method,
        settings.asr_school,
        settings.high_latitude_rule,
    )


def build_day(
    settings: PrayerSettings, zone: str, day: DayTimes, import_id: UUID | None
) -> PrayerDayResponse:
    times = day.times
    if settings.dhuha_offset_min is not None:
        times = {**times, "dhuha": times["syuruk"] + settings.dhuha_offset_min}
    isyraq = min(times["syuruk"] + settings.isyraq_offset_min, times["dhuha"])
    return PrayerDayResponse(
        date=day.date,
        zone=zone,
        import_id=import_id,
        hijri_date=day.hijri_date,
        isyraq=format_time(isyraq),
        **{field: format_time(minutes) for field, minutes in times.items()},
    )


def find_first_missing_date(today: date, days: list[PrayerDayResponse]) -> date | None:
    """days must cover today to SCHEDULE_FUTURE_DAYS later."""
    settings = get_prayer_settings()
    covered_dates = {day.date for day in days}
    if is_international(settings):
        last_date = today + timedelta(days=SCHEDULE_FUTURE_DAYS)
    else:
        last_date = date.max
        statement = select_days_in_force(settings.zone, today, last_date, PrayerDay.date)
        covered_dates.update(db.session.scalars(statement))
    day = today
    while day in covered_dates:
        day += timedelta(days=1)
    return day if day <= last_date else None


def is_prayer_data_ending(first_missing_date: date | None) -> bool:
    """True if the last day with times is less than EXPIRY_PERIOD away."""
    return first_missing_date is not None and first_missing_date - get_site_date() <= EXPIRY_PERIOD


def build_schedule() -> PrayerSchedule:
    settings = get_prayer_settings()
    today = get_site_date()
    # The whole month serves a phone's month view offline. Yesterday's Isyak may still be ahead.
    first_date = today.replace(day=1) - timedelta(days=1)
    days = list_prayer_days(first_date, today + timedelta(days=SCHEDULE_FUTURE_DAYS))
    manual_prayers = select_scheduled(ManualPrayer, SchedulePeriod.CURRENT).order_by(
        ManualPrayer.start_at
    )
    sounds = select_records(PrayerSound).order_by(PrayerSound.name)
    return PrayerSchedule.model_validate(
        {
            "time_zone": get_box().time_zone,
            "is_international": is_international(settings),
            "settings": settings,
            "days": days,
            "first_missing_date": find_first_missing_date(today, days),
            "manual_prayers": db.session.scalars(manual_prayers).all(),
            "sounds": db.session.scalars(sounds).all(),
        }
    )
