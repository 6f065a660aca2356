from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabuh.database import Model


class ChangeAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    DELETE = "delete"
    RESTORE = "restore"
    CLOSE = "close"
    REOPEN = "reopen"
    PURGE = "purge"


class ChangeLog(Model):
    """Names are copied, not referenced, so that they outlive a purged user."""

    __tablename__ = "change_log"
    __table_args__ = (
        Index("ix_change_log_user", "user_id", "id"),
        Index("ix_change_log_device", "device_id", "id"),
        Index("ix_change_log_entity", "entity_id", "id"),
    )
    is_logged = False

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    at: Mapped[datetime] = mapped_column(index=True)
    # The four actor columns are null for a write by a job or a command.
    user_id: Mapped[UUID | None]
    user_name: Mapped[str | None]
    device_id: Mapped[UUID | None]
    device_name: Mapped[str | None]
    entity: Mapped[str]
    entity_id: Mapped[str]
    action: Mapped[ChangeAction]
    summary: Mapped[str]
    # {fieldName: {"before": value, "after": value}}
    changes: Mapped[dict[str, Any]]
