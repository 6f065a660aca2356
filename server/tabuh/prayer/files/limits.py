"""The part of a table that is read. A year needs far less."""

MAX_ROW_COUNT = 5000
MAX_COLUMN_COUNT = 64
MAX_CELL_LENGTH = 200
