from uuid import UUID

from pydantic import Field

from tabuh.announcements.models import AnnouncementKind
from tabuh.api.schemas import Language, RecordResponse, Schema
from tabuh.records.schedule import ScheduleFields


class AnnouncementFields(ScheduleFields):
    title: str = Field(min_length=1, max_length=120)
    body: str = Field("", max_length=1000)
    urgent: bool = False
    lang: Language = Language.MALAY
    kind: AnnouncementKind = AnnouncementKind.GENERAL


class AnnouncementResponse(AnnouncementFields, RecordResponse):
    pass


class DisplayAnnouncements(Schema):
    """Includes scheduled announcements, so the TV keeps the schedule while the server is down."""

    items: list[AnnouncementResponse]


class UrgentNotice(Schema):
    id: UUID
    title: str
    # The author's phone shows no banner.
    author_device_id: UUID
