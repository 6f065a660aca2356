from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.media.models import MediaKey
from tabuh.records.schedule import ScheduledRecord


class Poster(ScheduledRecord):
    __tablename__ = "poster"
    __table_args__ = (CheckConstraint("end_at >= start_at", name="schedule"),)
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    # Names the poster in lists and for screen readers. It is not drawn on the TV.
    title: Mapped[str]
    image_key: Mapped[MediaKey]
    duration_sec: Mapped[int]

    def get_summary(self) -> str:
        return self.title
