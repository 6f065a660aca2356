"""Finds ruling lines and the straight edges of cards and strips."""

from collections.abc import Iterable

import cv2
import numpy as np

from tabuh.timetables.reader.geometry import Box, PageContent, Pixels, Word

MIN_EDGE_CONTRAST = 18
# In multiples of the text height.
MIN_SEPARATOR_LENGTH = 3


def find_horizontal_edges(gray: Pixels, text_mask: Pixels, min_length: int) -> list[Box]:
    gradient = cv2.morphologyEx(
        cv2.blur(gray, (5, 1)), cv2.MORPH_GRADIENT, np.ones((3, 1), np.uint8)
    )
    edges = ((gradient > MIN_EDGE_CONTRAST) & (text_mask == 0)).view(np.uint8)
    long_edges = cv2.morphologyEx(edges, cv2.MORPH_OPEN, np.ones((1, min_length), np.uint8))
    stats = cv2.connectedComponentsWithStats(long_edges)[2][1:, :4].tolist()
    return [Box(left, top, left + width, top + height) for left, top, width, height in stats]


def analyze_page(gray: Pixels, words: list[Word]) -> PageContent:
    """words must not be empty."""
    text_mask = np.zeros_like(gray)
    for word in words:
        box = word.box
        text_mask[
            max(0, int(box.top)) : int(box.bottom) + 2, max(0, int(box.left)) : int(box.right)
        ] = 1
    min_length = round(MIN_SEPARATOR_LENGTH * np.median([word.box.height for word in words])) | 1
    vertical_edges = find_horizontal_edges(
        np.ascontiguousarray(gray.T), np.ascontiguousarray(text_mask.T), min_length
    )
    return PageContent(
        box=Box(0, 0, gray.shape[1], gray.shape[0]),
        words=words,
        horizontal_separators=find_horizontal_edges(gray, text_mask, min_length),
        vertical_separators=[
            Box(box.top, box.left, box.bottom, box.right) for box in vertical_edges
        ],
    )


def find_row_separators(
    page: PageContent, region: Box, x_positions: Iterable[float]
) -> list[float]:
    """Return the y of each separator in region that passes over most of x_positions."""
    positions = list(x_positions)
    separators = [
        box for box in page.horizontal_separators if region.top <= box.center_y <= region.bottom
    ]

    def count_covered_positions(y: float) -> int:
        aligned = [box for box in separators if abs(box.center_y - y) < page.text_height / 2]
        return sum(any(box.left <= x <= box.right for box in aligned) for x in positions)

    candidates = sorted({box.center_y for box in separators})
    return [y for y in candidates if count_covered_positions(y) > 0.6 * len(positions)]


def measure_column_separators(page: PageContent, region: Box) -> dict[float, float]:
    """Return the x of each separator in region, with the fraction of its height that it spans."""
    separators = [
        box for box in page.vertical_separators if region.left <= box.center_x <= region.right
    ]

    def measure_coverage(x: float) -> float:
        is_covered = np.zeros(round(page.box.bottom) + 1, bool)
        for box in separators:
            if abs(box.center_x - x) < page.text_height / 2:
                is_covered[int(box.top) : int(box.bottom)] = True
        return float(
            is_covered[max(0, int(region.top)) : int(region.bottom)].sum() / max(region.height, 1)
        )

    return {x: measure_coverage(x) for x in {box.center_x for box in separators}}
