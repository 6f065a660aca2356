from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_all_items, fetch_page
from tabuh.api.routing import declare_route
from tabuh.programmes.models import Programme
from tabuh.programmes.schemas import DisplayProgrammes, ProgrammeFields, ProgrammeResponse
from tabuh.programmes.service import SORT_KEYS, select_programmes
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.schedule import SchedulePageQuery, SchedulePeriod

blueprint = Blueprint("programmes", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/programmes",
        model=Programme,
        fields_schema=ProgrammeFields,
        response_schema=ProgrammeResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
    ),
)


@declare_route(blueprint, "GET", "/programmes", Permission.READ_CONTENT)
def list_programmes(query: SchedulePageQuery) -> Page[ProgrammeResponse]:
    statement = select_programmes(query.period)
    is_ended = query.period is SchedulePeriod.ENDED
    return fetch_page(statement, query, ProgrammeResponse, SORT_KEYS, descending=is_ended)


@declare_route(blueprint, "GET", "/display/programmes", Permission.DISPLAY)
def list_display_programmes() -> DisplayProgrammes:
    statement = select_programmes(SchedulePeriod.CURRENT).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayProgrammes)
