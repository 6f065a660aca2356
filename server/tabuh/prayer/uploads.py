"""Previewing and importing an uploaded year, and the template for one."""

from datetime import date
from zoneinfo import ZoneInfo

from tabuh.api.errors import ApiError, create_field_error
from tabuh.box.service import get_site_time_zone
from tabuh.prayer.files.year import ParsedYear, parse_year_file
from tabuh.prayer.import_schemas import PrayerFileForm, PrayerFilePreview, PrayerFileReport
from tabuh.prayer.imports import hash_days, list_year_imports, lock_imports, store_import
from tabuh.prayer.models import PrayerImport, PrayerImportSource
from tabuh.prayer.service import build_day, list_prayer_days
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.times import (
    HALF_DAY_MINUTES,
    MINUTES_PER_DAY,
    TIME_FIELDS,
    DayTimes,
    TimeField,
    list_year_dates,
    parse_time,
)
from tabuh.prayer.zones import MALAYSIA_TIME_ZONE, is_malaysian_zone

AZAN_FIELDS: tuple[TimeField, ...] = ("subuh", "zohor", "asar", "maghrib", "isyak")


class PrayerFileRejectedError(ApiError):
    status = 422
    code = "prayer_file_rejected"


def resolve_zone(form: PrayerFileForm) -> str:
    site_zone = get_prayer_settings().zone
    zone = form.zone or site_zone
    if zone is None or not (zone == site_zone or is_malaysian_zone(zone)):
        raise create_field_error("zone", f"{zone!r} is neither a JAKIM zone nor the site's zone")
    return zone


def parse_upload(form: PrayerFileForm, zone: str) -> ParsedYear:
    is_malaysian = is_malaysian_zone(zone)
    time_zone = ZoneInfo(MALAYSIA_TIME_ZONE) if is_malaysian else get_site_time_zone()
    return parse_year_file(form.file.read(), form.year, time_zone, is_malaysian=is_malaysian)


def preview_file(form: PrayerFileForm) -> PrayerFilePreview:
    zone = resolve_zone(form)
    parsed = parse_upload(form, zone)
    settings = get_prayer_settings()
    return PrayerFilePreview(
        **dict(parsed.report),
        sample_days=[
            build_day(settings, zone, day, import_id=None)
            for day in parsed.days
            if day.date.day == 1
        ],
        derived_fields=parsed.derived_fields,
        max_difference_min=measure_difference(parsed.days) if zone == settings.zone else None,
    )


def measure_difference(days: list[DayTimes]) -> int | None:
    if not days:
        return None
    times_by_date = {day.date: day.times for day in days}
    differences = (
        times_by_date[current.date][field] - parse_time(getattr(current, field))
        for current in list_prayer_days(days[0].date, days[-1].date)
        for field in AZAN_FIELDS
    )
    return max(
        (
            abs((value + HALF_DAY_MINUTES) % MINUTES_PER_DAY - HALF_DAY_MINUTES)
            for value in differences
        ),
        default=None,
    )


def import_file(form: PrayerFileForm) -> PrayerImport:
    """Repeating the upload that is in force returns its import, so a retry adds nothing."""
    zone = resolve_zone(form)
    parsed = parse_upload(form, zone)
    if not parsed.report.is_valid:
        details = parsed.report.model_dump(mode="json", by_alias=True)
        raise PrayerFileRejectedError(describe_rejection(parsed.report), details)
    lock_imports()
    latest = next((item for item in list_year_imports(zone, form.year) if not item.undone), None)
    is_upload = latest is not None and latest.source is PrayerImportSource.CSV
    if latest and is_upload and latest.content_hash == hash_days(parsed.days):
        return latest
    prayer_import = PrayerImport(
        zone=zone,
        year=form.year,
        source=PrayerImportSource.CSV,
        derived_fields=parsed.derived_fields,
    )
    return store_import(prayer_import, parsed.days)


def describe_rejection(report: PrayerFileReport) -> str:
    reasons = [
        ", ".join(f"{name} {value}" for name, value in issue.model_dump(exclude_none=True).items())
        for issue in report.issues
    ]
    if report.missing_count:
        reasons.insert(
            0,
            f"{report.missing_count} of {report.expected_row_count} days missing, "
            f"first {report.missing_dates[0]}",
        )
    return "; ".join(reasons)


def build_template(year: int) -> str:
    """Return a CSV with each date of year and the times in force, where there are any."""
    days = {day.date: day for day in list_prayer_days(date(year, 1, 1), date(year, 12, 31))}
    rows = [
        [str(day), *(getattr(days.get(day), field, "") for field in TIME_FIELDS)]
        for day in list_year_dates(year)
    ]
    return "".join(",".join(row) + "\r\n" for row in [["date", *TIME_FIELDS], *rows])
