"""Sound streams from an HTTP server on loopback."""

import pytest
from werkzeug import Request, Response
from werkzeug.serving import make_server
from werkzeug.utils import redirect

from tests.support.live import check_source
from tests.support.media import encode_with_ffmpeg
from tests.support.servers import serve_in_thread


@pytest.fixture
def requested_paths():
    return []


@pytest.fixture
def source_url(live_settings, requested_paths, monkeypatch, tmp_path):
    """/moved redirects to /sound, which needs the password."""
    content = encode_with_ffmpeg(tmp_path / "a.mp3", "-f", "lavfi", "-i", "sine=d=1")

    @Request.application
    def handle_request(request):
        requested_paths.append(request.path)
        if request.path == "/moved":
            return redirect(f"{request.host_url}sound")
        if request.authorization is None or request.authorization.password != "secret":
            return Response(status=401, headers={"WWW-Authenticate": 'Basic realm="mixer"'})
        return Response(content, mimetype="audio/mpeg")

    server = make_server("127.0.0.1", 0, handle_request, threaded=True)
    monkeypatch.setattr(live_settings, "local_source_ports", [server.port])
    with serve_in_thread(server) as address:
        yield f"http://admin:secret@{address}"


def test_stream_with_a_password_is_read(operator, source_url):
    assert check_source(operator, f"{source_url}/sound", "audio")["hasAudio"]


def test_redirect_is_not_followed(operator, source_url, requested_paths):
    result = check_source(operator, f"{source_url}/moved", "audio")

    assert (result["code"], requested_paths) == ("source_failed", ["/moved"])
