"""The restore of another box's backup, which also replaces access, keys and the identity."""

import logging
import shutil
from collections.abc import Collection
from pathlib import Path
from uuid import UUID

from sqlalchemy import select

from tabuh.backups.archive import sync_files
from tabuh.backups.models import Restore
from tabuh.backups.staging import get_staging_directory
from tabuh.backups.tables import replace_all_rows
from tabuh.box.identity import (
    IDENTITY_DIRECTORY_NAME,
    read_identity,
    replace_identity,
)
from tabuh.box.network import format_join_link
from tabuh.cloud.link_code import parse_link_code
from tabuh.cloud.service import find_relay_access, save_link
from tabuh.database import db, run_after_commit
from tabuh.jobs.service import JobType
from tabuh.live.models import EndReason
from tabuh.live.service import request_stop
from tabuh.live.status import find_open_session
from tabuh.media.storage import remove_directory
from tabuh.recovery.keys import set_current_key
from tabuh.settings import get_settings
from tabuh.tvs.models import Tv
from tabuh.users.models import JoinCode
from tabuh.users.service import select_enrolled_devices

logger = logging.getLogger(__name__)


def take_over_box(restore: Restore, key: str, kept_device_ids: Collection[UUID]) -> str:
    replace_all_rows(db.session.connection())
    db.session.expunge_all()
    revoke_unreviewed_access(kept_device_ids)
    # Otherwise a broadcast that ran during the backup would go on air again.
    if session := find_open_session():
        request_stop(session, EndReason.ABANDONED)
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
    sync_files(directory)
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


IDENTITY_JOB = JobType("install_identity", install_pending_identity, log_identity_failure)
