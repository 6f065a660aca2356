from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.records.resource import Resource, declare_resource_routes
from tabuh.records.service import select_records
from tabuh.tickers.models import Ticker
from tabuh.tickers.schemas import DisplayTickers, TickerFields, TickerResponse

blueprint = Blueprint("tickers", __name__)

SORT_KEYS = (Ticker.created_at, Ticker.id)

declare_resource_routes(
    blueprint,
    Resource(
        path="/tickers",
        model=Ticker,
        fields_schema=TickerFields,
        response_schema=TickerResponse,
        read_access=Permission.READ_CONTENT,
        write_access=Permission.EDIT_CONTENT,
    ),
)


@declare_route(blueprint, "GET", "/tickers", Permission.READ_CONTENT)
def list_tickers(query: PageQuery) -> Page[TickerResponse]:
    sort_keys = (Ticker.active, *SORT_KEYS)
    return fetch_page(select_records(Ticker), query, TickerResponse, sort_keys, descending=True)


@declare_route(blueprint, "GET", "/display/tickers", Permission.DISPLAY)
def list_display_tickers() -> DisplayTickers:
    statement = select_records(Ticker).where(Ticker.active).order_by(*SORT_KEYS)
    return DisplayTickers.model_validate({"items": db.session.scalars(statement).all()})
