from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.clients import get_current_time
from tabuh.clock.schemas import ClockStatus, ClockUpdate
from tabuh.clock.service import confirm_time
from tabuh.clock.trust import is_clock_trusted

blueprint = Blueprint("clock", __name__)


@declare_route(blueprint, "GET", "/clock", Permission.VIEW_HOME)
def get_clock_status() -> ClockStatus:
    return ClockStatus(server_time=get_current_time(), is_trusted=is_clock_trusted())


@declare_route(blueprint, "PUT", "/clock", Permission.MANAGE_BOX)
def update_clock(body: ClockUpdate) -> ClockStatus:
    confirm_time(body.time)
    return get_clock_status()
