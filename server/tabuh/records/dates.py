"""Shared parts of content that belongs to a calendar date."""

from datetime import date, timedelta
from typing import Annotated, Self

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, func, true

from tabuh.api.pagination import PageQuery
from tabuh.api.schemas import CalendarDate
from tabuh.box.service import get_site_date
from tabuh.prayer.anchors import PrayerAnchor

# How far ahead the TV receives dated content, so that it keeps running while the server is down.
DISPLAY_LOOKAHEAD = timedelta(days=35)

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


# Orders activities within a day and is never shown. Clients resolve the real prayer times.
NOMINAL_START_TIMES = {
    PrayerAnchor.SUBUH: "06:15",
    PrayerAnchor.DHUHA: "08:30",
    PrayerAnchor.ZOHOR: "13:30",
    PrayerAnchor.ASAR: "16:45",
    PrayerAnchor.MAGHRIB: "19:30",
    PrayerAnchor.ISYAK: "20:45",
}


class DatePageQuery(PageQuery):
    """from and to are inclusive."""

    from_date: CalendarDate | None = Field(None, alias="from")
    to_date: CalendarDate | None = Field(None, alias="to")

    @model_validator(mode="after")
    def check_range_order(self) -> Self:
        if self.from_date and self.to_date and self.to_date < self.from_date:
            raise ValueError(f"to {self.to_date} is before from {self.from_date}")
        return self


def build_date_filter(
    column: SQLColumnExpression[date], query: DatePageQuery
) -> ColumnElement[bool]:
    return and_(
        column >= query.from_date if query.from_date else true(),
        column <= query.to_date if query.to_date else true(),
    )


def get_display_range() -> tuple[date, date]:
    today = get_site_date()
    return today, today + DISPLAY_LOOKAHEAD


def build_start_sort_key(
    clock_time: SQLColumnExpression[str | None],
    after_prayer: SQLColumnExpression[PrayerAnchor | None],
) -> ColumnElement[str | None]:
    """An activity with neither a clock time nor a prayer sorts first."""
    nominal_times = [(after_prayer == prayer, time) for prayer, time in NOMINAL_START_TIMES.items()]
    return func.coalesce(clock_time, case(*nominal_times, else_=""))
