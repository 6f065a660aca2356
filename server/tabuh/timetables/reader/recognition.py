"""Runs Tesseract on the text regions of a page, as the pages of one TIFF file."""

import csv
import io
import math
import os
import re
import subprocess
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import chain
from statistics import median

import cv2
import numpy as np

from tabuh.timetables.reader.geometry import Box, Pixels, Word
from tabuh.timetables.reader.text_detection import GLYPH_HEIGHT, TextRegion

# The Malay model also reads English headers, while the English one turns "Luqman" into "Lugman".
LANGUAGE = "msa"
SINGLE_LINE_OPTIONS = ("--psm", "7", "--dpi", "300", "-c", "tessedit_do_invert=0")
TIMEOUT_SECONDS = 180
MARGIN = 10
# An unsharp mask separates the thin strokes that blur merges. The sigma is in line heights.
SHARPENING_SIGMA = 1 / 12
SHARPENING_AMOUNT = 1.5
SAMPLE_SIZE, MIN_LEGIBLE_COUNT = 24, 3
LEGIBLE_WORD = re.compile(r"\w{4}")
LEGIBLE_CONFIDENCE = 80
# The only meaningful texts of one or two characters.
SHORT_TEXT = re.compile(r"\d+|dr|hj|bt|pg|am|pm|no|al|hb", re.IGNORECASE)
# A region is read again if one of its words has less confidence.
MIN_FIRST_CONFIDENCE = 60
# In line heights.
MAX_UNREAD_GAP = 1.4


@dataclass(frozen=True)
class LineScale:
    height: int
    # The horizontal scale relative to the vertical one.
    aspect: float

    def compute_factors(self, region: TextRegion) -> tuple[float, float]:
        vertical_factor = self.height / region.box.height
        return vertical_factor * self.aspect, vertical_factor


# Tesseract's time grows with the width of a line, and slightly narrowed text reads as accurately.
FIRST_SCALE = LineScale(height=24, aspect=0.85)
# Tesseract makes different errors at another scale.
RETRY_SCALE = LineScale(height=32, aspect=1)
# The letters of a condensed font merge unless the line is widened.
CONDENSED_FIRST_SCALE = LineScale(height=28, aspect=1.15)
CONDENSED_RETRY_SCALE = LineScale(height=32, aspect=1.4)
# The mean width of a character, in line heights.
MAX_CONDENSED_WIDTH = 0.49


def run_tesseract(image_bytes: bytes, *options: str) -> list[dict[str, str]]:
    """Return the rows of Tesseract's TSV output that hold a word."""
    process = subprocess.run(
        ["tesseract", "stdin", "stdout", "-l", LANGUAGE, *options, "tsv"],
        input=image_bytes,
        capture_output=True,
        check=True,
        timeout=TIMEOUT_SECONDS,
        # OpenMP threads slow down recognition of small images.
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    )
    rows = csv.DictReader(
        io.StringIO(process.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    return [row for row in rows if row["text"].strip()]


def pad_region(region: TextRegion) -> Box:
    """Include the punctuation, dots and thin outer letters that glyph detection omits."""
    box = region.box
    horizontal_padding, vertical_padding = round(0.45 * box.height), round(0.15 * box.height)
    return Box(
        max(0, box.left - horizontal_padding),
        max(0, box.top - vertical_padding),
        box.right + horizontal_padding,
        box.bottom + vertical_padding,
    )


def create_line_image(gray: Pixels, region: TextRegion, scale: LineScale) -> Pixels:
    """Return the region as black text on an evenly white background."""
    box = pad_region(region)
    crop = gray[int(box.top) : int(box.bottom), int(box.left) : int(box.right)]
    x_factor, y_factor = scale.compute_factors(region)
    line = cv2.resize(
        255 - crop if region.is_light else crop,
        None,
        fx=x_factor,
        fy=y_factor,
        interpolation=cv2.INTER_CUBIC,
    ).astype(np.float32)
    blurred = cv2.GaussianBlur(line, (0, 0), SHARPENING_SIGMA * scale.height)
    sharpened = line + SHARPENING_AMOUNT * (line - blurred)
    levels = np.sort(sharpened, axis=None)
    ink_level, paper_level = levels[int(0.02 * levels.size)], levels[int(0.6 * levels.size)]
    stretched = (sharpened - ink_level) * (255 / max(paper_level - ink_level, 1))
    return np.pad(stretched.clip(0, 255).astype(np.uint8), MARGIN, constant_values=255)


def convert_word(row: dict[str, str], region: TextRegion, scale: LineScale) -> Word:
    x_factor, _ = scale.compute_factors(region)
    left = pad_region(region).left + (int(row["left"]) - MARGIN) / x_factor
    box = Box(left, region.box.top, left + int(row["width"]) / x_factor, region.box.bottom)
    return Word(row["text"], box, float(row["conf"]), "light" if region.is_light else "dark")


def is_noise(words: list[Word]) -> bool:
    """Return whether the words of one region are the misreading of a portrait or an ornament."""
    text = re.sub(r"[\W_]", "", "".join(word.text for word in words))
    if len(text) <= 2 and not SHORT_TEXT.fullmatch(text):
        return True
    return len(text) <= 3 and max(word.confidence for word in words) < 60


def has_omission(region: TextRegion, words: list[Word]) -> bool:
    """Tesseract skips faint or blurred parts of a line without lowering its confidence."""
    ends = [region.box.left, *(word.box.right for word in words)]
    starts = [*(word.box.left for word in words), region.box.right]
    widest_gap = max(start - end for end, start in zip(ends, starts, strict=True))
    return widest_gap > MAX_UNREAD_GAP * region.box.height


def reduce_confidence(words: list[Word]) -> list[Word]:
    return [replace(word, confidence=word.confidence / 2) for word in words]


def recognize_regions(
    gray: Pixels, regions: list[TextRegion], scale: LineScale
) -> dict[TextRegion, list[Word]]:
    """Return the words of each region in which Tesseract read text."""
    if not regions:
        return {}
    _, tiff = cv2.imencodemulti(
        ".tiff",
        [create_line_image(gray, region, scale) for region in regions],
        [cv2.IMWRITE_TIFF_COMPRESSION, cv2.IMWRITE_TIFF_COMPRESSION_NONE],
    )
    words_by_region = defaultdict(list)
    for row in run_tesseract(tiff.tobytes(), *SINGLE_LINE_OPTIONS):
        region = regions[int(row["page_num"]) - 1]
        words_by_region[region].append(convert_word(row, region, scale))
    return {
        region: reduce_confidence(words) if has_omission(region, words) else words
        for region, words in words_by_region.items()
        if not is_noise(words)
    }


def is_word_shaped(region: TextRegion) -> bool:
    return region.box.height < 1.7 * GLYPH_HEIGHT and region.box.width > 2 * region.box.height


def is_sample_legible(gray: Pixels, regions: list[TextRegion]) -> bool:
    """Return whether a few regions from across the page read as words."""
    word_regions = list(filter(is_word_shaped, regions))
    sample = word_regions[:: math.ceil(len(word_regions) / SAMPLE_SIZE)]
    legible_count = sum(
        any(
            LEGIBLE_WORD.search(word.text) and word.confidence > LEGIBLE_CONFIDENCE
            for word in words
        )
        for words in recognize_regions(gray, sample, FIRST_SCALE).values()
    )
    return legible_count >= MIN_LEGIBLE_COUNT


def score_reading(words: list[Word]) -> float:
    return min((word.confidence for word in words), default=-1)


def is_condensed(words: Iterable[Word]) -> bool:
    widths = [
        word.box.width / word.box.height / len(word.text)
        for word in words
        if LEGIBLE_WORD.search(word.text)
    ]
    return bool(widths) and median(widths) < MAX_CONDENSED_WIDTH


def recognize_words(gray: Pixels, regions: list[TextRegion]) -> list[Word]:
    words_by_region, retry_scale = recognize_regions(gray, regions, FIRST_SCALE), RETRY_SCALE
    if is_condensed(chain.from_iterable(words_by_region.values())):
        words_by_region = recognize_regions(gray, regions, CONDENSED_FIRST_SCALE)
        retry_scale = CONDENSED_RETRY_SCALE
    scores = {region: score_reading(words_by_region.get(region, [])) for region in regions}
    weak_regions = [
        region
        for region in regions
        if scores[region] < MIN_FIRST_CONFIDENCE and is_word_shaped(region)
    ]
    for region, words in recognize_regions(gray, weak_regions, retry_scale).items():
        # A portrait that gave no text at first gives an unsure one now.
        is_text = region in words_by_region or any(
            word.confidence > LEGIBLE_CONFIDENCE for word in words
        )
        if is_text and score_reading(words) > scores[region]:
            words_by_region[region] = words
    return list(chain.from_iterable(words_by_region.values()))
