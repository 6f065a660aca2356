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
    if "date" not in columns and not {"month", "day"} <= columns.keys():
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
    if "month" in values:
        # "Day" can name the weekday as well as the day of the month.
        candidates = [
            cells.get(index, "") for name in ("date", "day") for index in columns.get(name, ())
        ]
        if day := next((text for text in candidates if text.isdecimal() and len(text) <= 2), None):
            values["date"] = f"{day}/{values['month']}/{values.get('year', '')}".rstrip("/")
    return values


def is_data_row(values: dict[str, str]) -> bool:
    """Notes and month titles have no digits under the time columns."""
    cells = (values.get(field, "") for field in TIME_FIELDS)
    return sum(cell[:1].isdigit() or cell.startswith(".") for cell in cells) > 1
