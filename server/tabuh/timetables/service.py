"""Creates an import and applies the user's corrections to its draft."""

import hashlib
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select

from tabuh.api.errors import InvalidRequestError, NotFoundError
from tabuh.box.service import get_site_date
from tabuh.clients import get_current_time
from tabuh.database import acquire_transaction_lock, db
from tabuh.media.storage import write_atomically
from tabuh.timetables.draft import Draft, DraftRow
from tabuh.timetables.errors import ImportNotEditableError
from tabuh.timetables.models import TimetableImport, TimetableImportStatus
from tabuh.timetables.reading_job import enqueue_reading
from tabuh.timetables.responses import validate_draft
from tabuh.timetables.row_dates import resolve_date
from tabuh.timetables.schemas import (
    TimetableClashChoice,
    TimetableClashResolution,
    TimetableCorners,
    TimetableRowFields,
)
from tabuh.timetables.storage import get_upload_path
from tabuh.timetables.uploads import count_pages

IMPORTS_LOCK = "timetable:imports"
MAX_FILE_NAME_LENGTH = 120
MAX_ROW_COUNT = 1000
FINISHED_STATUSES = (TimetableImportStatus.READY, TimetableImportStatus.FAILED)


def get_import(import_id: UUID, *, lock: bool = False) -> TimetableImport:
    record = db.session.get(
        TimetableImport, import_id, with_for_update=lock or None, populate_existing=lock
    )
    if record is None:
        raise NotFoundError(f"TimetableImport {import_id} does not exist.")
    return record


def open_import(source_path: Path, file_name: str, year_month: str | None) -> TimetableImport:
    """Start reading a new file, or return the import of an identical one."""
    page_count = count_pages(source_path)
    with source_path.open("rb") as file:
        file_hash = hashlib.file_digest(file, "sha256").hexdigest()
    acquire_transaction_lock(IMPORTS_LOCK)
    record = db.session.scalar(
        select(TimetableImport).filter_by(file_hash=file_hash).with_for_update()
    )
    is_new = record is None
    if record is None:
        record = TimetableImport(
            id=uuid4(),
            file_name=file_name[:MAX_FILE_NAME_LENGTH],
            file_hash=file_hash,
            page_count=page_count,
        )
        db.session.add(record)
    record.opened_at = get_current_time()
    draft = record.load_draft()
    if year_month:
        set_month(draft, year_month)
    record.store_draft(draft)

    # A restored backup has the row without the files.
    upload_path = get_upload_path(record.id)
    if is_new or record.status is TimetableImportStatus.FAILED or not upload_path.exists():
        upload_path.parent.mkdir(parents=True, exist_ok=True)
        with write_atomically(upload_path) as temporary_path:
            shutil.copyfile(source_path, temporary_path)
        enqueue_reading(record)
    db.session.flush()
    return record


@contextmanager
def edit_draft(record: TimetableImport) -> Iterator[Draft]:
    """The caller loaded record with lock=True."""
    if record.status not in FINISHED_STATUSES:
        raise ImportNotEditableError(f"TimetableImport {record.id} has status {record.status}.")
    draft = record.load_draft()
    yield draft
    record.store_draft(draft)


def set_month(draft: Draft, year_month: str) -> None:
    draft.year, draft.month = map(int, year_month.split("-"))


def get_row(draft: Draft, row_id: UUID) -> DraftRow:
    row = next((row for row in draft.rows if row.id == row_id), None)
    if row is None:
        raise NotFoundError(f"Row {row_id} does not exist.")
    return row


def put_row(draft: Draft, row_id: UUID, fields: TimetableRowFields) -> None:
    """Replace or add a row. The user has compared it with the picture, so it counts as checked."""
    if all(row.id != row_id for row in draft.rows):
        if len(draft.rows) >= MAX_ROW_COUNT:
            raise InvalidRequestError(f"An import holds at most {MAX_ROW_COUNT} rows.")
        draft.rows.append(DraftRow(id=row_id))
    row = get_row(draft, row_id)
    if (
        fields.date != resolve_date(row, draft, get_site_date())
        or row.weekday != fields.date.weekday()
    ):
        row.day, row.weekday, row.weekday_ordinal = fields.date.day, None, None
        # A date in the timetable's month follows a later change of that month.
        is_in_month = (fields.date.year, fields.date.month) == (draft.year, draft.month)
        row.year, row.month = (None, None) if is_in_month else (fields.date.year, fields.date.month)
    row.start_text, row.speaker_name = fields.start_text, fields.speaker_name
    row.kitab_title, row.topic = fields.kitab_title, fields.topic
    row.is_checked, row.is_excluded = True, False


def resolve_clashes(draft: Draft, resolution: TimetableClashResolution) -> None:
    clashes_by_row = {row.id: row.clashes for row in validate_draft(draft)}
    for row_id in resolution.row_ids:
        row = get_row(draft, row_id)
        session_ids = [session.id for session in clashes_by_row[row_id]]
        if resolution.choice is TimetableClashChoice.REPLACE:
            row.replaced_session_ids = session_ids
        else:
            row.kept_session_ids += session_ids


def mark_corners(record: TimetableImport, body: TimetableCorners) -> None:
    """Read the page again, which discards its rows."""
    if body.page_index >= record.page_count:
        raise InvalidRequestError(
            f"pageIndex is {body.page_index}, but the page count is {record.page_count}."
        )
    with edit_draft(record) as draft:
        draft.corners[body.page_index] = [(point.x, point.y) for point in body.corners]
        draft.rows = [
            row for row in draft.rows if not row.region or row.region.page_index != body.page_index
        ]
    enqueue_reading(record)
