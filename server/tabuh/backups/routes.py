from uuid import UUID

from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.api.routing import declare_route
from tabuh.backups import staging
from tabuh.backups.models import BackupKind, RestoreState
from tabuh.backups.restore import apply_restore
from tabuh.backups.schemas import (
    BackupResponse,
    BackupStatus,
    RestoreConfirmation,
    RestoreRequest,
    RestoreResponse,
    RestoreResult,
    RestoreSource,
    RestoreStatus,
    SnapshotList,
)
from tabuh.backups.service import start_backup
from tabuh.backups.status import build_backup_status

blueprint = Blueprint("backups", __name__)


@declare_route(blueprint, "GET", "/backups", Permission.MANAGE_BOX)
def get_backup_status() -> BackupStatus:
    return build_backup_status()


@declare_route(blueprint, "POST", "/backups", Permission.MANAGE_BOX, status=202)
def create_backup() -> BackupResponse:
    return BackupResponse.model_validate(start_backup(BackupKind.MANUAL))


# POST keeps the recovery key out of URLs and logs.
@declare_route(blueprint, "POST", "/restore/snapshots", Permission.MANAGE_BOX, local_only=True)
def list_snapshots(body: RestoreSource) -> SnapshotList:
    return SnapshotList(items=staging.list_snapshots(body))


@declare_route(blueprint, "POST", "/restore", Permission.MANAGE_BOX, status=202, local_only=True)
def start_restore(body: RestoreRequest) -> RestoreResponse:
    return RestoreResponse.model_validate(staging.start_restore(body))


@declare_route(blueprint, "GET", "/restore", Permission.MANAGE_BOX, local_only=True)
def get_restore_status() -> RestoreStatus:
    restore = staging.find_restore()
    if restore is None:
        return RestoreStatus(restore=None)
    response = RestoreResponse.model_validate(restore)
    if restore.state is RestoreState.READY and restore.is_takeover:
        response.devices = staging.list_staged_devices()
    return RestoreStatus(restore=response)


@declare_route(blueprint, "DELETE", "/restore", Permission.MANAGE_BOX, local_only=True)
def cancel_restore() -> None:
    staging.discard_restore()


@declare_route(
    blueprint, "POST", "/restore/<uuid:id>/confirm", Permission.MANAGE_BOX, local_only=True
)
def confirm_restore(id: UUID, body: RestoreConfirmation) -> RestoreResult:
    return RestoreResult(join_link=apply_restore(id, set(body.kept_device_ids)))
