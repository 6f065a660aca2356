"""A camera on loopback that answers every RTSP request with a redirect, which ffmpeg follows."""

from socketserver import StreamRequestHandler, TCPServer

import pytest

from tabuh.live.mediamtx import PROGRAM_PATH
from tests.support.live import check_source, start_broadcast, wait_for_session
from tests.support.servers import serve_in_thread


@pytest.fixture
def camera_url(live_settings, monkeypatch):
    location = f"rtsp://127.0.0.1:{live_settings.rtsp_port}/{PROGRAM_PATH}"

    class RedirectHandler(StreamRequestHandler):
        def handle(self):
            while self.rfile.readline().strip():
                pass
            reply = f"RTSP/1.0 302 Moved Temporarily\r\nCSeq: 1\r\nLocation: {location}\r\n\r\n"
            self.wfile.write(reply.encode())

    server = TCPServer(("127.0.0.1", 0), RedirectHandler)
    monkeypatch.setattr(live_settings, "local_source_ports", [server.server_address[1]])
    with serve_in_thread(server) as address:
        yield f"rtsp://{address}/main"


def test_redirect_to_the_media_server_reads_no_stream(
    operator, supervisor, publish_phone, camera_url
):
    start_broadcast(operator)
    publish_phone()
    wait_for_session(operator, status="live")

    assert check_source(operator, camera_url)["details"] == {"failure": "unauthorized"}
