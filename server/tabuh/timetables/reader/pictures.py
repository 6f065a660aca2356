"""Prepares a photo, a scan or a poster for OCR, in each orientation that may be upright."""

from collections.abc import Iterator
from dataclasses import dataclass

import cv2
import numpy as np
from PIL import Image

from tabuh.timetables.reader.geometry import Box, Pixels
from tabuh.timetables.reader.recognition import is_sample_legible, is_word_shaped
from tabuh.timetables.reader.rectification import (
    create_transform,
    estimate_corners,
    refine_corners,
    warp_image,
)
from tabuh.timetables.reader.text_detection import (
    GLYPH_HEIGHT,
    TextRegion,
    detect_text_regions,
    find_body_glyphs,
    has_background,
    measure_glyph_height,
)
from tabuh.timetables.reader_messages import Corners

MAX_OCR_EDGE_PIXELS = 3600
MIN_WORD_COUNT = 4
# Counterclockwise. A phone that points down at a table records an arbitrary orientation.
QUARTER_TURN_COUNTS = (0, 1, 3, 2)
# More regions than this may be a texture, and take long enough to justify a sample first.
MAX_UNSAMPLED_REGION_COUNT = 200

# Further threads add CPU time, which the TV needs, and save little on images of this size.
cv2.setNumThreads(1)


@dataclass(frozen=True)
class RectifiedPicture:
    image: Image.Image
    # The other fields are scaled to GLYPH_HEIGHT.
    gray: Pixels
    gray_without_rules: Pixels
    regions: list[TextRegion]
    marked_region: Box | None


def rectify_picture(image: Image.Image, corners: Corners | None) -> RectifiedPicture | None:
    """Return None if image has nothing in the shape of words."""
    gray = np.asarray(image.convert("L"))
    if not has_background(gray) or not len(glyphs := find_body_glyphs(gray)):
        return None
    if corners:
        corner_pixels = refine_corners(gray, np.array(corners, np.float64) * image.size)
    else:
        corner_pixels = estimate_corners(gray, glyphs)
    homography, size = create_transform(corner_pixels, *image.size)
    scale = min(GLYPH_HEIGHT / measure_glyph_height(glyphs), MAX_OCR_EDGE_PIXELS / max(size))
    rectified = warp_image(gray, homography, size, scale, cv2.INTER_CUBIC)
    regions, gray_without_rules = detect_text_regions(rectified)
    if sum(map(is_word_shaped, regions)) < MIN_WORD_COUNT:
        return None
    points = cv2.perspectiveTransform(corner_pixels[None], homography)[0] * scale
    return RectifiedPicture(
        Image.fromarray(warp_image(np.asarray(image), homography, size)),
        rectified,
        gray_without_rules,
        regions,
        Box(*points[0].tolist(), *points[2].tolist()) if corners else None,
    )


def rotate_corners(corners: Corners, quarter_turn_count: int) -> Corners:
    for _ in range(quarter_turn_count):
        corners = [(y, 1 - x) for x, y in corners[1:] + corners[:1]]
    return corners


def rectify_orientations(image: Image.Image, corners: Corners | None) -> Iterator[RectifiedPicture]:
    """Yield the orientations that are worth reading in full, starting with the recorded one."""
    for turn_count in QUARTER_TURN_COUNTS:
        picture = rectify_picture(
            image.rotate(90 * turn_count, expand=True),
            rotate_corners(corners, turn_count) if corners else None,
        )
        if picture is None:
            continue
        has_few_regions = len(picture.regions) <= MAX_UNSAMPLED_REGION_COUNT
        is_likely_text = turn_count == 0 and (has_few_regions or corners is not None)
        if is_likely_text or is_sample_legible(picture.gray_without_rules, picture.regions):
            yield picture
