"""Dates and months as timetables print them."""

import re
from dataclasses import dataclass

from tabuh.timetables.text.start_times import has_clock_time
from tabuh.timetables.text.vocabulary import (
    MONTHS,
    WEEKDAYS,
    find_term,
    index_spellings,
    match_token,
)

ISO_DATE = re.compile(r"\b(20\d\d)[-/.](\d\d?)[-/.](\d\d?)\b")
NUMERIC_DATE = re.compile(
    r"(?<![\d:])(\d\d?) ?[-/.,] ?(\d\d?)(?: ?[-/.,] ?(20\d\d|\d\d))?(?![\d:])"
)
NAMED_DATE = re.compile(
    r"(?<!\d)(\d\d?)(?:hb|st|nd|rd|th)?[ .-]*([a-z]{3,})[ .,-]*(20\d\d|(?<=-)\d\d)?", re.IGNORECASE
)
MONTH_FIRST_DATE = re.compile(r"([a-z]{3,})\.? (\d\d?)(?!\d),? ?(20\d\d)?", re.IGNORECASE)
DAY_ONLY = re.compile(r"\W*(\d\d?)(?:hb)?\W*", re.IGNORECASE)
DAY_NUMBER = re.compile(r"\W*(\d\d?)(?:hb|[/-]\d\d?|[/.-]\d\d?[/.-]\d{2,4})?\W*", re.IGNORECASE)
YEAR = re.compile(r"(?<!\d)20\d\d(?!\d)")
NUMERIC_MONTH = re.compile(r"\b(?:bulan|month)\W+(0?[1-9]|1[0-2])\b", re.IGNORECASE)
NUMERIC_ORDINAL = re.compile(
    r"\b(?:minggu|week|ke)[ -]*([1-5])\b|\b([1-5])(?:st|nd|rd|th) \w+day", re.I
)
ORDINALS = index_spellings(
    {
        1: "pertama first",
        2: "kedua second",
        3: "ketiga third",
        4: "keempat fourth",
        5: "kelima fifth",
    }
)


@dataclass(frozen=True)
class PartialDate:
    """The printed parts of a date. They need not form a valid date."""

    day: int | None = None
    month: int | None = None
    year: int | None = None


def parse_year(text: str | None) -> int | None:
    return 2000 + int(text) % 100 if text else None


def parse_day_number(text: str) -> int | None:
    match = DAY_NUMBER.fullmatch(text)
    return int(match[1]) if match and 1 <= int(match[1]) <= 31 else None


def repair_month_zeros(text: str) -> str:
    """OCR reads "1 Ogos" as "10gos", "OKT" as "O0KT", and "OGOS" as "0G0S"."""
    text = re.sub(r"(?<=[gn])(?:o?0o?)(?=[sv]|\b)", "O", text, flags=re.IGNORECASE)
    return re.sub(r"o?0(?=go|kt|ct)", " O", text, flags=re.IGNORECASE)


def find_last_month(text: str) -> int | None:
    return find_term(" ".join(reversed(text.split())), MONTHS)


def remove_weekdays(text: str) -> str:
    return " ".join(word for word in text.split() if find_term(word, WEEKDAYS) is None)


def parse_date(text: str) -> PartialDate | None:
    """Parse a date with a day. A numeric date is day first, unless it starts with the year."""
    text = repair_month_zeros(text)
    if match := ISO_DATE.search(text):
        return PartialDate(int(match[3]), int(match[2]), int(match[1]))
    if match := NUMERIC_DATE.search(text):
        return PartialDate(int(match[1]), int(match[2]), parse_year(match[3]))
    for pattern, day_group, month_group in ((NAMED_DATE, 1, 2), (MONTH_FIRST_DATE, 2, 1)):
        for match in pattern.finditer(text):
            if month := match_token(match[month_group].lower(), MONTHS):
                return PartialDate(int(match[day_group]), month, parse_year(match[3]))
    match = DAY_ONLY.fullmatch(remove_weekdays(text))
    return PartialDate(int(match[1])) if match else None


def is_full_date(text: str) -> bool:
    """Return whether text has a day and a month, and is not a time such as "8.10 malam"."""
    parts = parse_date(text)
    return parts is not None and 1 <= (parts.month or 0) <= 12 and not has_clock_time(text)


def parse_title_month(lines: list[str]) -> PartialDate:
    """Return the month and year of a title. A line that has both takes precedence."""
    month = year = None
    for line in map(repair_month_zeros, lines):
        numeric_month, year_match = NUMERIC_MONTH.search(line), YEAR.search(line)
        line_year = int(year_match[0]) if year_match else None
        if numeric_month:
            line_month: int | None = int(numeric_month[1])
        else:
            # The mosque's name may contain a month, as in "Taman Mei Oktober 2026".
            before_year = line[: year_match.start()] if year_match else ""
            line_month = find_last_month(before_year) or find_term(line, MONTHS)
        if line_month and line_year:
            return PartialDate(None, line_month, line_year)
        month, year = month or line_month, year or line_year
    return PartialDate(None, month, year)


def parse_weekday_ordinal(text: str) -> int | None:
    """Return 3 for "Isnin ketiga", "Minggu ke-3" or "3rd Monday"."""
    match = NUMERIC_ORDINAL.search(text)
    return int(match[1] or match[2]) if match else find_term(text, ORDINALS)
