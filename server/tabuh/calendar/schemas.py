import datetime as dt
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import CalendarDate, Language, RecordResponse, Schema

MAX_RANGE = dt.timedelta(days=366)


class EventSource(StrEnum):
    MANUAL = "manual"
    HOLIDAY = "holiday"


class CalendarEventFields(Schema):
    title: str = Field(min_length=1, max_length=100)
    date: CalendarDate


class CalendarEventResponse(CalendarEventFields, RecordResponse):
    source: EventSource = EventSource.MANUAL


class CalendarQuery(Schema):
    """from and to are inclusive. lang is the language of the holidays' titles."""

    from_date: CalendarDate = Field(alias="from")
    to_date: CalendarDate = Field(alias="to")
    lang: Language = Language.MALAY

    @model_validator(mode="after")
    def check_range_length(self) -> Self:
        if not self.from_date <= self.to_date <= self.from_date + MAX_RANGE:
            raise ValueError(
                f"to {self.to_date} is not 0 to {MAX_RANGE.days} days after from {self.from_date}"
            )
        return self


class CalendarEntry(Schema):
    # The CalendarEvent's id. Null for a holiday.
    id: UUID | None
    title: str
    date: dt.date
    source: EventSource


class CalendarResponse(Schema):
    # Maps each Gregorian date to its Hijri date. Both are YYYY-MM-DD.
    hijri_dates: dict[dt.date, str]
    events: list[CalendarEntry]
    # The state whose holidays are included. Null when only national holidays are.
    holiday_state: str | None
