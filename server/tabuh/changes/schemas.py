from datetime import datetime
from typing import Any
from uuid import UUID

from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import CalendarDate, Schema
from tabuh.changes.models import ChangeAction


class ChangeLogQuery(PageQuery):
    user_id: UUID | None = None
    device_id: UUID | None = None
    # A day in the site's time zone.
    date: CalendarDate | None = None


class FieldChange(Schema):
    before: Any
    after: Any


class ChangeLogResponse(Schema):
    id: int
    at: datetime
    user_id: UUID | None
    user_name: str | None
    device_id: UUID | None
    device_name: str | None
    entity: str
    entity_id: str
    action: ChangeAction
    summary: str
    changes: dict[str, FieldChange]
