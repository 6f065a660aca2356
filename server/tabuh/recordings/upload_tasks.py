"""Resumable upload of a recording to the channel."""

import time
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tabuh.channel.errors import PlatformError, PlatformFailure
from tabuh.channel.service import create_youtube_client
from tabuh.channel.youtube import UploadExpiredError, UploadProgress, YouTubeClient, build_share_url
from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.jobs.models import Job
from tabuh.jobs.service import JobType
from tabuh.live.status import find_open_session
from tabuh.realtime.events import announce_change
from tabuh.recordings.models import Recording, RecordingStatus, UploadStatus
from tabuh.recordings.storage import get_recording_path
from tabuh.records.service import select_records

# YouTube requires a multiple of 256 KiB.
CHUNK_BYTES = 16 * 256 * 1024
# After this long, the job goes to the back of the queue that it shares with video processing.
TIME_SLICE_SECONDS = 60
MAX_UNVERIFIED_DURATION_SECONDS = 15 * 60


def can_upload(recording: Recording) -> bool:
    """An upload pauses during a broadcast, which needs the site's bandwidth."""
    is_released = recording.is_upload_pending and not recording.is_waiting_for_wifi
    has_file = recording.deleted_at is None and recording.status is RecordingStatus.READY
    return is_released and has_file and find_open_session() is None


def enqueue_upload(recording: Recording) -> None:
    has_job = select(Job.id).filter_by(name=UPLOAD_RECORDING.name, argument=str(recording.id))
    if can_upload(recording) and not db.session.scalar(has_job.exists().select()):
        UPLOAD_RECORDING.enqueue(recording.id)


@periodic_task(timedelta(seconds=30))
def resume_uploads() -> None:
    pending_statuses = (UploadStatus.QUEUED, UploadStatus.UPLOADING)
    statement = select_records(Recording).where(Recording.upload_status.in_(pending_statuses))
    for recording in db.session.scalars(statement.with_for_update()).all():
        enqueue_upload(recording)
    db.session.commit()


def upload_recording(argument: str) -> None:
    recording = db.session.get(Recording, UUID(argument))
    if recording is None or not can_upload(recording):
        return
    try:
        send_chunks(create_youtube_client(), recording)
    except UploadExpiredError:
        db.session.refresh(recording, with_for_update=True)
        recording.upload_url, recording.uploaded_bytes = None, 0
        db.session.commit()
        # Counting this as a failed attempt bounds the restarts, each of which costs quota.
        raise
    except PlatformError as error:
        if error.is_transient:
            raise
        mark_upload_failed(argument, error.failure)
    if can_upload(recording):
        UPLOAD_RECORDING.enqueue(recording.id)
    elif recording.upload_status is UploadStatus.UPLOADING:
        recording.upload_status = UploadStatus.QUEUED


def send_chunks(youtube: YouTubeClient, recording: Recording) -> None:
    deadline = time.monotonic() + TIME_SLICE_SECONDS
    size_bytes = recording.size_bytes
    url = recording.upload_url or start_upload(youtube, recording)
    # YouTube's offset is the true one: it may have stored a chunk whose reply was lost.
    save_progress(recording, url, youtube.fetch_upload_progress(url, size_bytes))
    with get_recording_path(recording.id).open("rb") as file:
        while can_upload(recording) and time.monotonic() < deadline:
            offset = file.seek(recording.uploaded_bytes)
            progress = youtube.upload_chunk(url, offset, file.read(CHUNK_BYTES), size_bytes)
            save_progress(recording, url, progress)


def start_upload(youtube: YouTubeClient, recording: Recording) -> str:
    # YouTube would accept the whole file and only then reject it.
    is_long = recording.duration_sec > MAX_UNVERIFIED_DURATION_SECONDS
    if is_long and not youtube.fetch_channel().allows_long_uploads:
        raise PlatformError(PlatformFailure.LONG_UPLOAD_NOT_ALLOWED)
    title, privacy = recording.upload_title, recording.upload_privacy
    return youtube.start_upload(title, privacy, recording.size_bytes)


def save_progress(recording: Recording, url: str, progress: UploadProgress) -> None:
    previous_request = (recording.upload_title, recording.upload_privacy, recording.upload_url)
    db.session.refresh(recording, with_for_update=True)
    current_request = (recording.upload_title, recording.upload_privacy, recording.upload_url)
    if progress.video_id is not None:
        recording.upload_status, recording.upload_url = UploadStatus.DONE, None
        recording.uploaded_bytes = progress.received_bytes
        recording.platform_url = build_share_url(progress.video_id)
    elif current_request != previous_request:
        # The user cancelled during the chunk, and may have asked again with another privacy.
        raise UploadExpiredError
    elif recording.is_upload_pending:
        recording.upload_status, recording.upload_url = UploadStatus.UPLOADING, url
        recording.uploaded_bytes = progress.received_bytes
    announce_change(Recording, str(recording.id))
    db.session.commit()


def mark_upload_failed(
    argument: str, failure: PlatformFailure = PlatformFailure.UNREACHABLE
) -> None:
    recording = db.session.get(
        Recording, UUID(argument), with_for_update=True, populate_existing=True
    )
    if recording is not None and recording.is_upload_pending:
        recording.upload_status, recording.upload_failure = UploadStatus.FAILED, failure


UPLOAD_RECORDING = JobType(
    "upload_recording",
    upload_recording,
    on_failure=mark_upload_failed,
    queue="video",
    max_attempts=30,
    retry_delay=timedelta(minutes=1),
)
