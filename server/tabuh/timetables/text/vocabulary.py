"""Malay and English timetable words, matched with a tolerance for OCR errors."""

import re
from collections.abc import Mapping
from typing import TypeVar

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

ValueT = TypeVar("ValueT")


def index_spellings(spellings_by_value: Mapping[ValueT, str]) -> dict[str, ValueT]:
    return {
        spelling: value
        for value, spellings in spellings_by_value.items()
        for spelling in spellings.split()
    }


# Values are those of date.weekday().
WEEKDAYS = index_spellings(
    {
        0: "isnin isn senin monday mon",
        1: "selasa sel tuesday tue tues",
        2: "rabu rab wednesday wed",
        3: "khamis kha kham kamis thursday thu thur thurs",
        4: "jumaat jum jumat friday fri",
        5: "sabtu sab saturday sat",
        6: "ahad ahd aha sunday sun",
    }
)
MONTHS = index_spellings(
    {
        1: "januari january jan",
        2: "februari february feb",
        3: "mac march mar",
        4: "april apr",
        5: "mei may",
        6: "jun june",
        7: "julai july jul",
        8: "ogos ogo ogs august aug",
        9: "september sept sep",
        10: "oktober october okt oct",
        11: "november nov",
        12: "disember december dis dec",
    }
)


def split_tokens(text: str) -> list[str]:
    """Return the lower-case runs of letters in text, ignoring apostrophes."""
    return re.findall(r"[^\W\d_]+", re.sub(r"['’‘`]", "", text.casefold()))


def match_token(token: str, vocabulary: Mapping[str, ValueT]) -> ValueT | None:
    """Allow one edit in a spelling of 5 to 7 letters, and two in a longer one."""
    if token in vocabulary:
        return vocabulary[token]
    match = process.extractOne(token, list(vocabulary), scorer=Levenshtein.distance, score_cutoff=2)
    if match is None:
        return None
    spelling, distance, _ = match
    max_distance = 2 if len(spelling) >= 8 else 1 if len(spelling) >= 5 else 0
    return vocabulary[spelling] if distance <= max_distance else None


def find_term(text: str, vocabulary: Mapping[str, ValueT]) -> ValueT | None:
    """Return the value of the first token of text that vocabulary contains."""
    values = (match_token(token, vocabulary) for token in split_tokens(text))
    return next((value for value in values if value is not None), None)
