import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from tabuh.api.schemas import CalendarDate, Schema, UploadedFile
from tabuh.finance.months import YearMonth
from tabuh.kuliah.schemas import KuliahSessionResponse
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.timetables.models import TimetableFailure, TimetableImportStatus
from tabuh.timetables.storage import PageVariant
from tabuh.timetables.text.start_times import parse_start

MIN_MARKED_AREA = 0.02

Fraction = Annotated[float, Field(ge=0, le=1)]


class TimetableRowError(StrEnum):
    """A row with an error is not saved."""

    MISSING_MONTH = "missing_month"
    INVALID_DATE = "invalid_date"
    WEEKDAY_MISMATCH = "weekday_mismatch"
    INVALID_TIME = "invalid_time"
    MISSING_SPEAKER = "missing_speaker"
    TEXT_TOO_LONG = "text_too_long"
    CLASH = "clash"


class TimetableRowWarning(StrEnum):
    LOW_CONFIDENCE = "low_confidence"
    SIMILAR_SPEAKER = "similar_speaker"
    ASSUMED_PERIOD = "assumed_period"
    SAME_START = "same_start"


class TimetableRowStatus(StrEnum):
    VALID = "valid"
    INVALID = "invalid"
    # An equal session is already saved, or an earlier row is equal.
    DUPLICATE = "duplicate"
    EXCLUDED = "excluded"


class TimetableNameMatch(Schema):
    """The speaker or kitab that a row is saved with. id is null for a new one."""

    id: UUID | None
    name: str


class TimetableRegion(Schema):
    """A rectangle on the rectified page, in fractions of its size."""

    page_index: int
    left: float
    top: float
    width: float
    height: float


class TimetableRowResponse(Schema):
    id: UUID
    date: dt.date | None
    # Monday is 0.
    printed_weekday: int | None
    # As printed or typed. Empty text selects the import's defaultPrayer.
    start_text: str
    after_prayer: PrayerAnchor | None
    start_time: str | None
    end_time: str | None
    speaker_name: str
    kitab_title: str
    topic: str
    speaker: TimetableNameMatch | None
    kitab: TimetableNameMatch | None
    region: TimetableRegion | None
    status: TimetableRowStatus = TimetableRowStatus.VALID
    errors: list[TimetableRowError] = Field(default_factory=list)
    warnings: list[TimetableRowWarning] = Field(default_factory=list)
    # Saved sessions at the same time that the user has not chosen to keep.
    clashes: list[KuliahSessionResponse] = Field(default_factory=list)


class TimetablePageImage(Schema):
    url: str
    aspect_ratio: float


class TimetablePage(Schema):
    original: TimetablePageImage | None
    # Null unless a timetable was found on the page.
    rectified: TimetablePageImage | None


class TimetableImportSummary(Schema):
    id: UUID
    file_name: str
    status: TimetableImportStatus
    opened_at: dt.datetime


class TimetableImportList(Schema):
    items: list[TimetableImportSummary]


class TimetableImportResponse(TimetableImportSummary):
    failure: TimetableFailure | None
    read_page_count: int
    pages: list[TimetablePage]
    year_month: str | None
    # The nearest month in which the printed weekdays agree with the dates.
    suggested_year_month: str
    default_prayer: PrayerAnchor
    rows: list[TimetableRowResponse]


class TimetableUploadForm(Schema):
    file: UploadedFile
    year_month: YearMonth | None = None


class TimetableImportUpdate(Schema):
    """An omitted field keeps its value."""

    year_month: YearMonth | None = None
    default_prayer: PrayerAnchor | None = None


class TimetableRowFields(Schema):
    date: CalendarDate
    start_text: str = Field("", max_length=60)
    speaker_name: str = Field("", max_length=80)
    kitab_title: str = Field("", max_length=100)
    topic: str = Field("", max_length=100)

    @field_validator("start_text")
    @classmethod
    def check_start_text(cls, value: str) -> str:
        if value and parse_start(value) is None:
            raise ValueError(f"{value!r} is neither a prayer nor a clock time")
        return value


class TimetableRowExclusion(Schema):
    is_excluded: bool


class TimetableClashChoice(StrEnum):
    REPLACE = "replace"
    KEEP_BOTH = "keepBoth"


class TimetableClashResolution(Schema):
    row_ids: list[UUID] = Field(min_length=1, max_length=1000)
    choice: TimetableClashChoice


class TimetablePoint(Schema):
    x: Fraction
    y: Fraction


class TimetableCorners(Schema):
    """Points on the original page, clockwise from the timetable's top left corner."""

    page_index: int = Field(ge=0)
    corners: list[TimetablePoint] = Field(min_length=4, max_length=4)

    @model_validator(mode="after")
    def check_convex_and_clockwise(self) -> Self:
        for index, point in enumerate(self.corners):
            first, second = self.corners[index - 2], self.corners[index - 1]
            cross_product = (second.x - first.x) * (point.y - second.y) - (second.y - first.y) * (
                point.x - second.x
            )
            if cross_product < MIN_MARKED_AREA:
                raise ValueError(
                    f"corners must be clockwise, convex and enclose an area of {MIN_MARKED_AREA}"
                )
        return self


class TimetableSaveResult(Schema):
    saved_count: int
    # Invalid and excluded rows.
    left_out_count: int
    duplicate_count: int
    replaced_count: int
    new_speaker_count: int
    new_kitab_count: int


class TimetablePageQuery(Schema):
    variant: PageVariant
