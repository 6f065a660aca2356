import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from tabuh.api.schemas import CalendarDate, CreateRequest, RecordResponse, Schema, UpdateRequest
from tabuh.kuliah.models import RepeatRule, SessionStatus
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.records.dates import ClockTime


class SpeakerFields(Schema):
    name: str = Field(min_length=1, max_length=80)
    bio: str = Field("", max_length=200)
    photo_key: UUID | None = None


class SpeakerResponse(SpeakerFields, RecordResponse):
    pass


class KitabFields(Schema):
    title: str = Field(min_length=1, max_length=100)
    author: str = Field("", max_length=80)


class KitabResponse(KitabFields, RecordResponse):
    pass


class KuliahDetailFields(Schema):
    date: CalendarDate
    topic: str = Field("", max_length=100)
    speaker_id: UUID | None = None
    kitab_id: UUID | None = None
    after_prayer: PrayerAnchor | None = None
    start_time: ClockTime | None = None
    end_time: ClockTime | None = None
    ignores_suspension: bool = False

    @model_validator(mode="after")
    def check_start_and_end(self) -> Self:
        if (self.after_prayer is None) == (self.start_time is None):
            raise ValueError("exactly one of afterPrayer and startTime is required")
        if self.end_time and self.start_time is None:
            raise ValueError("endTime requires startTime")
        if self.end_time and self.start_time and self.end_time <= self.start_time:
            raise ValueError(f"endTime {self.end_time} is not after startTime {self.start_time}")
        return self


class KuliahSessionFields(KuliahDetailFields):
    status: SessionStatus = SessionStatus.SCHEDULED


class KuliahFollowingUpdate(KuliahSessionFields, UpdateRequest):
    """date and status apply to the addressed session only."""


class KuliahFollowingQuery(Schema):
    # Spreads the speaker even if it is unchanged, as when a substitute becomes the regular speaker.
    includes_speaker: bool = False


class KuliahSeriesCreate(KuliahDetailFields, CreateRequest):
    repeat: RepeatRule
    until: CalendarDate | None = None

    @model_validator(mode="after")
    def check_until_follows_date(self) -> Self:
        if self.until and self.until < self.date:
            raise ValueError(f"until {self.until} is before date {self.date}")
        return self


class KuliahSeriesResponse(Schema):
    id: UUID
    date: dt.date
    repeat: RepeatRule
    until: dt.date | None


class KuliahSessionResponse(KuliahSessionFields, RecordResponse):
    speaker: SpeakerResponse | None
    kitab: KitabResponse | None
    series: KuliahSeriesResponse | None
    is_suspended: bool


class KuliahSuspensionFields(Schema):
    start_date: CalendarDate
    end_date: CalendarDate
    reason: str = Field("", max_length=80)

    @model_validator(mode="after")
    def check_end_follows_start(self) -> Self:
        if self.end_date < self.start_date:
            raise ValueError(f"endDate {self.end_date} is before startDate {self.start_date}")
        return self


class KuliahSuspensionResponse(KuliahSuspensionFields, RecordResponse):
    pass


class DisplayKuliah(Schema):
    """Sessions from today onwards, without suspended ones, and suspensions that have not ended."""

    sessions: list[KuliahSessionResponse]
    suspensions: list[KuliahSuspensionResponse]
