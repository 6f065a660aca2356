from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.cities.schemas import CityList, CityQuery
from tabuh.cities.service import search_cities

blueprint = Blueprint("cities", __name__)


@declare_route(blueprint, "GET", "/cities", (Permission.MANAGE_PRAYER, Permission.EDIT_CONTENT))
def list_cities(query: CityQuery) -> CityList:
    return CityList(items=search_cities(query.search))
