from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.announcements.models import Announcement
from tabuh.announcements.schemas import (
    AnnouncementFields,
    AnnouncementResponse,
    DisplayAnnouncements,
)
from tabuh.announcements.service import SORT_KEYS, AnnouncementRules
from tabuh.api.pagination import Page, fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.schedule import (
    SchedulePageQuery,
    SchedulePeriod,
    fetch_schedule_page,
    select_scheduled,
)

blueprint = Blueprint("announcements", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/announcements",
        model=Announcement,
        fields_schema=AnnouncementFields,
        response_schema=AnnouncementResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
        rules=AnnouncementRules(),
    ),
)


@declare_route(blueprint, "GET", "/announcements", Permission.READ_CONTENT)
def list_announcements(query: SchedulePageQuery) -> Page[AnnouncementResponse]:
    return fetch_schedule_page(Announcement, query, AnnouncementResponse, SORT_KEYS)


@declare_route(blueprint, "GET", "/display/announcements", Permission.DISPLAY)
def list_display_announcements() -> DisplayAnnouncements:
    statement = select_scheduled(Announcement, SchedulePeriod.CURRENT).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayAnnouncements)
