"""Adoption of recordings that are on disk without a row, as after the loss of the database."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from tabuh.box.service import get_site_time_zone
from tabuh.channel.youtube import Privacy
from tabuh.database import db
from tabuh.jobs.celery_app import periodic_task
from tabuh.live.models import Destination, ExtraAudio, LiveSession, LiveStatus
from tabuh.recordings import storage
from tabuh.recordings.models import Recording
from tabuh.recordings.service import ensure_recording, start_processing

# The device of an adopted recording's session.
UNKNOWN_DEVICE_ID = UUID(int=0)


@periodic_task(timedelta(minutes=10))
def adopt_stray_recordings() -> None:
    stored_ids = storage.list_stored_ids()
    # An open session gets its recording row from the supervisor, at the latest when it ends.
    open_session_ids = select(LiveSession.id).where(LiveSession.ended_at.is_(None))
    known_ids = db.session.scalars(select(Recording.id).union(open_session_ids))
    for recording_id in stored_ids.difference(known_ids):
        adopt_recording(recording_id)
    db.session.commit()


def adopt_recording(recording_id: UUID) -> None:
    session = db.session.get(LiveSession, recording_id) or add_ended_session(recording_id)
    ensure_recording(session.id, session.title, session.speaker_name)
    recording = db.session.get_one(Recording, recording_id)
    recording.created_at = session.created_at
    start_processing(recording)


def add_ended_session(recording_id: UUID) -> LiveSession:
    """The title is the site's time of the last write to the files."""
    paths = storage.get_recording_directory(recording_id).rglob("*.mp4")
    ended_at = datetime.fromtimestamp(max(path.stat().st_mtime for path in paths), UTC)
    session = LiveSession(
        id=recording_id,
        status=LiveStatus.ENDED,
        title=f"{ended_at.astimezone(get_site_time_zone()):%Y-%m-%d %H:%M}",
        speaker_name="",
        destinations=[Destination.RECORD],
        privacy=Privacy.UNLISTED,
        device_id=UNKNOWN_DEVICE_ID,
        user_name="",
        extra_audio=ExtraAudio.NONE,
        extra_audio_volume=1,
        created_at=ended_at,
        ends_at=ended_at,
        ended_at=ended_at,
    )
    db.session.add(session)
    db.session.flush()
    return session
