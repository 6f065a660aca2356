"""Parsing of Gregorian and Hijri dates."""

import re
from datetime import date, timedelta
from typing import Literal, get_args

from tabuh.prayer.files.words import index_words, split_tokens
from tabuh.prayer.hijri import HijriDate, is_plausible_hijri_date

DateOrder = Literal["dmy", "mdy", "ymd"]

MONTHS_BY_WORD = index_words(
    {
        1: "jan january januari يناير",
        2: "feb february februari فبراير",
        3: "mar mac march maret مارس",
        4: "apr april أبريل",
        5: "may mei مايو",
        6: "jun june juni يونيو",
        7: "jul july julai juli يوليو",
        8: "aug august ogo ogos ogs agu agt agustus أغسطس",
        9: "sep sept september سبتمبر",
        10: "oct okt october oktober أكتوبر",
        11: "nov november نوفمبر",
        12: "dec dis des december disember desember ديسمبر",
    }
)
HIJRI_MONTHS_BY_WORD = index_words(
    {
        1: "muh muharam muharram",
        2: "saf safar",
        3: "raw rabiulawal rabiulawwal",
        4: "rak rabiulakhir",
        5: "jaw jamadilawal jamadilawwal",
        6: "jak jamadilakhir",
        7: "rej rejab rajab",
        8: "syb syaaban syaban shaban",
        9: "ram ramadan ramadhan",
        10: "syw syawal shawwal",
        11: "zkh zulkaedah zulkaidah",
        12: "zhj zulhijah zulhijjah",
    }
)
TIME_SUFFIX_PATTERN = re.compile(r"[ T]\d{1,2}:\d{2}.*")
SPREADSHEET_EPOCH = date(1899, 12, 30)
# Year, month and day. The year is None in a date such as "1 Jan".
DateParts = tuple[int | None, int, int]


def split_date(text: str, order: DateOrder, months: dict[str, int]) -> DateParts | None:
    """Words other than a month's name, such as a weekday or "th", are ignored."""
    tokens = split_tokens(TIME_SUFFIX_PATTERN.sub("", text))
    digit_tokens = [token for token in tokens if token.isdecimal()]
    if any(len(token) > 4 for token in digit_tokens):
        return None
    numbers = [int(token) for token in digit_tokens]
    if digit_tokens and len(digit_tokens[0]) == 4:
        order = "ymd"
    names: str = order
    parts = {}
    if month := next((months[token] for token in tokens if token in months), None):
        parts["m"] = month
        names = names.replace("m", "")
    if len(numbers) == len(names) - 1:
        names = names.replace("y", "")
    if len(numbers) != len(names):
        return None
    parts.update(zip(names, numbers, strict=True))
    return parts.get("y"), parts["m"], parts["d"]


def parse_date(text: str, order: DateOrder, default_year: int) -> date | None:
    if re.fullmatch(r"\d{5}(\.0+)?", text):
        return SPREADSHEET_EPOCH + timedelta(days=int(text[:5]))
    if re.fullmatch(r"\d{8}", text):
        first_end, second_end = (4, 6) if order == "ymd" else (2, 4)
        text = f"{text[:first_end]}-{text[first_end:second_end]}-{text[second_end:]}"
    if (parts := split_date(text, order, MONTHS_BY_WORD)) is None:
        return None
    year, month, day = parts
    if year is None:
        year = default_year
    try:
        return date(year + 2000 if year < 100 else year, month, day)
    except ValueError:
        return None


def parse_date_column(texts: list[str], year: int) -> tuple[DateOrder, list[date | None]]:
    """Use the one order that yields most dates, which a whole year leaves no doubt about."""

    def count_dates(order: DateOrder) -> tuple[int, int]:
        years = [day.year for day in dates_by_order[order] if day]
        return max(map(years.count, set(years)), default=0), years.count(year)

    dates_by_order = {}
    for order in get_args(DateOrder):
        dates_by_order[order] = [parse_date(text, order, year) for text in texts]
        if count_dates(order)[1] == len(texts):
            break
    best_order = max(dates_by_order, key=count_dates)
    return best_order, dates_by_order[best_order]


def is_yearless_leap_day(text: str, order: DateOrder) -> bool:
    return split_date(text, order, MONTHS_BY_WORD) == (None, 2, 29)


def parse_hijri_date(text: str, day: date) -> str | None:
    """Return YYYY-MM-DD, or None unless text is a Hijri date that can fall on day."""
    parts = split_date(text, "dmy", HIJRI_MONTHS_BY_WORD)
    if parts is None or parts[0] is None:
        return None
    hijri_date = HijriDate(parts[0], parts[1], parts[2])
    return str(hijri_date) if is_plausible_hijri_date(hijri_date, day) else None
