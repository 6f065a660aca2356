"""Prints the rows of the XLSX file on standard input as JSON.

It runs as a child process with capped memory and CPU time, because a small workbook can expand
without bound in many ways: by compression, styles, shared strings or repeated sheets.
"""

import json
import resource
import sys
from collections.abc import Iterator
from datetime import datetime, time, timedelta
from io import BytesIO
from itertools import islice

from openpyxl import load_workbook

from tabuh.prayer.files.limits import MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_ROW_COUNT

MAX_MEMORY_BYTES = 400 * 1024 * 1024
MAX_CPU_SECONDS = 8


def iterate_rows(content: bytes) -> Iterator[tuple[int, list[str]]]:
    """Yield the rows of every visible sheet, since a year is often one sheet for each month."""
    for sheet in load_workbook(BytesIO(content), read_only=True, data_only=True).worksheets:
        if sheet.sheet_state != "visible":
            continue
        rows = sheet.iter_rows(max_row=MAX_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True)
        for number, values in enumerate(rows, 1):
            if any(value is not None for value in values):
                yield number, [format_value(value) for value in values]


def format_value(value: object) -> str:
    match value:
        case None:
            return ""
        case datetime() if value.time() == time():
            return value.date().isoformat()
        case datetime():
            return value.isoformat(" ", "seconds")
        case time():
            return value.isoformat("seconds")
        case timedelta():
            return f"{value / timedelta(days=1) % 1:.6f}"
        case float() if value.is_integer():
            return str(int(value))
    return str(value)[:MAX_CELL_LENGTH]


if __name__ == "__main__":
    resource.setrlimit(resource.RLIMIT_DATA, (MAX_MEMORY_BYTES, MAX_MEMORY_BYTES))
    resource.setrlimit(resource.RLIMIT_CPU, (MAX_CPU_SECONDS, MAX_CPU_SECONDS))
    json.dump(list(islice(iterate_rows(sys.stdin.buffer.read()), MAX_ROW_COUNT)), sys.stdout)
