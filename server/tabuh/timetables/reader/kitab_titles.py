"""Identifies a poorly read kitab title with one that another cell shows clearly."""

from collections import Counter

from rapidfuzz.distance import Levenshtein

from tabuh.timetables.text.names import create_kitab_key, list_digits

MIN_SIMILARITY = 0.65
# Clear titles that are this similar are spellings of one title.
MIN_SPELLING_SIMILARITY = 0.85


def is_similar(first: str, second: str, min_similarity: float) -> bool:
    keys = create_kitab_key(first), create_kitab_key(second)
    has_same_numbers = list_digits(first) == list_digits(second)
    return has_same_numbers and Levenshtein.normalized_similarity(*keys) >= min_similarity


def find_clear_title(uncertain_title: str, clear_titles: list[str]) -> str | None:
    """Return None if no title, or more than one different title, resembles uncertain_title."""
    candidates = [
        title
        for title, _ in Counter(clear_titles).most_common()
        if is_similar(title, uncertain_title, MIN_SIMILARITY)
    ]
    is_unique = all(
        is_similar(title, candidates[0], MIN_SPELLING_SIMILARITY) for title in candidates
    )
    return candidates[0] if candidates and is_unique else None
