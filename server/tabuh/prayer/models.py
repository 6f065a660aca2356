import datetime as dt
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Identity, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model
from tabuh.media.models import MediaKey
from tabuh.records.models import Record, VersionedModel
from tabuh.records.schedule import ScheduledRecord

SCHEDULE_AUDIENCE = (Permission.VIEW_HOME, Permission.DISPLAY)


class CalculationMethod(StrEnum):
    """Member names equal adhanpy's, as do those of AsrSchool and HighLatitudeRule."""

    MUSLIM_WORLD_LEAGUE = "muslimWorldLeague"
    MOON_SIGHTING_COMMITTEE = "moonsightingCommittee"
    NORTH_AMERICA = "northAmerica"
    UMM_AL_QURA = "ummAlQura"
    EGYPTIAN = "egyptian"
    KARACHI = "karachi"
    SINGAPORE = "singapore"
    DUBAI = "dubai"
    KUWAIT = "kuwait"
    QATAR = "qatar"
    UOIF = "uoif"


class AsrSchool(StrEnum):
    SHAFI = "shafi"
    HANAFI = "hanafi"


class HighLatitudeRule(StrEnum):
    MIDDLE_OF_THE_NIGHT = "middleOfTheNight"
    SEVENTH_OF_THE_NIGHT = "seventhOfTheNight"
    TWILIGHT_ANGLE = "twilightAngle"


class BuiltInSound(StrEnum):
    NONE = "none"
    BEEP = "beep"
    CHIME = "chime"
    SOFT = "soft"
    DRUM = "drum"


class PrayerSettings(VersionedModel):
    """The table has one row."""

    __tablename__ = "prayer_settings"
    audience = SCHEDULE_AUDIENCE

    # A JAKIM code, or CITY<GeoNames id> outside Malaysia. Null until a location is chosen.
    zone: Mapped[str | None]
    # The district or the city.
    location_name: Mapped[str | None]
    # The state in Malaysia, and the country elsewhere.
    region_name: Mapped[str | None]
    country_code: Mapped[str | None]
    # Set only outside Malaysia, where the times are calculated.
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    calculation_method: Mapped[CalculationMethod] = mapped_column(
        default=CalculationMethod.MUSLIM_WORLD_LEAGUE
    )
    asr_school: Mapped[AsrSchool] = mapped_column(default=AsrSchool.SHAFI)
    high_latitude_rule: Mapped[HighLatitudeRule] = mapped_column(
        default=HighLatitudeRule.MIDDLE_OF_THE_NIGHT
    )
    auto_update: Mapped[bool] = mapped_column(default=True)

    iqamah_min: Mapped[dict[str, Any]] = mapped_column(
        default={"subuh": 15, "zohor": 10, "asar": 10, "maghrib": 5, "isyak": 10}
    )
    iqamah_fixed_times: Mapped[dict[str, Any]] = mapped_column(default={})
    dhuha_offset_min: Mapped[int | None]
    isyraq_offset_min: Mapped[int] = mapped_column(default=16)
    alarms: Mapped[dict[str, Any]] = mapped_column(
        default={
            "syuruk": BuiltInSound.NONE,
            "isyraq": BuiltInSound.NONE,
            "dhuha": BuiltInSound.NONE,
            "azan": BuiltInSound.CHIME,
            "iqamah": BuiltInSound.BEEP,
        }
    )

    pre_azan_min: Mapped[int] = mapped_column(default=5)
    azan_min: Mapped[int] = mapped_column(default=3)
    prayer_min: Mapped[int] = mapped_column(default=10)
    khutbah_min: Mapped[int] = mapped_column(default=45)
    tarawih_min: Mapped[int] = mapped_column(default=0)
    jumaat_enabled: Mapped[bool] = mapped_column(default=True)

    hijri_adjustment_days: Mapped[int] = mapped_column(default=0)
    hijri_changes_at_maghrib: Mapped[bool] = mapped_column(default=True)
    uses_24_hour_clock: Mapped[bool] = mapped_column(default=False)

    def get_summary(self) -> str:
        return self.location_name or ""


class PrayerImportSource(StrEnum):
    AUTO = "auto"
    CSV = "csv"


class PrayerImport(Model):
    """For each date, the newest import that is not undone and has that date is in force."""

    __tablename__ = "prayer_import"
    __table_args__ = (Index("ix_prayer_import_zone_year", "zone", "year"),)
    audience = SCHEDULE_AUDIENCE
    unlogged_columns = frozenset(
        {"sequence", "content_hash", "repairs", "skipped_dates", "derived_fields"}
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Orders the imports. created_at cannot, because the clock may have been wrong.
    sequence: Mapped[int] = mapped_column(Identity(), unique=True)
    zone: Mapped[str]
    year: Mapped[int]
    source: Mapped[PrayerImportSource]
    rows: Mapped[int]
    undone: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[dt.datetime] = mapped_column(default=get_current_time)
    content_hash: Mapped[str]
    repairs: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    skipped_dates: Mapped[list[str]] = mapped_column(JSONB, default=list)
    derived_fields: Mapped[list[str]] = mapped_column(JSONB, default=list)

    def get_summary(self) -> str:
        return f"{self.zone} {self.year}"


class PrayerDay(Model):
    """Immutable, with times as HH:mm. Its PrayerImport accounts for it in the change log."""

    __tablename__ = "prayer_day"
    is_logged = False

    import_id: Mapped[UUID] = mapped_column(ForeignKey("prayer_import.id"), primary_key=True)
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    hijri_date: Mapped[str | None]
    imsak: Mapped[str]
    subuh: Mapped[str]
    syuruk: Mapped[str]
    dhuha: Mapped[str]
    zohor: Mapped[str]
    asar: Mapped[str]
    maghrib: Mapped[str]
    isyak: Mapped[str]


class PrayerUpdateState(VersionedModel):
    """The latest automatic update. The table has one row."""

    __tablename__ = "prayer_update_state"
    is_logged = False
    audience = (Permission.MANAGE_PRAYER,)

    zone: Mapped[str | None]
    checked_at: Mapped[dt.datetime | None]
    # One YearOutcome for each requested year.
    outcomes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=[])


class PrayerSound(Record):
    __tablename__ = "prayer_sound"
    audience = SCHEDULE_AUDIENCE

    name: Mapped[str]
    media_key: Mapped[MediaKey]

    def get_summary(self) -> str:
        return self.name


class ManualPrayerKind(StrEnum):
    JENAZAH = "jenazah"
    RAYA = "raya"
    TARAWIH = "tarawih"
    OTHER = "other"


class ManualPrayer(ScheduledRecord):
    """A period in which the TV is in the prayer phase, apart from the five daily prayers."""

    __tablename__ = "manual_prayer"
    __table_args__ = (CheckConstraint("end_at >= start_at", name="schedule"),)
    audience = SCHEDULE_AUDIENCE

    kind: Mapped[ManualPrayerKind]

    def get_summary(self) -> str:
        return self.kind.capitalize()
