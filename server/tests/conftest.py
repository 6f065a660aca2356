import os
import shutil
import threading
from pathlib import Path
from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings
from redis import Redis
from werkzeug.serving import make_server

from tabuh.access.permissions import Role
from tabuh.access.principal import MAIN_DISPLAY_ID
from tabuh.access.tokens import create_token
from tabuh.api.rate_limits import limiter
from tabuh.app import create_app
from tabuh.box.identity import get_identity
from tabuh.box.migrations import upgrade_database
from tabuh.clients import get_clients
from tabuh.database import Model, db
from tabuh.jobs.service import list_due_jobs, run_job
from tabuh.settings import ConnectionMode, Settings, get_settings
from tabuh.users.service import create_device_token
from tabuh_dev.clients import create_fake_clients
from tabuh_dev.logins import enroll_sample_device
from tabuh_dev.relay import LoopbackRelay
from tests.support.client import ApiClient
from tests.support.database import create_temporary_database
from tests.support.sockets import SocketListener

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_app(tmp_path_factory):
    tv_directory = tmp_path_factory.mktemp("tv")
    (tv_directory / "index.html").write_text("<!doctype html>")
    with create_temporary_database() as database_url:
        settings = Settings(
            database_url=database_url,
            # A test that blocks a request with an uncommitted write fails instead of hanging.
            lock_timeout_ms=30_000,
            redis_prefix=f"tabuh-test-{uuid4().hex}",
            data_directory=tmp_path_factory.mktemp("data"),
            tv_directory=tv_directory,
            advertised_host="127.0.0.1",
        )
        app = create_app(settings, create_fake_clients(settings.data_directory))
        app.test_client_class = ApiClient
        with app.app_context(), db.engine.begin() as connection:
            upgrade_database(connection)
        yield app
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"{settings.redis_prefix}:*"):
        redis.delete(key)


@pytest.fixture
def app(session_app):
    """An unclaimed box with empty tables and data directory, inside an application context."""
    with session_app.app_context():
        for table in reversed(Model.metadata.sorted_tables):
            db.session.connection().execute(table.delete())
        db.session.commit()
        data_directory = get_settings().data_directory
        for path in data_directory.iterdir():
            if path.is_dir() and path.name != "identity":
                shutil.rmtree(path)
        session_app.extensions["clients"] = create_fake_clients(data_directory)
        limiter.reset()
        yield session_app


@pytest.fixture
def clock(app):
    return get_clients().clock


@pytest.fixture
def anonymous(app):
    return app.test_client()


@pytest.fixture
def enroll_client(app):
    """Return a function that enrolls a new phone for a role and returns its client."""

    def create_client(role):
        with app.app_context():
            device = enroll_sample_device(role)
            db.session.commit()
            client = app.test_client()
            client.token = create_device_token(device)
            client.device_id, client.user_id = str(device.id), str(device.user_id)
            return client

    return create_client


@pytest.fixture
def admin(enroll_client):
    return enroll_client(Role.ADMIN)


@pytest.fixture
def media(enroll_client):
    return enroll_client(Role.MEDIA)


@pytest.fixture
def display(app):
    client = app.test_client()
    client.token = create_token(get_identity().signing_key, "display", MAIN_DISPLAY_ID)
    return client


@pytest.fixture
def enter_cloud_mode(app, monkeypatch):
    return lambda: monkeypatch.setattr(get_settings(), "mode", ConnectionMode.CLOUD)


@pytest.fixture(scope="session")
def server_url(session_app):
    """The app on a loopback HTTP port."""
    server = make_server("127.0.0.1", 0, session_app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, server_url):
    listeners = []

    def create_listener(client):
        listeners.append(SocketListener(server_url, client.token))
        return listeners[-1]

    yield create_listener
    for listener in listeners:
        threading.Thread(target=listener.client.disconnect, daemon=True).start()


@pytest.fixture
def run_jobs(app):
    """Return a function that runs due jobs in this process until none is left."""

    def run_due_jobs():
        while True:
            with app.app_context():
                if not (jobs := list_due_jobs()):
                    return
                run_job(jobs[0].id)

    return run_due_jobs


@pytest.fixture
def relay(tmp_path):
    """A real sshd on loopback."""
    relay = LoopbackRelay(tmp_path / "relay")
    relay.start()
    yield relay
    relay.stop()


@pytest.fixture(scope="session")
def reference_directory():
    if "TABUH_REFERENCE_DIRECTORY" not in os.environ:
        pytest.skip("TABUH_REFERENCE_DIRECTORY is not set.")
    return Path(os.environ["TABUH_REFERENCE_DIRECTORY"])
