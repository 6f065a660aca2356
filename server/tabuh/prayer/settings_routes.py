from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.prayer.auto_update import request_update
from tabuh.prayer.location import select_city, select_district
from tabuh.prayer.models import PrayerSettings, PrayerSound
from tabuh.prayer.schemas import (
    CitySelection,
    DistrictList,
    DistrictSelection,
    PrayerSettingsResponse,
    PrayerSettingsUpdate,
    PrayerSoundFields,
    PrayerSoundResponse,
)
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.sounds import PrayerSoundRules, check_alarm_sounds
from tabuh.prayer.zones import load_districts
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import apply_update

blueprint = Blueprint("prayer_settings", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/prayer-sounds",
        model=PrayerSound,
        fields_schema=PrayerSoundFields,
        response_schema=PrayerSoundResponse,
        read_access=Permission.MANAGE_PRAYER,
        write_access=Permission.MANAGE_PRAYER,
        rules=PrayerSoundRules(),
    ),
)


def build_response(settings: PrayerSettings) -> PrayerSettingsResponse:
    db.session.flush()
    return PrayerSettingsResponse.model_validate(settings)


@declare_route(blueprint, "GET", "/prayer/settings", Permission.MANAGE_PRAYER)
def read_prayer_settings() -> PrayerSettingsResponse:
    return build_response(get_prayer_settings())


@declare_route(blueprint, "PUT", "/prayer/settings", Permission.MANAGE_PRAYER)
def update_prayer_settings(body: PrayerSettingsUpdate) -> PrayerSettingsResponse:
    settings = get_prayer_settings(lock=True)
    check_alarm_sounds(body.alarms)
    if body.auto_update and not settings.auto_update:
        request_update()
    apply_update(settings, body)
    return build_response(settings)


@declare_route(blueprint, "GET", "/prayer/districts", Permission.MANAGE_PRAYER)
def list_prayer_districts() -> DistrictList:
    return DistrictList(items=load_districts())


@declare_route(blueprint, "PUT", "/prayer/district", Permission.MANAGE_PRAYER)
def update_prayer_district(body: DistrictSelection) -> PrayerSettingsResponse:
    return build_response(select_district(body.zone, body.district))


@declare_route(blueprint, "PUT", "/prayer/city", Permission.MANAGE_PRAYER)
def update_prayer_city(body: CitySelection) -> PrayerSettingsResponse:
    return build_response(select_city(body.city_id))
