"""Finds lines of dark and of light text, which Tesseract's page segmentation misses in grids."""

from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from tabuh.timetables.reader.geometry import Box, Pixels

# detect_text_regions expects an image that is scaled to this median glyph height.
GLYPH_HEIGHT = 16
MIN_CONTRAST = 26
MIN_GLYPH_COUNT, MAX_GLYPH_COUNT = 10, 12_000
MAX_GLYPH_WEIGHT = 24
MAX_REGION_COUNT = 900
MIN_BACKGROUND_FRACTION = 0.05

# Rows of (left, top, width, height, pixel count).
Glyphs = NDArray[np.int32]


@dataclass(frozen=True)
class TextRegion:
    box: Box
    is_light: bool
    glyph_count: int


def create_kernel(width: int, height: int) -> Pixels:
    return np.ones((height, width), np.uint8)


def find_components(gray: Pixels, window: int) -> tuple[Glyphs, Glyphs]:
    """Return the dark and the light components under a local threshold.

    Flat areas count as foreground in both polarities. The background around a glyph of the
    opposite polarity therefore joins a large or a mostly flat component, which is rejected.
    """
    kernel = create_kernel(window, window)
    lightest, darkest = cv2.dilate(gray, kernel), cv2.erode(gray, kernel)
    is_flat = cv2.subtract(lightest, darkest) < MIN_CONTRAST
    is_dark = gray < cv2.addWeighted(lightest, 0.5, darkest, 0.5, 0)
    return label_strokes(is_dark, is_flat, window), label_strokes(~is_dark, is_flat, window)


def label_strokes(is_ink: NDArray[np.bool_], is_flat: NDArray[np.bool_], window: int) -> Glyphs:
    mask = (is_ink | is_flat).view(np.uint8)
    count, labels, stats, _ = cv2.connectedComponentsWithStats(mask, connectivity=4)
    # Most pixels are flat, so counting the others is faster.
    edge_areas = np.bincount(labels[is_ink & ~is_flat], minlength=count)
    flat_fractions = 1 - edge_areas / stats[:, cv2.CC_STAT_AREA].clip(1)
    # Only the strokes of a large title are wide enough to have a flat interior.
    is_stroke = flat_fractions < np.where(stats[:, cv2.CC_STAT_HEIGHT] > 4 * window, 0.5, 0.05)
    return np.asarray(stats[1:][is_stroke[1:]], np.int32)


def has_background(gray: Pixels) -> bool:
    """Text needs an even area around it, which noise and dense textures lack."""
    contrast = cv2.morphologyEx(gray, cv2.MORPH_GRADIENT, create_kernel(9, 9))
    return bool(np.mean(contrast < 2 * MIN_CONTRAST) > MIN_BACKGROUND_FRACTION)


def find_body_glyphs(gray: Pixels) -> Glyphs:
    """Return the components of about the most common glyph height, in a picture of any scale."""
    components = np.concatenate(find_components(gray, 9))
    widths, heights = components[:, 2], components[:, 3]
    glyphs = components[(heights >= 5) & (heights < max(gray.shape) / 20) & (widths < 4 * heights)]
    if len(glyphs) < MIN_GLYPH_COUNT:
        return components[:0]
    ratios = glyphs[:, 3] / measure_glyph_height(glyphs)
    return np.asarray(glyphs[(ratios > 1 / 2) & (ratios < 2)], np.int32)


def measure_glyph_height(glyphs: Glyphs) -> float:
    """Return the median height. Weighting by width discounts specks, up to a letter's width."""
    return float(np.median(np.repeat(glyphs[:, 3], glyphs[:, 2].clip(max=MAX_GLYPH_WEIGHT))))


def create_rule_mask(gray: Pixels) -> Pixels:
    """Return the long dark lines, which join the glyphs that touch them into one component."""
    thin = cv2.morphologyEx(gray, cv2.MORPH_BLACKHAT, create_kernel(7, 7)) > MIN_CONTRAST / 2
    horizontal, vertical = (
        cv2.morphologyEx(thin.view(np.uint8), cv2.MORPH_OPEN, kernel)
        for kernel in (
            create_kernel(15 * GLYPH_HEIGHT + 1, 1),
            create_kernel(1, 5 * GLYPH_HEIGHT + 1),
        )
    )
    return np.asarray(
        cv2.dilate(cv2.bitwise_or(horizontal, vertical), create_kernel(3, 3)), np.uint8
    )


def select_glyphs(components: Glyphs) -> Glyphs:
    widths, heights = components[:, 2] / GLYPH_HEIGHT, components[:, 3] / GLYPH_HEIGHT
    # A frame fills less of its box than the merged letters of a title do, and a panel more.
    fill_fractions = components[:, 4] / (components[:, 2] * components[:, 3])
    has_letter_fill = (fill_fractions > 0.3) & (fill_fractions < 0.62)
    is_panel = (heights > 1.6) & (widths > 1.8 * heights) & ~has_letter_fill
    is_rule = (heights > 1.6) & (widths < 0.3)
    is_glyph = (heights > 0.45) & (heights < 9) & (widths < 12) & ~is_panel & ~is_rule
    return components[is_glyph][:MAX_GLYPH_COUNT]


def chain_glyphs(glyphs: Glyphs) -> list[Glyphs]:
    """Group glyphs of similar height that follow each other on a baseline."""
    glyphs = glyphs[np.argsort(glyphs[:, 0])]
    lefts, tops, widths, heights = glyphs[:, :4].T
    bottoms = tops + heights
    labels = np.arange(len(glyphs))
    ends = np.searchsorted(lefts, lefts + widths + 1.25 * np.maximum(heights, GLYPH_HEIGHT))
    for index, end in enumerate(ends):
        after = slice(index + 1, end)
        overlaps = np.minimum(bottoms[after], bottoms[index]) - np.maximum(tops[after], tops[index])
        taller = np.maximum(heights[after], heights[index])
        # Merged letters such as "Og" are nearly three times as tall as an "o".
        is_neighbor = overlaps > np.where(taller < 1.6 * GLYPH_HEIGHT, 0.37, 0.48) * taller
        for label in set(labels[after][is_neighbor].tolist()):
            labels[labels == label] = labels[index]
    return [glyphs[labels == label] for label in np.unique(labels)]


def create_region(glyphs: Glyphs, is_light: bool) -> TextRegion:
    left, top = glyphs[:, :2].min(axis=0).tolist()
    right, bottom = (glyphs[:, :2] + glyphs[:, 2:4]).max(axis=0).tolist()
    return TextRegion(Box(left, top, right, bottom), is_light, len(glyphs))


def is_plausible_text(region: TextRegion) -> bool:
    height = region.box.height / GLYPH_HEIGHT
    return height > 0.65 and (height < 2.6 or region.glyph_count > 1)


def is_counter(inner: TextRegion, outer: TextRegion) -> bool:
    """Return whether inner consists of the holes in the glyphs of outer, as in "O" and "B"."""
    if not outer.box.contains_center(inner.box) or inner.box.height >= outer.box.height:
        return False
    is_word = outer.glyph_count >= max(3, inner.glyph_count)
    return is_word or inner.box.height > 0.62 * outer.box.height


def remove_counters(regions: list[TextRegion]) -> list[TextRegion]:
    outers = {
        is_light: [region for region in regions if region.is_light != is_light]
        for is_light in (False, True)
    }
    return [
        inner
        for inner in regions
        if not any(is_counter(inner, outer) for outer in outers[inner.is_light])
    ]


def detect_text_regions(gray: Pixels) -> tuple[list[TextRegion], Pixels]:
    """Return the lines of text, and a copy of gray without its ruling lines."""
    rule_mask = create_rule_mask(gray)
    background = cv2.morphologyEx(gray, cv2.MORPH_CLOSE, create_kernel(9, 9))
    cleaned = np.where(rule_mask, background, gray).astype(np.uint8)
    components = find_components(np.asarray(cv2.GaussianBlur(cleaned, (3, 3), 0)), 11)
    regions = [
        region
        for candidates, is_light in zip(components, (False, True), strict=True)
        for glyphs in chain_glyphs(select_glyphs(candidates))
        if is_plausible_text(region := create_region(glyphs, is_light))
    ]
    regions.sort(key=lambda region: -region.glyph_count)
    return remove_counters(regions[:MAX_REGION_COUNT]), cleaned
