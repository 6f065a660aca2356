"""Selection of a table's data rows, without titles, repeated headers, blank rows and notes."""

from typing import NamedTuple

from tabuh.prayer.files.clock_times import parse_clock_time
from tabuh.prayer.files.columns import find_columns
from tabuh.prayer.files.table import Row
from tabuh.prayer.import_schemas import PrayerFileIssue, PrayerFileIssueCode
from tabuh.prayer.times import DERIVATIONS, TIME_FIELDS

MIN_TIME_COLUMN_COUNT = 3
# The template's columns, which a file without a header is taken to have.
DEFAULT_COLUMNS = {name: [index] for index, name in enumerate(("date", *TIME_FIELDS))}


class HeaderError(Exception):
    def __init__(self, issues: list[PrayerFileIssue]) -> None:
        self.issues = issues


class FileRecord(NamedTuple):
    row_number: int
    # Text by column name.
    values: dict[str, str]


def select_records(rows: list[Row]) -> list[FileRecord]:
    columns = DEFAULT_COLUMNS if is_headerless(rows) else None
    records = []
    for row in rows:
        if not has_times(row.cells):
            named_columns = find_columns(row.cells)
            if len(named_columns.keys() & set(TIME_FIELDS)) >= MIN_TIME_COLUMN_COUNT:
                check_header(named_columns, row)
                columns = named_columns
                continue
        if columns is not None and is_data_row(values := read_values(row, columns)):
            records.append(FileRecord(row.number, values))
    if columns is None:
        raise HeaderError([PrayerFileIssue(code=PrayerFileIssueCode.MISSING_HEADER)])
    complete_dates([record.values for record in records])
    return records


def has_times(cells: list[str]) -> bool:
    return sum(parse_clock_time(cell) is not None for cell in cells) >= MIN_TIME_COLUMN_COUNT


def is_headerless(rows: list[Row]) -> bool:
    first_row = next((row for row in rows if any(row.cells)), None)
    cells = [cell for cell in first_row.cells if cell] if first_row else []
    return len(cells) == len(DEFAULT_COLUMNS) and all(map(parse_clock_time, cells[1:]))


def check_header(columns: dict[str, list[int]], row: Row) -> None:
    issues = [
        PrayerFileIssue(code=PrayerFileIssueCode.MISSING_COLUMN, row=row.number, field=field)
        for field in TIME_FIELDS
        if field not in columns and field not in DERIVATIONS
    ]
    if "date" not in columns and "day" not in columns:
        issues.append(PrayerFileIssue(code=PrayerFileIssueCode.MISSING_COLUMN, row=row.number))
    issues += [
        PrayerFileIssue(code=PrayerFileIssueCode.DUPLICATE_COLUMN, row=row.number, field=field)
        for field in TIME_FIELDS
        if len(columns.get(field, ())) > 1
    ]
    if issues:
        raise HeaderError(issues)


def read_values(row: Row, columns: dict[str, list[int]]) -> dict[str, str]:
    cells = dict(enumerate(row.cells))
    values = {name: cells.get(indexes[0], "") for name, indexes in columns.items()}
    # "Date" can hold just the day of the month, and "Day" can hold that or the weekday.
    if "month" in values or "date" not in values:
        indexes = [*columns.get("date", ()), *columns.get("day", ())]
        texts = [cells.get(index, "") for index in indexes]
        values["date"] = next(filter(is_day_number, texts), texts[0])
    return values


def is_day_number(text: str) -> bool:
    return text.isdecimal() and len(text) <= 2


def complete_dates(rows: list[dict[str, str]]) -> None:
    """Add the month to each day number: the last one named, or else counted from January."""
    named_month, counted_month, previous_day = "", 1, 0
    for values in rows:
        if is_day_number(values["date"]):
            day = int(values["date"])
            named_month = values.get("month") or named_month
            counted_month += day < previous_day
            previous_day = day
            parts = (str(day), named_month or str(counted_month), values.get("year"))
            values["date"] = "/".join(filter(None, parts))


def is_data_row(values: dict[str, str]) -> bool:
    """Notes and month titles have no digits under the time columns."""
    cells = (values.get(field, "") for field in TIME_FIELDS)
    return sum(cell[:1].isdigit() or cell.startswith(".") for cell in cells) > 1
