from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.box.service import get_box
from tabuh.calendar.models import CalendarEvent
from tabuh.calendar.schemas import (
    CalendarEventFields,
    CalendarEventResponse,
    CalendarQuery,
    CalendarResponse,
)
from tabuh.calendar.service import SORT_KEYS, build_calendar
from tabuh.records.dates import (
    DatePageQuery,
    build_date_filter,
    get_display_range,
)
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records

blueprint = Blueprint("calendar", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/calendar-events",
        model=CalendarEvent,
        fields_schema=CalendarEventFields,
        response_schema=CalendarEventResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
    ),
)


@declare_route(blueprint, "GET", "/calendar-events", Permission.READ_CONTENT)
def list_calendar_events(query: DatePageQuery) -> Page[CalendarEventResponse]:
    statement = select_records(CalendarEvent).where(build_date_filter(CalendarEvent.date, query))
    return fetch_page(statement, query, CalendarEventResponse, SORT_KEYS)


@declare_route(blueprint, "GET", "/calendar", Permission.READ_CONTENT)
def get_calendar(query: CalendarQuery) -> CalendarResponse:
    return build_calendar(query.from_date, query.to_date, query.lang)


@declare_route(blueprint, "GET", "/display/calendar", Permission.DISPLAY)
def get_display_calendar() -> CalendarResponse:
    return build_calendar(*get_display_range(), get_box().tv_lang)
