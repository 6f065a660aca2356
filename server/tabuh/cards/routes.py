from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.cards.models import Card
from tabuh.cards.schemas import CardFields, CardResponse, DisplayCards
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records

blueprint = Blueprint("cards", __name__)

SORT_KEYS = (Card.created_at, Card.id)

CARDS = Resource(
    path="/cards",
    model=Card,
    fields_schema=CardFields,
    response_schema=CardResponse,
    read_access=Permission.READ_CONTENT,
    write_access=Permission.EDIT_CONTENT,
)

declare_resource_routes(blueprint, CARDS)
declare_list_route(blueprint, CARDS, (Card.active, *SORT_KEYS), descending=True)


@declare_route(blueprint, "GET", "/display/cards", Permission.DISPLAY)
def list_display_cards() -> DisplayCards:
    statement = select_records(Card).where(Card.active).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayCards)
