from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_all_items, fetch_page
from tabuh.api.routing import declare_route
from tabuh.records.dates import DatePageQuery, build_date_filter, get_display_range
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records
from tabuh.rosters import service
from tabuh.rosters.models import RosterSlot
from tabuh.rosters.schemas import (
    RosterAssignment,
    RosterSlotFields,
    RosterSlotIds,
    RosterSlotResponse,
    RosterSlots,
    RosterSuggestions,
    RosterWeekCopy,
)

blueprint = Blueprint("rosters", __name__)

declare_resource_routes(
    blueprint,
    Resource(
        path="/roster-slots",
        model=RosterSlot,
        fields_schema=RosterSlotFields,
        response_schema=RosterSlotResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
    ),
)


@declare_route(blueprint, "GET", "/roster-slots", Permission.READ_CONTENT)
def list_roster_slots(query: DatePageQuery) -> Page[RosterSlotResponse]:
    statement = select_records(RosterSlot).where(build_date_filter(RosterSlot.date, query))
    return fetch_page(statement, query, RosterSlotResponse, service.SORT_KEYS)


@declare_route(blueprint, "POST", "/rosters/assign", Permission.EDIT_CONTENT)
def assign_roster_duty(body: RosterAssignment) -> RosterSlots:
    return RosterSlots.model_validate({"items": service.assign_duty(body)})


@declare_route(blueprint, "POST", "/rosters/copy-week", Permission.EDIT_CONTENT)
def copy_roster_week(body: RosterWeekCopy) -> RosterSlots:
    return RosterSlots.model_validate({"items": service.copy_previous_week(body.week_start)})


@declare_route(blueprint, "POST", "/rosters/delete-slots", Permission.EDIT_CONTENT)
def delete_roster_slots(body: RosterSlotIds) -> None:
    service.delete_slots(body.ids)


@declare_route(blueprint, "GET", "/rosters/suggestions", Permission.EDIT_CONTENT)
def get_roster_suggestions() -> RosterSuggestions:
    return RosterSuggestions(
        duties=service.list_frequent_values(RosterSlot.duty),
        person_names=service.list_frequent_values(RosterSlot.person_name),
    )


@declare_route(blueprint, "GET", "/display/rosters", Permission.DISPLAY)
def list_display_roster_slots() -> RosterSlots:
    statement = service.select_slots(*get_display_range())
    return fetch_all_items(statement, RosterSlots)
