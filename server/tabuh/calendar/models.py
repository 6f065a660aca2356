import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.records.models import Record


class CalendarEvent(Record):
    """An event that a user entered. Public holidays are computed and never stored."""

    __tablename__ = "calendar_event"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    title: Mapped[str]
    date: Mapped[dt.date] = mapped_column(index=True)

    def get_summary(self) -> str:
        return self.title
