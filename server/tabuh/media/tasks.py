"""Removal of files that no row references."""

import time
from datetime import timedelta

from sqlalchemy import ColumnElement, exists, or_, select

from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import Model, db
from tabuh.jobs.celery_app import periodic_task
from tabuh.media.models import MediaFile
from tabuh.media.purposes import PURPOSE_RULES, MediaKind
from tabuh.media.storage import (
    TEMPORARY_DIRECTORY_NAME,
    THUMBNAIL_DIRECTORY_NAME,
    get_media_directory,
    remove_files,
)
from tabuh.users.models import Device

# How long an upload may wait for its form to be saved.
UNATTACHED_RETENTION = timedelta(days=1)
STRAY_FILE_RETENTION = timedelta(days=1)
# A new database can replace a lost one, whose videos exist nowhere else and await a restore.
MIN_DATABASE_AGE = timedelta(days=30)
STORED_DIRECTORY_NAMES = (*MediaKind, THUMBNAIL_DIRECTORY_NAME)


def build_unreferenced_filters() -> list[ColumnElement[bool]]:
    return [
        ~exists().where(foreign_key.parent == MediaFile.id)
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaFile.__table__
    ]


@periodic_task(timedelta(minutes=1))
def purge_unreferenced_files() -> None:
    """A reference that commits concurrently fails the delete, before any file is removed."""
    if not is_clock_trusted():
        return
    purposes = [purpose for purpose, rules in PURPOSE_RULES.items() if not rules.is_permanent]
    is_expired = MediaFile.created_at < get_current_time() - UNATTACHED_RETENTION
    media_files = db.session.scalars(
        select(MediaFile)
        .where(MediaFile.purpose.in_(purposes))
        .where(or_(MediaFile.was_attached, is_expired), *build_unreferenced_filters())
        .with_for_update(skip_locked=True)
    ).all()
    for media_file in media_files:
        db.session.delete(media_file)
    db.session.commit()
    for media_file in media_files:
        remove_files(media_file)


@periodic_task(timedelta(hours=1))
def purge_stray_files() -> None:
    """Remove files without a row, which a power cut or a restore can leave."""
    # Unlike st_mtime, st_ctime is recent for a file that a restore has just written.
    cutoff = time.time() - STRAY_FILE_RETENTION.total_seconds()
    known_names = {str(media_key) for media_key in db.session.scalars(select(MediaFile.id))}
    stored_directory_names = () if is_database_new() else STORED_DIRECTORY_NAMES
    for directory_name in (TEMPORARY_DIRECTORY_NAME, *stored_directory_names):
        for path in get_media_directory(directory_name).iterdir():
            if path.stem not in known_names and path.stat().st_ctime < cutoff:
                path.unlink()


def is_database_new() -> bool:
    has_old_device = exists().where(Device.enrolled_at < get_current_time() - MIN_DATABASE_AGE)
    return not db.session.scalar(select(has_old_device))
