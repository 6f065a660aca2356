import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_serializer, model_validator

from tabuh.api.schemas import CalendarDate, RecordResponse, Schema, UpdateRequest
from tabuh.prayer.models import (
    AsrSchool,
    BuiltInSound,
    CalculationMethod,
    HighLatitudeRule,
    ManualPrayerKind,
)
from tabuh.prayer.zones import District
from tabuh.records.dates import ClockTime
from tabuh.records.schedule import ScheduleFields

MAX_RANGE_DAYS = 731
MAX_MANUAL_PRAYER_DURATION = dt.timedelta(hours=4)

IqamahOffset = Annotated[int, Field(ge=0, le=60)]
# A UUID is the id of a PrayerSound.
SoundId = BuiltInSound | UUID


class IqamahOffsets(Schema):
    subuh: IqamahOffset
    zohor: IqamahOffset
    asar: IqamahOffset
    maghrib: IqamahOffset
    isyak: IqamahOffset


class IqamahFixedTimes(Schema):
    """A fixed time replaces the offset, except on days when it would precede the azan."""

    subuh: ClockTime | None = None
    zohor: ClockTime | None = None
    asar: ClockTime | None = None
    maghrib: ClockTime | None = None
    isyak: ClockTime | None = None


class PrayerAlarms(Schema):
    syuruk: SoundId
    isyraq: SoundId
    dhuha: SoundId
    azan: SoundId
    iqamah: SoundId


class PrayerSettingsFields(Schema):
    auto_update: bool
    calculation_method: CalculationMethod
    asr_school: AsrSchool
    high_latitude_rule: HighLatitudeRule
    iqamah_min: IqamahOffsets
    iqamah_fixed_times: IqamahFixedTimes
    # Minutes after syuruk. Null selects the published dhuha.
    dhuha_offset_min: int | None = Field(ge=10, le=60)
    isyraq_offset_min: int = Field(ge=10, le=30)
    alarms: PrayerAlarms
    pre_azan_min: int = Field(ge=0, le=30)
    azan_min: int = Field(ge=1, le=10)
    prayer_min: int = Field(ge=0, le=60)
    khutbah_min: int = Field(ge=10, le=90)
    # Added to the prayer phase of Isyak on the nights of Ramadan.
    tarawih_min: int = Field(ge=0, le=180)
    jumaat_enabled: bool
    # Applies only to dates without a published Hijri date.
    hijri_adjustment_days: int = Field(ge=-2, le=2)
    hijri_changes_at_maghrib: bool
    uses_24_hour_clock: bool


class PrayerSettingsUpdate(PrayerSettingsFields, UpdateRequest):
    @field_serializer("alarms")
    def serialize_alarms(self, alarms: PrayerAlarms) -> dict[str, str]:
        """Match the stored JSON, so that unchanged sound ids are not logged as changes."""
        return alarms.model_dump(mode="json")


class PrayerSettingsResponse(PrayerSettingsFields):
    version: int
    zone: str | None
    location_name: str | None
    region_name: str | None


class DistrictSelection(Schema):
    zone: str = Field(max_length=5)
    district: str = Field(max_length=80)


class CitySelection(Schema):
    city_id: int = Field(ge=1, le=2**31 - 1)


class DistrictList(Schema):
    items: list[District]


class PrayerDayResponse(Schema):
    """Times are HH:mm in the site's time zone. An evening time below zohor is after midnight."""

    date: dt.date
    zone: str
    # Null for a calculated day.
    import_id: UUID | None
    # YYYY-MM-DD. Null only after 2077, where the Umm al-Qura table ends.
    hijri_date: str | None
    imsak: str
    subuh: str
    syuruk: str
    isyraq: str
    dhuha: str
    zohor: str
    asar: str
    maghrib: str
    isyak: str


class PrayerDayQuery(Schema):
    first_date: CalendarDate = Field(alias="from")
    last_date: CalendarDate = Field(alias="to")

    @model_validator(mode="after")
    def check_range(self) -> Self:
        if not 0 <= (self.last_date - self.first_date).days < MAX_RANGE_DAYS:
            raise ValueError(f"from and to must span 1 to {MAX_RANGE_DAYS} days")
        return self


class PrayerDayList(Schema):
    items: list[PrayerDayResponse]


class PrayerSoundFields(Schema):
    name: str = Field(min_length=1, max_length=60)
    media_key: UUID


class PrayerSoundResponse(PrayerSoundFields, RecordResponse):
    pass


class ManualPrayerFields(ScheduleFields):
    kind: ManualPrayerKind

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if self.end_at - self.start_at > MAX_MANUAL_PRAYER_DURATION:
            raise ValueError(f"endAt is more than {MAX_MANUAL_PRAYER_DURATION} after startAt")
        return self


class ManualPrayerResponse(ManualPrayerFields, RecordResponse):
    pass


class PrayerSchedule(Schema):
    """All that a TV or a phone needs to show prayer times without the server."""

    time_zone: str
    is_international: bool
    settings: PrayerSettingsResponse
    days: list[PrayerDayResponse]
    # The first date from today that has no times. Null when calculated times have no gap ahead.
    first_missing_date: dt.date | None
    manual_prayers: list[ManualPrayerResponse]
    sounds: list[PrayerSoundResponse]
