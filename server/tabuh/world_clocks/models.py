from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.records.models import Record


class WorldClock(Record):
    __tablename__ = "world_clock"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    label: Mapped[str]
    # An IANA time zone name.
    tz: Mapped[str]

    def get_summary(self) -> str:
        return self.label
