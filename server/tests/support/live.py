from uuid import uuid4

from tabuh.clients import get_current_time
from tabuh.database import db
from tabuh.live.models import ExtraAudio, LiveSession, LiveStatus
from tabuh.recordings.models import Recording, RecordingStatus
from tabuh.recordings.storage import get_recording_path
from tests.support.polling import wait_until


def start_broadcast(client, **fields):
    body = {"title": "Kuliah Maghrib", "destinations": ["screen", "record"], **fields}
    response = client.post("/live-sessions", json=body)
    assert response.status_code == 201, response.json
    return f"/live-sessions/{response.json['id']}"


def get_session(client):
    return client.get("/live/overview").json["session"]


def wait_for_session(client, **expected_fields):
    def find_session():
        session = get_session(client)
        return session if expected_fields.items() <= session.items() else None

    return wait_until(find_session, f"a session with {expected_fields}")


def create_source(client, url, kind="camera", **fields):
    response = client.post(
        "/live-sources", json={"name": "Dewan", "kind": kind, "url": url} | fields
    )
    assert response.status_code == 201, response.json
    return response.json["id"]


def check_source(client, url, kind="camera", **fields):
    return client.post("/live-sources/test", json={"kind": kind, "url": url, **fields}).json


def insert_session(**columns):
    now = get_current_time()
    session = LiveSession(
        **{
            "id": uuid4(),
            "created_at": now,
            "ends_at": now,
            "ended_at": now,
            "status": LiveStatus.ENDED,
            "title": "Kuliah Maghrib",
            "speaker_name": "",
            "destinations": ["record"],
            "privacy": "unlisted",
            "device_id": uuid4(),
            "user_name": "Hafiz",
            "extra_audio": ExtraAudio.NONE,
            "extra_audio_volume": 1,
            **columns,
        }
    )
    db.session.add(session)
    db.session.commit()
    return session


def insert_recording(content=None, **columns):
    """Insert the recording of an ended session. With content, it is ready and has that file."""
    session = insert_session()
    recording = Recording(
        id=session.id, session_id=session.id, title=session.title, speaker_name="", **columns
    )
    if content is not None:
        recording.file_status, recording.size_bytes = RecordingStatus.READY, len(content)
        get_recording_path(session.id).parent.mkdir(parents=True)
        get_recording_path(session.id).write_bytes(content)
    db.session.add(recording)
    db.session.commit()
    return recording
