"""The rules of the session routes. Nothing here needs media."""

from datetime import datetime, timedelta
from uuid import uuid4

import pytest

from tabuh.access.permissions import Role
from tabuh.live import mediamtx
from tests.support.client import get_error_code
from tests.support.live import create_source, get_session, start_broadcast
from tests.support.youtube import advance_clock

OFFER = {"sdp": "v=0\r\n"}
BODY = {"title": "Kuliah", "destinations": ["screen"]}
# TEST-NET-2. No test connects to it.
CAMERA_URL = "rtsp://198.51.100.7/stream"


@pytest.fixture(autouse=True)
def media_server(monkeypatch):
    monkeypatch.setattr(mediamtx, "fetch_published_paths", dict)
    monkeypatch.setattr(mediamtx, "exchange_sdp", lambda path, *_: f"answer for {path}")


def test_status_is_idle_without_a_broadcast(media):
    assert media.get("/live/status").json == {"status": "idle", "session": None}


def test_second_broadcast_is_refused(operator, admin):
    start_broadcast(operator)

    assert get_error_code(admin.post("/live-sessions", json=BODY)) == "broadcast_in_progress"


def test_repeated_start_returns_the_same_session(operator):
    session_id = str(uuid4())

    assert start_broadcast(operator, id=session_id) == start_broadcast(operator, id=session_id)


def test_second_phone_cannot_publish(operator, admin):
    session_path = start_broadcast(operator)

    assert get_error_code(admin.post(f"{session_path}/whip", json=OFFER)) == "not_publisher"


def test_takeover_moves_the_right_to_publish(operator, admin):
    session_path = start_broadcast(operator)

    admin.post(f"{session_path}/take-over")

    assert admin.post(f"{session_path}/whip", json=OFFER).status_code == 200
    assert get_error_code(operator.post(f"{session_path}/whip", json=OFFER)) == "not_publisher"


def test_phone_publishes_to_the_mixer_when_there_is_extra_audio(operator):
    source_id = create_source(operator, CAMERA_URL, "audio")
    session_path = start_broadcast(operator, extraAudio="stream", audioSourceId=source_id)

    assert operator.post(f"{session_path}/whip", json=OFFER).json == {"sdp": "answer for phone"}


def test_stopped_session_refuses_a_publisher(operator):
    session_path = start_broadcast(operator)
    operator.post(f"{session_path}/stop")

    assert get_error_code(operator.post(f"{session_path}/whip", json=OFFER)) == "broadcast_ended"


@pytest.mark.parametrize("role", [Role.MEDIA, Role.TREASURER, Role.COMMITTEE])
def test_other_roles_cannot_view_the_stream(operator, enroll_client, role):
    session_path = start_broadcast(operator)

    assert enroll_client(role).post(f"{session_path}/whep", json=OFFER).status_code == 403


def test_tv_cannot_view_a_broadcast_that_is_not_for_the_screen(operator, display):
    session_path = start_broadcast(operator, destinations=["record"])

    assert display.post(f"{session_path}/whep", json=OFFER).status_code == 403


def test_cloud_mode_refuses_to_start(operator, enter_cloud_mode):
    enter_cloud_mode()

    assert get_error_code(operator.post("/live-sessions", json=BODY)) == "local_only"


def test_cloud_mode_can_stop(operator, enter_cloud_mode):
    session_path = start_broadcast(operator)
    enter_cloud_mode()

    assert operator.post(f"{session_path}/stop").json["status"] == "stopping"


def test_extension_adds_an_hour(operator):
    session_path = start_broadcast(operator)
    ends_at = datetime.fromisoformat(get_session(operator)["endsAt"])
    advance_clock(hours=3)

    extended_at = operator.post(f"{session_path}/extend").json["endsAt"]

    assert datetime.fromisoformat(extended_at) == ends_at + timedelta(hours=1)


def test_platform_without_a_channel_is_not_connected(operator, run_jobs):
    start_broadcast(operator, destinations=["screen", "platform"])

    run_jobs()

    assert get_session(operator)["platformFailure"] == "notConnected"


@pytest.mark.parametrize(
    "fields",
    [
        {"destinations": []},
        {"extraAudio": "stream"},
        {"extraAudio": "phone"},
        {"extraAudioVolume": 3},
        {"title": " "},
    ],
)
def test_inconsistent_request_is_refused(operator, fields):
    assert get_error_code(operator.post("/live-sessions", json=BODY | fields)) == "invalid_request"


def test_camera_in_use_cannot_be_deleted(operator):
    camera_id = create_source(operator, CAMERA_URL)
    start_broadcast(operator, cameraId=camera_id)

    assert get_error_code(operator.delete(f"/live-sources/{camera_id}")) == "broadcast_in_progress"
