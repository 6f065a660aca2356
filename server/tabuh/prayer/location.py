"""Choosing the site's district or city."""

from tabuh.api.errors import InvalidRequestError
from tabuh.box.service import get_box
from tabuh.cities.service import find_city
from tabuh.prayer.auto_update import request_update
from tabuh.prayer.models import AsrSchool, CalculationMethod, HighLatitudeRule, PrayerSettings
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.zones import MALAYSIA_COUNTRY_CODE, MALAYSIA_TIME_ZONE, list_zone_districts

# The starting choice for a country. Every other country starts with the Muslim World League.
COUNTRY_METHODS = {
    **dict.fromkeys(("BN", "ID", "SG"), CalculationMethod.SINGAPORE),
    **dict.fromkeys(("AF", "BD", "IN", "PK"), CalculationMethod.KARACHI),
    **dict.fromkeys(("EG", "LY", "SD"), CalculationMethod.EGYPTIAN),
    **dict.fromkeys(("CA", "US"), CalculationMethod.NORTH_AMERICA),
    "AE": CalculationMethod.DUBAI,
    "FR": CalculationMethod.UOIF,
    "GB": CalculationMethod.MOON_SIGHTING_COMMITTEE,
    "KW": CalculationMethod.KUWAIT,
    "QA": CalculationMethod.QATAR,
    "SA": CalculationMethod.UMM_AL_QURA,
}
HANAFI_COUNTRIES = frozenset({"AF", "BD", "IN", "PK"})
# Beyond this latitude, astronomical twilight lasts all night in summer.
HIGH_LATITUDE_DEGREES = 48


def select_district(zone: str, district_name: str) -> PrayerSettings:
    districts = {district.name: district for district in list_zone_districts(zone)}
    if district_name not in districts:
        raise InvalidRequestError(f"district {district_name!r} is not in zone {zone!r}.")
    settings = get_prayer_settings(lock=True)
    get_box(lock=True).time_zone = MALAYSIA_TIME_ZONE
    if settings.zone != zone and settings.auto_update:
        request_update()
    settings.zone = zone
    settings.location_name, settings.region_name = district_name, districts[district_name].state
    settings.country_code = MALAYSIA_COUNTRY_CODE
    settings.latitude = settings.longitude = None
    return settings


def select_city(city_id: int) -> PrayerSettings:
    city = find_city(city_id)
    if city is None or city.country_code == MALAYSIA_COUNTRY_CODE:
        raise InvalidRequestError(f"cityId {city_id} is not a city outside Malaysia.")
    settings = get_prayer_settings(lock=True)
    get_box(lock=True).time_zone = city.time_zone
    if settings.country_code != city.country_code:
        apply_country_defaults(settings, city.country_code, city.latitude)
    settings.zone = f"CITY{city.id}"
    settings.location_name, settings.region_name = city.name, city.country_name
    settings.country_code = city.country_code
    settings.latitude, settings.longitude = city.latitude, city.longitude
    return settings


def apply_country_defaults(settings: PrayerSettings, country_code: str, latitude: float) -> None:
    settings.calculation_method = COUNTRY_METHODS.get(
        country_code, CalculationMethod.MUSLIM_WORLD_LEAGUE
    )
    settings.asr_school = AsrSchool.HANAFI if country_code in HANAFI_COUNTRIES else AsrSchool.SHAFI
    settings.high_latitude_rule = (
        HighLatitudeRule.SEVENTH_OF_THE_NIGHT
        if abs(latitude) > HIGH_LATITUDE_DEGREES
        else HighLatitudeRule.MIDDLE_OF_THE_NIGHT
    )
