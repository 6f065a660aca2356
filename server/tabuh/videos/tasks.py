"""The job that makes a video playable, and the check that its file still exists."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update

from tabuh.api.errors import DiskFullError
from tabuh.changes.models import ChangeAction
from tabuh.changes.recording import record_change
from tabuh.database import db, run_after_commit
from tabuh.jobs.celery_app import periodic_task
from tabuh.jobs.service import JobType
from tabuh.media.conversion import describe_video
from tabuh.media.models import MediaFile
from tabuh.media.storage import (
    check_free_space,
    get_available_bytes,
    get_file_path,
    get_original_path,
    remove_files,
    write_atomically,
)
from tabuh.videos.encoding import encode_video
from tabuh.videos.models import Video, VideoFailure, VideoStatus


def set_status(video: Video, status: VideoStatus, failure: VideoFailure | None = None) -> None:
    """Leave version unchanged, so that a form that is open on the video can still be saved."""
    changes = {"status": {"before": video.status, "after": status}}
    statement = update(Video).where(Video.id == video.id).values(status=status, failure=failure)
    db.session.execute(statement.execution_options(skip_change_log=True))
    record_change(video, ChangeAction.UPDATE, changes)


def process_video(video_id: str) -> None:
    video = db.session.get(Video, UUID(video_id))
    if video is None or (media_file := video.media_file) is None:
        return
    if get_original_path(media_file).exists():
        convert_original(video, media_file)
    elif get_file_path(media_file).exists():
        set_status(video, VideoStatus.READY)
    else:
        set_status(video, VideoStatus.FAILED, VideoFailure.FILE_MISSING)


def convert_original(video: Video, media_file: MediaFile) -> None:
    original_path = get_original_path(media_file)
    try:
        check_free_space(estimate_output_bytes(video, media_file))
        # No transaction stays open while ffmpeg runs.
        db.session.commit()
        with write_atomically(get_file_path(media_file)) as output_path:
            # A transcoded video can be many times larger than the estimate.
            encode_video(original_path, output_path, video.get_clip_range(), get_available_bytes())
    except DiskFullError:
        set_status(video, VideoStatus.FAILED, VideoFailure.DISK_FULL)
        return
    if db.session.scalar(select(MediaFile.id).where(MediaFile.id == media_file.id)) is None:
        # The video was deleted and purged in the meantime.
        remove_files(media_file)
        return
    describe_video(media_file, get_file_path(media_file))
    set_status(video, VideoStatus.READY)
    run_after_commit(original_path.unlink)


def estimate_output_bytes(video: Video, media_file: MediaFile) -> int:
    if video.duration_sec and media_file.duration_sec:
        return round(media_file.size_bytes * video.duration_sec / media_file.duration_sec)
    return media_file.size_bytes


def mark_conversion_failed(video_id: str) -> None:
    if video := db.session.get(Video, UUID(video_id)):
        set_status(video, VideoStatus.FAILED, VideoFailure.CONVERSION_FAILED)


# A conversion can take hours, so repeated power cuts are no sign of a faulty video.
PROCESS_VIDEO = JobType(
    "process_video", process_video, mark_conversion_failed, queue="video", max_restarts=20
)


@periodic_task(timedelta(minutes=1))
def mark_absent_videos() -> None:
    for video in db.session.scalars(select(Video).where(Video.status == VideoStatus.READY)).all():
        if video.media_file is not None and not get_file_path(video.media_file).exists():
            set_status(video, VideoStatus.FAILED, VideoFailure.FILE_MISSING)
    db.session.commit()
