"""Reads the words of a PDF page's text layer."""

import logging
import re
from collections import defaultdict
from itertools import chain
from pathlib import Path
from typing import Any

import pdfplumber
from pdfplumber.utils.exceptions import MalformedPDFException, PdfminerException

from tabuh.timetables.reader.geometry import TEXT_LAYER_CONFIDENCE, Box, Word

logger = logging.getLogger(__name__)
# pdfminer warns about every optional font field that a PDF omits.
logging.getLogger("pdfminer").setLevel(logging.ERROR)

# A font's box is about this much taller than its capital letters, on each side.
FONT_BOX_MARGIN = 0.1
# pdfminer's output for a glyph, often a ligature, that the font maps to no character.
UNMAPPED_GLYPH = re.compile(r"\(cid:\d+\)|[\x00-\x1f\ud800-\uf8ff\ufffd]")
# The widest gap inside a word, in font sizes. Without space characters, only gaps divide words.
MAX_LETTER_SPACING, MAX_KERNING = 0.45, 0.18


def describe_style(character: dict[str, Any]) -> str:
    font_name = character["fontname"].rpartition("+")[2]
    # A font without an italic face is slanted by the text matrix.
    is_slanted = character["matrix"][2] != 0
    return f"{font_name} {character['size']:.0f} {character['non_stroking_color']} {is_slanted}"


def extract_words(path: Path, page_index: int, image_width: int) -> list[Word]:
    """Return the upright words, in the pixels of the page rendered at image_width."""
    try:
        with pdfplumber.open(path, pages=[page_index + 1], unicode_norm="NFKC") as document:
            page = document.pages[0]
            left, top, right, _ = page.cropbox
            upright = page.filter(lambda item: item.get("upright", False)).dedupe_chars(
                tolerance=0.7
            )
            has_spaces = any(character["text"] == " " for character in upright.chars)
            max_gap = MAX_LETTER_SPACING if has_spaces else MAX_KERNING
            items = upright.extract_words(
                x_tolerance_ratio=max_gap, use_text_flow=True, return_chars=True
            )
    except (PdfminerException, MalformedPDFException):
        logger.warning("The text layer of page %d is malformed", page_index, exc_info=True)
        return []
    scale = image_width / (right - left)
    words = []
    for item in items:
        margin = FONT_BOX_MARGIN * item["height"]
        edges = (
            item["x0"] - left,
            item["top"] + margin - top,
            item["x1"] - left,
            item["bottom"] - margin - top,
        )
        box = Box(*(edge * scale for edge in edges))
        text, unmapped_count = UNMAPPED_GLYPH.subn("?", item["text"])
        confidence = 0 if unmapped_count else TEXT_LAYER_CONFIDENCE
        words.append(Word(text, box, confidence, describe_style(item["chars"][0])))
    return remove_copies(words)


def remove_copies(words: list[Word]) -> list[Word]:
    """Design tools draw a shadow or an outline as a second, slightly shifted copy of the text."""
    words_by_text: dict[str, list[Word]] = defaultdict(list)
    for word in words:
        if not any(other.box.contains_center(word.box) for other in words_by_text[word.text]):
            words_by_text[word.text].append(word)
    return list(chain.from_iterable(words_by_text.values()))
