"""Routes of speakers and kitab."""

from flask import Blueprint
from sqlalchemy import Text, func

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.kuliah.models import Kitab, Speaker
from tabuh.kuliah.schemas import KitabFields, KitabResponse, SpeakerFields, SpeakerResponse
from tabuh.kuliah.service import KitabRules, SpeakerRules
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records

blueprint = Blueprint("kuliah_references", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/speakers",
        model=Speaker,
        fields_schema=SpeakerFields,
        response_schema=SpeakerResponse,
        read_access=Permission.READ_KULIAH,
        write_access=Permission.EDIT_CONTENT,
        rules=SpeakerRules(),
    ),
)

declare_resource_routes(
    blueprint,
    Resource(
        path="/kitabs",
        model=Kitab,
        fields_schema=KitabFields,
        response_schema=KitabResponse,
        read_access=Permission.READ_KULIAH,
        write_access=Permission.EDIT_CONTENT,
        rules=KitabRules(),
    ),
)


@declare_route(blueprint, "GET", "/speakers", Permission.READ_KULIAH)
def list_speakers(query: PageQuery) -> Page[SpeakerResponse]:
    sort_keys = (func.lower(Speaker.name, type_=Text), Speaker.id)
    return fetch_page(select_records(Speaker), query, SpeakerResponse, sort_keys)


@declare_route(blueprint, "GET", "/kitabs", Permission.READ_KULIAH)
def list_kitabs(query: PageQuery) -> Page[KitabResponse]:
    sort_keys = (func.lower(Kitab.title, type_=Text), Kitab.id)
    return fetch_page(select_records(Kitab), query, KitabResponse, sort_keys)
