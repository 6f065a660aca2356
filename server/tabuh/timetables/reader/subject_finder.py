"""Decides where a wrapped name ends and the kitab begins."""

from collections import defaultdict

from tabuh.timetables.reader.cell_text import SessionText
from tabuh.timetables.reader.geometry import Line, join_lines
from tabuh.timetables.reader.layout import LocatedSession
from tabuh.timetables.text import names
from tabuh.timetables.text.vocabulary import split_tokens

# A page lists kitab below speakers if this fraction of its sessions clearly does.
MIN_SUBJECT_FRACTION = 0.1
MAX_NAME_TOKEN_COUNT = 5


def ends_with_prefix(tokens: list[str]) -> bool:
    """After a given name, two prefixes can be a whole patronym, as in "Zahid Che Wan"."""
    is_prefix = [token in names.NAME_PREFIXES for token in tokens]
    is_patronym = is_prefix[-2:] == [True, True] and not all(is_prefix)
    return is_prefix[-1] and not is_patronym


def is_name_incomplete(lines: list[Line], index: int) -> bool:
    """Return whether the name cannot end before lines[index]."""
    tokens = names.strip_titles(join_lines(lines[:index]))
    adjacent_tokens = tokens[-1:] + split_tokens(lines[index].text)[:1]
    return (
        not tokens
        or ends_with_prefix(tokens)
        or names.ARABIC_CONSTRUCT.fullmatch(tokens[-1]) is not None
        or lines[index - 1].text.endswith(("-", "&"))
        or not names.NAME_PARTICLES.isdisjoint(adjacent_tokens)
    )


def list_name_ends(lines: list[Line]) -> list[int]:
    return [index for index in range(1, len(lines)) if not is_name_incomplete(lines, index)]


def prefer_full_names(lines: list[Line], indices: list[int]) -> list[int]:
    """Most names have two words or more, so an index that leaves one word is the last choice."""
    return [
        index for index in indices if len(names.strip_titles(join_lines(lines[:index]))) > 1
    ] or indices


def starts_subject(previous: Line, line: Line) -> bool:
    has_new_case = (
        names.is_upper_case(previous.text)
        and not names.is_upper_case(line.text)
        and len(line.text) > 5
    )
    has_new_style = line.words[0].style != previous.words[-1].style
    return has_new_case or has_new_style or names.is_subject(line.text) or line.text[0] in '("“-–'


def find_marked_subject(lines: list[Line]) -> int | None:
    """Return the index of the line whose wording or style marks it as the kitab."""
    indices = [
        index for index in list_name_ends(lines) if starts_subject(lines[index - 1], lines[index])
    ]
    return next(iter(prefer_full_names(lines, indices)), None)


def is_longer_than_name(lines: list[Line]) -> bool:
    """A name without "bin" seldom has four words."""
    tokens = names.strip_titles(join_lines(lines))
    has_particle = not names.NAME_PARTICLES.isdisjoint(tokens)
    return len(tokens) >= MAX_NAME_TOKEN_COUNT or (len(tokens) == 4 and not has_particle)


class SubjectFinder:
    """Compares each session with the other sessions of its page."""

    def __init__(self, sessions: list[LocatedSession]) -> None:
        self.sessions = sessions
        texts = [session.text.main_lines for session in sessions if not session.text.subject_lines]
        marked_count = sum(find_marked_subject(lines) is not None for lines in texts)
        long_count = sum(map(is_longer_than_name, texts))
        self.has_subjects = (
            marked_count > MIN_SUBJECT_FRACTION * len(sessions) or long_count > len(sessions) / 2
        )
        self.has_separate_subjects = len(texts) < (1 - MIN_SUBJECT_FRACTION) * len(sessions)
        self.preceding_tokens: dict[str, set[str]] = defaultdict(set)
        for lines in texts:
            tokens = split_tokens(join_lines(lines))
            for index in range(1, len(tokens)):
                self.preceding_tokens[" ".join(tokens[index:])].add(tokens[index - 1])

    def is_explicit_break(self, session: LocatedSession, index: int) -> bool:
        """Return whether the first word of a line would have fitted on the previous line."""
        widest = max(
            line.box.width
            for other in self.sessions
            for line in other.text.main_lines
            if other.box.width < 1.05 * session.box.width
        )
        previous, line = session.text.main_lines[index - 1 : index + 1]
        return previous.box.width + line.box.height / 2 + line.words[0].box.width < 0.97 * widest

    def has_unexplained_text(self, text: SessionText) -> bool:
        """Text above the speaker, where other cells have none, may be a speaker without a title."""
        subject = join_lines(text.subject_lines)
        is_known = names.is_subject(subject) or names.is_activity(subject)
        return bool(subject) and not is_known and not self.has_separate_subjects

    def find_shared_subject(self, lines: list[Line], candidates: list[int]) -> int | None:
        """A kitab that several speakers teach follows several different words.

        So does its second line if OCR misread the first, hence the index with the most words.
        """

        def count_preceding_tokens(index: int) -> int:
            return len(self.preceding_tokens[" ".join(split_tokens(join_lines(lines[index:])))])

        shared_indices = [index for index in candidates if count_preceding_tokens(index) > 1]
        return max(reversed(shared_indices), key=count_preceding_tokens, default=None)

    def find_subject(self, session: LocatedSession) -> tuple[int, bool]:
        """Return the index of the first kitab line, and whether that index is a guess."""
        lines = session.text.main_lines
        candidates = prefer_full_names(lines, list_name_ends(lines))
        shared_index = self.find_shared_subject(lines, candidates)
        if (index := find_marked_subject(lines)) is not None:
            # The marking word may be the second word of a wrapped title.
            has_same_style = lines[index].words[0].style == lines[index - 1].words[-1].style
            is_wrapped = has_same_style and shared_index == index - 1
            return (index - 1 if is_wrapped else index), False
        if not self.has_subjects or session.text.subject_lines:
            return len(lines), False
        if not candidates:
            # Other cells have a kitab, so a long name may hide one.
            return len(lines), len(lines) > 1 and is_longer_than_name(lines)
        if len(candidates) == 1:
            # Two words in all may be a wrapped name whose kitab was not read.
            return candidates[0], len(names.strip_titles(join_lines(lines))) == 2
        if shared_index is not None:
            return shared_index, False
        for index in candidates:
            if self.is_explicit_break(session, index):
                return index, False
        return candidates[-1], True
