"""Validation of a file as one whole year."""

from collections import Counter
from dataclasses import dataclass, field
from datetime import date
from zoneinfo import ZoneInfo

from tabuh.prayer.files.clock_times import parse_time_column
from tabuh.prayer.files.dates import is_yearless_leap_day, parse_date_column, parse_hijri_date
from tabuh.prayer.files.plausibility import (
    build_utc_columns,
    find_clock_change_mismatches,
    find_implausible_times,
)
from tabuh.prayer.files.records import FileRecord, HeaderError, select_records
from tabuh.prayer.files.table import UnreadableFileError, read_rows
from tabuh.prayer.import_schemas import PrayerFileIssue, PrayerFileReport
from tabuh.prayer.import_schemas import PrayerFileIssueCode as Code
from tabuh.prayer.times import (
    DERIVATIONS,
    TIME_FIELDS,
    DayTimes,
    TimeField,
    add_derived_times,
    find_misordered_field,
    list_year_dates,
)

MAX_REPORTED_COUNT = 50
MAX_REPORTED_VALUE_LENGTH = 40
ABSENT_TIME_TEXTS = frozenset({"", "-", "0", "0:00", "00:00", "0:00:00", "00:00:00"})


@dataclass
class ParsedYear:
    report: PrayerFileReport
    # Empty unless the report is valid.
    days: list[DayTimes] = field(default_factory=list)
    derived_fields: list[TimeField] = field(default_factory=list)


def parse_year_file(
    content: bytes, year: int, time_zone: ZoneInfo, *, is_malaysian: bool
) -> ParsedYear:
    try:
        records = select_records(read_rows(content))
    except UnreadableFileError:
        return ParsedYear(build_report(year, [PrayerFileIssue(code=Code.UNREADABLE_FILE)]))
    except HeaderError as error:
        return ParsedYear(build_report(year, error.issues))

    issues: list[PrayerFileIssue] = []
    records_by_date, detected_year = read_dates(records, year, issues)
    derived_fields = [name for name in DERIVATIONS if is_column_absent(records, name)]
    fields = [name for name in TIME_FIELDS if name not in derived_fields]
    days = read_days(records_by_date, fields, issues)
    utc_columns = build_utc_columns(days, time_zone)
    if mismatches := find_clock_change_mismatches(days, utc_columns):
        code = Code.DAYLIGHT_SAVING_MISMATCH
        issues += [build_issue(code, records_by_date[day]) for day in mismatches]
    else:
        issues += [
            build_issue(Code.IMPLAUSIBLE_TIME, records_by_date[day], name)
            for day, name in find_implausible_times(fields, utc_columns, is_malaysian=is_malaysian)
        ]
    missing_dates = [day for day in list_year_dates(year) if day not in records_by_date]
    report = build_report(year, issues, missing_dates, len(records), detected_year)
    return ParsedYear(report, days, derived_fields) if report.is_valid else ParsedYear(report)


def is_column_absent(records: list[FileRecord], name: TimeField) -> bool:
    return all(record.values.get(name, "") in ABSENT_TIME_TEXTS for record in records)


def read_dates(
    records: list[FileRecord], year: int, issues: list[PrayerFileIssue]
) -> tuple[dict[date, FileRecord], int | None]:
    """Return the records of year in date order, and the file's own year if it differs."""
    texts = [record.values.get("date", "") for record in records]
    order, dates = parse_date_column(texts, year)
    records_by_date: dict[date, FileRecord] = {}
    for record, text, day in zip(records, texts, dates, strict=True):
        if day is None:
            # A perpetual timetable lists 29 February for the years that have one.
            if not is_yearless_leap_day(text, order):
                issues.append(build_issue(Code.INVALID_DATE, record))
        elif day.year != year:
            issues.append(build_issue(Code.WRONG_YEAR, record))
        elif day in records_by_date:
            issues.append(build_issue(Code.DUPLICATE_DATE, record))
        else:
            records_by_date[day] = record
    year_counts = Counter(day.year for day in dates if day)
    file_year = max(year_counts, key=year_counts.__getitem__, default=year)
    return dict(sorted(records_by_date.items())), None if file_year == year else file_year


def read_days(
    records_by_date: dict[date, FileRecord], fields: list[TimeField], issues: list[PrayerFileIssue]
) -> list[DayTimes]:
    """Return the days whose times are all readable and in order."""
    records = records_by_date.values()
    columns = {
        name: parse_time_column(name, [record.values.get(name, "") for record in records])
        for name in fields
    }
    days = []
    for index, (day, record) in enumerate(records_by_date.items()):
        times = {name: value for name in fields if (value := columns[name][index]) is not None}
        if invalid_fields := [name for name in fields if name not in times]:
            issues += [build_issue(Code.INVALID_TIME, record, name) for name in invalid_fields]
        elif misordered_field := find_misordered_field(times := add_derived_times(times)):
            issues.append(build_issue(Code.NOT_ASCENDING, record, misordered_field))
        else:
            days.append(DayTimes(day, times, parse_hijri_date(record.values.get("hijri", ""), day)))
    return days


def build_issue(code: Code, record: FileRecord, name: TimeField | None = None) -> PrayerFileIssue:
    value = record.values.get(name or "date", "")[:MAX_REPORTED_VALUE_LENGTH]
    return PrayerFileIssue(code=code, row=record.row_number, field=name, value=value)


def build_report(
    year: int,
    issues: list[PrayerFileIssue],
    missing_dates: list[date] | None = None,
    row_count: int = 0,
    detected_year: int | None = None,
) -> PrayerFileReport:
    missing_dates = missing_dates or []
    return PrayerFileReport(
        is_valid=not issues and not missing_dates,
        row_count=row_count,
        expected_row_count=len(list_year_dates(year)),
        missing_count=len(missing_dates),
        missing_dates=missing_dates[:MAX_REPORTED_COUNT],
        issue_count=len(issues),
        issues=sorted(issues, key=lambda issue: issue.row or 0)[:MAX_REPORTED_COUNT],
        detected_year=detected_year,
    )
