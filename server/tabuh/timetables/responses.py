"""Builds the review of an import from its draft and the saved data."""

from datetime import date

from sqlalchemy import select

from tabuh.box.service import get_site_date
from tabuh.database import db
from tabuh.kuliah.models import Kitab, Speaker
from tabuh.timetables.clashes import mark_clashes
from tabuh.timetables.draft import Draft
from tabuh.timetables.models import TimetableImport, TimetableImportStatus
from tabuh.timetables.review import SavedNames, review_rows
from tabuh.timetables.row_dates import infer_year, suggest_month
from tabuh.timetables.schemas import (
    TimetableImportResponse,
    TimetableNameMatch,
    TimetablePage,
    TimetablePageImage,
    TimetableRowResponse,
)
from tabuh.timetables.storage import PageVariant, find_aspect_ratio


def load_saved_names() -> SavedNames:
    speakers, kitabs = (
        [
            TimetableNameMatch(id=record_id, name=name)
            for record_id, name in db.session.execute(
                select(model.id, column)
                .where(model.deleted_at.is_(None))
                .order_by(model.created_at.desc(), model.id)
            )
        ]
        for model, column in ((Speaker, Speaker.name), (Kitab, Kitab.title))
    )
    return SavedNames(speakers, kitabs)


def validate_draft(draft: Draft) -> list[TimetableRowResponse]:
    """Return the rows in date order. A row without a date stays after its predecessor."""
    rows = review_rows(draft, load_saved_names(), get_site_date())
    mark_clashes(draft.rows, rows)
    sort_dates, previous_date = {}, date.min
    for row in rows:
        sort_dates[row.id] = previous_date = row.date or previous_date
    return sorted(rows, key=lambda row: sort_dates[row.id])


def find_page_image(
    record: TimetableImport, page_index: int, variant: PageVariant
) -> TimetablePageImage | None:
    aspect_ratio = find_aspect_ratio(record.id, page_index, variant)
    query = f"variant={variant}&reading={record.reading_count}"
    url = f"/kuliah/imports/{record.id}/pages/{page_index}?{query}"
    return TimetablePageImage(url=url, aspect_ratio=aspect_ratio) if aspect_ratio else None


def format_year_month(year: int, month: int) -> str:
    return f"{year}-{month:02}"


def build_response(record: TimetableImport) -> TimetableImportResponse:
    draft, today = record.load_draft(), get_site_date()
    return TimetableImportResponse(
        id=record.id,
        file_name=record.file_name,
        status=record.status,
        opened_at=record.opened_at,
        failure=record.failure,
        read_page_count=record.read_page_count,
        pages=[
            TimetablePage(
                original=find_page_image(record, index, PageVariant.ORIGINAL),
                rectified=find_page_image(record, index, PageVariant.RECTIFIED),
            )
            for index in range(record.page_count)
        ],
        year_month=format_year_month(draft.year or infer_year(draft.month, today), draft.month)
        if draft.month
        else None,
        suggested_year_month=format_year_month(*suggest_month(draft, today)),
        default_prayer=draft.default_prayer,
        rows=validate_draft(draft) if record.status is TimetableImportStatus.READY else [],
    )
