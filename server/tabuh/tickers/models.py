from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.records.models import Record


class Ticker(Record):
    __tablename__ = "ticker"
    audience = (Permission.READ_CONTENT, Permission.DISPLAY)

    text: Mapped[str]
    active: Mapped[bool]

    def get_summary(self) -> str:
        return self.text
