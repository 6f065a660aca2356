"""The automatic update of this year's and next year's times from e-Solat."""

import logging
from datetime import timedelta

from sqlalchemy import exists, select

from tabuh.box.service import get_site_date
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.jobs.models import Job
from tabuh.jobs.service import JobType
from tabuh.prayer.esolat import EsolatError, fetch_year
from tabuh.prayer.import_schemas import PrayerUpdateOutcome as Outcome
from tabuh.prayer.import_schemas import PrayerUpdateStatus, PrayerYearOutcome
from tabuh.prayer.imports import hash_days, list_year_imports, lock_imports, store_import
from tabuh.prayer.models import PrayerImport, PrayerImportSource, PrayerUpdateState
from tabuh.prayer.repair import RepairedYear, repair_year
from tabuh.prayer.service import build_schedule, is_prayer_data_ending
from tabuh.prayer.settings import get_prayer_settings
from tabuh.prayer.times import list_year_dates
from tabuh.prayer.zones import is_malaysian_zone
from tabuh.realtime.events import announce_change
from tabuh.records.service import get_singleton

logger = logging.getLogger(__name__)

FAILURE_OUTCOMES = frozenset({Outcome.UNREACHABLE, Outcome.REFUSED, Outcome.INVALID_REPLY})
UPDATE_INTERVAL = timedelta(days=7)
EXPIRING_UPDATE_INTERVAL = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=30)


class UpdateFailedError(Exception):
    """Makes the job runner retry."""


def run_update(_argument: str) -> None:
    zone = get_prayer_settings().zone
    if zone is None or not is_malaysian_zone(zone):
        return
    year = get_site_date().year
    outcomes = [update_year(zone, year), update_year(zone, year + 1)]
    state = get_singleton(PrayerUpdateState, lock=True)
    state.zone, state.checked_at = zone, get_current_time()
    state.outcomes = [outcome.model_dump(mode="json") for outcome in outcomes]
    announce_update_status()
    db.session.commit()
    if has_failure(outcomes):
        raise UpdateFailedError(f"zone {zone}: {outcomes}")


def announce_update_status(_argument: str = "") -> None:
    announce_change(PrayerUpdateState, "")


UPDATE_JOB = JobType("update_prayer_times", run_update, on_failure=announce_update_status)


def has_failure(outcomes: list[PrayerYearOutcome]) -> bool:
    return any(item.outcome in FAILURE_OUTCOMES for item in outcomes)


def update_year(zone: str, year: int) -> PrayerYearOutcome:
    try:
        outcome = apply_year(zone, year, repair_year(fetch_year(zone, year)))
    except EsolatError as error:
        logger.info("e-Solat gave no times for zone %s, year %d: %s", zone, year, error)
        outcome = error.outcome
    db.session.commit()
    return PrayerYearOutcome(year=year, outcome=outcome)


def apply_year(zone: str, year: int, repaired: RepairedYear) -> Outcome:
    if not repaired.days:
        return Outcome.INVALID_REPLY
    lock_imports()
    imports = list_year_imports(zone, year)
    active_imports = [item for item in imports if not item.undone]
    content_hash = hash_days(repaired.days)
    if any(item.source is PrayerImportSource.CSV for item in active_imports):
        return Outcome.KEPT_UPLOAD
    if active_imports and active_imports[0].content_hash == content_hash:
        return Outcome.UNCHANGED
    automatic_imports = [item for item in imports if item.source is PrayerImportSource.AUTO]
    if any(item.undone and item.content_hash == content_hash for item in automatic_imports):
        return Outcome.KEPT_UNDO
    skipped_dates = set(list_year_dates(year)) - {day.date for day in repaired.days}
    prayer_import = PrayerImport(
        zone=zone,
        year=year,
        source=PrayerImportSource.AUTO,
        repairs=[repair.model_dump(mode="json") for repair in repaired.repairs],
        skipped_dates=sorted(map(str, skipped_dates)),
        derived_fields=sorted(repaired.derived_fields),
    )
    store_import(prayer_import, repaired.days)
    return Outcome.UPDATED


def request_update() -> None:
    UPDATE_JOB.enqueue()
    announce_update_status()


def get_update_status() -> PrayerUpdateStatus:
    """A job that waits to retry is not pending: its failure is the result to show."""
    state = get_singleton(PrayerUpdateState)
    is_current = state.zone == get_prayer_settings().zone
    is_pending = exists().where(Job.name == UPDATE_JOB.name, Job.retry_at.is_(None))
    return PrayerUpdateStatus(
        is_pending=db.session.scalar(select(is_pending)),
        checked_at=state.checked_at if is_current else None,
        outcomes=state.outcomes if is_current else [],
    )


def is_update_due() -> bool:
    settings, status = get_prayer_settings(), get_update_status()
    if not settings.auto_update or not is_malaysian_zone(settings.zone) or status.is_pending:
        return False
    if status.checked_at is None:
        return True
    # A negative age means that the clock was corrected since the last update.
    age = get_current_time() - status.checked_at
    return not timedelta(0) <= age < get_update_interval(status)


def get_update_interval(status: PrayerUpdateStatus) -> timedelta:
    if has_failure(status.outcomes):
        return RETRY_INTERVAL
    if is_prayer_data_ending(build_schedule().first_missing_date):
        return EXPIRING_UPDATE_INTERVAL
    return UPDATE_INTERVAL
