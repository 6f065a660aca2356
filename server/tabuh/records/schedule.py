"""Shared parts of content that is on the TV from startAt to endAt."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any, Self, TypeVar

from pydantic import model_validator
from sqlalchemy import ColumnElement, Select, SQLColumnExpression, true
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.api.pagination import ItemT, Page, PageQuery, fetch_page
from tabuh.api.schemas import Schema, Timestamp
from tabuh.clients import get_current_time
from tabuh.records.models import Record
from tabuh.records.service import select_records


class ScheduledRecord(Record):
    __abstract__ = True

    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)


ScheduledT = TypeVar("ScheduledT", bound=ScheduledRecord)


class ScheduleFields(Schema):
    start_at: Timestamp
    end_at: Timestamp

    @model_validator(mode="after")
    def check_end_follows_start(self) -> Self:
        if self.end_at < self.start_at:
            raise ValueError(f"endAt {self.end_at} is before startAt {self.start_at}")
        return self


class SchedulePeriod(StrEnum):
    # On the TV now or scheduled for later.
    CURRENT = "current"
    ENDED = "ended"


class SchedulePageQuery(PageQuery):
    period: SchedulePeriod | None = None


def build_period_filter(
    model: type[ScheduledRecord], period: SchedulePeriod | None
) -> ColumnElement[bool]:
    if period is None:
        return true()
    now = get_current_time()
    return model.end_at > now if period is SchedulePeriod.CURRENT else model.end_at <= now


def select_scheduled(model: type[ScheduledT], period: SchedulePeriod | None) -> Select[ScheduledT]:
    return select_records(model).where(build_period_filter(model, period))


def fetch_schedule_page(
    model: type[ScheduledRecord],
    query: SchedulePageQuery,
    item_schema: type[ItemT],
    sort_keys: Sequence[SQLColumnExpression[Any]],
) -> Page[ItemT]:
    """Ended records are listed latest end first, and any other period by sort_keys."""
    statement = select_scheduled(model, query.period)
    if query.period is SchedulePeriod.ENDED:
        return fetch_page(statement, query, item_schema, (model.end_at, model.id), descending=True)
    return fetch_page(statement, query, item_schema, sort_keys)
