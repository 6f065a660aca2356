from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tabuh.access.permissions import Permission
from tabuh.clients import get_current_time
from tabuh.database import Model


class BackupLocation(StrEnum):
    BOX = "box"
    USB = "usb"
    RELAY = "relay"


class BackupKind(StrEnum):
    NIGHTLY = "nightly"
    MANUAL = "manual"
    PRE_RESTORE = "preRestore"


class BackupState(StrEnum):
    RUNNING = "running"
    SUCCEEDED = "succeeded"
    # At least one location has a copy, and at least one failed.
    PARTIAL = "partial"
    FAILED = "failed"


class RestoreState(StrEnum):
    PREPARING = "preparing"
    READY = "ready"
    FAILED = "failed"


class BackupCopy(Model):
    """The result of storing and checking one backup in one location."""

    __tablename__ = "backup_copy"
    is_logged = False

    backup_id: Mapped[UUID] = mapped_column(
        ForeignKey("backup.id", ondelete="CASCADE"), primary_key=True
    )
    location: Mapped[BackupLocation] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # An API error code. None means success.
    error_code: Mapped[str | None]


class Backup(Model):
    """One run. The repositories, not this table, determine what can be restored."""

    __tablename__ = "backup"
    audience = (Permission.MANAGE_BOX,)
    unlogged_columns = frozenset({"state", "size_bytes"})

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    kind: Mapped[BackupKind]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)
    state: Mapped[BackupState] = mapped_column(default=BackupState.RUNNING)
    # Before compression and deduplication.
    size_bytes: Mapped[int] = mapped_column(BigInteger, default=0)

    copies: Mapped[list[BackupCopy]] = relationship(lazy="selectin", cascade="all, delete-orphan")


class Restore(Model):
    """A restore that is being staged or awaits confirmation. The table has at most one row."""

    __tablename__ = "restore"
    audience = (Permission.MANAGE_BOX,)
    is_logged = False

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    location: Mapped[BackupLocation]
    snapshot_id: Mapped[str]
    # None selects this box's own key or relay.
    recovery_key: Mapped[str | None]
    link_code: Mapped[str | None]
    state: Mapped[RestoreState] = mapped_column(default=RestoreState.PREPARING)
    error_code: Mapped[str | None]
    # The next two are set when state becomes READY.
    snapshot_created_at: Mapped[datetime | None]
    # True if the snapshot is another box's, whose identity and users then replace this box's.
    is_takeover: Mapped[bool] = mapped_column(default=False)
