from pathlib import Path
from uuid import UUID

from flask import Blueprint, Response, send_file
from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.errors import NotFoundError
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.media.purposes import MAX_BYTES_BY_KIND, MediaKind
from tabuh.media.routes import MULTIPART_OVERHEAD_BYTES
from tabuh.timetables import service
from tabuh.timetables.models import TimetableImport, TimetableImportStatus
from tabuh.timetables.responses import build_response
from tabuh.timetables.saving import save_valid_rows
from tabuh.timetables.schemas import (
    TimetableClashResolution,
    TimetableCorners,
    TimetableImportList,
    TimetableImportResponse,
    TimetableImportUpdate,
    TimetablePageQuery,
    TimetableRowExclusion,
    TimetableRowFields,
    TimetableSaveResult,
    TimetableUploadForm,
)
from tabuh.timetables.storage import get_page_path

blueprint = Blueprint("timetables", __name__)

ACCESS = Permission.EDIT_CONTENT
IMPORT_PATH = "/kuliah/imports/<uuid:id>"
MAX_UPLOAD_BYTES = MAX_BYTES_BY_KIND[MediaKind.IMAGE] + MULTIPART_OVERHEAD_BYTES
UNSAVED_IMPORT_LIMIT = 3


@declare_route(
    blueprint, "POST", "/kuliah/imports", ACCESS, status=201, max_body_bytes=MAX_UPLOAD_BYTES
)
def create_timetable_import(form: TimetableUploadForm) -> TimetableImportResponse:
    form.file.stream.flush()
    source_path = Path(form.file.stream.name)
    return build_response(
        service.open_import(source_path, form.file.filename or "", form.year_month)
    )


@declare_route(blueprint, "GET", "/kuliah/imports", ACCESS)
def list_unsaved_timetable_imports() -> TimetableImportList:
    statement = (
        select(TimetableImport)
        .where(
            TimetableImport.saved_at.is_(None),
            TimetableImport.status != TimetableImportStatus.FAILED,
        )
        .order_by(TimetableImport.opened_at.desc())
        .limit(UNSAVED_IMPORT_LIMIT)
    )
    return TimetableImportList.model_validate({"items": db.session.scalars(statement).all()})


@declare_route(blueprint, "GET", IMPORT_PATH, ACCESS)
def get_timetable_import(id: UUID) -> TimetableImportResponse:
    return build_response(service.get_import(id))


@declare_route(blueprint, "PUT", IMPORT_PATH, ACCESS)
def update_timetable_import(id: UUID, body: TimetableImportUpdate) -> TimetableImportResponse:
    record = service.get_import(id, lock=True)
    with service.edit_draft(record) as draft:
        draft.default_prayer = body.default_prayer or draft.default_prayer
        if body.year_month:
            service.set_month(draft, body.year_month)
    return build_response(record)


@declare_route(blueprint, "PUT", f"{IMPORT_PATH}/rows/<uuid:row_id>", ACCESS)
def put_timetable_row(id: UUID, row_id: UUID, body: TimetableRowFields) -> TimetableImportResponse:
    record = service.get_import(id, lock=True)
    with service.edit_draft(record) as draft:
        service.put_row(draft, row_id, body)
    return build_response(record)


@declare_route(blueprint, "PUT", f"{IMPORT_PATH}/rows/<uuid:row_id>/exclusion", ACCESS)
def set_timetable_row_exclusion(
    id: UUID, row_id: UUID, body: TimetableRowExclusion
) -> TimetableImportResponse:
    record = service.get_import(id, lock=True)
    with service.edit_draft(record) as draft:
        service.get_row(draft, row_id).is_excluded = body.is_excluded
    return build_response(record)


@declare_route(blueprint, "POST", f"{IMPORT_PATH}/clash-resolutions", ACCESS)
def resolve_timetable_clashes(id: UUID, body: TimetableClashResolution) -> TimetableImportResponse:
    record = service.get_import(id, lock=True)
    with service.edit_draft(record) as draft:
        service.resolve_clashes(draft, body)
    return build_response(record)


@declare_route(blueprint, "POST", f"{IMPORT_PATH}/corners", ACCESS)
def mark_timetable_corners(id: UUID, body: TimetableCorners) -> TimetableImportResponse:
    record = service.get_import(id, lock=True)
    service.mark_corners(record, body)
    return build_response(record)


@declare_route(blueprint, "POST", f"{IMPORT_PATH}/save", ACCESS)
def save_timetable_import(id: UUID) -> TimetableSaveResult:
    return save_valid_rows(service.get_import(id, lock=True))


@declare_route(blueprint, "GET", f"{IMPORT_PATH}/pages/<int:page_index>", ACCESS)
def download_timetable_page(id: UUID, page_index: int, query: TimetablePageQuery) -> Response:
    path = get_page_path(id, page_index, query.variant)
    if not path.exists():
        raise NotFoundError(f"TimetableImport {id} has no {query.variant} page {page_index}.")
    response = send_file(path, "image/jpeg")
    response.cache_control.private = True
    return response
