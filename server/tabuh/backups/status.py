"""The summary of backups that Settings, Home and box health show."""

from datetime import timedelta

from sqlalchemy import select

from tabuh.backups.locations import is_location_available
from tabuh.backups.models import Backup, BackupCopy, BackupLocation
from tabuh.backups.schemas import BackupLocationStatus, BackupResponse, BackupStatus
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.recovery.service import is_recovery_sheet_current

RECENT_BACKUP_COUNT = 7
MAX_OFF_BOX_AGE = timedelta(days=7)


def build_backup_status() -> BackupStatus:
    locations = [build_location_status(location) for location in BackupLocation]
    backups = db.session.scalars(
        select(Backup).order_by(Backup.created_at.desc()).limit(RECENT_BACKUP_COUNT)
    )
    return BackupStatus(
        locations=locations,
        recent_backups=[BackupResponse.model_validate(backup) for backup in backups],
        has_recent_off_box_copy=any(map(is_recent_off_box_copy, locations)),
        is_recovery_sheet_current=is_recovery_sheet_current(),
    )


def build_location_status(location: BackupLocation) -> BackupLocationStatus:
    latest_first = (
        select(BackupCopy)
        .where(BackupCopy.location == location)
        .order_by(BackupCopy.created_at.desc())
        .limit(1)
    )
    last_attempt = db.session.scalar(latest_first)
    last_success = db.session.scalar(latest_first.where(BackupCopy.error_code.is_(None)))
    return BackupLocationStatus(
        location=location,
        is_available=is_location_available(location),
        last_success_at=last_success.created_at if last_success else None,
        error_code=last_attempt.error_code if last_attempt else None,
    )


def is_recent_off_box_copy(status: BackupLocationStatus) -> bool:
    if status.location is BackupLocation.BOX or status.last_success_at is None:
        return False
    return get_current_time() - status.last_success_at < MAX_OFF_BOX_AGE
