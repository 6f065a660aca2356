from datetime import datetime, time, timedelta

from flask import Blueprint
from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, fetch_page
from tabuh.api.routing import declare_route
from tabuh.box.service import get_site_time_zone
from tabuh.changes.models import ChangeLog
from tabuh.changes.schemas import ChangeLogQuery, ChangeLogResponse

blueprint = Blueprint("changes", __name__)


@declare_route(blueprint, "GET", "/change-log", Permission.MANAGE_USERS)
def list_changes(query: ChangeLogQuery) -> Page[ChangeLogResponse]:
    statement = select(ChangeLog)
    if query.user_id is not None:
        statement = statement.where(ChangeLog.user_id == query.user_id)
    if query.device_id is not None:
        statement = statement.where(ChangeLog.device_id == query.device_id)
    if query.date is not None:
        day_start = datetime.combine(query.date, time.min, get_site_time_zone())
        statement = statement.where(
            ChangeLog.at >= day_start, ChangeLog.at < day_start + timedelta(days=1)
        )
    return fetch_page(statement, query, ChangeLogResponse, [ChangeLog.id], descending=True)
