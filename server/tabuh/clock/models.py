from datetime import datetime

from sqlalchemy.orm import Mapped

from tabuh.access.permissions import Permission
from tabuh.records.models import VersionedModel


class ClockConfirmation(VersionedModel):
    """An Administrator's latest confirmation of the box's time. The table has one row."""

    __tablename__ = "clock_confirmation"
    audience = (Permission.VIEW_HOME, Permission.DISPLAY)
    unlogged_columns = frozenset({"boot_id"})

    boot_id: Mapped[str | None]
    confirmed_at: Mapped[datetime | None]
