"""gunicorn settings: gunicorn -c python:tabuh.gunicorn_config tabuh.wsgi:app."""

import gc
from typing import Any

from tabuh.box.identity import load_identity
from tabuh.settings import ConnectionMode, Settings

_settings = Settings()
_identity = load_identity(_settings.data_directory)
_is_cloud = _settings.mode is ConnectionMode.CLOUD

# Only the tunnel reaches the cloud process, so it listens on loopback.
bind = (
    f"127.0.0.1:{_settings.cloud_port}" if _is_cloud else f"{_settings.bind_host}:{_settings.port}"
)
certfile = str(_identity.certificate_path)
keyfile = str(_identity.private_key_path)
# Tunnelled requests come from loopback, where gunicorn would otherwise trust proxy headers.
forwarded_allow_ips = ""
# Socket.IO keeps connection state in process memory, so there is exactly one worker.
workers = 1
worker_class = "gthread"
threads = _settings.thread_count
keepalive = 75
# Open sockets never finish, so a long graceful shutdown only delays a restart.
graceful_timeout = 2
control_socket_disable = True
# Below the phone's 10 s timeout, so that a blocked write is refused, not applied after it gave up.
raw_env = ["TABUH_LOCK_TIMEOUT_MS=8000"]


def pre_fork(_server: object, _worker: object) -> None:
    # The collector writes to each object that it visits, which copies the master's shared pages.
    gc.freeze()


def post_worker_init(worker: Any) -> None:  # noqa: ANN401 - gunicorn has no type annotations
    # Imported here so that the master process does not load the application.
    from tabuh.cloud.tunnel import TunnelSupervisor

    # A full collection that visits the whole application pauses every request.
    gc.freeze()
    if not _is_cloud:
        TunnelSupervisor(worker.wsgi).start()
