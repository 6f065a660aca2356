import datetime as dt

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.records.models import Record


class RosterSlot(Record):
    __tablename__ = "roster_slot"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    duty: Mapped[str]
    date: Mapped[dt.date] = mapped_column(index=True)
    person_name: Mapped[str]

    def get_summary(self) -> str:
        return f"{self.date} {self.duty}: {self.person_name}"
