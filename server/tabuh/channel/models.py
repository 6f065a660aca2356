from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.channel.errors import PlatformFailure
from tabuh.records.models import VersionedModel


class Channel(VersionedModel):
    """The site's Google client and the channel that it may publish to. A singleton."""

    __tablename__ = "channel"
    audience = (Permission.BROADCAST, Permission.MANAGE_CHANNEL)
    unlogged_columns = frozenset(
        {"client_secret", "refresh_token", "device_code", "user_code", "verification_url"}
        | {"code_expires_at", "next_poll_at", "poll_interval_seconds", "failure"}
    )

    client_id: Mapped[str] = mapped_column(default="")
    client_secret: Mapped[str] = mapped_column(default="")
    # Set while a channel is connected.
    title: Mapped[str | None]
    refresh_token: Mapped[str | None]
    # Why the channel is not connected.
    failure: Mapped[PlatformFailure | None]
    # Set while the Administrator has yet to enter user_code at Google.
    device_code: Mapped[str | None]
    user_code: Mapped[str | None]
    verification_url: Mapped[str | None]
    code_expires_at: Mapped[datetime | None]
    next_poll_at: Mapped[datetime | None]
    poll_interval_seconds: Mapped[int] = mapped_column(default=5)

    @property
    def is_connected(self) -> bool:
        return self.refresh_token is not None

    def get_summary(self) -> str:
        return self.title or "YouTube"
