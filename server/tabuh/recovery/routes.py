from flask import Blueprint

from tabuh.access.permissions import Permission
from tabuh.access.principal import get_current_device
from tabuh.api.routing import declare_route
from tabuh.backups.models import BackupKind
from tabuh.backups.service import enqueue_backup
from tabuh.recovery.keys import rotate_key
from tabuh.recovery.schemas import RecoverySheet
from tabuh.recovery.service import issue_recovery_sheet

blueprint = Blueprint("recovery", __name__)


@declare_route(blueprint, "POST", "/recovery-sheet", Permission.MANAGE_BOX, local_only=True)
def create_recovery_sheet() -> RecoverySheet:
    return issue_recovery_sheet(get_current_device().user)


@declare_route(blueprint, "POST", "/recovery-key/rotate", Permission.MANAGE_BOX, local_only=True)
def rotate_recovery_key() -> RecoverySheet:
    rotate_key()
    # A backup moves every reachable repository to the current key.
    enqueue_backup(BackupKind.MANUAL)
    return issue_recovery_sheet(get_current_device().user)
