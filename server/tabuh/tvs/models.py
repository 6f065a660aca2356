from datetime import datetime, timedelta

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.records.models import SINGLETON_ID, VersionedModel

# A TV polls GET /display/status every 30 s, so this allows one missed poll.
ONLINE_TIMEOUT = timedelta(seconds=90)


class Tv(VersionedModel):
    """The row with SINGLETON_ID is the main TV. Deleting any other row revokes that follower."""

    __tablename__ = "tv"
    audience = (Permission.MANAGE_BOX, Permission.DISPLAY)
    unlogged_columns = frozenset({"last_seen", "pairing_code_hash", "pairing_expires_at"})

    # Empty for the main TV until it is renamed.
    name: Mapped[str] = mapped_column(default="")
    # Prayer tones, alarms and videos.
    sound_enabled: Mapped[bool] = mapped_column(default=True)
    # The main TV shares a hall with the microphone, so its default avoids acoustic feedback.
    live_sound_enabled: Mapped[bool] = mapped_column(default=False)
    paired_at: Mapped[datetime | None]
    last_seen: Mapped[datetime | None]
    pairing_code_hash: Mapped[str | None] = mapped_column(unique=True)
    pairing_expires_at: Mapped[datetime | None]

    @property
    def is_main(self) -> bool:
        return self.id == SINGLETON_ID

    @property
    def is_paired(self) -> bool:
        return self.is_main or self.paired_at is not None

    @property
    def is_online(self) -> bool:
        if self.last_seen is None:
            return False
        return abs(get_current_time() - self.last_seen) < ONLINE_TIMEOUT

    def get_summary(self) -> str:
        return self.name
