"""Parsing of times of day."""

import re
from functools import lru_cache
from typing import NamedTuple

from tabuh.prayer.files.words import index_words
from tabuh.prayer.times import HALF_DAY_MINUTES, MINUTES_PER_DAY, TimeField

TIME_PATTERN = re.compile(
    r"(?:\d{4}-\d\d-\d\d[ t])?"
    r"(?:(?P<hour>\d{1,2})\s*(?:[:h٫]\s*(?P<minute>\d\d)|[.,](?P<decimal_minute>\d\d?))"
    r"(?:[:.](?P<second>[0-5]\d))?|(?P<digits>\d{1,4}))"
    r"\s*(?P<suffix>[^\d]*)"
)
# A spreadsheet stores a time as a fraction of a day.
DAY_FRACTION_PATTERN = re.compile(r"0?[.,]\d+")
PERIODS_BY_WORD = index_words(
    {
        "am": "am a pg pagi ص صباحا",
        "pm": "pm p ptg petang mlm malam tgh tengahari tengahhari م مساء",
        "none": "h hrs",
    }
) | {"": "none"}
# A time without am or pm is the reading nearest to the typical hour of its column.
TYPICAL_HOURS: dict[TimeField, int] = {
    "imsak": 4,
    "subuh": 4,
    "syuruk": 6,
    "dhuha": 7,
    "zohor": 13,
    "asar": 16,
    "maghrib": 19,
    "isyak": 21,
}
# At high latitudes these can fall on the other side of midnight, in these ranges of minutes.
MIDNIGHT_CROSSINGS: dict[TimeField, range] = {
    "imsak": range(23 * 60, 24 * 60),
    "subuh": range(23 * 60, 24 * 60),
    "maghrib": range(3 * 60),
    "isyak": range(3 * 60),
}


class ClockTime(NamedTuple):
    minutes: int
    # True if the text could be either half of a 12-hour clock.
    is_ambiguous: bool


@lru_cache(maxsize=4096)
def parse_clock_time(text: str) -> ClockTime | None:
    if DAY_FRACTION_PATTERN.fullmatch(text):
        minutes = round(float(text.replace(",", ".")) * MINUTES_PER_DAY)
        return ClockTime(minutes, 60 <= minutes < 13 * 60)
    match = TIME_PATTERN.fullmatch(text.casefold())
    if match is None:
        return None
    hour, minute = split_hour_and_minute(match)
    period = PERIODS_BY_WORD.get(re.sub(r"[\s.\u064b]", "", match["suffix"]).replace("ـ", ""))
    if period is None or hour > 23 or minute > 59 or (period == "am" and hour > 12):
        return None
    is_ambiguous = period == "none" and 1 <= hour <= 12
    if period != "none":
        hour = hour % 12 + (12 if period == "pm" else 0)
    return ClockTime(hour * 60 + minute + (int(match["second"] or 0) >= 30), is_ambiguous)


def split_hour_and_minute(match: re.Match[str]) -> tuple[int, int]:
    if digits := match["digits"]:
        return divmod(int(digits), 100) if len(digits) > 2 else (int(digits), 0)
    # A spreadsheet saves 5.50 as 5.5, and 13.00 as 13.
    return int(match["hour"]), int(match["minute"] or match["decimal_minute"].ljust(2, "0"))


def parse_time_column(field: TimeField, texts: list[str]) -> list[int | None]:
    """A column is on a 12-hour clock only if most of it is, so one slip stays an error."""
    times = [parse_clock_time(text) for text in texts]
    is_12_hour = 2 * sum(bool(time and time.is_ambiguous) for time in times) > len(times)
    typical_minutes = TYPICAL_HOURS[field] * 60

    def resolve_time(time: ClockTime) -> int:
        if is_12_hour and time.is_ambiguous:
            period = HALF_DAY_MINUTES
        elif time.minutes in MIDNIGHT_CROSSINGS.get(field, ()):
            period = MINUTES_PER_DAY
        else:
            return time.minutes
        # A time across midnight is negative or above MINUTES_PER_DAY.
        return time.minutes + period * round((typical_minutes - time.minutes) / period)

    return [resolve_time(time) if time else None for time in times]
