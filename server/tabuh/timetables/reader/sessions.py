"""Turns the sessions of a page into entries, using what the page's cells have in common."""

import re

from tabuh.timetables.entries import Entry, Region
from tabuh.timetables.reader.geometry import (
    MIN_CONFIDENCE,
    TEXT_LAYER_CONFIDENCE,
    Box,
    Line,
    join_lines,
)
from tabuh.timetables.reader.kitab_titles import find_clear_title
from tabuh.timetables.reader.layout import Layout, LocatedSession
from tabuh.timetables.reader.subject_finder import MAX_NAME_TOKEN_COUNT, SubjectFinder
from tabuh.timetables.text import names
from tabuh.timetables.text.vocabulary import split_tokens

# Tesseract has less confidence in Arabic loanwords even when it reads them correctly.
MIN_KITAB_CONFIDENCE = 50
MIN_TEXT_LENGTH = 3
# If this fraction of the speakers has a title, a name without one has probably lost a line.
MIN_TITLE_FRACTION = 0.75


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
    """Return the entry, and whether OCR had low confidence in its kitab title."""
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
    is_kitab_uncertain = has_low_confidence(subject_lines, MIN_KITAB_CONFIDENCE)
    return entry, bool(entry.kitab_title) and is_kitab_uncertain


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
    entries, uncertain_entries, clear_titles = [], [], []
    for session in layout.sessions:
        lines = session.text.main_lines + session.text.subject_lines
        text = f"{session.text.topic} {join_lines(lines)}"
        if not names.NO_SESSION.search(text) and (
            session.text.start_text or len(text.strip()) >= MIN_TEXT_LENGTH
        ):
            entry, is_kitab_uncertain = create_entry(session, finder, expects_title)
            entry.region = create_region(session.box, page_box, page_index)
            entries.append(entry)
            if is_kitab_uncertain:
                uncertain_entries.append(entry)
            elif entry.kitab_title:
                clear_titles.append(entry.kitab_title)
    for entry in uncertain_entries:
        if title := find_clear_title(entry.kitab_title, clear_titles):
            entry.kitab_title = title
        else:
            entry.is_uncertain = True
    return entries
