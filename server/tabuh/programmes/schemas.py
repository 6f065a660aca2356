from typing import Self

from pydantic import Field, model_validator

from tabuh.api.schemas import CalendarDate, RecordResponse, Schema
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.records.dates import ClockTime


class ProgrammeFields(Schema):
    title: str = Field(min_length=1, max_length=100)
    date: CalendarDate
    time: ClockTime | None = None
    after_prayer: PrayerAnchor | None = None
    location: str = Field("", max_length=80)

    @model_validator(mode="after")
    def check_single_start(self) -> Self:
        if self.time and self.after_prayer:
            raise ValueError("time and afterPrayer are mutually exclusive")
        return self


class ProgrammeResponse(ProgrammeFields, RecordResponse):
    pass


class DisplayProgrammes(Schema):
    """Programmes from today onwards, the earliest first."""

    items: list[ProgrammeResponse]
