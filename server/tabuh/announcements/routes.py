from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.announcements.models import Announcement
from tabuh.announcements.schemas import (
    AnnouncementFields,
    AnnouncementResponse,
    DisplayAnnouncements,
)
from tabuh.announcements.service import SORT_KEYS, AnnouncementRules, select_announcements
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.schedule import SchedulePageQuery, SchedulePeriod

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
    statement = select_announcements(query.period)
    if query.period is SchedulePeriod.ENDED:
        sort_keys = (Announcement.end_at, Announcement.id)
        return fetch_page(statement, query, AnnouncementResponse, sort_keys, descending=True)
    return fetch_page(statement, query, AnnouncementResponse, SORT_KEYS)


@declare_route(blueprint, "GET", "/display/announcements", Permission.DISPLAY)
def list_display_announcements() -> DisplayAnnouncements:
    statement = select_announcements(SchedulePeriod.CURRENT).order_by(*SORT_KEYS)
    return DisplayAnnouncements.model_validate({"items": db.session.scalars(statement).all()})
