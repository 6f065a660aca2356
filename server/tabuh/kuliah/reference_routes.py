"""Routes of speakers and kitab."""

from flask import Blueprint
from sqlalchemy import Text, func

from tabuh.access.permissions import Permission
from tabuh.kuliah.models import Kitab, Speaker
from tabuh.kuliah.schemas import KitabFields, KitabResponse, SpeakerFields, SpeakerResponse
from tabuh.kuliah.service import KitabRules, SpeakerRules
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes

blueprint = Blueprint("kuliah_references", __name__)

SPEAKERS = Resource(
    path="/speakers",
    model=Speaker,
    fields_schema=SpeakerFields,
    response_schema=SpeakerResponse,
    read_access=Permission.READ_KULIAH,
    write_access=Permission.EDIT_CONTENT,
    rules=SpeakerRules(),
)

declare_resource_routes(blueprint, SPEAKERS)
declare_list_route(blueprint, SPEAKERS, (func.lower(Speaker.name, type_=Text), Speaker.id))

KITABS = Resource(
    path="/kitabs",
    model=Kitab,
    fields_schema=KitabFields,
    response_schema=KitabResponse,
    read_access=Permission.READ_KULIAH,
    write_access=Permission.EDIT_CONTENT,
    rules=KitabRules(),
)

declare_resource_routes(blueprint, KITABS)
declare_list_route(blueprint, KITABS, (func.lower(Kitab.title, type_=Text), Kitab.id))
