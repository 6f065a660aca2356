"""Reads one page, from its text layer or by OCR."""

from dataclasses import dataclass

import numpy as np
from PIL import Image

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.consensus import correct_words
from tabuh.timetables.reader.dated_list import read_dated_list
from tabuh.timetables.reader.geometry import Box, Pixels, Word, group_lines
from tabuh.timetables.reader.month_grid import read_month_grid
from tabuh.timetables.reader.pictures import rectify_orientations
from tabuh.timetables.reader.recognition import recognize_words
from tabuh.timetables.reader.row_table import read_row_table
from tabuh.timetables.reader.separators import analyze_page
from tabuh.timetables.reader.sessions import create_entries
from tabuh.timetables.reader.spelling_votes import vote_on_spellings
from tabuh.timetables.reader.title_repair import repair_titles
from tabuh.timetables.reader_messages import Corners


@dataclass(frozen=True)
class PageReading:
    # The rectified page, to which each entry's region refers.
    image: Image.Image
    entries: list[Entry]
    title_lines: list[str]


def is_marked(word: Word, region: Box | None) -> bool:
    """A corner may be placed slightly inside the table, so the region has a margin."""
    return region is None or region.expand(word.box.height).contains_center(word.box)


def interpret_words(
    image: Image.Image,
    gray: Pixels,
    words: list[Word],
    page_index: int,
    marked_region: Box | None = None,
) -> PageReading | None:
    table_words = [word for word in words if is_marked(word, marked_region)]
    if not table_words:
        return None
    page = analyze_page(gray, table_words)
    layout = read_month_grid(page, None) or read_row_table(page) or read_dated_list(page)
    if layout is None and marked_region:
        layout = read_month_grid(page, marked_region)
    if layout is None:
        return None
    lines = group_lines(words)
    return PageReading(
        image,
        create_entries(layout, page.box, page_index),
        [line.text for line in lines if line.box.center_y < layout.top],
    )


def read_text_page(image: Image.Image, words: list[Word], page_index: int) -> PageReading | None:
    return interpret_words(image, np.asarray(image.convert("L")), words, page_index)


def read_picture(
    image: Image.Image, page_index: int, corners: Corners | None
) -> PageReading | None:
    for picture in rectify_orientations(image, corners):
        words = recognize_words(picture.gray_without_rules, picture.regions)
        words = correct_words(vote_on_spellings(repair_titles(words)))
        if reading := interpret_words(
            picture.image, picture.gray, words, page_index, picture.marked_region
        ):
            return reading
    return None
