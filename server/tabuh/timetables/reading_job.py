"""The background job that reads an import's file."""

from datetime import timedelta
from uuid import UUID

from tabuh.database import db
from tabuh.jobs.service import JobType
from tabuh.realtime.events import announce_change
from tabuh.timetables.draft import DraftRow
from tabuh.timetables.models import TimetableFailure, TimetableImport, TimetableImportStatus
from tabuh.timetables.reader_messages import PageImages, ReadingRequest
from tabuh.timetables.reader_process import run_reader
from tabuh.timetables.storage import PageVariant, get_upload_path, store_page


def set_status(
    record: TimetableImport, status: TimetableImportStatus, failure: TimetableFailure | None = None
) -> None:
    record.status, record.failure = status, failure
    announce_change(TimetableImport, str(record.id))


def read_import(import_id: str) -> None:
    record = db.session.get(TimetableImport, UUID(import_id))
    if record is None:
        return
    set_status(record, TimetableImportStatus.READING)
    record.read_page_count = 0
    db.session.commit()

    def store_progress(images: PageImages) -> None:
        store_page(record.id, images.page_index, PageVariant.ORIGINAL, images.original_jpeg)
        store_page(record.id, images.page_index, PageVariant.RECTIFIED, images.rectified_jpeg)
        record.read_page_count = images.page_index + 1
        db.session.commit()

    request = ReadingRequest(
        path=get_upload_path(record.id).resolve(), corners_by_page=record.load_draft().corners
    )
    timetable = run_reader(request, store_progress)

    db.session.refresh(record, with_for_update=True)
    draft = record.load_draft()
    if not draft.rows and timetable.prayer:
        draft.default_prayer = timetable.prayer
    if draft.month is None:
        draft.month, draft.year = timetable.month, timetable.year
    # Marking the corners of one page keeps the rows of the others, with their corrections.
    kept_pages = {row.region.page_index for row in draft.rows if row.region}
    draft.rows += [
        DraftRow(**dict(entry))
        for entry in timetable.entries
        if entry.region and entry.region.page_index not in kept_pages
    ]
    record.store_draft(draft)
    record.reading_count += 1
    if draft.rows:
        set_status(record, TimetableImportStatus.READY)
    else:
        set_status(record, TimetableImportStatus.FAILED, TimetableFailure.NOT_FOUND)


def fail_import(import_id: str) -> None:
    if record := db.session.get(TimetableImport, UUID(import_id)):
        set_status(record, TimetableImportStatus.FAILED, TimetableFailure.READER_ERROR)


# The second attempt covers a power cut.
READ_TIMETABLE = JobType(
    "read_timetable", read_import, fail_import, max_attempts=2, retry_delay=timedelta(seconds=5)
)


def enqueue_reading(record: TimetableImport) -> None:
    set_status(record, TimetableImportStatus.QUEUED)
    record.read_page_count = 0
    READ_TIMETABLE.enqueue(record.id)
