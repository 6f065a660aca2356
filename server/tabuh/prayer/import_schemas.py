import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from tabuh.api.schemas import MAX_YEAR, MIN_YEAR, Schema, UploadedFile
from tabuh.prayer.models import PrayerImportSource
from tabuh.prayer.schemas import PrayerDayResponse
from tabuh.prayer.times import TimeField


class PrayerRepair(Schema):
    date: dt.date
    field: TimeField
    published: str
    corrected: str


class PrayerImportResponse(Schema):
    id: UUID
    zone: str
    year: int
    source: PrayerImportSource
    rows: int
    undone: bool
    created_at: dt.datetime
    repairs: list[PrayerRepair]
    # Dates that e-Solat omitted or published beyond repair. An earlier import's rows stay in force.
    skipped_dates: list[dt.date]
    # Fields that the source lacks, which were derived from subuh or syuruk.
    derived_fields: list[TimeField]


class PrayerYearQuery(Schema):
    year: int = Field(ge=MIN_YEAR, le=MAX_YEAR)


class PrayerFileForm(PrayerYearQuery):
    file: UploadedFile
    # Defaults to the site's zone.
    zone: str | None = Field(None, max_length=20)


class PrayerFileIssueCode(StrEnum):
    UNREADABLE_FILE = "unreadableFile"
    MISSING_HEADER = "missingHeader"
    MISSING_COLUMN = "missingColumn"
    DUPLICATE_COLUMN = "duplicateColumn"
    INVALID_DATE = "invalidDate"
    WRONG_YEAR = "wrongYear"
    DUPLICATE_DATE = "duplicateDate"
    INVALID_TIME = "invalidTime"
    NOT_ASCENDING = "notAscending"
    IMPLAUSIBLE_TIME = "implausibleTime"
    DAYLIGHT_SAVING_MISMATCH = "daylightSavingMismatch"


class PrayerFileIssue(Schema):
    code: PrayerFileIssueCode
    # As a spreadsheet numbers it, from 1.
    row: int | None = None
    field: TimeField | None = None
    value: str | None = None


class PrayerFileReport(Schema):
    is_valid: bool
    row_count: int
    expected_row_count: int
    missing_count: int
    # Both lists are truncated; the counts are not.
    missing_dates: list[dt.date]
    issue_count: int
    issues: list[PrayerFileIssue]
    # The year of most rows, if it is not the requested year.
    detected_year: int | None


class PrayerFilePreview(PrayerFileReport):
    # The first day of each month. Empty unless the file is valid.
    sample_days: list[PrayerDayResponse]
    derived_fields: list[TimeField]
    # The largest difference of an azan time from the times in force, if there are any.
    max_difference_min: int | None


class PrayerUpdateOutcome(StrEnum):
    UPDATED = "updated"
    UNCHANGED = "unchanged"
    KEPT_UPLOAD = "keptUpload"
    KEPT_UNDO = "keptUndo"
    NOT_PUBLISHED = "notPublished"
    UNREACHABLE = "unreachable"
    REFUSED = "refused"
    INVALID_REPLY = "invalidReply"


class PrayerYearOutcome(Schema):
    year: int
    outcome: PrayerUpdateOutcome


class PrayerUpdateStatus(Schema):
    is_pending: bool
    checked_at: dt.datetime | None
    outcomes: list[PrayerYearOutcome]
