"""Removes old imports and their files. The sessions that they saved stay."""

import shutil
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tabuh.changes.models import ChangeAction
from tabuh.changes.recording import set_change_action
from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import acquire_transaction_lock, db
from tabuh.jobs.celery_app import periodic_task
from tabuh.timetables.models import TimetableImport
from tabuh.timetables.service import IMPORTS_LOCK
from tabuh.timetables.storage import get_imports_directory

RETENTION = timedelta(days=45)


@periodic_task(timedelta(hours=1))
def purge_timetable_imports() -> None:
    if not is_clock_trusted():
        return
    # The lock excludes an upload whose directory exists before its row is committed.
    acquire_transaction_lock(IMPORTS_LOCK)
    expired = select(TimetableImport).where(
        TimetableImport.opened_at < get_current_time() - RETENTION
    )
    for record in db.session.scalars(expired).all():
        set_change_action(record, ChangeAction.PURGE)
        db.session.delete(record)
    import_ids = set(db.session.scalars(select(TimetableImport.id)))
    for directory in get_imports_directory().glob("*"):
        if UUID(directory.name) not in import_ids:
            shutil.rmtree(directory)
    db.session.commit()
