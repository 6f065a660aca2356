"""Matches printed names to saved speakers and kitab, and to each other."""

from collections import Counter
from collections.abc import Callable, Iterable

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from tabuh.timetables.schemas import TimetableNameMatch
from tabuh.timetables.text.names import list_digits

# A key may differ by one edit for each run of this many letters, up to MAX_EDIT_COUNT.
LETTERS_PER_EDIT = 7
MAX_EDIT_COUNT = 2
# "Ahmad Fulan" may be short for "Ahmad Fulan bin Ali", but "Ahmad" alone is not.
MIN_PREFIX_LENGTH = 10


class NameMatcher:
    def __init__(
        self,
        saved_names: Iterable[TimetableNameMatch],
        create_key: Callable[[str], str],
        matches_prefixes: bool = False,
    ) -> None:
        self.create_key = create_key
        self.matches_prefixes = matches_prefixes
        self.saved_by_name = {saved.name.casefold(): saved for saved in saved_names}
        self.saved_by_key = {create_key(saved.name): saved for saved in self.saved_by_name.values()}
        self.new_by_key: dict[str, TimetableNameMatch] = {}

    def add_new_names(self, names: Iterable[str], *, merges_similar: bool) -> None:
        """Register the names that match nothing. The most frequent spelling is kept."""
        for name, _ in Counter(filter(None, names)).most_common():
            if not (self.find_equivalent(name) or (merges_similar and self.find_similar(name))):
                self.new_by_key[self.create_key(name)] = TimetableNameMatch(id=None, name=name)

    def find_equivalent(self, name: str) -> TimetableNameMatch | None:
        key = self.create_key(name)
        return (
            self.saved_by_name.get(name.casefold())
            or self.saved_by_key.get(key)
            or self.new_by_key.get(key)
        )

    def find_similar(self, name: str) -> TimetableNameMatch | None:
        key = self.create_key(name)
        candidates = self.new_by_key | self.saved_by_key
        # "Sirah Jilid 1" and "Sirah Jilid 2" are different books.
        keys = [other for other in candidates if list_digits(other) == list_digits(key)]
        max_distance = min(MAX_EDIT_COUNT, len(key) // LETTERS_PER_EDIT)
        if match := process.extractOne(
            key, keys, scorer=Levenshtein.distance, score_cutoff=max_distance
        ):
            return candidates[match[0]]
        if not self.matches_prefixes:
            return None
        prefix_keys = [
            other
            for other in self.saved_by_key
            if min(len(key), len(other)) >= MIN_PREFIX_LENGTH
            and (key.startswith(other) or other.startswith(key))
        ]
        return candidates[prefix_keys[0]] if len(prefix_keys) == 1 else None

    def find_match(self, name: str) -> TimetableNameMatch | None:
        if not name:
            return None
        return (
            self.find_equivalent(name)
            or self.find_similar(name)
            or TimetableNameMatch(id=None, name=name)
        )
