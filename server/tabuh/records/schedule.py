"""Shared parts of content that is on the TV from startAt to endAt."""

from datetime import datetime
from enum import StrEnum
from typing import Self

from pydantic import model_validator
from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import Schema, Timestamp
from tabuh.clients import get_current_time
from tabuh.records.models import Record


class ScheduledRecord(Record):
    __abstract__ = True

    start_at: Mapped[datetime]
    end_at: Mapped[datetime] = mapped_column(index=True)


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
