from pathlib import Path
from uuid import UUID

from flask import Blueprint, Response, request, send_file
from flask.blueprints import BlueprintSetupState
from pydantic import ValidationError

from tabuh.access.permissions import Permission
from tabuh.access.principal import has_permission
from tabuh.api.errors import (
    ForbiddenError,
    LocalOnlyError,
    NotFoundError,
    convert_validation_error,
)
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.media.errors import FileTooLargeError
from tabuh.media.models import MediaFile
from tabuh.media.purposes import MAX_BYTES_BY_KIND, MEBIBYTE, PURPOSE_RULES, MediaKind
from tabuh.media.schemas import MediaCapacity, MediaFileResponse, MediaUploadForm, MediaUploadQuery
from tabuh.media.service import store_media_file, store_media_file_once
from tabuh.media.storage import get_available_bytes, get_file_path, get_thumbnail_path
from tabuh.media.upload_request import UploadRequest
from tabuh.settings import ConnectionMode, get_settings

blueprint = Blueprint("media", __name__)

MULTIPART_OVERHEAD_BYTES = 16 * 1024
CACHE_MAX_AGE_SECONDS = 365 * 24 * 3600
UPLOAD_ACCESS = tuple(sorted({rules.upload_permission for rules in PURPOSE_RULES.values()}))
READ_ACCESS = (Permission.VIEW_HOME, Permission.DISPLAY)


@blueprint.record_once
def install_request_class(state: BlueprintSetupState) -> None:
    state.app.request_class = UploadRequest  # type: ignore[attr-defined]  # app is a Flask.


@blueprint.before_request
def check_upload_purpose() -> None:
    """Apply the purpose's permission and size limit before the body is read."""
    if request.method != "POST":
        return
    try:
        purpose = MediaUploadQuery.model_validate(request.args.to_dict()).purpose
    except ValidationError as error:
        raise convert_validation_error(error) from error
    rules = PURPOSE_RULES[purpose]
    if not has_permission(rules.upload_permission):
        raise ForbiddenError(f"purpose {purpose} requires {rules.upload_permission}.")
    if rules.kind is MediaKind.VIDEO and get_settings().mode is ConnectionMode.CLOUD:
        raise LocalOnlyError("Video upload is refused in cloud mode.")
    max_bytes = MAX_BYTES_BY_KIND[rules.kind]
    request.max_content_length = max_bytes + MULTIPART_OVERHEAD_BYTES
    if (request.content_length or 0) > request.max_content_length:
        raise FileTooLargeError(
            f"The limit for purpose {purpose} is {max_bytes} bytes.",
            {"maxMegabytes": max_bytes // MEBIBYTE},
        )
    # A transfer can take minutes, so the database connection returns to the pool first.
    db.session.commit()


@declare_route(blueprint, "POST", "/media", UPLOAD_ACCESS, status=201)
def upload_media(query: MediaUploadQuery, form: MediaUploadForm) -> MediaFileResponse:
    source_path = Path(form.file.stream.name)
    if query.id is None:
        media_file = store_media_file(query.purpose, source_path)
    else:
        media_file = store_media_file_once(query.purpose, source_path, query.id)
    return MediaFileResponse.model_validate(media_file)


@declare_route(blueprint, "GET", "/media-capacity", UPLOAD_ACCESS)
def get_media_capacity() -> MediaCapacity:
    return MediaCapacity(available_bytes=get_available_bytes())


@declare_route(blueprint, "GET", "/media/<uuid:id>", READ_ACCESS)
def download_media(id: UUID) -> Response:
    media_file = get_readable_file(id)
    return send_stored_file(media_file, get_file_path(media_file), media_file.content_type)


@declare_route(blueprint, "GET", "/media/<uuid:id>/thumbnail", READ_ACCESS)
def download_media_thumbnail(id: UUID) -> Response:
    media_file = get_readable_file(id)
    return send_stored_file(media_file, get_thumbnail_path(media_file), "image/webp")


def get_readable_file(media_key: UUID) -> MediaFile:
    media_file = db.session.get(MediaFile, media_key)
    if media_file is None:
        raise NotFoundError(f"MediaFile {media_key} does not exist.")
    rules = PURPOSE_RULES[media_file.purpose]
    is_readable_by_tv = has_permission(Permission.DISPLAY) and not rules.is_private
    if not (has_permission(rules.read_permission) or is_readable_by_tv):
        raise ForbiddenError(f"MediaFile {media_key} requires {rules.read_permission}.")
    return media_file


def send_stored_file(media_file: MediaFile, path: Path, content_type: str) -> Response:
    if not path.exists():
        raise NotFoundError(f"MediaFile {media_file.id} has no such file on disk.")
    response = send_file(path, content_type)
    is_private = PURPOSE_RULES[media_file.purpose].is_private
    response.headers["Cache-Control"] = (
        "no-store" if is_private else f"private, max-age={CACHE_MAX_AGE_SECONDS}, immutable"
    )
    return response
