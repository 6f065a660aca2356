import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.records.models import Record


class Programme(Record):
    __tablename__ = "programme"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    title: Mapped[str]
    date: Mapped[dt.date] = mapped_column(index=True)
    # At most one of time (HH:mm at the site) and after_prayer is set. Neither means all day.
    time: Mapped[str | None]
    after_prayer: Mapped[PrayerAnchor | None]
    location: Mapped[str] = mapped_column(default="")

    def get_summary(self) -> str:
        return self.title
