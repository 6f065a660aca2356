"""Corrects a misread word from clearer readings of the same word on the page."""

import re
from collections import Counter, defaultdict
from dataclasses import replace

from tabuh.timetables.reader.geometry import MIN_CONFIDENCE, Word

# A word with at least this confidence is replaced only by a reading with more detail.
TRUSTED_CONFIDENCE = 92
MIN_WORD_LENGTH = 4
# "Lutfi" has the shape of a single stroke, as any mark in a portrait does.
MIN_SHAPE_LENGTH = 2
# OCR loses a detail more often than it invents one.
DETAIL_WEIGHT = 4
ROUND_SHAPES = str.maketrans("aq", "og")


def create_shape_key(text: str) -> str:
    """Blur merges and confuses thin letters: "RAMLI" reads as "RAMU", "Irfan" as "Irtan"."""
    letters = text.casefold().replace("rn", "m").translate(ROUND_SHAPES)
    return re.sub(r"[iltfu1|!]+", "l", letters)


def count_details(text: str) -> int:
    """Count the dots, tails and stems that blur removes: "i" reads as "l", "Q" as "G"."""
    return len(re.findall(r"a+|f+|i+|q+", text.casefold()))


def correct_words(words: list[Word]) -> list[Word]:
    """A corrected word keeps a low confidence, so that the review flags an unconfirmed name."""
    votes: dict[str, float] = defaultdict(float)
    for word in words:
        votes[word.text.casefold()] += word.confidence * DETAIL_WEIGHT ** count_details(word.text)
    ranked_words = sorted(words, key=lambda word: (votes[word.text.casefold()], word.confidence))
    clearest_by_shape = {
        create_shape_key(word.text): word
        for word in ranked_words
        if len(word.text) >= MIN_WORD_LENGTH
        and len(create_shape_key(word.text)) >= MIN_SHAPE_LENGTH
        and word.confidence >= MIN_CONFIDENCE
        and not any(map(str.isdigit, word.text))
    }

    clear_counts = Counter(
        word.text.casefold() for word in words if word.confidence >= MIN_CONFIDENCE
    )
    # Detail chose these spellings against a majority of clear readings.
    disputed_shapes = {
        shape
        for text, count in clear_counts.items()
        if (shape := create_shape_key(text)) in clearest_by_shape
        and count > clear_counts[clearest_by_shape[shape].text.casefold()]
    }

    def correct_word(word: Word) -> Word:
        clearest = clearest_by_shape.get(create_shape_key(word.text), word)
        if clearest.text.casefold() == word.text.casefold():
            is_disputed = create_shape_key(word.text) in disputed_shapes
            confidence = MIN_CONFIDENCE - 1 if is_disputed else clearest.confidence
            return replace(word, confidence=confidence)
        detail_gain = count_details(clearest.text) - count_details(word.text)
        if detail_gain < 0 or (detail_gain == 0 and word.confidence >= TRUSTED_CONFIDENCE):
            return word
        return replace(word, text=clearest.text, confidence=MIN_CONFIDENCE - 1)

    return [correct_word(word) for word in words]
