"""gunicorn settings.

The master forks one worker for each ConnectionMode. A worker accepts connections on its own
mode's port only, so no header decides the mode and relay traffic cannot use the TV's threads.
"""

import gc
import os
from typing import TYPE_CHECKING

from tabuh.box.identity import load_identity
from tabuh.cloud.tunnel import TunnelSupervisor
from tabuh.settings import ConnectionMode, Settings

if TYPE_CHECKING:
    from gunicorn.arbiter import Arbiter
    from gunicorn.workers.base import Worker

_settings = Settings()
_identity = load_identity(_settings.data_directory)

BIND_ADDRESSES = {
    ConnectionMode.LOCAL: f"{_settings.bind_host}:{_settings.port}",
    # Only the tunnel reaches the cloud worker.
    ConnectionMode.CLOUD: f"127.0.0.1:{_settings.cloud_port}",
}

bind = list(BIND_ADDRESSES.values())
certfile = str(_identity.certificate_path)
keyfile = str(_identity.private_key_path)
# Tunnelled requests come from loopback, where gunicorn would otherwise trust proxy headers.
forwarded_allow_ips = ""
# Socket.IO keeps connection state in process memory, so each port has exactly one worker.
workers = len(BIND_ADDRESSES)
# Socket.IO also gives each application an identifier, which two processes must not share.
preload_app = False
worker_class = "gthread"
threads = _settings.thread_count
keepalive = 75
# Open sockets never finish, so a long graceful shutdown only delays a restart.
graceful_timeout = 2
control_socket_disable = True
# Below the phone's 10 s timeout, so that a blocked write is refused, not applied after it gave up.
raw_env = ["TABUH_LOCK_TIMEOUT_MS=8000"]


def pre_fork(server: "Arbiter", worker: "Worker") -> None:
    running_modes = [sibling.mode for sibling in server.WORKERS.values()]
    worker.mode = min(BIND_ADDRESSES, key=running_modes.count)
    listeners = dict(zip(BIND_ADDRESSES, server.LISTENERS, strict=True))
    worker.sockets = [listeners[worker.mode]]
    # The collector writes to each object that it visits, which copies the master's shared pages.
    gc.freeze()


def post_fork(_server: "Arbiter", worker: "Worker") -> None:
    os.environ["TABUH_MODE"] = worker.mode


def post_worker_init(worker: "Worker") -> None:
    # A full collection that visits the whole application pauses every request.
    gc.freeze()
    if worker.mode is ConnectionMode.LOCAL:
        TunnelSupervisor(worker.wsgi).start()
