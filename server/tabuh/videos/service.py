from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import inspect

from tabuh.api.errors import InvalidRequestError
from tabuh.database import db
from tabuh.media.purposes import MediaPurpose
from tabuh.media.service import attach_media_file, store_media_file
from tabuh.records.resource import WriteRules
from tabuh.records.service import IdConflictError, find_created_row
from tabuh.videos.links import build_watch_url, parse_youtube_id
from tabuh.videos.models import Video, VideoSource, VideoStatus
from tabuh.videos.tasks import PROCESS_VIDEO, set_status


class VideoRules(WriteRules[Video]):
    def before_save(self, record: Video) -> None:
        if record.url is not None:
            record.youtube_id = parse_youtube_id(record.url)
            record.url = build_watch_url(record.youtube_id)
        state = inspect(record)
        if state.transient:
            initialize_video(record)
        elif (
            state.attrs.source.history.has_changes() or state.attrs.media_key.history.has_changes()
        ):
            raise InvalidRequestError(f"source and mediaKey of Video {record.id} cannot change.")


def initialize_video(video: Video) -> None:
    if video.source is VideoSource.CLIP:
        raise InvalidRequestError("A video with source clip is created from its recording.")
    if video.source is VideoSource.LINK:
        video.status = VideoStatus.READY
    else:
        start_processing(video)


def start_processing(video: Video) -> None:
    attach_media_file(video.media_key, MediaPurpose.VIDEO, "mediaKey")
    video.status = VideoStatus.PENDING
    PROCESS_VIDEO.enqueue(video.id)


def retry_processing(video: Video) -> None:
    if video.status is VideoStatus.FAILED:
        set_status(video, VideoStatus.PENDING)
        PROCESS_VIDEO.enqueue(video.id)


def create_clip(
    video_id: UUID | None,
    title: str,
    recording_id: UUID,
    source_path: Path,
    start_sec: int,
    end_sec: int,
    *,
    sound_enabled: bool = False,
) -> Video:
    """Return a pending video. Repeating a call with the same video_id returns the first result.

    source_path is hard-linked, so it may be deleted before the job has cut the clip.
    """
    video_id = video_id or uuid4()
    if video := find_created_row(Video, video_id):
        if (video.recording_id, video.get_clip_range()) != (recording_id, (start_sec, end_sec)):
            raise IdConflictError(f"Video {video_id} was created with a different body.")
        return video
    video = Video(
        id=video_id,
        title=title,
        source=VideoSource.CLIP,
        sound_enabled=sound_enabled,
        active=True,
        media_key=store_media_file(MediaPurpose.VIDEO, source_path).id,
        recording_id=recording_id,
        clip_start=start_sec,
        clip_end=end_sec,
    )
    start_processing(video)
    db.session.add(video)
    db.session.flush()
    return video
