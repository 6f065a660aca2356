"""The second step of a restore: replace the live data with the staged data in one transaction."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete

from tabuh.backups.archive import MEDIA_DIRECTORY_NAME, list_files
from tabuh.backups.carry_over import carry_over_rows
from tabuh.backups.dump import drop_staging_schema, is_staging_schema_current
from tabuh.backups.errors import RestoreDuringBroadcastError, RestoreNotReadyError
from tabuh.backups.models import Backup, Restore, RestoreState
from tabuh.backups.service import take_pre_restore_backup
from tabuh.backups.staging import claim_backup_lock, get_staging_directory, list_source_keys
from tabuh.backups.tables import lock_all_tables, replace_content_rows
from tabuh.backups.takeover import take_over_box
from tabuh.box.files import sync_to_disk
from tabuh.changes.models import ChangeAction
from tabuh.changes.recording import record_change
from tabuh.database import db, list_models, run_after_commit
from tabuh.live.status import find_open_session
from tabuh.media.storage import get_media_directory, remove_directory
from tabuh.realtime.events import announce_change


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
    carry_over_rows(db.session.connection(), is_takeover=restore.is_takeover)
    join_link = None
    if restore.is_takeover:
        join_link = take_over_box(restore, keys[0], kept_device_ids)
    else:
        replace_content_rows(db.session.connection())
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
    link_path = get_staging_directory() / "link"
    for staged_directory in get_staging_directory().glob(f"{MEDIA_DIRECTORY_NAME}/*"):
        live_directory = get_media_directory(staged_directory.name)
        for path in list_files(staged_directory):
            # The staged file stays in place, so a failed restore can be confirmed again.
            link_path.unlink(missing_ok=True)
            link_path.hardlink_to(path)
            link_path.replace(live_directory / path.name)
        sync_to_disk(live_directory)


def announce_restore(restore: Restore) -> None:
    changes = {"snapshotCreatedAt": {"before": None, "after": restore.snapshot_created_at}}
    record_change(Backup(id=restore.id), ChangeAction.RESTORE, changes)
    for model in list_models():
        announce_change(model, "")
