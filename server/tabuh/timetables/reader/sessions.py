"""Turns the sessions of a page into entries, using what the page's cells have in common."""

import re
from collections import defaultdict
from dataclasses import dataclass

from tabuh.timetables.entries import Entry, Region
from tabuh.timetables.reader.cell_text import SessionText
from tabuh.timetables.reader.geometry import TEXT_LAYER_CONFIDENCE, Box, Line, join_lines
from tabuh.timetables.reader.kitab_titles import find_clear_title
from tabuh.timetables.text import names
from tabuh.timetables.text.vocabulary import split_tokens

MIN_CONFIDENCE = 80
# Tesseract is less sure of Arabic loanwords even when it reads them correctly.
MIN_KITAB_CONFIDENCE = 50
# A page lists kitab below speakers if this fraction of its sessions clearly does.
MIN_SUBJECT_FRACTION = 0.1
MAX_NAME_TOKEN_COUNT = 5
MIN_TEXT_LENGTH = 3
# If this fraction of the speakers has a title, a name without one has probably lost a line.
MIN_TITLE_FRACTION = 0.75


@dataclass(frozen=True)
class LocatedSession:
    # Holds the date parts.
    entry: Entry
    text: SessionText
    box: Box


@dataclass(frozen=True)
class Layout:
    # Text above this y is the title.
    top: float
    sessions: list[LocatedSession]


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


def is_upper_case(line: Line) -> bool:
    return sum(map(str.isupper, line.text)) > 2 * sum(map(str.islower, line.text))


def starts_subject(previous: Line, line: Line) -> bool:
    has_new_case = is_upper_case(previous) and not is_upper_case(line) and len(line.text) > 5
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
    """Decides where a wrapped name ends and the kitab begins."""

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


def has_low_confidence(lines: list[Line], min_confidence: float) -> bool:
    return any(
        word.confidence < min_confidence and not names.TITLES.issuperset(split_tokens(word.text))
        for line in lines
        for word in line.words
    )


def has_short_misreading(lines: list[Line]) -> bool:
    is_from_ocr = has_low_confidence(lines, TEXT_LAYER_CONFIDENCE)
    tokens = names.strip_titles(join_lines(lines))
    return is_from_ocr and any(
        len(token) <= 2 and token not in names.SHORT_NAME_TOKENS for token in tokens
    )


def is_stray_mark(line: Line) -> bool:
    """Return whether line is a short misreading of a portrait."""
    return (
        len(line.text) <= 5 and line.text.islower() and has_low_confidence([line], MIN_CONFIDENCE)
    )


def is_plausible_name(name: str, expects_title: bool) -> bool:
    tokens = names.strip_titles(name)
    return (
        1 <= len(tokens) <= MAX_NAME_TOKEN_COUNT + 1
        and tokens[-1] not in names.NAME_PARTICLES | names.NAME_PREFIXES
        and not re.search(r"[^\w .'@/()-]|\d|[a-z][A-Z]", name)
        and (not expects_title or names.get_leading_title(name) is not None)
    )


def describes_activity(text: str) -> bool:
    """Return True for "Imam Bertugas", but False for the speaker "Ustaz Ahmad Yasin"."""
    if names.get_leading_title(text):
        return names.is_activity(" ".join(names.strip_titles(text)[:1]))
    return names.is_activity(text)


def create_entry(
    session: LocatedSession, finder: SubjectFinder, expects_title: bool
) -> tuple[Entry, bool]:
    """Return the entry, and whether OCR was unsure of its kitab title."""
    text = session.text
    entry = session.entry.model_copy(update={"start_text": text.start_text})
    main_text, subject_lines = join_lines(text.main_lines), text.subject_lines
    if describes_activity(main_text):
        entry.topic = names.clean_text(main_text)
    elif not main_text or names.is_subject(main_text):
        entry.topic, entry.is_uncertain = names.clean_text(main_text), True
    else:
        index, is_guess = finder.find_subject(session)
        name_lines, subject_lines = text.main_lines[:index], subject_lines + text.main_lines[index:]
        entry.speaker_name = names.format_speaker_name(join_lines(name_lines))
        entry.is_name_uncertain = (
            has_low_confidence(name_lines, MIN_CONFIDENCE)
            or has_short_misreading(name_lines)
            or not is_plausible_name(entry.speaker_name, expects_title)
        )
        entry.is_uncertain |= is_guess or finder.has_unexplained_text(text)
    subject_lines = [line for line in subject_lines if not is_stray_mark(line)]
    subject = names.clean_text(join_lines(subject_lines))
    if names.is_activity(subject) and not entry.topic:
        entry.topic = subject
    elif len(subject) >= MIN_TEXT_LENGTH:
        entry.kitab_title = subject
    entry.topic = ": ".join(filter(None, (entry.topic, text.topic)))
    is_kitab_unsure = has_low_confidence(subject_lines, MIN_KITAB_CONFIDENCE)
    return entry, bool(entry.kitab_title) and is_kitab_unsure


def create_region(box: Box, page_box: Box, page_index: int) -> Region:
    left, top = max(0, box.left), max(0, box.top)
    return Region(
        page_index=page_index,
        left=left / page_box.width,
        top=top / page_box.height,
        width=(min(box.right, page_box.right) - left) / page_box.width,
        height=(min(box.bottom, page_box.bottom) - top) / page_box.height,
    )


def create_entries(layout: Layout, page_box: Box, page_index: int) -> list[Entry]:
    finder = SubjectFinder(layout.sessions)
    title_count = sum(
        bool(names.get_leading_title(join_lines(session.text.main_lines)))
        for session in layout.sessions
    )
    expects_title = title_count > MIN_TITLE_FRACTION * len(layout.sessions)
    entries, unsure_entries, clear_titles = [], [], []
    for session in layout.sessions:
        lines = session.text.main_lines + session.text.subject_lines
        text = f"{session.text.topic} {join_lines(lines)}"
        if not names.NO_SESSION.search(text) and (
            session.text.start_text or len(text.strip()) >= MIN_TEXT_LENGTH
        ):
            entry, is_kitab_unsure = create_entry(session, finder, expects_title)
            entry.region = create_region(session.box, page_box, page_index)
            entries.append(entry)
            if is_kitab_unsure:
                unsure_entries.append(entry)
            elif entry.kitab_title:
                clear_titles.append(entry.kitab_title)
    for entry in unsure_entries:
        if title := find_clear_title(entry.kitab_title, clear_titles):
            entry.kitab_title = title
        else:
            entry.is_uncertain = True
    return entries
