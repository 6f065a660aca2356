from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.posters.models import Poster
from tabuh.posters.schemas import DisplayPosters, PosterFields, PosterResponse
from tabuh.posters.service import PosterRules, select_posters
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.schedule import SchedulePageQuery, SchedulePeriod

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
    is_ended = query.period is SchedulePeriod.ENDED
    sort_keys = (Poster.end_at, Poster.id) if is_ended else SORT_KEYS
    statement = select_posters(query.period)
    return fetch_page(statement, query, PosterResponse, sort_keys, descending=is_ended)


@declare_route(blueprint, "GET", "/display/posters", Permission.DISPLAY)
def list_display_posters() -> DisplayPosters:
    statement = select_posters(SchedulePeriod.CURRENT).order_by(*SORT_KEYS)
    return DisplayPosters.model_validate({"items": db.session.scalars(statement).all()})
