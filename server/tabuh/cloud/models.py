from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model


class TunnelStatus(StrEnum):
    CONNECTING = "connecting"
    CONNECTED = "connected"
    FAILED = "failed"


class CloudLink(Model):
    """The table has one row while a relay is linked, and none otherwise."""

    __tablename__ = "cloud_link"
    # Every phone refetches its session to learn the relay's address.
    audience = (Permission.VIEW_HOME,)
    unlogged_columns = frozenset({"link_code", "status", "status_changed_at", "error_code"})

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # host:port at which phones reach the box.
    address: Mapped[str]
    link_code: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    status: Mapped[TunnelStatus] = mapped_column(default=TunnelStatus.CONNECTING)
    status_changed_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # An API error code while status is FAILED.
    error_code: Mapped[str | None]

    def get_summary(self) -> str:
        return self.address
