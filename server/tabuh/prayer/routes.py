from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.prayer.models import ManualPrayer
from tabuh.prayer.schemas import (
    ManualPrayerFields,
    ManualPrayerResponse,
    PrayerDayList,
    PrayerDayQuery,
    PrayerSchedule,
)
from tabuh.prayer.service import build_schedule, list_prayer_days
from tabuh.records.resource import Resource, declare_resource_routes

blueprint = Blueprint("prayer", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/manual-prayers",
        model=ManualPrayer,
        fields_schema=ManualPrayerFields,
        response_schema=ManualPrayerResponse,
        read_access=Permission.VIEW_HOME,
        write_access=Permission.EDIT_CONTENT,
    ),
)


@declare_route(blueprint, "GET", "/prayer/days", Permission.VIEW_HOME)
def get_prayer_days(query: PrayerDayQuery) -> PrayerDayList:
    return PrayerDayList(items=list_prayer_days(query.first_date, query.last_date))


@declare_route(blueprint, "GET", "/prayer/schedule", Permission.VIEW_HOME)
def get_prayer_schedule() -> PrayerSchedule:
    return build_schedule()


@declare_route(blueprint, "GET", "/display/prayer", Permission.DISPLAY)
def get_display_prayer() -> PrayerSchedule:
    return build_schedule()
