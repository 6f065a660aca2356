"""Permanent removal of soft-deleted rows."""

import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tabuh.clients import get_current_time
from tabuh.clock.trust import is_clock_trusted
from tabuh.database import db, list_models
from tabuh.jobs.celery_app import periodic_task
from tabuh.records.models import Record

logger = logging.getLogger(__name__)


@periodic_task(timedelta(minutes=1))
def purge_deleted_records() -> None:
    if not is_clock_trusted():
        return
    for model in list_models():
        if issubclass(model, Record) and model.retention is not None:
            cutoff = get_current_time() - model.retention
            for record in db.session.scalars(select(model).where(model.deleted_at < cutoff)).all():
                purge_record(record)


def purge_record(record: Record) -> None:
    try:
        db.session.delete(record)
        db.session.commit()
    except IntegrityError:
        db.session.rollback()
        logger.debug("Purge skipped a %s that is still referenced", type(record).__name__)
