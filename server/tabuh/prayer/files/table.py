"""Conversion of a file's bytes to rows of text."""

import csv
import io
import json
import os
import subprocess
import sys
import unicodedata
from itertools import islice
from typing import NamedTuple

from tabuh.prayer.files.columns import find_columns
from tabuh.prayer.files.limits import MAX_CELL_LENGTH, MAX_COLUMN_COUNT, MAX_ROW_COUNT
from tabuh.settings import SERVER_DIRECTORY

DELIMITERS = ",;\t|"
DELIMITER_SAMPLE_ROW_COUNT = 40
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
    text = text.strip()[:MAX_CELL_LENGTH]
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
    result = subprocess.run(
        [sys.executable, "-m", "tabuh.prayer.files.workbook"],
        input=content,
        capture_output=True,
        cwd=SERVER_DIRECTORY,
        # openpyxl imports NumPy, which reserves memory for each of these threads.
        env=os.environ | {"OPENBLAS_NUM_THREADS": "1"},
    )
    if result.returncode != 0:
        raise UnreadableFileError(result.stderr[-300:].decode(errors="replace"))
    return [
        Row(number, list(map(clean_cell, cells))) for number, cells in json.loads(result.stdout)
    ]
