"""Reads a whole file."""

from collections.abc import Callable
from pathlib import Path

from PIL import Image

from tabuh.prayer.anchors import PrayerAnchor
from tabuh.timetables.documents import is_pdf, render_pages
from tabuh.timetables.entries import Timetable
from tabuh.timetables.reader.date_order import repair_years
from tabuh.timetables.reader.pages import PageReading, read_picture, read_text_page
from tabuh.timetables.reader_messages import Corners
from tabuh.timetables.text.dates import parse_title_month
from tabuh.timetables.text.start_times import find_prayer

# Receives the page index, the page as uploaded, and the rectified page if it has entries.
PageCallback = Callable[[int, Image.Image, Image.Image | None], None]


def read_page(
    path: Path, image: Image.Image, page_index: int, corners: Corners | None
) -> PageReading | None:
    if is_pdf(path) and not corners:
        # Importing pdfplumber would delay the reading of every picture.
        from tabuh.timetables.reader.text_layer import extract_words

        words = extract_words(path, page_index, image.width)
        if reading := read_text_page(image, words, page_index):
            return reading
    return read_picture(image, page_index, corners)


def read_timetable(
    path: Path,
    corners_by_page: dict[int, Corners] | None = None,
    on_page_read: PageCallback | None = None,
) -> Timetable:
    timetable = Timetable(entries=[])
    page_month = page_year = None
    for page_index, image in enumerate(render_pages(path)):
        reading = read_page(path, image, page_index, (corners_by_page or {}).get(page_index))
        if on_page_read:
            on_page_read(page_index, image, reading.image if reading else None)
        if reading is None:
            continue
        title = parse_title_month(reading.title_lines)
        page_month, page_year = title.month or page_month, title.year or page_year
        repair_years(reading.entries, page_year)
        if not timetable.entries:
            timetable.month, timetable.year = page_month, page_year
            timetable.prayer = find_title_prayer(reading.title_lines)
        elif (page_month, page_year) != (timetable.month, timetable.year):
            for entry in reading.entries:
                entry.month, entry.year = entry.month or page_month, entry.year or page_year
        timetable.entries += reading.entries
    return timetable


def find_title_prayer(title_lines: list[str]) -> PrayerAnchor | None:
    """Return the prayer of a title that names exactly one, as in "Jadual Kuliah Subuh"."""
    prayers = {
        prayer for line in title_lines for word in line.split() if (prayer := find_prayer(word))
    }
    return prayers.pop() if len(prayers) == 1 else None
