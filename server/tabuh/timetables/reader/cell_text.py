"""Divides the text of one cell into sessions."""

import re
from dataclasses import dataclass, field
from itertools import takewhile

from tabuh.timetables.reader.geometry import Line, Word, group_lines, list_words, split_phrases
from tabuh.timetables.text import names
from tabuh.timetables.text.start_times import PERIODS, find_prayer, has_clock_time
from tabuh.timetables.text.vocabulary import MONTHS, WEEKDAYS, match_token, split_tokens

LABEL_FILLERS = dict.fromkeys(
    split_tokens(
        "kuliah kuliyah selepas lepas bada after before sebelum solat prayer jam pukul masa waktu"
        " hingga to lecture"
    ),
    True,
)
HIJRI_MONTHS = split_tokens(
    "muharam safar rabiulawal rabiulakhir jamadilawal jamadilakhir rejab syaaban ramadan syawal"
    " zulkaedah zulhijah"
)
CALENDAR_WORDS = dict.fromkeys(
    [*MONTHS, *WEEKDAYS, *HIJRI_MONTHS, "minggu", "week", "hb", "h"], True
)
# A dash divides fields. Other marks on their own are ornaments or misreadings.
TEXT_WORD = re.compile(r"[\w&]|^[-–]$")


@dataclass
class SessionText:
    start_text: str = ""
    # The speaker or the activity, and whatever follows it.
    main_lines: list[Line] = field(default_factory=list)
    # Text above the speaker, or from a table's own column.
    subject_lines: list[Line] = field(default_factory=list)
    # From a table's own column.
    topic: str = ""
    has_heading: bool = False

    @property
    def is_labeled(self) -> bool:
        """Whether a title, an activity or a start proves that this is a session."""
        return self.has_heading or bool(self.start_text)


def is_calendar_word(word: Word) -> bool:
    return all(match_token(token, CALENDAR_WORDS) for token in split_tokens(word.text))


def is_calendar_text(phrase: Line) -> bool:
    """Return whether phrase is a number, a date or a week label."""
    has_digit = bool(names.list_digits(phrase.text))
    return not has_clock_time(phrase.text) and (
        not split_tokens(phrase.text) or (has_digit and all(map(is_calendar_word, phrase.words)))
    )


def select_text_lines(words: list[Word]) -> list[Line]:
    lines = []
    for line in group_lines(words):
        phrases = [phrase for phrase in split_phrases(line) if not is_calendar_text(phrase)]
        if text_words := tuple(word for word in list_words(phrases) if TEXT_WORD.search(word.text)):
            lines.append(Line(text_words))
    return lines


def split_fields(line: Line) -> list[Line]:
    """Split a line such as "Ust Ahmad (Fiqh)" or "Ust Ahmad - Fiqh" before the kitab."""
    for index, word in enumerate(line.words[1:], 1):
        if word.text.startswith("(") or word.text.casefold() in ("-", "–", "kitab:", "tajuk:"):
            return [Line(line.words[:index]), Line(line.words[index:])]
    return [line]


def is_label_word(word: Word) -> bool:
    return all(
        token in PERIODS or match_token(token, LABEL_FILLERS) or find_prayer(token)
        for token in split_tokens(word.text)
    )


def split_start_label(line: Line) -> tuple[str, Line | None]:
    """Return the prayer or time at either end of line, and the rest of line."""
    prefix = tuple(takewhile(is_label_word, line.words))
    suffix = tuple(takewhile(is_label_word, reversed(line.words)))[::-1]
    for label in (prefix, suffix):
        text = " ".join(word.text for word in label)
        if find_prayer(text) or has_clock_time(text):
            rest = tuple(word for word in line.words if word not in label)
            return text, Line(rest) if rest else None
    # "Solat" alone ends a wrapped kitab title, as in "Fiqh Solat".
    is_filler = prefix == line.words and line.text.casefold() != "solat"
    return "", None if is_filler else line


def is_new_start(previous_text: str, text: str) -> bool:
    """A prayer and a clock time together describe one start."""
    return bool(find_prayer(previous_text) and find_prayer(text)) or (
        has_clock_time(previous_text) and has_clock_time(text) and not previous_text.endswith("-")
    )


def is_heading(line: Line, session: SessionText) -> bool:
    """Return whether line starts a speaker or an activity, as opposed to continuing a field."""
    title = names.get_leading_title(line.text)
    if not title and not names.is_activity(line.text):
        return False
    if not session.main_lines:
        return True
    previous = session.main_lines[-1]
    if title and not names.strip_titles(previous.text):
        return False
    is_adjacent = line.box.top - previous.box.bottom < 0.9 * line.box.height
    return title in names.SPEAKER_TITLES or not is_adjacent or not session.has_heading


def pop_leading_subject(session: SessionText) -> list[Line]:
    """If the kitab precedes the speaker, remove and return the next speaker's kitab."""
    if not session.subject_lines or len(session.main_lines) < 2:
        return []
    indices = (
        index for index, line in enumerate(session.main_lines) if names.is_subject(line.text)
    )
    index = next(indices, len(session.main_lines) - 1)
    session.main_lines, subject_lines = session.main_lines[:index], session.main_lines[index:]
    return subject_lines


def parse_cell(words: list[Word]) -> list[SessionText]:
    sessions = [SessionText()]
    for text_line in select_text_lines(words):
        label, line = split_start_label(text_line)
        if is_new_start(sessions[-1].start_text, label):
            sessions.append(SessionText())
        sessions[-1].start_text = f"{sessions[-1].start_text} {label}".strip()
        if line is None:
            continue
        session = sessions[-1]
        if is_heading(line, session):
            follows_activity = session.has_heading and names.is_activity(session.main_lines[0].text)
            is_near = (
                follows_activity
                and line.box.top - session.main_lines[-1].box.bottom < line.box.height
            )
            if session.has_heading and not is_near:
                session = SessionText(main_lines=pop_leading_subject(session))
                sessions.append(session)
            session.subject_lines += session.main_lines
            session.main_lines, session.has_heading = [], True
        session.main_lines += split_fields(line)
    return [session for session in sessions if session.main_lines or session.start_text]
