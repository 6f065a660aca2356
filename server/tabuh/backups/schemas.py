from datetime import datetime
from uuid import UUID

from pydantic import Field

from tabuh.access.permissions import Role
from tabuh.api.schemas import Schema
from tabuh.backups.models import BackupKind, BackupLocation, BackupState, RestoreState
from tabuh.cloud.link_code import MAX_LINK_CODE_LENGTH


class BackupCopyResponse(Schema):
    location: BackupLocation
    error_code: str | None


class BackupResponse(Schema):
    id: UUID
    kind: BackupKind
    created_at: datetime
    state: BackupState
    size_bytes: int
    # restic has no unencrypted mode.
    encrypted: bool = True
    copies: list[BackupCopyResponse]


class BackupLocationStatus(Schema):
    location: BackupLocation
    # False if no USB drive is mounted, or no relay is linked.
    is_available: bool
    last_success_at: datetime | None
    # Set if the latest attempt failed.
    error_code: str | None


class BackupStatus(Schema):
    locations: list[BackupLocationStatus]
    recent_backups: list[BackupResponse]
    has_recent_off_box_copy: bool
    is_recovery_sheet_current: bool


class RestoreSource(Schema):
    location: BackupLocation
    # Both come from the recovery sheet. Omitted, this box's own key and relay apply.
    recovery_key: str | None = Field(None, max_length=40)
    link_code: str | None = Field(None, max_length=MAX_LINK_CODE_LENGTH)


class Snapshot(Schema):
    id: str
    created_at: datetime
    is_pre_restore: bool


class SnapshotList(Schema):
    items: list[Snapshot]


class RestoreRequest(RestoreSource):
    snapshot_id: str = Field(pattern=r"^[0-9a-f]{64}$")


class RestoredDevice(Schema):
    """A phone, or a follower TV, which has no user_name and role."""

    id: UUID
    name: str
    user_name: str | None = None
    role: Role | None = None
    last_seen: datetime | None


class RestoreResponse(Schema):
    id: UUID
    state: RestoreState
    error_code: str | None
    snapshot_created_at: datetime | None
    is_takeover: bool
    # The devices to review before a takeover.
    devices: list[RestoredDevice] = Field(default_factory=list)


class RestoreStatus(Schema):
    restore: RestoreResponse | None


class RestoreConfirmation(Schema):
    # In a takeover, every other device in the snapshot is revoked.
    kept_device_ids: list[UUID] = Field(default_factory=list, max_length=1000)


class RestoreResult(Schema):
    # After a takeover, the tabuh://join link that enrols this phone under the restored identity.
    join_link: str | None
