"""The nightly backup, and removal of a staged restore that nobody confirmed."""

from datetime import datetime, time, timedelta

from sqlalchemy import exists, select

from tabuh.backups.models import Backup, BackupKind
from tabuh.backups.service import start_backup
from tabuh.backups.staging import discard_restore, find_restore
from tabuh.box.service import get_site_time_zone
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.users.join_codes import is_box_claimed

NIGHTLY_BACKUP_TIME = time(2, 30)
STAGED_RESTORE_LIFETIME = timedelta(days=1)


def get_latest_due_time(now: datetime) -> datetime:
    local_now = now.astimezone(get_site_time_zone())
    due_today = datetime.combine(local_now.date(), NIGHTLY_BACKUP_TIME, local_now.tzinfo)
    return due_today if due_today <= local_now else due_today - timedelta(days=1)


@periodic_task(timedelta(minutes=10))
def start_nightly_backup() -> None:
    """A box that was switched off at NIGHTLY_BACKUP_TIME catches up after it starts."""
    now = get_current_time()
    is_done = exists().where(
        Backup.kind == BackupKind.NIGHTLY, Backup.created_at.between(get_latest_due_time(now), now)
    )
    if is_box_claimed() and not db.session.scalar(select(is_done)):
        start_backup(BackupKind.NIGHTLY)
    db.session.commit()


@periodic_task(timedelta(hours=1))
def discard_abandoned_restore() -> None:
    restore = find_restore()
    if restore is not None and get_current_time() - restore.created_at > STAGED_RESTORE_LIFETIME:
        discard_restore()
        db.session.commit()
