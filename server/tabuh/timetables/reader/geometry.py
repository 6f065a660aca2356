"""Positioned text. Coordinates are pixels of the rectified page, with y increasing downward."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

TEXT_LAYER_CONFIDENCE = 100
# A word with less confidence is uncertain.
MIN_CONFIDENCE = 80

Pixels = NDArray[np.uint8]


@dataclass(frozen=True)
class Box:
    left: float
    top: float
    right: float
    bottom: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2

    def expand(self, margin: float) -> "Box":
        return Box(self.left - margin, self.top - margin, self.right + margin, self.bottom + margin)

    def contains_center(self, other: "Box") -> bool:
        return self.left <= other.center_x < self.right and self.top <= other.center_y < self.bottom

    def measure_horizontal_overlap(self, other: "Box") -> float:
        return max(0, min(self.right, other.right) - max(self.left, other.left))

    def measure_vertical_overlap(self, other: "Box") -> float:
        return max(0, min(self.bottom, other.bottom) - max(self.top, other.top))


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))


@dataclass(frozen=True)
class Word:
    text: str
    box: Box
    # OCR gives a value from 0 to about 97.
    confidence: float = TEXT_LAYER_CONFIDENCE
    # The font, size and color in a PDF; the polarity in a picture.
    style: str = ""


@dataclass(frozen=True)
class Line:
    """Words in reading order."""

    words: tuple[Word, ...]

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @cached_property
    def box(self) -> Box:
        return merge_boxes(word.box for word in self.words)


@dataclass(frozen=True)
class PageContent:
    box: Box
    words: list[Word]
    # Ruling lines, and the edges of cards and colored strips.
    horizontal_separators: list[Box]
    vertical_separators: list[Box]

    @cached_property
    def text_height(self) -> float:
        return float(np.median([word.box.height for word in self.words]))

    @property
    def is_from_ocr(self) -> bool:
        return all(word.confidence < TEXT_LAYER_CONFIDENCE for word in self.words)

    def find_words(self, region: Box) -> list[Word]:
        return [word for word in self.words if region.contains_center(word.box)]


def join_lines(lines: Iterable[Line]) -> str:
    return " ".join(line.text for line in lines)


def list_words(lines: Iterable[Line]) -> list[Word]:
    return [word for line in lines for word in line.words]


def group_lines(words: Iterable[Word]) -> list[Line]:
    """Group words that share a baseline, from top to bottom."""
    groups: list[list[Word]] = []
    for word in sorted(words, key=lambda word: word.box.center_y):
        previous = groups[-1][-1].box if groups else None
        if previous and word.box.center_y - previous.center_y < 0.5 * min(
            previous.height, word.box.height
        ):
            groups[-1].append(word)
        else:
            groups.append([word])
    return [Line(tuple(sorted(group, key=lambda word: word.box.left))) for group in groups]


def split_phrases(line: Line) -> list[Line]:
    """Split line at every gap that is wider than its text is high."""
    groups = [[line.words[0]]]
    for word in line.words[1:]:
        previous = groups[-1][-1].box
        if word.box.left - previous.right > max(previous.height, word.box.height):
            groups.append([])
        groups[-1].append(word)
    return [Line(tuple(group)) for group in groups]


def list_phrase_boxes(words: Iterable[Word]) -> list[Box]:
    return [phrase.box for line in group_lines(words) for phrase in split_phrases(line)]
