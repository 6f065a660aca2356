"""IP cameras and extra sound sources, through the real MediaMTX and ffmpeg."""

import pytest

from tabuh.live.mediamtx import PHONE_PATH, PROGRAM_PATH, fetch_published_paths, get_rtsp_url
from tabuh_dev.fakes.stream_host import CAMERA_PASSWORD, CAMERA_USERNAME
from tests.support.live import check_source, create_source, start_broadcast, wait_for_session
from tests.support.polling import wait_until
from tests.support.streams import (
    G711,
    H264,
    H264_WITH_B_FRAMES,
    H265,
    find_steady_level_db,
    probe_media,
)


def wait_for_program_level(minimum_db, maximum_db):
    def find_level():
        level_db = find_steady_level_db(get_rtsp_url(PROGRAM_PATH))
        return level_db if level_db is not None and minimum_db < level_db < maximum_db else None

    return wait_until(find_level, f"a steady level between {minimum_db} and {maximum_db} dB")


@pytest.mark.parametrize(
    "video", [H264, H264_WITH_B_FRAMES, H265], ids=["h264", "b-frames", "h265"]
)
def test_camera_becomes_a_stream_that_webrtc_can_carry(operator, supervisor, start_camera, video):
    url, _process = start_camera(video=video, audio=G711)

    start_broadcast(operator, cameraId=create_source(operator, url))

    wait_for_session(operator, status="live")
    video_stream, audio_stream = probe_media(get_rtsp_url(PROGRAM_PATH))["streams"]
    assert (video_stream["codec_name"], video_stream["has_b_frames"]) == ("h264", 0)
    assert audio_stream["codec_name"] == "opus"


def test_extra_volume_changes_while_live(operator, supervisor, start_camera):
    camera_url, _camera = start_camera(audio=None)
    audio_url, _audio = start_camera(video=None)
    session_path = start_broadcast(
        operator,
        cameraId=create_source(operator, camera_url),
        extraAudio="stream",
        audioSourceId=create_source(operator, audio_url, "audio"),
    )
    wait_for_session(operator, status="live", hasExtraAudio=True)
    full_level_db = wait_for_program_level(-30, 0)

    operator.patch(session_path, json={"extraAudioVolume": 0.25})

    level_db = wait_for_program_level(-50, full_level_db - 6)
    assert level_db == pytest.approx(full_level_db - 12, abs=1)


def test_camera_broadcast_goes_on_when_the_phone_leaves(
    operator, supervisor, start_camera, publish_phone
):
    url, _camera = start_camera()
    start_broadcast(operator, cameraId=create_source(operator, url), extraAudio="phone")
    phone = publish_phone(PHONE_PATH, video=None)
    wait_for_session(operator, status="live", hasExtraAudio=True)
    mixer_id = fetch_published_paths()[PROGRAM_PATH].source_id

    phone.kill()

    wait_for_session(operator, hasExtraAudio=False)
    wait_for_program_level(-30, 0)
    assert fetch_published_paths()[PROGRAM_PATH].source_id == mixer_id


def test_session_names_a_wrong_camera_password_without_logging_it(
    operator, supervisor, start_camera, caplog
):
    url, _camera = start_camera("secure")
    camera_id = create_source(operator, url, username=CAMERA_USERNAME, password="wrong-secret")

    start_broadcast(operator, cameraId=camera_id)

    wait_for_session(operator, sourceFailure="unauthorized")
    assert "wrong-secret" not in caplog.text


def test_check_describes_a_camera_whose_password_has_symbols(operator, start_camera):
    url, _camera = start_camera("secure", video=H265, audio=None)

    result = check_source(operator, url, username=CAMERA_USERNAME, password=CAMERA_PASSWORD)

    assert result.pop("image").startswith("data:image/jpeg;base64,")
    assert result == {
        "videoCodec": "hevc",
        "width": 320,
        "height": 180,
        "hasAudio": False,
        "needsTranscoding": True,
    }


def test_check_reports_a_camera_without_video(operator, start_camera):
    url, _camera = start_camera(video=None)

    assert check_source(operator, url)["details"] == {"failure": "noVideo"}


def test_check_reports_a_wrong_path(operator, start_camera, stream_host):
    result = check_source(operator, f"{stream_host.rtsp_url}/open/missing")

    assert result["details"] == {"failure": "pathNotFound"}
