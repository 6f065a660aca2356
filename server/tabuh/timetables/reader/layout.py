"""The sessions that were located on a page, whatever its form."""

from dataclasses import dataclass

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.cell_text import SessionText
from tabuh.timetables.reader.geometry import Box


@dataclass(frozen=True)
class LocatedSession:
    # Holds the date parts.
    entry: Entry
    text: SessionText
    box: Box


@dataclass(frozen=True)
class Layout:
    # Text above this y is the title.
    top: float
    sessions: list[LocatedSession]
