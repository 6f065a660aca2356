"""The first step of a restore: download, verify and migrate a snapshot beside the live data."""

import logging
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from functools import partial
from pathlib import Path
from uuid import UUID

from sqlalchemy import func, select

from tabuh.access.codes import CODE_ALPHABET, normalize_code
from tabuh.api.errors import ApiError
from tabuh.backups.archive import (
    DUMP_DIRECTORY_NAME,
    recreate_directory,
    sync_files,
)
from tabuh.backups.dump import drop_staging_schema, load_staging_schema
from tabuh.backups.errors import (
    BackupFailedError,
    BoxBusyError,
    WrongRecoveryKeyError,
)
from tabuh.backups.locations import ResultT, locate_repository, open_with_any_key
from tabuh.backups.models import Restore, RestoreState
from tabuh.backups.restic import Repository
from tabuh.backups.schemas import RestoredDevice, RestoreRequest, RestoreSource, Snapshot
from tabuh.backups.service import BACKUP_LOCK_NAME
from tabuh.backups.tables import get_staged_table
from tabuh.box.identity import get_identity, read_identity
from tabuh.cloud.link_code import parse_link_code
from tabuh.database import Model, acquire_transaction_lock, db
from tabuh.jobs.service import JobType
from tabuh.media.storage import check_free_space, remove_directory
from tabuh.realtime.events import announce_change
from tabuh.recovery.keys import is_recovery_key, list_keys
from tabuh.settings import get_settings

logger = logging.getLogger(__name__)


def get_staging_directory() -> Path:
    return get_settings().data_directory.resolve() / "restore"


def find_restore() -> Restore | None:
    return db.session.scalar(select(Restore))


def claim_backup_lock() -> None:
    """Take the backup lock without waiting, because a backup can hold it for minutes."""
    lock_key = func.hashtextextended(BACKUP_LOCK_NAME, 0)
    if not db.session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
        raise BoxBusyError("A backup or a restore is running.")


def list_source_keys(recovery_key: str | None) -> list[str]:
    if recovery_key is None:
        return list_keys()
    key = normalize_code(recovery_key)
    if not is_recovery_key(key) or not set(key) <= set(CODE_ALPHABET):
        raise WrongRecoveryKeyError("recoveryKey does not have the form of a recovery key.")
    return [key]


@contextmanager
def open_source(
    source: RestoreSource, read: Callable[[Repository], ResultT]
) -> Iterator[tuple[Repository, ResultT]]:
    """read is the command that tests each key, since a separate one would derive it again."""
    keys = list_source_keys(source.recovery_key)
    relay_access = parse_link_code(source.link_code) if source.link_code else None
    with locate_repository(source.location, keys[0], relay_access) as repository:
        yield open_with_any_key(repository, keys, read)


def list_snapshots(source: RestoreSource) -> list[Snapshot]:
    with open_source(source, Repository.list_snapshots) as (_, snapshots):
        return snapshots


def start_restore(body: RestoreRequest) -> Restore:
    discard_restore()
    restore = Restore(**body.model_dump())
    db.session.add(restore)
    db.session.flush()
    STAGING_JOB.enqueue(restore.id)
    return restore


def discard_restore() -> None:
    claim_backup_lock()
    if restore := find_restore():
        db.session.delete(restore)
    remove_staged_data()


def remove_staged_data() -> None:
    drop_staging_schema(db.session.connection())
    remove_directory(get_staging_directory())


def run_staging(restore_id: str) -> None:
    acquire_transaction_lock(BACKUP_LOCK_NAME)
    restore = db.session.get(Restore, UUID(restore_id))
    if restore is None:
        return
    try:
        stage_snapshot(restore)
    except ApiError as error:
        logger.warning("Staging snapshot %s failed: %s", restore.snapshot_id, error)
        mark_staging_failed(restore_id, error.code)
    else:
        restore.state = RestoreState.READY
        announce_change(Restore, restore_id)


def stage_snapshot(restore: Restore) -> None:
    directory = get_staging_directory()
    recreate_directory(directory)
    inspect_snapshot = partial(Repository.inspect_snapshot, snapshot_id=restore.snapshot_id)
    source = RestoreSource.model_validate(restore)
    with open_source(source, inspect_snapshot) as (repository, snapshot):
        check_free_space(snapshot.size_bytes)
        repository.extract_snapshot(restore.snapshot_id, directory)
    with ThreadPoolExecutor() as executor, db.engine.begin() as connection:
        synchronization = executor.submit(sync_files, directory)
        load_staging_schema(connection, directory / DUMP_DIRECTORY_NAME)
        synchronization.result()
    restore.snapshot_created_at = snapshot.created_at
    # A box that lost only its database still has the identity, but has a new key.
    is_own_key = repository.key in list_keys()
    is_own_identity = read_identity(directory).fingerprint == get_identity().fingerprint
    restore.is_takeover = not (is_own_key and is_own_identity)


def mark_staging_failed(restore_id: str, error_code: str = BackupFailedError.code) -> None:
    if restore := db.session.get(Restore, UUID(restore_id)):
        restore.state, restore.error_code = RestoreState.FAILED, error_code
        remove_staged_data()
        announce_change(Restore, restore_id)


def list_staged_devices() -> list[RestoredDevice]:
    device, user, tv = (
        get_staged_table(Model.metadata.tables[name]).c for name in ("device", "user", "tv")
    )
    phones = db.session.execute(
        select(device.id, device.name, device.last_seen, user.role)
        .add_columns(user.display_name.label("user_name"))
        .where(device.user_id == user.id, ~device.revoked)
        .order_by(user.display_name, device.name)
    )
    followers = db.session.execute(
        select(tv.id, tv.name, tv.last_seen).where(tv.paired_at.is_not(None)).order_by(tv.name)
    )
    return [RestoredDevice.model_validate(row) for row in (*phones, *followers)]


STAGING_JOB = JobType("stage_restore", run_staging, mark_staging_failed, max_attempts=2)
