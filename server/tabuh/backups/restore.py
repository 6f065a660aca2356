"""The second step of a restore: replace the live data with the staged data in one transaction."""

import logging
import shutil
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, select

from tabuh.backups.archive import MEDIA_DIRECTORY_NAME, list_files, remove_directory
from tabuh.backups.dump import drop_staging_schema, is_staging_schema_current
from tabuh.backups.errors import RestoreDuringBroadcastError, RestoreNotReadyError
from tabuh.backups.models import Backup, BackupState, Restore, RestoreState
from tabuh.backups.service import BACKUP_JOB, take_pre_restore_backup
from tabuh.backups.staging import claim_backup_lock, get_staging_directory, list_source_keys
from tabuh.backups.tables import lock_all_tables, replace_all_rows, replace_content_rows
from tabuh.box.identity import (
    IDENTITY_DIRECTORY_NAME,
    read_identity,
    replace_identity,
)
from tabuh.box.network import format_join_link
from tabuh.changes.models import ChangeAction
from tabuh.changes.recording import record_change
from tabuh.cloud.link_code import parse_link_code
from tabuh.cloud.service import find_relay_access, save_link
from tabuh.database import Model, db, run_after_commit
from tabuh.jobs.service import JobType
from tabuh.live.status import find_open_session
from tabuh.media.storage import get_media_directory, sync_to_disk
from tabuh.realtime.events import announce_change
from tabuh.recovery.keys import set_current_key
from tabuh.settings import get_settings
from tabuh.tvs.models import Tv
from tabuh.users.models import JoinCode
from tabuh.users.service import select_enrolled_devices

logger = logging.getLogger(__name__)


def apply_restore(restore_id: UUID, kept_device_ids: Collection[UUID]) -> str | None:
    """Return the join link for the caller's phone after a takeover, else None."""
    claim_backup_lock()
    lock_all_tables()
    if find_open_session() is not None:
        raise RestoreDuringBroadcastError("A restore would end the running broadcast.")
    restore = db.session.get(Restore, restore_id)
    if restore is None or not is_staged(restore):
        raise RestoreNotReadyError(f"Restore {restore_id} is not staged.")
    # After a takeover the snapshot's key is in force, so it must also open the pre-restore backup.
    keys = list_source_keys(restore.recovery_key if restore.is_takeover else None)
    take_pre_restore_backup(keys)
    link_staged_media()
    join_link = None
    if restore.is_takeover:
        join_link = take_over_box(restore, keys[0], kept_device_ids)
    else:
        replace_content_rows(db.session.connection())
        resume_running_backups()
    db.session.execute(delete(Restore))
    drop_staging_schema(db.session.connection())
    announce_restore(restore)
    staging_directory = get_staging_directory()
    run_after_commit(lambda: remove_directory(staging_directory))
    return join_link


def is_staged(restore: Restore) -> bool:
    return (
        restore.state is RestoreState.READY
        and get_staging_directory().exists()
        and is_staging_schema_current(db.session.connection())
    )


def link_staged_media() -> None:
    """A file's name is its immutable id, so adding files is invisible until the commit."""
    for staged_directory in get_staging_directory().glob(f"{MEDIA_DIRECTORY_NAME}/*"):
        live_directory = get_media_directory(staged_directory.name)
        for path in list_files(staged_directory):
            # The staged file stays in place, so a failed restore can be confirmed again.
            link_path = get_staging_directory() / "link"
            link_path.unlink(missing_ok=True)
            link_path.hardlink_to(path)
            link_path.replace(live_directory / path.name)
        sync_to_disk(live_directory)


def resume_running_backups() -> None:
    """The restore replaced the Job table, which held any backup that was waiting for the lock."""
    for backup_id in db.session.scalars(select(Backup.id).filter_by(state=BackupState.RUNNING)):
        BACKUP_JOB.enqueue(backup_id)


def take_over_box(restore: Restore, key: str, kept_device_ids: Collection[UUID]) -> str:
    replace_all_rows(db.session.connection())
    db.session.expunge_all()
    revoke_unreviewed_access(kept_device_ids)
    # The snapshot can predate the key and the relay on the recovery sheet.
    set_current_key(key)
    if restore.link_code and (access := parse_link_code(restore.link_code)) != find_relay_access():
        save_link(access)
    schedule_identity_replacement()
    fingerprint = read_identity(get_staging_directory()).fingerprint
    return format_join_link(get_settings(), key, fingerprint)


def revoke_unreviewed_access(kept_device_ids: Collection[UUID]) -> None:
    for device in db.session.scalars(select_enrolled_devices()):
        device.revoked = device.id not in kept_device_ids
    for tv in db.session.scalars(select(Tv)).all():
        if not tv.is_main and tv.id not in kept_device_ids:
            db.session.delete(tv)
    # The old box may have redeemed these after the snapshot.
    for join_code in db.session.scalars(select(JoinCode).where(~JoinCode.used)).all():
        db.session.delete(join_code)


def get_pending_identity_directory() -> Path:
    return get_settings().data_directory / "pending-identity"


def schedule_identity_replacement() -> None:
    """Files cannot join the transaction, so a job committed with it completes the takeover."""
    directory = get_pending_identity_directory()
    remove_directory(directory)
    shutil.copytree(
        get_staging_directory() / IDENTITY_DIRECTORY_NAME, directory / IDENTITY_DIRECTORY_NAME
    )
    for path in list_files(directory):
        sync_to_disk(path)
    # The callback runs before the response, and the job covers a power cut in between.
    run_after_commit(install_pending_identity)
    IDENTITY_JOB.enqueue()


def install_pending_identity(_argument: str = "") -> None:
    directory = get_pending_identity_directory()
    if directory.exists():
        replace_identity(get_settings().data_directory, directory)
        remove_directory(directory)


def log_identity_failure(_argument: str) -> None:
    logger.error("The identity in %s was not installed.", get_pending_identity_directory())


def announce_restore(restore: Restore) -> None:
    changes = {"snapshotCreatedAt": {"before": None, "after": restore.snapshot_created_at}}
    record_change(Backup(id=restore.id), ChangeAction.RESTORE, changes)
    for mapper in Model.registry.mappers:
        announce_change(mapper.class_, "")


IDENTITY_JOB = JobType("install_identity", install_pending_identity, log_identity_failure)
