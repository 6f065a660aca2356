"""Replaces an uncertain word with a similar one that the page's other cells support better."""

import re
from collections import defaultdict
from dataclasses import replace

from rapidfuzz.distance import Levenshtein

from tabuh.timetables.reader.consensus import DETAIL_WEIGHT, TRUSTED_CONFIDENCE
from tabuh.timetables.reader.geometry import MIN_CONFIDENCE, Word
from tabuh.timetables.text.names import TITLES

TOKEN = re.compile(r"[^\W\d_]+")
MIN_TOKEN_LENGTH = 4
# A reading with less confidence may have several wrong letters.
LOW_CONFIDENCE = 55
# Blur fills the diagonals of these capitals.
DIAGONAL_CAPITALS = str.maketrans("mnkw", "hhhh")
# Spellings that count as read once on every page.
COMMON_TOKENS = ("mohd", "abdul", "muhammad", "ahmad", "binti", "subuh", "maghrib")


def get_max_distance(token: str, confidence: float) -> int:
    if confidence >= MIN_CONFIDENCE:
        return 0
    return max(1, len(token) // (3 if confidence < LOW_CONFIDENCE else 4))


def copy_case(token: str, template: str) -> str:
    is_upper = sum(map(str.isupper, template)) > len(template) / 2
    return token.upper() if is_upper else token.capitalize()


class SpellingVotes:
    def __init__(self, words: list[Word]) -> None:
        readings = defaultdict(list, {token: [float(MIN_CONFIDENCE)] for token in COMMON_TOKENS})
        for word in words:
            for token in TOKEN.findall(word.text):
                readings[token.lower()].append(word.confidence)
        self.confidences = {token: max(values) for token, values in readings.items()}
        self.votes = {
            token: sum(value**2 for value in values) for token, values in readings.items()
        }

    def is_misreading(self, token: str, other: str) -> bool:
        confidence = self.confidences[token]
        if self.confidences[other] < LOW_CONFIDENCE or len(other) < MIN_TOKEN_LENGTH:
            return False
        if token.translate(DIAGONAL_CAPITALS) == other.translate(DIAGONAL_CAPITALS):
            # "M" reads as "H" far more often than "H" as "M".
            weight: float = DETAIL_WEIGHT ** (other.count("m") - token.count("m"))
            return weight * self.votes[other] > self.votes[token]
        return (
            self.votes[other] > self.votes[token]
            and self.confidences[other] > confidence
            and Levenshtein.distance(token, other) <= get_max_distance(token, confidence)
        )

    def choose_spelling(self, printed_token: str) -> str:
        token = printed_token.lower()
        is_trusted = self.confidences[token] >= TRUSTED_CONFIDENCE
        if is_trusted or len(token) < MIN_TOKEN_LENGTH or token in TITLES:
            return printed_token
        best = min(
            (other for other in self.votes if self.is_misreading(token, other)),
            key=lambda other: (Levenshtein.distance(token, other), -self.votes[other]),
            default=None,
        )
        return copy_case(best, printed_token) if best else printed_token

    def correct_word(self, word: Word) -> Word:
        """A corrected word stays uncertain, so that the review flags an unconfirmed name."""
        tokens = [
            token for token in map(str.lower, TOKEN.findall(word.text)) if token not in TITLES
        ]
        if not tokens or any(map(str.isdigit, word.text)):
            return word
        text = TOKEN.sub(lambda match: self.choose_spelling(match[0]), word.text)
        if text != word.text:
            return replace(word, text=text, confidence=MIN_CONFIDENCE - 1)
        if max(map(len, tokens)) < MIN_TOKEN_LENGTH:
            return word
        return replace(word, confidence=min(self.confidences[token] for token in tokens))


def vote_on_spellings(words: list[Word]) -> list[Word]:
    return list(map(SpellingVotes(words).correct_word, words))
