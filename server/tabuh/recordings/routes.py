from uuid import UUID

from flask import Blueprint, Response, send_file
from sqlalchemy import func, select

from tabuh.access.permissions import Permission
from tabuh.api.errors import InvalidRequestError
from tabuh.api.pagination import Page, PageQuery, fetch_page
from tabuh.api.routing import declare_route
from tabuh.database import db
from tabuh.media.storage import get_free_bytes
from tabuh.recordings import service, storage, uploads
from tabuh.recordings.models import Recording, RecordingStatus
from tabuh.recordings.schemas import (
    RecordingClipCreate,
    RecordingFrameQuery,
    RecordingResponse,
    RecordingStorage,
    RecordingUploadCreate,
)
from tabuh.records.service import get_record, mark_deleted, select_records
from tabuh.videos.schemas import VideoResponse
from tabuh.videos.service import create_clip

blueprint = Blueprint("recordings", __name__)

READ_ACCESS = Permission.LIST_RECORDINGS
WRITE_ACCESS = Permission.BROADCAST
ITEM_RULE = "/recordings/<uuid:id>"
FRAME_CACHE_CONTROL = "private, max-age=31536000, immutable"


def build_response(recording: Recording) -> RecordingResponse:
    db.session.flush()
    return RecordingResponse.model_validate(recording)


@declare_route(blueprint, "GET", "/recordings", READ_ACCESS)
def list_recordings(query: PageQuery) -> Page[RecordingResponse]:
    sort_keys = (Recording.created_at, Recording.id)
    statement = select_records(Recording)
    return fetch_page(statement, query, RecordingResponse, sort_keys, descending=True)


@declare_route(blueprint, "GET", "/recordings/storage", READ_ACCESS)
def get_recording_storage() -> RecordingStorage:
    used_bytes = select(func.sum(Recording.size_bytes)).where(Recording.deleted_at.is_(None))
    return RecordingStorage(
        free_bytes=get_free_bytes(),
        used_bytes=db.session.scalar(used_bytes) or 0,
        recording_seconds_left=service.estimate_recording_seconds_left(),
    )


@declare_route(blueprint, "GET", ITEM_RULE, READ_ACCESS)
def get_recording(id: UUID) -> RecordingResponse:
    return build_response(get_record(Recording, id))


@declare_route(blueprint, "GET", f"{ITEM_RULE}/file", READ_ACCESS)
def download_recording(id: UUID) -> Response:
    return send_file(storage.get_recording_path(service.get_ready_recording(id).id), "video/mp4")


@declare_route(blueprint, "GET", f"{ITEM_RULE}/frame", READ_ACCESS)
def get_recording_frame(id: UUID, query: RecordingFrameQuery) -> Response:
    frame = service.extract_frame(service.get_ready_recording(id), query.position_sec)
    return Response(frame, mimetype="image/jpeg", headers={"Cache-Control": FRAME_CACHE_CONTROL})


@declare_route(blueprint, "POST", f"{ITEM_RULE}/clips", Permission.EDIT_CONTENT, status=201)
def create_recording_clip(id: UUID, body: RecordingClipCreate) -> VideoResponse:
    recording = service.get_ready_recording(id)
    if body.clip_end > recording.duration_sec:
        raise InvalidRequestError(
            f"clipEnd {body.clip_end} is after the recording's end at {recording.duration_sec} s."
        )
    video = create_clip(
        body.id,
        body.title,
        recording.id,
        storage.get_recording_path(recording.id),
        body.clip_start,
        body.clip_end,
        sound_enabled=body.sound_enabled,
    )
    return VideoResponse.model_validate(video)


@declare_route(blueprint, "DELETE", ITEM_RULE, WRITE_ACCESS)
def delete_recording(id: UUID) -> None:
    recording = get_record(Recording, id, lock=True, include_deleted=True)
    if recording.status in (RecordingStatus.RECORDING, RecordingStatus.PROCESSING):
        raise service.RecordingNotReadyError(f"Recording {id} is {recording.status}.")
    if recording.deleted_at is None:
        mark_deleted(recording)


@declare_route(blueprint, "POST", f"{ITEM_RULE}/restore", WRITE_ACCESS)
def restore_recording(id: UUID) -> RecordingResponse:
    recording = get_record(Recording, id, lock=True, include_deleted=True)
    recording.deleted_at = None
    return build_response(recording)


@declare_route(blueprint, "POST", f"{ITEM_RULE}/retry", WRITE_ACCESS)
def retry_recording(id: UUID) -> RecordingResponse:
    recording = get_record(Recording, id, lock=True)
    if recording.status is RecordingStatus.FAILED:
        service.start_processing(recording)
    return build_response(recording)


@declare_route(blueprint, "POST", f"{ITEM_RULE}/upload", WRITE_ACCESS)
def request_recording_upload(id: UUID, body: RecordingUploadCreate) -> RecordingResponse:
    recording = service.get_ready_recording(id, lock=True)
    uploads.request_upload(recording, body)
    return build_response(recording)


@declare_route(blueprint, "DELETE", f"{ITEM_RULE}/upload", WRITE_ACCESS)
def cancel_recording_upload(id: UUID) -> None:
    uploads.cancel_upload(get_record(Recording, id, lock=True))


# Only the site's own network reaches this route, so calling it proves the phone is on the Wi-Fi.
@declare_route(blueprint, "POST", "/recordings/release-uploads", WRITE_ACCESS, local_only=True)
def release_recording_uploads() -> None:
    uploads.release_uploads()
