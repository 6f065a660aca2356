"""Combines the readings that Tesseract gives for one line of text at different scales."""

import re
from dataclasses import replace
from statistics import fmean

from tabuh.timetables.reader.geometry import MIN_CONFIDENCE, Word
from tabuh.timetables.text.names import TITLES
from tabuh.timetables.text.vocabulary import split_tokens

# Two readings with the same letters confirm each other if one has this confidence.
MIN_AGREEING_CONFIDENCE = 65
# A date or a time whose separator was skipped or read as a digit: "17/1" as "171" or "1711".
DIGIT_RUN = re.compile(r"(?<!\d)(?!20\d\d(?!\d))\d{3}")


def is_title(word: Word) -> bool:
    tokens = split_tokens(word.text)
    return bool(tokens) and TITLES.issuperset(tokens)


def has_digit_run(word: Word) -> bool:
    """Tesseract loses a thin separator without lowering its confidence. A year is no such run."""
    return DIGIT_RUN.search(word.text) is not None


def is_clear(word: Word) -> bool:
    """A title is certain however uncertain its punctuation is."""
    return (word.confidence >= MIN_CONFIDENCE and not has_digit_run(word)) or is_title(word)


def merge_words(first: Word, second: Word) -> Word:
    best = max(
        first, second, key=lambda word: (is_title(word), not has_digit_run(word), word.confidence)
    )
    is_same = first.text.casefold().strip(".,") == second.text.casefold().strip(".,")
    if is_same and best.confidence >= MIN_AGREEING_CONFIDENCE:
        return replace(best, confidence=max(best.confidence, MIN_CONFIDENCE))
    return best


def is_aligned(first: Word, second: Word) -> bool:
    overlap = first.box.measure_horizontal_overlap(second.box)
    return overlap > 0.5 * max(first.box.width, second.box.width)


def merge_readings(first: list[Word], second: list[Word]) -> list[Word]:
    """Choose word by word if both readings divide the line alike, and otherwise a whole line."""
    if len(first) == len(second) and all(map(is_aligned, first, second)):
        return list(map(merge_words, first, second))
    return max(first, second, key=lambda words: fmean(word.confidence for word in words))
