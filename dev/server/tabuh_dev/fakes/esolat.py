"""e-Solat's yearly endpoint. Its times are calculated for Kuala Lumpur and are not JAKIM's.

A file <state_directory>/esolat/<zone>_<year>.json replaces the reply for that zone and year, and
a file <state_directory>/esolat/status makes every request fail with the HTTP status in it.
"""

from datetime import date
from pathlib import Path
from urllib.parse import parse_qs

import httpx

from tabuh.prayer.calculation import CalculationInput, calculate_times
from tabuh.prayer.esolat import REPLY_KEYS
from tabuh.prayer.hijri import convert_to_umm_al_qura
from tabuh.prayer.models import AsrSchool, CalculationMethod, HighLatitudeRule
from tabuh.prayer.times import format_time, list_year_dates
from tabuh.prayer.zones import MALAYSIA_TIME_ZONE, is_malaysian_zone
from tabuh_dev.fakes.clock import FakeSystemClock

KUALA_LUMPUR = CalculationInput(
    3.14,
    101.3,
    MALAYSIA_TIME_ZONE,
    CalculationMethod.KARACHI,
    AsrSchool.SHAFI,
    HighLatitudeRule.MIDDLE_OF_THE_NIGHT,
)
MONTH_NAMES = "Jan Feb Mac Apr Mei Jun Jul Ogos Sep Okt Nov Dis"


def build_row(day: date) -> dict[str, str]:
    times = calculate_times(KUALA_LUMPUR, day) or {}
    return {
        "hijri": str(convert_to_umm_al_qura(day)),
        "date": f"{day.day:02}-{MONTH_NAMES.split()[day.month - 1]}-{day.year}",
        "day": f"{day:%A}",
        **{key: f"{format_time(times[field])}:00" for field, key in REPLY_KEYS.items()},
    }


def build_reply(zone: str, year: int) -> dict[str, object]:
    rows = [build_row(day) for day in list_year_dates(year)]
    return {"prayerTime": rows, "status": "OK!", "periodType": "duration", "zone": zone}


def build_empty_reply(zone: str) -> dict[str, object]:
    message = {"data": ["No data available for the current request"]}
    return {"prayerTime": message, "status": "NO_RECORD!", "periodType": "duration", "zone": zone}


def create_esolat_transport(state_directory: Path) -> httpx.BaseTransport:
    reply_directory = state_directory / "esolat"
    clock = FakeSystemClock(state_directory)

    def handle_request(request: httpx.Request) -> httpx.Response:
        if (status_path := reply_directory / "status").exists():
            return httpx.Response(int(status_path.read_text()), html="<h2>Error</h2>")
        form = parse_qs(request.content.decode())
        year, last_year = (int(form[name][0][:4]) for name in ("datestart", "dateend"))
        if request.method != "POST" or year != last_year:
            return httpx.Response(500, html="<h2>Error 500</h2>")
        zone = request.url.params["zone"]
        if (reply_path := reply_directory / f"{zone}_{year}.json").exists():
            return httpx.Response(200, content=reply_path.read_bytes())
        is_published = is_malaysian_zone(zone) and year <= clock.get_time().year
        reply = build_reply(zone, year) if is_published else build_empty_reply(zone)
        return httpx.Response(200, json=reply)

    return httpx.MockTransport(handle_request)
