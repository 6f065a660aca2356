from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records
from tabuh.world_clocks.models import WorldClock
from tabuh.world_clocks.schemas import DisplayWorldClocks, WorldClockFields, WorldClockResponse

blueprint = Blueprint("world_clocks", __name__)

SORT_KEYS = (WorldClock.created_at, WorldClock.id)

WORLD_CLOCKS = Resource(
    path="/world-clocks",
    model=WorldClock,
    fields_schema=WorldClockFields,
    response_schema=WorldClockResponse,
    read_access=Permission.READ_CONTENT,
    write_access=Permission.EDIT_CONTENT,
)

declare_resource_routes(blueprint, WORLD_CLOCKS)
declare_list_route(blueprint, WORLD_CLOCKS, SORT_KEYS)


@declare_route(blueprint, "GET", "/display/world-clocks", Permission.DISPLAY)
def list_display_world_clocks() -> DisplayWorldClocks:
    statement = select_records(WorldClock).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayWorldClocks)
