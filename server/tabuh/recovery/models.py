from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model


class RecoveryKey(Model):
    """A retired key is kept only to re-encrypt a repository that was absent at the rotation."""

    __tablename__ = "recovery_key"
    audience = (Permission.MANAGE_BOX,)
    unlogged_columns = frozenset({"key", "sheet_user_id", "sheet_link_id"})

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Stored readable because unattended backups need it as their password.
    key: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    retired_at: Mapped[datetime | None]
    last_used_at: Mapped[datetime | None]
    # When the latest recovery sheet was issued, to whom, and which CloudLink it names.
    sheet_issued_at: Mapped[datetime | None]
    sheet_user_id: Mapped[UUID | None]
    sheet_link_id: Mapped[UUID | None]
