"""Broadcasts to the fake YouTube and its local RTMP sink."""

import pytest

from tabuh_dev.fakes.ports import reserve_port
from tests.support.client import get_error_code
from tests.support.live import get_session, start_broadcast, wait_for_session
from tests.support.polling import wait_until
from tests.support.streams import list_codecs, list_published_paths
from tests.support.youtube import advance_clock, edit_youtube, inject_failure, read_youtube

pytestmark = pytest.mark.usefixtures("supervisor", "channel")

ALL_DESTINATIONS = ["screen", "platform", "record"]


@pytest.fixture
def start_platform_broadcast(operator, run_jobs):
    def start(**fields):
        session_path = start_broadcast(operator, destinations=ALL_DESTINATIONS, **fields)
        run_jobs()
        return session_path

    return start


@pytest.fixture
def stop_broadcast(operator, run_jobs):
    def stop(session_path):
        operator.post(f"{session_path}/stop")
        wait_for_session(operator, status="ended")
        run_jobs()

    return stop


def get_only_broadcast():
    [broadcast] = read_youtube().broadcasts.values()
    return broadcast


def test_sink_receives_h264_and_aac(operator, start_platform_broadcast, publish_phone, stream_host):
    start_platform_broadcast()
    publish_phone()

    wait_for_session(operator, platformState="active")

    [stream] = read_youtube().streams.values()
    path = f"live2/{stream['cdn']['ingestionInfo']['streamName']}"
    wait_until(lambda: path in list_published_paths(stream_host), "the stream at the sink")
    assert list_codecs(f"{stream_host.rtsp_url}/{path}") == ["h264", "aac"]


def test_unreachable_ingest_leaves_screen_and_recording_running(
    operator, display, start_platform_broadcast, publish_phone, caplog
):
    with edit_youtube() as state:
        state.ingestion_address = f"rtmp://127.0.0.1:{reserve_port()}/live2"
    start_platform_broadcast()
    publish_phone()

    wait_for_session(operator, platformState="failed", recordState="active")

    assert display.get("/display/live").json["broadcast"] is not None
    assert "key-" not in caplog.text


def test_link_names_the_youtube_broadcast(operator, start_platform_broadcast):
    start_platform_broadcast()

    assert get_session(operator)["platformUrl"] == f"https://youtu.be/{get_only_broadcast()['id']}"


def test_broadcast_is_unlisted_by_default(start_platform_broadcast):
    start_platform_broadcast()

    assert get_only_broadcast()["status"]["privacyStatus"] == "unlisted"


def test_title_is_fitted_to_youtube_rules(start_platform_broadcast):
    start_platform_broadcast(title="Fiqh <3>", speakerName="U" * 120)

    assert get_only_broadcast()["snippet"]["title"] == f"Fiqh ‹3› - {'U' * 89}"


@pytest.mark.parametrize(
    ("reason", "expected_failure"),
    [
        ("liveStreamingNotEnabled", "liveNotEnabled"),
        ("livePermissionBlocked", "liveBlocked"),
        ("quotaExceeded", "quotaExceeded"),
        ("rateLimitExceeded", "unreachable"),
    ],
)
def test_api_error_fails_the_platform_only(
    operator, start_platform_broadcast, reason, expected_failure
):
    inject_failure("POST /youtube/v3/liveBroadcasts", status=403, reason=reason)

    start_platform_broadcast()

    session = wait_for_session(operator, platformState="failed")
    assert (session["platformFailure"], session["status"]) == (expected_failure, "starting")


def test_retry_after_an_outage_keeps_the_same_link(operator, start_platform_broadcast, run_jobs):
    inject_failure("liveBroadcasts/bind", remaining_count=1)
    start_platform_broadcast()

    advance_clock(seconds=11)
    run_jobs()

    assert get_session(operator)["platformFailure"] is None
    assert "boundStreamId" in get_only_broadcast()["contentDetails"]


def test_user_can_retry_after_a_refusal(operator, start_platform_broadcast, run_jobs):
    inject_failure("liveStreams", status=403, reason="liveStreamingNotEnabled", remaining_count=1)
    session_path = start_platform_broadcast()

    operator.post(f"{session_path}/retry-platform")
    run_jobs()

    assert "boundStreamId" in get_only_broadcast()["contentDetails"]


def test_stop_completes_the_youtube_broadcast(start_platform_broadcast, stop_broadcast):
    stop_broadcast(start_platform_broadcast())

    assert get_only_broadcast()["status"]["lifeCycleStatus"] == "complete"


def test_stop_deletes_a_youtube_broadcast_without_video(start_platform_broadcast, stop_broadcast):
    with edit_youtube() as state:
        state.bound_status = "ready"

    stop_broadcast(start_platform_broadcast())

    assert read_youtube().broadcasts == {}


def test_channel_cannot_be_disconnected_while_in_use(admin, start_platform_broadcast):
    start_platform_broadcast()

    assert get_error_code(admin.delete("/channel")) == "broadcast_in_progress"


def test_stream_key_stays_on_the_box(admin, start_platform_broadcast):
    start_platform_broadcast()

    assert "key-" not in admin.get("/live/overview").text + admin.get("/change-log").text
