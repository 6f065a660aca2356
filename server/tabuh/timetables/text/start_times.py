"""Start times: "Selepas Maghrib", "9:00 PG", "02.30PTG", "8.30 - 10.00 malam"."""

import re
from dataclasses import dataclass

from tabuh.prayer.anchors import PrayerAnchor
from tabuh.prayer.times import HALF_DAY_MINUTES, MINUTES_PER_DAY, format_time
from tabuh.timetables.text.vocabulary import find_term, index_spellings, split_tokens

PRAYERS = index_spellings(
    {
        PrayerAnchor.SUBUH: "subuh shubuh fajr",
        PrayerAnchor.DHUHA: "dhuha duha",
        PrayerAnchor.ZOHOR: "zohor zuhur zuhr dhuhr",
        PrayerAnchor.ASAR: "asar asr",
        PrayerAnchor.MAGHRIB: "maghrib magrib",
        PrayerAnchor.ISYAK: "isyak isya isha",
    }
)
# Names and words that are one edit away from a prayer.
PRAYER_LOOKALIKES = frozenset(("ishak", "zuhar", "zohar", "zahor", "tubuh", "subur"))
MORNING_PRAYERS = (PrayerAnchor.SUBUH, PrayerAnchor.DHUHA)
# OCR reads "mlm" as "mim".
PERIODS = index_spellings(
    {
        "morning": "am pg pagi ص",
        "afternoon": "pm ptg petang م",
        "noon": "tgh tghari tengah tengahari",
        "night": "mlm mim malam",
    }
)
PERIOD = "|".join(sorted(PERIODS, key=len, reverse=True))
CLOCK_TIME = re.compile(rf"(\d+)(?: ?[:.,;] ?(\d+))?(?::00)? ?(?:({PERIOD})\b)?", re.IGNORECASE)
# Also matches a malformed time such as "7:90", so that the review can flag it.
TIME_PATTERN = re.compile(
    rf"(?<![\d./])\d\d?[:.]\d\w(?![\d/]|\.\d)|\d ?({PERIOD})\b", re.IGNORECASE
)
# Without a period, these hours are as likely in the morning as in the evening.
AMBIGUOUS_HOURS = (5, 6, 9)


@dataclass(frozen=True)
class Start:
    """Exactly one of after_prayer and start_time is set. Times are HH:mm."""

    after_prayer: PrayerAnchor | None = None
    start_time: str | None = None
    end_time: str | None = None
    is_period_assumed: bool = False


def find_prayer(text: str) -> PrayerAnchor | None:
    tokens = (token for token in split_tokens(text) if token not in PRAYER_LOOKALIKES)
    return find_term(" ".join(tokens), PRAYERS)


def has_clock_time(text: str) -> bool:
    return TIME_PATTERN.search(text) is not None


def parse_clock_match(match: re.Match[str]) -> tuple[int, int] | None:
    hour_text, minute_text = match[1], match[2]
    if minute_text is None:
        has_minutes = len(hour_text) in (3, 4)
        hour_text, minute_text = (
            (hour_text[:-2], hour_text[-2:]) if has_minutes else (hour_text, "00")
        )
    if len(hour_text) > 2 or len(minute_text) != 2 or int(hour_text) > 23 or int(minute_text) > 59:
        return None
    return int(hour_text), int(minute_text)


def convert_to_minutes(hour: int, minute: int, period: str) -> int:
    if 1 <= hour <= 12:
        is_before_noon = (
            period == "morning"
            or (period == "noon" and 7 <= hour < 12)
            or (period == "night" and hour == 12)
        )
        hour = hour % 12 + (0 if is_before_noon else 12)
    return hour * 60 + minute


def infer_period(hour: int, prayer: PrayerAnchor | None) -> str:
    is_morning = prayer in MORNING_PRAYERS if prayer else hour in (6, 9, 10, 11)
    return "morning" if is_morning and hour != 12 else "afternoon"


def normalize_periods(text: str) -> str:
    """Reduce "p.m." and "tengah malam" to one word of PERIODS."""
    text = re.sub(r"(?i)\b([ap])\.m\b", r"\1m", text)
    return re.sub(r"(?i)(tengah|tgh) ?(?=malam|mlm)", "", text)


def parse_start(text: str) -> Start | None:
    """Return None if text is malformed. A clock time takes precedence over a prayer."""
    prayer = find_prayer(text)
    matches = list(CLOCK_TIME.finditer(normalize_periods(text)))
    if not matches or (prayer and not has_clock_time(text)):
        return Start(after_prayer=prayer) if prayer else None
    times = [time for match in matches if (time := parse_clock_match(match))]
    has_minutes_or_period = matches[0][2] or matches[-1][3] or len(matches[0][1]) > 2
    if len(times) != len(matches) or len(times) > 2 or not has_minutes_or_period:
        return None

    periods = [PERIODS.get((match[3] or "").lower()) for match in matches]
    hour = times[0][0]
    is_24_hour = matches[0][1].startswith("0") and hour in (5, 6)
    period = periods[0] or periods[-1] or ("morning" if is_24_hour else infer_period(hour, prayer))
    start = convert_to_minutes(*times[0], period)
    is_assumed = not any(periods) and not prayer and not is_24_hour and hour in AMBIGUOUS_HOURS
    if len(times) == 1:
        return Start(start_time=format_time(start), is_period_assumed=is_assumed)

    end = convert_to_minutes(*times[1], periods[1] or period)
    # "11.00 - 1.00 ptg" crosses noon with one period for both times.
    if end <= start and periods[0] is None and periods[1] in ("noon", "afternoon") and hour <= 12:
        start -= HALF_DAY_MINUTES
    elif end <= start and periods[1] is None and period == "morning":
        end += HALF_DAY_MINUTES
    if not 0 <= start < end < MINUTES_PER_DAY:
        return None
    return Start(None, format_time(start), format_time(end), is_assumed)
