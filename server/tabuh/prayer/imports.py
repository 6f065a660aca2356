"""Storing and undoing imports. Rows are never overwritten, so undo works in any order."""

import hashlib
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import insert, select

from tabuh.api.errors import NotFoundError
from tabuh.database import acquire_transaction_lock, db
from tabuh.prayer.models import PrayerDay, PrayerImport
from tabuh.prayer.times import TIME_FIELDS, DayTimes, format_time


def lock_imports() -> None:
    """Serialize uploads, undos and automatic updates, whose decisions depend on each other."""
    acquire_transaction_lock("prayer-imports")


def build_day_rows(days: list[DayTimes]) -> list[dict[str, object]]:
    return [
        {"date": day.date, "hijri_date": day.hijri_date}
        | {field: format_time(day.times[field]) for field in TIME_FIELDS}
        for day in days
    ]


def hash_days(days: list[DayTimes]) -> str:
    return hashlib.sha256(to_json(build_day_rows(days))).hexdigest()


def list_year_imports(zone: str, year: int) -> list[PrayerImport]:
    """Newest first."""
    statement = select(PrayerImport).filter_by(zone=zone, year=year)
    return list(db.session.scalars(statement.order_by(PrayerImport.sequence.desc())))


def store_import(prayer_import: PrayerImport, days: list[DayTimes]) -> PrayerImport:
    prayer_import.rows = len(days)
    prayer_import.content_hash = hash_days(days)
    db.session.add(prayer_import)
    db.session.flush()
    rows = [row | {"import_id": prayer_import.id} for row in build_day_rows(days)]
    db.session.execute(insert(PrayerDay), rows)
    return prayer_import


def undo_import(import_id: UUID) -> PrayerImport:
    lock_imports()
    prayer_import = db.session.get(PrayerImport, import_id)
    if prayer_import is None:
        raise NotFoundError(f"PrayerImport {import_id} does not exist.")
    prayer_import.undone = True
    return prayer_import
