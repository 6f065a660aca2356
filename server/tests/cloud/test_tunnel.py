from contextlib import closing

import pytest

from tabuh.database import db
from tabuh.live.models import LiveStatus
from tabuh.live.status import announce_status
from tests.support.announcements import build_announcement, list_titles
from tests.support.gunicorn import is_box_listening, open_https_client, run_api_process
from tests.support.live import insert_session
from tests.support.polling import wait_until
from tests.support.sockets import TlsSocket

LOCAL_CLIENT_HEADERS = {
    "Host": "tabuh.local:8443",
    "X-Forwarded-For": "192.168.1.20",
    "X-Real-IP": "192.168.1.20",
    "Forwarded": "for=192.168.1.20",
    "Tabuh-Mode": "local",
}


@pytest.fixture
def remote_admin(admin, relay):
    """The Administrator's phone away from the site, connected through the relay."""
    admin.put("/cloud-link", json={"linkCode": relay.link_code})
    with run_api_process(), open_https_client(relay.access.public_address, admin.token) as client:
        wait_for_status(admin, "connected")
        yield client


def wait_for_status(admin, expected_status):
    def has_status():
        return admin.get("/cloud-link").json["link"]["status"] == expected_status

    wait_until(has_status, f"the status {expected_status}")


def test_content_edit_succeeds_through_the_relay(admin, remote_admin):
    remote_admin.post("/announcements", json=build_announcement(title="Dari Makkah"))

    assert list_titles(admin) == ["Dari Makkah"]


def test_video_upload_and_join_are_refused_whatever_the_headers(admin, remote_admin):
    code = admin.post(f"/users/{admin.user_id}/invitations").json["code"]
    remote_admin.headers.update(LOCAL_CLIENT_HEADERS)

    responses = [
        remote_admin.post("/media?purpose=video", files={"file": ("kuliah.mp4", b"video")}),
        remote_admin.post("/join", json={"code": code, "deviceName": "A", "platform": "ios"}),
    ]

    assert [response.json()["code"] for response in responses] == ["local_only", "local_only"]


def test_live_notice_reaches_a_phone_through_the_relay(remote_admin, media):
    phone = TlsSocket(str(remote_admin.base_url), media.token)
    session = insert_session(status=LiveStatus.LIVE, ended_at=None)

    # The cloud worker subscribes to Redis in the background, after its first socket connects.
    def announce_and_receive():
        announce_status(session)
        db.session.commit()
        return phone.find_event("live:status")

    with closing(phone):
        assert wait_until(announce_and_receive, "live:status")["status"] == "live"


def test_link_recovers_after_the_relay_restarts(admin, remote_admin, relay):
    relay.stop()
    wait_for_status(admin, "failed")

    relay.start()
    wait_for_status(admin, "connected")

    assert remote_admin.get("/session").json()["mode"] == "cloud"


def test_unlink_closes_the_public_port(admin, remote_admin, relay):
    admin.delete("/cloud-link")

    assert wait_until(lambda: not is_box_listening(relay.access.public_address), "a closed port")
