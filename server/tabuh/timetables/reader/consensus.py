"""Corrects a misread word from clearer readings of the same word on the page."""

import re
from collections import defaultdict
from dataclasses import replace

from tabuh.timetables.reader.geometry import Word
from tabuh.timetables.reader.sessions import MIN_CONFIDENCE

# A word with at least this confidence is never replaced.
TRUSTED_CONFIDENCE = 92
MIN_WORD_LENGTH = 4


def create_shape_key(text: str) -> str:
    """Blur merges and confuses thin letters: "RAMLI" reads as "RAMU", "Irfan" as "Irtan"."""
    return re.sub(r"[iltfu1|!]+", "l", text.casefold().replace("rn", "m"))


def correct_words(words: list[Word]) -> list[Word]:
    """A corrected word keeps a low confidence, so that the review flags an unconfirmed name."""
    total_confidences: dict[str, float] = defaultdict(float)
    for word in words:
        total_confidences[word.text.casefold()] += word.confidence
    ranked_words = sorted(
        words, key=lambda word: (total_confidences[word.text.casefold()], word.confidence)
    )
    clearest_by_shape = {
        create_shape_key(word.text): word
        for word in ranked_words
        if len(word.text) >= MIN_WORD_LENGTH and not any(map(str.isdigit, word.text))
    }

    def correct_word(word: Word) -> Word:
        clearest = clearest_by_shape.get(create_shape_key(word.text), word)
        is_same = clearest.text.casefold() == word.text.casefold()
        if is_same:
            return replace(word, confidence=clearest.confidence)
        if word.confidence >= TRUSTED_CONFIDENCE or clearest.confidence < MIN_CONFIDENCE:
            return word
        return replace(word, text=clearest.text, confidence=MIN_CONFIDENCE - 1)

    return [correct_word(word) for word in words]
