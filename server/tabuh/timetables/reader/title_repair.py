"""Restores a speaker's title that OCR misread, which would otherwise become part of the name."""

from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from tabuh.timetables.reader.consensus import TRUSTED_CONFIDENCE
from tabuh.timetables.reader.geometry import MIN_CONFIDENCE, Line, Word, group_lines, split_phrases
from tabuh.timetables.reader.readings import is_title
from tabuh.timetables.reader.spelling_votes import DIAGONAL_CAPITALS, LOW_CONFIDENCE
from tabuh.timetables.text import names
from tabuh.timetables.text.start_times import find_prayer
from tabuh.timetables.text.vocabulary import split_tokens

COMMON_TITLES = ("Ust.", "Ustaz", "Ust.Dr.", "Ust.Hj.", "Ust.Dr.Hj.", "Dr.", "Dato'", "Imam")
RARE_SHORT_TITLES = ("en", "ir", "pn", "ss", "tn", "ts")


def measure_distance(word: Word, title: str) -> int:
    letters, title_letters = (
        "".join(split_tokens(text)).translate(DIAGONAL_CAPITALS) for text in (word.text, title)
    )
    return Levenshtein.distance(letters, title_letters)


def repair_title(word: Word) -> Word:
    if word.confidence >= TRUSTED_CONFIDENCE or not names.strip_titles(word.text):
        return word
    title = min(COMMON_TITLES, key=lambda title: measure_distance(word, title))
    # Only the punctuation tells a short title from a short name.
    is_distinctive = len(title) > 4 or not word.text[-1].isalnum()
    is_uncertain = word.confidence < MIN_CONFIDENCE or word.text[-1] in ".,'"
    max_distance = (2 if len(title) > 7 else 1) if is_uncertain and is_distinctive else 0
    if measure_distance(word, title) > max_distance:
        return word
    return replace(word, text=title.upper() if word.text.isupper() else title)


def find_first_word(phrase: Line) -> Word | None:
    """Return the word that follows the prayer, if phrase names one."""
    return next((word for word in phrase.words if not find_prayer(word.text)), None)


def is_mark_before_title(phrase: Line) -> bool:
    """The edge of a portrait reads as a few letters before the speaker's title."""
    first, *rest = phrase.words
    is_mark = len(first.text) <= 3 and first.confidence < LOW_CONFIDENCE and not is_title(first)
    has_title = names.get_leading_title(Line(tuple(rest)).text) is not None
    return is_mark and has_title and not any(map(str.isdigit, first.text))


def is_false_title(word: Word) -> bool:
    """A portrait may read as a rare title, which would start a session of its own."""
    return word.text.casefold() in RARE_SHORT_TITLES and word.confidence < LOW_CONFIDENCE


def repair_titles(words: list[Word]) -> list[Word]:
    phrases = [phrase for line in group_lines(words) for phrase in split_phrases(line)]
    marks = {phrase.words[0] for phrase in phrases if is_mark_before_title(phrase)}
    marks.update(filter(is_false_title, words))
    first_words = set(map(find_first_word, phrases))
    return [
        repair_title(word) if word in first_words else word for word in words if word not in marks
    ]
