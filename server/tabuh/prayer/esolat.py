"""The client for JAKIM's e-Solat service."""

from dataclasses import dataclass
from datetime import date
from typing import Any

import httpx
from pydantic import BaseModel, ValidationError

from tabuh.clients import get_clients
from tabuh.prayer.files.clock_times import parse_clock_time
from tabuh.prayer.files.dates import parse_date, parse_hijri_date
from tabuh.prayer.import_schemas import PrayerUpdateOutcome
from tabuh.prayer.times import TimeField, Times

ESOLAT_URL = "https://www.e-solat.gov.my/index.php"
REPLY_KEYS: dict[TimeField, str] = {
    "imsak": "imsak",
    "subuh": "fajr",
    "syuruk": "syuruk",
    "dhuha": "dhuha",
    "zohor": "dhuhr",
    "asar": "asr",
    "maghrib": "maghrib",
    "isyak": "isha",
}


class EsolatError(Exception):
    def __init__(self, outcome: PrayerUpdateOutcome, message: str) -> None:
        super().__init__(message)
        self.outcome = outcome


class Reply(BaseModel):
    status: str
    zone: str
    # An object instead of a list when there is no record.
    prayerTime: list[dict[str, Any]] | dict[str, Any]  # noqa: N815 - e-Solat's name


@dataclass
class PublishedDay:
    date: date
    # Lacks the cells that are empty, 00:00:00 or not a time.
    times: Times
    hijri_date: str | None


def fetch_year(zone: str, year: int) -> list[PublishedDay]:
    """e-Solat truncates or fails a range that crosses New Year, so each year is one request."""
    try:
        response = get_clients().esolat.post(
            ESOLAT_URL,
            params={"r": "esolatApi/takwimsolat", "period": "duration", "zone": zone},
            data={"datestart": f"{year}-01-01", "dateend": f"{year}-12-31"},
        )
    except httpx.RequestError as error:
        raise EsolatError(PrayerUpdateOutcome.UNREACHABLE, repr(error)) from error
    if not response.is_success:
        raise EsolatError(PrayerUpdateOutcome.REFUSED, f"HTTP {response.status_code}")
    return parse_reply(response.content, zone, year)


def parse_reply(content: bytes, zone: str, year: int) -> list[PublishedDay]:
    try:
        reply = Reply.model_validate_json(content)
    except ValidationError as error:
        raise EsolatError(PrayerUpdateOutcome.INVALID_REPLY, str(error)) from error
    if reply.status.startswith("NO_RECORD") or not isinstance(reply.prayerTime, list):
        raise EsolatError(PrayerUpdateOutcome.NOT_PUBLISHED, f"status is {reply.status}")
    if reply.zone != zone:
        raise EsolatError(PrayerUpdateOutcome.INVALID_REPLY, f"zone is {reply.zone}, not {zone}")
    days = {day.date: day for row in reply.prayerTime if (day := parse_row(row, year))}
    return [days[key] for key in sorted(days)]


def parse_row(row: dict[str, Any], year: int) -> PublishedDay | None:
    day = parse_date(str(row.get("date")), "dmy", year)
    if day is None or day.year != year:
        return None
    times = {
        field: clock_time.minutes
        for field, key in REPLY_KEYS.items()
        if (clock_time := parse_clock_time(str(row.get(key)))) and clock_time.minutes != 0
    }
    return PublishedDay(day, times, parse_hijri_date(str(row.get("hijri")), day))
