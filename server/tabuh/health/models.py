from datetime import datetime

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.api.schemas import Language
from tabuh.records.models import VersionedModel


class MailPreference(VersionedModel):
    """The table has one row."""

    __tablename__ = "mail_preference"
    audience = (Permission.MANAGE_BOX,)
    unlogged_columns = frozenset({"last_sent_at", "mailed_warnings"})

    # Empty turns warning mail off.
    recipient: Mapped[str] = mapped_column(default="")
    language: Mapped[Language] = mapped_column(default=Language.MALAY)
    last_sent_at: Mapped[datetime | None]
    # The HealthWarning values in the latest mail.
    mailed_warnings: Mapped[list[str]] = mapped_column(JSONB, default=[])

    def get_summary(self) -> str:
        return self.recipient
