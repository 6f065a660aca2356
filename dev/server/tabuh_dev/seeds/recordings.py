"""Two short recordings of earlier kuliah, drawn by ffmpeg."""

from datetime import timedelta
from uuid import uuid4

from tabuh.channel.youtube import Privacy
from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.live.models import Destination, EndReason, ExtraAudio, LiveSession, LiveStatus
from tabuh.media.ffmpeg import run_program
from tabuh.recordings.models import Recording, RecordingStatus
from tabuh.recordings.storage import get_recording_path

DURATION_SECONDS = 90
RENDER_TIMEOUT_SECONDS = 60
SAMPLES = [
    ("Menjaga Hati dan Lisan", "Ustaz Hakim Daud", "c0=0x12315A:c1=0xB8891F"),
    ("Tafsir Surah al-Kahfi", "Ustaz Ridzuan Salleh", "c0=0x0A4433:c1=0xD2B266"),
]


def render_video(recording: Recording, colors: str) -> None:
    path = get_recording_path(recording.id)
    path.parent.mkdir(parents=True)
    picture = f"gradients=size=320x180:rate=2:speed=0.02:seed=1:{colors},format=yuv420p"
    inputs = ["-f", "lavfi", "-i", picture, "-f", "lavfi", "-i", "anullsrc=r=8000:cl=mono"]
    output = ["-t", str(DURATION_SECONDS), "-preset", "ultrafast", "-g", "4"]
    arguments = ["ffmpeg", "-v", "error", *inputs, *output, "-movflags", "+faststart", str(path)]
    run_program(arguments, RENDER_TIMEOUT_SECONDS)
    recording.size_bytes = path.stat().st_size


def seed_sample_data() -> None:
    for index, (title, speaker_name, colors) in enumerate(SAMPLES):
        started_at = get_current_time() - timedelta(days=2 + 5 * index)
        shared = {"id": uuid4(), "created_at": started_at, "title": title}
        session = LiveSession(
            **shared,
            speaker_name=speaker_name,
            status=LiveStatus.ENDED,
            destinations=[Destination.SCREEN, Destination.RECORD],
            privacy=Privacy.UNLISTED,
            device_id=uuid4(),
            user_name="",
            extra_audio=ExtraAudio.NONE,
            extra_audio_volume=1,
            started_at=started_at,
            ends_at=started_at + timedelta(hours=4),
            ended_at=started_at + timedelta(seconds=DURATION_SECONDS),
            end_reason=EndReason.STOPPED,
        )
        db.session.add(session)
        db.session.flush()
        recording = Recording(
            **shared,
            speaker_name=speaker_name,
            session_id=session.id,
            file_status=RecordingStatus.READY,
            duration_sec=DURATION_SECONDS,
        )
        render_video(recording, colors)
        db.session.add(recording)
