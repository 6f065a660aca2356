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
from tabuh.timetables.reader.readings import is_clear, merge_readings
from tabuh.timetables.reader.text_detection import GLYPH_HEIGHT, TextRegion

# The Malay model also reads English headers, while the English one turns "Luqman" into "Lugman".
LANGUAGE = "msa"
SINGLE_LINE_OPTIONS = (
    *("--psm", "7", "--dpi", "300", "-c", "tessedit_do_invert=0"),
    # Tesseract otherwise discards a bold, condensed word whose letters fill 70% of their boxes.
    *("-c", "textord_noise_area_ratio=1"),
)
TIMEOUT_SECONDS = 180
MARGIN = 10
# The quantiles of a line's pixels that become black and white.
INK_QUANTILE, PAPER_QUANTILE = 0.005, 0.6
# Darkens the gray pixels of thin strokes.
GAMMA = 1.4
SAMPLE_SIZE, MIN_LEGIBLE_COUNT = 24, 3
LEGIBLE_WORD = re.compile(r"\w{4}")
LEGIBLE_CONFIDENCE = 80
# The only meaningful texts of one or two characters.
SHORT_TEXT = re.compile(r"\d+|dr|hj|bt|pg|am|pm|no|al|hb", re.IGNORECASE)
# The edge of a panel or a portrait reads as a thin letter before a capitalized word.
LEADING_EDGE = re.compile(r"^[Il|!](?=[A-HJ-Z][a-z]|ust\b)")
# Sans-serif fonts draw "I" and "l" alike, as in "Ilyas".
INITIAL_I = re.compile(r"\bl(?=[bdfhklmnqrsz][a-z]{2})")
# In line heights.
MAX_UNREAD_GAP = 1.4


@dataclass(frozen=True)
class LineScale:
    height: int
    # The horizontal scale relative to the vertical one.
    aspect: float
    # An unsharp mask separates strokes that blur merges, but amplifies noise and JPEG artifacts.
    sharpening_amount: float
    # In line heights.
    sharpening_sigma: float = 1 / 7

    def compute_factors(self, region: TextRegion) -> tuple[float, float]:
        vertical_factor = self.height / region.box.height
        return vertical_factor * self.aspect, vertical_factor


# Tesseract's time grows with the width of a line, and slightly narrowed text reads as accurately.
FIRST_SCALE = LineScale(height=24, aspect=0.88, sharpening_amount=0.5)
# Tesseract makes different errors at another scale.
RETRY_SCALE = LineScale(height=30, aspect=1.05, sharpening_amount=0)
# Tesseract skips a day number unless its digits are wide and well separated.
NUMBER_SCALE = LineScale(height=30, aspect=1.3, sharpening_amount=2.5, sharpening_sigma=1 / 12)
# The retry widens a condensed font to this mean character width, in line heights.
MIN_CHARACTER_WIDTH = 0.55
MAX_RETRY_ASPECT = 1.5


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
    blurred = cv2.GaussianBlur(line, (0, 0), scale.sharpening_sigma * scale.height)
    sharpened = line + scale.sharpening_amount * (line - blurred)
    levels = np.sort(sharpened, axis=None)
    ink_level = levels[int(INK_QUANTILE * levels.size)]
    paper_level = levels[int(PAPER_QUANTILE * levels.size)]
    brightness = ((sharpened - ink_level) / max(paper_level - ink_level, 1)).clip(0, 1)
    return np.pad((255 * brightness**GAMMA).astype(np.uint8), MARGIN, constant_values=255)


def convert_word(row: dict[str, str], region: TextRegion, scale: LineScale) -> Word:
    x_factor, _ = scale.compute_factors(region)
    left = pad_region(region).left + (int(row["left"]) - MARGIN) / x_factor
    box = Box(left, region.box.top, left + int(row["width"]) / x_factor, region.box.bottom)
    text = INITIAL_I.sub("I", LEADING_EDGE.sub("", row["text"]))
    return Word(text, box, float(row["conf"]), "light" if region.is_light else "dark")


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


def is_short(region: TextRegion) -> bool:
    return region.box.width <= 2 * region.box.height


def recognize_regions(
    gray: Pixels, regions: list[TextRegion], scale: LineScale
) -> dict[TextRegion, list[Word]]:
    """Return the words of each region in which Tesseract read text."""
    if not regions:
        return {}
    scales = {region: NUMBER_SCALE if is_short(region) else scale for region in regions}
    _, tiff = cv2.imencodemulti(
        ".tiff",
        [create_line_image(gray, region, scales[region]) for region in regions],
        [cv2.IMWRITE_TIFF_COMPRESSION, cv2.IMWRITE_TIFF_COMPRESSION_NONE],
    )
    words_by_region = defaultdict(list)
    for row in run_tesseract(tiff.tobytes(), *SINGLE_LINE_OPTIONS):
        region = regions[int(row["page_num"]) - 1]
        words_by_region[region].append(convert_word(row, region, scales[region]))
    return {
        region: reduce_confidence(words) if has_omission(region, words) else words
        for region, words in words_by_region.items()
        if not is_noise(words)
    }


def is_word_shaped(region: TextRegion) -> bool:
    return region.box.height < 1.7 * GLYPH_HEIGHT and not is_short(region)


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


def choose_retry_scale(words: Iterable[Word]) -> LineScale:
    widths = [
        word.box.width / word.box.height / len(word.text)
        for word in words
        if LEGIBLE_WORD.search(word.text) and word.box.width > 0
    ]
    width = median(widths) if widths else MIN_CHARACTER_WIDTH
    aspect = max(MIN_CHARACTER_WIDTH / width, RETRY_SCALE.aspect)
    return replace(RETRY_SCALE, aspect=min(aspect, MAX_RETRY_ASPECT))


def list_retry_regions(
    regions: list[TextRegion], words_by_region: dict[TextRegion, list[Word]]
) -> list[TextRegion]:
    """Return the unread regions, and those with an uncertain word that no other confirms."""
    clear_texts = {
        word.text for word in chain.from_iterable(words_by_region.values()) if is_clear(word)
    }

    def needs_retry(region: TextRegion) -> bool:
        words = words_by_region.get(region, [])
        is_confirmed = all(word.text in clear_texts for word in words)
        return not words or not is_confirmed or has_omission(region, words)

    return [region for region in regions if is_word_shaped(region) and needs_retry(region)]


def recognize_words(gray: Pixels, regions: list[TextRegion]) -> list[Word]:
    words_by_region = recognize_regions(gray, regions, FIRST_SCALE)
    retry_scale = choose_retry_scale(chain.from_iterable(words_by_region.values()))
    retry_regions = list_retry_regions(regions, words_by_region)
    for region, words in recognize_regions(gray, retry_regions, retry_scale).items():
        if region in words_by_region:
            words_by_region[region] = merge_readings(words_by_region[region], words)
        # A portrait that gave no text at first gives an uncertain one now.
        elif any(word.confidence > LEGIBLE_CONFIDENCE for word in words):
            words_by_region[region] = words
    return list(chain.from_iterable(words_by_region.values()))
