from uuid import UUID

from flask import Blueprint, Response
from sqlalchemy import select

from tabuh.access.permissions import Permission
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.prayer.auto_update import get_update_status, request_update
from tabuh.prayer.import_schemas import (
    PrayerFileForm,
    PrayerFilePreview,
    PrayerImportResponse,
    PrayerUpdateStatus,
    PrayerYearQuery,
)
from tabuh.prayer.imports import undo_import
from tabuh.prayer.models import PrayerImport
from tabuh.prayer.uploads import build_template, import_file, preview_file

blueprint = Blueprint("prayer_imports", __name__)

MAX_FILE_BYTES = 5 * 1024 * 1024
ACCESS = Permission.MANAGE_PRAYER


@declare_route(blueprint, "GET", "/prayer/imports", ACCESS)
def list_prayer_imports(query: PageQuery) -> Page[PrayerImportResponse]:
    sort_keys = (PrayerImport.sequence,)
    return fetch_page(select(PrayerImport), query, PrayerImportResponse, sort_keys, descending=True)


@declare_route(
    blueprint, "POST", "/prayer/imports", ACCESS, status=201, max_body_bytes=MAX_FILE_BYTES
)
def create_prayer_import(form: PrayerFileForm) -> PrayerImportResponse:
    return PrayerImportResponse.model_validate(import_file(form))


@declare_route(blueprint, "POST", "/prayer/imports/preview", ACCESS, max_body_bytes=MAX_FILE_BYTES)
def preview_prayer_import(form: PrayerFileForm) -> PrayerFilePreview:
    return preview_file(form)


@declare_route(blueprint, "POST", "/prayer/imports/<uuid:id>/undo", ACCESS)
def undo_prayer_import(id: UUID) -> PrayerImportResponse:
    return PrayerImportResponse.model_validate(undo_import(id))


@declare_route(blueprint, "GET", "/prayer/template", ACCESS)
def download_prayer_template(query: PrayerYearQuery) -> Response:
    return Response(build_template(query.year), mimetype="text/csv")


@declare_route(blueprint, "GET", "/prayer/update", ACCESS)
def get_prayer_update() -> PrayerUpdateStatus:
    return get_update_status()


@declare_route(blueprint, "POST", "/prayer/update", ACCESS, status=202)
def request_prayer_update() -> PrayerUpdateStatus:
    if not get_update_status().is_pending:
        request_update()
    return get_update_status()
