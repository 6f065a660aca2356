"""Prayer times from the sun's position, for sites outside Malaysia."""

from dataclasses import dataclass
from datetime import date, datetime, time
from functools import lru_cache
from zoneinfo import ZoneInfo

from adhanpy.calculation.CalculationMethod import CalculationMethod as LibraryMethod
from adhanpy.calculation.CalculationParameters import CalculationParameters
from adhanpy.calculation.HighLatitudeRule import HighLatitudeRule as LibraryRule
from adhanpy.calculation.Madhab import Madhab
from adhanpy.PrayerTimes import PrayerTimes

from tabuh.prayer.hijri import RAMADAN, convert_to_umm_al_qura
from tabuh.prayer.models import AsrSchool, CalculationMethod, HighLatitudeRule
from tabuh.prayer.times import (
    MINUTES_PER_DAY,
    TimeField,
    Times,
    add_derived_times,
    find_misordered_field,
)

# The method puts Isha 90 minutes after Maghrib, and later in Ramadan, which adhanpy omits.
UMM_AL_QURA_RAMADAN_ISHA_MINUTES = 120
LIBRARY_ATTRIBUTES: dict[TimeField, str] = {
    "subuh": "fajr",
    "syuruk": "sunrise",
    "zohor": "dhuhr",
    "asar": "asr",
    "maghrib": "maghrib",
    "isyak": "isha",
}


@dataclass(frozen=True)
class CalculationInput:
    latitude: float
    longitude: float
    time_zone: str
    method: CalculationMethod
    asr_school: AsrSchool
    high_latitude_rule: HighLatitudeRule


@lru_cache(maxsize=1024)
def calculate_times(site: CalculationInput, day: date) -> Times | None:
    """Return None on a polar day or night, when the sun's position defines no times."""
    try:
        result = run_library(site, day)
        # Near the date line, the solar day of a UTC date is the previous or next local date.
        if (date_shift := result.dhuhr.date() - day).days != 0:
            result = run_library(site, day - date_shift)
    except RuntimeError:
        return None
    times = add_derived_times(
        {
            field: count_minutes_since_midnight(getattr(result, attribute), day)
            for field, attribute in LIBRARY_ATTRIBUTES.items()
        }
    )
    return None if find_misordered_field(times) else times


def run_library(site: CalculationInput, day: date) -> PrayerTimes:
    parameters = CalculationParameters(method=LibraryMethod[site.method.name])
    parameters.madhab = Madhab[site.asr_school.name]
    parameters.high_latitude_rule = LibraryRule[site.high_latitude_rule.name]
    if site.method is CalculationMethod.UMM_AL_QURA:
        hijri_date = convert_to_umm_al_qura(day)
        if hijri_date and hijri_date.month == RAMADAN:
            parameters.isha_interval = UMM_AL_QURA_RAMADAN_ISHA_MINUTES
    return PrayerTimes(
        (site.latitude, site.longitude),
        datetime.combine(day, time()),
        calculation_parameters=parameters,
        time_zone=ZoneInfo(site.time_zone),
    )


def count_minutes_since_midnight(local_time: datetime, day: date) -> int:
    day_offset = (local_time.date() - day).days
    return day_offset * MINUTES_PER_DAY + local_time.hour * 60 + local_time.minute
