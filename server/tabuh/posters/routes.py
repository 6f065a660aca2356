from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.posters.models import Poster
from tabuh.posters.schemas import DisplayPosters, PosterFields, PosterResponse
from tabuh.posters.service import PosterRules
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.schedule import (
    SchedulePageQuery,
    SchedulePeriod,
    fetch_schedule_page,
    select_scheduled,
)

blueprint = Blueprint("posters", __name__)

SORT_KEYS = (Poster.start_at, Poster.id)

declare_resource_routes(
    blueprint,
    Resource(
        path="/posters",
        model=Poster,
        fields_schema=PosterFields,
        response_schema=PosterResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
        rules=PosterRules(),
    ),
)


@declare_route(blueprint, "GET", "/posters", Permission.READ_CONTENT)
def list_posters(query: SchedulePageQuery) -> Page[PosterResponse]:
    return fetch_schedule_page(Poster, query, PosterResponse, SORT_KEYS)


@declare_route(blueprint, "GET", "/display/posters", Permission.DISPLAY)
def list_display_posters() -> DisplayPosters:
    statement = select_scheduled(Poster, SchedulePeriod.CURRENT).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayPosters)
