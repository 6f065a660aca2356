from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import fetch_all_items
from tabuh.api.routing import declare_route
from tabuh.records.lists import declare_list_route
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records
from tabuh.tickers.models import Ticker
from tabuh.tickers.schemas import DisplayTickers, TickerFields, TickerResponse

blueprint = Blueprint("tickers", __name__)

SORT_KEYS = (Ticker.created_at, Ticker.id)

TICKERS = Resource(
    path="/tickers",
    model=Ticker,
    fields_schema=TickerFields,
    response_schema=TickerResponse,
    read_access=Permission.READ_CONTENT,
    write_access=Permission.EDIT_CONTENT,
)

declare_resource_routes(blueprint, TICKERS)
declare_list_route(blueprint, TICKERS, (Ticker.active, *SORT_KEYS), descending=True)


@declare_route(blueprint, "GET", "/display/tickers", Permission.DISPLAY)
def list_display_tickers() -> DisplayTickers:
    statement = select_records(Ticker).where(Ticker.active).order_by(*SORT_KEYS)
    return fetch_all_items(statement, DisplayTickers)
