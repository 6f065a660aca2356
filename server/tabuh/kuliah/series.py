"""Writes that affect several sessions of a series.

The series and the addressed session are in the change log. The other sessions are written in bulk.
"""

from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Update, insert, update

from tabuh.api.errors import InvalidRequestError, create_field_error
from tabuh.api.schemas import MAX_DATE
from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.kuliah.models import KuliahSeries, KuliahSession, RepeatRule
from tabuh.kuliah.recurrence import is_last_weekday_of_month, list_occurrences
from tabuh.kuliah.schemas import KuliahFollowingUpdate, KuliahSeriesCreate
from tabuh.kuliah.service import (
    DETAIL_COLUMN_GROUPS,
    SPEAKER_GROUP,
    check_changed_references,
    list_changed_groups,
)
from tabuh.realtime.events import announce_change
from tabuh.records import service as records

# Sessions are stored this far ahead. A periodic task extends each series.
GENERATION_HORIZON = timedelta(days=366)


def create_series(body: KuliahSeriesCreate) -> KuliahSeries:
    check_first_date(body)
    series = records.build_record(KuliahSeries, body)
    check_changed_references(series)
    db.session.add(series)
    db.session.flush()
    generate_sessions(series)
    return series


def check_first_date(body: KuliahSeriesCreate) -> None:
    if body.date < get_site_date() - GENERATION_HORIZON:
        raise create_field_error(
            "date", f"{body.date} is more than {GENERATION_HORIZON.days} days in the past"
        )
    if body.repeat is RepeatRule.MONTHLY_LAST and not is_last_weekday_of_month(body.date):
        raise create_field_error("date", f"{body.date} is not the last {body.date:%A} of its month")


def generate_sessions(series: KuliahSeries) -> None:
    """Store the occurrences between series.generated_until and the horizon."""
    horizon = max(get_site_date(), series.date) + GENERATION_HORIZON
    last_date = min(horizon, series.until or MAX_DATE)
    generated_until = series.generated_until or date.min
    if last_date <= generated_until:
        return
    details = {name: getattr(series, name) for group in DETAIL_COLUMN_GROUPS for name in group}
    rows = [
        {**details, "date": day, "series_id": series.id}
        for day in list_occurrences(series.repeat, series.date, last_date)
        if day > generated_until
    ]
    series.generated_until = last_date
    if rows:
        db.session.execute(insert(KuliahSession).execution_options(skip_change_log=True), rows)
        announce_change(KuliahSession, str(series.id))


def update_following(
    session_id: UUID, body: KuliahFollowingUpdate, *, includes_speaker: bool
) -> KuliahSession:
    """Apply the details that body changes to the session and to the later ones of its series."""
    session, series = lock_session_and_series(session_id)
    later_sessions = build_later_update(session).where(KuliahSession.deleted_at.is_(None))
    records.apply_update(session, body)
    check_changed_references(session)
    groups = {*list_changed_groups(session), *([SPEAKER_GROUP] if includes_speaker else [])}
    for group in groups:
        values = {name: getattr(session, name) for name in group}
        session.overridden_columns = sorted({*session.overridden_columns} - {*group})
        for name, value in values.items():
            setattr(series, name, value)
        is_overridden = KuliahSession.overridden_columns.overlap(group)
        db.session.execute(later_sessions.where(~is_overridden).values(values))
    records.flush_record(session)
    return session


def delete_following(session_id: UUID) -> None:
    """Delete the session and the later ones of its series, and stop the series."""
    session, series = lock_session_and_series(session_id, include_deleted=True)
    if session.deleted_at is not None:
        return
    records.mark_deleted(session)
    series.stopped_at = series.stopped_at or session.deleted_at
    statement = build_later_update(session).where(KuliahSession.deleted_at.is_(None))
    db.session.execute(statement.values(deleted_at=session.deleted_at))


def restore_following(session_id: UUID) -> KuliahSession:
    """Undo delete_following. Sessions that were deleted separately stay deleted."""
    session, series = lock_session_and_series(session_id, include_deleted=True)
    if session.deleted_at is not None:
        if series.stopped_at == session.deleted_at:
            series.stopped_at = None
        statement = build_later_update(session).where(
            KuliahSession.deleted_at == session.deleted_at
        )
        db.session.execute(statement.values(deleted_at=None))
        session.deleted_at = None
        db.session.flush()
    return session


def lock_session_and_series(
    session_id: UUID, *, include_deleted: bool = False
) -> tuple[KuliahSession, KuliahSeries]:
    """Lock the series first, so that concurrent writes to one series cannot deadlock."""
    series_id = records.get_record(KuliahSession, session_id, include_deleted=True).series_id
    if series_id is None:
        raise InvalidRequestError(f"KuliahSession {session_id} does not belong to a series.")
    series = records.get_record(KuliahSeries, series_id, lock=True)
    session = records.get_record(
        KuliahSession, session_id, lock=True, include_deleted=include_deleted
    )
    return session, series


def build_later_update(session: KuliahSession) -> Update:
    return (
        update(KuliahSession)
        .where(
            KuliahSession.series_id == session.series_id,
            KuliahSession.date >= session.date,
            KuliahSession.id != session.id,
        )
        .values(version=KuliahSession.version + 1)
        .execution_options(skip_change_log=True, synchronize_session=False, autoflush=False)
    )
