"""The site's prayer settings and what they say about its location."""

from typing import NamedTuple

from tabuh.prayer.models import PrayerSettings
from tabuh.prayer.zones import MALAYSIA_COUNTRY_CODE
from tabuh.records.service import get_singleton


class SiteRegion(NamedTuple):
    country_code: str
    # A state as zones.toml names it. None outside Malaysia and before a location is chosen.
    state: str | None


def get_prayer_settings(*, lock: bool = False) -> PrayerSettings:
    return get_singleton(PrayerSettings, lock=lock)


def is_international(settings: PrayerSettings) -> bool:
    return settings.country_code not in (None, MALAYSIA_COUNTRY_CODE)


def get_site_region() -> SiteRegion:
    settings = get_prayer_settings()
    state = None if is_international(settings) else settings.region_name
    return SiteRegion(settings.country_code or MALAYSIA_COUNTRY_CODE, state)
