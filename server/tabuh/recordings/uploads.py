"""Requesting, releasing and cancelling uploads."""

from tabuh.channel.errors import PlatformError, PlatformFailure
from tabuh.channel.service import get_channel
from tabuh.database import db
from tabuh.recordings.models import Recording, UploadStatus
from tabuh.recordings.schemas import RecordingUploadCreate
from tabuh.recordings.upload_tasks import enqueue_upload
from tabuh.records.service import select_records
from tabuh.settings import ConnectionMode, get_settings


def request_upload(recording: Recording, body: RecordingUploadCreate) -> None:
    if recording.is_upload_pending or recording.upload_status is UploadStatus.DONE:
        return
    if not get_channel().is_connected:
        raise PlatformError(PlatformFailure.NOT_CONNECTED)
    # An upload URL is bound to its title and privacy. With the same ones, a retry resumes.
    if (body.title, body.privacy) != (recording.upload_title, recording.upload_privacy):
        recording.upload_url, recording.uploaded_bytes = None, 0
    recording.upload_title, recording.upload_privacy = body.title, body.privacy
    recording.upload_status, recording.upload_failure = UploadStatus.QUEUED, None
    recording.is_waiting_for_wifi = get_settings().mode is ConnectionMode.CLOUD
    enqueue_upload(recording)


def release_uploads() -> None:
    statement = select_records(Recording).where(Recording.is_waiting_for_wifi)
    for recording in db.session.scalars(statement.with_for_update()).all():
        recording.is_waiting_for_wifi = False
        enqueue_upload(recording)


def cancel_upload(recording: Recording) -> None:
    if recording.upload_status is not UploadStatus.DONE:
        recording.upload_status, recording.upload_failure = UploadStatus.NONE, None
        recording.upload_url, recording.uploaded_bytes = None, 0
        recording.is_waiting_for_wifi = False
