"""Runs Tesseract on the text regions of a page, as the pages of one TIFF file."""

import csv
import io
import os
import re
import subprocess
from collections import defaultdict

import cv2
import numpy as np

from tabuh.timetables.reader.geometry import Box, Pixels, Word
from tabuh.timetables.reader.text_detection import GLYPH_HEIGHT, TextRegion

# The Malay model also reads English headers, while the English one turns "Luqman" into "Lugman".
LANGUAGE = "msa"
# Page segmentation modes. The first is more accurate, but skips some short lines.
LINE_MODE, RAW_LINE_MODE = "7", "13"
TIMEOUT_SECONDS = 180
LINE_HEIGHT = 24
MARGIN = 10
# An unsharp mask separates the thin strokes that blur merges. The sigma is in line image pixels.
SHARPENING_SIGMA = 2
SHARPENING_AMOUNT = 1.5
MAX_REGION_COUNT = 900
# The only meaningful texts of one or two characters.
SHORT_TEXT = re.compile(r"\d+|dr|hj|bt|pg|am|pm|no|al|hb", re.IGNORECASE)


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


def create_line_image(gray: Pixels, region: TextRegion) -> Pixels:
    """Return the region as black text of LINE_HEIGHT pixels on an evenly white background."""
    box = pad_region(region)
    crop = gray[int(box.top) : int(box.bottom), int(box.left) : int(box.right)]
    scale = LINE_HEIGHT / region.box.height
    line = cv2.resize(
        255 - crop if region.is_light else crop,
        None,
        fx=scale,
        fy=scale,
        interpolation=cv2.INTER_CUBIC,
    ).astype(np.float32)
    sharpened = line + SHARPENING_AMOUNT * (line - cv2.GaussianBlur(line, (0, 0), SHARPENING_SIGMA))
    paper_level, ink_level = np.percentile(sharpened, (60, 2))
    stretched = (sharpened - ink_level) * (255 / max(paper_level - ink_level, 1))
    return np.pad(stretched.clip(0, 255).astype(np.uint8), MARGIN, constant_values=255)


def convert_word(row: dict[str, str], region: TextRegion) -> Word:
    scale = region.box.height / LINE_HEIGHT
    left = pad_region(region).left + (int(row["left"]) - MARGIN) * scale
    box = Box(left, region.box.top, left + int(row["width"]) * scale, region.box.bottom)
    return Word(row["text"], box, float(row["conf"]), "light" if region.is_light else "dark")


def is_noise(words: list[Word]) -> bool:
    """Return whether the words of one region are the misreading of a portrait or an ornament."""
    text = re.sub(r"[\W_]", "", "".join(word.text for word in words))
    if len(text) <= 2 and not SHORT_TEXT.fullmatch(text):
        return True
    return len(text) <= 3 and max(word.confidence for word in words) < 60


def recognize_regions(
    gray: Pixels, regions: list[TextRegion], mode: str
) -> dict[TextRegion, list[Word]]:
    """Return the words of each region in which Tesseract read text."""
    if not regions:
        return {}
    _, tiff = cv2.imencodemulti(
        ".tiff",
        [create_line_image(gray, region) for region in regions],
        [cv2.IMWRITE_TIFF_COMPRESSION, cv2.IMWRITE_TIFF_COMPRESSION_NONE],
    )
    options = ("--psm", mode, "--dpi", "300", "-c", "tessedit_do_invert=0")
    words_by_region = defaultdict(list)
    for row in run_tesseract(tiff.tobytes(), *options):
        region = regions[int(row["page_num"]) - 1]
        words_by_region[region].append(convert_word(row, region))
    return {region: words for region, words in words_by_region.items() if not is_noise(words)}


def is_word_shaped(region: TextRegion) -> bool:
    return region.box.height < 1.7 * GLYPH_HEIGHT and region.box.width > 2 * region.box.height


def recognize_words(gray: Pixels, regions: list[TextRegion]) -> list[Word]:
    regions = sorted(regions, key=lambda region: -region.glyph_count)[:MAX_REGION_COUNT]
    words_by_region = recognize_regions(gray, regions, LINE_MODE)
    skipped = [
        region for region in regions if region not in words_by_region and is_word_shaped(region)
    ]
    words_by_region |= recognize_regions(gray, skipped, RAW_LINE_MODE)
    return [word for words in words_by_region.values() for word in words]
