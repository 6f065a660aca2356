"""Compares valid rows with the saved sessions and with each other."""

from collections import defaultdict
from datetime import date

from tabuh.database import db
from tabuh.kuliah.models import KuliahSession, SessionStatus
from tabuh.kuliah.schemas import KuliahSessionResponse
from tabuh.prayer.anchors import PrayerAnchor
from tabuh.prayer.service import list_prayer_days
from tabuh.prayer.times import parse_time
from tabuh.records.dates import NOMINAL_START_TIMES
from tabuh.records.service import select_records
from tabuh.timetables.draft import DraftRow
from tabuh.timetables.schemas import (
    TimetableNameMatch,
    TimetableRowError,
    TimetableRowResponse,
    TimetableRowStatus,
    TimetableRowWarning,
)

DEFAULT_DURATION_MINUTES = 60

Scheduled = TimetableRowResponse | KuliahSession


def get_prayer_minutes(prayer: PrayerAnchor, day: date) -> int:
    prayer_day = next(iter(list_prayer_days(day, day)), None)
    return parse_time(getattr(prayer_day, prayer, None) or NOMINAL_START_TIMES[prayer])


def get_interval(item: Scheduled, day: date) -> tuple[int, int]:
    """Return minutes since midnight. A Maghrib kuliah runs until Isyak."""
    if item.after_prayer:
        start = get_prayer_minutes(item.after_prayer, day)
    else:
        start = parse_time(item.start_time or "00:00")
    if item.after_prayer is PrayerAnchor.MAGHRIB:
        return start, get_prayer_minutes(PrayerAnchor.ISYAK, day)
    if item.end_time and not item.after_prayer:
        return start, parse_time(item.end_time)
    return start, start + DEFAULT_DURATION_MINUTES


def is_simultaneous(first: Scheduled, second: Scheduled, day: date) -> bool:
    if first.after_prayer and second.after_prayer:
        return first.after_prayer is second.after_prayer
    first_start, first_end = get_interval(first, day)
    second_start, second_end = get_interval(second, day)
    return first_start < second_end and second_start < first_end


def is_same_reference(match: TimetableNameMatch | None, saved_id: object) -> bool:
    return saved_id is None if match is None else match.id is not None and match.id == saved_id


def is_already_saved(row: TimetableRowResponse, session: KuliahSession) -> bool:
    """The saved session may have a kitab or a topic that the timetable does not print."""
    return (
        (row.after_prayer, row.start_time) == (session.after_prayer, session.start_time)
        and row.end_time in (None, session.end_time)
        and is_same_reference(row.speaker, session.speaker_id)
        and (row.kitab is None or is_same_reference(row.kitab, session.kitab_id))
        and row.topic.casefold() in ("", session.topic.casefold())
    )


def has_same_content(first: TimetableRowResponse, second: TimetableRowResponse) -> bool:
    fields = {"after_prayer", "start_time", "end_time", "speaker", "kitab", "topic"}
    return first.model_dump(include=fields) == second.model_dump(include=fields)


def check_day(
    day: date, rows: list[tuple[DraftRow, TimetableRowResponse]], sessions: list[KuliahSession]
) -> None:
    # A session that one row already describes does not clash with the timetable's other rows.
    other_sessions = [
        session
        for session in sessions
        if session.status is SessionStatus.SCHEDULED
        and not any(is_already_saved(row, session) for _, row in rows)
    ]
    for index, (draft_row, row) in enumerate(rows):
        earlier_rows = [other for _, other in rows[:index]]
        if any(is_already_saved(row, session) for session in sessions) or any(
            has_same_content(row, other) for other in earlier_rows
        ):
            row.status, row.warnings = TimetableRowStatus.DUPLICATE, []
            continue
        if not draft_row.is_checked and any(
            is_simultaneous(row, other, day) for other in earlier_rows
        ):
            row.warnings.append(TimetableRowWarning.SAME_START)
        row.clashes = [
            KuliahSessionResponse.model_validate(session)
            for session in other_sessions
            if session.id not in draft_row.kept_session_ids and is_simultaneous(row, session, day)
        ]
        if any(session.id not in draft_row.replaced_session_ids for session in row.clashes):
            row.status, row.errors = TimetableRowStatus.INVALID, [TimetableRowError.CLASH]


def mark_clashes(draft_rows: list[DraftRow], rows: list[TimetableRowResponse]) -> None:
    """Update the status, errors, warnings and clashes of the valid rows in place."""
    rows_by_date = defaultdict(list)
    for draft_row, row in zip(draft_rows, rows, strict=True):
        if row.date and row.status is TimetableRowStatus.VALID:
            rows_by_date[row.date].append((draft_row, row))
    sessions_by_date = defaultdict(list)
    for session in db.session.scalars(
        select_records(KuliahSession).where(KuliahSession.date.in_(rows_by_date))
    ):
        sessions_by_date[session.date].append(session)
    for day, day_rows in rows_by_date.items():
        check_day(day, day_rows, sessions_by_date[day])
