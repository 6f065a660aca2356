"""Public holidays of the site's country and state, from the holidays package."""

from datetime import date
from functools import lru_cache

from tabuh.api.schemas import Language
from tabuh.calendar.arabic_titles import translate_to_arabic
from tabuh.prayer.settings import get_prayer_settings, get_site_region

FEDERAL_TERRITORIES = "Wilayah Persekutuan"
FALLBACK_LOCALE = "en_US"
LOCALES = {Language.MALAY: "ms_MY", Language.ENGLISH: "en_US", Language.ARABIC: "ar"}


def get_holiday_state() -> str | None:
    """Return the state's name as the holidays package spells it."""
    state = get_site_region().state
    if state == FEDERAL_TERRITORIES:
        # Kuala Lumpur, Putrajaya and Labuan each have their own holidays.
        return f"{state} {get_prayer_settings().location_name}"
    return state


def list_holidays(first_date: date, last_date: date, language: Language) -> list[tuple[date, str]]:
    country_code, state = get_site_region().country_code, get_holiday_state()
    return [
        (day, title)
        for year in range(first_date.year, last_date.year + 1)
        for day, title in compute_year_holidays(country_code, state, year, language)
        if first_date <= day <= last_date
    ]


@lru_cache(maxsize=32)
def compute_year_holidays(
    country_code: str, state: str | None, year: int, language: Language
) -> tuple[tuple[date, str], ...]:
    # Imported here because the package loads every country's rules.
    from holidays import country_holidays

    try:
        supported_locales = country_holidays(country_code).supported_languages
    except NotImplementedError:
        return ()
    locale = LOCALES[language] if LOCALES[language] in supported_locales else FALLBACK_LOCALE
    holidays = country_holidays(country_code, subdiv=state, years=year, language=locale)
    entries = ((day, title) for day in sorted(holidays) for title in holidays.get_list(day))
    if language == Language.ARABIC and locale == FALLBACK_LOCALE:
        return tuple((day, translate_to_arabic(title)) for day, title in entries)
    return tuple(entries)
