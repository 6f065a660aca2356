"""Splitting text into comparable words and numbers."""

import re
import unicodedata
from typing import TypeVar

KeyT = TypeVar("KeyT")

TOKEN_PATTERN = re.compile(r"\d+|[^\W\d_]+")
IGNORED_CHARACTERS = re.compile(r"[\u0300-\u036f\u064b-\u065f\u0640'’‘`ʿʾ]")


def split_tokens(text: str) -> list[str]:
    """Return runs of letters or digits in lower case, without diacritics or apostrophes."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    return TOKEN_PATTERN.findall(IGNORED_CHARACTERS.sub("", decomposed))


def index_words(spellings: dict[KeyT, str]) -> dict[str, KeyT]:
    """Map each space-separated spelling to its key."""
    return {word: key for key, text in spellings.items() for word in split_tokens(text)}
