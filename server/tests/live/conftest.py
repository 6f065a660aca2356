import threading
from contextlib import suppress
from uuid import uuid4

import pytest

from tabuh.access.permissions import Role
from tabuh.live import mediamtx
from tabuh.live import supervisor as supervisor_module
from tabuh.live.settings import get_live_settings
from tabuh_dev.fakes.ports import reserve_port
from tabuh_dev.fakes.stream_host import StreamHost
from tests.support.polling import wait_until
from tests.support.streams import list_published_paths, start_publisher
from tests.support.youtube import connect_channel, edit_youtube


@pytest.fixture
def operator(enroll_client):
    return enroll_client(Role.LIVE)


@pytest.fixture
def live_settings(app, monkeypatch):
    monkeypatch.setattr(app.extensions["settings"], "bind_host", "127.0.0.1")
    settings = get_live_settings()
    for name in ("rtsp_port", "signaling_port", "api_port", "media_port"):
        monkeypatch.setattr(settings, name, reserve_port())
    return settings


def is_media_server_ready():
    with suppress(mediamtx.MediaServerError):
        return mediamtx.fetch_peers() is not None


@pytest.fixture
def start_supervisor(app, live_settings, monkeypatch):
    """Return a function that stops the previous supervisor, if any, and starts a new one."""
    monkeypatch.setattr(supervisor_module, "TICK_INTERVAL_SECONDS", 0.1)
    running = []

    def stop_supervisor():
        for instance, thread in running:
            instance.stop_requested.set()
            thread.join()

    def start_new_supervisor():
        stop_supervisor()
        instance = supervisor_module.Supervisor(app)
        running.append((instance, threading.Thread(target=instance.run)))
        running[-1][1].start()
        wait_until(is_media_server_ready, "MediaMTX")
        return instance

    yield start_new_supervisor
    stop_supervisor()


@pytest.fixture
def supervisor(start_supervisor):
    return start_supervisor()


@pytest.fixture
def publish_stream():
    """Return a function that sends a test signal to an RTSP URL until the test ends."""
    processes = []

    def publish_signal(url, **signal):
        processes.append(start_publisher(url, **signal))
        return processes[-1]

    yield publish_signal
    for process in processes:
        process.kill()
        process.wait()


@pytest.fixture
def publish_phone(publish_stream, live_settings):
    """Send what a phone would, without WebRTC. The end-to-end tests cover WHIP."""
    return lambda path=mediamtx.PROGRAM_PATH, **signal: publish_stream(
        mediamtx.get_rtsp_url(path), **signal
    )


@pytest.fixture(scope="session")
def stream_host(tmp_path_factory):
    host = StreamHost(tmp_path_factory.mktemp("stream-host"))
    host.start()
    wait_until(lambda: list_published_paths(host) is not None, "the stream host")
    yield host
    host.stop()


@pytest.fixture
def start_camera(stream_host, publish_stream, live_settings, monkeypatch):
    """Return a function that starts a network source, and returns its URL and its process."""
    monkeypatch.setattr(live_settings, "local_source_ports", [stream_host.rtsp_port])

    def start_source(directory="open", **signal):
        path = f"{directory}/{uuid4().hex}"
        process = publish_stream(f"{stream_host.rtsp_url}/{path}", **signal)
        wait_until(lambda: path in list_published_paths(stream_host), "the camera")
        return f"{stream_host.rtsp_url}/{path}", process

    return start_source


@pytest.fixture
def channel(admin, stream_host):
    connect_channel(admin)
    with edit_youtube() as state:
        state.ingestion_address = stream_host.ingestion_address
