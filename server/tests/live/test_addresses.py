"""The address guard, judged by its result. Nothing here connects to an address."""

from types import SimpleNamespace
from uuid import UUID

import ifaddr
import pytest

from tabuh.database import db
from tabuh.live.addresses import SourceError, build_source_url, check_source_url
from tabuh.live.models import LiveSource
from tabuh.live.processes import redact_urls
from tests.support.client import get_error_code
from tests.support.live import create_source

CAMERA_URL = "rtsp://admin:hunter2@198.51.100.7:554/live?token=hunter2"


def find_failure(url):
    try:
        check_source_url(url)
    except SourceError as error:
        return error.failure
    return None


@pytest.mark.parametrize(
    "url",
    [
        "/etc/passwd",
        "file:///etc/passwd",
        "concat:/etc/passwd",
        "subfile,,start,0,end,0,,:/etc/passwd",
        "-f lavfi",
        "tcp://198.51.100.7:6379",
        "rtsp://",
        "rtsp://198.51.100.7:99999/",
        "rtsp://[198.51.100.7/",
        "rtmp://198.51.100.7/live swfVfy=1",
        "rtsp://198.51.100.7/\r\nOPTIONS",
        "http://198.51.100.7\\@127.0.0.1/",
    ],
)
def test_address_that_is_not_a_stream_url_is_invalid(url):
    assert find_failure(url) == "invalidAddress"


@pytest.mark.parametrize(
    "host",
    [
        "127.0.0.1:9997",
        "localhost",
        "127.1",
        "2130706433",
        "0x7f000001",
        "0.0.0.0",
        "[::1]",
        "[::ffff:127.0.0.1]",
        "camera@127.0.0.1",
        "169.254.0.9",
        "224.0.0.9",
    ],
)
def test_loopback_and_special_hosts_are_forbidden(host):
    assert find_failure(f"rtsp://{host}/stream") == "forbiddenAddress"


def test_lan_address_of_the_box_is_forbidden(monkeypatch):
    adapter = SimpleNamespace(ips=[SimpleNamespace(ip="198.51.100.2")])
    monkeypatch.setattr(ifaddr, "get_adapters", lambda: [adapter])

    assert find_failure("https://198.51.100.2:8443/") == "forbiddenAddress"


@pytest.mark.parametrize("scheme", ["rtsp", "rtsps", "rtmp", "http", "RTSP"])
def test_stream_on_another_host_is_accepted(scheme):
    assert find_failure(f"{scheme}://198.51.100.7/cam?channel=1&subtype=0") is None


def test_credentials_are_percent_encoded():
    url = build_source_url("rtsp://old:old@198.51.100.7/live", "admin", "p@ss/#1")

    assert url == "rtsp://admin:p%40ss%2F%231@198.51.100.7/live"


def test_forbidden_address_is_not_saved(operator):
    body = {"name": "Dewan", "kind": "camera", "url": "rtsp://127.0.0.1:8554/program"}

    assert get_error_code(operator.post("/live-sources", json=body)) == "source_failed"


def test_new_source_requires_an_address(operator):
    response = operator.post("/live-sources", json={"name": "Dewan", "kind": "camera"})

    assert response.json["details"] == {"fields": {"url": "required"}}


def test_camera_password_stays_on_the_box(admin):
    create_source(admin, CAMERA_URL)

    assert "hunter2" not in admin.get("/live-sources").text + admin.get("/change-log").text


def test_rename_keeps_the_stored_address(operator):
    source_id = create_source(operator, CAMERA_URL)

    body = {"name": "Mimbar", "kind": "camera", "version": 1}
    response = operator.put(f"/live-sources/{source_id}", json=body)

    assert response.json["name"] == "Mimbar"
    assert db.session.get(LiveSource, UUID(source_id)).url == CAMERA_URL


def test_log_lines_lose_their_urls():
    assert redact_urls(f"{CAMERA_URL}: Connection refused") == "<url> Connection refused"
