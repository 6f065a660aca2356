from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.api.schemas import Language
from tabuh.records.schedule import ScheduledRecord


class AnnouncementKind(StrEnum):
    GENERAL = "general"
    DEATH = "death"


class Announcement(ScheduledRecord):
    __tablename__ = "announcement"
    __table_args__ = (
        CheckConstraint("end_at >= start_at", name="schedule"),
        Index("ix_announcement_order", text("(NOT urgent)"), "start_at", "id"),
    )
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    title: Mapped[str]
    body: Mapped[str]
    urgent: Mapped[bool]
    lang: Mapped[Language]
    kind: Mapped[AnnouncementKind]

    def get_summary(self) -> str:
        return self.title
