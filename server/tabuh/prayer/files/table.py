"""Conversion of a file's bytes to rows of text."""

import csv
import io
import unicodedata
import zipfile
from datetime import datetime, time, timedelta
from itertools import islice
from typing import NamedTuple

from tabuh.prayer.files.columns import find_columns

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_ROW_COUNT = 40
MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 64
MAX_UNCOMPRESSED_BYTES = 50 * 1024 * 1024
ZIP_SIGNATURE = b"PK\x03\x04"


class UnreadableFileError(Exception):
    pass


class Row(NamedTuple):
    number: int
    cells: list[str]


def read_rows(content: bytes) -> list[Row]:
    return read_xlsx_rows(content) if content.startswith(ZIP_SIGNATURE) else read_csv_rows(content)


def clean_cell(text: str) -> str:
    """Replace compatibility characters and drop invisible ones, such as direction marks."""
    if not text.isascii():
        text = unicodedata.normalize("NFKC", text)
        text = "".join(char for char in text if unicodedata.category(char) != "Cf")
    text = text.strip().strip("'\"=").strip()
    # Data tools write the whole numbers of a column with blank cells as 1.0, 2.0 and so on.
    return text.removesuffix(".0") if text[:-2].isdecimal() else text


def read_csv_rows(content: bytes) -> list[Row]:
    from charset_normalizer import from_bytes

    decoded = from_bytes(content).best()
    if decoded is None:
        raise UnreadableFileError("The file is neither text nor XLSX.")
    text = str(decoded)
    try:
        delimiter = max(DELIMITERS, key=lambda candidate: score_delimiter(text, candidate))
        return split_text(text, delimiter, MAX_ROW_COUNT)
    except csv.Error as error:
        raise UnreadableFileError(str(error)) from error


def score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """Prefer the delimiter that reveals most known column names, then most cells."""
    rows = split_text(text, delimiter, DELIMITER_SAMPLE_ROW_COUNT)
    column_count = max((len(find_columns(row.cells)) for row in rows), default=0)
    return column_count, sum(len(row.cells) for row in rows)


def split_text(text: str, delimiter: str, max_row_count: int) -> list[Row]:
    reader = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True)
    return [
        Row(number, [clean_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]])
        for number, cells in enumerate(islice(reader, max_row_count), 1)
    ]


def read_xlsx_rows(content: bytes) -> list[Row]:
    """Return the rows of every visible sheet, since a year is often one sheet for each month."""
    from openpyxl import load_workbook

    try:
        with zipfile.ZipFile(io.BytesIO(content)) as archive:
            if sum(item.file_size for item in archive.infolist()) > MAX_UNCOMPRESSED_BYTES:
                raise ValueError(f"The workbook expands past {MAX_UNCOMPRESSED_BYTES} bytes.")
        workbook = load_workbook(io.BytesIO(content), read_only=True, data_only=True)
        rows = (
            Row(number, [format_xlsx_value(value) for value in values])
            for sheet in workbook.worksheets
            if sheet.sheet_state == "visible"
            for number, values in enumerate(
                sheet.iter_rows(max_row=MAX_ROW_COUNT, max_col=MAX_COLUMN_COUNT, values_only=True),
                1,
            )
            if any(value is not None for value in values)
        )
        return list(islice(rows, MAX_ROW_COUNT))
    except Exception as error:
        # openpyxl reports a damaged workbook with the errors of zipfile, XML and its own code.
        raise UnreadableFileError(str(error)) from error


def format_xlsx_value(value: object) -> str:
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
    return clean_cell(str(value))
