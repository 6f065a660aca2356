"""Reads one page, from its text layer or by OCR."""

from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from tabuh.timetables.entries import Entry
from tabuh.timetables.reader.consensus import correct_words
from tabuh.timetables.reader.geometry import Box, Pixels, Word, group_lines
from tabuh.timetables.reader.month_grid import read_month_grid
from tabuh.timetables.reader.recognition import recognize_words
from tabuh.timetables.reader.rectification import (
    create_transform,
    estimate_corners,
    refine_corners,
    warp_image,
)
from tabuh.timetables.reader.row_table import read_row_table
from tabuh.timetables.reader.separators import analyze_page
from tabuh.timetables.reader.sessions import create_entries
from tabuh.timetables.reader.text_detection import (
    GLYPH_HEIGHT,
    detect_text_regions,
    estimate_glyph_height,
)

MAX_OCR_EDGE_PIXELS = 3600
MIN_WORD_COUNT = 4

# Clockwise from the top left, in fractions of the page size.
Corners = list[tuple[float, float]]


@dataclass(frozen=True)
class PageReading:
    # The rectified page, to which each entry's region refers.
    image: Image.Image
    entries: list[Entry]
    title_lines: list[str]


def is_marked(word: Word, region: Box | None) -> bool:
    """A corner may be placed slightly inside the table, so the region has a margin."""
    if region is None:
        return True
    margin = word.box.height
    return Box(
        region.left - margin, region.top - margin, region.right + margin, region.bottom + margin
    ).contains_center(word.box)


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
    layout = read_month_grid(page, None) or read_row_table(page)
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
    gray = np.asarray(image.convert("L"))
    if (glyph_height := estimate_glyph_height(gray)) is None:
        return None
    corner_pixels = (
        refine_corners(gray, np.array(corners) * image.size) if corners else estimate_corners(gray)
    )
    homography, size = create_transform(corner_pixels, *image.size)
    scale = min(GLYPH_HEIGHT / glyph_height, MAX_OCR_EDGE_PIXELS / max(size))
    rectified = warp_image(gray, homography, size, scale)
    regions, text_image = detect_text_regions(rectified)
    if sum(region.glyph_count >= 5 for region in regions) < MIN_WORD_COUNT:
        return None
    marked_region = None
    if corners:
        points = cv2.perspectiveTransform(corner_pixels[None], homography)[0] * scale
        marked_region = Box(*points[0].tolist(), *points[2].tolist())
    color_image = Image.fromarray(warp_image(np.asarray(image), homography, size, 1))
    return interpret_words(
        color_image,
        rectified,
        correct_words(recognize_words(text_image, regions)),
        page_index,
        marked_region,
    )
