"""Creation of backups."""

import logging
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from tabuh.api.errors import ApiError
from tabuh.backups.archive import Archive, assemble_archive
from tabuh.backups.errors import (
    BackupFailedError,
    BackupNotFoundError,
    RepositoryLockedError,
    WrongRecoveryKeyError,
)
from tabuh.backups.locations import list_available_locations, locate_repository, prepare_for_writing
from tabuh.backups.models import Backup, BackupCopy, BackupKind, BackupLocation, BackupState
from tabuh.backups.restic import Repository
from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import acquire_transaction_lock, db
from tabuh.jobs.service import JobType
from tabuh.media.storage import check_free_space
from tabuh.realtime.events import announce_change
from tabuh.recovery.keys import get_current_key, list_keys

logger = logging.getLogger(__name__)

# Held while a repository, the dump directory or the staged restore is in use.
BACKUP_LOCK_NAME = "backup"
QUEUE_LOCK_NAME = "backup-queue"
# The share of stored data that each run reads back. The relay's share crosses the internet.
CHECKED_DATA_PERCENT = {BackupLocation.BOX: 100, BackupLocation.USB: 100, BackupLocation.RELAY: 10}


def find_running_backup() -> Backup | None:
    return db.session.scalar(select(Backup).where(Backup.state == BackupState.RUNNING))


def start_backup(kind: BackupKind) -> Backup:
    """Return the running backup if there is one, so that a repeated request adds nothing."""
    acquire_transaction_lock(QUEUE_LOCK_NAME)
    return find_running_backup() or enqueue_backup(kind)


def enqueue_backup(kind: BackupKind) -> Backup:
    # The key must be committed before it encrypts anything.
    get_current_key()
    backup = Backup(kind=kind)
    db.session.add(backup)
    db.session.flush()
    BACKUP_JOB.enqueue(backup.id)
    return backup


def run_backup(backup_id: str) -> None:
    acquire_transaction_lock(BACKUP_LOCK_NAME)
    backup = db.session.get(Backup, UUID(backup_id))
    # A restored Job row can name a backup that has since finished.
    if backup is None or backup.state is not BackupState.RUNNING:
        return
    keys, locations = list_keys(), list_available_locations()
    with (
        db.engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection,
        assemble_archive(connection) as archive,
    ):
        connection.rollback()
        copies = [store_copy(archive, location, keys, backup.kind) for location in locations]
    finish_backup(backup, archive.size_bytes, copies)


def take_pre_restore_backup(keys: Sequence[str]) -> None:
    """Store the locked tables in the first location that works, or raise."""
    copies: list[BackupCopy] = []
    with assemble_archive(db.session.connection()) as archive:
        for location in list_available_locations():
            copies.append(store_copy(archive, location, keys, BackupKind.PRE_RESTORE))
            if copies[-1].error_code is None:
                backup = Backup(kind=BackupKind.PRE_RESTORE)
                db.session.add(backup)
                finish_backup(backup, archive.size_bytes, copies)
                return
    raise BackupFailedError(f"The pre-restore backup failed with {copies[0].error_code}.")


def store_copy(
    archive: Archive, location: BackupLocation, keys: Sequence[str], kind: BackupKind
) -> BackupCopy:
    """keys is the current key followed by the retired ones. A failure is returned, not raised."""
    is_pre_restore = kind is BackupKind.PRE_RESTORE
    try:
        if location is BackupLocation.BOX:
            check_free_space(estimate_new_bytes(archive))
        with locate_repository(location, keys[0]) as repository:
            write_snapshot(repository, archive, keys[1:], is_pre_restore=is_pre_restore)
            # A restore blocks all writes meanwhile, so it leaves the check to the next backup.
            if not is_pre_restore:
                repository.check_integrity(CHECKED_DATA_PERCENT[location])
            # Under a clock that is behind, the newest snapshot would count as an old one.
            if kind is BackupKind.NIGHTLY and is_clock_trusted():
                repository.apply_retention()
    except ApiError as error:
        logger.warning("Backup to %s failed: %s", location, error)
        return BackupCopy(location=location, error_code=error.code)
    return BackupCopy(location=location, error_code=None)


def write_snapshot(
    repository: Repository, archive: Archive, retired_keys: Sequence[str], *, is_pre_restore: bool
) -> None:
    """Prepare repository only after a refusal, because each command spends 0.5 s on its key."""
    arguments = (archive.base_directory, archive.paths, get_current_time())
    try:
        repository.create_snapshot(*arguments, is_pre_restore=is_pre_restore)
    except (BackupNotFoundError, RepositoryLockedError, WrongRecoveryKeyError):
        prepare_for_writing(repository, retired_keys)
        repository.create_snapshot(*arguments, is_pre_restore=is_pre_restore)


def estimate_new_bytes(archive: Archive) -> int:
    is_stored = (BackupCopy.location == BackupLocation.BOX) & BackupCopy.error_code.is_(None)
    stored_bytes = db.session.scalar(
        select(Backup.size_bytes)
        .where(Backup.copies.any(is_stored))
        .order_by(Backup.created_at.desc())
        .limit(1)
    )
    return max(0, archive.size_bytes - (stored_bytes or 0))


def finish_backup(backup: Backup, size_bytes: int, copies: list[BackupCopy]) -> None:
    success_count = sum(copy.error_code is None for copy in copies)
    if success_count == 0:
        backup.state = BackupState.FAILED
    else:
        is_complete = success_count == len(copies)
        backup.state = BackupState.SUCCEEDED if is_complete else BackupState.PARTIAL
    backup.size_bytes = size_bytes
    backup.copies = copies
    db.session.flush()
    announce_change(Backup, str(backup.id))


def mark_backup_failed(backup_id: str) -> None:
    backup = db.session.get(Backup, UUID(backup_id))
    if backup is not None and backup.state is BackupState.RUNNING:
        copy = BackupCopy(location=BackupLocation.BOX, error_code=BackupFailedError.code)
        finish_backup(backup, 0, [copy])


BACKUP_JOB = JobType("backup", run_backup, mark_backup_failed)
