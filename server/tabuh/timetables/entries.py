"""The reader's output. Imports store these models as JSON, so a new field needs a default."""

from pydantic import BaseModel

from tabuh.prayer.anchors import PrayerAnchor


class Region(BaseModel):
    """A rectangle on a rectified page, in fractions of the page size."""

    page_index: int
    left: float
    top: float
    width: float
    height: float


class Entry(BaseModel):
    """One session as it is printed. The date parts need not form a valid date."""

    day: int | None = None
    month: int | None = None
    year: int | None = None
    # As in date.weekday(), from a column header or a printed name.
    weekday: int | None = None
    # Replaces day in a timetable without dates: 3 is the month's third such weekday.
    weekday_ordinal: int | None = None
    start_text: str = ""
    speaker_name: str = ""
    kitab_title: str = ""
    topic: str = ""
    # The date or the division into fields is a guess.
    is_uncertain: bool = False
    # OCR had low confidence in speaker_name.
    is_name_uncertain: bool = False
    region: Region | None = None


class Timetable(BaseModel):
    entries: list[Entry]
    # From the title of the first page that has entries.
    month: int | None = None
    year: int | None = None
    prayer: PrayerAnchor | None = None
