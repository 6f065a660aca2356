"""Broadcasts through the real MediaMTX and ffmpeg."""

import base64
import subprocess
from datetime import timedelta
from io import BytesIO
from uuid import UUID

import httpx
import pytest
from PIL import Image

from tabuh.database import db
from tabuh.live import mediamtx
from tabuh.live.models import LiveSession
from tabuh.recordings import storage
from tests.support.live import get_session, start_broadcast, wait_for_session
from tests.support.polling import wait_until
from tests.support.streams import get_decoding_errors, list_codecs, probe_media, start_publisher
from tests.support.youtube import advance_clock

pytestmark = pytest.mark.usefixtures("supervisor")


def wait_for_segments(operator, segment_count=1):
    """Wait until the supervisor has seen the signal and the newest segment holds media."""
    session_id = UUID(wait_for_session(operator, recordState="active")["id"])
    wait_until(lambda: len(storage.list_segments(session_id)) >= segment_count, "segments")


def finish_recording(operator, run_jobs, session_path):
    operator.post(f"{session_path}/stop")
    wait_for_session(operator, status="ended")
    return process_only_recording(operator, run_jobs)


def process_only_recording(operator, run_jobs):
    run_jobs()
    [recording] = operator.get("/recordings").json["items"]
    assert recording["status"] == "ready"
    return storage.get_recording_path(UUID(recording["id"]))


def test_recording_has_video_and_audio(operator, publish_phone, run_jobs):
    session_path = start_broadcast(operator)
    publish_phone()
    wait_for_segments(operator)

    assert list_codecs(finish_recording(operator, run_jobs, session_path)) == ["h264", "aac"]


def test_status_reaches_other_phones(operator, media, connect_socket, publish_phone):
    listener = connect_socket(media)

    start_broadcast(operator)
    publish_phone()

    event = listener.wait_for_event("live:status", status="live")
    assert event["session"]["title"] == "Kuliah Maghrib"


def test_tv_gets_the_broadcast_while_the_screen_is_a_destination(operator, display, publish_phone):
    session_path = start_broadcast(operator)
    publish_phone()
    wait_until(lambda: display.get("/display/live").json["broadcast"])

    operator.patch(session_path, json={"destinations": ["record"]})

    assert display.get("/display/live").json["broadcast"] is None


def test_reconnect_at_another_resolution_gives_one_recording(operator, publish_phone, run_jobs):
    session_path = start_broadcast(operator)
    first_connection = publish_phone(size="320x180")
    wait_for_segments(operator)
    first_connection.kill()
    publish_phone(size="180x320")
    wait_for_segments(operator, 2)

    assert get_decoding_errors(finish_recording(operator, run_jobs, session_path)) == ""


def test_recording_survives_kill_9_of_mediamtx(operator, supervisor, publish_phone, run_jobs):
    session_path = start_broadcast(operator)
    publish_phone()
    wait_for_segments(operator)
    [segment] = storage.list_segments(UUID(get_session(operator)["id"]))
    wait_until(lambda: segment.read_bytes().count(b"moof") >= 2, "two seconds of media")

    supervisor.media_server.process.kill()

    path = finish_recording(operator, run_jobs, session_path)
    assert float(probe_media(path)["format"]["duration"]) >= 1


def test_broadcast_resumes_after_the_supervisor_restarts(operator, start_supervisor, publish_phone):
    start_broadcast(operator)
    publish_phone()
    wait_for_segments(operator)

    start_supervisor()
    publish_phone()

    wait_for_segments(operator, 2)
    assert get_session(operator)["status"] == "live"


def test_abandoned_broadcast_ends_and_keeps_its_recording(
    operator, publish_phone, run_jobs, live_settings, monkeypatch
):
    start_broadcast(operator)
    phone = publish_phone()
    wait_for_segments(operator)

    phone.kill()
    monkeypatch.setattr(live_settings, "signal_timeout_seconds", 0.2)

    assert wait_for_session(operator, status="ended")["endReason"] == "abandoned"
    assert process_only_recording(operator, run_jobs).exists()


def test_broadcast_without_video_ends_in_error(operator, live_settings, monkeypatch):
    monkeypatch.setattr(live_settings, "start_timeout_seconds", 0.2)

    start_broadcast(operator)

    assert wait_for_session(operator, status="error")["endReason"] == "noSignal"


def test_broadcast_ends_at_its_time_limit(operator):
    start_broadcast(operator)

    session = db.session.get(LiveSession, UUID(get_session(operator)["id"]))
    session.ends_at -= timedelta(hours=4)
    db.session.commit()

    assert wait_for_session(operator, status="ended")["endReason"] == "timeLimit"


def test_clock_step_does_not_end_the_broadcast(operator):
    start_broadcast(operator)
    ends_at = wait_for_session(operator, screenState="waiting")["endsAt"]

    advance_clock(days=90)

    wait_until(lambda: get_session(operator)["endsAt"] != ends_at)
    assert get_session(operator)["status"] == "starting"


def test_low_disk_stops_only_the_recording(operator, publish_phone, run_jobs, monkeypatch):
    session_path = start_broadcast(operator)
    publish_phone()
    wait_for_segments(operator)

    monkeypatch.setattr(storage, "get_free_bytes", lambda: storage.MIN_FREE_BYTES)

    assert wait_for_session(operator, recordState="failed", hasSignal=True)["status"] == "live"
    assert mediamtx.call_api("GET", "config/paths/get/program")["record"] is False
    assert finish_recording(operator, run_jobs, session_path).exists()


def test_still_is_a_frame_of_the_stream(operator, publish_phone):
    session_path = start_broadcast(operator)
    publish_phone(size="320x180")
    wait_for_session(operator, status="live")

    data_uri = operator.get(f"{session_path}/still").json["image"]

    assert Image.open(BytesIO(base64.b64decode(data_uri.partition(",")[2]))).size == (320, 180)


def test_mediamtx_refuses_a_publisher_without_the_password(live_settings):
    publisher = start_publisher(f"rtsp://127.0.0.1:{live_settings.rtsp_port}/program")

    assert publisher.wait() != 0


def test_mediamtx_refuses_a_viewer_without_the_password(live_settings):
    with pytest.raises(subprocess.CalledProcessError) as error:
        probe_media(f"rtsp://127.0.0.1:{live_settings.rtsp_port}/program")

    assert b"401" in error.value.stderr


def test_mediamtx_refuses_api_calls_without_the_password(live_settings):
    url = f"http://127.0.0.1:{live_settings.api_port}/v3/paths/list"

    assert httpx.get(url, trust_env=False).status_code == 401
