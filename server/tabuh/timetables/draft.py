"""The editable state of an import, stored as JSON."""

from uuid import UUID, uuid4

from pydantic import BaseModel, Field

from tabuh.prayer.anchors import PrayerAnchor
from tabuh.timetables.entries import Entry
from tabuh.timetables.reader_messages import Corners


class DraftRow(Entry):
    id: UUID = Field(default_factory=uuid4)
    # A checked row has no warnings, and its names match only their exact equivalents.
    is_checked: bool = False
    is_excluded: bool = False
    # The saved sessions that the user chose to replace with this row, or to keep beside it.
    replaced_session_ids: list[UUID] = Field(default_factory=list)
    kept_session_ids: list[UUID] = Field(default_factory=list)


class Draft(BaseModel):
    rows: list[DraftRow] = []
    # These complete a row whose own date has no month or year.
    month: int | None = None
    year: int | None = None
    default_prayer: PrayerAnchor = PrayerAnchor.MAGHRIB
    # Points that the user marked, by page index.
    corners: dict[int, Corners] = {}
