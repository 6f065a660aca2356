"""The life cycle of a recording's file."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tabuh.api.errors import ApiError
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.jobs.service import JobType
from tabuh.media.errors import UnsupportedVideoError
from tabuh.media.ffmpeg import FfmpegError, probe_file, run_ffmpeg
from tabuh.media.storage import check_free_space, remove_directory, write_atomically
from tabuh.recordings import storage
from tabuh.recordings.joining import join_segments
from tabuh.recordings.models import Recording, RecordingStatus
from tabuh.records.service import get_record

# A phone's 2.5 Mbit/s of video, with audio.
TYPICAL_BYTES_PER_SECOND = 330_000
MIN_MEASURED_DURATION = timedelta(seconds=30)
FRAME_WIDTH_PIXELS = 480


class RecordingNotReadyError(ApiError):
    status = 409
    code = "recording_not_ready"


def get_ready_recording(recording_id: UUID, *, lock: bool = False) -> Recording:
    recording = get_record(Recording, recording_id, lock=lock)
    if recording.status is not RecordingStatus.READY:
        raise RecordingNotReadyError(f"Recording {recording_id} is {recording.status}.")
    return recording


def ensure_recording(session_id: UUID, title: str, speaker_name: str) -> None:
    if db.session.get(Recording, session_id) is None:
        db.session.add(
            Recording(id=session_id, session_id=session_id, title=title, speaker_name=speaker_name)
        )


def finish_recording(session_id: UUID, title: str, speaker_name: str) -> None:
    # MediaMTX can write segments before the supervisor has seen a signal and created the row.
    if storage.list_segments(session_id):
        ensure_recording(session_id, title, speaker_name)
    if recording := db.session.get(Recording, session_id):
        start_processing(recording)


def start_processing(recording: Recording) -> None:
    recording.file_status = RecordingStatus.PROCESSING
    PROCESS_RECORDING.enqueue(recording.id)


def process_recording(argument: str) -> None:
    """The segments stay on disk until the joined file is durable."""
    recording_id = UUID(argument)
    if db.session.get_one(Recording, recording_id).file_status is RecordingStatus.PROCESSING:
        db.session.commit()
        path = storage.get_recording_path(recording_id)
        # The file is written atomically, so it is complete even if its segments no longer are.
        if not path.exists():
            check_free_space(storage.get_segment_bytes(recording_id))
            with write_atomically(path) as output_path:
                join_segments(storage.list_segments(recording_id), output_path)
        recording = get_record(Recording, recording_id, lock=True)
        recording.duration_sec = math.ceil(probe_file(path).format.duration or 0)
        recording.size_bytes = path.stat().st_size
        recording.file_status = RecordingStatus.READY
        db.session.commit()
    remove_directory(storage.get_segment_directory(recording_id))


def mark_processing_failed(argument: str) -> None:
    recording = db.session.get(Recording, UUID(argument))
    if recording is not None and recording.file_status is RecordingStatus.PROCESSING:
        recording.file_status = RecordingStatus.FAILED


PROCESS_RECORDING = JobType(
    "process_recording", process_recording, on_failure=mark_processing_failed, queue="video"
)


def estimate_recording_seconds_left() -> int:
    """Use the bit rate of the recording in progress if it is higher than a phone's."""
    recording = db.session.scalar(
        select(Recording).where(Recording.file_status == RecordingStatus.RECORDING)
    )
    if recording is None:
        return storage.get_recordable_bytes(None) // TYPICAL_BYTES_PER_SECOND
    elapsed = max(get_current_time() - recording.created_at, MIN_MEASURED_DURATION)
    measured_rate = storage.get_segment_bytes(recording.id) / elapsed.total_seconds()
    bytes_per_second = max(measured_rate, TYPICAL_BYTES_PER_SECOND)
    return int(storage.get_recordable_bytes(recording.id) / bytes_per_second)


def extract_frame(recording: Recording, position_sec: int) -> bytes:
    """Return the frame at position_sec as a JPEG."""
    options = ["-an", "-frames:v", "1", "-vf", f"scale={FRAME_WIDTH_PIXELS}:-2", "-q:v", "5"]
    # duration_sec is rounded up, and the audio can outlast the video.
    start_seconds = max(0, min(position_sec, recording.duration_sec - 2))
    path = storage.get_recording_path(recording.id)
    try:
        return run_ffmpeg(path, [*options, "-f", "mjpeg", "-"], start_seconds=start_seconds)
    except FfmpegError as error:
        raise UnsupportedVideoError(f"Recording {recording.id} is not decodable.") from error
